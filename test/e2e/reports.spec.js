import { readFile } from "node:fs/promises";

import moment from "moment-timezone";

import { getWorkOrder } from "../support/factories.js";
import { createCompletedOrder, parseCsv } from "../support/financeFactories.js";
import {
  clickInDialog,
  fillFields,
  getButton,
  getCheckbox,
  getRadio,
  getText,
  getTotalCost,
  openApp,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

function getMonthStart({ organization }, monthsAgo) {
  return moment
    .tz(organization.timeZone)
    .subtract(monthsAgo, "months")
    .startOf("month")
    .toISOString();
}

test("last month's cost by category has a chart and a CSV that match the orders", async ({
  page,
  admin,
}) => {
  const start = getMonthStart(admin, 1);
  const roadOrder = await createCompletedOrder(admin, {
    start,
    materials: [{ desc: "Cold patch", qty: 1.5, unitCost: 28.15 }],
  });
  const lightingOrder = await createCompletedOrder(admin, {
    start,
    hours: 1,
    orderFields: { category: "lighting" },
  });
  await createCompletedOrder(admin, { start: getMonthStart(admin, 0) });
  await openApp(page, admin, "reports");

  await getButton(page, "Dates: Last 30 days").click();
  await getRadio(page, "Last month").click();
  await getCheckbox(page, "Hours").click();
  await getCheckbox(page, "Count").click();
  await expect(getTotalCost(page)).toContainText("$192.23");
  await expect(
    page.getByRole("img", { name: "Chart of cost by category" }),
  ).toContainText("Lighting");

  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Export CSV").click();
  const rows = parseCsv(await readFile(await (await downloadEvent).path()));
  expect(rows.map((row) => [row.Category, row["Cost (USD)"]])).toEqual([
    ["Road", (await getWorkOrder(admin, roadOrder)).costTotal],
    ["Lighting", (await getWorkOrder(admin, lightingOrder)).costTotal],
    ["Total", 192.23],
  ]);
});

test("a row opens the orders behind it", async ({ page, admin }) => {
  await createCompletedOrder(admin);
  await createCompletedOrder(admin, {
    orderFields: { title: "Replace lamp", category: "lighting" },
  });
  await openApp(page, admin, "reports?from=2026-01-01&to=2026-01-31");

  await getButton(page, "Road").click();

  await expect(
    page.getByRole("button", { name: "Patch pothole" }),
  ).toContainText("$100.00");
  await expect(getText(page, "Replace lamp")).toBeHidden();
});

test("a saved report reopens as it was set up", async ({ page, admin }) => {
  await openApp(page, admin, "reports?groupBy=assignee&rollingRange=this_year");
  await getButton(page, "Save this report").click();
  await fillFields(page, { Name: "Crew hours" });
  await clickInDialog(page, "Save");
  await getRadio(page, "Month").click();

  await getButton(page, "Saved reports").click();
  await page.getByRole("button", { name: /^Crew hours/ }).click();

  await expect(getRadio(page, "Assignee")).toBeChecked();
  await expect(getButton(page, "Dates: This year")).toBeVisible();
});

test("a saved report is renamed and deleted", async ({ page, admin }) => {
  await admin.post("/saved-reports", {
    name: "Crew hours",
    measures: ["hours"],
    groupBy: "assignee",
    rollingRange: "this_year",
  });
  await openApp(page, admin, "reports/saved");

  await getButton(page, "Rename Crew hours").click();
  await fillFields(page, { Name: "Payroll" });
  await clickInDialog(page, "Save");
  await expect(page.getByRole("button", { name: /^Payroll/ })).toContainText(
    "This year",
  );
  await getButton(page, "Delete Payroll").click();
  await clickInDialog(page, "Delete");

  await expect(getText(page, "No saved reports")).toBeVisible();
});

test("Home shows this month's cost and its trend", async ({ page, admin }) => {
  await createCompletedOrder(admin, {
    start: getMonthStart(admin, 0),
    hours: 3,
  });
  await createCompletedOrder(admin, { start: getMonthStart(admin, 1) });

  await openApp(page, admin);

  await expect(page.getByRole("group", { name: "Cost this month" })).toHaveText(
    /\$150\.00.*Last month: \$100\.00/,
  );
  await expect(page.getByRole("img", { name: "Chart of cost" })).toBeVisible();
});
