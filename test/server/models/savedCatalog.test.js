import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { configureApiClient } from '../../../app/service/apiClient.js';
import {
  readSavedManifest,
  readSavedModels,
  syncSavedCatalog,
} from '../../../app/service/savedCatalog/catalogStorage.js';
import { MANIFEST_MAX_AGE_MS } from '../../../server/src/models/snapshotQueries.js';
import { readStarterCatalog } from '../../../server/src/models/starterCatalog.js';
import { createMemoryStorage } from '../../app/support/memoryStorage.js';
import { startFaultProxy } from '../../support/faultProxy.js';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel, editModel, findModelByNumber, importModelRows } from './support.js';

const MODEL_COUNT = 20_000;
// Android allows 6 MB in all. A refresh can hold two copies, beside the query cache and drafts.
const MAX_CATALOG_BYTES = 2_000_000;

let server;
let proxy;
let editor;
const storage = createMemoryStorage();

before(async () => {
  server = await startTestServer();
  proxy = await startFaultProxy(server.url);
  editor = await server.signUpModerator();
  configureApiClient({ baseUrl: proxy.url });
  const { models } = await readStarterCatalog();
  const rows = Array.from({ length: MODEL_COUNT - models.length }, (_, index) => {
    const model = models[index % models.length];
    return { ...model, modelNumber: `${model.modelNumber}Z${index}`, weightKg: 1 + (index % 97) };
  });
  await importModelRows(server, rows);
});
beforeEach(async () => {
  await syncSavedCatalog(storage);
  proxy.requests.length = 0;
});
after(async () => {
  await proxy.close();
  await server.close();
});

async function listSavedModels() {
  return readSavedModels(storage, await readSavedManifest(storage));
}

async function findSavedModel({ id }) {
  return (await listSavedModels()).find((model) => model.id === id);
}

/** Changes the first and the last part, and cuts the download after one of them. */
async function interruptRefresh(tvLines) {
  await editModel(editor, await findModelByNumber(server, 'PVM-20L5'), { tvLines });
  await addModel(editor);
  proxy.cutRequest(2, 'mid-reply');
  await assert.rejects(syncSavedCatalog(storage));
}

test('every model is saved', async () => {
  assert.equal((await listSavedModels()).length, MODEL_COUNT);
});

test('20,000 models fit async-storage', async () => {
  const values = await Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));
  const byteCount = Buffer.byteLength(values.join(''));
  assert.ok(byteCount < MAX_CATALOG_BYTES, `byteCount=${byteCount}`);
});

test('an unchanged catalog costs one request', async () => {
  await syncSavedCatalog(storage);
  assert.deepEqual(proxy.requests, ['GET /models/snapshot']);
});

test('an edit arrives by downloading only its part', async () => {
  const model = await findModelByNumber(server, 'PVM-20M2U');
  await editModel(editor, model, { weightKg: 30.5 });
  await syncSavedCatalog(storage);
  assert.deepEqual([proxy.requests.length, (await findSavedModel(model)).weightKg], [2, 30.5]);
});

test('a replaced part is deleted', async () => {
  const { length: keyCount } = await storage.getAllKeys();
  await editModel(editor, await findModelByNumber(server, 'PVM-14M2U'), { weightKg: 16.5 });
  await syncSavedCatalog(storage);
  assert.equal((await storage.getAllKeys()).length, keyCount);
});

test('a removed model leaves the saved catalog', async () => {
  const model = await addModel(editor);
  await syncSavedCatalog(storage);
  await editor.post(`/revisions/${model.revisions[0].id}/revert`);
  await syncSavedCatalog(storage);
  assert.equal(await findSavedModel(model), undefined);
});

test('an unconfirmed model leaves the saved catalog after its last set', async () => {
  const isSavedAfterManifestExpiry = async (model) => {
    await server.advanceClock(MANIFEST_MAX_AGE_MS);
    await syncSavedCatalog(storage);
    return Boolean(await findSavedModel(model));
  };
  const find = await logFind(editor, { title: 'Sony KV-32HS777' });
  assert.equal(await isSavedAfterManifestExpiry(find.model), true);
  await editor.delete(`/sets/${find.id}`);
  assert.equal(await isSavedAfterManifestExpiry(find.model), false);
});

test('an interrupted refresh leaves the previous catalog whole', async () => {
  const models = await listSavedModels();
  await interruptRefresh(801);
  assert.deepEqual(await listSavedModels(), models);
});

test('an interrupted refresh resumes with the missing part', async () => {
  await interruptRefresh(802);
  proxy.requests.length = 0;
  await syncSavedCatalog(storage);
  assert.equal(proxy.requests.length, 2);
});
