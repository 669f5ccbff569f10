import { randomUUID } from "node:crypto";

import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import {
  createAcceptedItems,
  readAcceptedItems,
} from "@townkeep/mobile/src/store/outbox/acceptedItems";
import { describeRejection } from "@townkeep/mobile/src/store/outbox/rejections";
import { buildFieldJob } from "@townkeep/mobile/src/utils/workLog/buildFieldJob";
import {
  buildOrderThread,
  queueComment,
} from "@townkeep/mobile/src/utils/threads";
import { buildTarget } from "@townkeep/mobile/src/utils/workLog/workRecords";

import { setUpCrewFixture } from "../support/crewFixture";

const {
  applyRestore,
  createEquipment,
  createStaffClient,
  createWorkOrder,
  getWorkOrder,
  PDF_BYTES,
  signIn,
  startInMemoryTestServer,
  TEST_POSITION,
} = globalThis.serverSide;

const fixture = setUpCrewFixture();

let backup;

function takeBackup(backupAt = new Date().toISOString()) {
  return { backupAt, snapshot: fixture.server.context.db.serialize() };
}

/** Replaces the server's data, and resolves to a new session of the administrator. */
async function restoreBackup({ snapshot, backupAt }, now = backupAt) {
  const { server, admin } = fixture;
  Object.assign(server, startInMemoryTestServer({ snapshot }));
  applyRestore(server.context.db, { backupAt, now });
  return signIn(server, admin);
}

async function signInAndSend(client = fixture.worker) {
  fixture.device.switches.isOffline = false;
  await fixture.device.signIn(client);
  await fixture.device.flush();
}

beforeEach(() => {
  backup = takeBackup();
});

test("work sent since the backup is sent again, with its corrections and photo", async () => {
  const { device, order, reconnect } = fixture;
  const photoKey = await device.storePhoto();
  const id = await device.logWork(order, { photoKeys: [photoKey] });
  await reconnect();
  await device.correctEntry(order, id, { notes: "Corrected" });
  await device.flush();
  await device.changeStatus(order, "completed");
  await device.flush();

  const admin = await restoreBackup(backup);
  await signInAndSend();

  expect(await getWorkOrder(admin, order)).toMatchObject({
    status: "completed",
    costTotal: 60,
    logEntries: [{ id, notes: "Corrected", photoKeys: [photoKey] }],
  });
  expect(device.getItems()).toEqual([]);
});

test("a comment is sent again, with its photo and PDF", async () => {
  const { device, order, reconnect } = fixture;
  const file = { key: randomUUID(), name: "plan.pdf", size: PDF_BYTES.length };
  device.photos.set(file.key, new Blob([PDF_BYTES]));
  const comment = {
    id: randomUUID(),
    text: "See the plan",
    photoKeys: [await device.storePhoto()],
    files: [file],
  };
  await queueComment(device.runtime, buildOrderThread(order), comment);
  await reconnect();

  const admin = await restoreBackup(backup);
  await signInAndSend();

  expect((await getWorkOrder(admin, order)).comments).toMatchObject([comment]);
});

describe("what was started in the field", () => {
  let workType;
  beforeEach(async () => {
    const { admin, organization } = fixture;
    await admin.patch(`/organizations/${organization.id}`, {
      fieldCanCreateOrders: true,
      fieldCanUseAssets: true,
    });
    workType = await admin.post("/work-types", {
      name: "Sign check",
      category: "road",
      checklist: ["Post upright"],
    });
    backup = takeBackup();
  });

  test("a job is sent again, with its hours and checklist result", async () => {
    const { device, worker, reconnect } = fixture;
    const { runtime } = device;
    const record = buildFieldJob(runtime, {
      workType,
      assignees: [worker.member],
      address: "1 Main Street",
    });
    const job = { id: record.recordId };
    await runtime.outbox.createRecords([record]);
    await device.logWork(job);
    await runtime.outbox.updateRecord(
      buildTarget(job, "checklistItem", record.payload.checklistItems[0].id),
      { changes: { result: "fail", note: "Leaning" } },
    );
    await reconnect();

    const admin = await restoreBackup(backup);
    await signInAndSend();

    expect(await getWorkOrder(admin, job)).toMatchObject({
      costTotal: 60,
      checklist: [{ result: "fail", note: "Leaning" }],
    });
  });

  test("an asset is sent again, with its rating", async () => {
    const { outbox, clock } = fixture.device.runtime;
    const assetId = randomUUID();
    const savedAt = clock.now();
    await outbox.createRecords([
      {
        recordType: "asset",
        recordId: assetId,
        payload: {
          name: "Stop sign",
          type: "other",
          ...TEST_POSITION,
          savedAt,
        },
      },
      {
        recordType: "conditionRating",
        recordId: randomUUID(),
        payload: { assetId, condition: "poor", savedAt },
      },
    ]);
    await fixture.reconnect();

    const admin = await restoreBackup(backup);
    await signInAndSend();

    expect((await admin.get(`/assets/${assetId}`)).condition).toBe("poor");
  });
});

