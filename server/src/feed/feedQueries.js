import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import { readListedSets } from '../sets/setQueries.js';
import { countAndSortMatches, countMatches, countUnknownSets } from './countQueries.js';
import { buildSearchCondition } from './feedConditions.js';
import { findSortedRows, scanPageRows } from './pageQueries.js';
import { planSearch } from './searchPlans.js';
import { createOrder } from './sortOrders.js';
import { suggestQuery } from './spelling.js';

async function readPage(database, rows, { search: { origin, viewerId, now }, order }) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const idRows = pageRows.map(({ id }) => ({ id }));
  const items = await readListedSets(database, idRows, { now, origin, viewerId });
  return { items, nextPage: rows.length > PAGE_SIZE ? order.formatCursor(pageRows.at(-1)) : null };
}

/** For a search with many matches, the page does not wait for the count. */
async function readPageAndCountConcurrently(database, { search, order, plan, isFirstPage }) {
  const [page, matchCount] = await Promise.all([
    scanPageRows(database, { plan, order }).then((rows) =>
      readPage(database, rows, { search, order }),
    ),
    isFirstPage ? countMatches(database, plan) : null,
  ]);
  return { page, matchCount };
}

/** Few matches are sorted as they are counted. Otherwise the page takes a scan of its own. */
async function readPageAfterCount(database, { search, order, plan }) {
  const { matchCount, rows: countedRows } = await countAndSortMatches(database, plan, order);
  const hasCountedPage = matchCount < MAX_RESULT_COUNT || (plan.countsNewestFirst && !order.value);
  const rows = hasCountedPage
    ? countedRows
    : await scanPageRows(database, {
        plan,
        order,
        hasFewValues: countedRows.at(-1).sortValue === null,
      });
  return { page: await readPage(database, rows, { search, order }), matchCount };
}

/** Returns one page of the Feed for a `Search`. `position` is a cursor or a page number. */
export async function readFeedPage(database, search, position = 1) {
  const { filters, origin, now } = search;
  const cursor = typeof position === 'number' ? null : position;
  const order = createOrder({ sort: filters.sort, origin, cursor, now });

  if (!cursor && position > 1) {
    const rows = await findSortedRows(database, {
      condition: buildSearchCondition(search),
      sortValue: order.valueOrNull,
      offset: (position - 1) * PAGE_SIZE,
    });
    return readPage(database, rows, { search, order });
  }

  const plan = await planSearch(database, search);
  const readCountedPage = plan.expectsManyMatches
    ? readPageAndCountConcurrently
    : readPageAfterCount;
  const [{ page, matchCount }, unknownCount] = await Promise.all([
    readCountedPage(database, { search, order, plan, isFirstPage: !cursor }),
    cursor ? null : countUnknownSets(database, plan, filters),
  ]);
  if (cursor) {
    return page;
  }
  return {
    ...page,
    totalCount: matchCount,
    unknownCount,
    suggestedQuery: matchCount === 0 ? await suggestQuery(database, filters.query) : null,
  };
}
