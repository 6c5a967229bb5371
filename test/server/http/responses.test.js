import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer({ frozenAt: '2027-01-08T12:00:00.000Z' });
});
after(() => server.close());

function postRawJson(body) {
  return fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('a response carries the injected clock', async () => {
  const { headers } = await server.guest.get('/health');
  assert.equal(headers.get('x-server-time'), server.clock.now().toISOString());
});

test('an unknown route answers in the error shape', async () => {
  const { body } = await server.guest.get('/unknown');
  assert.deepEqual(body, { error: 'not_found', message: "We couldn't find that page." });
});

test('malformed JSON answers in the error shape', async () => {
  const response = await postRawJson('{"login":');
  assert.deepEqual(await response.json(), {
    error: 'bad_request',
    message: "We couldn't read that request.",
  });
});

test('an oversized body is rejected with 413', async () => {
  const response = await postRawJson(JSON.stringify({ login: 'a'.repeat(70_000) }));
  assert.equal(response.status, 413);
});

test('GET /config lists the label of each marketplace', async () => {
  const { body } = await server.guest.get('/config');
  assert.deepEqual(
    body.marketplaces.map(({ label }) => label),
    ['eBay', 'Reverb', 'GSA Auctions', 'Trash Nothing'],
  );
});

test('the share page links to the set in the app', async () => {
  const [setId] = await server.addListings([{}]);
  const { body } = await server.guest.get(`/s/${setId}`);
  assert.match(body.toString(), new RegExp(`href="scanlinescout://sets/${setId}"`));
});

test('the share page escapes the title', async () => {
  const [setId] = await server.addListings([{ title: 'Sony 20" CRT TV <b>works</b>' }]);
  const { body } = await server.guest.get(`/s/${setId}`);
  assert.match(body.toString(), /<h1>Sony 20&quot; CRT TV &lt;b&gt;works&lt;\/b&gt;<\/h1>/);
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`a request with no body may declare ${contentType}`, async () => {
    const { token } = await server.signUp();

    const response = await fetch(`${server.url}/auth/logout`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
    });

    assert.equal(response.status, 204);
  });
}

test('a response to a signed-in user is not cacheable', async () => {
  const user = await server.signUp();
  const { headers } = await user.get('/me');
  assert.equal(headers.get('cache-control'), 'no-store');
});
