import { getRetryDelayMs } from "@townkeep/mobile/src/store/outbox/sender";

import { setUpCrewFixture } from "../support/crewFixture";

const { changeStatus, createEquipment } = globalThis.serverSide;

const fixture = setUpCrewFixture();

afterEach(() => jest.restoreAllMocks());

// Orders two events that would otherwise share a millisecond.
const waitForClockTick = () => new Promise((resolve) => setTimeout(resolve, 5));

describe("pending work", () => {
  test("counts in the order's cost and status", async () => {
    const { device, order } = fixture;
    await device.logWork(order, {
      materials: [{ desc: "Cold patch", qty: 2, unitCost: 18.5 }],
    });

    expect(device.getWorkOrder(order)).toMatchObject({
      status: "in_progress",
      costTotal: 97,
      logEntries: [{ syncState: "pending" }],
    });
  });

  test("is not counted twice when the server has it and its reply was lost", async () => {
    const { device, order } = fixture;
    Object.assign(device.switches, {
      isOffline: false,
      override: ({ method }) => ({ dropsReplies: method === "POST" }),
    });
    await device.logWork(order);
    await device.flush();
    await device.runtime.queryClient.refetchQueries();

    expect(device.getWorkOrder(order)).toMatchObject({
      costTotal: 60,
      logEntries: [{ syncState: "pending", createdAt: expect.any(String) }],
    });
  });

  test("leaves a colleague's labor out of a field worker's total", async () => {
    const { device, order, worker, colleague } = fixture;
    await device.logWork(order, {
      members: [worker.member, { id: colleague.member.id, name: "Carl" }],
    });

    expect(device.getWorkOrder(order)).toMatchObject({
      costTotal: 60,
      costExcludesOthersLabor: true,
    });
  });

  test("is saved while a request hangs", async () => {
    const { device, order, server } = fixture;
    device.switches.isOffline = false;
    server.sendRequest = () => new Promise(() => {});
    await device.logWork(order);
    await device.logWork(order, { hours: 1 });

    expect(device.getItems().map(({ state }) => state)).toEqual([
      "pending",
      "pending",
    ]);
  });

  test("shows a moved entry on the receiving order before it syncs", async () => {
    const { device, order, otherOrder, reconnect } = fixture;
    const entryId = await device.logWork(order);
    await reconnect();
    device.switches.isOffline = true;
    await device.moveEntry(order, entryId, otherOrder);

    expect(
      [order, otherOrder].map(
        (workOrder) => device.getWorkOrder(workOrder).costTotal,
      ),
    ).toEqual([0, 60]);
  });
});

