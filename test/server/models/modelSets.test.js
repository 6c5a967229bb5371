import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { logFind, uploadPhotos } from '../../support/finds.js';
import { fileReport, flagDuplicate, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel } from './support.js';

const PHOTO_URL = 'https://marketplace.example/photo.jpg';
const EMPTY_PAGE = { photo: null, forSaleCount: 0, setIds: [] };

let server;
let moderator;
let collector;
let model;

before(async () => {
  server = await startTestServer();
  moderator = await server.signUpModerator();
});
beforeEach(async () => {
  collector = await server.signUp();
  model = await addModel(collector);
});
after(() => server.close());

async function addListing({ words = 'CRT TV', ...overrides } = {}, marketplace = 'ebay') {
  const title = `Zenith ${model.modelNumber} ${words}`;
  const [setId] = await server.addListings([{ title, ...overrides }], marketplace);
  return setId;
}

/** `state` is 'sold' or 'ended'. */
async function addPastListing(state, overrides, marketplace = 'ebay') {
  const setId = await addListing(overrides, marketplace);
  const { listings } = server.marketplaces[marketplace].answer;
  listings.push({ ...listings.pop(), state });
  await server.advanceClock(15 * MINUTE_MS);
  return setId;
}

async function listSetIds(query, client = server.guest) {
  return (await client.get(`/models/${model.id}/sets`, query)).body.items.map((set) => set.id);
}

async function readModelPage(client = server.guest) {
  const [{ photo, forSaleCount }] = (await client.get('/models', { query: model.modelNumber })).body
    .items;
  return { photo, forSaleCount, setIds: await listSetIds({}, client) };
}

async function listPrices() {
  const { body } = await server.guest.get(`/models/${model.id}/prices`);
  return body.items.map(({ priceCents, currency, isSale }) => [priceCents, currency, isSale]);
}

test("a model has a set's photo and counts only its sets for sale", async () => {
  await addPastListing('sold', { words: 'tube TV', photos: [PHOTO_URL] });
  await addListing();
  await logFind(collector, { kind: 'bought', modelId: model.id });
  const { photo, forSaleCount } = await readModelPage();
  assert.deepEqual([photo, forSaleCount], [PHOTO_URL, 1]);
});

test('each set is in one group', async () => {
  const setIds = {
    for_sale: await addListing(),
    past: await addPastListing('ended', { words: 'tube TV' }),
    owned: (await logFind(collector, { kind: 'bought', modelId: model.id })).id,
  };
  for (const [group, setId] of Object.entries(setIds)) {
    assert.deepEqual(await listSetIds({ group }), [setId]);
  }
});

test('sold and ended sets are ordered by their ending', async () => {
  const auctionEndsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const setIds = [
    await addListing({ auctionEndsAt }),
    await addPastListing('sold', { words: 'tube TV' }),
  ];
  await server.advanceClock(HOUR_MS);
  assert.deepEqual(await listSetIds({ group: 'past' }), setIds);
});

test('an auction leaves the count at its end time, before any job has run', async () => {
  await addListing({
    auctionEndsAt: new Date(server.clock.now().getTime() + HOUR_MS).toISOString(),
  });
  server.clock.advanceBy(HOUR_MS);
  assert.equal((await readModelPage()).forSaleCount, 0);
});

test("a private set is not on its model's page, even for its owner", async () => {
  const photos = await uploadPhotos(collector, 1);
  await logFind(collector, { kind: 'bought', isPrivate: true, modelId: model.id, photos });
  assert.deepEqual(
    [await readModelPage(), await readModelPage(collector)],
    [EMPTY_PAGE, EMPTY_PAGE],
  );
});

test("a hidden set is not on its model's page", async () => {
  const setId = await addListing({ photos: [PHOTO_URL] });
  await resolveReport(moderator, await fileReport(collector, 'set', setId), 'hide');
  assert.deepEqual(await readModelPage(), EMPTY_PAGE);
});

test("a blocked user's find is not on its model's page for the blocker", async () => {
  await logFind(collector, { modelId: model.id, photos: await uploadPhotos(collector, 1) });
  const blocker = await server.signUp();
  await blocker.put(`/blocks/${collector.id}`);
  assert.deepEqual(await readModelPage(blocker), EMPTY_PAGE);
});

test('prices tell sales from asking prices, each in its own currency', async () => {
  await addPastListing('sold', { priceCents: 30_000 });
  await addPastListing('ended', { words: 'tube TV', priceCents: 45_000, currency: 'EUR' });
  assert.deepEqual(await listPrices(), [
    [45_000, 'EUR', false],
    [30_000, 'USD', true],
  ]);
});

test('a set with two listings has one price', async () => {
  const setIds = [await addPastListing('sold'), await addPastListing('ended', {}, 'reverb')];
  await resolveReport(moderator, await flagDuplicate(collector, ...setIds), 'merge');
  assert.deepEqual(await listPrices(), [[12_000, 'USD', true]]);
});

for (const words of ['CRT TV for parts', 'CRT TVs, lot of 3']) {
  test(`a sold "${words}" has no price`, async () => {
    const setId = await addPastListing('sold', { words });
    assert.deepEqual([await listSetIds({ group: 'past' }), await listPrices()], [[setId], []]);
  });
}

test("a postal code adds distances to a model's sets", async () => {
  await logFind(collector, { modelId: model.id, location: { postalCode: '60614' } });
  const { body } = await server.guest.get(`/models/${model.id}/sets`, { postalCode: '53202' });
  assert.equal(Math.round(body.items[0].distanceMi / 10) * 10, 80);
});

for (const [name, fields, expectedCount] of [
  ['with bids', { bidCount: 3 }, 0],
  ['with an unknown number of bids', { bidCount: null }, 0],
  ['with a starting bid of zero', { bidCount: 0, priceCents: 0 }, 0],
  ['with only a starting bid', { bidCount: 0, priceCents: 5000 }, 1],
]) {
  test(`an unsold auction ${name} gives ${expectedCount} prices`, async () => {
    const auctionEndsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
    await addPastListing('ended', { auctionEndsAt, ...fields });
    assert.equal((await listPrices()).length, expectedCount);
  });
}

test("a collector's purchase and sale give no price", async () => {
  const find = await logFind(collector, {
    kind: 'bought',
    modelId: model.id,
    pricePaidCents: 4000,
  });
  await collector.post(`/collection/${find.id}/sale`, {});
  assert.deepEqual([await listSetIds({ group: 'past' }), await listPrices()], [[find.id], []]);
});
