import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { openTab, signIn, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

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
  const page = await app.openPhone();
  await signIn(page, user);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Saved Searches' }).click();
  return page;
}

async function selectMenuAction(page, actionLabel) {
  await getButton(page, 'Options for Wish list').click();
  await getButton(page, actionLabel).click();
}

async function waitForOnlyCard(page, title) {
  const cards = page.getByTestId('set-card').filter({ visible: true });
  await waitUntil(async () => {
    const texts = await cards.allTextContents();
    return texts.length === 1 && texts[0].includes(title);
  });
}

test('acceptance 9: a saved search sends one push, and a second match within 6 hours sends none', async () => {
  const page = await app.openPhone();
  await signIn(page, await app.server.signUp());
  await page.getByLabel('Search sets').fill('ikegami');
  await getButton(page, 'Filters').click();
  await getButton(page, 'Save search').last().click();
  const deviceRegistration = page.waitForResponse('**/devices');
  await getButton(page, 'Save').click();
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
  await getButton(page, 'Sign in').click();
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
  await page.getByRole('textbox', { name: 'Search words' }).fill('aconda');
  await getButton(page, 'Save changes').click();
  await page.getByTestId('saved-search').getByText('aconda').waitFor();
});

test('a deleted search leaves the list', async () => {
  const { user } = await saveSearch({ query: 'loewe' });
  const page = await openSavedSearches(user);
  await selectMenuAction(page, 'Delete search');
  await getButton(page, 'Delete').click();
  await page.getByRole('heading', { name: 'No saved searches' }).waitFor();
});
