import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describePrice, formatShippingCost } from '@scanline-scout/common/setPrice.js';
import { createSet, createTimestamp } from '../app/support/sets.js';

const AUCTION = { auctionEndsAt: createTimestamp(0) };
const SPOTTED_FIND = { source: 'community', status: 'spotted' };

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
  ["a spotted find's asking price", SPOTTED_FIND, { kind: 'asking', amount: '$210' }],
  ['a spotted find with no price as unpriced', { ...SPOTTED_FIND, priceCents: null }, null],
  ['a find that a collector took as unpriced', { ...SPOTTED_FIND, status: 'owned' }, null],
];

for (const [name, overrides, expected] of PRICE_CASES) {
  test(`describePrice describes ${name}`, () => {
    assert.deepEqual(describePrice(createSet(overrides)), expected);
  });
}

for (const [shippingCents, viewerCountry, expectedText] of [
  [14500, 'US', '+ $145 shipping'],
  [0, 'US', '+ free shipping'],
  [null, 'US', null],
  [0, 'CA', null],
]) {
  test(`US shipping of ${shippingCents} reads ${expectedText} in ${viewerCountry}`, () => {
    assert.equal(formatShippingCost(createSet({ shippingCents }), viewerCountry), expectedText);
  });
}
