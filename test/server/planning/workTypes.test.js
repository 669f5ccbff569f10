import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  createAdmin,
  createIssue,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
  TEST_POSITION,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, worker, organization } = await createTown(server);
const potholeType = await createWorkType(admin, {
  name: "Pothole patching",
  unit: "each",
  targetDays: 3,
  accountCode: "01-422",
  checklist: ["Set out cones"],
  budgets: [{ fiscalYear: 2027, amount: 900 }],
});

// The evening of March 1 in New York.
const EARLY_REPORT = { submittedAt: "2026-03-02T03:00:00.000Z" };

const getCreationDate = ({ createdAt }) =>
  getLocalDate(createdAt, organization.timeZone);
const createTypedOrder = (fields) =>
  createWorkOrder(admin, { workTypeId: potholeType.id, ...fields });
const getField = async (workOrder, name) =>
  (await getWorkOrder(admin, workOrder))[name];
const linkIssue = (issue, { id }) =>
  admin.post(`/issues/${issue.id}/duplicate`, { workOrderId: id });
const convertIssue = ({ id }, fields) =>
  admin.post(`/issues/${id}/convert`, fields);
const listOrderIds = async (query) =>
  (await admin.get("/work-orders", query)).items.map(({ id }) => id);

describe("work types", () => {
  test("the starter list adds only the missing names", async () => {
    const founder = await createAdmin(server);
    await createWorkType(founder, { name: "mowing" });
    assert.equal(
      (await founder.post("/work-types/starter-list")).items.length,
      12,
    );
    assert.deepEqual(
      (await founder.post("/work-types/starter-list")).items,
      [],
    );
  });

  test("a name is used once, whatever its case", async () => {
    await assert.rejects(createWorkType(admin, { name: "POTHOLE patching" }), {
      code: "taken",
    });
  });

  test("a fiscal year has one budget", async () => {
    const budget = { fiscalYear: 2027, amount: 1 };
    await assert.rejects(createWorkType(admin, { budgets: [budget, budget] }), {
      code: "invalid",
    });
  });

  test("budgets are hidden from field workers", async () => {
    const path = `/work-types/${potholeType.id}`;
    assert.deepEqual((await admin.get(path)).budgets, [
      { fiscalYear: 2027, amount: 900 },
    ]);
    assert.doesNotMatch(
      JSON.stringify([await worker.get(path), await worker.get("/work-types")]),
      /budgets/,
    );
  });

  test("an unused type can be deleted", async () => {
    const path = `/work-types/${(await createWorkType(admin)).id}`;
    await admin.delete(path);
    await assert.rejects(admin.get(path), { code: "not_found" });
  });

  test("a type in use cannot be deleted", async () => {
    await createTypedOrder();
    await assert.rejects(admin.delete(`/work-types/${potholeType.id}`), {
      code: "in_use",
    });
  });

  test("orders are found by their type's new name", async () => {
    const { id: workTypeId } = await createWorkType(admin);
    const { id } = await createTypedOrder({ workTypeId });
    await admin.patch(`/work-types/${workTypeId}`, { name: "Guardrails" });
    assert.deepEqual(await listOrderIds({ q: "guardrails" }), [id]);
    assert.deepEqual(await listOrderIds({ workTypeId }), [id]);
  });
});

describe("an order's type", () => {
  test("supplies the category and whatever was omitted", async () => {
    const order = await createTypedOrder({
      title: undefined,
      category: undefined,
    });
    assert.deepEqual(
      [order.category, order.title, order.checklist[0].text, order.dueDate],
      [
        "road",
        "Pothole patching",
        "Set out cones",
        addDays(getCreationDate(order), 3),
      ],
    );
  });

  test("overwrites no title, checklist or due date", async () => {
    const order = await createTypedOrder({
      title: "Mine",
      checklist: [],
      dueDate: null,
    });
    assert.deepEqual(
      [order.title, order.checklist, order.dueDate],
      ["Mine", [], null],
    );
  });

  test("sets a new category and target when it is changed", async () => {
    const { id: workTypeId } = await createWorkType(admin, {
      category: "lighting",
      targetDays: 0,
    });
    const order = await admin.patch(
      `/work-orders/${(await createTypedOrder()).id}`,
      { workTypeId },
    );
    assert.deepEqual(
      [order.category, order.targetDate],
      ["lighting", getCreationDate(order)],
    );
  });

  test("takes the target with it when it is removed", async () => {
    const order = await admin.patch(
      `/work-orders/${(await createTypedOrder()).id}`,
      { workTypeId: null },
    );
    assert.deepEqual([order.targetDays, order.targetDate], [null, null]);
  });

  test("is suggested by a conversion, unless that names none", async () => {
    assert.equal(
      (await convertIssue(await createIssue(admin))).workTypeId,
      potholeType.id,
    );
    assert.equal(
      (await convertIssue(await createIssue(admin), { workTypeId: null }))
        .workTypeId,
      null,
    );
  });

  test("is not suggested against a conversion's own category", async () => {
    const order = await convertIssue(await createIssue(admin), {
      category: "other",
    });
    assert.deepEqual([order.category, order.workTypeId], ["other", null]);
  });

  test("comes from its schedule", async () => {
    const { id: scheduleId } = await admin.post("/schedules", {
      workTypeId: potholeType.id,
      priority: "low",
      ...TEST_POSITION,
      every: { count: 1, unit: "year" },
      firstDueDate: getCreationDate(potholeType),
    });
    const [order] = (await admin.get("/work-orders", { scheduleId })).items;
    assert.deepEqual(
      [order.workTypeName, order.category],
      ["Pothole patching", "road"],
    );
  });
});

