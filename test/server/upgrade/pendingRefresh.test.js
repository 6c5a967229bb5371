import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createPool } from '../../../server/src/database/pool.js';
import { createLogger } from '../../../server/src/logger.js';
import { createEmptyDatabase } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';
import { fetchWholeFeed } from '../sets/feedPages.js';
import { RECORDED_STATE, migrateDatabase, restoreReleasedDatabase } from './upgradedServer.js';

// A large database serves requests while a job still refreshes its sets.
const testDatabase = await createEmptyDatabase();
await restoreReleasedDatabase(testDatabase.url);
await migrateDatabase(testDatabase.url);
const server = await startTestServer({
  frozenAt: RECORDED_STATE.recordedAt,
  database: createPool({ databaseUrl: testDatabase.url, logger: createLogger('silent') }),
});
after(async () => {
  await server.close();
  await testDatabase.drop();
});

for (const word of ['sony', 'crt', 'pvm']) {
  test(`"${word}" finds every set with that word in its title before the first refresh`, async () => {
    const { items: allSets } = await fetchWholeFeed(server.guest, {});
    const hasWord = ({ title }) => title.toLowerCase().includes(word);

    const { items: foundSets } = await fetchWholeFeed(server.guest, { query: word });

    assert.ok(allSets.some(hasWord));
    assert.deepEqual(foundSets.filter(hasWord), allSets.filter(hasWord));
  });
}
