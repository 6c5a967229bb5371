import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { loadStarterCatalog } from '../../../server/src/models/starterCatalog.js';
import { REFRESH_BATCH_SIZE } from '../../../server/src/sets/refreshInBatches.js';
import { readSet } from '../../support/finds.js';
import { runAdminCommand } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';
import { editModel, findModelByNumber, importModelRows, readModel } from './support.js';

let server;
let collector;

before(async () => {
  server = await startTestServer();
  collector = await server.signUp();
});
after(() => server.close());

function importRow(fields) {
  return importModelRows(server, [fields]);
}

async function importNewModel(fields) {
  await importRow(fields);
  return findModelByNumber(server, fields.modelNumber);
}

test('import-models loads the good rows and names the bad ones', async () => {
  const { databaseUrl, mediaDirectory } = server.services.settings;
  const filePath = path.join(mediaDirectory, 'models.csv');
  await writeFile(filePath, 'Brand;Model;Type;Source\nZenith;CLI-1;TV;me\nZenith;;TV;me\n');

  const { exitCode, stdout } = await runAdminCommand(['import-models', filePath], {
    DATABASE_URL: databaseUrl,
  });

  assert.equal(exitCode, 0);
  assert.deepEqual(stdout.trim().split('\n'), [
    'Models: 1 added, 0 updated, 0 unchanged. Rows skipped: 1.',
    'Ignored columns: Source',
    'Line 3: Model number is required.',
  ]);
});

test('an imported model links the sets that name it', async () => {
  const [setId] = await server.addListings([{ title: 'Zenith IMP 20 CRT TV' }]);
  const model = await importNewModel({ modelNumber: 'IMP-20' });
  assert.equal((await readSet(server.guest, setId)).modelId, model.id);
});

test('importing another spelling of a model changes nothing', async () => {
  await importRow({ modelNumber: 'IMP-21', screenSizeIn: 21 });
  const counts = await importRow({ brand: 'ZENITH', modelNumber: 'imp 21' });
  assert.deepEqual(counts, { addedCount: 0, updatedCount: 0, unchangedCount: 1 });
});

test('an import updates every field but those that a collector set or cleared', async () => {
  const model = await importNewModel({ modelNumber: 'IMP-22', screenSizeIn: 20, notes: 'File' });
  await editModel(collector, model, { tubeType: 'Collector', notes: '' });

  await importRow({ modelNumber: 'IMP-22', screenSizeIn: 22, tubeType: 'File', notes: 'File' });

  const { screenSizeIn, tubeType, notes } = await readModel(server, model);
  assert.deepEqual([screenSizeIn, tubeType, notes], [22, 'Collector', '']);
});

test('an import does not bring back a name that a collector corrected', async () => {
  const model = await importNewModel({ modelNumber: 'IPM-23' });
  await editModel(collector, model, { modelNumber: 'IMP-23' });
  assert.equal((await importRow({ modelNumber: 'IPM-23' })).addedCount, 0);
});

test('of two rows for a renamed model, the one with its current name applies', async () => {
  const model = await importNewModel({ modelNumber: 'IMP-OLD' });
  await editModel(collector, model, { modelNumber: 'IMP-NEW' });

  await importModelRows(server, [
    { modelNumber: 'IMP-OLD', screenSizeIn: 13 },
    { modelNumber: 'IMP-NEW', screenSizeIn: 14 },
  ]);

  assert.equal((await readModel(server, model)).screenSizeIn, 14);
});

test('a partial list of inputs does not shorten the stored one', async () => {
  const model = await importNewModel({ modelNumber: 'IMP-24', inputs: ['RF', 'RGB'] });
  await importRow({ modelNumber: 'IMP-24', inputs: ['RGB'] });
  assert.deepEqual((await readModel(server, model)).inputs, ['RF', 'RGB']);
});

test("loading the starter catalog again keeps a collector's and an operator's values", async () => {
  const model = await findModelByNumber(server, 'PVM-20M4U');
  await editModel(collector, model, { scanType: null });
  await importRow({ brand: 'Sony', modelNumber: 'PVM-20M4U', type: 'broadcast', tvLines: 801 });

  await runInTransaction(server.database, (transaction) =>
    loadStarterCatalog(transaction, server.clock.now()),
  );

  const { scanType, tvLines } = await readModel(server, model);
  assert.deepEqual([scanType, tvLines], [null, 801]);
});

test('an import links more sets than one batch holds', async () => {
  const listings = Array.from({ length: REFRESH_BATCH_SIZE + 1 }, (_, index) => ({
    title: 'Zenith Avanti 900 CRT TV',
    priceCents: index + 100,
  }));
  await server.addListings(listings);
  assert.equal((await importNewModel({ modelNumber: 'Avanti 900' })).forSaleCount, listings.length);
});
