import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { claimDatabase } from '../../../dev/devState.js';
import { spawnEntry } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const MARKERS = {
  'the dev server': claimDatabase,
  'the dev server of version 1.0.0': (database) =>
    database.query('CREATE TABLE dev_state (key text PRIMARY KEY, value json NOT NULL)'),
};

for (const [creator, markDatabase] of Object.entries(MARKERS)) {
  test(`the production server refuses a database of ${creator}`, async (context) => {
    const testDatabase = await createTestDatabase();
    context.after(() => testDatabase.drop());
    const database = new pg.Pool({ connectionString: testDatabase.url });
    await markDatabase(database);
    await database.end();

    const environment = { DATABASE_URL: testDatabase.url, PORT: '0' };
    const { exitCode, stderr } = await spawnEntry('main.js', [], environment).result;

    assert.equal(exitCode, 1);
    assert.match(stderr, /^This database holds sample data/);
  });
}
