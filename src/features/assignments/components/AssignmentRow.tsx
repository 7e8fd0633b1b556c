import type { ReactElement } from 'react';
import type { Assignment } from '../../../services/api';
import { Avatar, ListItem, StatusBadge } from '../../../shared/components';
import { formatMinutes, getFirstName, joinDetails } from '../../../shared/utils/text';

interface Props {
  assignment: Assignment;
  onPress(): void;
}

export function AssignmentRow({ assignment, onPress }: Props): ReactElement {
  return (
    <ListItem
      leading={<Avatar name={assignment.employeeName} />}
      title={assignment.relationName}
      subtitle={joinDetails(
        assignment.objectLabel,
        getFirstName(assignment.employeeName),
        formatMinutes(assignment.minutes),
      )}
      trailing={<StatusBadge status={assignment.status} />}
      onPress={onPress}
    />
  );
}
