import { i18n } from '../../i18n';
import type { Invoice } from '../../services/api';
import { formatDate, parseDate, type IsoDate } from '../../shared/utils/dates';
import { formatCents } from '../../shared/utils/money';
import { capitalizeText, joinDetails } from '../../shared/utils/text';

export function getInvoiceTitle(invoice: Invoice): string {
  if (!invoice.number) {
    return i18n.t('invoices.draftTitle');
  }
  const titleKey = invoice.creditedInvoiceId ? 'invoices.creditTitle' : 'invoices.issuedTitle';
  return i18n.t(titleKey, { number: invoice.number });
}

/** Returns a text such as "G-account 30%", or undefined for normal VAT. */
export function describeVatTerms(
  terms: Pick<Invoice, 'vatMode' | 'gAccountPercent'>,
): string | undefined {
  const description = joinDetails(
    terms.vatMode === 'reverseCharge' && i18n.t('common.vatMode.reverseCharge'),
    terms.gAccountPercent !== null &&
      i18n.t('invoices.gAccountShare', { percent: terms.gAccountPercent }),
  );
  return description || undefined;
}

/** Returns what matters most about an invoice's payment, such as "12 days late". */
export function describeInvoiceState(invoice: Invoice, today: IsoDate): string {
  if (invoice.status === 'draft') {
    return i18n.t('invoices.state.notSent');
  }
  if (invoice.outstandingCents < 0) {
    return i18n.t('invoices.state.toRefund', { amount: formatCents(-invoice.outstandingCents) });
  }
  if (invoice.creditedInvoiceNumber) {
    return i18n.t('invoices.state.creditFor', { number: invoice.creditedInvoiceNumber });
  }
  if (invoice.creditInvoiceNumber) {
    return i18n.t('invoices.state.creditedBy', { number: invoice.creditInvoiceNumber });
  }
  if (invoice.status === 'paid') {
    return i18n.t('invoices.state.paid', {
      date: formatDate(invoice.lastPaymentDate ?? invoice.date, 'dayMonthShort'),
    });
  }
  return joinDetails(
    invoice.status === 'overdue'
      ? i18n.t('invoices.state.late', {
          count: parseDate(today).diff(parseDate(invoice.dueDate), 'day'),
        })
      : i18n.t('invoices.state.due', { date: formatDate(invoice.dueDate, 'dayMonthShort') }),
    invoice.paidCents > 0 &&
      i18n.t('invoices.state.open', { amount: formatCents(invoice.outstandingCents) }),
  );
}

export function describeLastReminder({ lastReminderDate }: Invoice): string | undefined {
  return lastReminderDate
    ? i18n.t('invoices.state.reminded', { date: formatDate(lastReminderDate, 'dayMonthShort') })
    : undefined;
}

/** The API accepts any text as a method; one that the app does not know is shown as it is. */
export function describePaymentMethod(method: string): string {
  const labels: Record<string, string> = i18n.t('invoices.payment.methods', {
    returnObjects: true,
  });
  return Object.keys(labels).includes(method) ? labels[method] : method;
}

export function formatMonth(date: IsoDate): string {
  return capitalizeText(formatDate(date, 'monthYear'));
}

/** Returns a quantity without thousands separators, so that an input can read it back. */
export function formatQuantity(quantity: number): string {
  return quantity.toLocaleString(i18n.language, { useGrouping: false, maximumFractionDigits: 3 });
}

/** Returns a text such as "F0012 · € 48.40 unpaid". */
export function describeOpenInvoice(invoice: Invoice): string {
  return joinDetails(
    invoice.number,
    i18n.t('invoices.state.open', { amount: formatCents(invoice.outstandingCents) }),
  );
}
