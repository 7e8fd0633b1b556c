import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../../../shared/components';
import type { WorkPeriod } from '../visitSections';

interface Props {
  periods: WorkPeriod[];
  value: WorkPeriod;
  onChange(period: WorkPeriod): void;
}

export function PeriodSegments({ periods, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      {...props}
      onBrand
      label={t('worklist.period')}
      options={periods.map(period => ({ value: period, label: t(`worklist.periods.${period}`) }))}
    />
  );
}
