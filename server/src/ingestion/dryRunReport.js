import { MAX_TITLE_LENGTH } from '@scanline-scout/common/limits.js';
import { formatMoney } from '@scanline-scout/common/money.js';
import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { geocodeLocations } from '../places/geocodeLocations.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { fetchListings, indexByExternalId } from './fetchListings.js';
import {
  buildSearchRow,
  formatCounts,
  formatFetchedCount,
  formatSection,
} from './formatReports.js';
import { parseExternalId, parseText } from './listingFields.js';
import { validateObservation } from './readTitles.js';
import { countLastDayRequests } from './runQueries.js';
import { incrementCount } from './runSummary.js';
import { getRequestLimit } from './schedule.js';

function formatKeptLine({ searchResult, titleReading }, place) {
  const { title, priceCents, currency } = searchResult;
  const facts = [
    titleReading.brand ?? 'no brand',
    titleReading.model?.modelNumber ?? 'no model',
    titleReading.type,
    priceCents === null ? 'no price' : formatMoney(priceCents, currency),
    place.lat === null ? 'not placed' : (place.locality ?? 'placed'),
  ];
  return `kept     ${title}  [${facts.join(' | ')}]`;
}

function formatDroppedLine(rawListing, reason) {
  const name =
    parseText(rawListing?.title, MAX_TITLE_LENGTH) ??
    `id=${parseExternalId(rawListing?.externalId)}`;
  return `dropped  ${name}  [${reason}]`;
}

/** Runs the search of `adapter` and lists what a run would keep and drop. It writes nothing. */
export async function buildDryRunReport({ database, clock }, adapter) {
  const now = clock.now();
  const spentCount = await countLastDayRequests(database, adapter.name, now);
  const budget = createRequestBudget(getRequestLimit(adapter.dailyQuota, spentCount, adapter));
  const { rawListings, isComplete, searches } = await fetchListings(adapter, {
    storedSearches: [],
    budget,
    now,
  });
  const titleReader = await loadTitleReader(database);

  const keptResults = [];
  const droppedLines = [];
  const rejections = {};
  function rejectListing(rawListing, reason) {
    droppedLines.push(formatDroppedLine(rawListing, reason));
    incrementCount(rejections, reason);
  }
  const rawListingsById = await indexByExternalId(rawListings, rejectListing);
  for (const rawListing of rawListingsById.values()) {
    const validation = validateObservation({ adapter, titleReader, now }, { rawListing });
    if (validation.rejectionReason) {
      rejectListing(rawListing, validation.rejectionReason);
    } else {
      keptResults.push(validation);
    }
  }
  const places = await geocodeLocations(
    database,
    keptResults.map(({ searchResult }) => searchResult.location),
  );

  return [
    ...keptResults.map((result, index) => formatKeptLine(result, places[index])),
    ...droppedLines,
    formatSection(`${adapter.name}: dry run, nothing was saved`, [
      ...searches.map((search) => buildSearchRow(search, now)),
      ['Fetched', formatFetchedCount(rawListings.length, isComplete)],
      ['Kept', keptResults.length],
      ['Dropped', formatCounts(rejections)],
      ['Requests', budget.getSpentCount()],
    ]),
  ].join('\n');
}
