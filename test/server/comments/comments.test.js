import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { MAX_BODY_LENGTH, PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { COMMENT_RATE_LIMIT } from '../../../server/src/comments/routes.js';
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

  await author.delete('/me');

  assert.deepEqual(await listComments(server.guest, setId), [
    { ...comment, userId: null, user: null },
  ]);
  assert.equal((await listCommentEvents())[0].user, null);
});
