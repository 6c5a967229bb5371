import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { readPoints, readSet } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel, editModel, readModel } from './support.js';

const POINTS_DELAY_MS = 48 * HOUR_MS;

let server;
let moderator;
let editor;
let model;

before(async () => {
  server = await startTestServer({ frozenAt: new Date('2027-03-01T12:00:00Z') });
  moderator = await server.signUpModerator();
});
beforeEach(async () => {
  editor = await server.signUp();
  model = await addModel(moderator, { tubeType: 'Original' });
});
after(() => server.close());

function revertAs(user, revision) {
  return user.post(`/revisions/${revision.id}/revert`);
}

test('an edit earns 5 points at exactly 48 h', async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  await server.advanceClock(POINTS_DELAY_MS - 1);
  assert.equal(await readPoints(editor), 0);
  await server.advanceClock(1);
  assert.equal(await readPoints(editor), 5);
});

test('repeated and concurrent job runs pay once', async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  await Promise.all([server.advanceClock(POINTS_DELAY_MS), server.advanceClock(0)]);
  await server.advanceClock(HOUR_MS);
  assert.equal(await readPoints(editor), 5);
});

test('repeating the same edit earns nothing more', async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  await editModel(moderator, model, { tubeType: 'Original' });
  await editModel(editor, model, { tubeType: 'Edited' });
  await server.advanceClock(POINTS_DELAY_MS);
  assert.equal(await readPoints(editor), 5);
});

test('an edit that another user changes back earns nothing, and the correction earns 5', async () => {
  const corrector = await server.signUp();
  await editModel(editor, model, { tubeType: 'Edited' });
  await editModel(corrector, model, { tubeType: 'Original' });
  await server.advanceClock(POINTS_DELAY_MS);
  assert.deepEqual([await readPoints(editor), await readPoints(corrector)], [0, 5]);
});

test("changing one's own edit back earns nothing", async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  await editModel(editor, model, { tubeType: 'Original' });
  await server.advanceClock(POINTS_DELAY_MS);
  assert.equal(await readPoints(editor), 0);
});

test('a paid edit that is changed back loses its points', async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  await server.advanceClock(POINTS_DELAY_MS);
  await editModel(moderator, model, { tubeType: 'Original' });
  assert.equal(await readPoints(editor), 0);
});

test('an edit regains its points when the change that undid it is reverted', async () => {
  await editModel(editor, model, { tubeType: 'Edited' });
  const revision = await editModel(moderator, model, { tubeType: 'Original' });
  await server.advanceClock(POINTS_DELAY_MS);
  await revertAs(moderator, revision);
  assert.equal(await readPoints(editor), 5);
});

test('of several values for one field, only the one that stands earns points', async () => {
  for (const yearFrom of [1990, 1991, 1992]) {
    await editModel(editor, model, { yearFrom });
  }
  await server.advanceClock(POINTS_DELAY_MS);
  assert.equal(await readPoints(editor), 5);
});

test('a note that another user extends keeps its points', async () => {
  await editModel(editor, model, { notes: 'Made in Mexico.' });
  await editModel(moderator, model, { notes: 'Made in Mexico. It has one speaker.' });
  await server.advanceClock(POINTS_DELAY_MS);
  assert.equal(await readPoints(editor), 5);
});

test('an edit reverted within 48 h never pays', async () => {
  await revertAs(editor, await editModel(editor, model, { tubeType: 'Edited' }));
  await server.advanceClock(POINTS_DELAY_MS);
  assert.equal(await readPoints(editor), 0);
});

test('reverting a paid edit twice takes its points back once', async () => {
  const revision = await editModel(editor, model, { tubeType: 'Edited' });
  await editModel(editor, model, { notes: 'Kept' });
  await server.advanceClock(POINTS_DELAY_MS);
  await revertAs(moderator, revision);
  await revertAs(moderator, revision);
  assert.equal(await readPoints(editor), 5);
});

test('a revert restores only the fields that no later edit changed', async () => {
  const revision = await editModel(editor, model, { tubeType: 'Edited', notes: 'Edited' });
  await editModel(moderator, model, { notes: 'Later' });
  await revertAs(editor, revision);
  const { tubeType, notes, revisions } = await readModel(server, model);
  assert.deepEqual([tubeType, notes, revisions[1].status], ['Original', 'Later', 'reverted']);
});

test("a collector cannot revert another's edit", async () => {
  const revision = await editModel(moderator, model, { tubeType: 'Edited' });
  assert.equal((await revertAs(editor, revision)).status, 403);
});

test('a collector cannot remove a model, even one that they added', async () => {
  const { revisions } = await addModel(editor);
  assert.equal((await revertAs(editor, revisions[0])).status, 403);
});

test('reverting a rename is refused when the old name has been taken', async () => {
  const revision = await editModel(editor, model, { modelNumber: 'RENAMED-1' });
  await addModel(editor, { modelNumber: model.modelNumber });
  assert.equal((await revertAs(editor, revision)).body.error, 'model_exists');
});

test('reverting a year is refused when it would follow the last year', async () => {
  await editModel(moderator, model, { yearFrom: 1995 });
  const revision = await editModel(editor, model, { yearFrom: 1980 });
  await editModel(moderator, model, { yearTo: 1985 });
  const { status, body } = await revertAs(editor, revision);
  assert.deepEqual([status, body.error], [409, 'years_out_of_order']);
});

test('reverting the first revision removes the model and unlinks its sets', async () => {
  const [setId] = await server.addListings([{ title: 'Magnavox CRT TV' }]);
  await editor.put(`/sets/${setId}/model`, { modelId: model.id });

  await revertAs(moderator, model.revisions[0]);

  const { modelId, brand } = await readSet(server.guest, setId);
  assert.deepEqual([modelId, brand], [null, 'Magnavox']);
  assert.equal((await server.guest.get(`/models/${model.id}`)).status, 404);
});
