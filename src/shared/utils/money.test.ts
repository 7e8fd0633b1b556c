import { parseCents } from './money';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12,5', 1250],
  ['12,-', 1200],
  ['€ 1.250,00', 125000],
  ['1,250.00', 125000],
  ['1.250', 125000],
  ['12,505', null],
  ['twelve', null],
])('parseCents reads %s in Dutch as %s', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});
