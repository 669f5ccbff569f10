/**
 * The tests of a worker take turns on one page, because a new browser context has to download,
 * parse and compile the whole app again.
 */
import { BLANK_PATH } from "./actions.js";

/** `options` are the project's `use` options. */
export async function createSharedPage(browser, baseURL, options) {
  const { actionTimeout, locale, serviceWorkers, timezoneId } = options;
  const context = await browser.newContext({
    baseURL,
    locale,
    serviceWorkers,
    timezoneId,
    // Omitted options would be taken from the test that happens to run first.
    hasTouch: false,
    isMobile: false,
    userAgent: undefined,
  });
  context.setDefaultTimeout(actionTimeout);
  return context.newPage();
}

/** Unloads the app, and discards what a test has stored or emulated in `page` and its context. */
export async function resetSharedPage(page) {
  const context = page.context();
  for (const tab of context.pages()) if (tab !== page) await tab.close();
  await page.unrouteAll();
  await context.setOffline(false);
  await page.goto(BLANK_PATH);
  await page.emulateMedia({ media: null });
  await page.mouse.move(-1, -1);
  await context.clearPermissions();

  const session = await context.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin: new URL(page.url()).origin,
    storageTypes: "local_storage,indexeddb",
  });
  await session.send("Page.resetNavigationHistory");
  await session.detach();
}
