import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { getCurrentStatus, isInFeed, isUnconfirmed } from '@scanline-scout/common/lifecycle.js';

const END_TIME = '2027-03-13T20:00:00.000Z';
const END_MS = Date.parse(END_TIME);
const auction = { status: 'active', auctionEndsAt: END_TIME, endedAt: null };

test('a cached auction ends exactly at auctionEndsAt', () => {
  assert.equal(getCurrentStatus(auction, END_MS - 1), 'active');
  assert.equal(getCurrentStatus(auction, END_MS), 'ended');
});

test('an ended auction leaves the feed exactly 24 hours later', () => {
  assert.equal(isInFeed(auction, END_MS + DAY_MS - 1), true);
  assert.equal(isInFeed(auction, END_MS + DAY_MS), false);
});

test('a sold set keeps its status', () => {
  assert.equal(getCurrentStatus({ ...auction, status: 'sold', endedAt: END_TIME }, END_MS), 'sold');
});

test('a listing is unconfirmed exactly 6 hours after lastSeenAt', () => {
  const listing = { source: 'marketplace', status: 'active', lastSeenAt: END_TIME };
  assert.equal(isUnconfirmed(listing, END_MS + 6 * HOUR_MS - 1), false);
  assert.equal(isUnconfirmed(listing, END_MS + 6 * HOUR_MS), true);
});
