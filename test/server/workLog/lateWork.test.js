import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";

import {
  allocateEquipment,
  buildSpan,
  changeStatus,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { createInvoice } from "../../support/financeFactories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, worker } = await createTown(server);

const retireEquipment = ({ id }) =>
  admin.patch(`/equipment/${id}`, { status: "out_of_service" });

const CUTOFFS = [
  {
    event: "the order was cancelled",
    code: "bad_transition",
    applyEvent: (workOrder) => changeStatus(admin, workOrder, "cancelled"),
  },
  {
    event: "the worker was taken off",
    code: "not_found",
    applyEvent: ({ id }) =>
      admin.patch(`/work-orders/${id}`, { assigneeIds: [] }),
  },
  {
    event: "the machine went out of service",
    code: "out_of_service",
    applyEvent: (workOrder, truck) => retireEquipment(truck),
  },
  {
    event: "the order was invoiced",
    code: "invoiced",
    async applyEvent(workOrder) {
      await logWork(admin, workOrder);
      await changeStatus(admin, workOrder, "completed");
      await createInvoice(admin, [workOrder]);
    },
  },
];

/** Uses both sessions halfway, because a session ends after 30 idle days. */
async function advanceDays(dayCount) {
  for (let step = 0; step < 2; step += 1) {
    clock.advance((dayCount * DAY_MS) / 2);
    await Promise.all([admin.get("/me"), worker.get("/me")]);
  }
}

/** Returns a function that books the truck on the order, after an event `ageInDays` ago. */
async function prepareBooking(applyEvent, ageInDays = 0) {
  const workOrder = await createWorkOrder(admin, { assignees: [worker] });
  const truck = await createEquipment(admin);
  const startBeforeEvent = clock.now();
  await applyEvent(workOrder, truck);
  await advanceDays(ageInDays);
  return (client, start = startBeforeEvent) =>
    allocateEquipment(client, workOrder, truck, { start });
}

for (const { event, code, applyEvent } of CUTOFFS) {
  describe(`when ${event}`, () => {
    test("a worker's earlier work is accepted 29 days later", async () => {
      const bookTruck = await prepareBooking(applyEvent, 29);
      assert.equal((await bookTruck(worker)).cost, 130);
    });

    test("a worker's earlier work is refused 31 days later", async () => {
      const bookTruck = await prepareBooking(applyEvent, 31);
      await assert.rejects(bookTruck(worker), {
        code,
        message: /Ask the office/,
      });
    });

    test("the office's earlier work is accepted 31 days later", async () => {
      const bookTruck = await prepareBooking(applyEvent, 31);
      assert.equal((await bookTruck(admin)).cost, 130);
    });

    test("work that began afterwards is refused", async () => {
      const bookTruck = await prepareBooking(applyEvent);
      await assert.rejects(bookTruck(worker, clock.now()), {
        code,
        message: /before this work began/,
      });
    });

    test("a correction cannot move work to two days afterwards", async () => {
      const bookTruck = await prepareBooking(applyEvent);
      const { id, start } = await bookTruck(worker);
      const laterSpan = buildSpan({
        start: addMilliseconds(start, 2 * DAY_MS),
      });
      await assert.rejects(
        worker.patch(`/equipment-uses/${id}`, {
          ...laterSpan,
          updatedAt: start,
        }),
        { code, message: /before this work began/ },
      );
    });
  });
}

test("a cancellation that was made offline counts from its arrival", async () => {
  const workOrder = await createWorkOrder(admin, { assignees: [worker] });
  const [pressedAt, start] = [clock.now(), clock.now()];
  await changeStatus(admin, workOrder, "cancelled", { at: pressedAt });
  assert.equal((await logWork(worker, workOrder, { start })).laborCost, 60);
});

test("late work leaves a cancelled order cancelled", async () => {
  const workOrder = await createWorkOrder(admin);
  await changeStatus(admin, workOrder, "cancelled");
  await logWork(admin, workOrder);
  assert.equal((await getWorkOrder(admin, workOrder)).status, "cancelled");
});

test("a future booking of a machine that went out of service can be deleted", async () => {
  const workOrder = await createWorkOrder(admin);
  const truck = await createEquipment(admin);
  const { id } = await allocateEquipment(admin, workOrder, truck, {
    start: addMilliseconds(clock.now(), DAY_MS),
  });
  await retireEquipment(truck);
  await admin.delete(`/equipment-uses/${id}`);
  assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 0);
});

describe("a worker who was taken off an order", () => {
  async function logWorkAndUnassign() {
    const workOrder = await createWorkOrder(admin, { assignees: [worker] });
    const { id } = await logWork(worker, workOrder);
    await admin.patch(`/work-orders/${workOrder.id}`, { assigneeIds: [] });
    return { workOrder, entryPath: `/log-entries/${id}` };
  }

  test("can correct the hours that they began before", async () => {
    const { workOrder, entryPath } = await logWorkAndUnassign();
    await worker.patch(entryPath, buildSpan({ hours: 5 }));
    assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 150);
  });

  test("can delete the hours that they began before", async () => {
    const { workOrder, entryPath } = await logWorkAndUnassign();
    await worker.delete(entryPath);
    assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 0);
  });

  test("cannot delete them 31 days later", async () => {
    const { entryPath } = await logWorkAndUnassign();
    await advanceDays(31);
    await assert.rejects(worker.delete(entryPath), { code: "not_found" });
  });
});
