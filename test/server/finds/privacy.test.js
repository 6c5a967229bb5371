import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { logFind, logSighting, readSet } from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

const HOME_POSITION = { lat: 41.923871, lng: -87.648219 };
const PURCHASE = { kind: 'bought', pricePaidCents: 7_654_321, currency: 'USD' };
const PRIVATE_VALUES = /41\.9238|87\.6482|"60614"|\b7654321\b/;

async function logPrivateValues() {
  const sets = [
    await logFind(user, { ...PURCHASE, location: HOME_POSITION }),
    await logFind(user, { location: { postalCode: '60614' } }),
  ];
  await logSighting(user, sets[0].id, { location: { postalCode: '60614' } });
  await logSighting(user, sets[1].id, { location: HOME_POSITION });
  await user.put(`/collection/${sets[1].id}`, PURCHASE);
  await user.post(`/collection/${sets[1].id}/sale`);
  return sets.map((set) => set.id);
}

test('no reply to a guest or another user holds a postal code, position or price paid', async () => {
  const setIds = await logPrivateValues();
  for (const setId of setIds) {
    await otherUser.put(`/favorites/${setId}`);
    await otherUser.put(`/collection/${setId}`);
  }
  const publicPaths = [
    '/sets?postalCode=60601',
    '/map?west=-88&east=-87&south=41&north=42',
    ...setIds.flatMap((id) => [`/sets/${id}`, `/sets/${id}/events`, `/s/${id}`]),
  ];
  const requests = [
    ...publicPaths.map((path) => [server.guest, path]),
    ...[...publicPaths, '/favorites', '/collection'].map((path) => [otherUser, path]),
  ];

  for (const [client, path] of requests) {
    const { status, body } = await client.get(path);
    assert.equal(status, 200, path);
    assert.doesNotMatch(
      Buffer.isBuffer(body) ? String(body) : JSON.stringify(body),
      PRIVATE_VALUES,
    );
  }
});

test('the public tables hold none of them', async () => {
  await logPrivateValues();

  const { rows } = await server.database.query(`
    SELECT to_jsonb(sets) - 'map_x' - 'map_y' AS record FROM sets
    UNION ALL SELECT to_jsonb(finds) FROM finds
    UNION ALL SELECT to_jsonb(sightings) FROM sightings
    UNION ALL SELECT to_jsonb(purchases) FROM purchases`);

  assert.doesNotMatch(JSON.stringify(rows), PRIVATE_VALUES);
});

test('the logger sees their own position and price', async () => {
  const { ownFind, collectionItem } = await logFind(user, { ...PURCHASE, location: HOME_POSITION });

  assert.deepEqual(ownFind.location, HOME_POSITION);
  assert.equal(collectionItem.pricePaidCents, PURCHASE.pricePaidCents);
});

test('two positions that round to the same point look the same to others', async () => {
  const offset = fc.integer({ min: -499, max: 499 }).map((steps) => steps / 100_000);
  const cell = fc.record({
    lat: fc.integer({ min: 4170, max: 4220 }),
    lng: fc.integer({ min: -8820, max: -8760 }),
  });
  async function readPublicPlace({ lat, lng }, [latOffset, lngOffset]) {
    const location = { lat: lat / 100 + latOffset, lng: lng / 100 + lngOffset };
    const { id } = await logFind(user, { location });
    const { body: set } = await server.guest.get(`/sets/${id}`, { postalCode: '60601' });
    return [set.lat, set.lng, set.locality, set.distanceMi];
  }

  const offsets = fc.tuple(offset, offset);
  const property = fc.asyncProperty(cell, offsets, offsets, async (center, first, second) => {
    assert.deepEqual(await readPublicPlace(center, first), await readPublicPlace(center, second));
  });
  await fc.assert(property, { seed: 5, numRuns: 25 });
});

test('deleting the account erases the private values and keeps the find', async () => {
  const [setId] = await logPrivateValues();

  await user.delete('/me');

  for (const table of ['find_locations', 'collection_items', 'submissions']) {
    const query = `SELECT FROM ${table} WHERE user_id = $1`;
    assert.equal((await server.database.query(query, [user.id])).rowCount, 0, table);
  }
  const set = await readSet(server.guest, setId);
  assert.deepEqual([set.logger, set.lat], [null, 41.92]);
});
