import { DAY_MS } from '@scanline-scout/common/durations.js';
import { hashSecret } from '../../../../server/src/accounts/secretHashing.js';
import { createSession } from '../../../../server/src/accounts/sessions.js';
import { replaceCode } from '../../../../server/src/accounts/verificationCodeQueries.js';
import { createSoftwareAuthenticator } from '../../../server/accounts/support/softwareAuthenticator.js';
import { PUBLIC_URL, createUniqueName, createUser } from './fixtures.js';

const CODE = '12345678';
const codeHash = await hashSecret(CODE);
// The token of a lost reply cannot be sent again, so a retry starts another session.
const NEW_SESSION = { tablesChangedByRetry: ['sessions'] };

/** Returns a new user for whom `CODE` is valid, because the request changes or deletes its user. */
async function createUserWithCode({ database, server }, purpose) {
  const user = await createUser({ database, server });
  const now = new Date();
  await replaceCode(database, {
    userId: user.id,
    purpose,
    email: purpose === 'email_change' ? `new_${user.email}` : user.email,
    codeHash,
    expiresAt: new Date(now.getTime() + DAY_MS),
    now,
  });
  return user;
}

async function fetchPasskeyOptions(client) {
  return (await client.post('/auth/passkey/options')).body;
}

async function registerPasskey(user) {
  const authenticator = createSoftwareAuthenticator(PUBLIC_URL);
  await user.post(
    '/auth/passkey/verify',
    authenticator.createCredential(await fetchPasskeyOptions(user)),
  );
  return authenticator;
}

async function buildPasskeyCredential({ database, server, user, role }) {
  // Stays below the limit of passkeys per user.
  await database.query('DELETE FROM passkeys WHERE user_id = $1', [user.id]);
  if (role === 'guest') {
    const authenticator = await registerPasskey(user);
    return authenticator.getCredential(await fetchPasskeyOptions(server.guest));
  }
  return createSoftwareAuthenticator(PUBLIC_URL).createCredential(await fetchPasskeyOptions(user));
}

export const ACCOUNT_REQUESTS = {
  'POST /auth/signup': () => {
    const username = createUniqueName();
    const body = { username, email: `${username}@example.com`, password: createUniqueName() };
    return { body, ...NEW_SESSION };
  },
  'POST /auth/login': ({ user }) => ({
    body: { login: user.username, password: user.password },
    ...NEW_SESSION,
  }),
  'POST /auth/reset': [
    ({ user }) => ({ body: { email: user.email, clientId: createUniqueName() } }),
    async (scenario) => {
      const { email } = await createUserWithCode(scenario, 'password_reset');
      return {
        body: { email, code: CODE, password: createUniqueName() },
        tablesChangedByRetry: ['sessions', 'verification_codes'],
      };
    },
  ],
  'POST /auth/logout': async ({ database, user }) => ({
    token: await createSession(database, user.id, new Date()),
  }),
  'POST /auth/passkey/options': ({ user }) => ({
    body: { password: user.password },
    tablesChangedByRetry: ['passkey_challenges'],
  }),
  'POST /auth/passkey/verify': async (scenario) => ({
    body: await buildPasskeyCredential(scenario),
  }),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { homeCountry: 'US', homePostalCode: '60614' } }),
  'POST /me/reauthentication': ({ user }) => ({ body: { password: user.password } }),
  'PUT /me/password': async (scenario) => {
    const { token, password } = await createUser(scenario);
    return { token, body: { password, newPassword: createUniqueName() } };
  },
  'POST /me/email': ({ user }) => ({
    body: { email: `new_${user.email}`, clientId: createUniqueName() },
  }),
  // Each request counts as an attempt at the code.
  'PUT /me/email': async (scenario) => ({
    token: (await createUserWithCode(scenario, 'email_change')).token,
    body: { code: CODE },
    tablesChangedByRetry: ['verification_codes'],
  }),
  'DELETE /me': async (scenario) => {
    const { token, password } = await createUser(scenario);
    return { token, body: { password, deleteContent: true } };
  },
  'GET /delete-account': () => ({}),
  'POST /delete-account': async (scenario) => {
    const { email } = await createUserWithCode(scenario, 'account_deletion');
    return { body: { login: email, code: CODE, deleteContent: true } };
  },
  'POST /delete-account-code': ({ user }) => ({ body: { email: user.email } }),
  'GET /blocks/ids': () => ({}),
  'GET /me/passkeys': () => ({}),
  'DELETE /me/passkeys/:id': async ({ user }) => {
    await registerPasskey(user);
    return { params: { id: (await user.get('/me/passkeys')).body.items[0].id } };
  },
};
