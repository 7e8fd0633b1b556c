import { getLanguage } from '../../i18n';

const INTEGER_FORMATS = { nl: new Intl.NumberFormat('nl-NL'), en: new Intl.NumberFormat('en-GB') };
const DECIMAL_SEPARATORS = { nl: ',', en: '.' };
const EURO_PREFIX = '€\u00a0';

// Euros with optional thousands separators of one kind, then one or two decimals.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:[.,](\d{1,2}|-))?$/;

export function formatInteger(value: number): string {
  return INTEGER_FORMATS[getLanguage()].format(value);
}

/** Returns an amount without the euro sign, such as "1.250,00", as an input shows it. */
export function formatAmount(cents: number): string {
  const absoluteCents = Math.abs(cents);
  const fraction = String(absoluteCents % 100).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}${formatInteger(Math.trunc(absoluteCents / 100))}${DECIMAL_SEPARATORS[getLanguage()]}${fraction}`;
}

/** Returns an amount such as "€ 1.250,00". */
export function formatCents(cents: number): string {
  return EURO_PREFIX + formatAmount(cents);
}

/** Returns an amount in whole euros, such as "€ 1.250", for metrics. */
export function formatWholeEuros(cents: number): string {
  // Adding 0 turns -0 into 0.
  return EURO_PREFIX + formatInteger(Math.sign(cents) * Math.round(Math.abs(cents) / 100) + 0);
}

/** Reads "12,50", "12.50", "12,-" or "€ 1.250,00" as cents. Returns null for any other text. */
export function parseCents(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.replace(/[€\s]/g, ''));
  if (!match) {
    return null;
  }
  const [, euros, thousandsSeparator, fraction] = match;
  // "12,505" in Dutch is a mistyped fraction and not twelve thousand euros.
  if (fraction === undefined && thousandsSeparator === DECIMAL_SEPARATORS[getLanguage()]) {
    return null;
  }
  return (
    Number(euros.replace(/[.,]/g, '')) * 100 +
    Number((fraction ?? '').replace('-', '').padEnd(2, '0'))
  );
}
