import { HOUR_MS } from "@townkeep/domain/timeSpans.js";
import sharp from "sharp";

import {
  changeStatus,
  createImage,
  createWorkOrder,
  getWorkOrder,
} from "../support/factories.js";
import {
  attachPhoto,
  fillFields,
  getButton,
  getRadio,
  getText,
  getTotalCost,
  openApp,
  waitUntilReadyOffline,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

test.use({ viewport: PHONE_VIEWPORT });

async function openAppAndGoOffline(page, worker) {
  await openApp(page, worker);
  await waitUntilReadyOffline(page);
  await page.context().setOffline(true);
}

async function openLogForm(page) {
  await page.getByRole("button", { name: "#1" }).click();
  await getButton(page.getByRole("main"), "Log work").click();
}

async function logOneHour(page) {
  await openLogForm(page);
  await getButton(page, "Save").click();
  await expect(getTotalCost(page)).toContainText("$30.00");
}

test.describe("with the service worker", () => {
  test.use({ serviceWorkers: "allow" });

  test("an entry with a photo survives an offline reload, syncs, and shows on another device", async ({
    page,
    otherPage,
    context,
    admin,
    worker,
    workOrder,
  }) => {
    await openApp(page, worker);
    await waitUntilReadyOffline(page);
    await context.setOffline(true);
    await page.reload();

    await openLogForm(page);
    await attachPhoto(page);
    await getButton(page, "Save").click();
    const workLog = page.getByRole("list", { name: "Work log" });
    await expect(workLog).toContainText("Pending sync");
    await page.reload();
    await expect(workLog).toContainText("Pending sync");

    await context.setOffline(false);
    await expect(workLog).not.toContainText("Pending sync");
    await openApp(otherPage, admin, `work-orders/${workOrder.id}`);
    await expect(
      getButton(otherPage, "View photo 1").locator("img"),
    ).toHaveJSProperty("naturalWidth", 320);
  });
});

test("a rotated camera photo is upright and 1600 pixels long before it is uploaded", async ({
  page,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  await attachPhoto(
    page,
    createImage({ width: 2000, height: 1000 }).withMetadata({ orientation: 6 }),
  );

  const dataUri = await getButton(page, "View photo 1")
    .locator("img")
    .getAttribute("src");
  expect(
    await sharp(Buffer.from(dataUri.split(",")[1], "base64")).metadata(),
  ).toMatchObject({ width: 800, height: 1600 });
});

test("rejected work shows the server's message and can be moved to another order", async ({
  page,
  context,
  server,
  admin,
  worker,
  workOrder,
}) => {
  const otherOrder = await createWorkOrder(admin, {
    assignees: [worker],
    title: "The right order",
  });
  await openAppAndGoOffline(page, worker);
  server.clock.advance(-2 * HOUR_MS);
  await changeStatus(admin, workOrder, "cancelled");
  server.clock.advance(2 * HOUR_MS);
  await logOneHour(page);
  await context.setOffline(false);

  await getButton(page, "Review").click();
  await expect(page.getByRole("alert")).toContainText(
    "cancelled before this work began",
  );
  await getButton(page, "Move").click();
  await page.getByRole("button", { name: "The right order" }).click();

  await expect(getText(page, "Everything is sent")).toBeVisible();
  expect((await getWorkOrder(admin, otherOrder)).costTotal).toBe(30);
});

test("a problem reported offline reaches the inbox with its photo", async ({
  page,
  context,
  admin,
  worker,
}) => {
  await openAppAndGoOffline(page, worker);
  await getButton(page, "Report").click();
  await getRadio(page, "Lighting").click();
  await fillFields(page, {
    "What is the problem?": "Pole is leaning",
    Address: "4 Elm Avenue",
  });
  await attachPhoto(page);
  await getButton(page, "Save report").click();
  await expect(getText(page, /Offline · 2 unsent · Last synced/)).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(async () => (await admin.get("/issues")).items)
    .toMatchObject([
      { text: "Pole is leaning", photoKeys: [expect.any(String)] },
    ]);
});

test("signing out with unsent work warns first", async ({
  page,
  admin,
  worker,
}) => {
  await createWorkOrder(admin, { assignees: [worker] });
  await openAppAndGoOffline(page, worker);
  await logOneHour(page);
  await getButton(page, "Back").click();
  await getButton(page, "Open menu").click();
  await getButton(page, "Sign out").click();

  await expect(page.getByRole("dialog")).toContainText(
    "1 item has not been sent",
  );
});

test.describe("with an init script", () => {
  test.use({ needsNewContext: true });

  test("work is sent although the connectivity flag says offline", async ({
    page,
    admin,
    worker,
    workOrder,
  }) => {
    await page.addInitScript(() =>
      Object.defineProperty(navigator, "onLine", { value: false }),
    );
    await openApp(page, worker);
    await logOneHour(page);

    await expect
      .poll(async () => (await getWorkOrder(admin, workOrder)).costTotal)
      .toBe(30);
  });
});

test("two tabs share one outbox, and each entry arrives once", async ({
  page,
  context,
  admin,
  worker,
  workOrder,
}) => {
  const secondTab = await context.newPage();
  await openApp(secondTab, worker);
  await waitUntilReadyOffline(secondTab);
  await openAppAndGoOffline(page, worker);
  await logOneHour(secondTab);
  await openLogForm(page);
  await getButton(page, "Save").click();
  await expect(getTotalCost(page)).toContainText("$60.00");
  await context.setOffline(false);

  await expect(getText(page, "Pending sync")).toHaveCount(0);
  await expect(getTotalCost(page)).toContainText("$60.00");
  await expect(getTotalCost(secondTab)).toContainText("$60.00");
  expect((await getWorkOrder(admin, workOrder)).logEntries).toHaveLength(2);
});

test("a chosen photo stays when another chosen file is not an image", async ({
  page,
  worker,
  workOrder,
}) => {
  await openApp(page, worker, `work-orders/${workOrder.id}/log`);
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose photos").click();
  await (
    await chooser
  ).setFiles([
    { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("Cones") },
    {
      name: "photo.jpg",
      mimeType: "image/jpeg",
      buffer: await createImage().jpeg().toBuffer(),
    },
  ]);

  await expect(getText(page, "Could not be read: notes.txt.")).toBeVisible();
  await expect(getButton(page, "View photo 1")).toBeVisible();
});
