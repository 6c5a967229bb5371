import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPricePlot, listCurrencies } from '../../app/components/catalog/plotLayout.js';

const PRICES = [
  { currency: 'EUR', priceCents: 900_000, at: '2020-01-01T00:00:00Z' },
  { currency: 'USD', priceCents: 10_000, at: '2027-01-01T00:00:00Z' },
  { currency: 'USD', priceCents: 50_000, at: '2027-01-02T00:00:00Z' },
  { currency: 'USD', priceCents: 20_000, at: '2027-01-05T00:00:00Z' },
];

function listPositions(currency) {
  return buildPricePlot(PRICES, currency).dots.map(({ x, y }) => [x, y]);
}

test('dots are placed by time and price within their own currency', () => {
  assert.deepEqual(listPositions('USD'), [
    [0, 0],
    [0.25, 1],
    [1, 0.25],
  ]);
});

test('a single price is drawn in the middle', () => {
  assert.deepEqual(listPositions('EUR'), [[0.5, 0.5]]);
});

test('the currency with the most prices comes first', () => {
  assert.deepEqual(listCurrencies(PRICES), ['USD', 'EUR']);
});
