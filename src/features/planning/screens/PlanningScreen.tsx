import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAssignmentsQuery, type Assignment } from '../../../services/api';
import {
  Button,
  CardSlice,
  EmptyState,
  IconButton,
  ListHeading,
  MetricsHeader,
  MetricsPanel,
  QueryList,
  Screen,
} from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import type { AdminTabParamList } from '../../../shared/navigation/routes';
import { sumItems } from '../../../shared/utils/collections';
import {
  addPeriods,
  formatDate,
  formatDateRange,
  getPeriodRange,
  parseDate,
} from '../../../shared/utils/dates';
import { formatWholeEuros } from '../../../shared/utils/money';
import { capitalizeText, formatMinutes } from '../../../shared/utils/text';
import { AssignmentRow, isFinished } from '../../assignments';

function sumNetCents(assignments: Assignment[]): number {
  return sumItems(
    assignments.flatMap(assignment => assignment.lines),
    line => line.netCents ?? 0,
  );
}

export function PlanningScreen({
  route,
  navigation: tabs,
}: BottomTabScreenProps<AdminTabParamList, 'Planning'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const date = route.params?.date ?? today;
  const range = getPeriodRange(date, 'week');
  const query = useListAssignmentsQuery(range);
  const assignments = query.currentData?.items;
  const counted = assignments?.filter(assignment => assignment.status !== 'skipped');

  return (
    <Screen>
      <MetricsHeader
        title={t('common.weekNumber', { week: parseDate(date).isoWeek() })}
        subtitle={formatDateRange(range)}
        actions={
          <>
            <IconButton
              variant="onBrand"
              icon="chevron-left"
              label={t('planning.previousWeek')}
              onPress={() => tabs.setParams({ date: addPeriods(date, -1, 'week') })}
            />
            <IconButton
              variant="onBrand"
              icon="calendar-today"
              label={t('common.today')}
              onPress={() => tabs.setParams({ date: today })}
            />
            <IconButton
              variant="onBrand"
              icon="chevron-right"
              label={t('planning.nextWeek')}
              onPress={() => tabs.setParams({ date: addPeriods(date, 1, 'week') })}
            />
          </>
        }
      />
      <QueryList
        query={query}
        data={assignments}
        keyExtractor={assignment => assignment.id}
        header={
          <MetricsPanel
            metrics={[
              { label: t('planning.planned'), value: counted && String(counted.length) },
              {
                label: t('planning.done'),
                value: counted && String(counted.filter(isFinished).length),
              },
              {
                label: t('planning.value'),
                value: counted && formatWholeEuros(sumNetCents(counted)),
              },
              {
                label: t('planning.time'),
                value:
                  counted && formatMinutes(sumItems(counted, assignment => assignment.minutes)),
              },
            ]}
          />
        }
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t('planning.emptyTitle')}
            message={t('planning.emptyMessage')}
          >
            <Button
              label={t('relations.plan')}
              onPress={() => navigation.navigate('AssignmentEditor', { date })}
            />
          </EmptyState>
        }
        renderItem={({ item, index }) => {
          const isFirst = assignments?.[index - 1]?.date !== item.date;
          return (
            <>
              {isFirst && (
                <ListHeading
                  title={capitalizeText(formatDate(item.date, 'weekdayDayMonthShort'))}
                />
              )}
              <CardSlice isFirst={isFirst} isLast={assignments?.[index + 1]?.date !== item.date}>
                <AssignmentRow
                  assignment={item}
                  onPress={() =>
                    navigation.navigate('RelationDetail', { relationId: item.relationId })
                  }
                />
              </CardSlice>
            </>
          );
        }}
      />
    </Screen>
  );
}
