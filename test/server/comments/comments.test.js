import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MAX_BODY_LENGTH, PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { COMMENT_RATE_LIMIT } from '../../../server/src/comments/routes.js';
import { logFind } from '../../support/finds.js';
import { mergeSets } from '../../support/merges.js';
import { listComments, postComment } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

let server;
let author;
let setId;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());
beforeEach(async () => {
  author = await server.signUp();
  [setId] = await server.addListings([{}]);
});

async function listCommentEvents() {
  const { body } = await server.guest.get(`/sets/${setId}`);
  return body.events.filter((event) => event.kind === 'comment');
}

async function postNumberedComments(count) {
  for (let number = 1; number <= count; number += 1) {
    await postComment(author, setId, String(number));
  }
}

test('a guest reads a comment, trimmed, with its author', async () => {
  await postComment(author, setId, "  <b>It's</b> 240p;\n-- really ");

  const [comment] = await listComments(server.guest, setId);

  assert.equal(comment.body, "<b>It's</b> 240p;\n-- really");
  assert.deepEqual(comment.user, { id: author.id, username: author.username });
});

test("a comment appears in the set's history", async () => {
  const comment = await postComment(author, setId, 'Recapped last year');

  const [event] = await listCommentEvents();

  assert.deepEqual(event.data, { commentId: comment.id, body: 'Recapped last year' });
});

test('comments are paged newest first', async () => {
  await postNumberedComments(PAGE_SIZE + 2);
  const path = `/sets/${setId}/comments`;

  const { body: firstPage } = await server.guest.get(path);
  const { body: lastPage } = await server.guest.get(path, { page: firstPage.nextPage });

  assert.equal(firstPage.items[0].body, String(PAGE_SIZE + 2));
  assert.deepEqual(
    lastPage.items.map((comment) => comment.body),
    ['2', '1'],
  );
});

test('the body must have 1 to MAX_BODY_LENGTH characters', async () => {
  const postBody = (body) => author.post(`/sets/${setId}/comments`, { body });

  assert.equal((await postBody(' \n\0')).body.message, 'Comment is required.');
  assert.equal((await postBody('x'.repeat(MAX_BODY_LENGTH))).status, 201);
  assert.equal((await postBody('x'.repeat(MAX_BODY_LENGTH + 1))).status, 400);
});

test('commenting is rate limited', async () => {
  await postNumberedComments(COMMENT_RATE_LIMIT.limit);

  const { status } = await author.post(`/sets/${setId}/comments`, { body: 'One more' });

  assert.equal(status, 429);
});

test('deleting a comment removes it from the list and the history', async () => {
  const comment = await postComment(author, setId);

  await author.delete(`/comments/${comment.id}`);

  assert.deepEqual(await listComments(server.guest, setId), []);
  assert.deepEqual(await listCommentEvents(), []);
});

test("a user cannot delete another user's comment", async () => {
  const comment = await postComment(author, setId);
  const otherUser = await server.signUp();

  const { status } = await otherUser.delete(`/comments/${comment.id}`);

  assert.equal(status, 403);
  assert.deepEqual(await listComments(server.guest, setId), [comment]);
});

test('deleting an account leaves its comments with no author', async () => {
  const comment = await postComment(author, setId);

  await author.delete('/me', { password: author.password });

  assert.deepEqual(await listComments(server.guest, setId), [
    { ...comment, userId: null, user: null },
  ]);
  assert.equal((await listCommentEvents())[0].user, null);
});

test('simultaneous attempts with one clientId store one comment', async () => {
  const sendComment = () => author.post(`/sets/${setId}/comments`, { body: 'Hi', clientId: 'a' });

  const replies = await Promise.all([sendComment(), sendComment(), sendComment()]);

  const comments = await listComments(server.guest, setId);
  assert.deepEqual(
    replies.map(({ body }) => [body]),
    [comments, comments, comments],
  );
});

test("another user's clientId is no repeat", async () => {
  for (const user of [author, await server.signUp()]) {
    await user.post(`/sets/${setId}/comments`, { body: 'Hi', clientId: 'a' });
  }

  assert.equal((await listComments(server.guest, setId)).length, 2);
});

test('a clientId that was used on another set is refused', async () => {
  const [otherSetId] = await server.addListings([{}]);
  await author.post(`/sets/${setId}/comments`, { body: 'Hi', clientId: 'a' });

  const { body } = await author.post(`/sets/${otherSetId}/comments`, { body: 'Hi', clientId: 'a' });

  assert.equal(body.error, 'client_id_in_use');
});

test("a blocked person's comments are hidden from the blocker only", async () => {
  const comment = await postComment(author, setId);
  const blocker = await server.signUp();

  await blocker.put(`/blocks/${author.id}`);

  assert.deepEqual(await listComments(blocker, setId), []);
  assert.deepEqual(await listComments(server.guest, setId), [comment]);
});

test('a comment on a find notifies its logger once, also when it is repeated', async () => {
  const logger = await server.signUp();
  const find = await logFind(logger);
  const sendComment = () => author.post(`/sets/${find.id}/comments`, { body: 'Hi', clientId: 'a' });

  await sendComment();
  await sendComment();

  const { items } = (await logger.get('/notifications')).body;
  assert.deepEqual(
    items.map((item) => [item.kind, item.setId]),
    [['comment', find.id]],
  );
});

test("a comment on one's own find notifies nobody", async () => {
  await postComment(author, (await logFind(author)).id);

  assert.deepEqual((await author.get('/notifications')).body.items, []);
});

async function listBodies(id) {
  return (await listComments(server.guest, id)).map(({ body }) => body).sort();
}

/** Merges two sets that each have a comment whose body is the set's id. */
async function mergeCommentedSets() {
  const setIds = await server.addListings([{}, {}]);
  await Promise.all(setIds.map((id) => postComment(author, id, id)));
  return mergeSets(server, setIds);
}

test('a merged set lists the comments of both sets', async () => {
  const { mergedId, survivingId } = await mergeCommentedSets();

  assert.deepEqual(await listBodies(mergedId), [mergedId, survivingId].sort());
});

test('undoing a merge returns the comments, and leaves later ones with the survivor', async () => {
  const { mergedId, survivingId, undoMerge } = await mergeCommentedSets();
  await postComment(author, mergedId, 'Later');

  await undoMerge();

  assert.deepEqual(await listBodies(mergedId), [mergedId]);
  assert.deepEqual(await listBodies(survivingId), [survivingId, 'Later']);
});
