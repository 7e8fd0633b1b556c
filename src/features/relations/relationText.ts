import { i18n } from '../../i18n';
import type { Relation, RelationSummary } from '../../services/api';
import { formatDate, type IsoDate } from '../../shared/utils/dates';
import { formatCents } from '../../shared/utils/money';
import { joinDetails } from '../../shared/utils/text';

const NO_BREAK_SPACE = '\u00a0';
const COUNTRY_CODES = ['NL', 'BE', 'DE', 'LU', 'FR'] as const;

/** Returns the countries to offer, with currentCode added when an import brought another one. */
export function listCountryOptions(currentCode: string): { value: string; label: string }[] {
  return [...new Set([...COUNTRY_CODES, currentCode])].map(code => ({
    value: code,
    label: formatCountry(code),
  }));
}

export function formatCountry(code: string): string {
  return i18n.t(`relations.countries.${code}`, { defaultValue: code });
}

/** Separates the country code and a mobile prefix of a Dutch or Belgian E.164 number. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^\+31(6|\d\d)/, '+31 $1 ')
    .replace(/^\+32(4\d\d(?=\d{6}$))?/, (_match, prefix) => (prefix ? `+32 ${prefix} ` : '+32 '));
}

export function formatVisitDate(date: IsoDate, today: IsoDate): string {
  return date === today ? i18n.t('common.today') : formatDate(date, 'dayMonthShort');
}

/** Returns the second line of a list row. */
export function describeRelation(relation: Relation, today: IsoDate): string {
  const { nextVisitDate, customerCount } = relation;
  const subject =
    customerCount > 0 ? i18n.t('relations.paysFor', { count: customerCount }) : relation.street;
  if (nextVisitDate === today) {
    return joinDetails(subject, i18n.t('relations.nextVisitToday'));
  }
  if (nextVisitDate) {
    const date = formatVisitDate(nextVisitDate, today).replace(' ', NO_BREAK_SPACE);
    return joinDetails(subject, i18n.t('relations.nextVisitOn', { date }));
  }
  return joinDetails(
    subject,
    relation.nothingPlanned
      ? i18n.t('relations.nothingPlanned')
      : customerCount === 0 && relation.city,
  );
}

/** States what deleting a relation removes. */
export function describeDeletion(relation: Relation, summary: RelationSummary): string {
  const { objectCount, unfinishedCount, uninvoicedCount } = summary;
  const consequences = [
    objectCount > 0 && i18n.t('relations.removal.objects', { count: objectCount }),
    unfinishedCount > 0 && i18n.t('relations.removal.unfinished', { count: unfinishedCount }),
    uninvoicedCount > 0 && i18n.t('relations.removal.uninvoiced', { count: uninvoicedCount }),
  ].filter(Boolean);
  return [
    consequences.length > 0 &&
      [i18n.t('relations.removal.alsoDeleted'), ...consequences].join('\n• '),
    relation.customerCount > 0 &&
      i18n.t('relations.removal.customers', { count: relation.customerCount }),
    i18n.t('relations.removal.permanent'),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function getBalanceLabel(outstandingCents: number): string {
  return i18n.t(outstandingCents < 0 ? 'invoices.creditBalance' : 'invoices.outstanding');
}

/** Names the two parts of a balance that nets credit against unpaid invoices. */
export function describeBalance({
  outstandingCents,
  creditCents,
}: Pick<RelationSummary, 'outstandingCents' | 'creditCents'>): string | undefined {
  const unpaidCents = outstandingCents + creditCents;
  return unpaidCents > 0 && creditCents > 0
    ? i18n.t('relations.balanceNote', {
        unpaid: formatCents(unpaidCents),
        credit: formatCents(creditCents),
      })
    : undefined;
}