describe("sending", () => {
  test("Start, an entry whose reply is lost, and Complete give one entry", async () => {
    const { device, order, reconnect, fetchOrder } = fixture;
    await device.changeStatus(order, "in_progress");
    await device.logWork(order);
    await device.changeStatus(order, "completed");

    device.switches.override = ({ path }) => ({
      dropsReplies: path === "/log-entries",
    });
    await reconnect();
    device.switches.override = null;
    await device.flush();

    expect(await fetchOrder()).toMatchObject({
      status: "completed",
      costTotal: 60,
      logEntries: [{ laborCost: 60 }],
    });
    expect(device.getItems()).toEqual([]);
  });

  test("a crew of three with a truck costs 168.00 in labor and 130.00 in equipment", async () => {
    const { device, order, admin, worker, colleague, reconnect, fetchOrder } =
      fixture;
    await admin.patch(`/members/${worker.member.id}`, { hourlyRate: 32 });
    const members = [
      worker.member,
      colleague.member,
      await admin.post("/members", { name: "Seasonal", hourlyRate: 24 }),
    ];
    await admin.patch(`/work-orders/${order.id}`, {
      assigneeIds: members.map(({ id }) => id),
    });

    await device.logWork(order, {
      members,
      equipment: [await createEquipment(admin)],
    });
    await reconnect();

    expect(await fetchOrder()).toMatchObject({
      costTotal: 298,
      logEntries: [{ laborCost: 64 }, { laborCost: 56 }, { laborCost: 48 }],
      equipmentUses: [{ cost: 130 }],
    });
  });

  test("a crew's materials are counted once", async () => {
    const { device, order, worker, colleague, reconnect, fetchOrder } = fixture;
    await device.logWork(order, {
      members: [worker.member, colleague.member],
      materials: [{ desc: "Sign", qty: 1, unitCost: 100 }],
    });
    await reconnect();

    expect((await fetchOrder()).costTotal).toBe(60 + 56 + 100);
  });

  test("overtime keeps its cost through a raise and two edits", async () => {
    const { device, order, admin, worker, reconnect, fetchOrder } = fixture;
    const entryId = await device.logWork(order, { overtime: true });
    const pendingCost = device.getWorkOrder(order).costTotal;
    await waitForClockTick();
    await admin.patch(`/members/${worker.member.id}`, { hourlyRate: 34 });
    await device.correctEntry(order, entryId, { notes: "First" });
    await reconnect();
    await device.correctEntry(order, entryId, { notes: "Second" });
    await device.flush();

    expect(pendingCost).toBe(90);
    expect((await fetchOrder()).logEntries).toMatchObject([
      { laborCost: 90, notes: "Second" },
    ]);
  });

  test.each([500, 503, 408, 429])(
    "status %i leaves the item pending",
    async (status) => {
      const { device, order, reconnect } = fixture;
      device.switches.refusal = {
        status,
        code: "temporary",
        message: "Try later.",
      };
      await device.logWork(order);
      await reconnect();

      expect(device.getItems()).toMatchObject([{ state: "pending" }]);
    },
  );

  test("a failed item is retried without being asked", async () => {
    const { device, order } = fixture;
    await device.logWork(order);
    await device.flush();
    device.switches.isOffline = false;

    await globalThis.serverSide.waitUntil(() => device.getItems().length === 0);
    expect(device.getWorkOrder(order).logEntries).toMatchObject([
      { laborCost: 60 },
    ]);
  });

  test.each([
    ["accepted", null],
    ["rejected", { status: 400, code: "invalid", message: "No." }],
  ])(
    "draining reads each %s item a bounded number of times",
    async (outcome, refusal) => {
      const { device, order, worker, reconnect } = fixture;
      const itemCount = 150;
      const multiGet = jest.spyOn(device.storage.methods, "multiGet");
      await device.restart();
      await device.logWork(order, {
        members: Array(itemCount).fill(worker.member),
      });
      await device.flush();
      multiGet.mockClear();
      device.switches.refusal = refusal;
      await reconnect();

      expect(device.getItems().filter(({ lastError }) => !lastError)).toEqual(
        [],
      );
      expect(multiGet.mock.calls.flat(2).length).toBeLessThan(20 * itemCount);
    },
  );

  test("an accepted item that cannot be cached is logged, and holds nothing back", async () => {
    const { device, order, reconnect, fetchOrder } = fixture;
    await device.logWork(order);
    await device.changeStatus(order, "completed");
    const cacheError = new Error("Malformed cached order");
    jest
      .spyOn(device.runtime.queryClient, "setQueryData")
      .mockImplementation(() => {
        throw cacheError;
      });
    const logError = jest.spyOn(console, "error").mockImplementation();
    await reconnect();

    expect(logError).toHaveBeenCalledWith(expect.any(String), cacheError);
    expect([(await fetchOrder()).status, device.getItems()]).toEqual([
      "completed",
      [],
    ]);
  });

  test("the retry delay doubles up to two minutes", () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    const delays = [1, 2, 3, 50].map(getRetryDelayMs);

    expect(delays).toEqual([2000, 4000, 8000, 120_000]);
  });

  test("a photo that cannot upload does not hold back Complete", async () => {
    const { device, order, reconnect, fetchOrder } = fixture;
    await device.logWork(order, { photoKeys: [await device.storePhoto()] });
    await device.changeStatus(order, "completed");
    device.switches.override = ({ path }) => ({ isOffline: path === "/media" });
    await reconnect();

    expect((await fetchOrder()).status).toBe("completed");
  });

  test("a local photo is kept after the server has attached it", async () => {
    const { device, order, reconnect, fetchOrder } = fixture;
    const photoKey = await device.storePhoto();
    await device.logWork(order, { photoKeys: [photoKey] });
    await reconnect();

    expect((await fetchOrder()).logEntries[0].photoKeys).toEqual([photoKey]);
    expect([...device.photos.keys()]).toEqual([photoKey]);
  });

  test("deleting an entry that may have arrived deletes it on the server", async () => {
    const { device, order, reconnect, fetchOrder } = fixture;
    const entryId = await device.logWork(order);
    device.switches.dropsReplies = true;
    await reconnect();
    await device.deleteEntry(order, entryId);
    device.switches.dropsReplies = false;
    await device.flush();

    expect(await fetchOrder()).toMatchObject({
      logEntries: [],
      audit: [{ action: "delete" }],
    });
  });

  test("the member whose edit lost is told which field", async () => {
    const { device, order, admin, reconnect } = fixture;
    const entryId = await device.logWork(order);
    await reconnect();
    device.switches.isOffline = true;
    await device.correctEntry(order, entryId, { notes: "Older" });
    await waitForClockTick();
    await admin.patch(`/log-entries/${entryId}`, { notes: "Newer" });
    await reconnect();

    expect(device.runtime.feedback.store.getState().toasts).toMatchObject([
      { message: expect.stringContaining("notes") },
    ]);
  });

  test("an edit that is resent after the member's own later edit is not reported as lost", async () => {
    const { device, order, worker, reconnect } = fixture;
    const entryId = await device.logWork(order);
    await reconnect();
    device.switches.isOffline = true;
    await device.correctEntry(order, entryId, { notes: "Older" });
    await waitForClockTick();
    await device.correctEntry(order, entryId, { notes: "Newer" });
    await waitForClockTick();
    // As if both were sent, and the app ended before it stored the responses.
    for (const { payload } of device.getItems())
      await worker.patch(`/log-entries/${entryId}`, payload);
    await reconnect();

    expect(device.runtime.feedback.store.getState().toasts).toEqual([]);
  });
});

