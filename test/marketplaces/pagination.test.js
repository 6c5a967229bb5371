import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import fc from 'fast-check';
import { fetchSearchPages } from '../../marketplaces/core/pagination.js';

/** Runs one search per entry of `pageCounts`. Each page holds one item, "searchIndex:pageNumber". */
function runSearches({ pageCounts, requestLimit, requestsPerPage = 1 }) {
  const budget = createRequestBudget(requestLimit);
  return fetchSearchPages({
    budget,
    firstCursors: pageCounts.map((_count, searchIndex) => ({ searchIndex, pageNumber: 1 })),
    fetchPage: ({ searchIndex, pageNumber }) => {
      for (let count = 0; count < requestsPerPage; count += 1) {
        budget.spendRequest();
      }
      const hasNextPage = pageNumber < pageCounts[searchIndex];
      return {
        items: [`${searchIndex}:${pageNumber}`],
        nextCursor: hasNextPage ? { searchIndex, pageNumber: pageNumber + 1 } : null,
        isTruncated: false,
      };
    },
  });
}

test('every search gets its first page before any gets a second', async () => {
  const { items } = await runSearches({ pageCounts: [3, 1, 2], requestLimit: 100 });
  assert.deepEqual(items, ['0:1', '1:1', '2:1', '0:2', '2:2', '0:3']);
});

test('a result is complete exactly when every page was read', async () => {
  const scenarios = fc.record({
    pageCounts: fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 5 }),
    requestLimit: fc.nat(40),
    requestsPerPage: fc.integer({ min: 1, max: 4 }),
  });
  const property = fc.asyncProperty(scenarios, async (scenario) => {
    const { items, complete } = await runSearches(scenario);
    const totalPageCount = scenario.pageCounts.reduce((sum, count) => sum + count);
    assert.equal(complete, items.length === totalPageCount);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
