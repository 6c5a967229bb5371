import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { startTestServer } from '../../support/testServer.js';
import { postLogin } from './support/postLogin.js';
import { readMailedCode, requestResetCode } from './support/resetCodes.js';

const server = await startTestServer();
after(() => server.close());

const readEmail = async (user) => (await user.get('/me')).body.email;

async function startEmailChange() {
  const user = await server.signUp();
  const email = `new_${user.email}`;
  await user.post('/me/email', { email });
  return { user, email, code: readMailedCode(server, email) };
}

test('the address stays until the code is entered', async () => {
  const { user } = await startEmailChange();

  assert.equal(await readEmail(user), user.email);
});

test('the confirmed address replaces the old one at sign-in', async () => {
  const { user, email, code } = await startEmailChange();

  await user.put('/me/email', { code });

  assert.equal((await postLogin(server, email, user.password)).status, 200);
  assert.equal((await postLogin(server, user.email, user.password)).status, 401);
});

test('the old address gets a notice that omits the new one', async () => {
  const { user, email, code } = await startEmailChange();

  await user.put('/me/email', { code });

  const { to, text } = server.outbox.mail.at(-1);
  assert.deepEqual([to, text.includes(email)], [user.email, false]);
});

test('a wrong code is a field error', async () => {
  const { user, code } = await startEmailChange();
  const wrongCode = code === '00000000' ? '11111111' : '00000000';

  const { status, body } = await user.put('/me/email', { code: wrongCode });

  assert.deepEqual([status, Object.keys(body.fields)], [400, ['code']]);
});

test('a code expires after 30 minutes', async () => {
  const { user, code } = await startEmailChange();

  server.clock.advanceBy(30 * MINUTE_MS);

  assert.equal((await user.put('/me/email', { code })).body.error, 'invalid_code');
});

test('a code does not confirm an address that was requested later', async () => {
  const { user, code } = await startEmailChange();
  await user.post('/me/email', { email: `later_${user.email}` });

  await user.put('/me/email', { code });

  assert.equal(await readEmail(user), user.email);
});

test('a confirmation code does not reset the password', async () => {
  const { user, code } = await startEmailChange();

  const reset = { email: user.email, code, password: 'a new password' };

  assert.equal((await server.guest.post('/auth/reset', reset)).status, 401);
});

test('a reset code that went to the old address stops working', async () => {
  const { user, email, code } = await startEmailChange();
  const resetCode = await requestResetCode(server, user.email);

  await user.put('/me/email', { code });

  const reset = { email, code: resetCode, password: 'a new password' };
  assert.equal((await server.guest.post('/auth/reset', reset)).status, 401);
});

test("another account's address is refused", async () => {
  const [user, { email }] = [await server.signUp(), await server.signUp()];

  assert.equal((await user.post('/me/email', { email })).body.error, 'email_taken');
});

test('an address that was taken after the request is refused', async () => {
  const { user, code } = await startEmailChange();
  await server.signUp({ username: `new_${user.username}` });

  assert.equal((await user.put('/me/email', { code })).body.error, 'email_taken');
});

test('a retry after a refused mail sends the code', async (context) => {
  const user = await server.signUp();
  const request = { email: `new_${user.email}`, clientId: 'attempt-1' };
  const rejectMail = () => Promise.reject(new Error('451 Try again later'));
  context.mock.method(server.outbox.mailer, 'sendMail', rejectMail, { times: 1 });
  assert.equal((await user.post('/me/email', request)).body.error, 'mail_failed');

  await user.post('/me/email', request);

  assert.equal(server.outbox.mail.at(-1).to, request.email);
});
