import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMailedCode } from '../server/accounts/support/resetCodes.js';
import {
  dropNextReply,
  openProfileOfNewUser,
  openSignInOnNewPhone,
  submitForm,
  waitForGuestProfile,
} from './support/accounts.js';
import { openTab, pressButton, waitForHeading } from './support/controls.js';
import { WITH_GPS, addPhotos, openLogFind } from './support/findForm.js';
import { goOffline, goOnline, restartApp } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const DRAFT_TITLE = 'Curbside Trinitron';

const app = setUpTestApp();

function hasStoredDraft(page) {
  return page.evaluate((title) => JSON.stringify({ ...localStorage }).includes(title), DRAFT_TITLE);
}

/** Returns the Profile of a new user who has a draft that cannot be uploaded. */
async function openProfileWithDraft() {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await page.route('**/sets', (route) => route.abort());
  await goOffline(page);
  await openLogFind(page, DRAFT_TITLE);
  await addPhotos(page, [600]);
  await pressButton(page, 'Save find');
  await page.getByText('Saved as a draft').first().waitFor();
  await goOnline(page);
  await restartApp(page);
  await openTab(page, 'Profile');
  assert.equal(await hasStoredDraft(page), true);
  return { page, user };
}

test('a sign-up whose reply is lost succeeds on the retry', async () => {
  const page = await openSignInOnNewPhone(app);
  const details = {
    Email: 'lost@example.com',
    Username: 'lost_reply',
    Password: 'aperture grille',
  };
  await pressButton(page, 'Sign up');
  await dropNextReply(page, 'POST', '/auth/signup');

  await submitForm(page, details, 'Create account');
  await pressButton(page, 'Try again');

  await waitForHeading(page, 'lost_reply');
});

test('a reset that loses both replies succeeds with the first code', async () => {
  const { email, username } = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);
  await pressButton(page, 'Forgot password?');
  await dropNextReply(page, 'POST', '/auth/reset');
  await submitForm(page, { Email: email }, 'Send code');
  await page.getByRole('alert').waitFor();
  const code = readMailedCode(app.server, email);
  await pressButton(page, 'Try again');
  await waitForHeading(page, 'Check your email');
  await dropNextReply(page, 'POST', '/auth/reset');

  await submitForm(page, { Code: code, 'New password': 'shadow mask' }, 'Change password');
  await pressButton(page, 'Try again');

  await waitForHeading(page, username);
});

test('a passkey whose reply is lost is added once on the retry', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  await pressButton(page, 'Passkeys');
  await dropNextReply(page, 'POST', '/auth/passkey/verify');
  await pressButton(page, 'Add a passkey');
  await page.getByRole('alert').waitFor();

  await pressButton(page, 'Add a passkey');

  await waitForHeading(page, 'Your passkeys');
  assert.equal((await user.get('/me/passkeys')).body.items.length, 1);
});

test('a deletion whose reply is lost removes the drafts on the retry', async () => {
  const { page } = await openProfileWithDraft();
  // The socket's disconnection would tell the app before the retry does.
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await restartApp(page);
  await openTab(page, 'Profile');
  await dropNextReply(page, 'DELETE', '/me');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');
  await page.getByText("We couldn't reach the server.").last().waitFor();

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await waitForGuestProfile(page);
  assert.equal(await hasStoredDraft(page), false);
});

test('a launch after a deletion elsewhere removes the drafts', async () => {
  const { page, user } = await openProfileWithDraft();
  await page.goto('/terms');
  await user.delete('/me');

  await restartApp(page);

  await page.getByText('Your account has been deleted.').waitFor();
  assert.equal(await hasStoredDraft(page), false);
});
