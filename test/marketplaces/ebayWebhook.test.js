import assert from 'node:assert/strict';
import { createHash, generateKeyPairSync, sign } from 'node:crypto';
import { test } from 'node:test';
import { MAX_REQUESTS_PER_WINDOW } from '../../marketplaces/ebay/publicKeys.js';
import { ebayFixture } from './fixtures/ebay.js';
import { createJsonHandler } from './support/localServer.js';
import { startAdapter } from './support/startAdapter.js';

// The notification and the key response are made from the API contract.
const VERIFICATION_TOKEN = 'verification-token-0123456789abcdef';
const NOTIFICATION = {
  metadata: { topic: 'MARKETPLACE_ACCOUNT_DELETION' },
  notification: { data: { username: 'former_seller', userId: 'u1', eiasToken: 'e1' } },
};
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const singleLinePem = publicKey.export({ type: 'spki', format: 'pem' }).replaceAll('\n', '');
const keyHandler = createJsonHandler({ algorithm: 'ECDSA', digest: 'SHA1', key: singleLinePem });

function startWebhook(t, handleRequest = keyHandler, environment = {}) {
  return startAdapter(t, ebayFixture, handleRequest, {
    environment: {
      EBAY_VERIFICATION_TOKEN: VERIFICATION_TOKEN,
      PUBLIC_URL: 'https://scout.example/',
      ...environment,
    },
  });
}

function buildChallengeRequest(query) {
  return { method: 'GET', query, headers: {} };
}

function computeChallengeResponse(challengeCode, endpointUrl) {
  return createHash('sha256')
    .update(`${challengeCode}${VERIFICATION_TOKEN}${endpointUrl}`)
    .digest('hex');
}

function buildSignedRequest(headerOverrides = {}) {
  const rawBody = Buffer.from(JSON.stringify(NOTIFICATION));
  const signature = sign('sha1', rawBody, privateKey).toString('base64');
  const header = btoa(JSON.stringify({ kid: 'key-1', signature, ...headerOverrides }));
  return { method: 'POST', query: {}, headers: { 'x-ebay-signature': header }, rawBody };
}

test('there is no webhook without a verification token', async (t) => {
  const { adapter } = await startAdapter(t, ebayFixture, keyHandler);
  assert.equal(adapter.handleWebhook, undefined);
});

test('the challenge response hashes the code, the token and the endpoint URL', async (t) => {
  const { adapter } = await startWebhook(t);
  const response = await adapter.handleWebhook(buildChallengeRequest({ challenge_code: 'abc' }));
  const challengeResponse = computeChallengeResponse('abc', 'https://scout.example/webhooks/ebay');
  assert.deepEqual(response, { statusCode: 200, body: { challengeResponse } });
});

test('EBAY_WEBHOOK_URL is hashed exactly as given', async (t) => {
  const endpointUrl = 'https://hooks.example/ebay/';
  const { adapter } = await startWebhook(t, keyHandler, { EBAY_WEBHOOK_URL: endpointUrl });
  const { body } = await adapter.handleWebhook(buildChallengeRequest({ challenge_code: 'abc' }));
  assert.equal(body.challengeResponse, computeChallengeResponse('abc', endpointUrl));
});

test('a challenge with no code gets 400', async (t) => {
  const { adapter } = await startWebhook(t);
  assert.equal((await adapter.handleWebhook(buildChallengeRequest({}))).statusCode, 400);
});

test('a signed notification gets 204', async (t) => {
  const { adapter } = await startWebhook(t);
  assert.deepEqual(await adapter.handleWebhook(buildSignedRequest()), { statusCode: 204 });
});

test('a notification signed in compact form and sent indented gets 204', async (t) => {
  const { adapter } = await startWebhook(t);
  const request = { ...buildSignedRequest(), rawBody: JSON.stringify(NOTIFICATION, null, 2) };
  assert.equal((await adapter.handleWebhook(request)).statusCode, 204);
});

test('a public key is fetched once', async (t) => {
  const { adapter, requests } = await startWebhook(t);
  await adapter.handleWebhook(buildSignedRequest());
  await adapter.handleWebhook(buildSignedRequest());
  const paths = requests.map(({ url }) => url.pathname);
  assert.deepEqual(paths, ['/commerce/notification/v1/public_key/key-1']);
});

for (const [description, request] of [
  ['an altered body', { ...buildSignedRequest(), rawBody: '{"metadata":{}}' }],
  ['no body', { ...buildSignedRequest(), rawBody: undefined }],
  ['no signature header', { ...buildSignedRequest(), headers: {} }],
  ['a malformed header', { ...buildSignedRequest(), headers: { 'x-ebay-signature': '%%%' } }],
  ['a malformed signature', buildSignedRequest({ signature: 'AAAA' })],
  ['a path as its key id', buildSignedRequest({ kid: '../key-1' })],
]) {
  test(`a notification with ${description} gets 412`, async (t) => {
    const { adapter } = await startWebhook(t);
    assert.equal((await adapter.handleWebhook(request)).statusCode, 412);
  });
}

test('a notification with an unknown key id gets 412', async (t) => {
  const { adapter } = await startWebhook(t, createJsonHandler({}, 404));
  assert.equal((await adapter.handleWebhook(buildSignedRequest())).statusCode, 412);
});

test('a notification gets 503 while the key endpoint fails', async (t) => {
  const { adapter } = await startWebhook(t, createJsonHandler({}, 500));
  assert.equal((await adapter.handleWebhook(buildSignedRequest())).statusCode, 503);
});

test('unknown key ids cause a bounded number of requests', async (t) => {
  const { adapter, requests } = await startWebhook(t, createJsonHandler({}, 404));
  for (let index = 0; index < 2 * MAX_REQUESTS_PER_WINDOW; index += 1) {
    await adapter.handleWebhook(buildSignedRequest({ kid: `unknown-${index}` }));
  }
  assert.ok(requests.length <= MAX_REQUESTS_PER_WINDOW);
});

test('another HTTP method gets 405', async (t) => {
  const { adapter } = await startWebhook(t);
  const response = await adapter.handleWebhook({ ...buildSignedRequest(), method: 'PUT' });
  assert.equal(response.statusCode, 405);
});
