import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { buildStatusReport } from '../../../server/src/ingestion/statusReport.js';
import { ebayFixture } from '../../marketplaces/fixtures/ebay.js';
import { simulateIngestion } from '../../support/simulatedEbay/simulateIngestion.js';
import { buildItems, connectEbay } from './support/ebayScenario.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const UNAVAILABLE_RESPONSE = [ebayFixture.buildErrorBody('Unavailable', 11004), 400];

async function runCycles(scenario, cycleCount) {
  for (let count = 0; count < cycleCount; count += 1) {
    await scenario.runCycle();
  }
}

async function ingestItems(t, itemsByCategory) {
  const scenario = createScenario();
  const api = await connectEbay(t, scenario, itemsByCategory);
  await scenario.runCycle();
  return { scenario, api };
}

/** Stores 12 items, whose sweep then takes four cycles. Nothing is looked up. */
async function ingestLongSearch(t) {
  const items = buildItems(12);
  const { scenario, api } = await ingestItems(t, { 1: [...items] });
  scenario.adapter.fetchDetail = undefined;
  scenario.setRequestLimit(4);
  return { scenario, api, items };
}

async function countLiveSets(scenario) {
  return (await scenario.readFeed()).filter((set) => set.status === 'active').length;
}

test('a search that is larger than one cycle is stored whole', async (t) => {
  const scenario = createScenario({ requestLimit: 5 });
  await connectEbay(t, scenario, { 1: buildItems(20) });
  await runCycles(scenario, 5);
  assert.equal(await countLiveSets(scenario), 20);
});

test('listings that only await their sweep do not end', async (t) => {
  const { scenario } = await ingestLongSearch(t);
  await runCycles(scenario, 12);
  const runs = await scenario.readRuns();
  assert.ok(runs.every(({ summary }) => summary.vanishedCount + summary.endedCount === 0));
});

test('a listing ends when the second sweep without it finishes', async (t) => {
  const { scenario, api, items } = await ingestLongSearch(t);
  api.itemsByCategory[1].pop();
  await runCycles(scenario, 7);
  const statusBefore = await scenario.readStatus(items.at(-1));
  await runCycles(scenario, 1);
  assert.deepEqual([statusBefore, await scenario.readStatus(items.at(-1))], ['active', 'ended']);
});

test('lastSeenAt is the cycle that last read the page of a listing', async (t) => {
  const { scenario, items } = await ingestLongSearch(t);
  const firstCycleTime = scenario.getTime();
  await runCycles(scenario, 2);
  const [newestSet, oldestSet] = [
    await scenario.readSet(items[0]),
    await scenario.readSet(items.at(-1)),
  ];
  assert.deepEqual(
    [newestSet.lastSeenAt, oldestSet.lastSeenAt],
    [scenario.getTime(), firstCycleTime],
  );
});

async function failFirstSearch(t) {
  const [inFailing, inBoth, inHealthy] = buildItems(3);
  const { scenario, api } = await ingestItems(t, {
    1: [inFailing, inBoth],
    2: [inBoth, inHealthy],
  });
  api.itemsByCategory = {};
  api.editPage = (page, categoryId) =>
    categoryId === '1' ? { warnings: [{ errorId: 12009 }] } : page;
  await runCycles(scenario, 2);
  return { scenario, items: [inFailing, inBoth, inHealthy] };
}

test('a failing search keeps only its own listings from ending', async (t) => {
  const { scenario, items } = await failFirstSearch(t);
  assert.deepEqual(await Promise.all(items.map(scenario.readStatus)), [
    'active',
    'active',
    'ended',
  ]);
});

test('status names a failing search and the age of its sweep', async (t) => {
  const { scenario } = await failFirstSearch(t);
  const { text, hasProblem } = await buildStatusReport(scenario.services);
  assert.match(text, /1=crt: coverage 100% \(2 of 2\), swept 30 min ago, failing: .*12009/);
  assert.equal(hasProblem, true);
});

const renameRow = ({ itemId, title }) => ({ id: itemId, name: title });

for (const [description, editPage] of [
  [
    'renamed rows',
    (page) => ({
      ...page,
      itemSummaries: page.itemSummaries.map((row, index) => (index ? renameRow(row) : row)),
    }),
  ],
  ['a null total', () => ({ total: null, itemSummaries: [] })],
  ['next links that stop early', (page) => ({ ...page, next: undefined })],
]) {
  test(`responses with ${description} end nothing`, async (t) => {
    const { scenario, api } = await ingestItems(t, { 1: buildItems(12) });
    api.editPage = editPage;
    await runCycles(scenario, 3);
    assert.equal(await countLiveSets(scenario), 12);
  });
}

