import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildTimelineRows, mergeBidEvents } from '../../app/utils/timeline.js';
import { MARKETPLACES, createEvent, createSet } from './support/sets.js';

process.env.TZ = 'America/Los_Angeles';

function createPriceEvent(fromCents, toCents, overrides) {
  return createEvent(toCents, 'price_changed', {
    listingId: '1',
    marketplace: 'ebay',
    fromCents,
    toCents,
    currency: 'USD',
    isBid: true,
    ...overrides,
  });
}

function buildRows(events) {
  return buildTimelineRows(events, createSet(), MARKETPLACES);
}

test('a run of bids merges into one row from the oldest price to the newest', () => {
  const rows = buildRows([
    createPriceEvent(3000, 4000),
    createPriceEvent(2000, 3000),
    createPriceEvent(1000, 2000),
  ]);

  assert.deepEqual(
    rows.map(({ title, detail }) => [title, detail]),
    [['Bidding rose 3 times', '$10 → $40']],
  );
});

test('another event splits a run of bids', () => {
  const events = [
    createPriceEvent(2000, 3000),
    createEvent(1, 'logged', {}),
    createPriceEvent(1000, 2000),
  ];

  assert.equal(buildRows(events).length, 3);
});

test('bids on different listings stay separate', () => {
  const events = [createPriceEvent(2000, 3000), createPriceEvent(1000, 2000, { listingId: '2' })];

  assert.equal(buildRows(events).length, 2);
});

test('asking price changes keep their own rows', () => {
  const rows = buildRows([
    createPriceEvent(3000, 0, { isBid: false }),
    createPriceEvent(2000, 3000, { isBid: false }),
  ]);

  assert.deepEqual(
    rows.map(({ title, detail }) => `${title}: ${detail}`),
    ['Price dropped: $30 → Free', 'Price raised: $20 → $30'],
  );
});

test('a logged date is shown as the same calendar day west of UTC', () => {
  const [row] = buildRows([createEvent(1, 'logged', { date: '2027-03-13', locality: 'Reno, NV' })]);

  assert.equal(row.caption, 'Mar 13, 2027 · Reno, NV');
});

test('a comment has no row', () => {
  assert.deepEqual(buildRows([createEvent(1, 'comment', { body: 'Nice' })]), []);
});

test('a relisted set shows each of its listings', () => {
  const rows = buildRows([
    createEvent(3, 'listed', { listingId: '2', marketplace: 'ebay' }),
    createEvent(2, 'ended', { listingId: '1', marketplace: 'ebay' }),
    createEvent(1, 'listed', { listingId: '1', marketplace: 'ebay' }),
  ]);

  assert.deepEqual(
    rows.map(({ title }) => title),
    ['Listed again on eBay', 'Ended on eBay', 'Listed on eBay'],
  );
});

test('a second listing beside a live one is not a relist', () => {
  const [row] = buildRows([
    createEvent(2, 'listed', { listingId: '2', marketplace: 'ebay' }),
    createEvent(1, 'listed', { listingId: '1', marketplace: 'ebay' }),
  ]);

  assert.equal(row.title, 'Listed on eBay');
});

test('an unknown event kind is skipped', () => {
  assert.deepEqual(buildRows([createEvent(1, 'repaired', {})]), []);
});

test('merging does not mutate the cached events', () => {
  const events = [createPriceEvent(2000, 3000), createPriceEvent(1000, 2000)];
  const expectedEvents = structuredClone(events);

  mergeBidEvents(events);

  assert.deepEqual(events, expectedEvents);
});

test('merging accounts for every event exactly once', () => {
  const eventArbitrary = fc
    .record({ isBid: fc.boolean(), listingId: fc.constantFrom('1', '2') })
    .map((overrides) => createPriceEvent(1000, 2000, overrides));
  const property = fc.property(fc.array(eventArbitrary), (events) => {
    const eventCount = mergeBidEvents(events).reduce((sum, event) => sum + event.mergedCount, 0);
    assert.equal(eventCount, events.length);
  });
  fc.assert(property, { seed: 1 });
});
