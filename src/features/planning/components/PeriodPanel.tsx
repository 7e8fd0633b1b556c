import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayOccupancy } from '../../../services/api';
import { MetricsPanel } from '../../../shared/components';
import { useIsWideLayout } from '../../../shared/hooks';
import { formatInteger, formatWholeEuros } from '../../../shared/utils/money';
import type { PlanningView } from '../hooks/usePlanningView';
import { formatOccupancy, sumOccupancy } from '../occupancy';
import { UnitSegments } from './UnitSegments';

const MIN_SHORTENED_CENTS = 10_000_000;

/** From € 100,000 an amount is shortened to thousands, so that four tiles fit a small phone. */
function formatTileAmount(cents: number): string {
  return cents < MIN_SHORTENED_CENTS
    ? formatWholeEuros(cents)
    : `${formatWholeEuros(cents / 1000)}k`;
}

interface Props {
  view: PlanningView;
  days: DayOccupancy[] | undefined;
  /** The skipped assignments in the list below, which days does not count. */
  skippedCount?: number;
}

/** The totals of the period and, on a phone, the view switch. */
export function PeriodPanel({ view, days, skippedCount }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const totals = days && sumOccupancy(days);
  return (
    <MetricsPanel
      metrics={[
        { label: t('planning.planned'), value: totals && formatInteger(totals.assignmentCount) },
        { label: t('planning.done'), value: totals && formatInteger(totals.doneCount) },
        { label: t('planning.value'), value: totals && formatTileAmount(totals.netCents) },
        {
          label: t('planning.occupancy'),
          value: totals?.capacityMinutes ? formatOccupancy(totals) : undefined,
        },
      ]}
      note={skippedCount ? t('common.skippedNotCounted', { count: skippedCount }) : undefined}
    >
      {!isWide && <UnitSegments value={view.unit} onChange={view.selectUnit} />}
    </MetricsPanel>
  );
}
