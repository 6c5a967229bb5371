import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { describeOutcome, formatLastSighting, getFindHeadline } from '../../app/utils/setStatus.js';
import { NOW_MS, createCurbFindFields, createSet, createTimestamp } from './support/sets.js';

process.env.TZ = 'America/Los_Angeles';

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
    { source: 'community', status: 'ended', lastSighting: 'gone', priceCents: null },
    'Reported gone',
  ],
  ['a cached find past its lapse', createCurbFindFields(3 * DAY_MS), 'Unconfirmed'],
  ['a suspended listing', { isSuspended: true }, 'No longer checked, last seen at $210'],
];

for (const [name, overrides, expectedTitle] of OUTCOME_CASES) {
  test(`the outcome of ${name} is "${expectedTitle}"`, () => {
    assert.equal(describeOutcome(createSet(overrides), NOW_MS).title, expectedTitle);
  });
}

const FIND_CASES = [
  ['a fresh find', createCurbFindFields(40 * MINUTE_MS), ['Still there', 'Seen 40 min ago']],
  ['a lapsed find', createCurbFindFields(3 * DAY_MS), ['Not seen lately', 'Seen 3 days ago']],
  [
    'an old find with no venue',
    { ...createCurbFindFields(30 * DAY_MS), venue: null, lapsesAt: null },
    ['Not seen lately', 'Seen Feb 8, 2027'],
  ],
];

for (const [name, overrides, expectedTexts] of FIND_CASES) {
  test(`${name}, last confirmed as still there, reads "${expectedTexts.join('" and "')}"`, () => {
    const set = createSet({ ...overrides, lastSighting: 'still_there' });

    assert.deepEqual(
      [getFindHeadline(set, NOW_MS), formatLastSighting(set, NOW_MS)],
      expectedTexts,
    );
  });
}
