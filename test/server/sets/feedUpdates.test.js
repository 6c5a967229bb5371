import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { SORTS } from '@scanline-scout/common/schemas/filters.js';
import { MAX_POLLED_SET_COUNT } from '@scanline-scout/common/schemas/setIds.js';
import { logFind } from '../../support/finds.js';
import { mergeSets } from '../../support/merges.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer({ frozenAt: '2027-03-01T12:00:00Z' });
after(() => server.close());

function getTimestamp(offsetMs) {
  return new Date(server.clock.now().getTime() + offsetMs).toISOString();
}

async function changePrice(title, priceCents) {
  const { listings } = server.marketplaces.ebay.answer;
  listings.find((listing) => listing.title === title).priceCents = priceCents;
  await server.advanceClock(15 * MINUTE_MS);
}

/** Loads the first page, and returns a function that lists the arrivals that it lacks. */
async function openFeed(params, client = server.guest) {
  const { items, watermark, nextPage } = (await client.get('/sets', params)).body;
  return async () => {
    const { body } = await client.get('/sets/arrivals', {
      ...params,
      watermark,
      page: nextPage ?? '',
    });
    return body.items.filter((setId) => !items.some(({ id }) => id === setId));
  };
}

for (const sort of Object.keys(SORTS)) {
  describe(`arrivals in the order "${sort}"`, () => {
    let feedCount = 0;

    // Each of these ranks the same in every order.
    const buildRankedListing = (title, rank) => ({
      title,
      listedAt: getTimestamp(-rank * DAY_MS),
      auctionEndsAt: getTimestamp(10 * rank * DAY_MS),
      priceCents: 2000 * rank,
      location: { country: 'US', postalCode: ['60614', '53202', '10001'][rank - 1] },
    });

    /** Opens a Feed of two pages at rank 2, with a $100 maximum, beside `otherListing`. */
    async function openLongFeed(otherRank, otherOverrides) {
      feedCount += 1;
      const query = `${sort}${'x'.repeat(feedCount)}q`;
      const otherTitle = `Other CRT TV ${query}`;
      const [otherId] = await server.addListings([
        { ...buildRankedListing(otherTitle, otherRank), ...otherOverrides },
        ...Array(PAGE_SIZE + 1).fill(buildRankedListing(`CRT TV ${query}`, 2)),
      ]);
      const listNewIds = await openFeed({
        query,
        sort,
        priceMax: 100,
        postalCode: '60614',
        radiusMi: 'any',
      });
      return { query, otherId, otherTitle, listNewIds };
    }

    test('a set whose price falls below the maximum is offered', async () => {
      const { otherId, otherTitle, listNewIds } = await openLongFeed(1, { priceCents: 30000 });

      await changePrice(otherTitle, 2000);

      assert.deepEqual(await listNewIds(), [otherId]);
    });

    test('a new listing that sorts past the loaded pages is offered', async () => {
      const { query, listNewIds } = await openLongFeed(1);

      const setIds = await server.addListings([buildRankedListing(`Late CRT TV ${query}`, 3)]);

      assert.deepEqual(await listNewIds(), setIds);
    });

    test('a bid on a set past the loaded pages offers nothing', async () => {
      const { otherTitle, listNewIds } = await openLongFeed(3);

      await changePrice(otherTitle, 7000);

      assert.deepEqual(await listNewIds(), []);
    });
  });
}

test('a new set that fails the filters is not offered', async () => {
  const listNewIds = await openFeed({ priceMax: 100 });

  await server.addListings([{ priceCents: 30000 }]);

  assert.deepEqual(await listNewIds(), []);
});

test("a blocked person's new find is not offered", async () => {
  const [viewer, logger] = [await server.signUp(), await server.signUp()];
  await viewer.put(`/blocks/${logger.id}`);
  const listNewIds = await openFeed({}, viewer);

  await logFind(logger);

  assert.deepEqual(await listNewIds(), []);
});

describe('current sets', () => {
  const readCurrentSets = (setIds, client = server.guest) =>
    client.get('/sets/current', { ids: setIds.join(',') });

  test('a set reads as its card in the Feed', async () => {
    const [setId] = await server.addListings([{ title: 'Quasar CRT TV' }]);
    const [card] = (await server.guest.get('/sets', { query: 'quasar' })).body.items;

    const { body } = await readCurrentSets([setId]);

    assert.deepEqual(body.items, [{ ...card, requestedId: setId }]);
  });

  test('both ids of a merged set answer with the surviving set', async () => {
    const setIds = await server.addListings([{}, {}]);
    const { survivingId } = await mergeSets(server, setIds);

    const { body } = await readCurrentSets(setIds);

    assert.deepEqual(
      body.items.map(({ requestedId, id }) => [requestedId, id]),
      setIds.map((setId) => [setId, survivingId]),
    );
  });

  test('hidden, private and unknown sets are left out, even for their owner', async () => {
    const moderator = await server.signUpModerator();
    const owner = await server.signUp();
    const hiddenFind = await logFind(owner);
    const privateFind = await logFind(owner, { kind: 'bought', isPrivate: true });
    await resolveReport(moderator, await fileReport(moderator, 'set', hiddenFind.id), 'hide');

    const { body } = await readCurrentSets([hiddenFind.id, privateFind.id, '999999'], owner);

    assert.deepEqual(body.items, []);
  });

  test('more than MAX_POLLED_SET_COUNT ids are refused', async () => {
    assert.equal((await readCurrentSets(Array(MAX_POLLED_SET_COUNT).fill('1'))).status, 200);
    assert.equal((await readCurrentSets(Array(MAX_POLLED_SET_COUNT + 1).fill('1'))).status, 400);
  });
});
