import { insertManyWorkOrders } from "../support/bulkRecords.js";
import { createIssue } from "../support/factories.js";
import { createProject } from "../support/projectFactories.js";
import { enterOtherHours } from "../support/timesheetFactories.js";
import {
  getButton,
  getMenuItem,
  getSummary,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, PHONE_VIEWPORT, test } from "./support/fixtures.js";

// A list shows no sign of having finished measuring its rows.
const LIST_SETTLE_DELAY_MS = 1000;

const getRow = (page, number) =>
  page.getByRole("button", { name: `#${number} ` });

test("a scrolled list that has gained rows keeps its position when an order is opened and closed", async ({
  page,
  server,
  admin,
}) => {
  await insertManyWorkOrders(server, admin, 150);
  await openApp(page, admin, "work-orders");
  for (let number = 140; number >= 50; number -= 10) {
    await getRow(page, number).evaluate((element) =>
      element.scrollIntoView({ block: "center" }),
    );
  }
  await insertManyWorkOrders(server, admin, 5);
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange")),
  );
  await page.waitForTimeout(LIST_SETTLE_DELAY_MS);

  await getRow(page, 50).click();
  await getSummary(page).waitFor();
  await page.waitForTimeout(LIST_SETTLE_DELAY_MS);
  await getButton(page, "Back").click();
  await page.waitForTimeout(LIST_SETTLE_DELAY_MS);

  await expect(getRow(page, 50)).toBeInViewport();
});

test("a form that is refused scrolls to its first error", async ({
  page,
  admin,
}) => {
  const issue = await createIssue(admin, {
    lat: null,
    lng: null,
    address: "9 Mill Road",
  });
  await page.setViewportSize(PHONE_VIEWPORT);
  await openApp(page, admin, `inbox/${issue.id}/convert`);
  await expect(getText(page, "Tap the map")).toBeVisible();
  await expect(getText(page, "Tap the map")).not.toBeInViewport();

  await getButton(page, "Create work order").click();

  await expect(getText(page, "Place a pin on the map.")).toBeInViewport();
});

test("the fullest menu fits 1280 × 800", async ({
  page,
  context,
  admin,
  workOrder,
}) => {
  await createProject(admin);
  await enterOtherHours(admin);
  await openApp(page, admin, `work-orders/${workOrder.id}`);
  await expect(getMenuItem(page, /Projects|Timesheets/)).toHaveCount(2);
  await expect(getSummary(page)).toBeVisible();
  await context.setOffline(true);
  await getButton(page, "Start").click();

  for (const title of ["Unsent work", "Home", "Settings", "Sign out"])
    await expect(getMenuItem(page, title)).toBeInViewport({ ratio: 1 });
});
