import { getButton, getTextbox, openTab, pressButton } from './controls.js';

/** Submits the Sign-in screen, which must be open, and waits until it has closed. */
export async function submitSignIn(page, { username, password }) {
  const loginField = getTextbox(page, 'Email or username');
  await loginField.fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
  await loginField.waitFor({ state: 'detached' });
}

/** Opens Sign-in from the Profile tab. The tab bar must be visible. */
export async function openSignIn(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign in or sign up');
}

/** Signs `user`, a result of `server.signUp()`, in through the app and returns to the Feed. */
export async function signIn(page, user) {
  await openSignIn(page);
  await submitSignIn(page, user);
  await openTab(page, 'Feed');
}

/** Signs out and stays on the Profile tab. The tab bar must be visible. */
export async function signOut(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await getButton(page, 'Sign in or sign up').waitFor();
}

/** Opens a fresh install of the app and signs `user` in. */
export async function openPhoneAs(app, user, contextOptions) {
  const page = await app.openPhone(contextOptions);
  await signIn(page, user);
  return page;
}

/** Creates an account, and returns `{page, user}` with that user signed in. */
export async function openSignedInPhone(app, contextOptions) {
  const user = await app.server.signUp();
  return { page: await openPhoneAs(app, user, contextOptions), user };
}
