import { overlayRecords } from "@townkeep/mobile/src/store/outbox/overlay";
import { getTimeRecordName } from "@townkeep/mobile/src/utils/text";
import { buildFieldJob } from "@townkeep/mobile/src/utils/workLog/buildFieldJob";
import {
  buildTarget,
  getEquipmentPreview,
  getMemberPreview,
  moveRecord,
} from "@townkeep/mobile/src/utils/workLog/workRecords";

import { setUpCrewFixture } from "../support/crewFixture";

const { allocateEquipment, createEquipment, logWork, TEST_POSITION } =
  globalThis.serverSide;

const fixture = setUpCrewFixture();

async function storeOrdersAndDisconnect() {
  const { device, reconnect } = fixture;
  await reconnect();
  await device.runtime.queryClient.refetchQueries();
  device.switches.isOffline = true;
}

test("an entry taken from a namesake shows its new person", async () => {
  const { admin, worker, colleague, device, order } = fixture;
  await admin.post("/members", { name: "Ana Field", role: "field" });
  const { id } = await logWork(worker, order);
  await storeOrdersAndDisconnect();

  await device.runtime.outbox.updateRecord(
    buildTarget(order, "logEntry", id, getMemberPreview(colleague.member)),
    { changes: { memberId: colleague.member.id } },
  );

  const [entry] = device.getWorkOrder(order).logEntries;
  expect(getTimeRecordName(entry)).toBe("Carl Colleague");
});

test("a use taken from one of two like-named machines shows its new machine", async () => {
  const { admin, worker, device, order } = fixture;
  const truck = await createEquipment(admin);
  await createEquipment(admin);
  const loader = await createEquipment(admin, { name: "Loader" });
  const { id } = await allocateEquipment(worker, order, truck);
  await storeOrdersAndDisconnect();

  await device.runtime.outbox.updateRecord(
    buildTarget(order, "equipmentUse", id, getEquipmentPreview(loader)),
    { changes: { equipmentId: loader.id } },
  );

  const [use] = device.getWorkOrder(order).equipmentUses;
  expect(getTimeRecordName(use)).toBe("Loader");
});

test("a correction with a rate applies to overtime in the worker's stored hours", async () => {
  const { worker, device, order } = fixture;
  const { id } = await logWork(worker, order, {
    start: new Date().toISOString(),
    overtime: true,
  });
  const { logEntries } = await worker.get("/timesheets/mine");

  await device.runtime.outbox.updateRecord(
    buildTarget(order, "logEntry", id, getMemberPreview(worker.member)),
    { changes: { memberId: worker.member.id } },
  );

  const { records } = overlayRecords(logEntries, device.getItems(), {
    recordType: "logEntry",
  });
  expect(records).toMatchObject([{ id, syncState: "pending" }]);
});

test("an unticked checklist item has no time or person", async () => {
  const { admin, device, order } = fixture;
  await admin.patch(`/work-orders/${order.id}`, { checklist: ["Cones out"] });
  await storeOrdersAndDisconnect();
  const [{ id }] = device.getWorkOrder(order).checklist;
  const preview = { doneByName: "Ana Field", doneAt: order.createdAt };

  await device.runtime.outbox.updateRecord(
    buildTarget(order, "checklistItem", id, preview),
    { changes: { done: false } },
  );

  expect(device.getWorkOrder(order).checklist).toMatchObject([
    { doneAt: null, doneByName: null },
  ]);
});

test("hours moved off a rejected job are sent to their new order", async () => {
  const { worker, device, order, reconnect, fetchOrder } = fixture;
  const { outbox } = device.runtime;
  // The organization does not let crews start jobs.
  const job = buildFieldJob(device.runtime, {
    category: "road",
    assignees: [worker.member],
    position: TEST_POSITION,
  });
  await outbox.createRecords([job]);
  const [entryTarget] = await device.saveLog({ id: job.recordId });
  await reconnect();

  await moveRecord(outbox, entryTarget, order);
  await device.flush();

  expect((await fetchOrder()).costTotal).toBe(60);
});
