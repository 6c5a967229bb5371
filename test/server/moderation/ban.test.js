import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectClient, startConversation } from '../../support/messaging.js';
import {
  fileReport,
  listComments,
  postAction,
  postComment,
  resolveReport,
} from '../../support/moderation.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

function banAuthor() {
  return fixture.reportAndResolve('user', fixture.author.id, 'ban');
}

test("a ban ends the user's sessions", async () => {
  await banAuthor();

  assert.equal((await fixture.author.get('/me')).status, 401);
});

test("a ban disconnects the user's socket and refuses a new one", async () => {
  const { server, author } = fixture;
  const { socket } = await connectClient(server.url, author.token);

  await banAuthor();

  await waitUntil(() => socket.disconnected);
  await assert.rejects(connectClient(server.url, author.token), { message: 'unauthorized' });
});

test('a banned user cannot sign in', async () => {
  const { username: login, password } = fixture.author;
  await banAuthor();

  const { body } = await fixture.server.guest.post('/auth/login', { login, password });

  assert.equal(body.error, 'banned');
});

test('a banned user cannot be messaged', async () => {
  const { server, author, reporter } = fixture;
  const conversationId = await startConversation(reporter, author);
  const client = await connectClient(server.url, reporter.token);

  await banAuthor();

  assert.equal((await client.send({ conversationId, body: 'Hello' })).error, 'blocked');
});

test('a ban also hides the reported content', async () => {
  const { author, reporter, setId } = fixture;
  const comment = await postComment(author, setId);

  await fixture.reportAndResolve('comment', comment.id, 'ban');

  assert.deepEqual(await listComments(reporter, setId), []);
});

test('an author who deleted the reported comment can still be banned', async () => {
  const { author, reporter, moderator, setId } = fixture;
  const comment = await postComment(author, setId);
  const report = await fileReport(reporter, 'comment', comment.id);
  await author.delete(`/comments/${comment.id}`);

  await resolveReport(moderator, report, 'ban');

  assert.equal((await author.get('/me')).status, 401);
});

test('a moderator cannot be banned', async () => {
  const { server, reporter, moderator } = fixture;
  const otherModerator = await server.signUpModerator();
  const report = await fileReport(reporter, 'user', otherModerator.id);

  assert.equal((await postAction(moderator, report, 'ban')).status, 409);
});
