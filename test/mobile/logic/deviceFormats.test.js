import {
  decodeMemberValue,
  decodeQuery,
  encodeMemberValue,
  LOG_DRAFT_DEFAULTS,
  WORK_ORDER_DEFAULTS,
} from "@townkeep/mobile/src/store/storedFormats";
import { getLogDraftName } from "@townkeep/mobile/src/store/timer";

import { setUpCrewFixture } from "../support/crewFixture";
import {
  buildFormat1DeviceEntries,
  FORMAT_1_SPAN,
} from "../support/deviceFormat1";

describe("a device that ran release 1", () => {
  const fixture = setUpCrewFixture();
  const getValue = (name) => fixture.device.runtime.memberState.getValue(name);

  beforeEach(async () => {
    const { device, worker, order, otherOrder } = fixture;
    device.storage.cacheValues.clear();
    await device.storage.methods.multiSet(
      buildFormat1DeviceEntries({
        memberId: worker.member.id,
        workOrderId: order.id,
        timedOrderId: otherOrder.id,
        updatedAt: order.updatedAt,
      }),
    );
    await device.restart();
  });

  test("logs work on its stored order with no signal", async () => {
    const { device, order } = fixture;
    await device.logWork(order);

    expect(device.getWorkOrder(order).costTotal).toBe(60);
  });

  test("has every list on its stored order that the server now sends", async () => {
    const { device, worker, order } = fixture;
    const getListNames = (workOrder) =>
      Object.keys(workOrder).filter((name) => Array.isArray(workOrder[name]));

    expect(getListNames(device.getWorkOrder(order))).toEqual(
      expect.arrayContaining(
        getListNames(await worker.get(`/work-orders/${order.id}`)),
      ),
    );
  });

  test("moves its copies out of AsyncStorage at the next sync", async () => {
    const { device, order } = fixture;
    device.switches.isOffline = false;
    await device.refresh();
    await device.restart();

    expect([...device.storage.values.keys()].join()).not.toContain(":cache:");
    expect(device.getWorkOrder(order).title).toBe("Patch pothole");
  });

  test("keeps a typed draft whole", () => {
    expect(getValue(getLogDraftName(fixture.order.id))).toMatchObject({
      ...FORMAT_1_SPAN,
      spanSource: "typed",
      overtime: true,
      notes: "Half done",
      materials: [{ desc: "Cold patch", qty: "2", unitCost: 18.5 }],
    });
  });

  test("keeps a stopped timer's span, and fills the other fields", () => {
    expect(getValue(getLogDraftName(fixture.otherOrder.id))).toMatchObject({
      ...LOG_DRAFT_DEFAULTS,
      ...FORMAT_1_SPAN,
      spanSource: "timer",
    });
  });

  test("keeps its running timer", () => {
    expect(getValue("timer")).toMatchObject({
      workOrderId: fixture.order.id,
      startedAt: FORMAT_1_SPAN.end,
    });
  });
});

test("a stored order that lacks a list gains it, and is fetched again", () => {
  const { data } = decodeQuery({
    queryKey: ["getWorkOrder", "order"],
    data: { id: "order", updatedAt: FORMAT_1_SPAN.start },
  });
  expect(data).toEqual({
    ...WORK_ORDER_DEFAULTS,
    id: "order",
    updatedAt: null,
  });
});

test("a copy that a later release stored is not read", () => {
  expect(
    decodeQuery({
      queryKey: ["getWorkOrder", "order"],
      data: {},
      formatVersion: 99,
    }),
  ).toBeNull();
});

test("a draft in the current format is not migrated again", () => {
  const name = getLogDraftName("order");
  const draft = { ...LOG_DRAFT_DEFAULTS, spanSource: "duration" };
  expect(decodeMemberValue(name, encodeMemberValue(name, draft))).toEqual(
    draft,
  );
});
