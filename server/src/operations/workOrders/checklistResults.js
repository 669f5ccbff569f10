import { listFailedItems, resolveResult } from "@townkeep/domain/checklists.js";
import { requireRecord } from "@townkeep/domain/errors.js";
import difference from "lodash/difference.js";
import isEmpty from "lodash/isEmpty.js";
import isEqual from "lodash/isEqual.js";
import omitBy from "lodash/omitBy.js";
import pick from "lodash/pick.js";
import union from "lodash/union.js";

import {
  findChecklistItem,
  listAllChecklistItems,
  updateChecklistItem,
} from "../../queries/workOrders/checklistItems.js";
import { updateWorkOrder } from "../../queries/workOrders/workOrders.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { syncFailureReport } from "../issues/failureReports.js";
import { linkOwnUploads } from "../media.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";
import { requireWorkOrder } from "./workOrderAccess.js";

/**
 * `done` and `result` are merged as separate fields, so that a tick never replaces a colleague's
 * failure, whichever of the two is newer or arrives first.
 */
function splitAnswer({ result, ...patch }) {
  if (result === undefined) return patch;
  return result ? { ...patch, result, done: true } : { ...patch, done: false };
}

/** The item's `done`, `result` and `note` after `patch`, and the `superseded` fields of `patch`. */
function mergeAnswer(context, actor, record, patch) {
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "checklistItem",
    record,
    patch: splitAnswer(patch),
    unauditedFields: ["done", "result", "note"],
  });
  const merged = { ...record, ...changes };
  const result = resolveResult(merged);
  return {
    answer: { done: merged.done, result, note: merged.note },
    superseded: Object.keys(patch).filter((fieldName) =>
      fieldName === "result"
        ? patch.result !== result
        : superseded.includes(fieldName),
    ),
  };
}

function storeChanges(context, actor, record, changes, editedAt) {
  const { db } = context;
  const { orgId } = actor;
  const { id, workOrderId } = record;
  updateChecklistItem(db, orgId, id, pick(changes, ["note", "photoKeys"]));
  if ("result" in changes) {
    const { result } = changes;
    updateChecklistItem(db, orgId, id, {
      result,
      doneBy: result ? actor.id : null,
      doneAt: result ? editedAt : null,
    });
  }
  if ([record.result, changes.result].includes("fail")) {
    const checklist = listAllChecklistItems(db, orgId, workOrderId);
    const workOrder = updateWorkOrder(db, orgId, workOrderId, {
      failedCount: listFailedItems(checklist).length,
    });
    syncFailureReport(context, actor, workOrder, {
      hasNewFailure: changes.result === "fail",
      hasNewText: "result" in changes || "note" in changes,
    });
  }
  recordAudit(context, actor, {
    recordType: "checklistItem",
    recordId: id,
    workOrderId,
    action: "update",
    before: pick(record, Object.keys(changes)),
    after: changes,
  });
}

export function patchChecklistItem(
  context,
  actor,
  id,
  { addPhotoKeys, removePhotoKeys, ...patch },
) {
  const { db, clock } = context;
  const record = requireRecord(findChecklistItem(db, actor.orgId, id));
  // A photo is uploaded after its answer, and may arrive as late as that answer could.
  const onlyAddsPhotos =
    isEmpty(patch) && !removePhotoKeys && record.doneBy === actor.id;
  const editedAt = clampSavedAt(
    onlyAddsPhotos ? record.doneAt : patch.updatedAt,
    clock,
  );
  requireWorkOrder(context, actor, record.workOrderId, editedAt);

  const { answer, superseded } = mergeAnswer(context, actor, record, patch);
  const photoKeys = union(
    difference(record.photoKeys, removePhotoKeys),
    addPhotoKeys,
  );
  linkOwnUploads(context, actor, record, photoKeys);
  const changes = omitBy({ ...answer, photoKeys }, (value, fieldName) =>
    isEqual(value, record[fieldName]),
  );
  if (!isEmpty(changes))
    storeChanges(context, actor, record, changes, editedAt);
  return { ...findChecklistItem(db, actor.orgId, id), superseded };
}
