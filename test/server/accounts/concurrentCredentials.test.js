import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { hashSecret } from '../../../server/src/accounts/secretHashing.js';
import { banUser, updatePasswordHash } from '../../../server/src/accounts/userQueries.js';
import { queryFirstRow } from '../../../server/src/database/query.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { postLogin } from './support/postLogin.js';
import { createSoftwareAuthenticator } from './support/softwareAuthenticator.js';

const RESET_PASSWORD = 'the password of the reset';
const resetPasswordHash = await hashSecret(RESET_PASSWORD);

const server = await startTestServer();
after(() => server.close());

function findBlockedBackend() {
  return queryFirstRow(
    server.database,
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
}

/** Commits `changeUser` after the request has verified the earlier password, and returns the reply. */
async function sendDuringChange(changeUser, sendRequest) {
  let pendingReply;
  await runInTransaction(server.database, async (transaction) => {
    await changeUser(transaction);
    let isAnswered = false;
    pendingReply = sendRequest().finally(() => (isAnswered = true));
    await waitUntil(() => isAnswered || findBlockedBackend());
  });
  return pendingReply;
}

function sendDuringReset(user, sendRequest) {
  const storePassword = (transaction) =>
    updatePasswordHash(transaction, user.id, resetPasswordHash);
  return sendDuringChange(storePassword, sendRequest);
}

test('a sign-in with a password that is being reset starts no session', async () => {
  const user = await server.signUp();

  const { status } = await sendDuringReset(user, () =>
    postLogin(server, user.email, user.password),
  );

  assert.equal(status, 401);
});

test('a sign-in during a ban starts no session', async () => {
  const user = await server.signUp();

  const { body } = await sendDuringChange(
    (transaction) => banUser(transaction, user.id, server.clock.now()),
    () => postLogin(server, user.email, user.password),
  );

  assert.equal(body.error, 'banned');
});

test('a password change does not overwrite a concurrent reset', async () => {
  const user = await server.signUp();

  await sendDuringReset(user, () =>
    user.put('/me/password', { password: user.password, newPassword: 'another password' }),
  );

  assert.equal((await postLogin(server, user.email, RESET_PASSWORD)).status, 200);
});

test('a new password cancels a passkey registration in progress', async () => {
  const user = await server.signUp();
  const { body: options } = await user.post('/auth/passkey/options');
  const authenticator = createSoftwareAuthenticator(server.services.settings.publicUrl);
  await user.put('/me/password', { password: user.password, newPassword: 'another password' });

  const { body } = await user.post('/auth/passkey/verify', authenticator.createCredential(options));

  assert.equal(body.error, 'invalid_passkey');
});
