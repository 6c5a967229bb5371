import { createPhoto } from '../../support/photos.js';
import { getButton, getTextbox, openTab, pressButton } from './controls.js';
import { pickPhotos } from './phone.js';

export const PORTLAND_POSITION = { latitude: 43.65913, longitude: -70.25684 };
export const WITH_GPS = { permissions: ['geolocation'], geolocation: PORTLAND_POSITION };

export async function openLogFind(page, title) {
  await pressButton(page, 'Log Find');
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

export async function chooseOwnerAction(page, name) {
  await pressButton(page, 'Manage');
  await pressButton(page, name);
}

export function waitForText(scope, text) {
  return scope.getByText(text).filter({ visible: true }).first().waitFor();
}

export function getDraftsBanner(page) {
  return page.getByRole('button', { name: '1 draft on this phone' });
}

/** Saves a new find, and returns its id once Set Detail shows it. */
export async function saveFind(page) {
  await pressButton(page, 'Save find');
  await page.getByTestId('set-summary').waitFor();
  await page.waitForURL('/sets/*');
  return /sets\/(\d+)/.exec(page.url())[1];
}
