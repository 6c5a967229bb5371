import assert from 'node:assert/strict';
import { generateKeyPairSync, verify } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createApnsSender } from '../../../server/src/push/apnsSender.js';
import { startLocalGateway } from './localGateway.js';

const DEVICE_TOKEN = 'ab'.repeat(32);
const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let gateway;
let sender;
before(async () => {
  gateway = await startLocalGateway();
  sender = createApnsSender(
    {
      apnsKeyFile: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      apnsKeyId: 'KEY1234567',
      appleTeamId: 'TEAM123456',
      iosBundleId: 'com.scanlinescout',
    },
    { address: `localhost:${gateway.port}`, port: gateway.port, ca: gateway.certificate },
  );
});
after(async () => {
  await sender.close();
  gateway.close();
});

function sendPush(gatewayResponse = { status: 200 }) {
  gateway.response = gatewayResponse;
  return sender.sendPush(
    { token: DEVICE_TOKEN },
    { title: 'Title', body: 'Body', url: 'scanlinescout://saved-searches/1' },
  );
}

test('the request addresses the device and the app', async () => {
  assert.equal(await sendPush(), 'delivered');
  const { path, headers } = gateway.requests.at(-1);
  assert.deepEqual(
    [path, headers['apns-topic']],
    [`/3/device/${DEVICE_TOKEN}`, 'com.scanlinescout'],
  );
});

test('the payload holds the alert and the link', async () => {
  await sendPush();
  assert.deepEqual(JSON.parse(gateway.requests.at(-1).body), {
    aps: { alert: { title: 'Title', body: 'Body' }, sound: 'default' },
    url: 'scanlinescout://saved-searches/1',
  });
});

test('the provider token is signed with the configured key', async () => {
  await sendPush();
  const [, jwt] = gateway.requests.at(-1).headers.authorization.split(' ');
  const [header, claims, signature] = jwt.split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  assert.ok(
    verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url')),
  );
});

test('status 410 reports the token as unregistered', async () => {
  assert.equal(await sendPush({ status: 410, body: { reason: 'Unregistered' } }), 'unregistered');
});

test('status 503 throws, so that the alert is retried', async () => {
  await assert.rejects(
    sendPush({ status: 503, body: { reason: 'ServiceUnavailable' } }),
    /status=503/,
  );
});
