import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOutcome, getFindHeadline } from '../../app/utils/setStatus.js';
import { createSet, createTimestamp } from './support/sets.js';

const OUTCOME_CASES = [
  ['an ended listing', { status: 'ended' }, 'Ended, last seen at $210'],
  [
    'a cached auction past its end',
    { auctionEndsAt: createTimestamp(0) },
    'Ended, last seen at $210',
  ],
  ['an ended listing without a price', { status: 'ended', priceCents: null }, 'Ended'],
  ['a sold listing', { status: 'sold' }, 'Sold, last seen at $210'],
  [
    'a find that is gone',
    { source: 'community', status: 'ended', lastSighting: 'gone' },
    'Reported gone',
  ],
];

for (const [name, overrides, expectedTitle] of OUTCOME_CASES) {
  test(`the outcome of ${name} is "${expectedTitle}"`, () => {
    assert.equal(describeOutcome(createSet(overrides)).title, expectedTitle);
  });
}

test('a spotted find shows its latest sighting', () => {
  assert.equal(getFindHeadline({ status: 'spotted', lastSighting: 'still_there' }), 'Still there');
});
