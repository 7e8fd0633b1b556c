import { useState, type ReactElement } from 'react';
import { Screen } from '../../../shared/components';
import { PeriodSegments } from '../components/PeriodSegments';
import { WorkList } from '../components/WorkList';
import { WorkListHeader } from '../components/WorkListHeader';
import type { WorkPeriod } from '../visitSections';

/** An admin's own work list, with every period on one screen. */
export function OwnWorkScreen(): ReactElement {
  const [period, setPeriod] = useState<WorkPeriod>('day');
  return (
    <Screen>
      <WorkListHeader period={period} hasBackButton />
      <WorkList
        period={period}
        periodControl={
          <PeriodSegments
            periods={['day', 'week', 'nextWeek']}
            value={period}
            onChange={setPeriod}
          />
        }
      />
    </Screen>
  );
}
