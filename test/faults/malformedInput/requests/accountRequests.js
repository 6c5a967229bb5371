import { DAY_MS } from '@scanline-scout/common/durations.js';
import { replaceResetCode } from '../../../../server/src/accounts/resetCodeQueries.js';
import { hashSecret } from '../../../../server/src/accounts/secretHashing.js';
import { createSession } from '../../../../server/src/accounts/sessions.js';
import { createSoftwareAuthenticator } from '../../../server/accounts/support/softwareAuthenticator.js';
import { signUpUser } from '../../../support/httpClient.js';
import { FILTERS, PAGE_QUERY, PUBLIC_URL, PUSH_HOST, createUniqueName } from './fixtures.js';

const RESET_CODE = '12345678';
const resetCodeHash = await hashSecret(RESET_CODE);
const SAVED_SEARCH = { name: 'Nearby PVMs', filters: FILTERS, alertsOn: true };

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

async function createSearchParams(user) {
  return { id: (await user.post('/saved-searches', SAVED_SEARCH)).body.id };
}

export const ACCOUNT_REQUESTS = {
  'POST /auth/signup': () => {
    const username = createUniqueName();
    return { body: { username, email: `${username}@example.com`, password: createUniqueName() } };
  },
  'POST /auth/login': ({ user }) => ({ body: { login: user.username, password: user.password } }),
  'POST /auth/reset': [
    ({ user }) => ({ body: { email: user.email } }),
    async ({ database, resetUser }) => {
      const expiresAt = new Date(Date.now() + DAY_MS);
      await replaceResetCode(database, {
        userId: resetUser.id,
        codeHash: resetCodeHash,
        expiresAt,
      });
      return { body: { email: resetUser.email, code: RESET_CODE, password: createUniqueName() } };
    },
  ],
  'POST /auth/logout': async ({ database, user }) => ({
    token: await createSession(database, user.id, new Date()),
  }),
  'POST /auth/passkey/options': () => ({}),
  'POST /auth/passkey/verify': async (scenario) => ({
    body: await buildPasskeyCredential(scenario),
  }),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { homeCountry: 'US', homePostalCode: '60614' } }),
  'DELETE /me': async ({ server }) => ({ token: (await signUpUser(server.url)).token }),
  'GET /blocks/ids': () => ({}),
  'GET /me/passkeys': () => ({}),
  'DELETE /me/passkeys/:id': async ({ user }) => {
    await registerPasskey(user);
    return { params: { id: (await user.get('/me/passkeys')).body.items[0].id } };
  },
  'POST /devices': [
    () => ({ body: { platform: 'ios', token: 'ab'.repeat(32) } }),
    () => ({
      body: {
        platform: 'android',
        subscription: {
          endpoint: `https://${PUSH_HOST}/push`,
          keys: { p256dh: 'a'.repeat(87), auth: 'a'.repeat(22) },
        },
      },
    }),
  ],
  'GET /saved-searches': () => ({ query: PAGE_QUERY }),
  'POST /saved-searches': async ({ database, user }) => {
    // Stays below the limit of saved searches per user.
    await database.query('DELETE FROM saved_searches WHERE user_id = $1', [user.id]);
    return { body: SAVED_SEARCH };
  },
  'GET /saved-searches/:id': async ({ user }) => ({ params: await createSearchParams(user) }),
  'PATCH /saved-searches/:id': async ({ user }) => {
    const [search] = (await user.get('/saved-searches')).body.items;
    return {
      params: search ? { id: search.id } : await createSearchParams(user),
      body: SAVED_SEARCH,
    };
  },
  'POST /saved-searches/:id/seen': async ({ user }) => ({ params: await createSearchParams(user) }),
  'DELETE /saved-searches/:id': async ({ user }) => ({ params: await createSearchParams(user) }),
};
