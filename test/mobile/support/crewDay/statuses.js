/** `order.expected.status` is null while it depends on when the crew's changes arrive. */
import { getStatusActions } from "@townkeep/domain/lifecycle.js";

import { isClosedToCrew } from "./officeActs";

async function changeStatus({ device, choose, worker, expected }, order) {
  const shownOrder = device.getWorkOrder(order);
  const model = order.expected;
  const seenOrder = model.hasOfficeActs ? shownOrder : model;
  const action =
    seenOrder && choose(getStatusActions(seenOrder, worker.member));
  if (!action || (action.to === "completed" && model.entries.length === 0))
    return;

  const id = await device.changeStatus(order, action.to);
  model.statusChangeIds.push(id);
  if (!model.hasOfficeActs) expect(shownOrder.status).toBe(model.status);
  const isUpToDate = shownOrder.status === model.status;
  if (!isUpToDate || isClosedToCrew(order)) expected.refusableIds.add(id);
  if (!isClosedToCrew(order)) model.status = isUpToDate ? action.to : null;
}

export const statuses = {
  setUp({ orders }) {
    for (const order of orders)
      Object.assign(order.expected, { status: "open", statusChangeIds: [] });
  },
  actions: [[5, changeStatus]],
  verify({ orders }) {
    for (const { stored, expected } of orders)
      if (expected.status) expect(stored.status).toBe(expected.status);
  },
};
