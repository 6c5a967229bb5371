import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import sql from 'sql-template-tag';
import { MAX_FAVORITE_COUNT } from '../../../server/src/favorites/addFavorite.js';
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
  const [mergedId, survivingId] = await server.addListings([{}, {}]);
  await server.database.query(
    sql`UPDATE sets SET merged_into = ${survivingId} WHERE id = ${mergedId}`,
  );
  return { mergedId, survivingId };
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

test('a hidden set leaves the list', async () => {
  const { user, setIds } = await signUpWithFavorites();

  await server.database.query(sql`UPDATE sets SET hidden_at = now() WHERE id = ${setIds[0]}`);

  assert.deepEqual(await listFavorites(user), []);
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
    WITH new_sets AS (
      INSERT INTO sets (source, title, type, search_tokens, status, listed_at, first_seen_at)
      SELECT 'community', 'CRT TV', 'tv', '', 'owned', now(), now()
      FROM generate_series(1, ${MAX_FAVORITE_COUNT})
      RETURNING id
    )
    INSERT INTO favorites (user_id, set_id, created_at) SELECT ${user.id}, id, now() FROM new_sets`);

  const { body } = await user.put(`/favorites/${setId}`);

  assert.equal(body.error, 'too_many_favorites');
  assert.equal((await listFavoriteIds(user)).length, MAX_FAVORITE_COUNT);
});
