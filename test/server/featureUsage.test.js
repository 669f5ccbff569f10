import assert from "node:assert/strict";
import { after, test } from "node:test";

import pickBy from "lodash/pickBy.js";

import { createAssetClass, rateAsset } from "../support/assetFactories.js";
import { postComment } from "../support/commentFactories.js";
import { createWorkType } from "../support/dispatchFactories.js";
import { createWards } from "../support/districtFactories.js";
import {
  createAdmin,
  createAsset,
  createStaffClient,
  createWorkOrder,
} from "../support/factories.js";
import {
  createCompletedOrder,
  createInvoice,
} from "../support/financeFactories.js";
import {
  createOutsideCost,
  createProject,
} from "../support/projectFactories.js";
import { startTestServer } from "../support/testServer.js";
import {
  approvePeriod,
  enterOtherHours,
} from "../support/timesheetFactories.js";

const server = await startTestServer();
after(server.stop);

async function listUsedFeatures(client) {
  return Object.keys(pickBy(await client.get("/me/features")));
}

async function createDraftPath(admin) {
  const { id } = await createInvoice(admin, [
    await createCompletedOrder(admin),
  ]);
  return `/invoices/${id}`;
}

async function createIssuedInvoicePath(admin) {
  const invoicePath = await createDraftPath(admin);
  await admin.post(`${invoicePath}/issue`);
  return invoicePath;
}

// Each case has its own organization, so it also shows that the earlier cases' records do not count.
const CASES = [
  ["a work type", ["workTypes"], createWorkType],
  ["a district", ["districts"], (admin) => createWards(server.context, admin)],
  ["a project", ["projects"], createProject],
  ["an asset class", ["assetClasses", "conditionRatings"], createAssetClass],
  [
    "a rating",
    ["conditionRatings"],
    async (admin) => rateAsset(admin, await createAsset(admin), "good"),
  ],
  [
    "a comment",
    ["comments"],
    async (admin) =>
      postComment(admin, { assetId: (await createAsset(admin)).id }),
  ],
  [
    "an outside cost",
    ["outsideCosts"],
    async (admin) => createOutsideCost(admin, await createWorkOrder(admin)),
  ],
  ["an entry of other hours", ["timesheets"], enterOtherHours],
  [
    "an approved period",
    ["timesheets"],
    (admin) => approvePeriod(admin, { from: "2026-01-12", to: "2026-01-18" }),
  ],
  [
    "a monthly pay period",
    ["timesheets"],
    (admin) =>
      admin.patch(`/organizations/${admin.organization.id}`, {
        payPeriod: "monthly",
      }),
  ],
  [
    "an employee id",
    ["timesheets"],
    (admin) =>
      admin.patch(`/members/${admin.member.id}`, { employeeId: "E-1" }),
  ],
  [
    "a backing sheet",
    ["backingSheets"],
    async (admin) =>
      admin.patch(await createDraftPath(admin), { hasBackingSheet: true }),
  ],
  [
    "a percentage line",
    ["percentageLines"],
    async (admin) =>
      admin.post(`${await createDraftPath(admin)}/lines`, {
        desc: "Overhead",
        percent: 10,
        percentOf: "subtotal",
      }),
  ],
  [
    "a part payment",
    ["partPayments"],
    async (admin) =>
      admin.post(`${await createIssuedInvoicePath(admin)}/payments`, {
        amount: 10,
      }),
  ],
];

for (const [recordName, expectedFeatures, createRecord] of CASES) {
  test(`${recordName} counts as use of ${expectedFeatures.join(" and ")} only`, async () => {
    const admin = await createAdmin(server);
    await createRecord(admin);
    assert.deepEqual(await listUsedFeatures(admin), expectedFeatures);
  });
}

test("work that is logged, invoiced and marked paid uses no optional feature", async () => {
  const admin = await createAdmin(server);
  await admin.post(`${await createIssuedInvoicePath(admin)}/pay`);
  assert.deepEqual(await listUsedFeatures(admin), []);
});

test("a field worker is told only of the features on their own screens", async () => {
  const admin = await createAdmin(server);
  const worker = await createStaffClient(server, admin);
  await createProject(admin);
  await enterOtherHours(admin);
  assert.deepEqual(await listUsedFeatures(worker), ["timesheets"]);
});
