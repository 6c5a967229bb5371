import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CURRENCIES } from '@scanline-scout/common/currencies.js';
import { convertToUsdCents, hasExchangeRate } from '@scanline-scout/common/exchangeRates.js';
import { MAX_PRICE_UNITS } from '@scanline-scout/common/limits.js';
import { convertUnitsToCents } from '@scanline-scout/common/money.js';

for (const [cents, currency, expectedUsdCents] of [
  [12345, 'USD', 12345],
  [14200, 'CAD', 10000],
  [15700, 'JPY', 10000],
  [1, 'VND', 1],
  [0, 'ZZZ', 0],
  [100, 'ZZZ', null],
  [null, 'USD', null],
]) {
  test(`${cents} minor units of ${currency} are ${expectedUsdCents} US cents`, () => {
    assert.equal(convertToUsdCents(cents, currency), expectedUsdCents);
  });
}

test('every currency that the app offers has a rate', () => {
  assert.deepEqual(
    CURRENCIES.filter((currency) => !hasExchangeRate(currency)),
    [],
  );
});

test('the highest price in any currency converts to a 32-bit integer', () => {
  const usdPrices = CURRENCIES.map((currency) =>
    convertToUsdCents(convertUnitsToCents(MAX_PRICE_UNITS, currency), currency),
  );
  assert.ok(Math.max(...usdPrices) < 2 ** 31);
});
