import countBy from "lodash/countBy.js";
import times from "lodash/times.js";

import { createCrew } from "../support/dispatchFactories.js";
import { createIssue, createWorkOrder } from "../support/factories.js";
import {
  clickInDialog,
  getButton,
  getCheckbox,
  getMenuItem,
  getRadio,
  getText,
  openApp,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const MAX_CLICK_COUNT = 45;
const BATCHES = [
  { crewName: "Road crew", text: "Pothole", reportCount: 9 },
  { crewName: "Lighting crew", text: "Lamp out", reportCount: 7 },
  { crewName: "Parks crew", text: "Branch down", reportCount: 5 },
  { crewName: "Drain crew", text: "Blocked drain", reportCount: 4 },
];

const listReportTexts = ({ text, reportCount }) =>
  times(reportCount, (index) => `${text} at number ${index + 1}`);

test("25 reports, ticked one by one, reach four crews in at most 45 clicks", async ({
  page,
  admin,
}) => {
  await admin.post("/work-types/starter-list");
  for (const batch of BATCHES) {
    const member = await admin.post("/members", {
      name: `Lead of ${batch.reportCount}`,
    });
    await createCrew(admin, [{ member }], { name: batch.crewName });
    for (const text of listReportTexts(batch))
      await createIssue(admin, { category: "Call", text });
  }
  await page.setViewportSize({ width: 1280, height: 1600 });
  await openApp(page, admin, "home");
  await page.evaluate(() => {
    globalThis.clickCount = 0;
    addEventListener("pointerdown", () => (globalThis.clickCount += 1), true);
  });

  await getMenuItem(page, "Inbox").click();
  for (const [index, batch] of BATCHES.entries()) {
    for (const text of listReportTexts(batch))
      await getCheckbox(page, text).click();
    await getButton(page, "Convert").click();
    await getCheckbox(page, batch.crewName).click();
    if (index === 0) await getRadio(page, "Tomorrow").click();
    await clickInDialog(page, "Create work orders");
    await expect(getCheckbox(page, batch.text)).toHaveCount(0);
  }

  const clickCount = await page.evaluate(() => globalThis.clickCount);
  expect(clickCount).toBeGreaterThan(25);
  expect(clickCount).toBeLessThanOrEqual(MAX_CLICK_COUNT);
  const { items } = await admin.get("/work-orders");
  expect(
    countBy(
      items,
      (order) => `${order.assignees[0].name}: ${order.workTypeName}`,
    ),
  ).toEqual({
    "Lead of 9: Pothole patching": 9,
    "Lead of 7: Streetlight repair": 7,
    "Lead of 5: Tree work": 5,
    "Lead of 4: Catch basin cleaning": 4,
  });
  expect(Object.values(countBy(items, "dueDate"))).toEqual([25]);
});

test("a sheet that scrolls keeps the reason for a failed save in view", async ({
  page,
  context,
  admin,
}) => {
  await Promise.all([createIssue(admin), createIssue(admin)]);
  await page.setViewportSize({ width: 1280, height: 600 });
  await openApp(page, admin, "inbox");
  await getButton(page, "Select all").click();
  await getButton(page, "Convert").click();
  await context.setOffline(true);

  await clickInDialog(page, "Create work orders");

  await expect(
    getText(page.getByRole("dialog"), "A connection is needed"),
  ).toBeInViewport();
});

test("the table keeps its sort by due date after a reload", async ({
  page,
  admin,
}) => {
  await createWorkOrder(admin, { title: "Due sooner", dueDate: "2030-01-01" });
  await createWorkOrder(admin, { title: "Due later", dueDate: "2030-02-01" });
  await openApp(page, admin, "work-orders");
  const titles = getText(page, /^Due (sooner|later)$/);
  await expect(titles).toHaveText(["Due later", "Due sooner"]);

  await getButton(page, "Sort by Due").click();
  await page.reload();
  await expect(titles).toHaveText(["Due sooner", "Due later"]);
});
