import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePrice } from '../../app/utils/setPrice.js';
import { createSet, createTimestamp } from './support/sets.js';

const AUCTION = { auctionEndsAt: createTimestamp(0) };

const PRICE_CASES = [
  ['an asking price', {}, { kind: 'asking', amount: '$210' }],
  ['a zero price as Free', { priceCents: 0 }, { kind: 'free', amount: 'Free' }],
  ['a missing price', { priceCents: null }, { kind: 'none', amount: 'No price' }],
  [
    'a drop',
    { previousPriceCents: 25000 },
    { kind: 'asking', amount: '$210', previousAmount: '$250' },
  ],
  ['a current bid', AUCTION, { kind: 'bid', amount: '$210', note: 'current bid' }],
  ['a counted bid', { ...AUCTION, bidCount: 1 }, { kind: 'bid', amount: '$210', note: '1 bid' }],
  [
    'a starting bid',
    { ...AUCTION, bidCount: 0 },
    { kind: 'bid', amount: '$210', note: 'starting bid' },
  ],
  [
    'an auction at zero as unbid',
    { ...AUCTION, priceCents: 0 },
    { kind: 'none', amount: 'No bids yet' },
  ],
  ['a community find as unpriced', { source: 'community' }, null],
];

for (const [name, overrides, expected] of PRICE_CASES) {
  test(`describePrice describes ${name}`, () => {
    assert.deepEqual(describePrice(createSet(overrides)), expected);
  });
}
