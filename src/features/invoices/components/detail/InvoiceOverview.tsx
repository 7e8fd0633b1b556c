import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../../../../i18n';
import type { Invoice } from '../../../../services/api';
import {
  ActionRow,
  AppText,
  Card,
  Column,
  DetailRow,
  Row,
  RowText,
} from '../../../../shared/components';
import { useToday } from '../../../../shared/hooks';
import { formatDate, type IsoDate } from '../../../../shared/utils/dates';
import { formatCents } from '../../../../shared/utils/money';
import { capitalizeText } from '../../../../shared/utils/text';
import { describeInvoiceState, describeVatTerms } from '../../invoiceText';
import { InvoiceBadges } from '../InvoiceBadges';

function describeDelivery({ deliveryStatus, deliveryError }: Invoice): string {
  if (deliveryError !== null) {
    return i18n.t('invoices.delivery.undelivered');
  }
  if (deliveryStatus === 'queued') {
    return i18n.t('invoices.delivery.queued');
  }
  return i18n.t(deliveryStatus === 'sent' ? 'invoices.delivery.sent' : 'invoices.delivery.none');
}

export function InvoiceOverview({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isIssued = invoice.status !== 'draft';
  const counterpartId = invoice.creditInvoiceId ?? invoice.creditedInvoiceId;
  const formatOptionalDate = (date: IsoDate | null) => date && formatDate(date, 'dayMonthYear');
  const details = [
    { label: t('invoices.date'), value: isIssued && formatOptionalDate(invoice.date) },
    {
      label: t('invoices.dueDate'),
      value: isIssued && !invoice.creditedInvoiceId && formatOptionalDate(invoice.dueDate),
    },
    { label: t('invoices.reference'), value: invoice.reference },
    { label: t('invoices.vat'), value: describeVatTerms(invoice) },
    { label: t('invoices.delivery.label'), value: isIssued && describeDelivery(invoice) },
    { label: t('invoices.reminder.last'), value: formatOptionalDate(invoice.lastReminderDate) },
  ];
  const rows = details.flatMap(({ label, value }) =>
    value ? [<DetailRow key={label} label={label} value={value} />] : [],
  );

  return (
    <>
      <Card>
        <Column padding="lg" gap="xs">
          <Row>
            <RowText
              trailing={
                <Column align="flex-end" gap="xs">
                  <InvoiceBadges invoice={invoice} />
                </Column>
              }
            >
              <AppText variant="strong">{invoice.relationName}</AppText>
            </RowText>
          </Row>
          <AppText variant="display" tabular>
            {formatCents(invoice.totalCents)}
          </AppText>
          <AppText
            variant="caption"
            color={invoice.status === 'overdue' ? 'danger' : 'textSecondary'}
          >
            {capitalizeText(describeInvoiceState(invoice, today))}
          </AppText>
        </Column>
        <ActionRow
          icon="file-pdf-box"
          label={t('invoices.viewPdf')}
          onPress={() => navigation.navigate('InvoicePdf', { invoiceId: invoice.id })}
        />
        {counterpartId && (
          <ActionRow
            icon="file-undo-outline"
            label={
              invoice.creditInvoiceId
                ? t('invoices.creditTitle', { number: invoice.creditInvoiceNumber })
                : t('invoices.issuedTitle', { number: invoice.creditedInvoiceNumber })
            }
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: counterpartId })}
          />
        )}
      </Card>
      {rows.length > 0 && <Card>{rows}</Card>}
    </>
  );
}
