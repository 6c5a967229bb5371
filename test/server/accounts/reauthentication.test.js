import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { startTestServer } from '../../support/testServer.js';
import { openSecondSession } from './support/secondSession.js';
import { createSoftwareAuthenticator } from './support/softwareAuthenticator.js';

const server = await startTestServer();
after(() => server.close());

const GUARDED_ACTIONS = {
  'adding a passkey': (user, body) => user.post('/auth/passkey/options', body),
  'changing the address': (user, body) =>
    user.post('/me/email', { email: `new_${user.email}`, ...body }),
  'deleting the account': (user, body) => user.delete('/me', body),
};

const fetchOptions = async (client) => (await client.post('/auth/passkey/options')).body;
const createAuthenticator = () => createSoftwareAuthenticator(server.services.settings.publicUrl);

/** Returns a user with a passkey, who signed in `ageMinutes` ago. */
async function signUpEarlier(ageMinutes = 16) {
  const user = await server.signUp();
  const authenticator = createAuthenticator();
  await user.post('/auth/passkey/verify', authenticator.createCredential(await fetchOptions(user)));
  server.clock.advanceBy(ageMinutes * MINUTE_MS);
  return { ...user, authenticator };
}

async function postPasskey(user, authenticator) {
  const credential = authenticator.getCredential(await fetchOptions(server.guest));
  return user.post('/me/reauthentication', { credential });
}

for (const [action, sendRequest] of Object.entries(GUARDED_ACTIONS)) {
  test(`${action} needs no password 14 minutes after the sign-in`, async () => {
    assert.ok((await sendRequest(await signUpEarlier(14))).status < 300);
  });

  test(`${action} is refused 16 minutes after the sign-in`, async () => {
    const { status, body } = await sendRequest(await signUpEarlier());

    assert.deepEqual([status, body.error], [403, 'reauthentication_required']);
  });

  test(`${action} accepts the password in its body`, async () => {
    const user = await signUpEarlier();

    assert.ok((await sendRequest(user, { password: user.password })).status < 300);
  });

  test(`${action} refuses a wrong password`, async () => {
    const { body } = await sendRequest(await signUpEarlier(), { password: 'wrong' });

    assert.equal(body.error, 'invalid_password');
  });
}

test('the password renews the sign-in', async () => {
  const user = await signUpEarlier();

  await user.post('/me/reauthentication', { password: user.password });

  assert.equal((await user.delete('/me')).status, 204);
});

test('a passkey renews the sign-in', async () => {
  const user = await signUpEarlier();

  await postPasskey(user, user.authenticator);

  assert.equal((await user.delete('/me')).status, 204);
});

test("another account's passkey does not renew the sign-in", async () => {
  const [user, otherUser] = [await signUpEarlier(), await signUpEarlier()];

  await postPasskey(user, otherUser.authenticator);

  assert.equal((await user.delete('/me')).status, 403);
});

test('a sign-in on another phone does not renew this one', async () => {
  const user = await signUpEarlier();

  await openSecondSession(server, user);

  assert.equal((await user.delete('/me')).status, 403);
});

test('a sign-in challenge does not register a passkey', async () => {
  const user = await signUpEarlier();
  const { challenge, rpId } = await fetchOptions(server.guest);
  const options = { challenge, rp: { id: rpId }, user: { id: 'aGFuZGxl' } };

  const credential = createAuthenticator().createCredential(options);

  assert.equal((await user.post('/auth/passkey/verify', credential)).body.error, 'invalid_passkey');
});
