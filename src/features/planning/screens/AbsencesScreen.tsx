import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAbsencesQuery, useListAssignmentsQuery } from '../../../services/api';
import {
  BottomSheet,
  Button,
  EmptyState,
  IconButton,
  QueryList,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { isUnfinished } from '../../assignments';
import { AbsenceCard } from '../components/AbsenceCard';
import { EmployeeFilter } from '../components/EmployeeFilter';
import { RescheduleSheet } from '../components/RescheduleSheet';

export function AbsencesScreen({ route, navigation }: ScreenProps<'Absences'>): ReactElement {
  const { t } = useTranslation();
  const { employeeId, movingAbsenceId } = route.params ?? {};
  const query = useListAbsencesQuery({ employeeId });
  const movingAbsence = query.currentData?.items.find(({ id }) => id === movingAbsenceId);
  const workQuery = useListAssignmentsQuery(
    movingAbsence
      ? {
          from: movingAbsence.startDate,
          to: movingAbsence.endDate,
          employeeId: movingAbsence.employeeId ?? undefined,
        }
      : skipToken,
  );
  const affectedWork = workQuery.currentData?.items.filter(isUnfinished) ?? [];
  const addAbsence = () => navigation.navigate('AbsenceEditor', { employeeId });
  const stopMoving = () => navigation.setParams({ movingAbsenceId: undefined });

  return (
    <Screen>
      <ScreenHeader
        title={t('planning.absence.title')}
        leading="back"
        actions={<IconButton icon="plus" label={t('planning.absence.add')} onPress={addAbsence} />}
      />
      <QueryList
        query={query}
        data={query.currentData?.items}
        keyExtractor={absence => absence.id}
        header={
          <EmployeeFilter
            employeeId={employeeId}
            onChange={id => navigation.setParams({ employeeId: id })}
          />
        }
        emptyState={
          <EmptyState
            icon="beach"
            title={t('planning.absence.emptyTitle')}
            message={t('planning.absence.emptyMessage')}
          >
            <Button label={t('planning.absence.add')} onPress={addAbsence} />
          </EmptyState>
        }
        renderItem={({ item }) => (
          <AbsenceCard
            absence={item}
            isLoadingWork={item === movingAbsence && workQuery.isFetching}
            onMoveWork={() => navigation.setParams({ movingAbsenceId: item.id })}
          />
        )}
      />
      {affectedWork.length > 0 && (
        <RescheduleSheet assignments={affectedWork} onClose={stopMoving} />
      )}
      {movingAbsence && workQuery.isError && !workQuery.currentData && (
        <BottomSheet isVisible title={t('planning.absence.moveWork')} onClose={stopMoving}>
          <QueryPlaceholder query={workQuery} />
        </BottomSheet>
      )}
    </Screen>
  );
}
