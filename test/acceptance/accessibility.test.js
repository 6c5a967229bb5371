import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findAccessibilityViolations } from './support/accessibility.js';
import { getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { getSetCard } from './support/feed.js';
import { openFilters, openFiltersWithPostalCode } from './support/filters.js';
import { openPhoneAs, openSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const SET_TITLE = 'Sony PVM-14M2U CRT monitor';
const FIND = { kind: 'bought', title: SET_TITLE, location: { postalCode: '60614', country: 'US' } };
// Maps a row of Profile to the test id of the content that its screen loads.
const PROFILE_LISTS = {
  'My Collection': 'collection-summary',
  'Saved Searches': 'saved-search',
  'Moderation Queue': 'report',
};

const app = setUpTestApp();

/** Waits for the locator `content`, then checks the whole screen that shows it. */
async function assertAccessible(content) {
  await content.first().waitFor();
  assert.deepEqual(await findAccessibilityViolations(content.page()), []);
}

/** Returns a moderator with an entry in each of `PROFILE_LISTS`, and another collector's find. */
async function createModeratorWithContent() {
  const moderator = await app.server.signUpModerator();
  const collector = await app.server.signUp();
  await moderator.post('/sets', FIND);
  await moderator.post('/saved-searches', { name: 'PVMs', filters: {}, alertsOn: false });
  const { body: find } = await collector.post('/sets', FIND);
  await moderator.post('/reports', { targetType: 'set', targetId: find.id, reason: 'Scam' });
  return moderator;
}

for (const colorScheme of ['light', 'dark']) {
  test(`a guest's screens are accessible in the ${colorScheme} theme`, async () => {
    await app.server.addListings([{ title: SET_TITLE }]);
    const page = await app.openPhone({ colorScheme });
    await assertAccessible(getSetCard(page, SET_TITLE));

    await assertAccessible(await openFilters(page));
    await pressButton(page, 'Close');

    await openTab(page, 'Map');
    await assertAccessible(page.getByText(/in this area/));

    await openSignIn(page);
    await assertAccessible(getTextbox(page, 'Email or username'));
    await pressButton(page, 'Close');

    await openTab(page, 'Feed');
    await getSetCard(page, SET_TITLE).first().click();
    await assertAccessible(page.getByText(/^No comments yet/));

    await page.getByRole('button', { name: /TV lines/ }).click();
    await assertAccessible(page.getByTestId('set-row'));
  });

  test(`a moderator's screens are accessible in the ${colorScheme} theme`, async () => {
    const moderator = await createModeratorWithContent();
    const page = await openPhoneAs(app, moderator, { colorScheme });

    await openTab(page, 'Profile');
    await assertAccessible(getButton(page, 'Sign out'));

    for (const [name, testId] of Object.entries(PROFILE_LISTS)) {
      await pressButton(page, name);
      await assertAccessible(page.getByTestId(testId));
      await pressButton(page, 'Back');
    }

    await pressButton(page, 'Log Find');
    await pressButton(page, 'Save find');
    await assertAccessible(page.getByRole('alert'));
    await pressButton(page, 'Back');

    await openTab(page, 'Feed');
    await getSetCard(page, SET_TITLE).first().click();
    await pressButton(page, /^Message /);
    await assertAccessible(page.getByText('Say hello'));
  });
}

test("pressing a switch's label toggles it", async () => {
  const page = await app.openPhone();
  const sheet = await openFiltersWithPostalCode(page, '60614');

  // Forced, because the row's touch target covers the label.
  await sheet.getByText('Ships to me').click({ force: true });

  assert.ok(await sheet.getByRole('switch', { name: 'Ships to me' }).isChecked());
});
