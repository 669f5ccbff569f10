import {
  getButton,
  getText,
  openApp,
  waitUntilReadyOffline,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

const IPHONE_USER_AGENT =
  "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Version/18.0 Mobile/15E148 Safari/604.1";

test.use({ viewport: PHONE_VIEWPORT, hasTouch: true, isMobile: true });

test("signing in asks the browser to keep the app's storage", async ({
  page,
  worker,
}) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => {
      window.wasPersistenceRequested = true;
    };
  });

  await openApp(page, worker);

  await expect
    .poll(() => page.evaluate(() => window.wasPersistenceRequested))
    .toBe(true);
});

test("Home installs the app through the browser's prompt", async ({
  page,
  worker,
}) => {
  await openApp(page, worker);
  await getButton(page, "Show me how").click();
  await page.evaluate(() => {
    const event = new Event("beforeinstallprompt");
    event.prompt = async () => window.dispatchEvent(new Event("appinstalled"));
    window.dispatchEvent(event);
  });

  await getButton(page, "Add Townkeep").click();

  await expect(page.getByText("Add Townkeep to your home screen")).toBeHidden();
});

test.describe("on an iPhone", () => {
  test.use({ userAgent: IPHONE_USER_AGENT });

  test("Settings lists Safari's steps", async ({ page, worker }) => {
    await openApp(page, worker, "settings");

    await page.getByRole("button", { name: "Add to home screen" }).click();

    await expect(getText(page, "Tap Share")).toBeVisible();
  });
});

test("Try again loads a screen whose script failed, once there is a connection", async ({
  context,
  admin,
}) => {
  // Not the page fixture, which fails on the error that React logs for the aborted script.
  const page = await context.newPage();
  await page.route("**/ImportScreen-*.js", (route) => route.abort(), {
    times: 1,
  });
  await openApp(page, admin, "import/assets");
  await expect(
    getText(page, "This screen could not be downloaded"),
  ).toBeVisible();

  await context.setOffline(true);
  await getButton(page, "Try again").click();
  await expect(getText(page, "There is still no connection.")).toBeVisible();
  await context.setOffline(false);
  await getButton(page, "Try again").click();

  await expect(
    page.getByRole("heading", { name: "Import assets" }),
  ).toBeVisible();
});

test.describe("with the service workers", () => {
  test.use({ serviceWorkers: "allow" });

  test("Chromium finds the app installable", async ({ page, context }) => {
    await page.goto("/app/");
    const session = await context.newCDPSession(page);

    const { url, errors } = await session.send("Page.getAppManifest");
    const { installabilityErrors } = await session.send(
      "Page.getInstallabilityErrors",
    );

    expect(url).toMatch(/manifest\.webmanifest$/);
    // Playwright's contexts are private windows.
    expect([
      ...errors,
      ...installabilityErrors.filter(
        ({ errorId }) => errorId !== "in-incognito",
      ),
    ]).toEqual([]);
  });

  test("Home is ready only after an interrupted download of the app has been repeated", async ({
    page,
    context,
    worker,
  }) => {
    // Only the service worker requests this file.
    await context.route("**/lazyScreens-*.js", (route) => route.abort());
    await openApp(page, worker);
    await expect(getText(page, "Saving Townkeep on this device")).toBeVisible();
    await context.unrouteAll();
    await waitUntilReadyOffline(page);

    await context.setOffline(true);
    await page.reload();
    await expect(getText(page, "My work orders")).toBeVisible();
  });

  test("/ and /app open with no signal", async ({ page, context, worker }) => {
    await openApp(page, worker);
    await page.waitForFunction(() =>
      navigator.serviceWorker.controller?.scriptURL.endsWith(
        "/service-worker.js",
      ),
    );
    await context.setOffline(true);

    for (const path of ["/", "/app"]) {
      await page.goto(path);
      await expect(getText(page, "My work orders")).toBeVisible();
    }
  });
});
