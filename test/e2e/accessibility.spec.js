import { readdirSync, readFileSync } from "node:fs";

import { getLocalDate } from "@townkeep/domain/calendar.js";
import memoize from "lodash/memoize.js";

import { createAssetClass } from "../support/assetFactories.js";
import { postComment, uploadPdf } from "../support/commentFactories.js";
import { createCrew, createWorkType } from "../support/dispatchFactories.js";
import {
  allocateEquipment,
  changeStatus,
  createAdmin,
  createAsset,
  createEquipment,
  createIssue,
  createStaffClient,
  createWorkOrder,
  logWork,
  registerAccount,
  uploadPhoto,
} from "../support/factories.js";
import { createStockItem, recordMovement } from "../support/stockFactories.js";
import {
  createOutsideCost,
  createProject,
} from "../support/projectFactories.js";
import { enterOtherHours } from "../support/timesheetFactories.js";
import { BLANK_PATH, getButton, getTitle, openApp } from "./support/actions.js";
import { auditPage } from "./support/audit.js";
import { test as baseTest, expect } from "./support/fixtures.js";

const DESTINATIONS_DIRECTORY = new URL(
  "../../mobile/src/navigation/destinations/",
  import.meta.url,
);
const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };
const LONG_NAME =
  "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch and District Joint Maintenance Board";
const NO_MEMBERSHIP_PATHS = ["welcome", "create-organization"];

// Read as text, because Node cannot import the screens that the table refers to.
function readPaths(fileName) {
  return [
    ...readFileSync(new URL(fileName, DESTINATIONS_DIRECTORY), "utf8").matchAll(
      / path: "(.+?)"/g,
    ),
  ].map((match) => match[1]);
}

/** One record of each kind, all with very long names, and the URL prefixes that open them. */
async function createLongNamedTown(server) {
  const admin = await createAdmin(server, { name: LONG_NAME });
  const worker = await createStaffClient(server, admin, { name: LONG_NAME });
  const today = getLocalDate(server.clock.now(), admin.organization.timeZone);
  const texts = {
    name: LONG_NAME,
    title: LONG_NAME,
    address: LONG_NAME,
    description: LONG_NAME,
    notes: LONG_NAME,
    text: LONG_NAME,
  };
  const assetClass = await createAssetClass(admin, {
    name: LONG_NAME,
    fields: [
      { key: "make", label: LONG_NAME, kind: "choice", choices: [LONG_NAME] },
    ],
  });
  const asset = await createAsset(admin, {
    ...texts,
    classId: assetClass.id,
    attributes: { make: LONG_NAME },
  });
  const equipment = await createEquipment(admin, texts);
  const stockItem = await createStockItem(admin, {
    name: LONG_NAME,
    unit: LONG_NAME.slice(0, 30),
    reorderLevel: 50,
  });
  await recordMovement(admin, stockItem, "count", 40);
  const workType = await createWorkType(admin, {
    ...texts,
    unit: LONG_NAME.slice(0, 30),
    targetDays: 3,
    accountCode: LONG_NAME,
  });
  const crew = await createCrew(admin, [worker], {
    ...texts,
    equipmentIds: [equipment.id],
  });
  const project = await createProject(admin, {
    ...texts,
    reference: LONG_NAME,
  });
  const orderFields = {
    projectId: project.id,
    ...texts,
    workTypeId: workType.id,
    assignees: [worker],
    assetId: asset.id,
    dueDate: today,
    checklist: [LONG_NAME],
  };
  const [workOrder, billedOrder] = [
    await createWorkOrder(admin, orderFields),
    await createWorkOrder(admin, orderFields),
  ];

  const entryFields = {
    ...texts,
    start: server.clock.now(),
    materials: [{ desc: LONG_NAME, qty: 1000, unitCost: 1234.5 }],
    photoKeys: [await uploadPhoto(worker)],
  };
  const entry = await logWork(worker, workOrder, entryFields);
  const comment = await postComment(admin, {
    ...texts,
    workOrderId: workOrder.id,
    mediaKeys: [await uploadPdf(admin, `${LONG_NAME}.pdf`)],
  });
  const use = await allocateEquipment(worker, workOrder, equipment);
  const outsideCost = await createOutsideCost(admin, workOrder, {
    ...texts,
    vendor: LONG_NAME,
  });
  await logWork(worker, billedOrder, entryFields);
  await changeStatus(worker, billedOrder, "completed");
  const invoice = await admin.post("/invoices", {
    workOrderIds: [billedOrder.id],
    billTo: LONG_NAME,
  });
  await admin.patch(`/invoices/${invoice.id}`, { hasBackingSheet: true });
  const [issue] = await Promise.all([
    createIssue(admin, texts),
    createIssue(admin, texts),
  ]);
  const recurrence = {
    every: { count: 1, unit: "year" },
    firstDueDate: today,
    assetIds: [asset.id],
  };
  const schedule = await admin.post("/schedules", {
    ...texts,
    category: "road",
    priority: "low",
    ...recurrence,
  });
  await admin.post("/pairings", texts);
  await admin.patch(`/organizations/${admin.organization.id}`, {
    fieldCanCreateOrders: true,
  });
  await admin.patch(`/work-orders/${workOrder.id}`, { needsReview: true });

  const otherHours = await enterOtherHours(worker, {
    date: today,
    note: LONG_NAME,
  });

  const replacements = {
    ":workOrderId/log/:id": `:id/log/${entry.id}`,
    ":workOrderId/equipment/:id": `:id/equipment/${use.id}`,
    ":workOrderId/outside-costs/:id": `:id/outside-costs/${outsideCost.id}`,
    ":workOrderId": ":id",
    "work-orders/:id": `work-orders/${workOrder.id}`,
    "comments/new": `comments/new?workOrderId=${workOrder.id}`,
    "comments/:id/edit": `comments/${comment.id}/edit?workOrderId=${workOrder.id}`,
    "inbox/:id": `inbox/${issue.id}`,
    "unsent/:id": `unsent/${issue.id}`,
    "assets/:id": `assets/${asset.id}`,
    "asset-classes/:id": `asset-classes/${assetClass.id}`,
    "equipment/:id": `equipment/${equipment.id}`,
    "staff/:id": `staff/${worker.member.id}`,
    "work-types/:id": `work-types/${workType.id}`,
    "projects/:id": `projects/${project.id}`,
    "other-hours/:id": `other-hours/${otherHours.id}`,
    "crews/:id": `crews/${crew.id}`,
    "schedules/:id": `schedules/${schedule.id}`,
    "materials/:id": `materials/${stockItem.id}`,
    "invoices/:id": `invoices/${invoice.id}`,
    "invoices/:id/add": `invoices/${invoice.id}/add`,
    "reports/orders": "reports/orders?rowKey=road",
    ":kind": "assets",
  };
  const resolvePath = (path) =>
    Object.entries(replacements).reduce(
      (resolved, [pattern, value]) => resolved.replace(pattern, value),
      path,
    );
  return { admin, worker, resolvePath };
}

