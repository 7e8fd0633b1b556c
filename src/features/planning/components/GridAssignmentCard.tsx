import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, StatusBadge, Touchable } from '../../../shared/components';
import { formatMinutes, joinDetails } from '../../../shared/utils/text';
import { colors, radius, sizes, spacing } from '../../../theme';
import { FailedChannelsText, isFinished, type AssignmentRow } from '../../assignments';

/** The narrow counterpart of AssignmentRow. It shows a status only when that is not "planned". */
export function GridAssignmentCard({
  assignment,
  isSelected,
  onPress,
  onLongPress,
}: ComponentProps<typeof AssignmentRow>): ReactElement {
  const isSelecting = isSelected !== undefined;
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      disabled={isSelecting && isFinished(assignment)}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row gap="xs">
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size="iconSmall"
            color={colors.brand}
          />
        )}
        <AppText variant="label" numberOfLines={2} stretch>
          {assignment.relationName}
        </AppText>
      </Row>
      <AppText variant="small" color="textOnTrack" numberOfLines={1}>
        {joinDetails(formatMinutes(assignment.minutes), assignment.objectLabel)}
      </AppText>
      {assignment.status !== 'planned' && (
        <Row>
          <StatusBadge status={assignment.status} />
        </Row>
      )}
      <FailedChannelsText assignment={assignment} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  selectedCard: { borderColor: colors.brand, backgroundColor: colors.brandTint },
});
