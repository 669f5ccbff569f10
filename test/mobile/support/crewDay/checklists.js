import { resolveResult } from "@townkeep/domain/checklists.js";
import { buildTarget } from "@townkeep/mobile/src/utils/workLog/workRecords";

import { defineOfficeAct } from "./officeActs";

const ANSWERS = [
  { done: false },
  { done: true },
  { done: true, result: "pass" },
  { done: true, result: "not_applicable" },
  { done: true, result: "fail", note: "Two cones are missing" },
];

async function answerChecklistItem({ device, choose, expected }, order) {
  const [{ id }] = order.checklist;
  const changes = choose(ANSWERS);
  await device.runtime.outbox.updateRecord(
    buildTarget(order, "checklistItem", id),
    { changes },
  );
  if (order.expected.isReassigned) {
    expected.refusableIds.add(id);
  } else {
    order.expected.checklistResult = resolveResult({
      result: order.expected.checklistResult,
      ...changes,
    });
  }
}

const rewordChecklistItem = defineOfficeAct(({ admin, choose }, order) =>
  admin.patch(`/work-orders/${order.id}`, {
    checklist: [choose(["Cones set out", "Put the cones out"])],
  }),
);

export const checklists = {
  setUp({ orders }) {
    for (const order of orders) order.expected.checklistResult = null;
  },
  actions: [
    [2, answerChecklistItem],
    [1, rewordChecklistItem],
  ],
  verify({ orders }) {
    for (const { stored, expected, checklist } of orders) {
      const result = expected.checklistResult;
      expect(stored).toMatchObject({
        checklist: [{ id: checklist[0].id, done: Boolean(result), result }],
        failedCount: Number(result === "fail"),
      });
      if (result === "fail" && stored.status === "completed")
        expect(stored.failureReportId).toEqual(expect.any(String));
    }
  },
};
