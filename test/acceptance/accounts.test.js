import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryRows } from '../../server/src/database/query.js';
import { extractResetCode } from '../server/accounts/support/resetCodes.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  addPasskey,
  openProfileOfNewUser,
  openSignInOnNewPhone,
  submitForm,
  waitForGuestProfile,
} from './support/accounts.js';
import { getTextbox, openTab, pressButton, waitForHeading } from './support/controls.js';
import { goOffline, goOnline, restartApp } from './support/phone.js';
import { openSignIn, signOut, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

const expireSessions = () => app.server.clock.advanceBy(90 * DAY_MS);

async function countSessions(user) {
  const statement = sql`SELECT FROM sessions WHERE user_id = ${user.id}`;
  return (await queryRows(app.server.database, statement)).length;
}

test('acceptance 11: a new account signs in with its passkey and with its password', async () => {
  const user = { username: 'tube_fan', password: 'aperture grille' };
  const page = await openSignInOnNewPhone(app);
  await pressButton(page, 'Sign up');
  await submitForm(
    page,
    { Email: 'fan@example.com', Username: user.username, Password: user.password },
    'Create account',
  );
  await addPasskey(page);
  await pressButton(page, 'Back');

  await signOut(page);
  await openSignIn(page);
  await pressButton(page, 'Sign in with a passkey');
  await waitForHeading(page, user.username);

  await signOut(page);
  await openSignIn(page);
  await submitSignIn(page, user);
  await waitForHeading(page, user.username);
});

test('a removed passkey is refused with a message', async () => {
  const { page } = await openProfileOfNewUser(app);
  await addPasskey(page);
  await pressButton(page, /^Remove the passkey/);
  await pressButton(page, 'Remove');
  await waitForHeading(page, 'No passkeys yet');
  await pressButton(page, 'Back');
  await signOut(page);

  await openSignIn(page);
  await pressButton(page, 'Sign in with a passkey');

  await page.getByRole('alert').getByText("That passkey didn't work.").waitFor();
});

test('adding a passkey with an expired session completes after sign-in', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  await pressButton(page, 'Passkeys');
  await waitForHeading(page, 'No passkeys yet');
  expireSessions();

  await pressButton(page, 'Add a passkey');
  await submitSignIn(page, user);

  await waitForHeading(page, 'Your passkeys');
});

test('a wrong password is shown inline', async () => {
  const { username } = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);

  await submitForm(page, { 'Email or username': username, Password: 'wrong' }, 'Sign in');

  await page.getByRole('alert').getByText('Incorrect email, username or password.').waitFor();
});

test('a refused sign-in loses its error when the password is edited', async () => {
  const page = await openSignInOnNewPhone(app);
  await submitForm(page, { 'Email or username': 'nobody', Password: 'wrong' }, 'Sign in');
  await page.getByRole('alert').waitFor();

  await getTextbox(page, 'Password').fill('another');

  await page.getByRole('alert').waitFor({ state: 'detached' });
});

test('an unreachable server offers a retry that keeps the form', async () => {
  const { username, password } = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });

  await submitForm(page, { 'Email or username': username, Password: password }, 'Sign in');
  await pressButton(page, 'Try again');

  await waitForHeading(page, username);
});

test('a password reset ends signed in', async () => {
  const { email, username } = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);
  await pressButton(page, 'Forgot password?');
  await submitForm(page, { Email: email }, 'Send code');
  await waitForHeading(page, 'Check your email');
  const code = extractResetCode(app.server.outbox.mail.at(-1).text);

  await submitForm(page, { Code: code, 'New password': 'shadow mask' }, 'Change password');

  await waitForHeading(page, username);
});

test('the session survives a restart without a network', async () => {
  const { page, user } = await openProfileOfNewUser(app);

  await goOffline(page);
  await restartApp(page);

  await openTab(page, 'Profile');
  await waitForHeading(page, user.username);
});

test('a launch with an expired session continues as a guest without a prompt', async () => {
  const { page } = await openProfileOfNewUser(app);
  expireSessions();

  await restartApp(page);

  await openTab(page, 'Profile');
  await waitForGuestProfile(page);
  assert.equal(await getTextbox(page, 'Email or username').count(), 0);
});

test('an offline sign-out ends the server session after a restart and a reconnect', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  const sessionCount = await countSessions(user);
  await goOffline(page);
  await signOut(page);
  await restartApp(page);
  await openTab(page, 'Profile');
  await waitForGuestProfile(page);

  await goOnline(page);

  await waitUntil(async () => (await countSessions(user)) === sessionCount - 1);
});

test('a sign-out request that fails is retried', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  const sessionCount = await countSessions(user);
  await page.route('**/auth/logout', (route) => route.abort(), { times: 1 });

  await signOut(page);

  await waitUntil(async () => (await countSessions(user)) === sessionCount - 1);
});

test('Profile shows a saved home location', async () => {
  const { page } = await openProfileOfNewUser(app);

  await pressButton(page, /^Home location/);
  await submitForm(page, { 'Postal code': '60614' }, 'Save');

  await page.getByRole('button', { name: 'Home location 60614, United States' }).waitFor();
});

test("another account that signs in after a 401 does not get the first one's form", async () => {
  const { page } = await openProfileOfNewUser(app);
  await pressButton(page, /^Home location/);
  await getTextbox(page, 'Postal code').fill('60614');
  expireSessions();
  const otherUser = await app.server.signUp();

  await pressButton(page, 'Save');
  await submitSignIn(page, otherUser);

  await waitForHeading(page, otherUser.username);
  assert.equal((await otherUser.get('/me')).body.homePostalCode, null);
});

test('Profile shows points that were earned since its last visit', async () => {
  const { page, user } = await openProfileOfNewUser(app);
  await openTab(page, 'Feed');
  await app.server.database.query(sql`UPDATE users SET points = 1250 WHERE id = ${user.id}`);

  await openTab(page, 'Profile');

  await page.getByLabel('Points: 1,250').waitFor();
});

test('deleting the account takes a confirmation and leaves a guest', async () => {
  const { page, user } = await openProfileOfNewUser(app);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');

  await waitForGuestProfile(page);
  assert.equal((await user.get('/me')).status, 401);
});
