import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomSheet,
  Button,
  Card,
  ChoiceRow,
  DateField,
  ListItem,
} from '../../../../shared/components';
import { useIsCompactLayout } from '../../../../shared/hooks';
import { groupItems } from '../../../../shared/utils/collections';
import { formatDateRange, getPeriodRange, type DateRange } from '../../../../shared/utils/dates';
import type { InvoiceBuilder, WorkPeriod } from '../../hooks/useInvoiceBuilder';
import { formatMonth } from '../../invoiceText';
import { RelationKindTile } from './RelationStep';

export function PeriodCard({ builder }: { builder: InvoiceBuilder }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { relation, period, allWork, updateChoices } = builder;
  const workByMonth = groupItems(allWork, work => getPeriodRange(work.date, 'month').from);
  const range = period === 'all' ? undefined : period;

  function choosePeriod(chosenPeriod: WorkPeriod): void {
    updateChoices({ period: chosenPeriod });
    setIsOpen(false);
  }

  return (
    <>
      <Card>
        <ListItem
          leading={!isCompact && <RelationKindTile kind={relation.kind} />}
          title={relation.name}
          subtitle={range ? formatDateRange(range) : t('invoices.allWork')}
          trailing={
            allWork.length > 0 && (
              <Button
                variant="link"
                label={t('common.change')}
                accessibilityLabel={t('invoices.builder.changePeriod')}
                onPress={() => setIsOpen(true)}
              />
            )
          }
        />
      </Card>
      <BottomSheet isVisible={isOpen} title={t('invoices.period')} onClose={() => setIsOpen(false)}>
        <Card>
          {[...workByMonth.keys()].sort().map(firstDate => {
            const month = getPeriodRange(firstDate, 'month');
            return (
              <ChoiceRow
                key={firstDate}
                role="radio"
                label={formatMonth(firstDate)}
                hint={t('invoices.visits', { count: workByMonth.get(firstDate)?.length ?? 0 })}
                isChecked={range?.from === month.from && range.to === month.to}
                onPress={() => choosePeriod(month)}
              />
            );
          })}
          <ChoiceRow
            role="radio"
            label={t('invoices.allWork')}
            hint={t('invoices.visits', { count: allWork.length })}
            isChecked={!range}
            onPress={() => choosePeriod('all')}
          />
        </Card>
        {range && (
          <RangeFields
            range={range}
            onChange={changedRange => updateChoices({ period: changedRange })}
          />
        )}
        <Button variant="secondary" label={t('invoices.done')} onPress={() => setIsOpen(false)} />
      </BottomSheet>
    </>
  );
}

/** Moving one end past the other moves both. */
function RangeFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        label={t('invoices.builder.from')}
        value={range.from}
        onChange={from => from && onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label={t('invoices.builder.to')}
        value={range.to}
        onChange={to => to && onChange({ from: to < range.from ? to : range.from, to })}
      />
    </>
  );
}
