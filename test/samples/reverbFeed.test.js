import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  convertPrice,
  REPLAY_LISTINGS,
  startReverbReplayServer,
} from './support/reverbReplayServer.js';

const EXPECTED_PLACES_BY_REGION = {
  TN: { localityPattern: /^Spring Hill, TN$/, lat: 35.75, lng: -86.93 },
  NY: { localityPattern: /^Woodmere, NY$/, lat: 40.63, lng: -73.71 },
  J: { localityPattern: /^Palaiseau\b/, lat: 48.71, lng: 2.25 },
};

/** Runs the production entry against the replay, and returns each Feed set with its Reverb item. */
async function ingestReplay(t, replayOptions) {
  const database = await createTestDatabase();
  t.after(() => database.drop());
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    PORT: '0',
    MEDIA_DIR: 'media',
    MARKETPLACES: 'reverb',
    REVERB_QUERIES: 'crt, sony pvm',
    REVERB_BASE_URL: await startReverbReplayServer(t, replayOptions),
  });
  try {
    const sets = await waitUntil(async () => {
      const { body } = await server.guest.get('/sets');
      return body.items?.length > 0 && body.items;
    });
    return sets.map((set) => ({
      set,
      item: REPLAY_LISTINGS.find(({ detail }) => String(detail.id) === set.externalId).detail,
    }));
  } finally {
    await server.stop();
  }
}

test('recorded Reverb responses reach the Feed through the production entry', async (t) => {
  const results = await ingestReplay(t, { convertsPrices: false });

  await t.test('every listing of the three pages arrives once', () => {
    assert.deepEqual(
      results.map(({ set }) => set.externalId).sort(),
      REPLAY_LISTINGS.map(({ detail }) => String(detail.id)).sort(),
    );
  });

  await t.test('each set links to its Reverb listing', () => {
    for (const { set, item } of results) {
      assert.deepEqual([set.marketplace, set.externalUrl], ['reverb', item._links.web.href]);
    }
  });

  await t.test('each set has its recorded price in CAD', () => {
    for (const { set, item } of results) {
      assert.deepEqual([set.priceCents, set.currency], [item.buyer_price.amount_cents, 'CAD']);
    }
  });

  await t.test('each set has the first two photos of its detail', () => {
    for (const { set, item } of results) {
      const expectedPhotos = item.photos.slice(0, 2).map((photo) => photo._links.full.href);
      assert.deepEqual(set.photos, expectedPhotos);
    }
  });

  await t.test('each set is placed in the town of its detail', () => {
    for (const { set, item } of results) {
      const expectedPlace = EXPECTED_PLACES_BY_REGION[item.location.region];
      assert.match(set.locality, expectedPlace.localityPattern);
      assert.ok(calculateDistanceMi(set, expectedPlace) < 5, `${set.locality} is misplaced`);
    }
  });

  for (const [regionCodes, expectedShipsTo] of [
    ['', []],
    ['CA', ['CA']],
    ['US_CON', ['US']],
    ['US_CON,XX', ['*']],
  ]) {
    await t.test(`the rates [${regionCodes}] ship to [${expectedShipsTo}]`, () => {
      const { set } = results.find(
        ({ item }) => item.shipping.rates.map((rate) => rate.region_code).join() === regionCodes,
      );
      assert.deepEqual(set.shipsTo, expectedShipsTo);
    });
  }
});

test('prices that Reverb converts reach the Feed in the seller currency', async (t) => {
  const results = await ingestReplay(t, { convertsPrices: true });
  for (const { set, item } of results) {
    const expectedPrice = convertPrice(item.buyer_price, item.listing_currency);
    assert.deepEqual(
      [set.priceCents, set.currency],
      [expectedPrice.amount_cents, expectedPrice.currency],
    );
  }
});
