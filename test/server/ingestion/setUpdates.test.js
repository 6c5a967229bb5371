import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { queryRows } from '../../../server/src/database/query.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { refreshSets } from '../../../server/src/sets/refreshSets.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { createUniqueMarketplace, setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const PVM_20_TITLE = 'Sony PVM-20M2U monitor';
const PVM_14_TITLE = 'Sony PVM-14M4U monitor';

async function ingestMonitor() {
  const scenario = createScenario();
  const listing = buildListing({ title: PVM_20_TITLE });
  await scenario.runCycle([listing]);
  return { scenario, listing, setId: await scenario.findSetId(listing) };
}

/** Ingests the same monitor from two marketplaces in one tick. */
async function ingestPair(otherOverrides) {
  const scenario = createScenario();
  const listing = buildListing({ title: PVM_20_TITLE });
  const otherListing = buildListing({ title: PVM_20_TITLE, ...otherOverrides });
  const otherMarketplace = createUniqueMarketplace();
  otherMarketplace.answer = { listings: [otherListing] };
  scenario.services.adapters.push(otherMarketplace);
  await scenario.runCycle([listing]);
  return { scenario, listing, otherListing, otherMarketplace };
}

/** Runs `statement`, which writes a record of the set `setId`, and refreshes that set. */
function writeRecord({ database, clock }, setId, statement) {
  return runInTransaction(database, async (transaction) => {
    await transaction.query(statement);
    await refreshSets(transaction, [setId], { now: clock.now(), isSilent: true });
  });
}

/** Merges a cheaper listing of another marketplace into the set of `listing`. */
async function ingestMergedPair() {
  const pair = await ingestPair({ priceCents: 9000 });
  const survivorId = await pair.scenario.findSetId(pair.listing);
  const mergedId = await pair.scenario.findSetId(pair.otherListing);
  await writeRecord(
    pair.scenario,
    survivorId,
    sql`INSERT INTO set_merges VALUES (${mergedId}, ${survivorId}, now())`,
  );
  return pair;
}

async function readFeedOffers(scenario) {
  const feed = await scenario.readFeed();
  return feed.map(({ status, priceCents }) => ({ status, priceCents }));
}

async function readReports(scenario, listing) {
  return queryRows(
    scenario.database,
    sql`
      SELECT status FROM reports
      WHERE is_automatic AND ${await scenario.findSetId(listing)} IN (target_id, duplicate_of_set_id)`,
  );
}

test('a changed title is linked and searched again', async () => {
  const { scenario, listing } = await ingestMonitor();
  await scenario.runCycle([{ ...listing, title: PVM_14_TITLE }]);
  const [set] = await scenario.readFeed({ query: 'pvm14m4' });
  assert.equal(set.modelNumber, 'PVM-14M4U');
});

test("a changed title does not undo a user's link", async () => {
  const { scenario, listing, setId } = await ingestMonitor();
  await writeRecord(
    scenario,
    setId,
    sql`INSERT INTO model_links SELECT id, model_id, NULL, now() FROM sets WHERE id = ${setId}`,
  );
  await scenario.runCycle([{ ...listing, title: PVM_14_TITLE }]);
  const { title, modelNumber } = await scenario.readSet(listing);
  assert.deepEqual([title, modelNumber], [PVM_14_TITLE, 'PVM-20M2U']);
});

test('a changed location moves the set', async () => {
  const { scenario, listing } = await ingestMonitor();
  await scenario.runCycle([{ ...listing, location: { country: 'US', postalCode: '04101' } }]);
  assert.equal((await scenario.readSet(listing)).locality, 'Portland, ME');
});

test('a revival does not undo a hide', async () => {
  const { scenario, listing, setId } = await ingestMonitor();
  await writeRecord(scenario, setId, sql`INSERT INTO hidden_sets VALUES (${setId}, now())`);
  await scenario.runCycle([{ ...listing, state: 'ended' }]);
  await scenario.runCycle([listing]);
  assert.deepEqual(await scenario.readFeed(), []);
});

test('a merged set shows its cheapest live listing', async () => {
  const { scenario, listing } = await ingestMergedPair();
  await scenario.runCycle([{ ...listing, priceCents: 11000 }]);
  assert.deepEqual(await readFeedOffers(scenario), [{ status: 'active', priceCents: 9000 }]);
});

test('a merged set is active while any listing is', async () => {
  const { scenario, listing, otherListing } = await ingestMergedPair();
  otherListing.state = 'sold';
  await scenario.runCycle([listing]);
  assert.deepEqual(await readFeedOffers(scenario), [{ status: 'active', priceCents: 12000 }]);
});

test('a merged set ends with its last listing', async () => {
  const { scenario, listing, otherListing } = await ingestMergedPair();
  otherListing.state = 'sold';
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  const { status, endedAt } = await scenario.readSet(listing);
  assert.deepEqual({ status, endedAt }, { status: 'sold', endedAt: scenario.getTime() });
});

test('a merged set stays in the Feed when one of its marketplaces is removed', async () => {
  const { scenario, listing } = await ingestMergedPair();
  scenario.services.adapters = [scenario.adapter];
  await scenario.runCycle([listing]);
  assert.deepEqual(await readFeedOffers(scenario), [{ status: 'active', priceCents: 12000 }]);
});

test('a drop that a merged set does not show is not queued for alerts', async () => {
  const { scenario, listing } = await ingestMergedPair();
  await scenario.runCycle([{ ...listing, priceCents: 11000 }]);
  assert.deepEqual(await scenario.readQueuedChanges(listing), ['new']);
});

test('the same model, price and town on two marketplaces is reported, not merged', async () => {
  const { scenario, listing } = await ingestPair({
    location: { country: 'US', city: 'Chicago', region: 'IL' },
  });
  assert.deepEqual(await readReports(scenario, listing), [{ status: 'open' }]);
  assert.equal((await scenario.readFeed()).length, 2);
});

for (const [description, overrides] of [
  ['model', { title: PVM_14_TITLE }],
  ['price', { priceCents: 12001 }],
  ['currency', { currency: 'CAD' }],
  ['place', { location: { country: 'US', postalCode: '04101' } }],
]) {
  test(`a listing with another ${description} is no duplicate`, async () => {
    const { scenario, listing } = await ingestPair(overrides);
    assert.deepEqual(await readReports(scenario, listing), []);
  });
}

test('identical listings on one marketplace are no duplicates', async () => {
  const { scenario, listing } = await ingestMonitor();
  await scenario.runCycle([listing, buildListing({ title: PVM_20_TITLE })]);
  assert.deepEqual(await readReports(scenario, listing), []);
});

test('a price change can make a duplicate', async () => {
  const { scenario, listing } = await ingestPair({ priceCents: 9000 });
  await scenario.runCycle([{ ...listing, priceCents: 9000 }]);
  assert.deepEqual(await readReports(scenario, listing), [{ status: 'open' }]);
});

test('a dismissed duplicate is not reported again', async () => {
  const { scenario, listing } = await ingestPair();
  await scenario.database.query("UPDATE reports SET status = 'dismissed'");
  await scenario.runCycle([{ ...listing, shipsTo: ['US'] }]);
  assert.deepEqual(await readReports(scenario, listing), [{ status: 'dismissed' }]);
});
