import { randomUUID } from "node:crypto";

import { requireRecord } from "@townkeep/domain/errors.js";
import {
  applyChecklistEdits,
  matchChecklistItems,
} from "@townkeep/domain/listEdits.js";
import differenceBy from "lodash/differenceBy.js";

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

/**
 * Makes the order's checklist equal `texts`. An item that remains or is reworded keeps its id and
 * state. `edits`, if they produced `texts`, say exactly which item is which.
 */
export function replaceChecklist({ db }, orgId, workOrderId, texts, edits) {
  const storedItems = listAllChecklistItems(db, orgId, workOrderId);
  const items = edits
    ? applyChecklistEdits(storedItems, edits)
    : matchChecklistItems(storedItems, texts);
  for (const { id } of differenceBy(storedItems, items, "id"))
    deleteChecklistItem(db, orgId, id);
  items.forEach(({ id, text }, sortIndex) => {
    if (id) {
      updateChecklistItem(db, orgId, id, { sortIndex, text });
    } else {
      insertChecklistItem(db, orgId, {
        id: randomUUID(),
        workOrderId,
        sortIndex,
        text,
      });
    }
  });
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
