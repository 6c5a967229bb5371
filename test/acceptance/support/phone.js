import { ASSET_PREFIX } from '../../../dev/preview/assets.js';

const TIMEOUT_MS = 60_000;
const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  locale: 'en-US',
  timezoneId: 'America/Chicago',
};

/** Opens a blank page with storage of its own. `contextOptions` are Playwright's. */
export async function createPhonePage(browser, contextOptions) {
  const context = await browser.newContext({ ...PHONE_OPTIONS, ...contextOptions });
  context.setDefaultTimeout(TIMEOUT_MS);
  return context.newPage();
}

// An installed app needs no network for its own code, so Node fetches that for the page.
async function serveAppFiles(route) {
  const request = route.request();
  const isAsset = new URL(request.url()).pathname.startsWith(ASSET_PREFIX);
  if (request.resourceType() === 'eventsource' || !(isAsset || request.isNavigationRequest())) {
    return route.fallback();
  }
  const response = await fetch(request.url(), { headers: { accept: request.headers().accept } });
  return route.fulfill({
    status: response.status,
    contentType: response.headers.get('content-type'),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Turns on airplane mode. `restartApp` still works. */
export async function goOffline(page) {
  await page.context().route('**', serveAppFiles);
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
}

/** Kills and relaunches the app: memory is lost and storage is kept. */
export async function restartApp(page) {
  await page.goto(new URL('/', page.url()).href);
}

/** Presses `button` and answers the photo picker with `files`: paths or `{name, mimeType, buffer}`. */
export async function pickPhotos(button, files) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Gives the phone a platform authenticator that approves every passkey prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
