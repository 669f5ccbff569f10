import { randomUUID } from "node:crypto";

import { requireRecord } from "@townkeep/domain/errors.js";
import groupBy from "lodash/groupBy.js";

import {
  deleteChecklistItem,
  findChecklistItem,
  insertChecklistItem,
  listAllChecklistItems,
  updateChecklistItem,
} from "../queries/checklistItems.js";
import { clampSavedAt } from "../utils/timestamps.js";
import { mergePatch } from "./shared/mergePatch.js";
import { requireWorkOrder } from "./workOrderAccess.js";

/** Makes the order's checklist equal `texts`. An item whose text remains keeps its id and state. */
export function replaceChecklist({ db }, orgId, workOrderId, texts) {
  const unmatchedItems = new Map(
    Object.entries(
      groupBy(listAllChecklistItems(db, orgId, workOrderId), "text"),
    ),
  );
  texts.forEach((text, sortIndex) => {
    const item = unmatchedItems.get(text)?.shift();
    if (item) {
      updateChecklistItem(db, orgId, item.id, { sortIndex });
    } else {
      insertChecklistItem(db, orgId, {
        id: randomUUID(),
        workOrderId,
        sortIndex,
        text,
      });
    }
  });
  for (const item of [...unmatchedItems.values()].flat())
    deleteChecklistItem(db, orgId, item.id);
}

export function patchChecklistItem(context, actor, id, patch) {
  const { db, clock } = context;
  const record = requireRecord(findChecklistItem(db, actor.orgId, id));
  const { workOrderId } = record;
  const editedAt = clampSavedAt(patch.updatedAt, clock);
  requireWorkOrder(context, actor, workOrderId, editedAt);

  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "checklistItem",
    record,
    patch,
    workOrderId,
  });
  if ("done" in changes) {
    const completion = changes.done
      ? { doneBy: actor.id, doneAt: editedAt }
      : { doneBy: null, doneAt: null };
    updateChecklistItem(db, actor.orgId, id, completion);
  }
  return { ...findChecklistItem(db, actor.orgId, id), superseded };
}