describe("the target date", () => {
  test("counts from the local day of the earliest of merged reports", async () => {
    const otherIssueIds = [(await createIssue(admin, EARLY_REPORT)).id];
    const order = await convertIssue(await createIssue(admin), {
      otherIssueIds,
    });
    assert.deepEqual(
      [order.reportedAt, order.targetDate],
      [EARLY_REPORT.submittedAt, "2026-03-04"],
    );
  });

  test("uses the target days that the order was given", async () => {
    const { id: workTypeId } = await createWorkType(admin, { targetDays: 2 });
    const order = await createTypedOrder({ workTypeId });
    await admin.patch(`/work-types/${workTypeId}`, { targetDays: 30 });
    await admin.patch(`/work-orders/${order.id}`, { workTypeId });
    await linkIssue(await createIssue(admin, EARLY_REPORT), order);
    assert.equal(await getField(order, "targetDate"), "2026-03-03");
  });

  test("follows a change of time zone", async () => {
    const founder = await createAdmin(server);
    const { id: workTypeId } = await createWorkType(founder, { targetDays: 3 });
    const issue = await createIssue(founder, EARLY_REPORT);
    const order = await founder.post(`/issues/${issue.id}/convert`, {
      workTypeId,
    });
    await founder.patch(`/organizations/${founder.organization.id}`, {
      timeZone: "Europe/London",
    });
    assert.equal((await getWorkOrder(founder, order)).targetDate, "2026-03-05");
  });

  test("counts from the creation again once the report is restored", async () => {
    const order = await createTypedOrder();
    const issue = await linkIssue(
      await createIssue(admin, EARLY_REPORT),
      order,
    );
    await admin.post(`/issues/${issue.id}/restore`);
    assert.equal(await getField(order, "targetDate"), order.targetDate);
  });

  test("follows a report from a cancelled order to another", async () => {
    const [first, second] = [
      await createTypedOrder(),
      await createTypedOrder(),
    ];
    const issue = await linkIssue(
      await createIssue(admin, EARLY_REPORT),
      first,
    );
    await admin.post("/status-changes", {
      workOrderId: first.id,
      to: "cancelled",
    });
    await linkIssue(issue, second);
    assert.equal(await getField(first, "targetDate"), first.targetDate);
    assert.equal(await getField(second, "targetDate"), "2026-03-04");
  });
});

describe("an order's quantity", () => {
  test("is the exact sum of its entries'", async () => {
    const order = await createTypedOrder();
    for (const quantity of [0.1, 0.2, null])
      await logWork(admin, order, { quantity });
    assert.equal(await getField(order, "quantity"), 0.3);
  });

  test("follows a correction", async () => {
    const order = await createTypedOrder();
    const { id } = await logWork(admin, order, { quantity: 5 });
    await admin.patch(`/log-entries/${id}`, { quantity: 7 });
    assert.equal(await getField(order, "quantity"), 7);
  });

  test("moves with an entry", async () => {
    const [first, second] = [
      await createTypedOrder(),
      await createTypedOrder(),
    ];
    const { id } = await logWork(admin, first, { quantity: 5 });
    await admin.patch(`/log-entries/${id}`, { workOrderId: second.id });
    assert.deepEqual(
      [await getField(first, "quantity"), await getField(second, "quantity")],
      [null, 5],
    );
  });

  test("is null again once the entry is deleted", async () => {
    const order = await createTypedOrder();
    await admin.delete(
      `/log-entries/${(await logWork(admin, order, { quantity: 5 })).id}`,
    );
    assert.equal(await getField(order, "quantity"), null);
  });

  test("is exported with its type and account code", async () => {
    const order = await createTypedOrder();
    await logWork(admin, order, { quantity: 41 });
    const range = { from: "2026-01-12", to: "2026-01-12" };
    assert.match(
      String(await admin.get("/reports/work-log.csv", range)),
      /Pothole patching,01-422,41,each/,
    );
    assert.match(
      String(await admin.get("/export/work-orders.csv")),
      new RegExp(`01-422,${order.targetDate},41,each,.*Pothole patching`),
    );
  });

  test("cannot be negative", async () => {
    await assert.rejects(
      logWork(admin, await createTypedOrder(), { quantity: -1 }),
      { code: "invalid" },
    );
  });
});
