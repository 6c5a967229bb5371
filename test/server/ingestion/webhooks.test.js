import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createFixedMarketplace } from '../../support/fixedMarketplace.js';
import { startTestServer } from '../../support/testServer.js';

let server;

async function echoWebhook({ method, query, headers, rawBody }) {
  const body = { method, query, signature: headers['x-signature'], text: rawBody.toString() };
  return { statusCode: 202, body };
}

before(async () => {
  const adapters = [
    { ...createFixedMarketplace('ebay'), handleWebhook: echoWebhook },
    createFixedMarketplace('gsa'),
  ];
  server = await startTestServer({ adapters });
});
after(() => server.close());

function postWebhook(body) {
  return fetch(`${server.url}/webhooks/ebay`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-signature': 'abc' },
    body,
  });
}

test('a challenge reaches the adapter without a session', async () => {
  const { body } = await server.guest.get('/webhooks/ebay', { challenge_code: '123' });
  assert.deepEqual(body, { method: 'GET', query: { challenge_code: '123' }, text: '' });
});

test('a notice reaches the adapter with its headers and its exact body', async () => {
  const text = '{ "spaced" :  1.0 }\n';
  const response = await postWebhook(text);
  assert.deepEqual(await response.json(), { method: 'POST', query: {}, signature: 'abc', text });
});

test("the response has the adapter's status code", async () => {
  assert.equal((await postWebhook('not JSON')).status, 202);
});

test('an oversized notice is refused', async () => {
  assert.equal((await postWebhook('x'.repeat(65 * 1024))).status, 413);
});

for (const name of ['gsa', 'unknown']) {
  test(`"${name}" has no webhook`, async () => {
    assert.equal((await server.guest.get(`/webhooks/${name}`)).status, 404);
  });
}
