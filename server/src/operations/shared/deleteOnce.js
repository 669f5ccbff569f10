import { ApiError } from "@townkeep/domain/errors.js";

import { findRecordId } from "../../queries/recordIds.js";
import { recordAudit } from "./recordAudit.js";

/** Deletes and audits a record. `remove()` holds every check and write, and a repeat does not run it. */
export function deleteOnce(context, actor, { recordType, id, find, remove }) {
  const knownId = findRecordId(context.db, id);
  if (knownId?.orgId !== actor.orgId || knownId.recordType !== recordType)
    throw new ApiError("not_found");

  const before = find();
  if (!before) return;
  remove();
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    workOrderId: before.workOrderId,
    action: "delete",
    before,
  });
}
