import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../shared/components';
import type { PeriodUnit } from '../../../shared/utils/dates';

const UNITS = ['day', 'week', 'month', 'year'] as const;

interface Props {
  value: PeriodUnit;
  onChange(unit: PeriodUnit): void;
}

function UnitSegmentsView({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      onBrand
      label={t('planning.view')}
      options={UNITS.map(unit => ({ value: unit, label: t(`common.${unit}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}

export const UnitSegments = memo(UnitSegmentsView);
