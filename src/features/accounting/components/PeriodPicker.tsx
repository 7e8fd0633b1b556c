import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, DateField, IconButton, Row, Segments } from '../../../shared/components';
import { useToday } from '../../../shared/hooks';
import { formatDate, parseDate } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import {
  buildCalendarPeriod,
  changePeriodEnd,
  changePeriodUnit,
  type CalendarUnit,
  type ExportPeriod,
} from '../exportPeriod';

const UNITS = ['month', 'quarter', 'year', 'custom'] as const;

interface Props {
  period: ExportPeriod;
  onChange(period: ExportPeriod): void;
}

export function PeriodPicker({ period, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Column gap="xs">
      <Segments
        label={t('accounting.period.title')}
        options={UNITS.map(unit => ({ value: unit, label: t(`accounting.period.${unit}`) }))}
        value={period.unit}
        onChange={unit => onChange(changePeriodUnit(period, unit, today))}
      />
      {period.unit === 'custom' ? (
        <Column gap="sm">
          {(['from', 'to'] as const).map(end => (
            <DateField
              key={end}
              label={t(`accounting.period.${end}`)}
              value={period[end]}
              onChange={date => date && onChange(changePeriodEnd(period, end, date))}
            />
          ))}
        </Column>
      ) : (
        <CalendarStepper unit={period.unit} period={period} onChange={onChange} />
      )}
    </Column>
  );
}

function CalendarStepper({ unit, period, onChange }: Props & { unit: CalendarUnit }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const start = parseDate(period.from);
  const titles = {
    month: capitalizeText(formatDate(period.from, 'monthYear')),
    quarter: t('accounting.period.quarterOfYear', { quarter: start.quarter(), year: start.year() }),
    year: String(start.year()),
  };
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        label={t('accounting.period.previous')}
        onPress={() => onChange(buildCalendarPeriod(unit, period.from, -1))}
      />
      <AppText variant="heading" align="center" aria-live="polite" stretch>
        {titles[unit]}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('accounting.period.next')}
        disabled={period.to >= today}
        onPress={() => onChange(buildCalendarPeriod(unit, period.from, 1))}
      />
    </Row>
  );
}
