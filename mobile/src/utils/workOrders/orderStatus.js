import { getLabel, WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";

import { joinFacts } from "../text";

/** Null for an order without failed checklist items. */
export function describeFailedCount({ failedCount }) {
  return failedCount > 0 ? `${failedCount} failed` : null;
}

export function describeOrderStatus(workOrder) {
  return joinFacts(
    getLabel(WORK_ORDER_STATUS_LABELS, workOrder.status),
    describeFailedCount(workOrder),
  );
}
