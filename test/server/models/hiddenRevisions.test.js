import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { unhideRevision } from '../../../server/src/models/hideRevision.js';
import { readPoints } from '../../support/finds.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel, editModel, readModel } from './support.js';

const NOTES = 'Made in Mexico.';
const SPAM = 'Cheap pills at spam.example.';
const ADDITION = 'It has one speaker.';

let server;
let moderator;
let vandal;
let editor;
let model;

before(async () => {
  server = await startTestServer();
  moderator = await server.signUpModerator();
});
beforeEach(async () => {
  [vandal, editor] = await Promise.all([server.signUp(), server.signUp()]);
  model = await addModel(moderator, { notes: NOTES });
});
after(() => server.close());

async function moderateRevision(revision, action = 'hide') {
  await resolveReport(moderator, await fileReport(editor, 'revision', revision.id), action);
  return revision;
}

async function hideCoveredSpam() {
  const revision = await editModel(vandal, model, { notes: `${NOTES} ${SPAM}` });
  await editModel(editor, model, { notes: `${NOTES} ${SPAM} ${ADDITION}` });
  return moderateRevision(revision);
}

async function strikeCoveredSpam() {
  const revision = await hideCoveredSpam();
  assert.equal((await moderator.post(`/revisions/${revision.id}/strike`)).status, 204);
  return revision;
}

/** Renames the model and changes its tube type, then lets another user take the old name. */
async function makeIrreversibleRename() {
  const changes = { modelNumber: `RUDE-${model.id}`, tubeType: 'Cardboard' };
  const revision = await editModel(vandal, model, changes);
  await addModel(editor, { modelNumber: model.modelNumber });
  return revision;
}

async function listRemnants() {
  return (await moderator.get(`/models/${model.id}/remnants`)).body.items;
}

async function readPublicText() {
  return JSON.stringify(await readModel(server, model));
}

function runUnhide({ id: revisionId }) {
  return runInTransaction(server.database, (transaction) =>
    unhideRevision(transaction, { revisionId, user: moderator, now: server.clock.now() }),
  );
}

test('a hidden edit that was fully reverted leaves no remnant', async () => {
  await moderateRevision(await editModel(vandal, model, { notes: SPAM }));
  assert.deepEqual(await listRemnants(), []);
});

test('a moderator is shown the hidden text that a later edit kept', async () => {
  const revision = await hideCoveredSpam();
  assert.deepEqual(await listRemnants(), [
    {
      revisionId: revision.id,
      field: 'notes',
      fragments: [SPAM],
      isInModel: true,
      canStrike: true,
      struckValue: `${NOTES} ${ADDITION}`,
    },
  ]);
});

test('a later editor is not credited with the hidden text', async () => {
  await hideCoveredSpam();
  const { from, to } = (await readModel(server, model)).revisions[0].diff.notes;
  assert.equal(to, `${from} ${ADDITION}`);
});

test('striking removes the text from the model and its history', async () => {
  await strikeCoveredSpam();
  assert.doesNotMatch(await readPublicText(), /pills/);
});

test("striking keeps the later editor's sentence", async () => {
  await strikeCoveredSpam();
  assert.equal((await readModel(server, model)).notes, `${NOTES} ${ADDITION}`);
});

test('the later editor earns their points after a strike', async () => {
  await strikeCoveredSpam();
  await server.advanceClock(48 * HOUR_MS);
  assert.deepEqual([await readPoints(vandal), await readPoints(editor)], [0, 5]);
});

test('reverting a later edit does not bring struck text back', async () => {
  const revision = await hideCoveredSpam();
  const lastRevision = await editModel(editor, model, {
    notes: `${NOTES} ${SPAM} ${ADDITION} Rare.`,
  });
  await moderator.post(`/revisions/${revision.id}/strike`);
  await editor.post(`/revisions/${lastRevision.id}/revert`);
  assert.equal((await readModel(server, model)).notes, `${NOTES} ${ADDITION}`);
});

test('text that was removed by hand is still a remnant while the history shows it', async () => {
  await hideCoveredSpam();
  await editModel(editor, model, { notes: `${NOTES} ${ADDITION}` });
  const [{ isInModel, canStrike }] = await listRemnants();
  assert.deepEqual([isInModel, canStrike], [false, true]);
});

test('a revision that is not hidden cannot be struck', async () => {
  const revision = await editModel(editor, model, { notes: ADDITION });
  assert.equal((await moderator.post(`/revisions/${revision.id}/strike`)).status, 409);
});

test('a collector cannot strike', async () => {
  const revision = await hideCoveredSpam();
  assert.equal((await editor.post(`/revisions/${revision.id}/strike`)).status, 403);
});

test('a ban succeeds when the old name has been taken', async () => {
  await moderateRevision(await makeIrreversibleRename(), 'ban');
  assert.equal((await vandal.get('/me')).status, 401);
});

test('hiding restores the fields that still fit', async () => {
  await moderateRevision(await makeIrreversibleRename());
  assert.equal((await readModel(server, model)).tubeType, null);
});

test('a name that could not be restored is a remnant that needs an edit', async () => {
  await moderateRevision(await makeIrreversibleRename());
  const [{ field, canStrike }] = await listRemnants();
  assert.deepEqual([field, canStrike], ['modelNumber', false]);
});

test('the edit that replaces a hidden name does not show it', async () => {
  await moderateRevision(await makeIrreversibleRename());
  await editModel(moderator, model, { modelNumber: `${model.modelNumber}B` });
  assert.doesNotMatch(await readPublicText(), /RUDE/);
});

test('unhiding restores the value, the revision and its points', async () => {
  const revision = await editModel(vandal, model, { tubeType: 'Slot mask' });
  await server.advanceClock(48 * HOUR_MS);
  await runUnhide(await moderateRevision(revision));

  const { tubeType, revisions } = await readModel(server, model);
  assert.deepEqual([tubeType, revisions[0], await readPoints(vandal)], ['Slot mask', revision, 5]);
});

test('unhiding restores struck text', async () => {
  await runUnhide(await strikeCoveredSpam());
  assert.equal((await readModel(server, model)).notes, `${NOTES} ${SPAM} ${ADDITION}`);
});

test('unhiding keeps an edit that was made since', async () => {
  const revision = await moderateRevision(await editModel(vandal, model, { notes: SPAM }));
  await editModel(editor, model, { notes: ADDITION });
  await runUnhide(revision);
  assert.equal((await readModel(server, model)).notes, ADDITION);
});

test('a revision that was reverted before it was hidden stays reverted', async () => {
  const revision = await editModel(vandal, model, { tubeType: 'Slot mask' });
  await vandal.post(`/revisions/${revision.id}/revert`);
  await runUnhide(await moderateRevision(revision));
  assert.equal((await readModel(server, model)).tubeType, null);
});

test('unhiding the first revision brings the model back', async () => {
  await runUnhide(await moderateRevision(model.revisions[0]));
  assert.deepEqual(await readModel(server, model), model);
});

test('unhiding the first revision is refused when the name has been taken', async () => {
  const revision = await moderateRevision(model.revisions[0]);
  await addModel(editor, { modelNumber: model.modelNumber });
  await assert.rejects(runUnhide(revision), { code: 'model_exists' });
});
