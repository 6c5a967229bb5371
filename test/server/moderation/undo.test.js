import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertSetRestored,
  findEvent,
  logFind,
  logSighting,
  readPoints,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import {
  editModel,
  fileReport,
  flagDuplicate,
  hideTarget,
  listComments,
  mergeSets,
  moderate,
  postAction,
  postComment,
  resolveReport,
  undoAction,
} from '../../support/moderation.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

async function logPublicFind(user, overrides) {
  const { id } = await logFind(user, { photos: await uploadPhotos(user, 1), ...overrides });
  return readSet(fixture.server.guest, id);
}

test('the log names the action, the people and the hidden text', async () => {
  const { author, moderator, setId } = fixture;
  const comment = await postComment(author, setId, 'Cheap watches');

  const item = await hideTarget(moderator, 'comment', comment.id);

  assert.deepEqual(
    [item.action, item.moderator.id, item.author.id, item.targetText, item.canUndo],
    ['hide', moderator.id, author.id, 'Cheap watches', true],
  );
});

test("a moderator's retry of an action succeeds and is logged once", async () => {
  const { reporter, moderator, setId } = fixture;
  const report = await fileReport(reporter, 'set', setId);
  await resolveReport(moderator, report, 'hide');

  const { status } = await postAction(moderator, report, 'hide');

  const { items } = (await moderator.get('/moderation/actions')).body;
  const logged = items.filter((item) => item.targetType === 'set' && item.targetId === setId);
  assert.deepEqual([status, logged.length], [204, 1]);
});

test('only a moderator can undo', async () => {
  const { id } = await hideTarget(fixture.moderator, 'set', fixture.setId);

  assert.equal((await fixture.author.post(`/moderation/actions/${id}/undo`)).status, 403);
});

describe('undoing a hide', () => {
  test('restores a set with its photos', async () => {
    const { server, author, moderator } = fixture;
    const find = await logPublicFind(author);

    await undoAction(moderator, await hideTarget(moderator, 'set', find.id));

    await assertSetRestored(server.guest, find);
    assert.equal((await server.guest.get(`/media/${find.photos[0]}`)).status, 200);
  });

  test('restores an entry with its photos', async () => {
    const { server, author, moderator, setId } = fixture;
    const photos = await uploadPhotos(author, 1);
    const set = await logSighting(author, setId, { photos });

    await undoAction(
      moderator,
      await hideTarget(moderator, 'entry', findEvent(set, 'sighting').id),
    );

    await assertSetRestored(author, set);
    assert.equal((await server.guest.get(`/media/${photos[0]}`)).status, 200);
  });

  test('restores a comment', async () => {
    const { author, moderator, setId } = fixture;
    const comment = await postComment(author, setId);

    await undoAction(moderator, await hideTarget(moderator, 'comment', comment.id));

    assert.deepEqual(await listComments(author, setId), [comment]);
  });

  test('restores a message', async () => {
    const { reporter, moderator } = fixture;
    const message = await fixture.sendToReporter('Is it still there?');
    await fixture.reportAndResolve('message', message.id, 'hide');

    await undoAction(moderator, (await moderator.get('/moderation/actions')).body.items[0]);

    const { items } = (await reporter.get(`/conversations/${message.conversationId}/messages`))
      .body;
    assert.equal(items[0].body, 'Is it still there?');
  });

  test("restores a model's edit", async () => {
    const { author, moderator } = fixture;
    const { model, revision } = await editModel(author, 'PVM-20M2U', { tubeType: 'HR Trinitron' });

    await undoAction(moderator, await hideTarget(moderator, 'revision', revision.id));

    assert.equal((await author.get(`/models/${model.id}`)).body.tubeType, 'HR Trinitron');
  });

  test('a second time does not undo a later hide', async () => {
    const { server, moderator, setId } = fixture;
    const comment = await postComment(moderator, setId);
    const firstHide = await hideTarget(moderator, 'comment', comment.id);
    await undoAction(moderator, firstHide);
    await hideTarget(moderator, 'comment', comment.id);

    await undoAction(moderator, firstHide);

    assert.deepEqual(await listComments(server.guest, setId), []);
  });
});

test('undoing a ban lets the person sign in, and restores what it hid', async () => {
  const { server, author, moderator } = fixture;
  const find = await logPublicFind(author);

  await undoAction(
    moderator,
    await moderate(moderator, 'ban', { targetType: 'set', targetId: find.id }),
  );

  const { status } = await server.guest.post('/auth/login', {
    login: author.username,
    password: author.password,
  });
  assert.equal(status, 200);
  await assertSetRestored(server.guest, find);
});

describe('undoing a merge', () => {
  test('restores both sets', async () => {
    const { server, author, reporter, moderator } = fixture;
    const sets = [await logPublicFind(author, { kind: 'bought' }), await logPublicFind(reporter)];

    await undoAction(moderator, await mergeSets(moderator, sets[0].id, sets[1].id));

    await Promise.all(sets.map((set) => assertSetRestored(server.guest, set)));
  });

  test('leaves what was added since with the surviving set', async () => {
    const { author, moderator, setId } = fixture;
    const find = await logFind(author);
    const earlier = await postComment(author, find.id, 'Before');
    const merge = await mergeSets(moderator, find.id, setId);
    const later = await postComment(author, find.id, 'After');

    await undoAction(moderator, merge);

    assert.deepEqual(
      [await listComments(author, find.id), await listComments(author, setId)],
      [[earlier], [later]],
    );
  });

  test('keeps a later merge of the survivor', async () => {
    const { author, moderator } = fixture;
    const [first, second, third] = [
      await logFind(author),
      await logFind(author),
      await logFind(author),
    ];
    const merge = await mergeSets(moderator, first.id, second.id);
    await mergeSets(moderator, second.id, third.id);

    await undoAction(moderator, merge);

    const sets = await Promise.all([first, second].map(({ id }) => readSet(author, id)));
    assert.deepEqual(
      sets.map((set) => set.id),
      [first.id, third.id],
    );
  });

  test('takes back the points for the flag', async () => {
    const { author, reporter, moderator, setId } = fixture;
    const find = await logFind(author);
    await flagDuplicate(reporter, find.id, setId);

    await undoAction(moderator, await mergeSets(moderator, find.id, setId));

    assert.equal(await readPoints(reporter), 0);
  });

  test('reveals no part of a set that was hidden since', async () => {
    const { server, author, moderator, setId } = fixture;
    const find = await logFind(author);
    const merge = await mergeSets(moderator, find.id, setId);
    await hideTarget(moderator, 'set', setId);

    await undoAction(moderator, merge);

    assert.equal((await server.guest.get(`/sets/${find.id}`)).status, 404);
  });
});