test("work is sent again after the restore of a backup that is dated in the future", async () => {
  const { device, order, reconnect } = fixture;
  await device.logWork(order);
  await reconnect();

  const backupAt = addMilliseconds(backup.backupAt, 7 * DAY_MS);
  const admin = await restoreBackup(
    { ...backup, backupAt },
    new Date().toISOString(),
  );
  await signInAndSend();

  expect((await getWorkOrder(admin, order)).costTotal).toBe(60);
});

test("the member is told that their work is sent again", async () => {
  const { device, order, reconnect } = fixture;
  await device.logWork(order);
  await reconnect();
  await restoreBackup(backup);
  await device.signIn(fixture.worker);
  device.runtime.feedback.clearSessionFeedback();
  await device.flush();

  expect(device.runtime.feedback.store.getState().toasts).toMatchObject([
    { message: expect.stringContaining("restored from a backup") },
  ]);
});

test("lost work is sent before the unsent changes to it", async () => {
  const { device, order, reconnect } = fixture;
  const id = await device.logWork(order);
  await reconnect();
  device.switches.isOffline = true;
  await device.correctEntry(order, id, { notes: "Unsent" });

  const admin = await restoreBackup(backup);
  await signInAndSend();

  expect((await getWorkOrder(admin, order)).logEntries).toMatchObject([
    { notes: "Unsent" },
  ]);
});

test("a deleted entry and a removed photo do not come back", async () => {
  const { device, order, reconnect } = fixture;
  const photoKey = await device.storePhoto();
  const id = await device.logWork(order, { photoKeys: [photoKey] });
  const deletedId = await device.logWork(order, {
    photoKeys: [await device.storePhoto()],
  });
  await reconnect();
  await device.correctEntry(order, id, {}, { removedPhotoKeys: [photoKey] });
  await device.deleteEntry(order, deletedId);
  await device.flush();

  const admin = await restoreBackup(backup);
  await signInAndSend();

  expect((await getWorkOrder(admin, order)).logEntries).toMatchObject([
    { id, photoKeys: [] },
  ]);
  expect(device.getItems()).toEqual([]);
});

test("work that the backup holds is not sent again", async () => {
  const { device, order, worker, reconnect } = fixture;
  await device.logWork(order);
  await reconnect();
  await restoreBackup(takeBackup(addMilliseconds(backup.backupAt, DAY_MS)));
  await device.signIn(worker);

  expect(device.getItems()).toEqual([]);
});

test("work is sent again once for each restore", async () => {
  const { device, order, reconnect } = fixture;
  await device.logWork(order);
  await reconnect();
  await restoreBackup(backup);
  await signInAndSend();
  await device.restart();

  expect(device.getItems()).toEqual([]);
});

test("a device that missed two restores sends what the first one lost", async () => {
  const { device, order, reconnect } = fixture;
  await device.logWork(order);
  await reconnect();
  await restoreBackup(backup);
  const admin = await restoreBackup(
    takeBackup(addMilliseconds(backup.backupAt, DAY_MS)),
  );
  await signInAndSend();

  expect((await getWorkOrder(admin, order)).costTotal).toBe(60);
});

test("work whose order was made after the backup needs attention", async () => {
  const { device, admin, worker, reconnect } = fixture;
  await device.logWork(await createWorkOrder(admin, { assignees: [worker] }));
  await reconnect();
  await restoreBackup(backup);
  await signInAndSend();

  const [item] = device.getItems();
  expect(item.state).toBe("needs_attention");
  expect(describeRejection(item, { hasOrderAccess: false }).cause).toContain(
    "restored from a backup that lacks this work order",
  );
});

