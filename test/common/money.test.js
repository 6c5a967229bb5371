import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatMoney,
  isPriceInRange,
  parseDecimalToCents,
  parseTypedPrice,
} from '@scanline-scout/common/money.js';
import fc from 'fast-check';

const TYPED_PRICES = [
  ['1,250', 'USD', 125000],
  ['$1,250.00', 'USD', 125000],
  ['1.250,00 €', 'EUR', 125000],
  ['1.250', 'EUR', 125000],
  ['1 250,5', 'EUR', 125050],
  ['40,-', 'EUR', 4000],
  ["CHF 1'250", 'CHF', 125000],
  [' 12.5 ', 'USD', 1250],
  ['.99', 'USD', 99],
  ['20.', 'USD', 2000],
  ['0', 'USD', 0],
  ['¥12,000', 'JPY', 12000],
  ['1.250', 'KWD', 1250],
];

for (const [text, currency, expectedCents] of TYPED_PRICES) {
  test(`parseTypedPrice reads "${text}" in ${currency}`, () => {
    assert.equal(parseTypedPrice(text, currency), expectedCents);
  });
}

for (const text of ['', '$', '.', '-5', '1,2,3', '12.3456', '0.125', '1e3', '5k', 'cheap']) {
  test(`parseTypedPrice rejects "${text}"`, () => {
    assert.equal(parseTypedPrice(text, 'USD'), null);
  });
}

test('parseTypedPrice inverts formatMoney', () => {
  const currencies = fc.constantFrom('USD', 'EUR', 'GBP', 'CAD', 'JPY', 'SEK', 'KWD');
  fc.assert(
    fc.property(fc.nat(100_000_000), currencies, (cents, currency) => {
      assert.equal(parseTypedPrice(formatMoney(cents, currency), currency), cents);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('parseDecimalToCents is exact where floating-point multiplication is not', () => {
  assert.equal(parseDecimalToCents('1.15', 'USD'), 115);
});

test('parseDecimalToCents uses the exponent of the currency', () => {
  assert.equal(parseDecimalToCents('1200.00', 'JPY'), 1200);
});

test('isPriceInRange allows exactly 0 to 1,000,000 units', () => {
  const results = [-1, 0, 100_000_000, 100_000_001].map((cents) => isPriceInRange(cents, 'USD'));
  assert.deepEqual(results, [false, true, true, false]);
});
