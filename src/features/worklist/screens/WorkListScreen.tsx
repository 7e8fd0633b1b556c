import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAssignmentsQuery } from '../../../services/api';
import {
  EmptyState,
  ListHeading,
  MetricsHeader,
  MetricsPanel,
  QueryList,
  Screen,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { sumItems } from '../../../shared/utils/collections';
import { formatDate, formatDateRange, getPeriodRange } from '../../../shared/utils/dates';
import { capitalizeText, formatMinutes } from '../../../shared/utils/text';
import { isFinished, isUnfinished } from '../../assignments';
import { VisitCard } from '../components/VisitCard';

export function WorkListScreen({ period }: { period: 'day' | 'week' }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const range = getPeriodRange(today, period);
  const query = useListAssignmentsQuery(range);
  const assignments = query.currentData?.items;
  const unfinished = assignments?.filter(isUnfinished);

  return (
    <Screen>
      <MetricsHeader
        title={t(period === 'day' ? 'common.today' : 'common.week')}
        subtitle={
          period === 'day'
            ? capitalizeText(formatDate(today, 'weekdayDayMonth'))
            : formatDateRange(range)
        }
      />
      <QueryList
        query={query}
        data={assignments}
        keyExtractor={assignment => assignment.id}
        header={
          <MetricsPanel
            metrics={[
              { label: t('worklist.toDo'), value: unfinished && String(unfinished.length) },
              {
                label: t('worklist.done'),
                value: assignments && String(assignments.filter(isFinished).length),
              },
              {
                label: t('worklist.remaining'),
                value:
                  unfinished &&
                  formatMinutes(sumItems(unfinished, assignment => assignment.minutes)),
              },
            ]}
          />
        }
        emptyState={
          <EmptyState
            icon="weather-sunny"
            title={t('worklist.emptyTitle')}
            message={t('worklist.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <>
            {period === 'week' && assignments?.[index - 1]?.date !== item.date && (
              <ListHeading title={capitalizeText(formatDate(item.date, 'weekdayDayMonth'))} />
            )}
            <VisitCard assignment={item} routeNumber={index + 1} />
          </>
        )}
      />
    </Screen>
  );
}