test("a machine's hours are recovered when its operator is invited again", async () => {
  const { device, order, server } = fixture;
  const assignOrder = (office, { member }) =>
    office.patch(`/work-orders/${order.id}`, { assigneeIds: [member.id] });
  const truck = await createEquipment(fixture.admin);
  backup = takeBackup();
  const operator = await createStaffClient(server, fixture.admin);
  await assignOrder(fixture.admin, operator);
  await signInAndSend(operator);
  await device.logWork(order, { equipment: [truck] });
  await device.flush();

  const admin = await restoreBackup(backup);
  const { email } = operator;
  const invitedOperator = await createStaffClient(server, admin, { email });
  await assignOrder(admin, invitedOperator);
  await signInAndSend(invitedOperator);

  expect((await getWorkOrder(admin, order)).equipmentUses).toMatchObject([
    { operatorId: invitedOperator.member.id },
  ]);
});

describe("a worker hired after the backup", () => {
  let email;
  let admin;

  async function hireWorker(office, fields) {
    const worker = await createStaffClient(fixture.server, office, fields);
    await office.patch(`/work-orders/${fixture.order.id}`, {
      assigneeIds: [worker.member.id],
    });
    return worker;
  }

  beforeEach(async () => {
    const { device, order } = fixture;
    ({ email } = await hireWorker(fixture.admin));
    await signInAndSend({ email });
    await device.logWork(order);
    await device.flush();
    device.switches.isOffline = true;
    await device.logWork(order, { hours: 1 });
    await device.runtime.timer.start(order);
    admin = await restoreBackup(backup);
  });

  test("gets back their sent and unsent work when they are invited again", async () => {
    const worker = await hireWorker(admin, { email });
    await signInAndSend(worker);

    expect(await getWorkOrder(admin, fixture.order)).toMatchObject({
      costTotal: 90,
      logEntries: Array(2).fill({ memberId: worker.member.id }),
    });
  });

  test("gets back their running timer when they are invited again", async () => {
    await signInAndSend(await hireWorker(admin, { email }));
    const { memberState } = fixture.device.runtime;
    await memberState.refresh();

    expect(memberState.getValue("timer").workOrderId).toBe(fixture.order.id);
  });

  test("does not have their work sent by another new worker", async () => {
    await signInAndSend(await hireWorker(admin));

    expect((await getWorkOrder(admin, fixture.order)).costTotal).toBe(0);
  });
});

describe("the copies of accepted work", () => {
  const countCopies = async () => ({
    items: (await readAcceptedItems(fixture.device.storage.methods)).length,
    photos: fixture.device.photos.size,
  });

  beforeEach(async () => {
    const { device, order, reconnect } = fixture;
    await device.logWork(order, { photoKeys: [await device.storePhoto()] });
    await reconnect();
  });

  test.each([
    [13, { items: 2, photos: 1 }],
    [15, { items: 0, photos: 0 }],
  ])("after %i days number %j", async (dayCount, expectedCounts) => {
    const { clock, outbox } = fixture.device.runtime;
    const later = addMilliseconds(clock.now(), dayCount * DAY_MS);
    jest.spyOn(clock, "now").mockReturnValue(later);
    await outbox.flush();

    expect(await countCopies()).toEqual(expectedCounts);
  });

  test("give way to unsent work when storage is full", async () => {
    const { device, order } = fixture;
    device.switches.isOffline = true;
    await device.runtime.offlineCache.evictAll();
    device.storage.limits.maxTotalLength = device.storage.getTotalLength();
    await device.logWork(order);

    expect(device.getItems()).toHaveLength(1);
  });

  test("give their photos' room to a new photo", async () => {
    const { runtime, photos } = fixture.device;
    const photoStore = {
      ...runtime.services.photoStore,
      async save(key, uri) {
        if (photos.size > 0) throw new Error("Quota exceeded");
        photos.set(key, uri);
      },
    };
    await createAcceptedItems(
      { ...runtime.services, photoStore },
      runtime.clock,
    ).priorityPhotoStore.save("new", "file:///new.jpg");

    expect([...photos.keys()]).toEqual(["new"]);
  });
});
