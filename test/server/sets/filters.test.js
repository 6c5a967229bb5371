import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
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

for (const query of ['pvm20m2', 'PVM 20M2', 'pvm-20m2', '20m2', 'sony 20m2u', 'crt sony 20 m2']) {
  test(`"${query}" finds every spelling of the model and no other model`, async () => {
    assert.deepEqual(await fetchExternalIds({ query }), ['hyphenated', 'joined', 'spaced']);
  });
}

test('search ignores accents', async () => {
  assert.deepEqual(await fetchExternalIds({ query: 'ROHREN' }), ['accented']);
});

test('search ignores a space inside a word', async () => {
  assert.deepEqual(await fetchExternalIds({ query: 'multi sync' }), ['free']);
});

test('any search text is accepted', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(..."&|!():*'\\<>%_\0"),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const { status } = await server.guest.get('/sets', { query: fragments.join('') });
      assert.equal(status, 200);
    }),
    { seed: 7, numRuns: 150 },
  );
});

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

test('a price filter compares only within its currency', async () => {
  assert.deepEqual(await fetchExternalIds({ priceMin: 120, priceMax: 120, currency: 'eur' }), [
    'accented',
  ]);
});

test('brands match in any letter case', async () => {
  assert.deepEqual(await fetchExternalIds({ brands: 'nec, ZENITH' }), ['free', 'unplaced']);
});

test('GET /brands lists the most common brand first', async () => {
  const { body } = await server.guest.get('/brands');
  assert.deepEqual(body.items, ['Sony', 'Grundig', 'NEC', 'Zenith']);
});