describe("a rejected entry", () => {
  let entryId;

  beforeEach(async () => {
    const { device, order, reconnect } = fixture;
    entryId = await device.logWork(order, {
      notes: "Rejected",
      photoKeys: [await device.storePhoto()],
    });
    const refusal = {
      status: 400,
      code: "invalid",
      message: "The server says no.",
    };
    device.switches.override = ({ body }) =>
      String(body).includes("Rejected") &&
      String(body).includes(order.id) && { refusal };
    await reconnect();
  });

  test("needs attention, with the server's message", () => {
    expect(fixture.device.getItems()[0]).toMatchObject({
      state: "needs_attention",
      lastError: "The server says no.",
    });
  });

  test("holds back neither that order's other entries nor its status changes", async () => {
    const { device, order, fetchOrder } = fixture;
    await device.logWork(order, { hours: 1 });
    await device.changeStatus(order, "completed");
    await device.flush();

    expect(await fetchOrder()).toMatchObject({
      status: "completed",
      costTotal: 30,
    });
  });

  test("is sent once it is edited", async () => {
    const { device, order, fetchOrder } = fixture;
    await device.correctEntry(order, entryId, { notes: "Corrected" });
    await device.flush();

    expect((await fetchOrder()).logEntries).toMatchObject([
      { notes: "Corrected" },
    ]);
  });

  test("is sent with its photo once it is moved", async () => {
    const { device, order, otherOrder, fetchOrder } = fixture;
    await device.moveEntry(order, entryId, otherOrder);
    await device.flush();

    expect((await fetchOrder(otherOrder)).logEntries).toMatchObject([
      { id: entryId, photoKeys: [expect.any(String)] },
    ]);
  });

  test("is sent when it is retried", async () => {
    const { device, fetchOrder } = fixture;
    device.switches.override = null;
    await device.runtime.outbox.retryItems([device.getItems()[0].id]);
    await device.flush();

    expect((await fetchOrder()).costTotal).toBe(60);
  });

  test("takes its photos with it when it is discarded", async () => {
    const { device } = fixture;
    await device.runtime.outbox.discardItems([device.getItems()[0].id]);

    expect([device.getItems(), device.photos.size]).toEqual([[], 0]);
  });
});

