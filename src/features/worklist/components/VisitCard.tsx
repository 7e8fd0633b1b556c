import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../services/api';
import { spacing } from '../../../theme';
import { isUnfinished } from '../../assignments';
import { ClosedVisit } from './ClosedVisit';
import { CollapsedVisit } from './CollapsedVisit';
import { ExpandedVisit } from './ExpandedVisit';
import type { VisitSheet } from './VisitSheets';

interface Props {
  visit: Assignment;
  routeNumber: number;
  isOverdue: boolean;
  isExpanded: boolean;
  /** A change to this visit has not reached the server. */
  isPending: boolean;
  onExpand(assignmentId: string): void;
  onOpenSheet(sheet: VisitSheet): void;
}

function VisitCardContent({ isExpanded, isPending, onExpand, ...props }: Props): ReactElement {
  const { visit, onOpenSheet } = props;
  return (
    <View style={styles.card}>
      {!isUnfinished(visit) ? (
        <ClosedVisit visit={visit} isPending={isPending} onOpenSheet={onOpenSheet} />
      ) : isExpanded ? (
        <ExpandedVisit {...props} />
      ) : (
        <CollapsedVisit {...props} onExpand={onExpand} />
      )}
    </View>
  );
}

// Applying the queue creates a new object for each visit in it, so the props are compared by value.
// The callbacks, which JSON leaves out, are state setters and never change.
export const VisitCard = memo(
  VisitCardContent,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
