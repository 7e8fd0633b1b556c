import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSampleRow, RecurrenceRule } from '../../../services/api';
import { TitledSection } from '../../../shared/components';
import { formatDate } from '../../../shared/utils/dates';
import { formatCents } from '../../../shared/utils/money';
import { describeRecurrence } from '../../../shared/utils/recurrence';
import { joinDetails } from '../../../shared/utils/text';
import { HiddenRowCount, SheetRow } from './SheetRows';

export function ReadyRows({
  rows,
  totalCount,
}: {
  rows: ImportSampleRow[];
  totalCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const describeSchedule = (rule: RecurrenceRule) =>
    joinDetails(
      describeRecurrence(rule),
      rule.recurrence !== 'none' &&
        t('imports.fromDate', { date: formatDate(rule.startDate, 'dayMonthYear') }),
    );
  return (
    <TitledSection icon="check-circle-outline" title={t('imports.ready')}>
      {rows.map(({ row, name, street, amountCents, rule }, index) => (
        <SheetRow
          key={index}
          number={row}
          name={name}
          lines={[
            joinDetails(street, amountCents !== undefined && formatCents(amountCents)),
            ...(rule ? [describeSchedule(rule)] : []),
          ]}
        />
      ))}
      {totalCount > rows.length && <HiddenRowCount count={totalCount - rows.length} />}
    </TitledSection>
  );
}
