import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { signUpUser } from '../../support/httpClient.js';
import { spawnEntry, startServerProcess } from '../../support/serverProcess.js';
import { createEmptyDatabase } from '../../support/testDatabase.js';

let testDatabase;
before(async () => {
  testDatabase = await createEmptyDatabase();
});
after(() => testDatabase.drop());

async function startServer(context) {
  const server = await startServerProcess({ DATABASE_URL: testDatabase.url });
  context.after(() => server.stop());
  return server;
}

test('two servers start at once on an empty database', async (context) => {
  const servers = await Promise.all([startServer(context), startServer(context)]);
  for (const server of servers) {
    const { body } = await server.guest.get('/places', { query: 'Portland, ME' });
    assert.equal(body.items.length, 1);
  }
});

test('SIGTERM shuts the server down cleanly', async (context) => {
  const server = await startServer(context);
  const { exitCode, stderr } = await server.stop('SIGTERM');
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
});

test('the log holds no password, token, e-mail address or position', async (context) => {
  const server = await startServer(context);
  const user = await signUpUser(server.url);
  await user.get('/places/nearest', { lat: '41.92291', lng: '-87.64832' });
  const { stdout } = await server.stop();
  assert.match(stdout, /"path":"\/places\/nearest"/);
  for (const secret of [user.password, user.token, user.email, 'lat=']) {
    assert.equal(stdout.includes(secret), false, `log contains ${secret}`);
  }
});

const INVALID_SETTINGS = [
  [{ DATABASE_URL: '' }, /DATABASE_URL is required/],
  [{ PORT: 'http' }, /PORT must be a number/],
  [{ MARKETPLACES: 'craigslist' }, /Unknown marketplace "craigslist"/],
  [{ MARKETPLACES: 'ebay' }, /EBAY_CLIENT_ID/],
];

for (const [environment, expectedMessage] of INVALID_SETTINGS) {
  test(`${JSON.stringify(environment)} stops the start-up with a one-line message`, async () => {
    const { result } = spawnEntry('main.js', [], {
      DATABASE_URL: testDatabase.url,
      ...environment,
    });
    const { exitCode, stderr } = await result;
    assert.equal(exitCode, 1);
    assert.match(stderr, expectedMessage);
    assert.equal(stderr.trim().split('\n').length, 1);
  });
}
