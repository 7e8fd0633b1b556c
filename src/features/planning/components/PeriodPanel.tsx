import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayOccupancy } from '../../../services/api';
import { MetricsPanel, Segments } from '../../../shared/components';
import { formatInteger, formatWholeEuros } from '../../../shared/utils/money';
import type { PlanningView } from '../hooks/usePlanningView';
import { formatOccupancy, sumOccupancy } from '../occupancy';

const UNITS = ['day', 'week', 'month', 'year'] as const;

interface Props {
  view: PlanningView;
  days: DayOccupancy[] | undefined;
}

/** The view switch and the totals of the period. */
export function PeriodPanel({ view, days }: Props): ReactElement {
  const { t } = useTranslation();
  const totals = days && sumOccupancy(days);
  return (
    <MetricsPanel
      metrics={[
        { label: t('planning.planned'), value: totals && formatInteger(totals.assignmentCount) },
        { label: t('planning.done'), value: totals && formatInteger(totals.doneCount) },
        { label: t('planning.value'), value: totals && formatWholeEuros(totals.netCents) },
        {
          label: t('planning.occupancy'),
          value: totals?.capacityMinutes ? formatOccupancy(totals) : undefined,
        },
      ]}
    >
      <Segments
        onBrand
        label={t('planning.view')}
        options={UNITS.map(unit => ({ value: unit, label: t(`common.${unit}`) }))}
        value={view.unit}
        onChange={view.selectUnit}
      />
    </MetricsPanel>
  );
}
