import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const LISTING_COUNT = 70;

let server;
let newestFirstIds;

before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-08T12:00:00Z' });
  const setIds = await server.addListings(
    Array.from({ length: LISTING_COUNT }, (_, index) => ({
      listedAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    })),
  );
  newestFirstIds = setIds.toReversed();
});
after(() => server.close());

async function fetchPage(query) {
  const { body } = await server.guest.get('/sets', query);
  return { setIds: body.items.map((set) => set.id), nextPage: body.nextPage };
}

test('the first page holds the 30 newest sets', async () => {
  const { setIds } = await fetchPage();
  assert.deepEqual(setIds, newestFirstIds.slice(0, 30));
});

test('a page number selects that page', async () => {
  const { setIds } = await fetchPage({ page: 2 });
  assert.deepEqual(setIds, newestFirstIds.slice(30, 60));
});

test('the last page has no nextPage', async () => {
  assert.deepEqual(await fetchPage({ page: 3 }), {
    setIds: newestFirstIds.slice(60),
    nextPage: null,
  });
});

for (const page of ['0', '-1', 'abc', '1_', '99999999999999999999_1', '1e9']) {
  test(`page "${page}" is rejected`, async () => {
    const { status, body } = await server.guest.get('/sets', { page });
    assert.deepEqual([status, Object.keys(body.fields)], [400, ['page']]);
  });
}

test('sets that arrive between two pages neither repeat nor skip a set', async () => {
  const { nextPage } = await fetchPage();
  await server.addListings([{}, {}, {}]);
  const { setIds } = await fetchPage({ page: nextPage });
  assert.deepEqual(setIds, newestFirstIds.slice(30, 60));
});
