import assert from 'node:assert/strict';
import { createECDH, randomBytes } from 'node:crypto';
import { Agent } from 'node:https';
import { after, before, test } from 'node:test';
import ece from 'http_ece';
import { generateVAPIDKeys } from 'web-push';
import { createWebPushSender } from '../../../server/src/push/webPushSender.js';
import { startLocalGateway } from './localGateway.js';

const NOTIFICATION = { title: 'Title', body: 'Body', url: 'scanlinescout://saved-searches/1' };
const vapidKeys = generateVAPIDKeys();
const settings = {
  publicUrl: 'https://scout.example',
  vapidSubject: 'mailto:operator@scout.example',
  vapidPublicKey: vapidKeys.publicKey,
  vapidPrivateKey: vapidKeys.privateKey,
};
const deviceKeyPair = createECDH('prime256v1');
const keys = {
  p256dh: deviceKeyPair.generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};

let gateway;
before(async () => {
  gateway = await startLocalGateway();
});
after(() => gateway.close());

function sendPush(gatewayStatus = 201) {
  gateway.response = { status: gatewayStatus };
  const sender = createWebPushSender(settings, { agent: new Agent({ ca: gateway.certificate }) });
  const subscription = { endpoint: `https://localhost:${gateway.port}/send/1`, keys };
  return sender.sendPush({ subscription }, NOTIFICATION);
}

test('the device can decrypt the notification', async () => {
  assert.equal(await sendPush(), 'delivered');
  const plaintext = ece.decrypt(gateway.requests.at(-1).body, {
    version: 'aes128gcm',
    privateKey: deviceKeyPair,
    authSecret: keys.auth,
  });
  assert.deepEqual(JSON.parse(plaintext), NOTIFICATION);
});

test('the request identifies the server by its VAPID key', async () => {
  await sendPush();
  assert.ok(gateway.requests.at(-1).headers.authorization.endsWith(`k=${vapidKeys.publicKey}`));
});

test('the request is urgent, so that it wakes a dozing phone', async () => {
  await sendPush();
  assert.equal(gateway.requests.at(-1).headers.urgency, 'high');
});

for (const status of [404, 410]) {
  test(`status ${status} reports the subscription as unregistered`, async () => {
    assert.equal(await sendPush(status), 'unregistered');
  });
}

test('status 503 throws, so that the alert is retried', async () => {
  await assert.rejects(sendPush(503), /status=503/);
});

test('a malformed key is rejected when the sender is created', () => {
  assert.throws(
    () => createWebPushSender({ ...settings, vapidPrivateKey: 'short' }),
    /private key/,
  );
});
