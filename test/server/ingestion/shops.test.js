import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import {
  buildShopEntry,
  shopifyFixture,
  startShopAdapter,
} from '../../marketplaces/fixtures/shops.js';
import { createJsonHandler, startLocalServer } from '../../marketplaces/support/localServer.js';
import { runAdminCommand } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';

const { buildProduct, createHandler } = shopifyFixture;

async function startShop(t, products) {
  const { adapter } = await startShopAdapter(t, shopifyFixture, createHandler(products));
  const server = await startTestServer({ frozenAt: '2030-01-07T12:00:00Z', adapters: [adapter] });
  t.after(() => server.close());
  await server.advanceClock(0);
  const readFeed = async () =>
    (await server.guest.get('/sets', { marketplaces: adapter.name })).body.items;
  return { server, readFeed };
}

async function createCommandRunner(t, entries) {
  const directory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-shops-'));
  const testDatabase = await createTestDatabase();
  t.after(() => Promise.all([testDatabase.drop(), rm(directory, { recursive: true })]));
  const environment = {
    DATABASE_URL: testDatabase.url,
    SHOPS_FILE: path.join(directory, 'shops.json'),
  };
  await writeFile(environment.SHOPS_FILE, JSON.stringify(entries));
  return (...commandArguments) => runAdminCommand(commandArguments, environment);
}

test("a shop's product reaches the Feed under the shop's filter, place and shipping", async (t) => {
  const { readFeed } = await startShop(t, [buildProduct()]);
  const [{ marketplace, locality, priceCents, shippingCents }] = await readFeed();
  assert.deepEqual(
    [marketplace, locality, priceCents, shippingCents],
    ['tube-depot', 'Chicago, IL', 45000, 14500],
  );
});

test('a product first seen out of stock is skipped', async (t) => {
  const { readFeed } = await startShop(t, [buildProduct({ isInStock: false })]);
  assert.deepEqual(await readFeed(), []);
});

test('a product that goes out of stock ends at the next hourly run', async (t) => {
  const products = [buildProduct()];
  const { server, readFeed } = await startShop(t, products);
  products[0] = buildProduct({ isInStock: false });
  await server.advanceClock(HOUR_MS - MINUTE_MS);
  const [setBefore] = await readFeed();
  await server.advanceClock(MINUTE_MS);
  const [setAfter] = await readFeed();
  assert.deepEqual([setBefore.status, setAfter.status], ['active', 'ended']);
});

test('each shop has its own health, and a failing one fails the status command', async (t) => {
  const healthyShop = await startLocalServer(t, createHandler([buildProduct()]));
  const failingShop = await startLocalServer(t, createJsonHandler({}, 404));
  const runCommand = await createCommandRunner(t, [
    buildShopEntry({ name: 'first', url: healthyShop.origin }),
    buildShopEntry({ name: 'second', url: failingShop.origin }),
  ]);
  await runCommand('ingest', 'first');
  await runCommand('ingest', 'second');
  const { stdout, exitCode } = await runCommand('status');
  assert.match(stdout, /first: healthy.*second: failing/s);
  assert.equal(exitCode, 1);
});

test('a bad entry in the shops file is named at start-up', async (t) => {
  const runCommand = await createCommandRunner(t, [buildShopEntry({ currency: 'dollars' })]);
  const { stderr } = await runCommand('status');
  assert.match(stderr, /^Invalid SHOPS_FILE .*: entry 1 \(tube-depot\): currency must be/);
});
