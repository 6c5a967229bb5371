import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import { ACCOUNT_LIMITS } from '../../server/src/accounts/rateLimits.js';
import { createJsonHandler } from '../marketplaces/support/localServer.js';
import { buildFind, listLoggedSetIds } from '../support/finds.js';
import { createHttpClient, signUpUser } from '../support/httpClient.js';
import { connectClient, sendMessage } from '../support/messaging.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { uploadPhoto } from '../support/photos.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './support/deployment.js';
import { LOT_PAGE, startMarketplace, waitForIngestion } from './support/marketplace.js';

const MESSAGE_BODIES = {
  'a message': 'Still available?',
  // Three bytes a character, against NOTIFY's limit of 8000 bytes.
  'the largest message': '管'.repeat(MAX_BODY_LENGTH),
};

test('with two servers on one database', async (context) => {
  const deployment = await createDeployment(context);
  const marketplace = await startMarketplace(context, createJsonHandler(LOT_PAGE));
  const servers = await Promise.all([
    deployment.startServer(marketplace.environment),
    deployment.startServer(marketplace.environment),
  ]);
  const [firstServer, secondServer] = servers;

  for (const [description, body] of Object.entries(MESSAGE_BODIES)) {
    await context.test(`${description} sent through one arrives through the other`, async () => {
      const sender = await signUpUser(firstServer.url);
      const recipient = await signUpUser(secondServer.url);
      const client = await connectClient(secondServer.url, recipient.token);

      const message = await sendMessage(firstServer.url, { sender, recipient, body });

      await waitUntil(() => client.listEvents('message:new').length > 0);
      assert.deepEqual(client.listEvents('message:new'), [message]);
    });
  }

  await context.test('a ban through one closes the sockets on the other', async () => {
    const moderator = await deployment.signUpModerator(firstServer);
    const user = await signUpUser(secondServer.url);
    const { socket } = await connectClient(secondServer.url, user.token);

    await resolveReport(moderator, await fileReport(moderator, 'user', user.id), 'ban');

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  await context.test('a sign-out through one closes the socket on the other', async () => {
    const user = await signUpUser(firstServer.url);
    const { socket } = await connectClient(secondServer.url, user.token);

    await user.post('/auth/logout');

    assert.ok(await waitUntil(() => socket.disconnected));
  });

  await context.test('attempts through one count toward the rate limit of the other', async () => {
    const { username } = await signUpUser(firstServer.url);
    const credentials = { login: username, password: 'wrong password' };
    for (let attempt = 0; attempt < ACCOUNT_LIMITS.signIn.limit; attempt += 1) {
      await firstServer.guest.post('/auth/login', credentials);
    }

    assert.equal((await secondServer.guest.post('/auth/login', credentials)).status, 429);
  });

  await context.test('a photo uploaded through one is served by the other', async () => {
    const key = await uploadPhoto(await signUpUser(firstServer.url));

    assert.equal((await secondServer.guest.get(`/media/${key}`)).status, 200);
  });

  await context.test('a find submitted to both at once is stored once', async () => {
    const user = await signUpUser(firstServer.url);
    const find = buildFind();

    await Promise.all(
      servers.map(({ url }) => createHttpClient(url, user.token).post('/sets', find)),
    );

    assert.equal((await listLoggedSetIds(deployment, user)).length, 1);
  });

  await context.test('a marketplace is fetched once per slot', async () => {
    await waitForIngestion(deployment.database);
    await Promise.all(servers.map((server) => server.stop()));

    const { rowCount: slotCount } = await deployment.database.query(
      'SELECT DISTINCT slot_start FROM ingestion_runs',
    );
    assert.ok(marketplace.requests.length <= slotCount);
  });
});
