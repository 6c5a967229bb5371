import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { io } from 'socket.io-client';
import { dropDatabase, getDatabaseUrl } from '../../dev/databases.js';
import { STAND_IN_NAMES } from '../../dev/standInMarketplace.js';
import { buildListing } from '../support/fixedMarketplace.js';
import { signUpUser } from '../support/httpClient.js';
import { sendMessage } from '../support/messaging.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { spawnDevProcess, startDevProcess } from './devProcess.js';

describe('npm run dev on a missing database', () => {
  const databaseName = `scanline_scout_test_${randomBytes(6).toString('hex')}`;
  const environment = { DATABASE_URL: getDatabaseUrl(databaseName) };
  let dev;

  async function listSets(filters) {
    return (await dev.api.get('/sets', filters)).body.items;
  }

  before(async () => {
    environment.MEDIA_DIR = await mkdtemp(path.join(tmpdir(), 'scanline-scout-media-'));
    dev = await startDevProcess(environment);
  });

  after(async () => {
    await dev?.stop();
    await dropDatabase(databaseName);
    await rm(environment.MEDIA_DIR, { recursive: true, force: true });
  });

  test('the Feed has listings from every marketplace', async () => {
    for (const name of STAND_IN_NAMES) {
      assert.ok((await listSets({ marketplaces: name })).length >= 15, name);
    }
  });

  test('the Feed has sets of every type', async () => {
    for (const type of SET_TYPES) {
      assert.notEqual((await listSets({ types: type })).length, 0, type);
    }
  });

  test("a listing's photo is served", async () => {
    const [set] = await listSets({ source: 'marketplace' });
    const photo = await (await fetch(set.thumbnailUrl)).blob();
    assert.equal(photo.type, 'image/jpeg');
  });

  test('the printed logins are two collectors and a moderator', async () => {
    const roles = [];
    for (const [, login, password] of dev.getOutput().matchAll(/^ {2}(\w+) +(\S+) +\(/gm)) {
      roles.push((await dev.api.post('/auth/login', { login, password })).body.user.role);
    }
    assert.deepEqual(roles, ['user', 'user', 'moderator']);
  });

  test('mail in the outbox is also printed', async () => {
    const { email } = await signUpUser(dev.previewUrl);
    await dev.api.post('/auth/reset', { email });
    const mail = await waitUntil(async () => (await dev.api.get('/dev/outbox')).body.mail[0]);
    await waitUntil(() => dev.getOutput().includes(mail.text));
    assert.ok(dev.getOutput().includes(`Mail to ${email}: ${mail.subject}`));
  });

  test('a push is in the outbox after a clock step of zero minutes', async () => {
    const [sender, recipient] = [
      await signUpUser(dev.previewUrl),
      await signUpUser(dev.previewUrl),
    ];
    await recipient.post('/devices', { platform: 'ios', token: 'a1'.repeat(32) });
    await sendMessage(dev.previewUrl, { sender, recipient, body: 'Which corner?' });
    await dev.api.post('/dev/clock', { minutes: 0 });
    const { pushes } = (await dev.api.get('/dev/outbox')).body;
    assert.deepEqual(
      pushes.map(({ body }) => body),
      ['Which corner?'],
    );
  });

  test('the preview proxies the WebSocket', { timeout: 60_000 }, async (context) => {
    const { token } = await signUpUser(dev.previewUrl);
    const socket = io(dev.previewUrl, { transports: ['websocket'], auth: { token } });
    context.after(() => socket.close());
    await once(socket, 'connect');
    assert.equal(socket.connected, true);
  });

  test('the clock cannot move backward', async () => {
    assert.equal((await dev.api.post('/dev/clock', { minutes: -1 })).status, 400);
  });

  test('an unknown marketplace is refused', async () => {
    assert.equal((await dev.api.put('/dev/marketplaces/other', { listings: [] })).status, 404);
  });

  test('a port in use is reported with the variable to set', async () => {
    const second = spawnDevProcess({ ...environment, PREVIEW_PORT: new URL(dev.previewUrl).port });
    assert.equal(await second.exitCode, 1);
    assert.match(second.getOutput(), /Set PREVIEW_PORT to a free port/);
  });

  describe('after a restart', () => {
    const listing = buildListing({ title: 'Barco CVM 3051 CRT monitor' });
    let movedTime;
    let exitCode;
    let findCount;

    before(async () => {
      movedTime = (await dev.api.post('/dev/clock', { minutes: 31 * 24 * 60 })).body.now;
      await dev.api.put('/dev/marketplaces/gsa', { listings: [listing] });
      findCount = (await listSets({ source: 'community' })).length;
      exitCode = await dev.stop();
      dev = await startDevProcess(environment);
    });

    test('the first process has exited cleanly', () => {
      assert.equal(exitCode, 0);
    });

    test('the clock is still moved', async () => {
      const { headers } = await dev.api.get('/health');
      assert.ok(headers.get('x-server-time') >= movedTime);
    });

    test('a stand-in still returns what it was given', async () => {
      await dev.api.post('/dev/clock', { minutes: 15 });
      const [set] = await listSets({ query: 'barco' });
      assert.equal(set.externalId, listing.externalId);
    });

    test('the Feed opens on live listings a month later', async () => {
      const statuses = (await listSets({ marketplaces: 'ebay' })).map((set) => set.status);
      assert.deepEqual(statuses, Array(30).fill('active'));
    });

    test('the finds are not seeded again', async () => {
      assert.equal((await listSets({ source: 'community' })).length, findCount);
    });
  });
});

test('npm run dev refuses a database with accounts that it did not create', async (context) => {
  const server = await startTestServer();
  context.after(server.close);
  await server.signUp();

  const dev = spawnDevProcess({ DATABASE_URL: server.services.settings.databaseUrl });

  assert.equal(await dev.exitCode, 1);
  assert.match(dev.getOutput(), /holds accounts that `npm run dev` did not create/);
  assert.equal((await server.database.query('SELECT FROM users')).rowCount, 1);
});
