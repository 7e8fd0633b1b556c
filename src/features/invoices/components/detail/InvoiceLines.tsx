import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../../services/api';
import { AppText, Column, ListItem, TitledSection } from '../../../../shared/components';
import { formatDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { joinDetails } from '../../../../shared/utils/text';
import { formatQuantity } from '../../invoiceText';
import { TotalBar } from '../TotalBar';

/** The PDF shows the lines beyond this count. */
const MAX_LISTED_COUNT = 30;

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const lines = invoice.lines ?? [];
  return (
    <TitledSection icon="format-list-bulleted" title={t('invoices.lines')}>
      {lines.slice(0, MAX_LISTED_COUNT).map(line => (
        <ListItem
          key={line.id}
          title={line.description}
          subtitle={joinDetails(
            line.workDate && formatDate(line.workDate, 'dayMonthShort'),
            line.customerName !== invoice.relationName && line.customerName,
            line.objectLabel,
            Math.abs(line.qty) !== 1 &&
              `${formatQuantity(line.qty)} × ${formatCents(line.unitCents)}`,
          )}
          trailing={<AppText tabular>{formatCents(line.netCents)}</AppText>}
        />
      ))}
      {lines.length > MAX_LISTED_COUNT && (
        <ListItem title={t('invoices.moreLines', { count: lines.length - MAX_LISTED_COUNT })} />
      )}
      <Column padding="md">
        <TotalBar totals={invoice} />
      </Column>
    </TitledSection>
  );
}
