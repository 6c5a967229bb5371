import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import fc from 'fast-check';
import {
  buildFind,
  listEventKinds,
  listLoggedSetIds,
  logFind,
  logSighting,
  readCollection,
  readPoints,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

test('a spotted find writes logged and stays out of the collection', async () => {
  const set = await logFind(user);

  assert.deepEqual([set.source, set.status], ['community', 'spotted']);
  assert.deepEqual(listEventKinds(set), ['logged']);
  assert.equal((await readCollection(user)).count, 0);
});

test('a bought find writes logged and acquired and joins the collection', async () => {
  const set = await logFind(user, { kind: 'bought' });

  assert.equal(set.status, 'owned');
  assert.deepEqual(listEventKinds(set), ['logged', 'acquired']);
  assert.equal((await readCollection(user)).items[0].id, set.id);
});

for (const kind of ['spotted', 'bought']) {
  test(`a ${kind} find is in the Feed and on the Map without a price`, async () => {
    const set = await logFind(user, { kind, title: `visible${kind}`, pricePaidCents: 4000 });

    assert.equal(set.priceCents, null);
    assert.deepEqual(await readVisibility(server.guest, set), { isInFeed: true, isOnMap: true });
  });
}

describe('model', () => {
  test('free text is linked by the title reader', async () => {
    const set = await logFind(user, { title: 'sony pvm20m2u behind the school' });

    assert.deepEqual([set.brand, set.modelNumber, set.type], ['Sony', 'PVM-20M2U', 'broadcast']);
  });

  test('a model without a title names the set', async () => {
    const [model] = (await user.get('/models', { query: 'pvm20m2u' })).body.items;

    const set = await logFind(user, { title: undefined, modelId: model.id });

    assert.equal(set.title, 'Sony PVM-20M2U');
  });

  test('text that names no model still saves', async () => {
    const set = await logFind(user, { title: '  big   gray thing ' });

    assert.deepEqual([set.title, set.modelId], ['big gray thing', null]);
  });
});

describe('place', () => {
  const cases = [
    [{ lat: 43.6591, lng: -70.2568 }, 'Portland, ME'],
    [{ postalCode: ' 60614-1234 ' }, 'Chicago, IL'],
    [{ place: 'portland maine', country: 'us' }, 'Portland, ME'],
    [{ lat: 0, lng: -140 }, null],
  ];
  for (const [location, expectedLocality] of cases) {
    test(`${JSON.stringify(location)} is named ${expectedLocality}`, async () => {
      assert.equal((await logFind(user, { location })).locality, expectedLocality);
    });
  }

  test('a postal code is read in the format of its country', async () => {
    const set = await logFind(user, { location: { postalCode: 'm5v 2t6', country: 'ca' } });

    assert.equal(set.country, 'CA');
  });

  test('a suggested town keeps its name', async () => {
    const suggestions = (await user.get('/places', { query: 'Springfield' })).body.items;

    for (const { locality, country, lat, lng } of suggestions) {
      const set = await logFind(user, { location: { place: locality, country, lat, lng } });
      assert.equal(set.locality, locality);
    }
    assert.ok(suggestions.length > 1);
  });
});

describe('refusals name the field and store nothing', () => {
  const cases = [
    ['title', { title: ' ' }],
    ['modelId', { modelId: '999999999' }],
    ['location', { location: undefined }],
    ['location', { location: { lat: 41.9 } }],
    ['location.lat', { location: { lat: 91, lng: 0 } }],
    ['location.postalCode', { location: { postalCode: '00000X' } }],
    ['postalCode', { location: { postalCode: '00000' } }],
    ['place', { location: { place: 'Nowheresville' } }],
    ['kind', { kind: 'stolen' }],
    ['date', { date: '2026-02-30' }],
    ['date', { date: '0000-01-01' }],
    ['date', { date: '2999-01-01' }],
    ['pricePaidCents', { kind: 'bought', pricePaidCents: -1 }],
    ['pricePaidCents', { kind: 'bought', pricePaidCents: 100_000_001 }],
    ['pricePaidCents', { kind: 'bought', pricePaidCents: 1_000_001, currency: 'JPY' }],
    ['photos', { photos: Array.from({ length: 11 }, (_, index) => `key${index}`) }],
    ['photos.0', { photos: ['https://example.com/photo.jpg'] }],
  ];
  for (const [field, overrides] of cases) {
    test(`${field}: ${JSON.stringify(overrides)}`, async () => {
      const { status, body } = await user.post('/sets', buildFind(overrides));

      assert.equal(status, 400);
      assert.deepEqual(Object.keys(body.fields), [field]);
      assert.deepEqual(await listLoggedSetIds(server, user), []);
    });
  }
});

for (const pricePaidCents of [0, 100_000_000]) {
  test(`a price of ${pricePaidCents} cents is in range`, async () => {
    const set = await logFind(user, { kind: 'bought', pricePaidCents, currency: 'USD' });

    assert.equal(set.collectionItem.pricePaidCents, pricePaidCents);
  });
}

describe('photos', () => {
  test('they keep their order, so the first is the cover', async () => {
    const photos = (await uploadPhotos(user, 3)).reverse();

    const { id } = await logFind(user, { photos });

    assert.deepEqual((await readSet(server.guest, id)).photos, photos);
  });

  test('only the uploader can attach one', async () => {
    const photos = await uploadPhotos(otherUser, 1);

    const { body } = await user.post('/sets', buildFind({ photos }));

    assert.equal(body.error, 'unknown_photo');
  });
});

describe('points', () => {
  const logFinds = (count) => Promise.all(Array.from({ length: count }, () => logFind(user)));

  test('twelve simultaneous finds all save and earn ten points', async () => {
    await logFinds(12);

    assert.equal((await listLoggedSetIds(server, user)).length, 12);
    assert.equal(await readPoints(user), 10);
  });

  test('an earlier date does not avoid the daily limit', async () => {
    await logFinds(10);

    await logFind(user, { date: '2020-05-01' });

    assert.equal(await readPoints(user), 10);
  });

  test('finds earn points again the next day', async () => {
    await logFinds(10);
    server.clock.advanceBy(DAY_MS);

    await logFind(user);

    assert.equal(await readPoints(user), 11);
  });
});

test('a find is queued as new once, despite edits and sightings', async () => {
  const { id } = await logFind(user);

  await user.patch(`/sets/${id}`, { title: 'Renamed' });
  await logSighting(user, id, { sighting: 'still_there' });

  const query = 'SELECT FROM set_changes WHERE set_id = $1 AND previous IS NULL';
  assert.equal((await server.database.query(query, [id])).rowCount, 1);
});

test('no value of any field causes a server error', async () => {
  const { id } = await logFind(user, { kind: 'bought' });
  const routes = [
    ['post', '/sets'],
    ['patch', `/sets/${id}`],
    ['post', `/sets/${id}/sightings`],
    ['put', `/collection/${id}`],
  ];
  const fields = [
    ...Object.keys(buildFind()),
    'revision',
    'modelId',
    'date',
    'loggedAt',
    'notes',
    'photos',
    'pricePaidCents',
    'currency',
    'sighting',
  ];
  const scalar = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom(null, '', '\0', '\ud83d', 'US', '60614', 0, 90, 2 ** 31, 1e30),
  );
  const location = fc.dictionary(
    fc.constantFrom('lat', 'lng', 'postalCode', 'place', 'country'),
    scalar,
  );
  const overrides = fc.dictionary(
    fc.constantFrom(...fields),
    fc.oneof(scalar, location, fc.array(scalar)),
    { maxKeys: 2 },
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...routes),
    overrides,
    async ([method, path], body) => {
      const { status } = await user[method](path, buildFind({ kind: 'bought', ...body }));
      assert.ok(status < 500);
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 300 });
});
