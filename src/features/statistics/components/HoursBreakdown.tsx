import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGetOccupancyQuery,
  type DayOccupancy,
  type StatisticsPeriod,
} from '../../../services/api';
import { Card, Column, QueryView } from '../../../shared/components';
import { groupItems, sumItems } from '../../../shared/utils/collections';
import { getPeriodRange, type DateRange } from '../../../shared/utils/dates';
import { formatInteger } from '../../../shared/utils/money';
import { formatMinutes } from '../../../shared/utils/text';
import { colors } from '../../../theme';
import { getPosition } from '../chartScale';
import { formatInterval, getIntervalUnit } from '../labels';
import { BarRow } from './BarRow';

interface Hours {
  name: string;
  plannedMinutes: number;
  capacityMinutes: number;
}

const MAX_EXACT_MINUTES = 10 * 60;

function sumHours(name: string, days: DayOccupancy[]): Hours {
  return {
    name,
    plannedMinutes: sumItems(days, day => day.plannedMinutes),
    capacityMinutes: sumItems(days, day => day.capacityMinutes),
  };
}

/** Rounds long durations to whole hours. */
function formatHours(minutes: number): string {
  return formatMinutes(minutes > MAX_EXACT_MINUTES ? Math.round(minutes / 60) * 60 : minutes);
}

function getBarMinutes({ plannedMinutes, capacityMinutes }: Hours): number {
  return Math.max(plannedMinutes, capacityMinutes);
}

/** Planned hours against capacity, in total and per month or day. */
export function HoursBreakdown({
  period,
  from,
  to,
}: DateRange & { period: StatisticsPeriod }): ReactElement {
  const { t } = useTranslation();
  const query = useGetOccupancyQuery({ from, to });
  return (
    <QueryView query={query}>
      {({ days }) => {
        const total = sumHours(t('statistics.hours.total'), days);
        const groups = groupItems(
          days,
          day => getPeriodRange(day.date, getIntervalUnit(period)).from,
        );
        const intervals = Array.from(groups, ([date, group]) =>
          sumHours(formatInterval(date, period), group),
        ).filter(hours => getBarMinutes(hours) > 0);
        const maxMinutes = Math.max(...intervals.map(getBarMinutes));
        return (
          <Column gap="md">
            <Card>
              <HoursRow hours={total} maxMinutes={getBarMinutes(total)} />
            </Card>
            {period !== 'day' && intervals.length > 0 && (
              <Card>
                {intervals.map(hours => (
                  <HoursRow key={hours.name} hours={hours} maxMinutes={maxMinutes} />
                ))}
              </Card>
            )}
          </Column>
        );
      }}
    </QueryView>
  );
}

function HoursRow({ hours, maxMinutes }: { hours: Hours; maxMinutes: number }): ReactElement {
  const { t } = useTranslation();
  const { name, plannedMinutes, capacityMinutes } = hours;
  const getLength = (minutes: number) => getPosition(minutes, { min: 0, max: maxMinutes });
  const planned = formatHours(plannedMinutes);
  const values =
    capacityMinutes === 0
      ? { value: planned, secondaryValue: t('statistics.hours.noCapacity') }
      : {
          value: `${formatInteger(Math.round((plannedMinutes / capacityMinutes) * 100))}%`,
          secondaryValue: t('statistics.hours.ofCapacity', {
            planned,
            capacity: formatHours(capacityMinutes),
          }),
        };
  return (
    <View accessible>
      <BarRow
        name={name}
        {...values}
        segments={[
          { color: colors.track, start: 0, length: getLength(capacityMinutes) },
          {
            color: plannedMinutes > capacityMinutes ? colors.overCapacity : colors.occupancy,
            start: 0,
            length: getLength(plannedMinutes),
          },
        ]}
      />
    </View>
  );
}
