import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { logFind } from '../support/finds.js';
import { editModel, fileReport, postComment, resolveReport } from '../support/moderation.js';
import { waitUntil } from '../support/waitUntil.js';
import { openTab, pressButton } from './support/controls.js';
import { openPhoneAs } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let user;

beforeEach(async () => {
  user = await app.server.signUp();
});

async function receiveComment() {
  await postComment(await app.server.signUp(), (await logFind(user)).id, 'Which corner?');
}

function waitForInboxTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).waitFor();
}

test('a comment raises the badge, and reading Activity clears it', async () => {
  const page = await openPhoneAs(app, user);
  await waitForInboxTab(page, 'Inbox');
  await receiveComment();
  await waitForInboxTab(page, 'Inbox, 1 unread');

  await openTab(page, 'Inbox');

  await page.getByTestId('activity-row').getByLabel('Unread').waitFor();
  await waitForInboxTab(page, 'Inbox');
});

test("a comment's row opens its set", async () => {
  await receiveComment();
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Inbox');
  await openTab(page, 'Activity');

  await page.getByTestId('activity-row').click();

  await page.getByRole('heading', { name: 'Wood-grain TV on the curb' }).first().waitFor();
});

test("a reverted edit's row opens its model", async () => {
  const { model, revision } = await editModel(user, 'PVM-20M2U', { notes: 'Buy my cables.' });
  const moderator = await app.server.signUpModerator();
  await resolveReport(moderator, await fileReport(moderator, 'revision', revision.id), 'revert');
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Inbox');
  await openTab(page, 'Activity');

  await page.getByText('A moderator reverted your catalog edit').click();

  await page.waitForURL(`**/models/${model.id}`);
});

test('a switch in Profile turns off the pushes of its kind', async () => {
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Profile');
  await pressButton(page, 'Notifications');

  await page.getByRole('switch', { name: 'Price drops on favorites' }).click();

  const readSwitches = async () => (await user.get('/notifications/settings')).body.switches;
  await waitUntil(async () => !(await readSwitches()).price_drop);
  assert.equal((await readSwitches()).message, true);
});

test("a server with no key for the phone's platform says that alerts are in Activity only", async (context) => {
  const { pushSender } = app.server.outbox;
  const { platforms } = pushSender;
  context.after(() => Object.assign(pushSender, { platforms }));
  pushSender.platforms = ['android'];
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Profile');

  await pressButton(page, 'Notifications');

  await page
    .getByText("This server can't notify your phone, so alerts appear in Activity only.")
    .waitFor();
});
