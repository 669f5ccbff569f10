import { setUpCrewFixture } from "../support/crewFixture";
import { buildFormat1Entries } from "../support/outboxFormat1";

const { createEquipment, createWorkOrder, logWork } = globalThis.serverSide;

const fixture = setUpCrewFixture();

test("an outbox stored in format 1 is sent whole", async () => {
  const { device, admin, worker, reconnect, fetchOrder } = fixture;
  const order = await createWorkOrder(admin, {
    assignees: [worker],
    checklist: ["Cones out"],
  });
  const photoKey = await device.storePhoto();
  await device.storage.methods.multiSet(
    buildFormat1Entries({
      ownerId: worker.member.id,
      workOrderId: order.id,
      equipmentId: (await createEquipment(admin)).id,
      checklistItemId: order.checklist[0].id,
      deletedEntryId: (await logWork(worker, order)).id,
      photoKey,
    }),
  );

  await device.restart();
  await reconnect();

  expect(await fetchOrder(order)).toMatchObject({
    status: "completed",
    costTotal: 60 + 37 + 130,
    logEntries: [{ notes: "Corrected", photoKeys: [photoKey] }],
    checklist: [{ done: true }],
  });
  expect((await admin.get("/issues")).items).toMatchObject([
    { text: "Sinkhole" },
  ]);
});
