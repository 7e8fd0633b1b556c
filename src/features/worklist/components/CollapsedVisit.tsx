import type { ReactElement } from 'react';
import type { Assignment } from '../../../services/api';
import { Card, Icon, ListItem, Tile } from '../../../shared/components';
import { useIsNarrowLayout } from '../../../shared/hooks';
import { formatDate } from '../../../shared/utils/dates';
import { formatMinutes, joinDetails } from '../../../shared/utils/text';
import { splitAddress } from '../address';

interface Props {
  visit: Assignment;
  routeNumber: number;
  isOverdue: boolean;
  onExpand(assignmentId: string): void;
}

export function CollapsedVisit({ visit, routeNumber, isOverdue, onExpand }: Props): ReactElement {
  // A long street name needs the width of the chevron.
  const isNarrow = useIsNarrowLayout();
  return (
    <Card>
      <ListItem
        leading={<Tile tone={isOverdue ? 'danger' : 'neutral'} text={String(routeNumber)} />}
        title={splitAddress(visit.address).street}
        subtitle={joinDetails(
          isOverdue && formatDate(visit.date, 'dayMonthShort'),
          visit.relationName,
          visit.objectLabel,
          formatMinutes(visit.minutes),
        )}
        trailing={isNarrow ? null : <Icon name="chevron-down" />}
        onPress={() => onExpand(visit.id)}
      />
    </Card>
  );
}
