import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { MAX_AMOUNT, MAX_DECIMAL_VALUE } from "@townkeep/domain/limits.js";

import {
  allocateEquipment,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, worker, colleague } = await createTown(server);

const createAssignedOrder = (fields) =>
  createWorkOrder(admin, { assignees: [worker, colleague], ...fields });

describe("the amount limit", () => {
  const materialAtLimit = {
    desc: "Gold paving",
    qty: MAX_AMOUNT / MAX_DECIMAL_VALUE,
    unitCost: MAX_DECIMAL_VALUE,
  };

  test("does not count a colleague's labor in the same entry", async () => {
    const { materialsCost } = await logWork(
      worker,
      await createAssignedOrder(),
      {
        memberId: colleague.member.id,
        materials: [materialAtLimit],
      },
    );
    assert.equal(materialsCost, MAX_AMOUNT);
  });

  test("refuses the first cent over the total that the worker sees", async () => {
    const workOrder = await createAssignedOrder();
    const logMaterial = (material) =>
      logWork(worker, workOrder, {
        memberId: colleague.member.id,
        materials: [material],
      });
    await logWork(colleague, workOrder);
    await logMaterial(materialAtLimit);
    await assert.rejects(
      logMaterial({ desc: "Nail", qty: 1, unitCost: 0.01 }),
      { status: 400 },
    );
  });
});

describe("a worker who was taken off an order", async () => {
  const workOrder = await createAssignedOrder({ checklist: ["Cones"] });
  const truck = await createEquipment(admin);
  const entry = await logWork(worker, workOrder);
  const use = await allocateEquipment(worker, workOrder, truck);
  const [item] = (await getWorkOrder(admin, workOrder)).checklist;
  const updatedAt = clock.now();
  await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
  await admin.patch(`/work-orders/${workOrder.id}`, { title: "Later title" });
  await admin.patch(`/log-entries/${entry.id}`, { notes: "Later note" });

  for (const [resource, { id }] of Object.entries({
    "log-entries": entry,
    "equipment-uses": use,
    "checklist-items": item,
  })) {
    test(`reads nothing through an empty PATCH of ${resource}`, async () => {
      assert.deepEqual(
        await worker.patch(`/${resource}/${id}`, { updatedAt }),
        { id, superseded: [] },
      );
    });
  }

  test("does not read the edit that superseded theirs", async () => {
    assert.deepEqual(
      await worker.patch(`/log-entries/${entry.id}`, {
        notes: "Mine",
        updatedAt,
      }),
      { id: entry.id, superseded: ["notes"] },
    );
  });

  test("reads nothing by resending an entry", async () => {
    const { id } = entry;
    assert.deepEqual(await logWork(worker, workOrder, { id }), { id });
  });

  test("reads nothing by resending a use", async () => {
    const { id } = use;
    assert.deepEqual(
      await allocateEquipment(worker, workOrder, truck, { id }),
      { id },
    );
  });

  test("does not read the order's later title in a late use", async () => {
    const lateUse = await allocateEquipment(worker, workOrder, truck);
    assert.doesNotMatch(JSON.stringify(lateUse), /Later title/);
  });
});
