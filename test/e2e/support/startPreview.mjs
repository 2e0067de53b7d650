import { launchChromium } from '../../../scripts/lib/launchChromium.mjs';
import { queryRows } from '../../../server/src/database/query.js';
import setUpTemplateDatabase from '../../../server/test/support/globalSetup.js';
import { serveDirectory } from '../../../server/test/support/serveDirectory.js';
import { startTestServer } from '../../../server/test/support/startTestServer.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const ACTION_TIMEOUT_MS = 45_000;

/** Chromium logs every failed request by itself, and each slow frame of its software WebGL. */
const isBrowserLog = (message) =>
  /^Failed to load resource|GPU stall due to ReadPixels/.test(message.text());

/** Starts the real server on its own database, the built browser preview, and Chromium. */
export async function startPreview({ directory = 'dev/dist' } = {}) {
  const dropTemplateDatabase = await setUpTemplateDatabase();
  const server = await startTestServer();
  server.queryRows = (text, values) => queryRows(server.context.pool, text, values);
  const files = await serveDirectory(directory);
  const browser = await launchChromium();

  /** Opens the app on a new phone. `consoleProblems` collects its errors and warnings. */
  async function openPhone({ path = '/', ...contextOptions } = {}) {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      hasTouch: true,
      locale: 'en-GB',
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await context.addInitScript((url) => (window.SECANTLY_API_URL = url), server.url);
    // The preview is a development bundle, so that React's warnings show. It looks for Metro.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    const page = await context.newPage();
    const consoleProblems = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !isBrowserLog(message))
        consoleProblems.push(message.text());
    });
    await page.goto(`${files.url}${path}`);

    // Only the API is cut off: on a phone, the app's own files are always there.
    const dispatchEvent = (name) =>
      page.evaluate((type) => window.dispatchEvent(new Event(type)), name);
    return {
      page,
      consoleProblems,
      async goOffline() {
        await context.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
        await dispatchEvent('offline');
      },
      async goOnline() {
        await context.unrouteAll();
        await dispatchEvent('online');
      },
    };
  }

  return {
    server,
    browser,
    openPhone,
    async stop() {
      await browser.close();
      files.stop();
      await server.stop();
      await dropTemplateDatabase();
    },
  };
}
