import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../shared/components';
import type { PlanningView } from '../hooks/usePlanningView';

const UNITS = ['day', 'week', 'month', 'year'] as const;

export function UnitSegments({ view }: { view: PlanningView }): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      onBrand
      label={t('planning.view')}
      options={UNITS.map(unit => ({ value: unit, label: t(`common.${unit}`) }))}
      value={view.unit}
      onChange={view.selectUnit}
    />
  );
}
