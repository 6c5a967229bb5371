/** Submits the Sign-in screen, which must be open, and waits until it has closed. */
export async function submitSignIn(page, { username, password }) {
  const loginField = page.getByRole('textbox', { name: 'Email or username' });
  await loginField.fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await loginField.waitFor({ state: 'detached' });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Opens Sign-in from the Profile tab. The tab bar must be visible. */
export async function openSignIn(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign in or sign up' }).click();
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
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in or sign up' }).waitFor();
}
