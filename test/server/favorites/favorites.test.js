import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import sql from 'sql-template-tag';
import { MAX_FAVORITE_COUNT } from '../../../server/src/favorites/addFavorite.js';
import { logFind } from '../../support/finds.js';
import { mergeSets } from '../../support/merges.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer({ frozenAt: '2027-03-01T12:00:00Z' });
after(() => server.close());

const getIds = (sets) => sets.map(({ id }) => id);
const listFavorites = async (user, query) => (await user.get('/favorites', query)).body.items;
const listFavoriteIds = async (user) => (await user.get('/favorites/ids')).body.items;

/** Signs up a user and favorites a new listing per entry of `listingOverrides`. */
async function signUpWithFavorites(listingOverrides = [{}]) {
  const user = await server.signUp();
  const setIds = await server.addListings(listingOverrides);
  for (const setId of setIds) {
    await user.put(`/favorites/${setId}`);
  }
  return { user, setIds };
}

async function addMergedSets() {
  return mergeSets(server, await server.addListings([{}, {}]));
}

test('adding a favorite answers with the set as the list shows it', async () => {
  const user = await server.signUp();
  const [setId] = await server.addListings([{}]);

  const { body } = await user.put(`/favorites/${setId}`);

  assert.equal(body.id, setId);
  assert.deepEqual(await listFavorites(user), [body]);
});

test('the list starts with the newest favorite', async () => {
  const user = await server.signUp();
  const [firstId, secondId] = await server.addListings([{}, {}]);

  await user.put(`/favorites/${secondId}`);
  server.clock.advanceBy(HOUR_MS);
  await user.put(`/favorites/${firstId}`);

  assert.deepEqual(getIds(await listFavorites(user)), [firstId, secondId]);
});

test('adding a favorite again changes nothing', async () => {
  const { user, setIds } = await signUpWithFavorites();
  const expectedSets = await listFavorites(user);
  server.clock.advanceBy(HOUR_MS);

  await user.put(`/favorites/${setIds[0]}`);

  assert.deepEqual(await listFavorites(user), expectedSets);
});

test("removing a favorite leaves other users' favorites of that set", async () => {
  const { user, setIds } = await signUpWithFavorites();
  const otherUser = await server.signUp();
  await otherUser.put(`/favorites/${setIds[0]}`);

  await user.delete(`/favorites/${setIds[0]}`);

  assert.deepEqual(await listFavoriteIds(user), []);
  assert.deepEqual(await listFavoriteIds(otherUser), setIds);
});

test("the list has none of another user's favorites", async () => {
  await signUpWithFavorites();

  assert.deepEqual(await listFavorites(await server.signUp()), []);
});

test('adding an unknown set is a 404', async () => {
  const user = await server.signUp();

  assert.equal((await user.put('/favorites/999999999')).status, 404);
});

test('removing an unknown set succeeds', async () => {
  const user = await server.signUp();

  assert.equal((await user.delete('/favorites/999999999')).status, 204);
});

test('an ended auction stays in the list after it has left the Feed', async () => {
  const auctionEndsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const { user, setIds } = await signUpWithFavorites([{ auctionEndsAt }]);

  await server.advanceClock(2 * DAY_MS);

  const [set] = await listFavorites(user);
  assert.deepEqual([set.id, set.status], [setIds[0], 'ended']);
});

const REMOVALS = {
  async hidden(find) {
    const moderator = await server.signUpModerator();
    await resolveReport(moderator, await fileReport(moderator, 'set', find.id), 'hide');
  },
  'made private': (find, owner) => owner.put(`/collection/${find.id}`, { isPrivate: true }),
  deleted: (find, owner) => owner.delete(`/sets/${find.id}`),
  async 'deleted after another person bought it'(find, owner) {
    await (await server.signUp()).put(`/collection/${find.id}`, { isPrivate: true });
    await owner.delete(`/sets/${find.id}`);
  },
};

async function favoriteBoughtFind() {
  const [user, owner] = [await server.signUp(), await server.signUp()];
  const find = await logFind(owner, { kind: 'bought' });
  const { favoritedAt } = (await user.put(`/favorites/${find.id}`)).body;
  return { user, owner, find, favoritedAt };
}

for (const [name, removeSet] of Object.entries(REMOVALS)) {
  test(`a favorite of a set that was ${name} says only that it was removed`, async () => {
    const { user, owner, find, favoritedAt } = await favoriteBoughtFind();

    await removeSet(find, owner);

    assert.deepEqual(await listFavorites(user, { postalCode: '60614' }), [
      {
        id: find.id,
        favoritedAt,
        isRemoved: true,
        status: 'hidden',
        title: 'Removed set',
        photos: [],
      },
    ]);
  });

  test(`a favorite of a set that was ${name} can be dropped, and not added again`, async () => {
    const { user, owner, find } = await favoriteBoughtFind();
    await removeSet(find, owner);

    await user.delete(`/favorites/${find.id}`);

    assert.equal((await user.put(`/favorites/${find.id}`)).status, 404);
    assert.deepEqual(await listFavoriteIds(user), []);
  });
}

