import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { refreshSets } from '../../../server/src/sets/refreshSets.js';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';

test('a refresh does not block the foreign key checks of a job that refers to the set', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { id } = await logFind(await server.signUp());

  await runInTransaction(server.database, async (transaction) => {
    await refreshSets(transaction, [id], { now: server.clock.now() });

    const keyCheck = 'SELECT FROM sets WHERE id = $1 FOR KEY SHARE NOWAIT';
    await assert.doesNotReject(server.database.query(keyCheck, [id]));
  });
});
