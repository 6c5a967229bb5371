import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { ACCOUNT_LIMITS } from '../../../server/src/accounts/rateLimits.js';
import { createHttpClient } from '../../support/httpClient.js';
import { startTestServer } from '../../support/testServer.js';
import { postLogin } from './support/postLogin.js';
import { readMailedCode, requestResetCode } from './support/resetCodes.js';

const server = await startTestServer();
after(() => server.close());

const NEW_PASSWORD = 'a new password';

const postReset = ({ email }, code, password = NEW_PASSWORD) =>
  server.guest.post('/auth/reset', { email, code, password });

async function startReset() {
  const user = await server.signUp();
  return { user, code: await requestResetCode(server, user.email) };
}

async function postWrongCodes(user, code, attemptCount) {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  await Promise.all(Array.from({ length: attemptCount }, () => postReset(user, wrongCode)));
}

test('a reset returns a working session', async () => {
  const { user, code } = await startReset();

  const { body } = await postReset(user, code);

  const profile = await createHttpClient(server.url, body.token).get('/me');
  assert.equal(profile.body.id, user.id);
});

test('a reset replaces the password', async () => {
  const { user, code } = await startReset();

  await postReset(user, code);

  assert.equal((await postLogin(server, user.email, user.password)).status, 401);
  assert.equal((await postLogin(server, user.email, NEW_PASSWORD)).status, 200);
});

test('a code is accepted with spaces in it', async () => {
  const { user, code } = await startReset();

  const { status } = await postReset(user, ` ${code.slice(0, 4)} ${code.slice(4)}\n`);

  assert.equal(status, 200);
});

test('a code sets one password, also for concurrent requests', async () => {
  const { user, code } = await startReset();

  const responses = await Promise.all([
    postReset(user, code),
    postReset(user, code, 'another password'),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('a retried reset signs in', async () => {
  const { user, code } = await startReset();
  await postReset(user, code);

  assert.equal((await postReset(user, code)).body.user.id, user.id);
});

test('a retried request keeps the code of the first one valid', async () => {
  const user = await server.signUp();
  const request = { email: user.email, clientId: 'attempt-1' };
  await server.guest.post('/auth/reset', request);
  const code = readMailedCode(server, user.email);

  await server.guest.post('/auth/reset', request);

  assert.equal((await postReset(user, code)).status, 200);
});

test('a code expires after 30 minutes', async () => {
  const { user, code } = await startReset();

  server.clock.advanceBy(30 * MINUTE_MS);

  assert.equal((await postReset(user, code)).status, 401);
});

test('a code still works after four wrong attempts', async () => {
  const { user, code } = await startReset();

  await postWrongCodes(user, code, 4);

  assert.equal((await postReset(user, code)).status, 200);
});

test('five wrong attempts invalidate a code', async () => {
  const { user, code } = await startReset();

  await postWrongCodes(user, code, 5);

  assert.equal((await postReset(user, code)).status, 401);
});

test('a new code invalidates the previous one', async () => {
  const { user, code } = await startReset();

  await requestResetCode(server, user.email);

  assert.equal((await postReset(user, code)).status, 401);
});

test("a code does not reset another account's password", async () => {
  const { code } = await startReset();
  const { user: otherUser } = await startReset();

  assert.equal((await postReset(otherUser, code)).status, 401);
});

test('a refused password does not consume the code', async () => {
  const { user, code } = await startReset();

  assert.equal((await postReset(user, code, 'short')).status, 400);
  assert.equal((await postReset(user, code)).status, 200);
});

test('a password without a code is refused', async () => {
  const user = await server.signUp();

  const { body } = await postReset(user, undefined);

  assert.deepEqual(body.fields, { code: 'Code is required.' });
});

test('a request for an unknown email gets the same answer as a known one', async () => {
  const { email } = await server.signUp();

  const known = await server.guest.post('/auth/reset', { email });
  const unknown = await server.guest.post('/auth/reset', { email: 'nobody@example.com' });

  assert.deepEqual([unknown.status, unknown.body], [known.status, known.body]);
});

test('a request for an unknown email sends no mail', async () => {
  const mailCount = server.outbox.mail.length;

  await server.guest.post('/auth/reset', { email: 'nobody@example.com' });

  assert.equal(server.outbox.mail.length, mailCount);
});

test('a reset lifts the sign-in limit of the account', async () => {
  const { user, code } = await startReset();
  await Promise.all(
    Array.from({ length: ACCOUNT_LIMITS.signIn.limit }, () =>
      postLogin(server, user.email, 'wrong password'),
    ),
  );

  await postReset(user, code);

  assert.equal((await postLogin(server, user.email, NEW_PASSWORD)).status, 200);
});
