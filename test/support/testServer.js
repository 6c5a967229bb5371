import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { createMovableClock } from '../../dev/movableClock.js';
import { createOutbox } from '../../dev/outbox.js';
import { runAllJobs } from '../../dev/runAllJobs.js';
import { STAND_IN_NAMES } from '../../dev/standInMarketplace.js';
import { createServer } from '../../server/src/createServer.js';
import { createPool } from '../../server/src/database/pool.js';
import { queryRows } from '../../server/src/database/query.js';
import { createLogger } from '../../server/src/logger.js';
import { readSettings } from '../../server/src/settings.js';
import { buildListing, createFixedMarketplace } from './fixedMarketplace.js';
import { createHttpClient, signUpUser } from './httpClient.js';
import { createTestDatabase } from './testDatabase.js';

/**
 * Starts the real server in this process, on a free port and a database of its own.
 * `environment` adds settings, `frozenAt` stops the clock, and `overrides` replace services.
 */
export async function startTestServer({ environment, frozenAt, ...overrides } = {}) {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-media-'));
  const settings = readSettings({
    DATABASE_URL: testDatabase.url,
    MEDIA_DIR: mediaDirectory,
    ...environment,
  });
  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const outbox = createOutbox();
  const services = {
    settings,
    logger,
    database: createPool({ databaseUrl: testDatabase.url, logger, maxConnections: 6 }),
    clock: createMovableClock({ frozenAt }),
    adapters: STAND_IN_NAMES.map(createFixedMarketplace),
    mailer: outbox.mailer,
    pushSender: outbox.pushSender,
    ...overrides,
  };
  const { database, clock } = services;
  const marketplaces = Object.fromEntries(
    services.adapters.map((adapter) => [adapter.name, adapter]),
  );
  const app = await createServer(services);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  /** Moves the clock on, then runs every job once. */
  async function advanceClock(durationMs) {
    clock.advanceBy(durationMs);
    await runAllJobs(services);
  }

  /** Adds a listing per entry of `listingOverrides`, runs the next cycle, and returns the set ids. */
  async function addListings(listingOverrides, marketplace = 'ebay') {
    const listings = listingOverrides.map(buildListing);
    marketplaces[marketplace].answer.listings.push(...listings);
    await advanceClock(15 * MINUTE_MS);
    const rows = await queryRows(
      database,
      sql`SELECT external_id, set_id FROM listings WHERE marketplace = ${marketplace}`,
    );
    const setIds = new Map(rows.map((row) => [row.external_id, row.set_id]));
    return listings.map((listing) => setIds.get(listing.externalId));
  }

  async function signUpModerator(options) {
    const moderator = await signUpUser(url, options);
    await database.query(sql`UPDATE users SET role = 'moderator' WHERE id = ${moderator.id}`);
    return moderator;
  }

  async function close() {
    await app.close();
    await database.end();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return {
    url,
    app,
    services,
    database,
    clock,
    outbox,
    marketplaces,
    guest: createHttpClient(url),
    signUp: (options) => signUpUser(url, options),
    signUpModerator,
    advanceClock,
    addListings,
    close,
  };
}
