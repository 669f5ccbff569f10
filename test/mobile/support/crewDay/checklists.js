import { buildTarget } from "@townkeep/mobile/src/utils/workRecords";

import { defineOfficeAct } from "./officeActs";

async function toggleChecklistItem({ device, expected }, order) {
  const [{ id }] = order.checklist;
  const done = !order.expected.isChecked;
  await device.runtime.outbox.updateRecord(
    buildTarget(order, "checklistItem", id),
    { changes: { done } },
  );
  if (order.expected.isReassigned) {
    expected.refusableIds.add(id);
  } else {
    order.expected.isChecked = done;
  }
}

const rewordChecklistItem = defineOfficeAct(({ admin, choose }, order) =>
  admin.patch(`/work-orders/${order.id}`, {
    checklist: [choose(["Cones set out", "Put the cones out"])],
  }),
);

export const checklists = {
  setUp({ orders }) {
    for (const order of orders) order.expected.isChecked = false;
  },
  actions: [
    [2, toggleChecklistItem],
    [1, rewordChecklistItem],
  ],
  verify({ orders }) {
    for (const { stored, expected, checklist } of orders) {
      expect(stored.checklist).toMatchObject([
        { id: checklist[0].id, done: expected.isChecked },
      ]);
    }
  },
};
