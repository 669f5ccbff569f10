import { ASSIGNED_ORDERS_KEY } from "@townkeep/mobile/src/store/offlineQueries";

import { setUpCrewFixture } from "../support/crewFixture";

const { insertManyAssets, insertManyWorkOrders } = globalThis.serverSide;

const fixture = setUpCrewFixture();

test("200 queued entries and the assigned orders load offline from a 6 MB store in a large town", async () => {
  const { server, device, admin, worker, order } = fixture;
  Object.assign(device.storage.limits, {
    maxTotalLength: 6_000_000,
    maxValueLength: 2_000_000,
  });
  await insertManyAssets(server, admin, 4000);
  await insertManyWorkOrders(server, admin, 5700);
  await insertManyWorkOrders(server, admin, 298, {
    assigneeIds: [worker.member.id],
    description: "x".repeat(2000),
  });
  await device.runtime.queryClient.invalidateQueries();
  device.switches.isOffline = false;
  await device.refresh();
  device.switches.isOffline = true;
  for (let index = 0; index < 200; index += 1)
    await device.logWork(order, { notes: "n".repeat(2000) });

  await device.restart();

  const assignedOrders =
    device.runtime.queryClient.getQueryData(ASSIGNED_ORDERS_KEY);
  expect(assignedOrders.map(device.getWorkOrder)).toHaveLength(300);
  expect(device.getWorkOrder(order).logEntries).toHaveLength(200);
});

test("the cache gives way to the outbox when storage is full", async () => {
  const { device, order } = fixture;
  device.storage.limits.maxTotalLength = device.storage.getTotalLength();
  await device.logWork(order);
  await device.restart();

  expect(device.getItems()).toHaveLength(1);
});

test("a crew entry that does not fit is reported, and none of it is queued", async () => {
  const { device, order, worker, colleague } = fixture;
  await device.runtime.offlineCache.evictAll();
  device.storage.limits.maxTotalLength = device.storage.getTotalLength() + 1000;

  await expect(
    device.logWork(order, { members: [worker.member, colleague.member] }),
  ).rejects.toThrow("not saved");
  await device.restart();
  expect(device.getItems()).toEqual([]);
});
