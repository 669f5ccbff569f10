import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  allocateEquipment,
  buildSpan,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
} from "../../support/factories.js";
import { createTestClock } from "../../support/testClock.js";
import { startTestServer } from "../../support/testServer.js";

const clock = createTestClock();
const server = await startTestServer({ clock });
after(server.stop);
const { admin, worker } = await createTown(server);

const NINE_TO_TWELVE = { start: "2026-01-12T09:00:00.000Z", hours: 3 };

async function createOrderAndEquipment(equipmentFields) {
  return [
    await createWorkOrder(admin, { assignees: [worker] }),
    await createEquipment(admin, equipmentFields),
  ];
}

test("a use adds hours times the rate to the order", async () => {
  const [workOrder, truck] = await createOrderAndEquipment();
  await allocateEquipment(worker, workOrder, truck);
  assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 130);
});

test("an overlap on another order is reported and does not block", async () => {
  const [workOrder, excavator] = await createOrderAndEquipment();
  await allocateEquipment(
    admin,
    await createWorkOrder(admin),
    excavator,
    NINE_TO_TWELVE,
  );
  const { overlaps } = await allocateEquipment(worker, workOrder, excavator, {
    start: "2026-01-12T11:00:00.000Z",
  });
  assert.deepEqual(overlaps, [buildSpan(NINE_TO_TWELVE)]);
});

test("spans that only touch do not overlap", async () => {
  const [workOrder, excavator] = await createOrderAndEquipment();
  await allocateEquipment(worker, workOrder, excavator, NINE_TO_TWELVE);
  assert.deepEqual(
    (
      await allocateEquipment(worker, workOrder, excavator, {
        start: "2026-01-12T12:00:00.000Z",
      })
    ).overlaps,
    [],
  );
});

test("equipment that is out of service cannot be allocated", async () => {
  const [workOrder, sweeper] = await createOrderAndEquipment({
    status: "out_of_service",
  });
  await assert.rejects(allocateEquipment(worker, workOrder, sweeper), {
    status: 409,
    code: "out_of_service",
  });
});

test("a use saved before the equipment went out of service is accepted", async () => {
  const [workOrder, truck] = await createOrderAndEquipment();
  const savedAt = clock.now();
  await admin.patch(`/equipment/${truck.id}`, { status: "out_of_service" });
  assert.equal(
    (await allocateEquipment(worker, workOrder, truck, { savedAt })).cost,
    130,
  );
});

test("a correction keeps the rate that the use was logged at", async () => {
  const [workOrder, truck] = await createOrderAndEquipment();
  const { id } = await allocateEquipment(worker, workOrder, truck);
  await admin.patch(`/equipment/${truck.id}`, { hourlyRate: 100 });
  assert.equal(
    (await worker.patch(`/equipment-uses/${id}`, buildSpan({ hours: 1 }))).cost,
    65,
  );
});

test("a first rate can price earlier uses", async () => {
  const [workOrder, truck] = await createOrderAndEquipment({ hourlyRate: 0 });
  await allocateEquipment(worker, workOrder, truck);
  await admin.patch(`/equipment/${truck.id}`, {
    hourlyRate: 50,
    priceEarlierWork: true,
  });
  assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 100);
});

test("deleting a use removes its cost", async () => {
  const [workOrder, truck] = await createOrderAndEquipment();
  await worker.delete(
    `/equipment-uses/${(await allocateEquipment(worker, workOrder, truck)).id}`,
  );
  assert.equal((await getWorkOrder(admin, workOrder)).costTotal, 0);
});
