import assert from 'node:assert/strict';
import { SCREEN_CASES } from '../../app/support/screenCases.js';
import { logFind, readSet } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { launchHermesPhone } from './hermesPhone.js';
import { DEVICE_POSITION } from './nativeModules/libraryModules.js';
import { seedScreens } from './seedScreens.js';

const LINKED_SET_NOTES = 'Behind the blue bins';

async function signIn(phone, { username, password }) {
  await phone.press('Profile');
  await phone.press('Sign in or sign up');
  await phone.enterText('Email or username', username);
  await phone.enterText('Password', password);
  await phone.press('Sign in');
  await phone.waitForName('Sign out');
}

/** Returns a navigation stack for each tab and screen that the running app declares. */
async function listScreenStacks(phone) {
  const { routeNames, routes } = await phone.getNavigationState();
  const tabStacks = routes[0].state.routeNames.map((name) => [
    name,
    [{ name: 'Tabs', params: { screen: name } }],
  ]);
  const screenStacks = routeNames.slice(1).map((name) => {
    const [, params = {}] = SCREEN_CASES.find(([caseName]) => caseName === name) ?? [];
    return [name, [{ name: 'Tabs' }, { name, params }]];
  });
  return [...tabStacks, ...screenStacks];
}

/** Runs the app's main paths as subtests of `context`, against a real server. */
export async function runHermesScenarios(context, bundle) {
  const server = await startTestServer({ environment: { PUBLIC_URL: bundle.apiUrl } });
  const phones = [];
  context.after(() => {
    phones.forEach((phone) => phone.close());
    return server.close();
  });
  const user = await seedScreens(server);
  const linkedSet = await logFind(user, { notes: LINKED_SET_NOTES });

  async function launchPhone(initialUrl) {
    const launchedPhone = await launchHermesPhone(bundle, { serverUrl: server.url, initialUrl });
    phones.push(launchedPhone);
    return launchedPhone;
  }

  // A launch takes seconds, so the subtests share one phone.
  const phone = await launchPhone();
  const openFeed = () => phone.resetNavigation([{ name: 'Tabs' }]);

  await context.test('starts on the Feed', () => phone.waitForName('Sony PVM-20L5 monitor'));

  await context.test('signs in', () => signIn(phone, user));

  for (const [name, routes] of await listScreenStacks(phone)) {
    await context.test(`opens ${name}`, async () => {
      await phone.resetNavigation(routes);
      await phone.waitUntilIdle();

      const names = await phone.listNames();
      assert.ok(names.length > 0 && !names.includes('Try again'), names.join(' | '));
    });
  }

  await context.test('logs a find with a photo', async () => {
    const title = 'Zenith console';
    await openFeed();
    await phone.press('Log Find');
    await phone.press('Choose photos');
    await phone.waitForName('Remove photo 1');
    await phone.enterText('Model or description', title);

    await phone.press('Save find');

    const listFinds = async () => (await user.get('/finds')).body.items;
    const { id } = await waitUntil(async () =>
      (await listFinds()).find((set) => set.title === title),
    );
    await phone.waitUntilIdle();
    const { photos, ownFind } = await readSet(user, id);
    assert.deepEqual([photos.length, ownFind.location.lat], [1, DEVICE_POSITION.latitude]);
  });

  await context.test('follows a link while it is open', async () => {
    await openFeed();

    await phone.openLink(`scanlinescout://sets/${linkedSet.id}`);

    await phone.waitForName(LINKED_SET_NOTES);
  });

  await context.test('passes shared text, and no other param, to Log Find', async () => {
    const sharedText =
      'Röhre, 50% off + remote: https://www.facebook.com/marketplace/item/1?a=b&c#d';

    await phone.openLink(`scanlinescout://share?text=${encodeURIComponent(sharedText)}&setId=1`);

    await phone.waitUntilIdle();
    const { name, params } = (await phone.getNavigationState()).routes.at(-1);
    assert.deepEqual([name, params], ['LogFind', { sharedText }]);
  });

  await context.test('follows the link that launched it', async () => {
    const linkedPhone = await launchPhone(`${bundle.apiUrl}/s/${linkedSet.id}`);

    await linkedPhone.waitForName(LINKED_SET_NOTES);
  });
}
