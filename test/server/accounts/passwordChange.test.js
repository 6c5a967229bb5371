import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ACCOUNT_LIMITS } from '../../../server/src/accounts/rateLimits.js';
import { startTestServer } from '../../support/testServer.js';
import { postLogin } from './support/postLogin.js';
import { requestResetCode } from './support/resetCodes.js';
import { openSecondSession } from './support/secondSession.js';

const newPassword = 'a new password';

const server = await startTestServer();
after(() => server.close());

const putPassword = (user, overrides) =>
  user.put('/me/password', { password: user.password, newPassword, ...overrides });

test('a change replaces the password', async () => {
  const user = await server.signUp();

  await putPassword(user);

  assert.equal((await postLogin(server, user.email, user.password)).status, 401);
  assert.equal((await postLogin(server, user.email, newPassword)).status, 200);
});

test('a change keeps its own session and ends the others', async () => {
  const user = await server.signUp();
  const otherSession = await openSecondSession(server, user);

  await putPassword(user);

  assert.equal((await user.get('/me')).status, 200);
  assert.equal((await otherSession.get('/me')).body.reason, 'password_changed');
});

test('a wrong current password is a field error that changes nothing', async () => {
  const user = await server.signUp();

  const { status, body } = await putPassword(user, { password: 'wrong' });

  assert.deepEqual([status, Object.keys(body.fields)], [403, ['password']]);
  assert.equal((await postLogin(server, user.email, user.password)).status, 200);
});

test('wrong current passwords count against the sign-in limit', async () => {
  const user = await server.signUp();
  for (let index = 0; index < ACCOUNT_LIMITS.signIn.limit; index += 1) {
    await putPassword(user, { password: 'wrong' });
  }

  assert.equal((await putPassword(user)).status, 429);
});

test('a late retry does not undo a later change', async () => {
  const user = await server.signUp();
  await putPassword(user);
  await putPassword(user, { password: newPassword, newPassword: 'a third password' });

  await putPassword(user);

  assert.equal((await postLogin(server, user.email, 'a third password')).status, 200);
});

test('a change invalidates a reset code', async () => {
  const user = await server.signUp();
  const code = await requestResetCode(server, user.email);

  await putPassword(user);

  const reset = { email: user.email, code, password: 'a third password' };
  assert.equal((await server.guest.post('/auth/reset', reset)).status, 401);
});
