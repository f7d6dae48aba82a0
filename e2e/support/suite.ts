import {
  type Browser,
  type BrowserContextOptions,
  chromium,
} from "playwright-core";
import { afterAll, afterEach, beforeAll, expect } from "vitest";
import { startTestServer } from "../../server/testing/harness";
import { findBrowser } from "./findBrowser.js";

const DISABLED_FEATURES = [
  // Each context would spend a second of processor time on an address bar that nobody sees.
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup",
  // It would also start a renderer that no page uses.
  "SpareRendererForSitePerProcess",
  // Our list replaces Playwright's, which turns off what disturbs automation,
  "AvoidCorsURLLoaderRestartOnRedirect,AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable,HttpsUpgrades,PaintHolding,ThirdPartyStoragePartitioning",
  // and what calls other hosts.
  "AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PreconnectToSearch",
].join(",");

interface OpenOptions extends BrowserContextOptions {
  /** Under /app/, like `checks/1/report`. */
  path?: string;
  /** Starts signed in as this address, with a session of its own. */
  as?: string;
}

/**
 * Call at the top of a test file: one real server and one browser for the file, and fresh browser
 * contexts for each test. A page error or a breach of the content security policy fails the test.
 */
export function browserSuite(
  options?: Parameters<typeof startTestServer>[0],
  start = startTestServer,
) {
  let server: Awaited<ReturnType<typeof startTestServer>>;
  let browser: Browser;
  const faults: string[] = [];

  beforeAll(async () => {
    [server, browser] = await Promise.all([
      start(options),
      chromium.launch({
        executablePath: findBrowser(),
        args: [
          "--disable-gpu",
          "--disable-quic",
          `--disable-features=${DISABLED_FEATURES}`,
          "--use-fake-device-for-media-stream",
        ],
      }),
    ]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.setFaults?.([]);
    expect(faults.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await server?.close();
  });

  async function storageOf(email: string) {
    const { accessToken, refreshToken } = await server.signIn(email);
    const session = { email, tokens: { accessToken, refreshToken } };
    const localStorage = [{ name: "session", value: JSON.stringify(session) }];
    return { cookies: [], origins: [{ origin: server.url, localStorage }] };
  }

  return {
    get server() {
      return server;
    },

    /** The app on a phone-sized page, in a new context: another device. */
    async open({ path = "", as, ...contextOptions }: OpenOptions = {}) {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        reducedMotion: "reduce",
        locale: "en-GB",
        // A worker would store the whole app for each test, and hide its files from `route`.
        serviceWorkers: "block",
        storageState: as ? await storageOf(as) : undefined,
        ...contextOptions,
      });
      context.setDefaultTimeout(20_000);
      context.on("weberror", (failure) => faults.push(String(failure.error())));
      context.on("console", (message) => {
        if (/Content Security Policy/i.test(message.text())) {
          faults.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(`${server.url}/app/${path}`);
      return page;
    },
  };
}
