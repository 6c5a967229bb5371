import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function createUserWithSearch(filters = {}) {
  const user = await server.signUp();
  const { body: search } = await user.post('/saved-searches', {
    name: ' Nearby  PVMs ',
    filters,
    alertsOn: true,
  });
  return { user, search, searchPath: `/saved-searches/${search.id}` };
}

test('a saved search is listed with its cleaned name and filters', async () => {
  const { user } = await createUserWithSearch({ postalCode: ' 60614 ', types: ['Broadcast'] });
  const { body } = await user.get('/saved-searches');
  assert.deepEqual(
    body.items.map(({ name, filters }) => ({ name, filters })),
    [
      {
        name: 'Nearby PVMs',
        filters: { postalCode: '60614', country: 'US', types: ['broadcast'] },
      },
    ],
  );
});

test('a search with an unknown postal code is rejected', async () => {
  const { search } = await createUserWithSearch({ postalCode: '00000' });
  assert.equal(search.error, 'unknown_postal_code');
});

test('toggling the alert changes nothing else', async () => {
  const { user, search, searchPath } = await createUserWithSearch({ query: 'pvm' });
  const { body } = await user.patch(searchPath, { alertsOn: false });
  assert.deepEqual(body, { ...search, alertsOn: false });
});

test('a deleted search is no longer listed', async () => {
  const { user, searchPath } = await createUserWithSearch();
  await user.delete(searchPath);
  assert.deepEqual((await user.get('/saved-searches')).body.items, []);
});

test('new matches are counted until they are marked as seen', async () => {
  const { user, searchPath } = await createUserWithSearch();
  await server.addListings([{}, {}]);
  assert.equal((await user.get(searchPath)).body.newMatchCount, 2);
  assert.equal((await user.post(`${searchPath}/seen`)).body.newMatchCount, 0);
});

test("a user can neither read nor change another user's search", async () => {
  const { user, search, searchPath } = await createUserWithSearch();
  const otherUser = await server.signUp();
  const responses = [
    await otherUser.get(searchPath),
    await otherUser.patch(searchPath, { name: 'Taken' }),
    await otherUser.post(`${searchPath}/seen`),
    await otherUser.delete(searchPath),
  ];
  assert.deepEqual(
    responses.map((response) => response.status),
    [404, 404, 404, 404],
  );
  assert.deepEqual((await user.get(searchPath)).body, search);
});

test('a search keeps every filter, its origin and its sort', async () => {
  const filters = {
    country: 'DE',
    lat: 52.52,
    lng: 13.4,
    locality: 'Berlin',
    radiusMi: 100,
    sizeMin: 20,
    sizeMax: 27,
    scanTypes: ['15khz'],
    includeUnknown: true,
    availableOnly: true,
    excludeForParts: true,
    modelId: '1',
    sort: 'nearest',
  };
  const { user, searchPath } = await createUserWithSearch(filters);
  assert.deepEqual((await user.get(searchPath)).body.filters, filters);
});

test('a search carries its four newest matches, with their photos', async () => {
  const { user, searchPath } = await createUserWithSearch({ query: 'zenith' });
  const listing = { title: 'Zenith CRT TV', photos: ['https://photos.example/1.jpg'] };
  await server.addListings(Array(4).fill(listing));
  const [newestSetId] = await server.addListings([listing]);

  const { newMatches } = (await user.get(searchPath)).body;

  assert.equal(newMatches.length, 4);
  assert.deepEqual([newMatches[0].id, newMatches[0].photos], [newestSetId, listing.photos]);
});

test('a late retry does not bring a deleted search back', async () => {
  const user = await server.signUp();
  const search = { clientId: 'first-search', name: 'PVMs', filters: {} };
  await user.delete(`/saved-searches/${(await user.post('/saved-searches', search)).body.id}`);
  await user.post('/saved-searches', search);
  assert.deepEqual((await user.get('/saved-searches')).body.items, []);
});
