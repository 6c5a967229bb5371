import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel, editModel, readModel } from './support.js';

let server;
let editor;

before(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  editor = await server.signUp();
});
after(() => server.close());

async function searchModelNumbers(query) {
  const { body } = await server.guest.get('/models', { query });
  return body.items.map((model) => model.modelNumber);
}

for (const query of [
  'pvm20m2',
  'PVM 20M2',
  '20m2u sony',
  'pvm-2Om2',
  'trinitron 20m2',
  'Sony PVM-20M2U RGB monitor, works',
]) {
  test(`searching "${query}" finds the PVM-20M2U`, async () => {
    assert.ok((await searchModelNumbers(query)).includes('PVM-20M2U'));
  });
}

test('an exact model number is the first result', async () => {
  await addModel(editor, { brand: 'Admiral', modelNumber: '51530' });
  assert.deepEqual(await searchModelNumbers('5153'), ['5153', '51530']);
});

test('SQL and pattern characters in a search are plain text', async () => {
  assert.deepEqual(await searchModelNumbers("%_\\'; DROP TABLE models; --\u0000"), []);
});

test('paging the catalog lists each model once', async () => {
  const modelIds = [];
  for (let page = '1'; page !== null;) {
    const { body } = await server.guest.get('/models', { page });
    modelIds.push(...body.items.map((model) => model.id));
    page = body.nextPage;
  }
  const { rows } = await server.database.query('SELECT id FROM models');
  assert.deepEqual(modelIds.sort(), rows.map((row) => row.id).sort());
});

test('an edit records only the fields that changed', async () => {
  const model = await addModel(editor, { screenSizeIn: 13 });
  const revision = await editModel(editor, model, { tubeType: 'Slot mask', screenSizeIn: 13 });
  assert.deepEqual(revision.diff, { tubeType: { from: null, to: 'Slot mask' } });
  assert.deepEqual(revision.user, { id: editor.id, username: editor.username });
});

test('an edit that changes nothing makes no revision', async () => {
  const model = await addModel(editor, { inputs: ['RF', 'RGB'] });
  const revision = await editModel(editor, model, {
    ...model,
    brand: ' zenith ',
    inputs: ['RGB', 'RF', 'rf'],
    tubeType: '',
  });
  assert.equal(revision.kind, 'create');
});

test('a blank value clears a field', async () => {
  const model = await addModel(editor, { screenSizeIn: 13, tubeType: 'Slot mask' });
  const { body } = await editor.put(`/models/${model.id}`, { screenSizeIn: '', tubeType: ' ' });
  assert.deepEqual([body.screenSizeIn, body.tubeType], [null, null]);
});

for (const [field, value] of [
  ['brand', '--'],
  ['modelNumber', ''],
  ['type', 'toaster'],
  ['screenSizeIn', 900],
  ['yearFrom', 1996.5],
  ['yearTo', 1989],
  ['inputs', 'RGB'],
  ['notes', 'x'.repeat(2001)],
]) {
  test(`an invalid ${field} is refused by name`, async () => {
    const model = await addModel(editor, { yearFrom: 1990 });
    const { status, body } = await editor.put(`/models/${model.id}`, { [field]: value });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  });
}

test('another spelling of an existing model is refused', async () => {
  const { status, body } = await editor.post('/models', {
    brand: 'SONY',
    modelNumber: 'pvm 20m2u',
    type: 'broadcast',
  });
  assert.deepEqual([status, body.message], [409, 'Sony PVM-20M2U is already in the catalog.']);
});

test('simultaneous requests add a model once', async () => {
  const fields = { brand: 'Zenith', modelNumber: 'RACE-1', type: 'tv' };
  const replies = await Promise.all([
    editor.post('/models', fields),
    editor.post('/models', fields),
  ]);
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409]);
});

test("a new model takes the catalog's spelling of its brand", async () => {
  await addModel(editor, { brand: 'Elektronika' });
  assert.equal((await addModel(editor, { brand: 'ELEKTRONIKA' })).brand, 'Elektronika');
});

test('of two simultaneous edits to one field, one is refused as a conflict', async () => {
  const model = await addModel(editor);
  const replies = await Promise.all(
    ['First', 'Second'].map((tubeType) =>
      editor.put(`/models/${model.id}`, { tubeType, expected: { tubeType: null } }),
    ),
  );
  const [accepted, refused] = replies.sort((first, second) => first.status - second.status);
  assert.deepEqual([accepted.status, refused.body.error], [200, 'edit_conflict']);
  assert.equal((await readModel(server, model)).tubeType, accepted.body.tubeType);
});

test('simultaneous edits to different fields are both kept', async () => {
  const model = await addModel(editor);
  await Promise.all([
    editModel(editor, model, { tubeType: 'Slot mask', expected: { tubeType: null } }),
    editModel(editor, model, { notes: 'Heavy', expected: { notes: '' } }),
  ]);
  const { tubeType, notes } = await readModel(server, model);
  assert.deepEqual([tubeType, notes], ['Slot mask', 'Heavy']);
});

test('revisions beyond the first page are read with the cursor', async () => {
  const model = await addModel(editor);
  for (let index = 0; index < PAGE_SIZE; index += 1) {
    await editModel(editor, model, { notes: `Note ${index}` });
  }
  const { revisionsNextPage } = await readModel(server, model);
  const { body } = await server.guest.get(`/models/${model.id}/revisions`, {
    page: revisionsNextPage,
  });
  assert.deepEqual(
    [body.items.map((revision) => revision.kind), body.nextPage],
    [['create'], null],
  );
});

test('the 61st edit in an hour is refused', async () => {
  const model = await addModel(editor);
  await Promise.all(Array.from({ length: 59 }, () => editModel(editor, model, {})));
  assert.equal((await editor.put(`/models/${model.id}`, {})).status, 429);
});

test('a guest cannot edit', async () => {
  assert.equal((await server.guest.put('/models/1', { notes: 'Anonymous' })).status, 401);
});

test('a missing model answers 404', async () => {
  assert.equal((await server.guest.get('/models/999999')).status, 404);
});
