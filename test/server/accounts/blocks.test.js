import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { logFind, logSighting } from '../../support/finds.js';
import { postComment } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

const VIEWPORT = 'west=-180&east=180&south=-80&north=80';

const server = await startTestServer();
after(() => server.close());

const [blocker, blockedUser, otherUser] = await Promise.all([1, 2, 3].map(() => server.signUp()));
const modelId = (await blocker.get('/models')).body.items[0].id;
const { id: sharedSetId } = await logFind(otherUser, { title: 'Zenith console' });
const { id: blockedSetId } = await logFind(blockedUser, { title: 'Curbside portable', modelId });
await postComment(blockedUser, sharedSetId);
await logSighting(blockedUser, sharedSetId, { sighting: 'still_there' });
await blocker.put(`/blocks/${blockedUser.id}`);

// Each list's path, and a text that it holds when it shows the blocked user's content.
const LISTS = {
  'the Feed': ['/sets', 'Curbside portable'],
  'the Map': [`/map?${VIEWPORT}&query=curbside`, `"${blockedSetId}"`],
  "a model's sets": [`/models/${modelId}/sets`, 'Curbside portable'],
  "a set's comments": [`/sets/${sharedSetId}/comments`, blockedUser.username],
  "a set's detail": [`/sets/${sharedSetId}`, blockedUser.username],
  "a set's history": [`/sets/${sharedSetId}/events`, blockedUser.username],
};

for (const [listName, [path, text]] of Object.entries(LISTS)) {
  const isShownTo = async (user) => JSON.stringify((await user.get(path)).body).includes(text);

  test(`${listName} omits a blocked user's content for the blocker only`, async () => {
    assert.deepEqual([await isShownTo(blocker), await isShownTo(otherUser)], [false, true]);
  });
}

test('the list of blocked ids belongs to the blocker', async () => {
  assert.deepEqual((await blocker.get('/blocks/ids')).body.userIds, [blockedUser.id]);
  assert.deepEqual((await blockedUser.get('/blocks/ids')).body.userIds, []);
});
