import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runAdminCommand } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';

test('a second import of the sample catalog changes nothing', async (context) => {
  const testDatabase = await createTestDatabase();
  context.after(() => testDatabase.drop());
  const filePath = path.join(process.env.SAMPLES_DIR, 'catalog/models.csv');
  const importFile = () =>
    runAdminCommand(['import-models', filePath], { DATABASE_URL: testDatabase.url });

  const firstRun = await importFile();
  const secondRun = await importFile();

  context.diagnostic(firstRun.stdout.trim());
  assert.match(firstRun.stdout, /^Models: 2\d{3} added/);
  assert.match(secondRun.stdout, /^Models: 0 added, 0 updated/);
});
