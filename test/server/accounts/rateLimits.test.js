import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ACCOUNT_LIMITS, ADDRESS_LIMITS } from '../../../server/src/accounts/rateLimits.js';
import { createRateLimiter } from '../../../server/src/http/rateLimiter.js';
import { startTestServer } from '../../support/testServer.js';
import { postLogin } from './support/postLogin.js';

const server = await startTestServer();
after(() => server.close());

async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index += 1) {
    await call();
  }
}

async function postFromAddress(remoteAddress, url, payload) {
  const response = await server.app.inject({ method: 'POST', url, payload, remoteAddress });
  return response.statusCode;
}

test('failed sign-ins by username also lock the account for its email', async () => {
  const user = await server.signUp();
  await repeatCall(ACCOUNT_LIMITS.signIn.limit, () =>
    postLogin(server, user.username, 'wrong password'),
  );

  const { status } = await postLogin(server, user.email, user.password);

  assert.equal(status, 429);
});

test('an unknown account is limited like an existing one', async () => {
  await repeatCall(ACCOUNT_LIMITS.signIn.limit, () =>
    postLogin(server, 'nobody_here', 'wrong password'),
  );

  const { status } = await postLogin(server, 'nobody_here', 'wrong password');

  assert.equal(status, 429);
});

test('successful sign-ins do not count against the account', async () => {
  const user = await server.signUp();
  await repeatCall(ACCOUNT_LIMITS.signIn.limit, () =>
    postLogin(server, user.username, user.password),
  );

  const { status } = await postLogin(server, user.username, user.password);

  assert.equal(status, 200);
});

test('reset requests for one email are limited', async () => {
  const { email } = await server.signUp();
  const requestReset = () => server.guest.post('/auth/reset', { email });
  await repeatCall(ACCOUNT_LIMITS.codeRequest.limit, requestReset);

  const { status } = await requestReset();

  assert.equal(status, 429);
});

const LIMITED_ROUTES = [
  ['/auth/signup', ADDRESS_LIMITS.signUp],
  ['/auth/login', ADDRESS_LIMITS.signIn],
  ['/auth/reset', ADDRESS_LIMITS.reset],
  ['/auth/passkey/options', ADDRESS_LIMITS.passkey],
];
const VALID_BODY = {
  email: 'shared@example.com',
  username: 'shared',
  login: 'shared',
  password: 'shared address',
  code: '12345678',
};
for (const [url, rule] of LIMITED_ROUTES) {
  test(`${url} allows ${rule.limit} requests per client address`, async () => {
    const rateLimiter = createRateLimiter(server.database);
    await repeatCall(rule.limit - 1, () => rateLimiter.countAttempt(rule, '192.0.2.1'));

    assert.notEqual(await postFromAddress('192.0.2.1', url, VALID_BODY), 429);
    assert.equal(await postFromAddress('192.0.2.1', url, VALID_BODY), 429);
    assert.notEqual(await postFromAddress('192.0.2.2', url, VALID_BODY), 429);
  });
}

async function exhaustAddressLimit(remoteAddress) {
  await repeatCall(ADDRESS_LIMITS.passkey.limit, () =>
    postFromAddress(remoteAddress, '/auth/passkey/options'),
  );
}

test('the addresses of one IPv6 /64 network share a limit', async () => {
  await exhaustAddressLimit('2001:db8:0:1::1');

  assert.equal(await postFromAddress('2001:db8:0:1:a:b:c:d', '/auth/passkey/options'), 429);
  assert.equal(await postFromAddress('2001:db8:0:2::1', '/auth/passkey/options'), 200);
});

test('IPv4-mapped addresses have separate limits', async () => {
  await exhaustAddressLimit('::ffff:198.51.100.1');

  assert.equal(await postFromAddress('::ffff:198.51.100.2', '/auth/passkey/options'), 200);
});
