import { after, afterEach, before } from 'node:test';
import { startPreview } from '../../../dev/preview/startPreview.js';
import { startTestServer } from '../../support/testServer.js';
import { launchBrowser } from './browser.js';
import { createPhonePage } from './phone.js';

/**
 * Registers the hooks that run the real server, the app's bundle and a browser for one test file.
 * `serverOptions` go to `startTestServer`. An uncaught error in a page fails the test that opened it.
 */
export function setUpTestApp(serverOptions = {}) {
  const pages = [];
  const pageErrors = [];
  let preview;
  let browser;

  const testApp = {
    server: null,

    /** Returns the ISO timestamp `durationMs` ahead of the server's clock. */
    getServerTimeAfter(durationMs) {
      return new Date(testApp.server.clock.now().getTime() + durationMs).toISOString();
    },

    /** Launches a fresh install of the app at `path`. `contextOptions` are Playwright's. */
    async openPhone({ path = '/', ...contextOptions } = {}) {
      const page = await createPhonePage(browser, { baseURL: preview.url, ...contextOptions });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(path);
      return page;
    },
  };

  before(async () => {
    browser = await launchBrowser();
    preview = await startPreview({ getApiUrl: () => testApp.server.url });
    testApp.server = await startTestServer({
      ...serverOptions,
      environment: { PUBLIC_URL: preview.url, ...serverOptions.environment },
    });
  });

  afterEach(async () => {
    await Promise.all(pages.splice(0).map((page) => page.context().close()));
    const [firstError] = pageErrors.splice(0);
    if (firstError) {
      throw new Error(`Uncaught error in the page: ${firstError.stack}`);
    }
  });

  after(async () => {
    await browser?.close();
    await preview?.close();
    await testApp.server?.close();
  });

  return testApp;
}
