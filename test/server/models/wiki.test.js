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
  ['scanType', '50hz'],
  ['tvLines', 5],
  ['weightKg', 900],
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

test('simultaneous requests of two users add a model once', async () => {
  const fields = { brand: 'Zenith', modelNumber: 'RACE-1', type: 'tv' };
  const users = [editor, await server.signUp()];
  const replies = await Promise.all(users.map((user) => user.post('/models', fields)));
  assert.deepEqual(replies.map((reply) => reply.status).sort(), [201, 409]);
});

test('a retried request to add a model answers with the first result', async () => {
  const fields = { modelNumber: 'RETRY-1', inputs: ['RF'], weightKg: 20.5 };
  assert.deepEqual(await addModel(editor, fields), await addModel(editor, fields));
});

test('scan type, TV lines and weight are stored', async () => {
  const { scanType, tvLines, weightKg } = await addModel(editor, {
    scanType: '15kHz',
    tvLines: 600,
    weightKg: '30,5',
  });
  assert.deepEqual([scanType, tvLines, weightKg], ['15khz', 600, 30.5]);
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
  assert.deepEqual(refused.body.conflicts, { tubeType: accepted.body.tubeType });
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
