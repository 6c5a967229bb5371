import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { getButton, getTextbox, openTab, pressButton, waitForHeading } from './support/controls.js';
import { openPhoneAs, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

async function saveSearch(filters) {
  const user = await app.server.signUp();
  const { body: search } = await user.post('/saved-searches', {
    name: 'Wish list',
    filters,
    alertsOn: true,
  });
  return { user, search };
}

async function openSavedSearches(user) {
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Saved Searches' }).click();
  return page;
}

async function selectMenuAction(page, actionLabel) {
  await pressButton(page, 'Options for Wish list');
  await pressButton(page, actionLabel);
}

async function waitForOnlyCard(page, title) {
  const cards = page.getByTestId('set-card').filter({ visible: true });
  await waitUntil(async () => {
    const texts = await cards.allTextContents();
    return texts.length === 1 && texts[0].includes(title);
  });
}

test('acceptance 9: a saved search sends one push, and a second match within 6 hours sends none', async () => {
  const page = await openPhoneAs(app, await app.server.signUp());
  await page.getByLabel('Search sets').fill('ikegami');
  await pressButton(page, 'Filters');
  await getButton(page, 'Save search').last().click();
  const deviceRegistration = page.waitForResponse('**/devices');
  await pressButton(page, 'Save');
  await deviceRegistration;

  await app.server.addListings([{ title: 'Ikegami broadcast CRT monitor' }]);
  assert.deepEqual(
    app.server.outbox.pushes.map((push) => push.title),
    ['ikegami: 1 new match'],
  );

  await app.server.addListings([{ title: 'Ikegami 20 inch CRT monitor' }]);
  assert.equal(app.server.outbox.pushes.length, 1);
});

test("an alert's link runs its search in the Feed", async () => {
  await app.server.addListings([{ title: 'Zenith CRT TV' }, {}]);
  const { user, search } = await saveSearch({ query: 'zenith' });
  const page = await app.openPhone({ path: `/saved-searches/${search.id}` });
  await pressButton(page, 'Sign in');
  await submitSignIn(page, user);
  await waitForOnlyCard(page, 'Zenith CRT TV');
});

test('a search with a new match is marked, and opens its results', async () => {
  const { user } = await saveSearch({ brands: ['Toshiba'] });
  await app.server.addListings([{ title: 'Toshiba CRT TV' }, {}]);
  const page = await openSavedSearches(user);
  await page.getByText('1 new', { exact: true }).click();
  await waitForOnlyCard(page, 'Toshiba CRT TV');
});

test('the switch turns the alert off', async () => {
  const { user, search } = await saveSearch({ query: 'loewe' });
  const page = await openSavedSearches(user);
  await page.getByRole('switch', { name: 'Alerts for Wish list' }).click();
  await waitUntil(
    async () => (await user.get(`/saved-searches/${search.id}`)).body.alertsOn === false,
  );
});

test('edited filters show in the list', async () => {
  const { user } = await saveSearch({ query: 'loewe' });
  const page = await openSavedSearches(user);
  await selectMenuAction(page, 'Edit filters');
  await getTextbox(page, 'Search words').fill('aconda');
  await pressButton(page, 'Save changes');
  await page.getByTestId('saved-search').getByText('aconda').waitFor();
});

test('a deleted search leaves the list', async () => {
  const { user } = await saveSearch({ query: 'loewe' });
  const page = await openSavedSearches(user);
  await selectMenuAction(page, 'Delete search');
  await pressButton(page, 'Delete');
  await waitForHeading(page, 'No saved searches');
});

test("opening a match's thumbnail makes it no longer new", async () => {
  const { user } = await saveSearch({ query: 'sanyo' });
  await app.server.addListings([{ title: 'Sanyo CRT TV' }, { title: 'Sanyo tube television' }]);
  const page = await openSavedSearches(user);
  await page.getByText('2 new', { exact: true }).waitFor();

  await pressButton(page, 'Sanyo CRT TV');
  await pressButton(page, 'Back');

  await page.getByText('1 new', { exact: true }).waitFor();
});

test('saving again after a lost reply stores one search, under the last name', async () => {
  const user = await app.server.signUp();
  const page = await openPhoneAs(app, user);
  let hasLostReply = false;
  await page.route('**/saved-searches', async (route) => {
    if (route.request().method() !== 'POST' || hasLostReply) {
      return route.fallback();
    }
    hasLostReply = true;
    await route.fetch();
    return route.abort();
  });
  await pressButton(page, 'Filters');
  await getButton(page, 'Save search').last().click();
  await getTextbox(page, 'Name').fill('Tubes');
  await pressButton(page, 'Save');
  await page.getByText("We couldn't reach the server.").waitFor();

  await getTextbox(page, 'Name').fill('All tubes');
  await pressButton(page, 'Save');

  await page.getByText('Search saved.').waitFor();
  const { items } = (await user.get('/saved-searches')).body;
  assert.deepEqual(
    items.map(({ name }) => name),
    ['All tubes'],
  );
});
