import { createStaffClient, logWork } from "../support/factories.js";
import { getText, openApp } from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT });

/** A new page on which every script fails that the HTML does not name. */
async function openPageWithoutChunks(context) {
  const page = await context.newPage();
  const html = await (await context.request.get("/app/")).text();
  await page.route(
    ({ pathname }) => pathname.endsWith(".js") && !html.includes(pathname),
    (route) => route.abort(),
  );
  return page;
}

function countCompleteFontRequests(page) {
  return page.evaluate(
    () =>
      performance
        .getEntriesByType("resource")
        .filter(({ name }) => /Inter_.*\.ttf$/.test(name)).length,
  );
}

test("a field worker's Home needs only the page's own scripts", async ({
  context,
  worker,
}) => {
  const page = await openPageWithoutChunks(context);

  await openApp(page, worker);

  await expect(getText(page, "My work orders")).toBeVisible();
});

test("a field worker's times follow a new time zone without the script of all zones", async ({
  context,
  admin,
  worker,
  workOrder,
}) => {
  await logWork(worker, workOrder, { start: "2026-01-12T13:00:00.000Z" });
  const page = await openPageWithoutChunks(context);
  await openApp(page, worker, `work-orders/${workOrder.id}`);
  await getText(page, "Jan 12, 2026, 8:00 AM").waitFor();

  await admin.patch(`/organizations/${admin.organization.id}`, {
    timeZone: "Europe/Berlin",
  });
  await page.reload();

  await expect(getText(page, "Jan 12, 2026, 2:00 PM")).toBeVisible();
});

test("a session of release 1 says to reload when the time zone script fails", async ({
  context,
  worker,
}) => {
  const page = await openPageWithoutChunks(context);
  await page.route("**/me", (route) => route.abort());
  await openApp(page, worker);
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem("townkeep:session"));
    delete session.organization.packedTimeZone;
    localStorage.setItem("townkeep:session", JSON.stringify(session));
  });

  await page.reload();

  await expect(getText(page, "reload the page")).toBeVisible();
});

test.describe("with no font in the browser's cache", () => {
  test.use({ needsNewContext: true });

  test("Latin text loads no complete font", async ({ page, worker }) => {
    await openApp(page, worker);
    await getText(page, "No work orders yet").waitFor();
    await page.evaluate(() => document.fonts.ready);

    expect(await countCompleteFontRequests(page)).toBe(0);
  });

  test("a name outside the Latin subset loads its complete font", async ({
    page,
    server,
    admin,
  }) => {
    const worker = await createStaffClient(server, admin, {
      name: "Łucja Żak",
    });

    await openApp(page, worker);

    await expect.poll(() => countCompleteFontRequests(page)).toBe(1);
  });
});
