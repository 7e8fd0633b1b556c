import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayOccupancy } from '../../../services/api';
import { Banner } from '../../../shared/components';
import { groupItems } from '../../../shared/utils/collections';
import { spacing } from '../../../theme';
import type { PlanningView } from '../hooks/usePlanningView';
import { findOverCapacityWeeks } from '../occupancy';
import { getWeekNumber } from '../period';
import { MonthTile } from './MonthTile';

interface Props {
  view: PlanningView;
  days: DayOccupancy[];
  isDetailed: boolean;
}

export function YearOverview({ view, days, isDetailed }: Props): ReactElement {
  const { t } = useTranslation();
  const overCapacityWeeks = findOverCapacityWeeks(days, view.today);
  return (
    <>
      {overCapacityWeeks.length > 0 && (
        <Banner
          tone="warning"
          icon="calendar-alert-outline"
          text={t('planning.overCapacityWeeks', {
            count: overCapacityWeeks.length,
            weeks: overCapacityWeeks.map(getWeekNumber).join(', '),
          })}
          onPress={() => view.openPeriod(overCapacityWeeks[0], 'week')}
        />
      )}
      <View style={styles.grid}>
        {[...groupItems(days, day => day.date.slice(0, 7))].map(([month, monthDays]) => (
          <MonthTile
            key={month}
            days={monthDays}
            isCurrent={view.today.startsWith(month)}
            isDetailed={isDetailed}
            onPress={() => view.openPeriod(monthDays[0].date, 'month')}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
