import assert from "node:assert/strict";
import { after, test } from "node:test";

import {
  allocateEquipment,
  buildSpan,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
after(server.release);
const { admin, worker, colleague } = await createTown(server);

const EIGHT_TO_ELEVEN = { start: "2026-01-12T08:00:00.000Z", hours: 3 };
const TEN_TO_TWELVE = { start: "2026-01-12T10:00:00.000Z", hours: 2 };

/** A new crew member on two orders, with 8:00 to 11:00 logged on the first. */
async function createLoggedMorning() {
  const { id: memberId } = await admin.post("/members", { name: "Tom" });
  const assigneeIds = [worker.member.id, colleague.member.id, memberId];
  const firstOrder = await createWorkOrder(admin, { assigneeIds });
  const secondOrder = await createWorkOrder(admin, { assigneeIds });
  const entry = await logWork(worker, firstOrder, {
    memberId,
    ...EIGHT_TO_ELEVEN,
  });
  return { memberId, firstOrder, secondOrder, entry };
}

async function listOverlaps(workOrder, client = admin) {
  return (await getWorkOrder(client, workOrder)).overlaps;
}

test("one person's overlapping hours on two orders are flagged with the other order", async () => {
  const { memberId, firstOrder, secondOrder, entry } =
    await createLoggedMorning();
  await logWork(worker, secondOrder, { memberId, ...TEN_TO_TWELVE });

  assert.deepEqual(await listOverlaps(firstOrder), [
    {
      recordId: entry.id,
      workOrderId: secondOrder.id,
      workOrderNumber: secondOrder.number,
    },
  ]);
});

test("both entries are flagged when two people log the same person's hours", async () => {
  const { memberId, firstOrder } = await createLoggedMorning();
  await logWork(colleague, firstOrder, { memberId, ...EIGHT_TO_ELEVEN });

  assert.equal((await listOverlaps(firstOrder)).length, 2);
});

test("hours that only touch are not flagged", async () => {
  const { memberId, firstOrder, entry } = await createLoggedMorning();
  await logWork(worker, firstOrder, { memberId, start: entry.end });

  assert.deepEqual(await listOverlaps(firstOrder), []);
});

test("the flag goes when the other entry is deleted", async () => {
  const { memberId, firstOrder, secondOrder } = await createLoggedMorning();
  const { id } = await logWork(worker, secondOrder, {
    memberId,
    ...TEN_TO_TWELVE,
  });
  await worker.delete(`/log-entries/${id}`);

  assert.deepEqual(await listOverlaps(firstOrder), []);
});

test("a machine's overlapping uses are flagged", async () => {
  const { firstOrder, secondOrder } = await createLoggedMorning();
  const truck = await createEquipment(admin);
  const use = await allocateEquipment(
    worker,
    firstOrder,
    truck,
    EIGHT_TO_ELEVEN,
  );
  await allocateEquipment(worker, secondOrder, truck, TEN_TO_TWELVE);

  assert.deepEqual(
    (await listOverlaps(firstOrder)).map(({ recordId }) => recordId),
    [use.id],
  );
});

test("a field worker is not shown the other order", async () => {
  const { memberId, firstOrder } = await createLoggedMorning();
  await logWork(admin, await createWorkOrder(admin), {
    memberId,
    ...TEN_TO_TWELVE,
  });

  assert.equal(await listOverlaps(firstOrder, worker), undefined);
});

test("the form can ask for the spans of a person on the order", async () => {
  const { memberId, secondOrder } = await createLoggedMorning();
  const { items } = await worker.get("/log-entries/overlaps", {
    workOrderId: secondOrder.id,
    memberId,
    ...buildSpan(TEN_TO_TWELVE),
  });

  assert.deepEqual(items, [buildSpan(EIGHT_TO_ELEVEN)]);
});

test("a field worker cannot ask for the spans of someone who is not on the order", async () => {
  const { firstOrder } = await createLoggedMorning();
  await assert.rejects(
    worker.get("/log-entries/overlaps", {
      workOrderId: firstOrder.id,
      memberId: admin.member.id,
      ...buildSpan(),
    }),
    { status: 403 },
  );
});
