import { canReadWorkOrder } from "@townkeep/domain/permissions.js";
import difference from "lodash/difference.js";
import omit from "lodash/omit.js";
import pick from "lodash/pick.js";

import { findWorkOrder } from "../queries/workOrders/workOrders.js";

/** The fields of `record` that hold what `patch` has just set. */
function listWrittenFieldNames(record, patch) {
  const fieldNames = Object.keys(patch);
  if (patch.addPhotoKeys?.length > 0) fieldNames.push("photoKeys");
  // Without `workOrderId`, a device does not take the partial record for one of its cached order's.
  return difference(fieldNames, record.superseded, [
    "updatedAt",
    "workOrderId",
  ]);
}

/**
 * The answer to a write of `record`, which belongs to an order. A member who was taken off the
 * order may still write to it, but must not read what has changed since: they get a record that
 * this request `created`, and otherwise only its id and what their `patch` set.
 */
export function presentWriteResult(
  db,
  viewer,
  { record, created = false, patch = {} },
) {
  if (record.deleted) return record;
  const workOrder = findWorkOrder(db, viewer.orgId, record.workOrderId);
  if (canReadWorkOrder(viewer, workOrder)) return record;
  return created
    ? omit(record, "workOrderTitle")
    : pick(record, [
        "id",
        "superseded",
        ...listWrittenFieldNames(record, patch),
      ]);
}
