import assert from 'node:assert/strict';
import { test } from 'node:test';
import { goOffline, restartApp } from './support/phone.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

test('a wide window frames the app at the width of a phone', async () => {
  const page = await app.openPhone({ viewport: { width: 1280, height: 900 } });
  const feedTab = page.frameLocator('iframe').getByRole('tab', { name: 'Feed' });
  assert.equal(await feedTab.evaluate(() => window.innerWidth), 390);
});

test('a tablet window shows the app without a frame', async () => {
  const page = await app.openPhone({ viewport: { width: 820, height: 1180 } });
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  assert.equal(await page.locator('iframe').count(), 0);
});

test('airplane mode cuts the app off from the API', async () => {
  const page = await app.openPhone();
  await goOffline(page);
  await restartApp(page);
  await assert.rejects(
    page.evaluate(() => fetch('/health')),
    /Failed to fetch/,
  );
});

test('the app restarts without a network', async () => {
  const page = await app.openPhone();
  await goOffline(page);
  await restartApp(page);
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  assert.equal(await page.evaluate(() => navigator.onLine), false);
});
