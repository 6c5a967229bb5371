import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryFirstRow } from '../../../server/src/database/query.js';
import { createHttpClient } from '../../support/httpClient.js';
import { connectClient } from '../../support/messaging.js';
import { fileReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { requestResetCode } from './support/resetCodes.js';

const server = await startTestServer();
after(() => server.close());

const getProfileStatus = async (client) => (await client.get('/me')).status;

function countCredentials(userId) {
  return queryFirstRow(
    server.database,
    sql`
      SELECT (SELECT count(*)::integer FROM sessions WHERE user_id = ${userId}) AS sessions,
        (SELECT count(*)::integer FROM verification_codes WHERE user_id = ${userId}) AS codes,
        (SELECT count(*)::integer FROM passkey_challenges WHERE user_id = ${userId}) AS challenges`,
  );
}

async function signUpWithCredentials() {
  const user = await server.signUp();
  await requestResetCode(server, user.email);
  await user.post('/auth/passkey/options');
  return user;
}

test('a token is stored as its SHA-256 hash', async () => {
  const user = await server.signUp();

  const session = await queryFirstRow(
    server.database,
    sql`SELECT user_id FROM sessions WHERE token_hash = sha256(${Buffer.from(user.token)})`,
  );
  assert.equal(session.user_id, user.id);
});

test('a session expires after 90 idle days', async () => {
  const user = await server.signUp();

  server.clock.advanceBy(90 * DAY_MS);

  assert.equal(await getProfileStatus(user), 401);
});

test('using a session restarts its idle timeout', async () => {
  const user = await server.signUp();
  server.clock.advanceBy(89 * DAY_MS);
  await user.get('/me');

  server.clock.advanceBy(89 * DAY_MS);

  assert.equal(await getProfileStatus(user), 200);
});

test("sign-out keeps the account's other sessions", async () => {
  const user = await server.signUp();
  const { body } = await server.guest.post('/auth/login', {
    login: user.username,
    password: user.password,
  });

  await user.post('/auth/logout');

  assert.equal(await getProfileStatus(createHttpClient(server.url, body.token)), 200);
});

const SESSION_ENDINGS = {
  signed_out: (user) => user.post('/auth/logout'),
  account_deleted: (user) => user.delete('/me'),
  banned: async (user) => {
    const moderator = await server.signUpModerator();
    const report = await fileReport(moderator, 'user', user.id);
    await moderator.post(`/moderation/reports/${report.id}/actions`, { action: 'ban' });
  },
  password_changed: async ({ email }) => {
    const code = await requestResetCode(server, email);
    await server.guest.post('/auth/reset', { email, code, password: 'a new password' });
  },
};
for (const [reason, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`the 401 of an ended session names the reason ${reason}`, async () => {
    const user = await server.signUp();

    await endSession(user);

    const { status, body } = await user.get('/me');
    assert.deepEqual([status, body.error, body.reason], [401, 'unauthorized', reason]);
  });

  test(`the ending ${reason} disconnects the session's socket`, async (context) => {
    const user = await server.signUp();
    const { socket } = await connectClient(server.url, user.token);
    context.after(() => socket.close());

    await endSession(user);

    assert.ok(await waitUntil(() => socket.disconnected));
  });
}

test('the cleanup job keeps unexpired sessions, reset codes and challenges', async () => {
  const user = await signUpWithCredentials();

  await server.advanceClock(0);

  assert.deepEqual(await countCredentials(user.id), { sessions: 1, codes: 1, challenges: 1 });
});

test('the cleanup job deletes expired sessions, reset codes and challenges', async () => {
  const user = await signUpWithCredentials();

  await server.advanceClock(90 * DAY_MS);

  assert.deepEqual(await countCredentials(user.id), { sessions: 0, codes: 0, challenges: 0 });
});
