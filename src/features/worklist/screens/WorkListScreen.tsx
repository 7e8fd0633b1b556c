import { useState, type ReactElement } from 'react';
import { Screen } from '../../../shared/components';
import { PeriodSegments } from '../components/PeriodSegments';
import { WorkList } from '../components/WorkList';
import { WorkListHeader } from '../components/WorkListHeader';
import type { WorkPeriod } from '../visitSections';

/** An employee's Today or Week tab. */
export function WorkListScreen({ period: tabPeriod }: { period: 'day' | 'week' }): ReactElement {
  const [period, setPeriod] = useState<WorkPeriod>(tabPeriod);
  return (
    <Screen>
      <WorkListHeader period={period} />
      <WorkList
        period={period}
        periodControl={
          tabPeriod === 'week' && (
            <PeriodSegments periods={['week', 'nextWeek']} value={period} onChange={setPeriod} />
          )
        }
      />
    </Screen>
  );
}
