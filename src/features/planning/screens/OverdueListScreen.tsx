import type { ReactElement } from 'react';
import { useListOverdueAssignmentsQuery } from '../../../services/api';
import { BacklogList } from '../components/BacklogList';
import { useSelection } from '../hooks/useSelection';

export function OverdueListScreen(): ReactElement {
  const query = useListOverdueAssignmentsQuery({});
  const selection = useSelection();
  return <BacklogList kind="overdue" query={query} selection={selection} />;
}
