import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure, useGetAssignmentQuery, useGetSeriesQuery } from '../../../services/api';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  MetricsHeader,
  Screen,
  ScrollContent,
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../shared/components';
import { usePullToRefresh } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDate } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import { isFinished } from '../assignmentStatus';
import { AssignmentMetrics } from '../components/detail/AssignmentMetrics';
import { DeleteSheet } from '../components/detail/DeleteSheet';
import { LinesSection } from '../components/detail/LinesSection';
import { LocationSection } from '../components/detail/LocationSection';
import { PlanningSection } from '../components/detail/PlanningSection';
import { MoveOccurrenceSheet } from '../components/detail/MoveOccurrenceSheet';
import { SkipSheet } from '../components/detail/SkipSheet';
import { StatusCard } from '../components/detail/StatusCard';
import { StatusFooter } from '../components/detail/StatusFooter';

type Sheet = 'menu' | 'reschedule' | 'skip' | 'delete';

export function AssignmentDetailScreen({
  route,
  navigation,
}: ScreenProps<'AssignmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const { assignmentId } = route.params;
  const query = useGetAssignmentQuery({ assignmentId });
  const refresh = usePullToRefresh(query.refetch);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = () => setSheet(null);
  // The delete sheet stays mounted until it has left the screen.
  const isDeleted = sheet !== 'delete' && toApiFailure(query.error).code === 'not_found';
  const assignment = isDeleted ? undefined : query.currentData;
  const { currentData: series } = useGetSeriesQuery(
    assignment ? { seriesId: assignment.seriesId } : skipToken,
  );

  if (!assignment) {
    return (
      <Screen>
        <MetricsHeader leading="back" title={t('assignments.assignment')} />
        <ScrollContent>
          {isDeleted ? (
            <EmptyState
              icon="calendar-remove-outline"
              title={t('assignments.notFoundTitle')}
              message={t('assignments.notFoundMessage')}
            >
              <Button variant="secondary" label={t('common.back')} onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  const isRepeating = series !== undefined && series.recurrence !== 'none';
  const canMove = !isFinished(assignment);
  const editSeries = () =>
    navigation.navigate('AssignmentEditor', { seriesId: assignment.seriesId });

  return (
    <Screen>
      <MetricsHeader
        leading="back"
        title={assignment.relationName}
        subtitle={assignment.objectLabel}
        actions={
          (isRepeating || assignment.status !== 'invoiced') && (
            <IconButton
              variant="onBrand"
              icon="dots-vertical"
              label={t('common.moreActions')}
              onPress={() => setSheet('menu')}
            />
          )
        }
      />
      <ScrollContent refresh={refresh}>
        <AssignmentMetrics assignment={assignment} />
        <StaleDataBanner query={query} />
        <StatusCard assignment={assignment} onReschedule={() => setSheet('reschedule')} />
        <LinesSection assignment={assignment} />
        <LocationSection assignment={assignment} />
        <PlanningSection assignment={assignment} series={series} onEditSeries={editSeries} />
      </ScrollContent>
      <StatusFooter
        assignment={assignment}
        onSkip={() => setSheet('skip')}
        onReschedule={() => setSheet('reschedule')}
      />
      <ActionSheet
        isVisible={sheet === 'menu'}
        title={assignment.relationName}
        subtitle={capitalizeText(formatDate(assignment.date, 'weekdayDayMonth'))}
        onClose={closeSheet}
        actions={[
          assignment.status !== 'invoiced' && {
            icon: 'pencil-outline',
            label: t('assignments.editOccurrence'),
            onPress: () => navigation.navigate('OccurrenceEditor', { assignmentId }),
          },
          isRepeating && {
            icon: 'repeat',
            label: t('assignments.editSeries'),
            onPress: editSeries,
          },
          canMove && {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      {sheet === 'reschedule' && (
        <MoveOccurrenceSheet assignment={assignment} onClose={closeSheet} />
      )}
      {sheet === 'skip' && <SkipSheet assignment={assignment} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <DeleteSheet
          assignment={assignment}
          isRepeating={isRepeating}
          onDeleted={() => {
            closeSheet();
            navigation.goBack();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
