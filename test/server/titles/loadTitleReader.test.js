import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { mergeModels } from '../../../server/src/models/mergeModels.js';
import { addUnconfirmedModels } from '../../../server/src/models/unconfirmedModels.js';
import {
  invalidateTitleReader,
  loadTitleReader,
} from '../../../server/src/titles/loadTitleReader.js';
import { startTestServer } from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function readTitle(title) {
  return (await loadTitleReader(server.database)).readTitle(title);
}

test("a set's title is parsed once for one version of the catalog", async () => {
  assert.equal(await readTitle('Sony PVM-20M2U'), await readTitle('Sony PVM-20M2U'));
});

test('an unconfirmed model is no evidence of a CRT', async () => {
  const reading = await readTitle('Funai F3813 CRT TV');
  await runInTransaction(server.database, async (transaction) => {
    await addUnconfirmedModels(transaction, [reading], server.clock.now());
    await invalidateTitleReader(transaction);
  });

  const { isSet, modelNumber } = await readTitle('Funai F3813');

  assert.deepEqual([isSet, modelNumber], [false, 'F3813']);
});

test("a merged model's number reads as its survivor, also across brands", async () => {
  const user = await server.signUpModerator();
  const { model: duplicate } = await readTitle('Olympus OEV-203');
  const { model: survivor } = await readTitle('Sony PVM-20M2MDU');
  await runInTransaction(server.database, (transaction) =>
    mergeModels(transaction, {
      modelId: duplicate.id,
      intoModelId: survivor.id,
      user,
      now: server.clock.now(),
    }),
  );

  const { model } = await readTitle('Olympus OEV-203');

  assert.equal(model.id, survivor.id);
});
