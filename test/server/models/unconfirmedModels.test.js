import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import {
  UNUSED_MODEL_RETENTION_MS,
  deleteUnusedModels,
} from '../../../server/src/models/deleteUnusedModels.js';
import { readModelRow } from '../../../server/src/models/modelQueries.js';
import { logFind, readSet } from '../../support/finds.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';
import {
  addModel,
  editModel,
  importModelRows,
  readModel,
  readModelId,
  searchModelNumbers,
} from './support.js';

let server;
let moderator;
let collector;
let modelNumber;
let numberCount = 700;

before(async () => {
  server = await startTestServer();
  moderator = await server.signUpModerator();
});
beforeEach(async () => {
  collector = await server.signUp();
  numberCount += 1;
  modelNumber = `KV-32HS${numberCount}`;
});
after(() => server.close());

async function listUnknownModel(title = `Sony ${modelNumber} CRT TV`) {
  const [setId] = await server.addListings([{ title }]);
  return { setId, model: (await readSet(server.guest, setId)).model };
}

function logUnknownModel(overrides) {
  return logFind(collector, { title: `Sony ${modelNumber}`, ...overrides });
}

async function assertNotInCatalog(modelId) {
  assert.equal((await server.guest.get(`/models/${modelId}`)).status, 404);
  assert.deepEqual(await searchModelNumbers(server, { query: modelNumber }), []);
  const { body: part } = await server.guest.get('/models/snapshot/1');
  assert.ok(!part.id.values.includes(modelId));
}

/** Runs the job `delayMs` from now, and returns whether the row of `modelId` is left. */
async function isModelStoredAfter(delayMs, modelId) {
  const now = new Date(server.clock.now().getTime() + delayMs);
  await deleteUnusedModels(server.services);
  await deleteUnusedModels({ database: server.database, clock: { now: () => now } });
  return Boolean(await readModelRow(server.database, modelId));
}

test('a listing that names an unknown model is linked to one with the decoded values', async () => {
  const { model } = await listUnknownModel(`sony ${modelNumber.toLowerCase()} tube tv`);
  assert.deepEqual(model, {
    ...model,
    brand: 'Sony',
    modelNumber,
    type: 'tv',
    screenSizeIn: 32,
    scanType: 'upscaling',
    isConfirmed: false,
    decodedFields: ['type', 'screenSizeIn', 'scanType'],
  });
});

test("an unconfirmed model takes no specs from a seller's words", async () => {
  const { model } = await listUnknownModel('Zenith QX7755W 19" CRT TV with S-Video');
  assert.deepEqual([model.screenSizeIn, model.inputs, model.decodedFields], [null, [], []]);
});

test('concurrent finds of one unknown model share it', async () => {
  const users = [collector, await server.signUp(), await server.signUp()];
  const finds = await Promise.all(
    users.map((user) => logFind(user, { title: `Sony ${modelNumber}` })),
  );
  assert.deepEqual(
    finds.map((find) => find.modelNumber),
    Array(3).fill(modelNumber),
  );
  assert.deepEqual(await searchModelNumbers(server, { query: modelNumber }), [modelNumber]);
});

test('an unconfirmed model is no evidence that a title is a CRT', async () => {
  assert.ok((await listUnknownModel('Zenith QX7756W CRT TV')).model);
  assert.deepEqual(await server.addListings([{ title: 'Zenith QX7756W' }]), [undefined]);
});

test('a confirmed model is evidence that a title is a CRT', async () => {
  const { model } = await listUnknownModel('Zenith QX7757W CRT TV');
  await editModel(collector, model, { notes: 'Checked against the label.' });
  const [setId] = await server.addListings([{ title: 'Zenith QX7757W' }]);
  assert.equal(await readModelId(server, setId), model.id);
});

test('an edit confirms a model, and the edited field is no longer from the number', async () => {
  const { model } = await listUnknownModel();
  await editModel(collector, model, { screenSizeIn: 34 });
  const { isConfirmed, decodedFields } = await readModel(server, model);
  assert.deepEqual([isConfirmed, decodedFields], [true, ['type', 'scanType']]);
});

test("an edit's values reach the model's sets", async () => {
  const { model, setId } = await listUnknownModel();
  await editModel(collector, model, { weightKg: 75, inputs: ['Component'] });
  const { weightKg, inputs } = await readSet(server.guest, setId);
  assert.deepEqual([weightKg, inputs], [75, ['Component']]);
});

test('reverting its only edit makes a model unconfirmed again', async () => {
  const { model } = await listUnknownModel();
  const revision = await editModel(collector, model, { screenSizeIn: 34 });
  await moderator.post(`/revisions/${revision.id}/revert`);
  const { isConfirmed, decodedFields } = await readModel(server, model);
  assert.deepEqual([isConfirmed, decodedFields], [false, model.decodedFields]);
});

test('an unconfirmed model goes with its last set', async () => {
  const find = await logUnknownModel();
  await collector.delete(`/sets/${find.id}`);
  await assertNotInCatalog(find.model.id);
});

test('an unconfirmed model goes when its last set is unlinked', async () => {
  const { model, setId } = await listUnknownModel();
  await collector.put(`/sets/${setId}/model`, { modelId: null });
  await assertNotInCatalog(model.id);
});

