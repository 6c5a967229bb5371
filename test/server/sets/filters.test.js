import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const DENVER = { country: 'US', postalCode: '80202' };
const LISTINGS = {
  hyphenated: { title: 'Sony PVM-20M2U CRT monitor', priceCents: 50000 },
  spaced: { title: 'SONY PVM 20M2U CRT monitor', location: DENVER, shipsTo: ['US'] },
  joined: { title: 'sony pvm20m2u crt monitor', location: DENVER, shipsTo: [] },
  otherModel: { title: 'Sony PVM-20L2 CRT monitor', location: DENVER, shipsTo: null },
  accented: { title: 'Grundig Röhrenfernseher', currency: 'EUR', location: DENVER, shipsTo: ['*'] },
  free: { title: 'NEC MultiSync CRT computer monitor', priceCents: 0 },
  unplaced: {
    title: 'Zenith CRT TV',
    priceCents: null,
    location: { country: 'US', city: 'Portland' },
  },
};

let server;

before(async () => {
  server = await startTestServer();
  await server.addListings(
    Object.entries(LISTINGS).map(([externalId, listing]) => ({ externalId, ...listing })),
  );
});
after(() => server.close());

async function fetchExternalIds(filters) {
  const { body } = await server.guest.get('/sets', filters);
  return body.items.map((set) => set.externalId).toSorted();
}

test('the default radius excludes distant and unplaced sets', async () => {
  assert.deepEqual(await fetchExternalIds({ postalCode: '60614-1234' }), ['free', 'hyphenated']);
});

test('shipsToMe adds distant sets that ship to the country or worldwide', async () => {
  const externalIds = await fetchExternalIds({ postalCode: '60614', shipsToMe: true });
  assert.deepEqual(externalIds, ['accented', 'free', 'hyphenated', 'spaced']);
});

test('shipsToMe in another country adds only worldwide shipping', async () => {
  const externalIds = await fetchExternalIds({
    postalCode: ' m5v 2t6',
    country: 'CA',
    shipsToMe: true,
  });
  assert.deepEqual(externalIds, ['accented']);
});

test('an unplaced set has no distance', async () => {
  const { body } = await server.guest.get('/sets', {
    postalCode: '60614',
    radiusMi: 'any',
    query: 'zenith',
  });
  assert.deepEqual(
    body.items.map((set) => set.distanceMi),
    [null],
  );
});

test('a missing price is not zero', async () => {
  assert.deepEqual(await fetchExternalIds({ priceMax: 10 }), ['free']);
});

test("a price in the filter's own currency is compared exactly", async () => {
  assert.deepEqual(await fetchExternalIds({ priceMin: 120, priceMax: 120, currency: 'eur' }), [
    'accented',
  ]);
});

test('a currency without a rate is refused', async () => {
  const { body } = await server.guest.get('/sets', { priceMax: 120, currency: 'ZZZ' });
  assert.deepEqual(body.fields, { currency: "We can't compare prices in that currency." });
});

test('a latitude without a longitude is refused', async () => {
  const { status, body } = await server.guest.get('/sets', { lat: 52.52 });
  assert.deepEqual([status, body.message], [400, 'Give both a latitude and a longitude.']);
});

test('brands match in any letter case', async () => {
  assert.deepEqual(await fetchExternalIds({ brands: 'nec, ZENITH' }), ['free', 'unplaced']);
});

test('GET /brands lists the most common brand first', async () => {
  const { body } = await server.guest.get('/brands');
  assert.deepEqual(body.items, ['Sony', 'Grundig', 'NEC', 'Zenith']);
});

test("a CA$50 set near Detroit passes a $500 maximum, with the seller's price", async () => {
  const location = { country: 'CA', postalCode: 'N9A 1A1' };
  await server.addListings([{ priceCents: 5000, currency: 'CAD', location }]);

  const { body } = await server.guest.get('/sets', { postalCode: '48226', priceMax: 500 });

  assert.deepEqual(
    body.items.map((set) => [set.priceCents, set.currency]),
    [[5000, 'CAD']],
  );
});

test('modelId follows a merge of that model', async () => {
  const moderator = await server.signUpModerator();
  const findModelId = async (query) =>
    (await server.guest.get('/sets', { query })).body.items[0].modelId;
  const modelId = await findModelId('20l2');

  await moderator.post(`/models/${modelId}/merge`, { intoModelId: await findModelId('20m2u') });

  const expectedIds = ['hyphenated', 'joined', 'otherModel', 'spaced'];
  assert.deepEqual(await fetchExternalIds({ modelId }), expectedIds);
});
