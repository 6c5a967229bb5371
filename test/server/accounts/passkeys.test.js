import assert from 'node:assert/strict';
import { X509Certificate } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { generate as generateCertificate } from 'selfsigned';
import sql from 'sql-template-tag';
import { CHALLENGE_LIFETIME_MS } from '../../../server/src/accounts/passkeys/challengeQueries.js';
import { MAX_PASSKEY_COUNT } from '../../../server/src/accounts/passkeys/registration.js';
import { startTestServer } from '../../support/testServer.js';
import { createSoftwareAuthenticator } from './support/softwareAuthenticator.js';

const ORIGIN = 'https://scout.example';
const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

const server = await startTestServer({
  environment: {
    PUBLIC_URL: ORIGIN,
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});
after(() => server.close());

const fetchOptions = async (client) => (await client.post('/auth/passkey/options')).body;
const postCredential = (client, credential) => client.post('/auth/passkey/verify', credential);
const listPasskeys = async (user) => (await user.get('/me/passkeys')).body.items;

async function registerPasskey(user, authenticator = createSoftwareAuthenticator(ORIGIN)) {
  return postCredential(user, authenticator.createCredential(await fetchOptions(user)));
}

async function signInWithPasskey(authenticator, overrides) {
  const options = await fetchOptions(server.guest);
  return postCredential(server.guest, authenticator.getCredential(options, overrides));
}

async function signUpWithPasskey(origin = ORIGIN) {
  const user = await server.signUp();
  const authenticator = createSoftwareAuthenticator(origin);
  assert.equal((await registerPasskey(user, authenticator)).status, 200);
  return { user, authenticator };
}

for (const [platform, origin] of Object.entries({ iOS: ORIGIN, Android: ANDROID_ORIGIN })) {
  test(`a passkey with the ${platform} origin signs in without a name`, async () => {
    const { user, authenticator } = await signUpWithPasskey(origin);

    const { body } = await signInWithPasskey(authenticator);

    assert.equal(body.user.id, user.id);
  });
}

test('registration answers with the current session', async () => {
  const user = await server.signUp();

  const { body } = await registerPasskey(user);

  assert.deepEqual([body.token, body.user.id], [user.token, user.id]);
});

test('registration options have the members that iOS requires', async () => {
  const user = await server.signUp();

  const options = await fetchOptions(user);

  assert.deepEqual([options.rp.id, options.user.displayName], ['scout.example', user.username]);
});

const INVALID_RESPONSES = {
  'another web origin': { origin: 'https://other.example' },
  'another Android certificate': { origin: `android:apk-key-hash:${'A'.repeat(43)}` },
  'no user verification': { isUserVerified: false },
};
for (const [description, overrides] of Object.entries(INVALID_RESPONSES)) {
  test(`sign-in with ${description} is refused`, async () => {
    const { authenticator } = await signUpWithPasskey();

    assert.equal((await signInWithPasskey(authenticator, overrides)).status, 401);
  });
}

test('a signature from another key is refused', async () => {
  const { authenticator } = await signUpWithPasskey();
  const options = await fetchOptions(server.guest);
  const { response } = createSoftwareAuthenticator(ORIGIN).getCredential(options);

  const { status } = await postCredential(server.guest, {
    ...authenticator.getCredential(options),
    response,
  });

  assert.equal(status, 401);
});

test('a challenge works once, also for concurrent requests', async () => {
  const { authenticator } = await signUpWithPasskey();
  const credential = authenticator.getCredential(await fetchOptions(server.guest));

  const responses = await Promise.all([
    postCredential(server.guest, credential),
    postCredential(server.guest, credential),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401]);
});

test('a challenge expires', async () => {
  const { authenticator } = await signUpWithPasskey();
  const credential = authenticator.getCredential(await fetchOptions(server.guest));

  server.clock.advanceBy(CHALLENGE_LIFETIME_MS);

  assert.equal((await postCredential(server.guest, credential)).status, 401);
});

test('a registration challenge works only for the user who requested it', async () => {
  const options = await fetchOptions(await server.signUp());
  const credential = createSoftwareAuthenticator(ORIGIN).createCredential(options);

  assert.equal((await postCredential(await server.signUp(), credential)).status, 400);
});

test('a registration with a valid attestation certificate is refused', async () => {
  const user = await server.signUp();
  const subject = { CN: 'Test key', OU: 'Authenticator Attestation', O: 'Test vendor', C: 'US' };
  const { cert, private: signingKey } = await generateCertificate(
    Object.entries(subject).map(([shortName, value]) => ({ shortName, value })),
    { keyType: 'ec', algorithm: 'sha256' },
  );
  const credential = createSoftwareAuthenticator(ORIGIN).createCredential(
    await fetchOptions(user),
    { attestationCertificate: { der: new X509Certificate(cert).raw, signingKey } },
  );

  assert.equal((await postCredential(user, credential)).body.error, 'invalid_passkey');
});

test('a passkey cannot be registered to a second account', async () => {
  const { authenticator } = await signUpWithPasskey();

  assert.equal((await registerPasskey(await server.signUp(), authenticator)).status, 409);
});

test('an ended session gets a 401 instead of sign-in options', async () => {
  const user = await server.signUp();
  await user.post('/auth/logout');

  assert.equal((await user.post('/auth/passkey/options')).status, 401);
});

test('a banned user cannot sign in with a passkey', async () => {
  const { user, authenticator } = await signUpWithPasskey();
  await server.database.query(sql`UPDATE users SET banned_at = now() WHERE id = ${user.id}`);

  assert.equal((await signInWithPasskey(authenticator)).body.error, 'banned');
});

test('the list shows when a passkey was last used', async () => {
  const { user, authenticator } = await signUpWithPasskey();
  assert.equal((await listPasskeys(user))[0].lastUsedAt, null);

  await signInWithPasskey(authenticator);

  assert.notEqual((await listPasskeys(user))[0].lastUsedAt, null);
});

test('a removed passkey no longer signs in', async () => {
  const { user, authenticator } = await signUpWithPasskey();
  const [passkey] = await listPasskeys(user);

  await user.delete(`/me/passkeys/${passkey.id}`);

  assert.equal((await signInWithPasskey(authenticator)).status, 401);
});

test("a user cannot remove another user's passkey", async () => {
  const { user } = await signUpWithPasskey();
  const [passkey] = await listPasskeys(user);
  const otherUser = await server.signUp();

  assert.equal((await otherUser.delete(`/me/passkeys/${passkey.id}`)).status, 404);
});

test('the number of passkeys per account is limited', async () => {
  const user = await server.signUp();
  for (let index = 0; index < MAX_PASSKEY_COUNT; index += 1) {
    await registerPasskey(user);
  }

  assert.equal((await fetchOptions(user)).error, 'too_many_passkeys');
});

test('a malformed authenticator response is refused without a server error', async () => {
  const { user, authenticator } = await signUpWithPasskey();
  const credential = authenticator.getCredential({ rpId: 'scout.example', challenge: '\u0000' });
  const member = fc.constantFrom('clientDataJSON', 'attestationObject', 'authenticatorData');

  await fc.assert(
    fc.asyncProperty(fc.dictionary(member, fc.jsonValue()), async (changes) => {
      const body = { ...credential, response: { ...credential.response, ...changes } };
      assert.equal((await postCredential(server.guest, body)).status, 401);
      assert.equal((await postCredential(user, body)).status, 400);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('the Apple association file lists the app for web credentials', async () => {
  const { body } = await server.guest.get('/.well-known/apple-app-site-association');

  assert.deepEqual(body.webcredentials.apps, ['TEAM123456.com.scanlinescout']);
});

test('the Android asset links grant sign-in credentials to the signed app', async () => {
  const {
    body: [statement],
  } = await server.guest.get('/.well-known/assetlinks.json');

  assert.ok(statement.relation.includes('delegate_permission/common.get_login_creds'));
  assert.deepEqual(statement.target, {
    namespace: 'android_app',
    package_name: 'com.scanlinescout',
    sha256_cert_fingerprints: [FINGERPRINT],
  });
});