test('an unconfirmed model goes when its last set is hidden', async () => {
  const { model, setId } = await listUnknownModel();
  await resolveReport(moderator, await fileReport(collector, 'set', setId), 'hide');
  await assertNotInCatalog(model.id);
});

test('a private set adds no model to the public catalog', async () => {
  await assertNotInCatalog((await logUnknownModel({ kind: 'bought', isPrivate: true })).model.id);
});

test("a private set's owner can open its unconfirmed model", async () => {
  const { modelId } = await logUnknownModel({ kind: 'bought', isPrivate: true });
  assert.equal((await collector.get(`/models/${modelId}`)).body.modelNumber, modelNumber);
});

test('a model that returns with a new set keeps its id', async () => {
  const find = await logUnknownModel();
  await collector.delete(`/sets/${find.id}`);
  assert.equal((await listUnknownModel()).model.id, find.modelId);
});

test('the row of an unused model is kept during the retention period', async () => {
  const find = await logUnknownModel();
  await collector.delete(`/sets/${find.id}`);
  assert.equal(await isModelStoredAfter(UNUSED_MODEL_RETENTION_MS / 2, find.modelId), true);
});

test('the row of an unused model is deleted after the retention period', async () => {
  const find = await logUnknownModel();
  const [setId] = await server.addListings([{ title: 'Old CRT TV' }]);
  await collector.put(`/sets/${setId}/model`, { modelId: find.modelId });
  await collector.put(`/sets/${setId}/model`, { modelId: null });
  await collector.delete(`/sets/${find.id}`);
  assert.equal(await isModelStoredAfter(2 * UNUSED_MODEL_RETENTION_MS, find.modelId), false);
});

test('the row of a model with only a private set is kept', async () => {
  const { modelId } = await logUnknownModel({ kind: 'bought', isPrivate: true });
  assert.equal(await isModelStoredAfter(2 * UNUSED_MODEL_RETENTION_MS, modelId), true);
});

test('the row of an unused model is kept while a saved search names it', async () => {
  const { id, modelId } = await logUnknownModel();
  await collector.post('/saved-searches', { name: modelNumber, filters: { modelId } });
  await collector.delete(`/sets/${id}`);
  assert.equal(await isModelStoredAfter(2 * UNUSED_MODEL_RETENTION_MS, modelId), true);
});

test('a person can add a model that is unconfirmed', async () => {
  const { setId } = await listUnknownModel();
  const { id, isConfirmed, screenSizeIn } = await addModel(collector, {
    brand: 'Sony',
    modelNumber,
  });
  assert.deepEqual([await readModelId(server, setId), isConfirmed, screenSizeIn], [id, true, 32]);
});

test('an import adds a model that is unconfirmed, and its values win', async () => {
  const { model } = await listUnknownModel();
  const { addedCount } = await importModelRows(server, [
    { brand: 'Sony', modelNumber, screenSizeIn: 34 },
  ]);
  const { isConfirmed, screenSizeIn, decodedFields } = await readModel(server, model);
  assert.deepEqual(
    [addedCount, isConfirmed, screenSizeIn, decodedFields],
    [1, true, 34, ['scanType']],
  );
});

test("a model that is renamed to an unconfirmed one's name takes its sets", async () => {
  const { model, setId } = await listUnknownModel();
  const linkedFind = await logFind(collector, { modelId: model.id });
  const renamedModel = await addModel(collector, { brand: 'Sony' });
  await editModel(collector, renamedModel, { modelNumber });
  assert.deepEqual(
    [await readModelId(server, setId), await readModelId(server, linkedFind.id)],
    [renamedModel.id, renamedModel.id],
  );
});

test("reverting a rename to an unconfirmed model's name gives that model its sets back", async () => {
  const { model, setId } = await listUnknownModel();
  const linkedFind = await logFind(collector, { modelId: model.id });
  const revision = await editModel(collector, await addModel(collector, { brand: 'Sony' }), {
    modelNumber,
  });
  await moderator.post(`/revisions/${revision.id}/revert`);
  assert.deepEqual(
    [await readModelId(server, setId), await readModelId(server, linkedFind.id)],
    [model.id, model.id],
  );
});

test('the sets of a removed model fall back to an unconfirmed one', async () => {
  const { revisions } = await addModel(collector, { brand: 'Sony', modelNumber, notes: 'Spam' });
  const { setId } = await listUnknownModel();
  await moderator.post(`/revisions/${revisions[0].id}/revert`);
  const { model } = await readSet(server.guest, setId);
  assert.deepEqual([model.modelNumber, model.isConfirmed, model.notes], [modelNumber, false, '']);
});

test('unconfirmed models are listed by their number of sets for sale', async () => {
  const numbers = ['AV-27D901', 'AV-27D902', 'AV-27D902', 'AV-32D501'];
  await server.addListings(
    numbers.map((number, index) => ({ title: `JVC ${number} CRT TV`, priceCents: 1000 + index })),
  );
  assert.deepEqual(await searchModelNumbers(server, { isConfirmed: false, brand: 'JVC' }), [
    'AV-27D902',
    'AV-27D901',
  ]);
});
