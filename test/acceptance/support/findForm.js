import { createPhoto } from '../../support/photos.js';
import { pickPhotos } from './phone.js';
import { openTab, signIn } from './signIn.js';

export const PORTLAND_POSITION = { latitude: 43.65913, longitude: -70.25684 };
export const WITH_GPS = { permissions: ['geolocation'], geolocation: PORTLAND_POSITION };

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Signs a new user in on a fresh phone. */
export async function openSignedInPhone(app, contextOptions) {
  const user = await app.server.signUp();
  const page = await app.openPhone(contextOptions);
  await signIn(page, user);
  return { page, user };
}

export async function openLogFind(page, title) {
  await getButton(page, 'Log Find').click();
  await getTextbox(page, 'Model or description').fill(title);
}

/** Adds one photo per entry of `widths`. The width identifies the photo on the server. */
export async function addPhotos(page, widths) {
  const buffers = await Promise.all(widths.map((width) => createPhoto({ width })));
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await pickPhotos(getButton(page, 'Choose photos'), files);
  await getButton(page, `Remove photo ${widths.length}`).waitFor();
}

export async function openCollection(page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'My Collection' }).click();
}
