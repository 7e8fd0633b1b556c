import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { QueryView, Screen, ScrollContent } from '../../../shared/components';
import { useIsWideLayout, usePullToRefresh } from '../../../shared/hooks';
import type { IsoDate } from '../../../shared/utils/dates';
import { Agenda } from '../components/Agenda';
import { DayMenu } from '../components/DayMenu';
import { MonthCalendar } from '../components/MonthCalendar';
import { PeriodPanel } from '../components/PeriodPanel';
import { PlanningHeader } from '../components/PlanningHeader';
import { PlanningOverview } from '../components/PlanningOverview';
import { RefusedWorkBanner } from '../components/RefusedWorkBanner';
import { RescheduleSheet } from '../components/RescheduleSheet';
import { SelectionBar } from '../components/SelectionBar';
import { SetupChecklist } from '../components/SetupChecklist';
import { WeekGrid } from '../components/WeekGrid';
import { YearOverview } from '../components/YearOverview';
import { usePlanningData } from '../hooks/usePlanningData';
import { usePlanningView } from '../hooks/usePlanningView';
import type { PlanningScreenProps } from '../hooks/useSelectedDate';
import { useSelection } from '../hooks/useSelection';

export function PlanningScreen(props: PlanningScreenProps): ReactElement {
  const { language } = useTranslation().i18n;
  const isWide = useIsWideLayout();
  const view = usePlanningView(props);
  const isAggregateView = view.unit === 'year' || (view.unit === 'month' && isWide);
  const data = usePlanningData(view, !isAggregateView);
  const refresh = usePullToRefresh(data.query.refetch);
  const selection = useSelection();
  const [dayMenu, setDayMenu] = useState<{ date: IsoDate; isVisible: boolean } | null>(null);
  const openDayMenu = useCallback((date: IsoDate) => setDayMenu({ date, isVisible: true }), []);
  const [movingAssignments, setMovingAssignments] = useState<Assignment[] | null>(null);

  function renderContent(): ReactElement {
    if (data.status?.hasAssignments === false) {
      return (
        <ScrollContent refresh={refresh}>
          <PeriodPanel view={view} days={data.days} />
          <RefusedWorkBanner />
          <SetupChecklist status={data.status} />
        </ScrollContent>
      );
    }
    const overview = (
      <PlanningOverview
        view={view}
        days={data.days}
        status={data.status}
        skippedCount={data.skippedCount}
        isWide={isWide}
      />
    );
    if (isAggregateView) {
      const Calendar = view.unit === 'year' ? YearOverview : MonthCalendar;
      return (
        <ScrollContent refresh={refresh}>
          {overview}
          <QueryView query={{ ...data.query, currentData: data.days }}>
            {days => <Calendar view={view} days={days} isDetailed={isWide} />}
          </QueryView>
        </ScrollContent>
      );
    }
    const AssignmentView = view.unit === 'week' && isWide ? WeekGrid : Agenda;
    return (
      <AssignmentView
        view={view}
        data={data}
        selection={selection}
        header={overview}
        onOpenDayMenu={openDayMenu}
      />
    );
  }

  return (
    // Memoized rows hold formatted dates and durations, so another language mounts them again.
    <Screen key={language}>
      <PlanningHeader view={view} />
      {renderContent()}
      <SelectionBar selection={selection} isAboveTabBar={!isWide} onMove={setMovingAssignments} />
      {dayMenu && (
        <DayMenu
          {...dayMenu}
          employeeId={view.employeeId}
          assignments={data.assignments?.filter(({ date }) => date === dayMenu.date) ?? []}
          onMove={setMovingAssignments}
          onStartSelection={selection.startSelection}
          onClose={() => setDayMenu({ ...dayMenu, isVisible: false })}
        />
      )}
      {movingAssignments && (
        <RescheduleSheet
          assignments={movingAssignments}
          onMoved={selection.clearSelection}
          onClose={() => setMovingAssignments(null)}
        />
      )}
    </Screen>
  );
}