test('a favorite reads in full once its set is public again', async () => {
  const { user, owner, find } = await favoriteBoughtFind();
  await owner.put(`/collection/${find.id}`, { isPrivate: true });

  await owner.put(`/collection/${find.id}`, { isPrivate: false });

  assert.equal((await listFavorites(user))[0].title, find.title);
});

test('favorites of two merged sets show as one', async () => {
  const { user, setIds } = await signUpWithFavorites([{}, {}]);

  const { survivingId } = await mergeSets(server, setIds);

  assert.deepEqual(getIds(await listFavorites(user)), [survivingId]);
});

test('removing a merged favorite removes it from both sets', async () => {
  const { user, setIds } = await signUpWithFavorites([{}, {}]);
  const { survivingId, undoMerge } = await mergeSets(server, setIds);

  await user.delete(`/favorites/${survivingId}`);
  await undoMerge();

  assert.deepEqual(await listFavoriteIds(user), []);
});

test('undoing a merge returns each favorite to its set, also one that was added again', async () => {
  const [first, second] = [await signUpWithFavorites(), await signUpWithFavorites()];
  const { survivingId, undoMerge } = await mergeSets(server, [...first.setIds, ...second.setIds]);
  await Promise.all([first, second].map(({ user }) => user.put(`/favorites/${survivingId}`)));

  await undoMerge();

  assert.deepEqual(await listFavoriteIds(first.user), first.setIds);
  assert.deepEqual(await listFavoriteIds(second.user), second.setIds);
});

test('a favorite of a merged find follows the set after that find is deleted', async () => {
  const [listingSetId] = await server.addListings([{}]);
  const { user, owner, find } = await favoriteBoughtFind();
  const { survivingId } = await mergeSets(server, [find.id, listingSetId]);

  await owner.delete(`/sets/${survivingId}`);

  const [set] = await listFavorites(user);
  assert.deepEqual([set.id, set.status], [survivingId, 'active']);
});

test('sort=ending pages through live auctions by their end, then the rest', async () => {
  const getEnd = (hours) =>
    new Date(server.clock.now().getTime() + hours * HOUR_MS + 1).toISOString();
  const auctions = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => ({
    auctionEndsAt: getEnd(index + 1),
  }));
  const { user, setIds } = await signUpWithFavorites([...auctions, {}]);
  server.clock.advanceBy(HOUR_MS);

  const firstPage = (await user.get('/favorites', { sort: 'ending' })).body;
  const remainingSets = await listFavorites(user, { sort: 'ending', page: firstPage.nextPage });

  const [endedId, ...otherIds] = setIds;
  assert.deepEqual(getIds([...firstPage.items, ...remainingSets]), [...otherIds, endedId]);
});

test('adding a merged set favorites the surviving set', async () => {
  const user = await server.signUp();
  const { mergedId, survivingId } = await addMergedSets();

  await user.put(`/favorites/${mergedId}`);

  assert.deepEqual(await listFavoriteIds(user), [survivingId]);
});

test('removing a merged set removes the surviving set', async () => {
  const user = await server.signUp();
  const { mergedId, survivingId } = await addMergedSets();
  await user.put(`/favorites/${survivingId}`);

  await user.delete(`/favorites/${mergedId}`);

  assert.deepEqual(await listFavoriteIds(user), []);
});

test('a postal code adds distances to the list and filters nothing out', async () => {
  const { user } = await signUpWithFavorites();

  const [set] = await listFavorites(user, { postalCode: '10001' });

  assert.ok(set.distanceMi > 700 && set.distanceMi < 730, `distanceMi is ${set.distanceMi}`);
});

test('paging returns each favorite once when all have the same time', async () => {
  const { user, setIds } = await signUpWithFavorites(Array(PAGE_SIZE + 2).fill({}));

  const firstPage = (await user.get('/favorites')).body;
  const remainingSets = await listFavorites(user, { page: firstPage.nextPage });

  assert.deepEqual(getIds([...firstPage.items, ...remainingSets]).sort(), setIds.sort());
});

test('a favorite past the limit is refused', async () => {
  const user = await server.signUp();
  const [setId] = await server.addListings([{}]);
  await server.database.query(sql`
    INSERT INTO favorites (user_id, set_id, created_at)
    SELECT ${user.id}, 1000000 + index, now() FROM generate_series(1, ${MAX_FAVORITE_COUNT}) AS index`);

  const { body } = await user.put(`/favorites/${setId}`);

  assert.equal(body.error, 'too_many_favorites');
  assert.equal((await listFavoriteIds(user)).length, MAX_FAVORITE_COUNT);
});
