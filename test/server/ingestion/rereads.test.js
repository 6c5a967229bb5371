import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { queryRows } from '../../../server/src/database/query.js';
import { rereadListings } from '../../../server/src/listings/rereadListings.js';
import { importPostalCodes } from '../../../server/src/places/importPostalCodes.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const REMOTE_OFFER = { title: 'Remote only', priceCents: 900, currency: 'USD' };

async function ingestListing(overrides, scenarioOptions) {
  const scenario = createScenario(scenarioOptions);
  const listing = buildListing({ priceCents: 20000, ...overrides });
  await scenario.runCycle([listing]);
  return { scenario, listing };
}

/** Stores `assignments` as an earlier version of the rules would have, then reads listings again. */
async function rereadAfterUpgrade({ database, services }, { externalId }, assignments) {
  await database.query(sql`UPDATE listings SET ${assignments} WHERE external_id = ${externalId}`);
  await database.query("UPDATE listing_rereads SET version = 'earlier ' || gen_random_uuid()");
  await database.query('DELETE FROM set_changes');
  await rereadListings(services);
}

test('a set that is retitled as a remote ends at its last price', async () => {
  const { scenario, listing } = await ingestListing();
  await scenario.runCycle([{ ...listing, ...REMOTE_OFFER }]);
  const { status, title, priceCents } = await scenario.readSet(listing);
  assert.deepEqual([status, title, priceCents], ['ended', listing.title, 20000]);
});

test('a retitled set that has left the searches ends when it is looked up', async () => {
  let detail = { state: 'live' };
  const { scenario, listing } = await ingestListing({}, { getDetail: () => detail });
  detail = { ...detail, ...REMOTE_OFFER };
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  const { status, priceCents } = await scenario.readSet(listing);
  assert.deepEqual([status, priceCents], ['ended', 20000]);
});

test('restoring the title withdraws the ending', async () => {
  const { scenario, listing } = await ingestListing();
  await scenario.runCycle([{ ...listing, ...REMOTE_OFFER }]);
  await scenario.runCycle([listing]);
  assert.deepEqual(await scenario.readEventKinds(listing), ['listed']);
});

test('a new reader ends a listing that the earlier one accepted', async () => {
  const { scenario, listing } = await ingestListing();
  await rereadAfterUpgrade(scenario, listing, sql`title = 'Dell LCD monitor'`);
  assert.equal(await scenario.readStatus(listing), 'ended');
});

test('a new reader restores, without an alert, a listing that the earlier one ended', async () => {
  const { scenario, listing } = await ingestListing();
  await scenario.runCycle([{ ...listing, ...REMOTE_OFFER }]);
  await rereadAfterUpgrade(scenario, listing, sql`rejected_title = title`);
  assert.equal(await scenario.readStatus(listing), 'active');
  assert.deepEqual(await queryRows(scenario.database, 'SELECT FROM set_changes'), []);
});

test('a new reader does not restore a set that became a remote', async () => {
  const { scenario, listing } = await ingestListing();
  await scenario.runCycle([{ ...listing, ...REMOTE_OFFER }]);
  await rereadAfterUpgrade(scenario, listing, sql`title = title`);
  assert.equal(await scenario.readStatus(listing), 'ended');
});

test('a model number that the catalog lacks is added and linked', async () => {
  const { scenario, listing } = await ingestListing({ title: 'Sony KV-32HS510 CRT TV' });
  assert.equal((await scenario.readSet(listing)).modelNumber, 'KV-32HS510');
});

test('a new reader adds and links a model number that the earlier one missed', async () => {
  const { scenario, listing } = await ingestListing();
  await rereadAfterUpgrade(scenario, listing, sql`title = 'Sony KV-36HS510 CRT TV'`);
  assert.equal((await scenario.readSet(listing)).modelNumber, 'KV-36HS510');
});

test('imported postal codes place a stored listing', async () => {
  const { scenario, listing } = await ingestListing({
    location: { country: 'SE', postalCode: '114 55' },
  });
  const { lat: latBefore } = await scenario.readSet(listing);
  await importPostalCodes(scenario.database, [
    { country: 'SE', postalKey: '11455', town: 'Stockholm', lat: 59.33, lng: 18.08 },
  ]);
  await rereadListings(scenario.services);
  assert.deepEqual([latBefore, (await scenario.readSet(listing)).lat], [null, 59.33]);
});