const getTown = memoize(createLongNamedTown);

// Not a worker fixture, for which Playwright would start another process, server and browser.
const test = baseTest.extend({
  town: async ({ server }, provide) => provide(await getTown(server)),
});

async function expectNoProblems(page) {
  await expect(getTitle(page)).toBeVisible();
  // A spinner is a progress bar without a value.
  await expect(
    page.locator("[role=progressbar]:not([aria-valuenow]):visible"),
  ).toHaveCount(0);
  expect(await auditPage(page)).toEqual([]);
}

async function expectNoProblemsAtBothWidths(page) {
  // A screen shows its title before its content, and some content loads without a spinner.
  await page.waitForLoadState("networkidle");
  await expectNoProblems(page);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expect(page.getByRole("navigation", { name: "Menu" })).toBeHidden();
  await expectNoProblems(page);
}

test.describe("with very long names, at desktop and phone width", () => {
  for (const path of readPaths("auth.js")) {
    test(`/${path} passes the audit`, async ({ page, server }) => {
      if (NO_MEMBERSHIP_PATHS.includes(path)) {
        await openApp(page, await registerAccount(server), path);
      } else {
        await page.goto(`/app/${path}`);
      }
      await expectNoProblemsAtBothWidths(page);
    });
  }

  const memberPaths = readdirSync(DESTINATIONS_DIRECTORY)
    .filter((fileName) => fileName !== "auth.js")
    .flatMap(readPaths);
  const visits = [
    ...memberPaths.map((path) => [
      ["report-a-problem", "my-hours"].includes(path) ? "worker" : "admin",
      path,
    ]),
    ["admin", "place-history?lat=42.61&lng=-72.93&radius=50"],
    ["worker", "home"],
    ["worker", "work-orders?view=map"],
  ];
  for (const [role, path] of visits) {
    test(`/${path} passes the audit for the ${role}`, async ({
      page,
      town,
    }) => {
      await openApp(page, town[role], town.resolvePath(path));
      await expectNoProblemsAtBothWidths(page);
    });
  }

  const DIALOG_BUTTONS = [
    ["work-orders", "Filters"],
    ["work-orders/:id", "Cancel"],
    ["work-orders/:id", "View photo 1"],
    ["inbox/:id", "Duplicate"],
    ["assets/:id", "Archive"],
    ["projects/:id/claim", "Limit to a window of time"],
  ];
  for (const [path, buttonName] of DIALOG_BUTTONS) {
    test(`the dialog behind "${buttonName}" passes the audit`, async ({
      page,
      town,
    }) => {
      await openApp(page, town.admin, town.resolvePath(path));
      await getButton(page, buttonName).click();
      await expectNoProblemsAtBothWidths(page);
    });
  }
});

test("the audit reports each kind of problem", async ({ page }) => {
  await page.goto(BLANK_PATH);
  await page.setContent(
    '<button style="margin-left: 2000px">in_progress</button>',
  );
  const problemKinds = (await auditPage(page)).map(
    (problem) => problem.split(":")[0],
  );
  expect(problemKinds).toEqual(
    expect.arrayContaining([
      "html-has-lang",
      "small target",
      "off screen",
      "raw value",
    ]),
  );
});
