import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayOccupancy } from '../../../services/api';
import { AppText, Card, Column, Row, Touchable } from '../../../shared/components';
import { groupItems } from '../../../shared/utils/collections';
import { formatDate, getPeriodRange, listDates } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import { sizes } from '../../../theme';
import type { PlanningView } from '../hooks/usePlanningView';
import { getWeekNumber } from '../period';
import { DayCell, MAX_CALENDAR_FONT_SCALE } from './DayCell';

interface Props {
  view: PlanningView;
  days: DayOccupancy[] | undefined;
  /** Shows each day's figures, and opens a day instead of selecting it. */
  isDetailed: boolean;
}

export function MonthCalendar({ view, days, isDetailed }: Props): ReactElement {
  const { t } = useTranslation();
  const month = getPeriodRange(view.date, 'month');
  const gridDates = listDates({
    from: getPeriodRange(month.from, 'week').from,
    to: getPeriodRange(month.to, 'week').to,
  });
  const weeks = [...groupItems(gridDates, getWeekNumber)];

  return (
    <Card>
      <Column gap="xxs" padding="xs">
        <Row gap="xxs" aria-hidden>
          <View style={styles.weekNumber}>
            <CalendarLabel text={t('planning.weekAbbreviation')} />
          </View>
          {gridDates.slice(0, 7).map(date => (
            <Column
              key={date}
              align={isDetailed ? 'flex-start' : 'center'}
              padding={isDetailed ? 'sm' : undefined}
              stretch
            >
              <CalendarLabel text={capitalizeText(formatDate(date, 'weekdayShort'))} />
            </Column>
          ))}
        </Row>
        {weeks.map(([week, dates]) => (
          <Row key={week} gap="xxs" align="stretch">
            <Touchable
              aria-label={t('common.weekNumber', { week })}
              onPress={() => view.openPeriod(dates[0], 'week')}
              style={styles.weekNumber}
            >
              <AppText
                variant="badge"
                color="brand"
                maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
              >
                {week}
              </AppText>
            </Touchable>
            {dates.map(date => (
              <Row key={date} align="stretch" stretch>
                {date >= month.from && date <= month.to && (
                  <DayCell
                    variant={isDetailed ? 'detailed' : 'compact'}
                    date={date}
                    occupancy={days?.find(day => day.date === date)}
                    view={view}
                    onPress={isDetailed ? () => view.openPeriod(date, 'day') : view.selectDate}
                  />
                )}
              </Row>
            ))}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

function CalendarLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  weekNumber: {
    width: sizes.pill,
    minHeight: sizes.stepMarker,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
