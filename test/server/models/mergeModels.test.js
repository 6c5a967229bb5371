import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { logFind } from '../../support/finds.js';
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
let duplicate;
let survivor;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  moderator = await server.signUpModerator();
  duplicate = await addModel(moderator, { screenSizeIn: 19, tubeType: 'Slot mask' });
  survivor = await addModel(moderator, { screenSizeIn: 20 });
});
after(() => server.close());

async function mergeModel(model = duplicate, intoModel = survivor) {
  const { status, body } = await moderator.post(`/models/${model.id}/merge`, {
    intoModelId: intoModel.id,
  });
  assert.equal(status, 200, body.message);
  return body.revisions[0];
}

async function listDuplicate() {
  const [setId] = await server.addListings([{ title: `Zenith ${duplicate.modelNumber} CRT TV` }]);
  return setId;
}

test("a merged model's sets move to the survivor", async () => {
  const setIds = [await listDuplicate(), (await logFind(moderator, { modelId: duplicate.id })).id];
  await mergeModel();
  const modelIds = await Promise.all(setIds.map((setId) => readModelId(server, setId)));
  assert.deepEqual(modelIds, [survivor.id, survivor.id]);
});

test('a new listing with the old number links to the survivor', async () => {
  await mergeModel();
  assert.equal(await readModelId(server, await listDuplicate()), survivor.id);
});

test("a merged unconfirmed model's number links to the survivor", async () => {
  const { model } = await logFind(moderator, { title: 'Sony KV-27FS100L' });
  await mergeModel(model);
  const [setId] = await server.addListings([{ title: 'Sony KV27FS100L Trinitron' }]);
  assert.equal(await readModelId(server, setId), survivor.id);
});

test('the old id answers with the survivor', async () => {
  await mergeModel();
  assert.equal((await readModel(server, duplicate)).id, survivor.id);
});

test('a search for the old number finds the survivor', async () => {
  await mergeModel();
  assert.deepEqual(await searchModelNumbers(server, { query: duplicate.modelNumber }), [
    survivor.modelNumber,
  ]);
});

test('a draft that names the old id links to the survivor', async () => {
  await mergeModel();
  assert.equal((await logFind(moderator, { modelId: duplicate.id })).modelId, survivor.id);
});

test("an alert for the old id matches the survivor's new listings", async () => {
  const filters = { modelId: duplicate.id };
  const { body: search } = await moderator.post('/saved-searches', {
    name: 'Wanted',
    filters,
    alertsOn: true,
  });
  await mergeModel();
  await server.addListings([
    { title: `Zenith ${survivor.modelNumber} CRT TV` },
    { title: 'RCA CRT TV' },
  ]);
  assert.equal((await moderator.get(`/saved-searches/${search.id}`)).body.newMatchCount, 1);
});

test('the survivor keeps its values and gains those that it lacked', async () => {
  await mergeModel();
  const { screenSizeIn, tubeType } = await readModel(server, survivor);
  assert.deepEqual([screenSizeIn, tubeType], [20, 'Slot mask']);
});

test('the old number cannot be added again', async () => {
  await mergeModel();
  const { brand, modelNumber, type } = duplicate;
  const { body } = await moderator.post('/models', { brand, modelNumber, type });
  assert.equal(
    body.message,
    `Zenith ${modelNumber} is already in the catalog, as Zenith ${survivor.modelNumber}.`,
  );
});

test('an import does not bring the old number back', async () => {
  await mergeModel();
  const { addedCount } = await importModelRows(server, [{ modelNumber: duplicate.modelNumber }]);
  assert.equal(addedCount, 0);
});

test('merging the pair again in the other direction changes nothing', async () => {
  assert.deepEqual(await mergeModel(), await mergeModel(survivor, duplicate));
});

test('a model cannot be merged into itself', async () => {
  const { status } = await moderator.post(`/models/${survivor.id}/merge`, {
    intoModelId: survivor.id,
  });
  assert.equal(status, 400);
});

test('a collector cannot merge', async () => {
  const collector = await server.signUp();
  const { status } = await collector.post(`/models/${duplicate.id}/merge`, {
    intoModelId: survivor.id,
  });
  assert.equal(status, 403);
});

test('an edit from a form that was opened before the merge conflicts', async () => {
  await mergeModel();
  const edit = { screenSizeIn: 21, expected: { screenSizeIn: duplicate.screenSizeIn } };
  assert.equal((await moderator.put(`/models/${duplicate.id}`, edit)).body.error, 'edit_conflict');
});

test('reverting a merge gives the model its sets back', async () => {
  const setIds = [await listDuplicate(), (await logFind(moderator, { modelId: duplicate.id })).id];
  await moderator.post(`/revisions/${(await mergeModel()).id}/revert`);
  const modelIds = await Promise.all(setIds.map((setId) => readModelId(server, setId)));
  assert.deepEqual(modelIds, [duplicate.id, duplicate.id]);
});

test('reverting the last merge of a chain keeps the first', async () => {
  await mergeModel();
  const revision = await mergeModel(survivor, await addModel(moderator));
  await moderator.post(`/revisions/${revision.id}/revert`);
  assert.equal((await readModel(server, duplicate)).id, survivor.id);
});

test('removing a merged model takes its values out of the survivor', async () => {
  await mergeModel();
  await moderator.post(`/revisions/${duplicate.revisions[0].id}/revert`);
  assert.equal((await readModel(server, survivor)).tubeType, null);
});

test('removing the survivor brings the merged model back', async () => {
  await editModel(moderator, duplicate, { notes: 'Kept' });
  await mergeModel();
  await moderator.post(`/revisions/${survivor.revisions[0].id}/revert`);
  const { id, notes } = await readModel(server, duplicate);
  assert.deepEqual([id, notes], [duplicate.id, 'Kept']);
});
