import { readFileSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';
import { createMovableClock } from '../../../dev/movableClock.js';
import { createPool } from '../../../server/src/database/pool.js';
import { prepareDatabase } from '../../../server/src/startup/prepareDatabase.js';
import { createLogger } from '../../../server/src/logger.js';
import { createHttpClient } from '../../support/httpClient.js';
import { createEmptyDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';

// The fixture is what release 1.0.0 stored and answered when driven through its API. Never edit it.
const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixture');
const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../../server/migrations');
const RELEASED_MIGRATION_COUNT = 15;

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

/** `{recordedAt, tokens, setIds, listings}`. `listings` is what each marketplace last returned. */
export const RECORDED_STATE = JSON.parse(readFixture('state.json'));

/** `{name, viewer, path, status, body}` for each request. A photo's body is `{byteLength}`. */
export const RECORDED_REPLIES = readFixture('replies.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

/** Applies `count` pending migrations, or all of them. */
export function migrateDatabase(databaseUrl, count) {
  return runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count,
    migrationsTable: 'migrations',
    log() {},
  });
}

export async function restoreReleasedDatabase(databaseUrl, additionalSql = '') {
  await migrateDatabase(databaseUrl, RELEASED_MIGRATION_COUNT);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(readFixture('database.sql') + additionalSql);
  await client.end();
}

/** Starts the current server on the fixture and runs its jobs. Adds `getClient(username)`. */
export async function startUpgradedServer({ additionalSql = '' } = {}) {
  const { recordedAt, tokens, listings } = RECORDED_STATE;
  const { url: databaseUrl, drop: dropDatabase } = await createEmptyDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-upgrade-'));
  await cp(path.join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });
  await restoreReleasedDatabase(databaseUrl, additionalSql);

  const logger = createLogger('silent');
  const database = createPool({ databaseUrl, logger, maxConnections: 6 });
  const clock = createMovableClock({ frozenAt: recordedAt });
  await prepareDatabase({ database, logger, clock });
  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory };
  const server = await startTestServer({ environment, database, clock });
  for (const [marketplace, marketplaceListings] of Object.entries(listings)) {
    server.marketplaces[marketplace].answer = { listings: structuredClone(marketplaceListings) };
  }
  await server.advanceClock(0);

  return {
    ...server,
    getClient: (username) => createHttpClient(server.url, tokens[username]),
    async close() {
      await server.close();
      await dropDatabase();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
