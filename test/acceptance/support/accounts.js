import { getTextbox, pressButton, waitForHeading } from './controls.js';
import { addVirtualAuthenticator } from './phone.js';
import { openSignIn, submitSignIn } from './signIn.js';

export function waitForGuestProfile(page) {
  return waitForHeading(page, "You're browsing as a guest");
}

export async function submitForm(page, valuesByLabel, submitLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getTextbox(page, label).fill(value);
  }
  await pressButton(page, submitLabel);
}

export async function openSignInOnNewPhone(app) {
  const page = await app.openPhone();
  await addVirtualAuthenticator(page);
  await openSignIn(page);
  return page;
}

export async function openProfileOfNewUser(app) {
  const user = await app.server.signUp();
  const page = await openSignInOnNewPhone(app);
  await submitSignIn(page, user);
  return { page, user };
}

export async function addPasskey(page) {
  await pressButton(page, 'Passkeys');
  await pressButton(page, 'Add a passkey');
  await waitForHeading(page, 'Your passkeys');
}

/** Lets the next `method` request to `path` reach the server, and drops its reply. */
export async function dropNextReply(page, method, path) {
  let isDropped = false;
  await page.route(`**${path}`, async (route) => {
    if (isDropped || route.request().method() !== method) {
      return route.fallback();
    }
    isDropped = true;
    await route.fetch();
    return route.abort();
  });
}
