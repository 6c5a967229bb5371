import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { createMovableClock } from '../../dev/movableClock.js';
import { createPool } from '../../server/src/database/pool.js';
import { prepareDatabase } from '../../server/src/startup/prepareDatabase.js';
import { createLogger } from '../../server/src/logger.js';

export async function createEmptyDatabase({ template } = {}) {
  const name = `scanline_scout_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, { template });
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Returns `{name, url, drop}` of a new, migrated database: a copy of the run's template, if any. */
export async function createTestDatabase() {
  const testDatabase = await createEmptyDatabase({ template: process.env.TEST_TEMPLATE_DATABASE });
  const logger = createLogger('silent');
  const database = createPool({ databaseUrl: testDatabase.url, logger });
  try {
    await prepareDatabase({ database, logger, clock: createMovableClock() });
  } catch (error) {
    await testDatabase.drop();
    throw error;
  } finally {
    await database.end();
  }
  return testDatabase;
}
