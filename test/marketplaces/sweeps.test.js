import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import fc from 'fast-check';
import { createInvalidResponseError } from '../../marketplaces/core/marketplaceError.js';
import { sweepSearches } from '../../marketplaces/core/sweepSearches.js';

const PAGE_SIZE = 5;
const MAX_RESULT_COUNT = 40;

function buildResults(key, count, getPrice = (index) => index * 7.01) {
  return Array.from({ length: count }, (_, index) => ({
    externalId: `${key}${index}`,
    price: getPrice(index),
  }));
}

/** `resultsByKey` holds each search's results, or null for a search that fails. */
function createMarket(resultsByKey, onRequest = () => {}) {
  const sweeps = new Map();
  let cycleCount = 0;

  function getPage({ key }, { priceBand, cursor }) {
    if (resultsByKey[key] === null) {
      throw createInvalidResponseError(`Search ${key} failed`);
    }
    const matches = resultsByKey[key].filter(
      ({ price }) =>
        price >= Number(priceBand?.min ?? 0) && price <= Number(priceBand?.max ?? Infinity),
    );
    const nextOffset = (cursor ?? 0) + PAGE_SIZE;
    const hasNextPage = nextOffset < Math.min(matches.length, MAX_RESULT_COUNT);
    return {
      listings: matches.slice(nextOffset - PAGE_SIZE, nextOffset),
      matchCount: matches.length,
      nextCursor: hasNextPage ? nextOffset : null,
      isTruncated: !hasNextPage && nextOffset < matches.length,
    };
  }

  async function runCycle(requestLimit) {
    const budget = createRequestBudget(requestLimit);
    const requestedPages = [];
    function fetchPage(search, position) {
      budget.spendRequest();
      requestedPages.push(`${search.key}@${position.cursor ?? 0}`);
      onRequest(position);
      return getPage(search, position);
    }
    cycleCount += 1;
    const searches = Object.keys(resultsByKey).map((key) => ({ key }));
    const result = await sweepSearches(
      { searches, fetchPage, maxResultCount: MAX_RESULT_COUNT },
      { budget, sweeps, now: new Date(Date.UTC(2030, 0, cycleCount)) },
    );
    result.searches.forEach(({ key, sweep }) => sweeps.set(key, structuredClone(sweep)));
    return { ...result, requestedPages };
  }

  /** Runs cycles until the first search finishes a sweep. Returns it, with the ids that it saw. */
  async function finishSweep(requestLimit, afterCycle = () => {}) {
    const seenIds = new Set();
    for (let count = 0; count < 500; count += 1) {
      const [{ externalIds, finishedSweep }] = (await runCycle(requestLimit)).searches;
      externalIds.forEach((externalId) => seenIds.add(externalId));
      if (finishedSweep) {
        return { ...finishedSweep, seenIds };
      }
      afterCycle();
    }
    throw new Error('The sweep did not finish in 500 cycles');
  }

  return { runCycle, finishSweep };
}

test('a cycle reads the newest page of every search before any other', async () => {
  const market = createMarket({ a: buildResults('a', 15), b: buildResults('b', 10) });
  const { requestedPages, complete } = await market.runCycle(100);
  assert.deepEqual(requestedPages, ['a@0', 'b@0', 'a@5', 'a@10', 'b@5']);
  assert.equal(complete, true);
});

test('a sweep resumes at the last page that it read', async () => {
  const market = createMarket({ a: buildResults('a', 30) });
  await market.runCycle(4);
  const { requestedPages } = await market.runCycle(4);
  assert.deepEqual(requestedPages, ['a@0', 'a@15', 'a@20', 'a@25']);
});

test('a fetch whose sweep began in an earlier cycle is not complete in itself', async () => {
  const market = createMarket({ a: buildResults('a', 30) });
  await market.runCycle(4);
  const { complete, searches } = await market.runCycle(4);
  assert.deepEqual([complete, searches[0].finishedSweep.isComplete], [false, true]);
});

test('searches take turns to be swept', async () => {
  const market = createMarket({ a: buildResults('a', 15), b: buildResults('b', 15) });
  const finishedKeys = [];
  for (let count = 0; count < 4; count += 1) {
    const { searches } = await market.runCycle(4);
    finishedKeys.push(...searches.filter((search) => search.finishedSweep).map(({ key }) => key));
  }
  assert.deepEqual(finishedKeys, ['a', 'b', 'a', 'b']);
});

test('one failing search fails alone', async () => {
  const { searches } = await createMarket({ a: null, b: buildResults('b', 10) }).runCycle(100);
  assert.deepEqual(
    searches.map(({ error, finishedSweep }) => [error, finishedSweep?.isComplete]),
    [
      ['Search a failed', undefined],
      [null, true],
    ],
  );
});

test('a sweep whose next page fails in three cycles starts again', async () => {
  const market = createMarket({ a: buildResults('a', 30) }, ({ cursor }) => {
    if (cursor === 10) {
      throw createInvalidResponseError('The cursor has expired');
    }
  });
  const { isComplete } = await market.finishSweep(100);
  const { requestedPages } = await market.runCycle(100);
  assert.deepEqual([isComplete, requestedPages], [false, ['a@0', 'a@5', 'a@10']]);
});

test('a slow API returns its first pages before the fetch times out', async (t) => {
  t.mock.timers.enable({ apis: ['Date'] });
  const market = createMarket({ a: buildResults('a', 35) }, () => t.mock.timers.tick(MINUTE_MS));
  assert.deepEqual((await market.runCycle(100)).requestedPages, ['a@0', 'a@5', 'a@10', 'a@15']);
});

test('the next sweep reuses the price bands', async () => {
  const market = createMarket({ a: buildResults('a', 200) });
  const first = await market.runCycle(1000);
  const second = await market.runCycle(1000);
  assert.ok(second.complete && second.requestedPages.length < first.requestedPages.length);
});

test('more results at one price than the API pages through make a sweep incomplete', async () => {
  const market = createMarket({ a: buildResults('a', 50, () => 9.99) });
  assert.equal((await market.finishSweep(20)).isComplete, false);
});

test('a sweep sees every unsold result, whatever the size, budget and sales', async () => {
  const scenarios = fc.record({
    centPrices: fc.uniqueArray(fc.nat(200_000), { maxLength: 200, size: 'max' }),
    requestLimit: fc.integer({ min: 3, max: 30 }),
    salesPerCycle: fc.nat(PAGE_SIZE),
  });
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { centPrices, requestLimit, salesPerCycle } = scenario;
    const results = buildResults('a', centPrices.length, (index) => centPrices[index] / 100);
    const sellNewest = () => results.splice(0, salesPerCycle);
    const sweep = await createMarket({ a: results }).finishSweep(requestLimit, sellNewest);
    assert.ok(sweep.isComplete);
    assert.deepEqual(
      results.filter(({ externalId }) => !sweep.seenIds.has(externalId)),
      [],
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 300 });
});
