import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCountdown } from '@scanline-scout/common/auctionTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { formatEndTime, formatTimeLeft, isEndingSoon } from '../../app/utils/auctionTime.js';
import { NOW_MS, createSet, createTimestamp } from './support/sets.js';

process.env.TZ = 'America/New_York';

// The last millisecond of March 12 in Los Angeles, which is March 13 in New York.
const DATE_ONLY_AUCTION = createSet({
  auctionEndsAt: '2027-03-13T07:59:59.999Z',
  endsOnDateOnly: true,
});

const COUNTDOWN_CASES = [
  [2 * DAY_MS + 4 * HOUR_MS, '2d 4h'],
  [DAY_MS - 1, '23h 59m'],
  [HOUR_MS, '1h 0m'],
  [HOUR_MS - 1, '59m'],
  [MINUTE_MS, '1m'],
  [MINUTE_MS - 1, '<1m'],
];

for (const [remainingMs, expected] of COUNTDOWN_CASES) {
  test(`formatCountdown(${remainingMs}) is "${expected}"`, () => {
    assert.equal(formatCountdown(remainingMs), expected);
  });
}

test('an auction becomes urgent inside its last hour', () => {
  const auction = createSet({ auctionEndsAt: createTimestamp(HOUR_MS) });

  assert.equal(isEndingSoon(auction, NOW_MS), false);
  assert.equal(isEndingSoon(auction, NOW_MS + 1), true);
});

test("the end time is in the viewer's zone after a daylight saving change", () => {
  assert.equal(formatEndTime(createSet(), '2027-03-14T16:00:00Z'), 'Mar 14, 2027 at 12:00 PM');
});

test('a countdown across a daylight saving change counts elapsed time', () => {
  const auction = createSet({ auctionEndsAt: '2027-03-14T12:00:00-04:00' });

  assert.equal(formatTimeLeft(auction, Date.parse('2027-03-13T12:00:00-05:00')), '23h 0m');
});

test('a date-only auction shows its date instead of a countdown', () => {
  assert.equal(formatTimeLeft(DATE_ONLY_AUCTION, NOW_MS), 'Ends Mar 12');
});

test("a date-only end keeps its date in the viewer's zone", () => {
  assert.equal(formatEndTime(DATE_ONLY_AUCTION, DATE_ONLY_AUCTION.auctionEndsAt), 'Mar 12, 2027');
});
