import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { waitUntil } from '../support/waitUntil.js';
import { getButton, openTab, pressButton, waitForHeading } from './support/controls.js';
import { readOfflineCache } from './support/feed.js';
import { goOffline, restartApp } from './support/phone.js';
import { openPhoneAs, signOut, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let setCount = 0;

const getEmptyHeart = (page, set) => getButton(page, `Add to favorites: ${set.title}`);
const getFilledHeart = (page, set) => getButton(page, `Remove from favorites: ${set.title}`);
const getFavoriteCard = (page, set) =>
  page.getByTestId('favorites-grid').getByTestId('set-card').filter({ hasText: set.title });
const waitForEmptyList = (page) => waitForHeading(page, 'No favorites yet');

async function addSet(overrides) {
  setCount += 1;
  const title = `Sony Trinitron CRT TV (${setCount})`;
  const [id] = await app.server.addListings([{ title, ...overrides }]);
  return { id, title };
}

async function openPhoneWithFavorites(setIds) {
  const user = await app.server.signUp();
  for (const setId of setIds) {
    await user.put(`/favorites/${setId}`);
  }
  const page = await openPhoneAs(app, user);
  await waitUntil(async () => (await listSavedQueryKeys(page)).includes('me/favorites'));
  return { page, user };
}

async function openFavorites(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Favorites');
}

/** Ends the sessions when `urlGlob` is requested, so that no earlier request gets the first 401. */
function endSessionsOnRequest(page, user, urlGlob) {
  const handleRoute = async (route) => {
    await app.server.database.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
    await route.continue();
  };
  return page.route(urlGlob, handleRoute, { times: 1 });
}

async function listSavedQueryKeys(page) {
  const json = await readOfflineCache(page);
  return JSON.parse(json)?.clientState.queries.map(({ queryKey }) => queryKey.join('/')) ?? [];
}

test("acceptance 2: a guest's heart opens Sign-in, and the set is then in Favorites", async () => {
  const set = await addSet();
  const page = await app.openPhone();

  await getEmptyHeart(page, set).click();
  await submitSignIn(page, await app.server.signUp());

  await getFilledHeart(page, set).waitFor();
  await openFavorites(page);
  await getFavoriteCard(page, set).waitFor();
});

test('acceptance 5: an auction that has left the Feed opens from Favorites as "Ended"', async () => {
  const auctionEndsAt = app.getServerTimeAfter(HOUR_MS);
  const set = await addSet({ auctionEndsAt });
  const { page } = await openPhoneWithFavorites([set.id]);
  await app.server.advanceClock(HOUR_MS);
  await app.server.advanceClock(DAY_MS);
  const { items: feedSets } = (await app.server.guest.get('/sets')).body;
  assert.ok(feedSets.every(({ id }) => id !== set.id));

  await openFavorites(page);
  await getFavoriteCard(page, set).getByText(set.title).click();

  await waitForHeading(page, set.title);
  await page
    .getByTestId('set-detail')
    .getByText(/^Ended/)
    .first()
    .waitFor();
});

test('closing Sign-in returns to the Feed with the heart empty', async () => {
  const set = await addSet();
  const page = await app.openPhone();
  await getEmptyHeart(page, set).click();

  await pressButton(page, 'Close');

  await getEmptyHeart(page, set).waitFor();
});

test('emptying a heart removes the set from the list', async () => {
  const set = await addSet();
  const { page } = await openPhoneWithFavorites([set.id]);
  await openFavorites(page);

  await getFilledHeart(page, set).click();

  await waitForEmptyList(page);
});

test('a favorite of a hidden set says that it was removed, and can be dropped', async () => {
  const set = await addSet();
  const { page } = await openPhoneWithFavorites([set.id]);
  const moderator = await app.server.signUpModerator();
  await resolveReport(moderator, await fileReport(moderator, 'set', set.id), 'hide');

  await openFavorites(page);

  await getFavoriteCard(page, { title: 'This set was removed' }).waitFor();
  await getFilledHeart(page, { title: 'Removed set' }).click();
  await waitForEmptyList(page);
});

test('the open list shows a new price within a minute', async () => {
  const set = await addSet();
  const { page } = await openPhoneWithFavorites([set.id]);
  await page.clock.install();
  await restartApp(page);
  await openFavorites(page);
  await getFavoriteCard(page, set).waitFor();
  await page.route('**/favorites?*', (route) => route.abort());
  app.server.marketplaces.ebay.answer.listings.at(-1).priceCents = 4500;
  await app.server.advanceClock(15 * MINUTE_MS);

  await page.clock.fastForward(MINUTE_MS);

  await getFavoriteCard(page, set).getByText('$45').waitFor();
});

test('"Ending soonest" puts an older favorite that is an auction first', async () => {
  const auction = await addSet({ auctionEndsAt: app.getServerTimeAfter(DAY_MS) });
  const { page } = await openPhoneWithFavorites([auction.id, (await addSet()).id]);
  await openFavorites(page);

  await page.getByRole('checkbox', { name: 'Ending soonest' }).click();

  const firstCard = page.getByTestId('favorites-grid').getByTestId('set-card').first();
  await firstCard.getByText(auction.title).waitFor();
});

test('a list of several pages that was never opened works after an offline restart', async () => {
  const oldestSet = await addSet();
  const newerSetIds = await app.server.addListings(Array(PAGE_SIZE).fill({}));
  const { page } = await openPhoneWithFavorites([oldestSet.id, ...newerSetIds]);
  await goOffline(page);
  await restartApp(page);

  await openFavorites(page);

  await waitUntil(async () => {
    await page.getByTestId('favorites-grid').evaluate((grid) => grid.scrollBy(0, 500));
    return getFilledHeart(page, oldestSet).count();
  });
});

test("signing out removes the user's data from the saved cache", async () => {
  const { page } = await openPhoneWithFavorites([(await addSet()).id]);

  await signOut(page);

  await waitUntil(async () =>
    (await listSavedQueryKeys(page)).every((key) => !key.startsWith('me/')),
  );
});

test('signing out empties hearts that were restored from the saved cache', async () => {
  const set = await addSet();
  const { page } = await openPhoneWithFavorites([set.id]);
  await goOffline(page);
  await restartApp(page);
  await getFilledHeart(page, set).waitFor();

  await signOut(page);

  await openTab(page, 'Feed');
  await getEmptyHeart(page, set).waitFor();
});

test('a heart pressed with an ended session is saved after sign-in', async () => {
  const set = await addSet();
  const { page, user } = await openPhoneWithFavorites([]);
  await endSessionsOnRequest(page, user, `**/favorites/${set.id}*`);

  await getEmptyHeart(page, set).click();
  await submitSignIn(page, user);

  await openFavorites(page);
  await getFavoriteCard(page, set).waitFor();
});

test('opening Favorites with an ended session shows the list after sign-in', async () => {
  const set = await addSet();
  const { page, user } = await openPhoneWithFavorites([set.id]);
  await endSessionsOnRequest(page, user, '**/favorites*');

  await openFavorites(page);
  await submitSignIn(page, user);

  await getFavoriteCard(page, set).waitFor();
});

test('closing the Sign-in that Favorites opened returns to Profile as a guest', async () => {
  const { page, user } = await openPhoneWithFavorites([]);
  await endSessionsOnRequest(page, user, '**/favorites*');
  await openFavorites(page);

  await pressButton(page, 'Close');

  await getButton(page, 'Sign in or sign up').waitFor();
});

test("another account that signs in after a 401 gets none of the first one's favorites", async () => {
  const [savedSet, pressedSet] = [await addSet(), await addSet()];
  const { page, user } = await openPhoneWithFavorites([savedSet.id]);
  await endSessionsOnRequest(page, user, `**/favorites/${pressedSet.id}*`);

  await getEmptyHeart(page, pressedSet).click();
  await submitSignIn(page, await app.server.signUp());

  await getEmptyHeart(page, savedSet).waitFor();
  await openFavorites(page);
  await waitForEmptyList(page);
});
