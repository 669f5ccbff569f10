import { ASSIGNED_ORDERS_KEY } from "@townkeep/mobile/src/store/offlineQueries";
import { getOfflineReadiness } from "@townkeep/mobile/src/store/offlineReadiness";

import { setUpCrewFixture } from "../support/crewFixture";

const {
  createIssue,
  createWorkOrder,
  insertManyWorkOrders,
  logWork,
  TEST_POSITION,
  uploadPhoto,
} = globalThis.serverSide;

const fixture = setUpCrewFixture();

function listAssignedOrders() {
  return fixture.device.runtime.queryClient.getQueryData(ASSIGNED_ORDERS_KEY);
}

function getReadiness() {
  const { offlineCache, photoCopies } = fixture.device.runtime;
  return getOfflineReadiness(
    listAssignedOrders(),
    offlineCache.store.getState(),
    photoCopies.store.getState(),
  );
}

function findCopyKey({ id }) {
  return [...fixture.device.storage.cacheValues.keys()].find((key) =>
    key.endsWith(id),
  );
}

async function refreshOnce() {
  const { device } = fixture;
  await device.runtime.queryClient.invalidateQueries();
  device.switches.isOffline = false;
  await device.refresh();
  device.switches.isOffline = true;
}

test("an order with 600 entries opens whole after an offline restart", async () => {
  const { device, worker, order } = fixture;
  for (let index = 0; index < 600; index += 1)
    await logWork(worker, order, { notes: "n".repeat(1000) });
  await refreshOnce();
  await device.restart();

  expect(device.getWorkOrder(order).logEntries).toHaveLength(600);
});

test("1,000 orders of a crew of five are stored, and more than that are reported", async () => {
  const { server, device, admin, worker } = fixture;
  const crew = await Promise.all(
    ["Tom", "Luis", "Mei", "Omar"].map((name) =>
      admin.post("/members", { name }),
    ),
  );
  await insertManyWorkOrders(server, admin, 1000, {
    assigneeIds: [worker.member, ...crew].map(({ id }) => id),
    description: "x".repeat(2000),
  });
  await refreshOnce();
  await device.restart();

  expect(listAssignedOrders().map(device.getWorkOrder)).toHaveLength(1000);
  expect(getReadiness()).toBe("tooManyOrders");
});

test("the town's map area is known after an offline restart", async () => {
  const { device } = fixture;
  await device.restart();

  expect(
    device.runtime.queryClient.getQueryData(["getMapSettings", undefined]).area,
  ).toMatchObject({ south: TEST_POSITION.lat, west: TEST_POSITION.lng });
});

test("a device that has stored every order is ready", () => {
  expect(getReadiness()).toBe("ready");
});

test("a device is not ready while a new report photo is downloading", async () => {
  const { device, admin, order } = fixture;
  const issue = await createIssue(admin, {
    photoKeys: [await uploadPhoto(admin)],
  });
  await admin.post(`/issues/${issue.id}/duplicate`, { workOrderId: order.id });
  let readinessDuringDownload;
  device.downloadThumbnail = async () => {
    readinessDuringDownload = getReadiness();
    return "data:image/jpeg;base64,";
  };
  await refreshOnce();

  expect(readinessDuringDownload).toBe("missingPhotos");
});

test("a device with no room for an order is not ready", async () => {
  const { device, admin, worker } = fixture;
  await createWorkOrder(admin, { assignees: [worker] });
  device.storage.limits.maxTotalLength = device.storage.getTotalLength() + 100;
  await refreshOnce();

  expect(getReadiness()).toBe("storageFull");
});

test("a truncated copy counts as missing, and the others still open", async () => {
  const { device, order, otherOrder } = fixture;
  device.storage.cacheValues.set(findCopyKey(order), '{"queryKey":["getWo');
  await device.restart();

  expect(getReadiness()).toBe("missingOrders");
  expect(device.getWorkOrder(otherOrder).id).toBe(otherOrder.id);
});

test("copies that another tab evicted are stored again", async () => {
  fixture.device.storage.cacheValues.clear();
  await refreshOnce();

  expect(findCopyKey(fixture.order)).toBeDefined();
});

test("the copy of an order that is no longer assigned is removed", async () => {
  const { admin, order } = fixture;
  await admin.patch(`/work-orders/${order.id}`, { assigneeIds: [] });
  await refreshOnce();

  expect(findCopyKey(order)).toBeUndefined();
});
