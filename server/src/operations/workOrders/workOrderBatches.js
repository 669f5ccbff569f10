import { getConflictingValues } from "@townkeep/domain/expectedValues.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import isEmpty from "lodash/isEmpty.js";
import omit from "lodash/omit.js";

import { buildTypeFillPatch } from "../planning/orderTypes.js";
import { requireWorkOrder } from "./workOrderAccess.js";
import { patchWorkOrder } from "./workOrders.js";

// These classify an order for reports, so they also apply once it is finished.
const CLASSIFYING_FIELD_NAMES = ["workTypeId", "projectId"];

function getSkipReason(workOrder, expected, patch) {
  const isPlanningEdit = !isEmpty(omit(patch, CLASSIFYING_FIELD_NAMES));
  if (isPlanningEdit && !isUnfinished(workOrder)) return workOrder.status;
  const isStale = !isEmpty(getConflictingValues(workOrder, expected, patch));
  return isStale ? "stale" : null;
}

/** A new type fills in an unfinished order's empty fields, as it does in the order's form. */
function applyTypeFill(context, workOrder, patch) {
  const { workTypeId } = patch;
  const isNewType = workTypeId && workTypeId !== workOrder.workTypeId;
  return isNewType && isUnfinished(workOrder)
    ? { ...buildTypeFillPatch(context, workOrder, workTypeId), ...patch }
    : patch;
}

/**
 * Applies `patch` to each order. `expected` maps an order's id to its expected values. Stale
 * orders, and finished ones that `patch` would plan, are left unchanged and returned in `skipped`.
 * Any other refusal fails the batch.
 */
export function patchWorkOrders(
  context,
  actor,
  { workOrderIds, expected = {}, ...patch },
) {
  const items = [];
  const skipped = [];
  for (const id of workOrderIds) {
    const workOrder = requireWorkOrder(context, actor, id);
    const reason = getSkipReason(workOrder, expected[id], patch);
    if (reason) skipped.push({ id, number: workOrder.number, reason });
    else
      items.push(
        patchWorkOrder(
          context,
          actor,
          id,
          applyTypeFill(context, workOrder, patch),
        ),
      );
  }
  return { items, skipped };
}
