import { randomUUID } from "node:crypto";

import { overlayRecords } from "@townkeep/mobile/src/store/outbox/overlay";
import { RECORD_TYPES } from "@townkeep/mobile/src/store/outbox/recordTypes";
import { describeRejection } from "@townkeep/mobile/src/store/outbox/rejections";
import { buildTarget } from "@townkeep/mobile/src/utils/workLog/workRecords";

import { setUpCrewFixture } from "../support/crewFixture";

const { buildSpan, TEST_POSITION } = globalThis.serverSide;

const REFUSAL = { status: 400, code: "invalid", message: "Not accepted." };

const fixture = setUpCrewFixture();

function refuseRequests(isRefused) {
  fixture.device.switches.override = (request) =>
    isRefused(request) && { refusal: REFUSAL };
}

describe("a tick of a checklist item that the office removed", () => {
  beforeEach(async () => {
    const { device, admin, order, reconnect } = fixture;
    await admin.patch(`/work-orders/${order.id}`, { checklist: ["Cones out"] });
    await reconnect();
    await device.runtime.queryClient.refetchQueries();
    await admin.patch(`/work-orders/${order.id}`, { checklist: [] });
    const [{ id }] = device.getWorkOrder(order).checklist;
    await device.runtime.outbox.updateRecord(
      buildTarget(order, "checklistItem", id),
      { changes: { done: true } },
    );
    await device.flush();
  });

  test("holds back no later status change", async () => {
    const { device, order, fetchOrder } = fixture;
    await device.changeStatus(order, "in_progress");
    await device.flush();

    expect((await fetchOrder()).status).toBe("in_progress");
  });

  test("is explained by its cause and the next step", () => {
    expect(describeRejection(fixture.device.getItems()[0])).toEqual({
      cause: "This checklist item was removed before your change arrived.",
      nextStep: "Discard the change, and tell the office if it still matters.",
    });
  });
});

describe("a rejected change is not shown as applied", () => {
  test("a Cancel leaves the status and the history as they were", async () => {
    const { device, order, reconnect } = fixture;
    await device.changeStatus(order, "cancelled");
    await reconnect();

    expect(device.getWorkOrder(order)).toMatchObject({
      status: "open",
      statusChanges: [],
      syncState: "needs_attention",
    });
  });

  test("a new entry is kept apart from the order's records and cost", async () => {
    const { device, order, reconnect } = fixture;
    refuseRequests(() => true);
    const id = await device.logWork(order);
    await reconnect();

    expect(device.getWorkOrder(order)).toMatchObject({
      status: "open",
      costTotal: 0,
      logEntries: [],
      rejectedRecords: { logEntries: [{ id, syncError: REFUSAL.message }] },
    });
  });

  test("a correction leaves the entry's cost as it was", async () => {
    const { device, order, reconnect } = fixture;
    refuseRequests(({ method }) => method === "PATCH");
    const entryId = await device.logWork(order);
    await reconnect();
    await device.correctEntry(order, entryId, buildSpan({ hours: 8 }));
    await device.flush();

    expect(device.getWorkOrder(order)).toMatchObject({
      costTotal: 60,
      logEntries: [{ laborCost: 60, syncState: "needs_attention" }],
      rejectedRecords: { logEntries: [{ laborCost: 240 }] },
    });
  });

  test("a move leaves the entry on its order", async () => {
    const { device, order, otherOrder, reconnect } = fixture;
    refuseRequests(({ method }) => method === "PATCH");
    const entryId = await device.logWork(order);
    await reconnect();
    await device.moveEntry(order, entryId, otherOrder);
    await device.flush();

    expect([order, otherOrder].map(device.getWorkOrder)).toMatchObject([
      { costTotal: 60 },
      { costTotal: 0, status: "open" },
    ]);
  });
});

describe("a record whose parent is unsent", () => {
  const recordType = "offlineOrder";
  let newOrder;

  beforeAll(() => {
    RECORD_TYPES[recordType] = {
      label: "Work order",
      requests: { create: "createWorkOrder" },
    };
  });
  afterAll(() => {
    delete RECORD_TYPES[recordType];
  });

  beforeEach(async () => {
    const { device, supervisor } = fixture;
    device.switches.isOffline = false;
    await device.signIn(supervisor);
    device.switches.isOffline = true;
    newOrder = { id: randomUUID(), title: "Fallen tree" };
    await device.runtime.outbox.createRecords([
      {
        ...buildTarget(newOrder, recordType, newOrder.id),
        payload: {
          title: newOrder.title,
          category: "road",
          priority: "high",
          ...TEST_POSITION,
        },
      },
    ]);
    await device.logWork(newOrder, { photoKeys: [await device.storePhoto()] });
  });

  test("is sent after its parent", async () => {
    await fixture.reconnect();

    expect((await fixture.fetchOrder(newOrder)).logEntries).toMatchObject([
      { laborCost: 80, photoKeys: [expect.any(String)] },
    ]);
  });

  test("waits while its parent is rejected", async () => {
    refuseRequests(({ path }) => path === "/work-orders");
    await fixture.reconnect();

    expect(fixture.device.getItems()).toMatchObject([
      { state: "needs_attention" },
      { state: "pending", wasSent: false },
      { state: "pending", wasSent: false },
    ]);
  });

  test("is discarded with its parent", async () => {
    const { device, reconnect } = fixture;
    refuseRequests(({ path }) => path === "/work-orders");
    await reconnect();
    await device.runtime.outbox.discardItems([device.getItems()[0].id]);

    expect([device.getItems(), device.photos.size]).toEqual([[], 0]);
  });

  test("has its parent shown in a list of the server's records", () => {
    const { device, order } = fixture;

    expect(
      overlayRecords([order], device.getItems(), { recordType }).records,
    ).toMatchObject([{ id: order.id }, { ...newOrder, syncState: "pending" }]);
  });
});
