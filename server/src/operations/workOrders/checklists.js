import { randomUUID } from "node:crypto";

import { createFieldError } from "@townkeep/domain/errors.js";
import {
  applyChecklistEdits,
  matchChecklistItems,
} from "@townkeep/domain/listEdits.js";
import differenceBy from "lodash/differenceBy.js";

import {
  deleteChecklistItem,
  insertChecklistItem,
  listAllChecklistItems,
  updateChecklistItem,
} from "../../queries/workOrders/checklistItems.js";

/**
 * Makes the order's checklist equal `texts`. An item that remains or is reworded keeps its id and
 * state. `edits`, if they produced `texts`, say exactly which item is which.
 */
export function replaceChecklist({ db }, orgId, workOrderId, texts, edits) {
  const storedItems = listAllChecklistItems(db, orgId, workOrderId);
  const items = edits
    ? applyChecklistEdits(storedItems, edits)
    : matchChecklistItems(storedItems, texts);
  for (const { id, text, result } of differenceBy(storedItems, items, "id")) {
    if (result === "fail")
      throw createFieldError(
        "checklist",
        `“${text}” has failed, so it cannot be removed.`,
      );
    deleteChecklistItem(db, orgId, id);
  }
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