test("work saved before the order was cancelled is accepted after it", async () => {
  const { device, order, admin, reconnect, fetchOrder } = fixture;
  await device.logWork(order);
  await waitForClockTick();
  await changeStatus(admin, order, "cancelled");
  await reconnect();

  expect(await fetchOrder()).toMatchObject({
    status: "cancelled",
    costTotal: 60,
  });
});

test("a deletion made before the worker was taken off the order is accepted after it", async () => {
  const { device, order, admin, reconnect, fetchOrder } = fixture;
  const entryId = await device.logWork(order);
  await device.flush();
  await device.deleteEntry(order, entryId);
  await waitForClockTick();
  await admin.patch(`/work-orders/${order.id}`, { assigneeIds: [] });
  await reconnect();

  expect([(await fetchOrder()).costTotal, device.getItems()]).toEqual([0, []]);
});

describe("a rejected move", () => {
  async function moveSentEntry() {
    const { device, order, otherOrder, reconnect } = fixture;
    await waitForClockTick();
    const start = device.runtime.clock.now();
    const entryId = await device.logWork(order, { start });
    await reconnect();
    device.switches.isOffline = true;
    await device.moveEntry(order, entryId, otherOrder);
  }

  async function expectCostOnFirstOrder(errorCode) {
    const { device, order, otherOrder, reconnect, fetchOrder } = fixture;
    await reconnect();
    const expectedOrders = [{ costTotal: 60 }, { costTotal: 0 }];
    expect({
      items: device.getItems(),
      shown: [device.getWorkOrder(order), device.getWorkOrder(otherOrder)],
      stored: [await fetchOrder(order), await fetchOrder(otherOrder)],
    }).toMatchObject({
      items: [{ state: "needs_attention", errorCode }],
      shown: expectedOrders,
      stored: expectedOrders,
    });
  }

  test("leaves the entry on its order when that was invoiced meanwhile", async () => {
    const { order, admin } = fixture;
    await moveSentEntry();
    await changeStatus(admin, order, "completed");
    await admin.post("/invoices", {
      workOrderIds: [order.id],
      billTo: "Granite Mutual",
    });
    await expectCostOnFirstOrder("invoiced");
  });

  test("leaves the entry on its order when the other was cancelled before it began", async () => {
    await changeStatus(fixture.admin, fixture.otherOrder, "cancelled");
    await moveSentEntry();
    await expectCostOnFirstOrder("bad_transition");
  });
});

test("an entry that was moved offline arrives although its first order rejects it", async () => {
  const { device, order, otherOrder, admin, reconnect, fetchOrder } = fixture;
  await changeStatus(admin, order, "cancelled");
  const entryId = await device.logWork(order);
  await device.flush();
  await device.moveEntry(order, entryId, otherOrder);
  await reconnect();

  expect([(await fetchOrder(otherOrder)).costTotal, device.getItems()]).toEqual(
    [60, []],
  );
});

test("an order stays started when its first entry is deleted before it is sent", async () => {
  const { device, order, otherOrder, reconnect, fetchOrder } = fixture;
  await device.logWork(otherOrder);
  await device.deleteEntry(order, await device.logWork(order));
  await reconnect();

  expect(await fetchOrder()).toMatchObject({
    status: "in_progress",
    logEntries: [],
  });
});

test("a photo that is removed while it uploads is not attached", async () => {
  const { device, order, reconnect, fetchOrder } = fixture;
  const photoKey = await device.storePhoto();
  const entryId = await device.logWork(order, { photoKeys: [photoKey] });
  device.switches.override = ({ path }) => {
    if (path !== "/media") return {};
    device.correctEntry(order, entryId, {}, { removedPhotoKeys: [photoKey] });
    return { delayMs: 100 };
  };
  await reconnect();
  await device.flush();

  expect((await fetchOrder()).logEntries[0].photoKeys).toEqual([]);
});
