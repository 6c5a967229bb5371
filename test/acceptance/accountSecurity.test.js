import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { postLogin } from '../server/accounts/support/postLogin.js';
import { readMailedCode, requestResetCode } from '../server/accounts/support/resetCodes.js';
import { fileReport } from '../support/moderation.js';
import {
  addPasskey,
  openProfileOfNewUser,
  openSignInOnNewPhone,
  submitForm,
  waitForGuestProfile,
} from './support/accounts.js';
import { getTextbox, pressButton, waitForHeading } from './support/controls.js';
import { openSignIn, signOut } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const NEW_PASSWORD = 'shadow mask';

const app = setUpTestApp();

const ageSignIn = () => app.server.clock.advanceBy(16 * MINUTE_MS);

async function submitResetWithEarlierCode(page, email) {
  const code = await requestResetCode(app.server, email);
  await pressButton(page, 'Forgot password?');
  await submitForm(page, { Email: email }, 'I already have a code');
  await submitForm(page, { Code: code, 'New password': NEW_PASSWORD }, 'Change password');
}

test('a collector changes their password', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  const passwords = { 'Current password': user.password, 'New password': NEW_PASSWORD };

  await pressButton(page, 'Change password');
  await submitForm(page, passwords, 'Save password');

  await waitForHeading(page, user.username);
  assert.equal((await postLogin(app.server, user.email, NEW_PASSWORD)).status, 200);
});

test('a collector changes their address with the password and a mailed code', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  const email = `new_${user.email}`;
  ageSignIn();

  await pressButton(page, 'Change email');
  await submitForm(page, { 'New email': email }, 'Send code');
  await submitForm(page, { Password: user.password }, 'Confirm');
  await waitForHeading(page, 'Check your email');
  await submitForm(page, { Code: readMailedCode(app.server, email) }, 'Confirm email');

  await page.getByText(email, { exact: true }).waitFor();
});

test('adding a passkey after an old sign-in continues once the password is given', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  ageSignIn();
  await pressButton(page, 'Passkeys');

  await pressButton(page, 'Add a passkey');
  await submitForm(page, { Password: user.password }, 'Confirm');

  await waitForHeading(page, 'Your passkeys');
});

test('a passkey confirms a deletion after an old sign-in', async () => {
  const { page } = await openProfileOfNewUser(app);
  await addPasskey(page);
  await pressButton(page, 'Back');
  ageSignIn();

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Use a passkey');

  await waitForGuestProfile(page);
});

test('cancelling the password prompt keeps the account', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  ageSignIn();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await pressButton(page.getByRole('dialog', { name: "Confirm it's you" }), 'Cancel');

  await page.getByText('Delete account').waitFor();
  assert.equal((await user.get('/me')).status, 200);
});

test('a reset takes a code that was requested earlier', async () => {
  const { email, username } = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);

  await submitResetWithEarlierCode(page, email);

  await waitForHeading(page, username);
});

test('Back from the code returns to the typed address', async () => {
  const page = await openSignInOnNewPhone(app);
  await pressButton(page, 'Forgot password?');
  await submitForm(page, { Email: 'typo@example.com' }, 'Send code');
  await waitForHeading(page, 'Check your email');

  await pressButton(page, 'Back');

  assert.equal(await getTextbox(page, 'Email').inputValue(), 'typo@example.com');
});

test('a reset shows the passkeys for review, then resumes the interrupted action', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  await addPasskey(page);
  await pressButton(page, 'Back');
  await signOut(page);
  await pressButton(page, 'Favorites');

  await submitResetWithEarlierCode(page, user.email);
  await waitForHeading(page, 'Review your passkeys');
  await page.getByText('Not used yet').waitFor();
  await pressButton(page, 'Done');

  await waitForHeading(page, /^Favorites$/);
});

const REMOTE_ENDINGS = {
  'your password was changed': (user) =>
    user.put('/me/password', { password: user.password, newPassword: NEW_PASSWORD }),
  'a moderator banned this account': async (user) => {
    const moderator = await app.server.signUpModerator();
    const report = await fileReport(moderator, 'user', user.id);
    await moderator.post(`/moderation/reports/${report.id}/actions`, { action: 'ban' });
  },
};
for (const [explanation, endSession] of Object.entries(REMOTE_ENDINGS)) {
  test(`an open app says that it was signed out because ${explanation}`, async () => {
    const { page, user } = await openProfileOfNewUser(app);

    await endSession(user);

    await waitForGuestProfile(page);
    await page.getByText(explanation).first().waitFor();
  });
}

test('sign-up links to the terms before the configuration has loaded', async () => {
  const page = await app.openPhone({ path: '/terms' });
  await page.route('**/config', (route) => route.abort());
  await page.goto('/');
  await openSignIn(page);
  await pressButton(page, 'Sign up');

  const [termsPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Terms of use' }).click(),
  ]);

  await waitForHeading(termsPage, 'Terms of use');
});

test('a browser deletes an account without the app', async () => {
  const user = await app.server.signUp();
  const page = await app.openPhone({ path: '/delete-account' });

  await submitForm(page, { "Your account's email": user.email }, 'Email me a code');
  await getTextbox(page, 'Code').waitFor();
  await submitForm(page, { Code: readMailedCode(app.server, user.email) }, 'Delete my account');

  await waitForHeading(page, 'Your account has been deleted');
  assert.equal((await user.get('/me')).status, 401);
});
