import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';

const VIEWPORT = { west: -91, south: 39, east: -84, north: 44 };

let server;
let blocker;
let blockedUser;
let listedSetId;

before(async () => {
  server = await startTestServer();
  [listedSetId] = await server.addListings([{}]);
  [blocker, blockedUser] = await Promise.all([server.signUp(), server.signUp()]);
  await logFind(blockedUser);
  await blocker.put(`/blocks/${blockedUser.id}`);
});
after(() => server.close());

test("a blocked person's find is left out of the blocker's Feed and its count", async () => {
  const { body } = await blocker.get('/sets');
  assert.deepEqual([body.items.map((set) => set.id), body.totalCount], [[listedSetId], 1]);
});

test("a blocked person's find is not counted as a possible match", async () => {
  const { body } = await blocker.get('/sets', { sizeMin: 20 });
  assert.equal(body.unknownCount, 1);
});

test("a blocked person's find is left off the blocker's Map", async () => {
  const { body } = await blocker.get('/map', VIEWPORT);
  assert.deepEqual(
    body.clusters.map(({ count, setId }) => [count, setId]),
    [[1, listedSetId]],
  );
});

test('everyone else still sees the find', async () => {
  for (const client of [server.guest, blockedUser, await server.signUp()]) {
    assert.equal((await client.get('/sets')).body.totalCount, 2);
  }
});
