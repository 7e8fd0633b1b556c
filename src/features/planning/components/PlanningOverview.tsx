import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../shared/components';
import { sizes } from '../../../theme';
import type { PlanningData } from '../hooks/usePlanningData';
import type { PlanningView } from '../hooks/usePlanningView';
import { EmployeeFilter } from './EmployeeFilter';
import { EmployeeOccupancyCard } from './EmployeeOccupancyCard';
import { MonthCalendar } from './MonthCalendar';
import { PeriodPanel } from './PeriodPanel';
import { PlanningAlerts } from './PlanningAlerts';
import { RefusedWorkBanner } from './RefusedWorkBanner';
import { WeekStrip } from './WeekStrip';

interface Props extends Pick<PlanningData, 'days' | 'status' | 'skippedCount'> {
  view: PlanningView;
  isWide: boolean;
}

/** Everything above the period's work: totals, calendar, alerts and the employee filter. */
function PlanningOverviewView({ view, days, status, skippedCount, isWide }: Props): ReactElement {
  const filter = <EmployeeFilter employeeId={view.employeeId} onChange={view.selectEmployee} />;
  const alerts = status && <PlanningAlerts status={status} />;
  return (
    <>
      <PeriodPanel view={view} days={days} skippedCount={skippedCount} />
      <RefusedWorkBanner />
      {isWide ? (
        <Row gap="xxxl">
          <Column stretch>{filter}</Column>
          <Column style={styles.wideAlerts}>{alerts}</Column>
        </Row>
      ) : (
        <>
          {view.unit === 'week' && <WeekStrip view={view} days={days} />}
          {(view.unit === 'day' || view.unit === 'week') && alerts}
          {filter}
          {view.unit === 'month' && <MonthCalendar view={view} days={days} isDetailed={false} />}
        </>
      )}
      {view.unit === 'day' && days && <EmployeeOccupancyCard employees={days[0].employees} />}
    </>
  );
}

export const PlanningOverview = memo(PlanningOverviewView);

const styles = StyleSheet.create({
  wideAlerts: { width: sizes.dialogMaxWidth },
});
