import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { hashSecret } from '../../../server/src/accounts/secretHashing.js';
import { startUpgradedServer } from '../upgrade/upgradedServer.js';

const RESET_CODE = '12345678';

const server = await startUpgradedServer({
  additionalSql: `
    INSERT INTO reset_codes (user_id, code_hash, expires_at)
    SELECT id, '${await hashSecret(RESET_CODE)}', 'infinity' FROM users WHERE username = 'ben'`,
});
after(() => server.close());

test('a session from before the upgrade is valid, but not a recent sign-in', async () => {
  const { body } = await server.getClient('ana').delete('/me');

  assert.equal(body.error, 'reauthentication_required');
});

test('a reset code from before the upgrade still works', async () => {
  const reset = { email: 'ben@example.com', code: RESET_CODE, password: 'a new password' };

  assert.equal((await server.guest.post('/auth/reset', reset)).status, 200);
});
