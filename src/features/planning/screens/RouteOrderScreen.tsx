import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAssignmentsQuery, useReorderRouteMutation } from '../../../services/api';
import {
  AppText,
  EmptyState,
  FilterPills,
  FormFooter,
  QueryList,
  Screen,
  ScreenHeader,
  SendButton,
  useSnackbar,
} from '../../../shared/components';
import { LeaveGuard } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RoutePositionSheet } from '../components/RoutePositionSheet';
import { RouteStopRow } from '../components/RouteStopRow';
import { useRouteDraft } from '../hooks/useRouteDraft';
import { formatDayHeading } from '../period';

export function RouteOrderScreen({ route, navigation }: ScreenProps<'RouteOrder'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const runAction = useAction();
  const { date } = route.params;
  const query = useListAssignmentsQuery({ from: date, to: date });
  const assignments = query.currentData?.items ?? [];
  const employees = [...new Map(assignments.map(item => [item.employeeId, item.employeeName]))]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const employeeId = route.params.employeeId ?? employees[0]?.value;
  const { stops, editedRoutes, moveStop } = useRouteDraft(assignments, employeeId);
  const [movingObjectId, setMovingObjectId] = useState<string>();
  const movingIndex = stops.findIndex(stop => stop.objectId === movingObjectId);
  const [reorderRoute, { isLoading }] = useReorderRouteMutation();
  const [isSaved, setIsSaved] = useState(false);

  // Leaves only after LeaveGuard has been switched off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveRoutes(): Promise<void> {
    for (const objectIds of editedRoutes) {
      await reorderRoute({ routeOrder: { objectIds } }).unwrap();
    }
    setIsSaved(true);
    showSnackbar({ text: t('planning.route.saved') });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('planning.route.title')}
        subtitle={formatDayHeading(date)}
        leading="close"
      />
      <QueryList
        query={query}
        data={stops}
        keyExtractor={stop => stop.objectId}
        header={
          <>
            <AppText variant="caption" color="textSecondary">
              {t('planning.route.explanation')}
            </AppText>
            {employees.length > 1 && (
              <FilterPills
                label={t('planning.employee')}
                options={employees}
                value={employeeId}
                onChange={id => navigation.setParams({ employeeId: id })}
              />
            )}
          </>
        }
        emptyState={<EmptyState icon="map-marker-path" title={t('planning.day.empty')} />}
        renderItem={({ item, index }) => (
          <RouteStopRow
            stop={item}
            index={index}
            stopCount={stops.length}
            onMoveTo={toIndex => moveStop(index, toIndex)}
            onChoosePosition={() => setMovingObjectId(item.objectId)}
          />
        )}
      />
      <FormFooter>
        <SendButton
          label={t('planning.route.save')}
          disabled={editedRoutes.length === 0}
          isLoading={isLoading}
          onPress={() => runAction(saveRoutes)}
          stretch
        />
      </FormFooter>
      {movingIndex >= 0 && (
        <RoutePositionSheet
          stops={stops}
          movingIndex={movingIndex}
          onClose={() => setMovingObjectId(undefined)}
          onSelect={toIndex => {
            setMovingObjectId(undefined);
            moveStop(movingIndex, toIndex);
          }}
        />
      )}
      <LeaveGuard isActive={editedRoutes.length > 0 && !isSaved} />
    </Screen>
  );
}
