import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

let server;
let user;
before(async () => {
  server = await startTestServer({ environment: { WEB_PUSH_HOSTS: 'gateway.example' } });
  user = await server.signUp();
});
after(() => server.close());

async function registerEndpoint(endpoint) {
  const subscription = { endpoint, keys: { p256dh: 'B'.repeat(87), auth: 'a'.repeat(22) } };
  return (await user.post('/devices', { platform: 'android', subscription })).status;
}

test('an endpoint on a configured gateway is accepted', async () => {
  assert.equal(await registerEndpoint('https://gateway.example/send/1'), 204);
});

for (const endpoint of [
  'https://other.example/send/1',
  'http://gateway.example/send/1',
  'https://gateway.example.other.example/send/1',
  'https://gateway.example@other.example/send/1',
  'https://gateway.example:8443/send/1',
]) {
  test(`the endpoint ${endpoint} is rejected`, async () => {
    assert.equal(await registerEndpoint(endpoint), 400);
  });
}

test('an iOS token must be hexadecimal', async () => {
  const { status } = await user.post('/devices', { platform: 'ios', token: 'not/a/token' });
  assert.equal(status, 400);
});