for (const [sampleState, itemResponse, expectedLiveCount] of [
  ['live', [{ itemId: 'any' }], 20],
  ['ended', [{}, 404], 0],
]) {
  test(`of 20 listings that vanish at once, ${expectedLiveCount} stay when a sample is ${sampleState}`, async (t) => {
    const { scenario, api } = await ingestItems(t, { 1: buildItems(20) });
    api.itemsByCategory = {};
    api.getItemResponse = () => itemResponse;
    scenario.setRequestLimit(4);
    await runCycles(scenario, 3);
    assert.equal(await countLiveSets(scenario), expectedLiveCount);
  });
}

test('a live sample of one search spares the listings of another that no lookup reached', async (t) => {
  const { scenario, api } = await ingestItems(t, { 1: buildItems(10), 2: buildItems(10) });
  api.itemsByCategory = {};
  api.getItemResponse = () => [{ itemId: 'any' }];
  scenario.setRequestLimit(3);
  await runCycles(scenario, 4);
  assert.equal(await countLiveSets(scenario), 20);
});

test('sales between the pages of every sweep end no live listing', async (t) => {
  const items = buildItems(12);
  const { scenario, api } = await ingestItems(t, { 1: items });
  api.getItemResponse = (itemId) =>
    items.some((item) => item.itemId === itemId) ? [{ itemId }] : [{}, 404];
  // Each sale moves the same live item onto the page that was just read.
  api.editPage = (page, categoryId) => {
    if (categoryId === '1' && page.offset === 0) {
      items.shift();
    }
    return page;
  };
  for (const newItem of buildItems(3)) {
    items.unshift(newItem);
    await scenario.runCycle();
  }
  assert.deepEqual(await Promise.all(items.map(scenario.readStatus)), Array(12).fill('active'));
});

test('a run that has no request left fails', async (t) => {
  const { scenario } = await ingestItems(t, { 1: buildItems(1) });
  scenario.setRequestLimit(0);
  await scenario.runCycle();
  assert.deepEqual(await scenario.readRunStatuses(), ['succeeded', 'failed']);
});

for (const [cycleCount, expectedStatus] of [
  [1, 'active'],
  [2, 'ended'],
]) {
  test(`an item beyond a truncated search is ${expectedStatus} after ${cycleCount} answers of 11004`, async (t) => {
    const [item] = buildItems(1);
    const { scenario, api } = await ingestItems(t, { 1: [item] });
    api.editPage = () => ({ total: 40, itemSummaries: [] });
    api.getItemResponse = () => UNAVAILABLE_RESPONSE;
    await runCycles(scenario, cycleCount);
    assert.equal(await scenario.readStatus(item), expectedStatus);
  });
}

test('an item that answers 11004 stays live while a search returns it', async (t) => {
  const [item] = buildItems(1);
  const { scenario, api } = await ingestItems(t, { 1: [item] });
  api.getItemResponse = () => UNAVAILABLE_RESPONSE;
  await runCycles(scenario, 3);
  assert.equal(await scenario.readStatus(item), 'active');
});

test('an auction is looked up once, not at each bid', async (t) => {
  const scenario = createScenario();
  const [item] = buildItems(1, {
    buyingOptions: ['AUCTION'],
    itemEndDate: scenario.getTime(DAY_MS),
  });
  const api = await connectEbay(t, scenario, { 1: [item] });
  api.getItemResponse = () => [item];
  for (const bidCount of [1, 2, 3, 3]) {
    Object.assign(item, {
      bidCount,
      currentBidPrice: { value: `${bidCount}0.00`, currency: 'USD' },
    });
    await scenario.runCycle();
  }
  assert.deepEqual(api.lookedUpIds, [item.itemId]);
});

test('another variation of a listing is the same set at the same price', async (t) => {
  const [item] = buildItems(1);
  const buildVariation = (variationId, value) => ({
    ...item,
    itemId: item.itemId.replace(/0$/, variationId),
    price: { value, currency: 'USD' },
  });
  const { scenario, api } = await ingestItems(t, { 1: [buildVariation('51', '200.00')] });
  api.itemsByCategory[1] = [buildVariation('52', '90.00')];
  await scenario.runCycle();
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => set.priceCents),
    [20000],
  );
});

test('a small simulated market meets its targets', async () => {
  const figures = await simulateIngestion({ matchCount: 1500, durationMs: 6 * HOUR_MS, seed: 1 });
  const { coverages, lateNewCount, falseEndingCount, splitRelistCount } = figures;
  assert.ok(figures.relistCount > 0 && figures.saleLagMinutes.length > 0);
  assert.ok(figures.maxSaleLagMinutes <= 30);
  assert.deepEqual(
    [coverages, lateNewCount, falseEndingCount, splitRelistCount],
    [[1, 1], 0, 0, 0],
  );
});
