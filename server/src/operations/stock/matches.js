/** A match makes free text count as use of an item. Entries keep their own words and prices. */
import { createFieldError } from "@townkeep/domain/errors.js";

import {
  deleteMaterialMatchRow,
  findMaterialMatchByText,
  insertMaterialMatch,
  listMaterialMatches,
} from "../../queries/stock/materialMatches.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { recordAudit } from "../shared/recordAudit.js";
import { requireStockItem } from "./items.js";

const recordType = "materialMatch";

function findMatch({ db }, { orgId }, stockItemId, id) {
  return listMaterialMatches(db, orgId, stockItemId).find(
    (match) => match.id === id,
  );
}

export function createMaterialMatch(context, actor, stockItemId, input) {
  const { db } = context;
  const { desc } = input;
  requireStockItem(context, actor, stockItemId);
  const existing = findMaterialMatchByText(db, actor.orgId, desc);
  if (existing?.stockItemId === stockItemId)
    return { record: existing, created: false };

  function create(id) {
    if (existing) {
      const { name } = requireStockItem(context, actor, existing.stockItemId);
      const message = `“${desc}” is already matched to ${name}.`;
      throw createFieldError("desc", message, "taken");
    }
    insertMaterialMatch(db, actor.orgId, { id, stockItemId, desc });
    recordAudit(context, actor, {
      recordType,
      recordId: id,
      action: "create",
      after: { stockItemId, desc },
    });
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findMatch(context, actor, stockItemId, id),
  });
}

export function deleteMaterialMatch(context, actor, { id, matchId }) {
  requireStockItem(context, actor, id);
  deleteOnce(context, actor, {
    recordType,
    id: matchId,
    find: () => findMatch(context, actor, id, matchId),
    remove: () => deleteMaterialMatchRow(context.db, actor.orgId, matchId),
  });
}
