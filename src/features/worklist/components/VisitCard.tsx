import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../services/api';
import { spacing } from '../../../theme';
import type { VisitVariant } from '../workListRows';
import { ClosedVisit } from './ClosedVisit';
import { CollapsedVisit } from './CollapsedVisit';
import { ExpandedVisit } from './ExpandedVisit';
import type { VisitSheet } from './VisitSheets';

interface Props {
  variant: VisitVariant;
  visit: Assignment;
  routeNumber: number;
  isOverdue: boolean;
  /** A change to this visit has not reached the server. */
  isPending: boolean;
  onExpand(assignmentId: string): void;
  onOpenSheet(sheet: VisitSheet): void;
}

function VisitCardContent({ variant, ...props }: Props): ReactElement {
  return (
    <View style={styles.card}>
      {variant === 'closed' && <ClosedVisit {...props} />}
      {variant === 'collapsed' && <CollapsedVisit {...props} />}
      {variant === 'expanded' && <ExpandedVisit {...props} />}
    </View>
  );
}

// useStableValue matches rows by index, so a row that moves gets a new visit object, and the props
// are compared by value. The callbacks, which JSON leaves out, are state setters and never change.
export const VisitCard = memo(
  VisitCardContent,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
