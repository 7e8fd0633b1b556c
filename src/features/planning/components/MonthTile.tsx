import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayOccupancy } from '../../../services/api';
import { AppText, Row, Touchable } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { formatWholeEuros } from '../../../shared/utils/money';
import { capitalizeText, joinDetails } from '../../../shared/utils/text';
import { colors, radius, sizes, spacing } from '../../../theme';
import { formatOccupancy, getFilledFraction, isOverCapacity, sumOccupancy } from '../occupancy';
import { OccupancyBar, OccupancyText } from './OccupancyBar';

/** Keeps the visit count on one line, so a 320-point screen shows two columns. */
const MIN_TILE_WIDTH = 104;

interface Props {
  days: DayOccupancy[];
  isCurrent: boolean;
  /** Adds a column for each day. */
  isDetailed: boolean;
  onPress(): void;
}

export function MonthTile({ days, isCurrent, isDetailed, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const totals = sumOccupancy(days);
  const name = capitalizeText(formatDate(days[0].date, 'month'));
  const visitCount = t('planning.visitCount', { count: totals.assignmentCount });
  const value = formatWholeEuros(totals.netCents);
  return (
    <Touchable
      aria-label={joinDetails(name, formatOccupancy(totals), visitCount, value)}
      onPress={onPress}
      style={[styles.tile, isDetailed && styles.detailedTile, isCurrent && styles.currentTile]}
    >
      <Row gap="xs" wrap style={styles.titleRow}>
        <AppText variant="strong">
          {isDetailed ? name : capitalizeText(formatDate(days[0].date, 'monthShort'))}
        </AppText>
        <OccupancyText workload={totals}>{formatOccupancy(totals)}</OccupancyText>
      </Row>
      <OccupancyBar workload={totals} />
      {isDetailed && (
        <Row gap="xxs" align="flex-end" style={styles.dayColumns}>
          {days.map(day => (
            <View
              key={day.date}
              style={[
                styles.dayColumn,
                isOverCapacity(day) && styles.overCapacityColumn,
                { height: `${getFilledFraction(day) * 100}%` },
              ]}
            />
          ))}
        </Row>
      )}
      <Row gap="xxs" wrap style={styles.titleRow}>
        <AppText variant="small" color="textSecondary" style={!isDetailed && styles.fullLine}>
          {visitCount}
        </AppText>
        <AppText variant="label">{value}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    minWidth: MIN_TILE_WIDTH,
    gap: spacing.sm,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  detailedTile: { flexBasis: '23%', padding: spacing.md },
  currentTile: { borderColor: colors.brand },
  titleRow: { justifyContent: 'space-between' },
  fullLine: { width: '100%' },
  dayColumns: { height: sizes.tile },
  dayColumn: { flex: 1, minHeight: 1, backgroundColor: colors.brandLight },
  overCapacityColumn: { backgroundColor: colors.overCapacity },
});
