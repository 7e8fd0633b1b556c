import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayOccupancy } from '../../../services/api';
import { AppText, Touchable } from '../../../shared/components';
import { formatDate, type IsoDate } from '../../../shared/utils/dates';
import { formatWholeEuros } from '../../../shared/utils/money';
import { capitalizeText, joinDetails } from '../../../shared/utils/text';
import { colors, radius, sizes, spacing } from '../../../theme';
import type { PlanningView } from '../hooks/usePlanningView';
import { describeOccupancy, formatOccupancy, isOverCapacity } from '../occupancy';
import { OccupancyBar, OccupancyText } from './OccupancyBar';

export const MAX_CALENDAR_FONT_SCALE = 1.15;

interface Props {
  date: IsoDate;
  occupancy: DayOccupancy | undefined;
  view: PlanningView;
  /** strip adds the weekday; detailed adds the day's figures. */
  variant: 'strip' | 'compact' | 'detailed';
  onPress(date: IsoDate): void;
}

export function DayCell({ date, occupancy, view, variant, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const isToday = date === view.today;
  const isOver = occupancy !== undefined && isOverCapacity(occupancy);
  const isDayOff = occupancy?.capacityMinutes === 0 && !isOver;
  const visitCount = occupancy && t('planning.visitCount', { count: occupancy.assignmentCount });
  return (
    <Touchable
      aria-label={joinDetails(
        capitalizeText(formatDate(date, 'weekdayDayMonth')),
        isToday && t('common.today'),
        visitCount,
        occupancy && describeOccupancy(occupancy),
      )}
      onPress={() => onPress(date)}
      style={[
        styles.cell,
        variant === 'detailed' && styles.detailedCell,
        date === view.date && styles.selectedCell,
        isToday && styles.todayCell,
      ]}
    >
      {variant === 'strip' && (
        <AppText
          variant="small"
          color="textOnTrack"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {capitalizeText(formatDate(date, 'weekdayShort'))}
        </AppText>
      )}
      <AppText
        variant={isDayOff ? 'body' : 'strong'}
        color={isOver ? 'danger' : 'text'}
        maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        style={isOver && styles.overCapacityNumber}
      >
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <View style={[styles.bar, isDayOff && variant === 'compact' && styles.hidden]}>
        <OccupancyBar workload={occupancy} />
      </View>
      {variant === 'detailed' && occupancy && (
        <>
          <OccupancyText workload={occupancy}>{formatOccupancy(occupancy)}</OccupancyText>
          {occupancy.assignmentCount > 0 && (
            <AppText variant="small" color="textOnTrack">
              {`${visitCount}\n${formatWholeEuros(occupancy.netCents)}`}
            </AppText>
          )}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.control,
  },
  detailedCell: { alignItems: 'flex-start', minHeight: sizes.illustration, padding: spacing.sm },
  selectedCell: { backgroundColor: colors.brandTint },
  todayCell: { borderColor: colors.brand },
  // Marks the day without relying on colour.
  overCapacityNumber: { textDecorationLine: 'underline' },
  bar: { alignSelf: 'stretch', padding: spacing.xxs },
  hidden: { opacity: 0 },
});
