import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const TERMS_URL = 'https://legal.example/terms';

const server = await startTestServer({
  environment: {
    PUBLIC_URL: 'https://scout.example',
    TERMS_URL,
    CONTACT_URL: 'mailto:a@example.com',
  },
});
after(() => server.close());

test('the configuration names the default page where no URL replaces it', async () => {
  const { termsUrl, privacyUrl } = (await server.guest.get('/config')).body;

  assert.deepEqual([termsUrl, privacyUrl], [TERMS_URL, 'https://scout.example/privacy']);
});

test('a replaced page redirects to its URL', async () => {
  const { statusCode, headers } = await server.app.inject('/terms');

  assert.deepEqual([statusCode, headers.location], [302, TERMS_URL]);
});

test("a default page links to the operator's contact address", async () => {
  const { body } = await server.app.inject('/privacy');

  assert.match(body, /<h1>Privacy policy<\/h1>.*href="mailto:a@example.com"/s);
});
