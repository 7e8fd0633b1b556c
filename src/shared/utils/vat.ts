/** Returns the VAT rates to offer in a country, highest first. The server checks the choice. */
export function listVatRateOptions(
  country: 'NL' | 'BE' | undefined,
): { value: number; label: string }[] {
  const rates = country === 'BE' ? [21, 12, 6, 0] : [21, 9, 0];
  return rates.map(rate => ({ value: rate, label: `${rate}%` }));
}
