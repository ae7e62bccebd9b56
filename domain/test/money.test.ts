import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseAmount, sumByCurrency } from '../src/money';

const PROPERTY_OPTIONS = { seed: 1 };
const centsArbitrary = fc.integer({ min: 1, max: 10_000_000 });
const formatCents = (cents) => (cents / 100).toFixed(2);

test.each([
  [' 42 ', '42.00'],
  ['42,', '42.00'],
  ['.5', '0.50'],
  ['007.1', '7.10'],
])('"%s" is parsed as %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ amount: expected });
});

test.each([
  ['', 'invalid_amount'],
  [',', 'invalid_amount'],
  ['1.000,50', 'invalid_amount'],
  ['0x10', 'invalid_amount'],
  ['1,000', 'amount_too_precise'],
  ['0.00', 'amount_not_positive'],
  ['-0.01', 'amount_not_positive'],
  ['100000.01', 'amount_too_large'],
])('"%s" is refused with %s', (text, expected) => {
  expect(parseAmount(text)).toEqual({ error: expected });
});

test('every allowed amount is parsed exactly, with either separator', () => {
  const property = fc.property(centsArbitrary, fc.constantFrom('.', ','), (cents, separator) => {
    const amount = formatCents(cents);
    expect(parseAmount(amount.replace('.', separator))).toEqual({ amount });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a total equals the sum of its cents', () => {
  const property = fc.property(fc.array(centsArbitrary, { minLength: 1 }), (values) => {
    const items = values.map((cents) => ({ amount: formatCents(cents), currency: 'EUR' }));
    const expected = formatCents(values.reduce((total, cents) => total + cents));
    expect(sumByCurrency(items)).toEqual([{ amount: expected, currency: 'EUR' }]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('currencies are summed separately, in the order of their codes', () => {
  const totals = sumByCurrency([
    { amount: '5.00', currency: 'USD' },
    { amount: '0.10', currency: 'EUR' },
    { amount: '0.20', currency: 'EUR' },
  ]);
  expect(totals).toEqual([
    { amount: '0.30', currency: 'EUR' },
    { amount: '5.00', currency: 'USD' },
  ]);
});
