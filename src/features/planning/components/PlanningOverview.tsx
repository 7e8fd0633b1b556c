import type { ReactElement } from 'react';
import type { PlanningData } from '../hooks/usePlanningData';
import type { PlanningView } from '../hooks/usePlanningView';
import { EmployeeFilter } from './EmployeeFilter';
import { EmployeeOccupancyCard } from './EmployeeOccupancyCard';
import { MonthCalendar } from './MonthCalendar';
import { PeriodPanel } from './PeriodPanel';
import { PlanningAlerts } from './PlanningAlerts';
import { WeekStrip } from './WeekStrip';

interface Props {
  view: PlanningView;
  data: PlanningData;
  isWide: boolean;
}

/** Everything above the period's work: totals, calendar, alerts and the employee filter. */
export function PlanningOverview({ view, data: { days, status }, isWide }: Props): ReactElement {
  return (
    <>
      <PeriodPanel view={view} days={days} />
      {view.unit === 'week' && !isWide && <WeekStrip view={view} days={days} />}
      {view.unit === 'month' && !isWide && (
        <MonthCalendar view={view} days={days} isDetailed={false} />
      )}
      <PlanningAlerts status={status} />
      <EmployeeFilter employeeId={view.employeeId} onChange={view.selectEmployee} />
      {view.unit === 'day' && days && <EmployeeOccupancyCard employees={days[0].employees} />}
    </>
  );
}
