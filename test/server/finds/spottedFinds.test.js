import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { hasLapsed, isAvailable } from '@scanline-scout/common/lifecycle.js';
import {
  buildFind,
  logFind,
  logSighting,
  readPoints,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { hideTarget } from '../../support/moderation.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

function readSetAfter(durationMs, { id }) {
  server.clock.advanceBy(durationMs);
  return readSet(server.guest, id);
}

test('a photo and a place are enough', async () => {
  const set = await logFind(user, { title: undefined, photos: await uploadPhotos(user, 1) });

  assert.equal(set.title, 'Unidentified set');
});

test('a free find passes a price limit', async () => {
  const { id } = await logFind(user, { venue: 'Curb', priceCents: 0 });

  assert.equal((await server.guest.get('/sets', { priceMax: 150 })).body.items[0].id, id);
});

test('a taken find no longer shows its asking price', async () => {
  const { id } = await logFind(user, { venue: 'shop', priceCents: 2000 });

  assert.equal((await otherUser.put(`/collection/${id}`)).body.priceCents, null);
});

test('a late upload was seen when the phone saved it', async () => {
  const loggedAt = new Date(server.clock.now() - 3 * HOUR_MS).toISOString();

  assert.equal((await logFind(user, { loggedAt })).lastSeenAt, loggedAt);
});

describe('lapsing', () => {
  for (const [venue, dayCount] of Object.entries({ curb: 3, shop: 14, online: 14 })) {
    test(`a ${venue} find ends after ${dayCount} days`, async () => {
      const find = await logFind(user, { venue });

      const before = await readSetAfter(dayCount * DAY_MS - HOUR_MS, find);
      const after = await readSetAfter(HOUR_MS, find);

      assert.deepEqual([before.status, after.status], ['spotted', 'ended']);
    });
  }

  test('a lapsed find is not said to be gone', async () => {
    const set = await readSetAfter(3 * DAY_MS, await logFind(user, { venue: 'curb' }));

    assert.deepEqual([hasLapsed(set, server.clock.now()), set.lastSighting], [true, null]);
  });

  test('the days count from the last sighting', async () => {
    const find = await logFind(user, { venue: 'curb' });
    server.clock.advanceBy(2 * DAY_MS);
    await logSighting(otherUser, find.id, { sighting: 'still_there' });

    assert.equal((await readSetAfter(2 * DAY_MS, find)).status, 'spotted');
  });

  test('a lapsed find leaves the Feed and the Map a day later, and "gone" does not bring it back', async () => {
    const find = await logFind(user, { venue: 'curb', title: 'lapsing' });
    await server.advanceClock(4 * DAY_MS);

    await logSighting(otherUser, find.id, { sighting: 'gone' });

    assert.deepEqual(await readVisibility(server.guest, find), { isInFeed: false, isOnMap: false });
  });

  test('a find with no venue stays on the Map, but stops being available', async () => {
    const find = await logFind(user, { title: 'museum' });
    await server.advanceClock(30 * DAY_MS);

    const set = await readSet(server.guest, find.id);

    assert.equal((await readVisibility(server.guest, set)).isOnMap, true);
    assert.deepEqual([set.status, isAvailable(set, server.clock.now())], ['spotted', false]);
  });
});

describe('a shared link', () => {
  const buildUrl = (itemId) => `https://www.facebook.com/marketplace/item/${itemId}/`;
  const shareLink = (sharer, url) => sharer.post('/sets', buildFind({ url, venue: 'online' }));

  test('is stored without its tracking parameters', async () => {
    const { body } = await shareLink(user, `Look: ${buildUrl(1000000001)}?ref=share&mibextid=x`);

    assert.doesNotMatch(JSON.stringify(body), /mibextid|Look/);
    assert.equal(body.urlSiteName, 'Facebook Marketplace');
  });

  test('to an unknown site is refused', async () => {
    const { body } = await shareLink(
      user,
      'https://facebook.com.example/marketplace/item/1000000002',
    );

    assert.deepEqual(Object.keys(body.fields), ['url']);
  });

  test('that is known in another form answers with its set and earns nothing', async () => {
    const first = await shareLink(user, buildUrl(1000000003));

    const { status, body } = await shareLink(
      otherUser,
      'https://m.facebook.com/marketplace/item/1000000003',
    );

    assert.deepEqual([status, body.id, await readPoints(otherUser)], [200, first.body.id, 0]);
  });

  test('that two people share at once makes one set', async () => {
    const [first, second] = await Promise.all(
      [user, otherUser].map((sharer) => shareLink(sharer, buildUrl(1000000004))),
    );

    assert.equal(first.body.id, second.body.id);
  });

  test('to an ingested listing answers with its set', async () => {
    const [setId] = await server.addListings([{ externalId: 'v1|123456789012|0' }]);

    assert.equal((await shareLink(user, 'https://www.ebay.com/itm/123456789012')).body.id, setId);
  });

  test('cannot be edited to that of another set', async () => {
    await shareLink(otherUser, buildUrl(1000000005));
    const { id } = await logFind(user);

    assert.equal(
      (await user.patch(`/sets/${id}`, { url: buildUrl(1000000005) })).body.error,
      'known_link',
    );
  });

  test('of a hidden set cannot be shared again', async () => {
    const { body } = await shareLink(otherUser, buildUrl(1000000006));
    await hideTarget(await server.signUpModerator(), 'set', body.id);

    assert.equal((await shareLink(user, buildUrl(1000000006))).body.error, 'removed_link');
  });
});
