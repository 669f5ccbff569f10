import { normalizeSearchText } from "@townkeep/domain/searchText.js";

import { selectPage } from "../../db/pagination.js";
import { getStatement, insertRow } from "../../db/statements.js";
import { findMaterialMatchByText } from "./materialMatches.js";

/** Free text that is matched to no stock item: most recently used first, each with its last price. */
export function listMaterials(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      select: `SELECT description AS "desc", unit_cost AS unitCost, used_at AS usedAt, search_text AS searchText
               FROM materials`,
      conditions: [
        "org_id = @orgId",
        "search_text NOT IN (SELECT search_text FROM material_matches WHERE org_id = @orgId)",
        q && "instr(search_text, normalize_search_text(@q))",
      ],
      params: { orgId, q },
      sortKeys: { usedAt: "used_at", searchText: "search_text" },
      descending: true,
    },
    page,
  );
}

export function recordMaterialPrices(db, orgId, materials, usedAt) {
  const statement = getStatement(
    db,
    `INSERT INTO materials (org_id, search_text, description, unit_cost, used_at)
     VALUES (@orgId, normalize_search_text(@desc), @desc, @unitCost, @usedAt)
     ON CONFLICT DO UPDATE SET description = @desc, unit_cost = @unitCost, used_at = @usedAt
     WHERE used_at <= @usedAt`,
  );
  for (const { desc, unitCost } of materials)
    statement.run({ orgId, desc, unitCost, usedAt });
}

/** Drops the entry's materials from stock use and the suggestions. Each falls back to its latest remaining price. */
export function removeEntryMaterials(db, orgId, logEntryId) {
  const searchTexts = getStatement(
    db,
    "DELETE FROM material_uses WHERE log_entry_id = ? AND +org_id = ? RETURNING search_text",
  )
    .pluck()
    .all(logEntryId, orgId);
  for (const searchText of searchTexts.filter(Boolean)) {
    getStatement(
      db,
      "DELETE FROM materials WHERE org_id = ? AND search_text = ?",
    ).run(orgId, searchText);
    getStatement(
      db,
      `INSERT INTO materials (org_id, search_text, description, unit_cost, used_at)
       SELECT org_id, search_text, description, unit_cost, used_at FROM material_uses
       WHERE org_id = ? AND search_text = ? ORDER BY used_at DESC, seq DESC LIMIT 1`,
    ).run(orgId, searchText);
  }
}

export function addEntryMaterials(
  db,
  orgId,
  { id, materials, savedAt, start },
) {
  for (const { stockItemId, desc, qty, unitCost } of materials) {
    insertRow(db, "material_uses", {
      orgId,
      logEntryId: id,
      searchText: stockItemId ? null : normalizeSearchText(desc),
      stockItemId:
        stockItemId ?? findMaterialMatchByText(db, orgId, desc)?.stockItemId,
      description: desc,
      quantity: qty,
      unitCost,
      usedAt: savedAt,
      startAt: start,
    });
  }
  const freeTextMaterials = materials.filter(({ stockItemId }) => !stockItemId);
  recordMaterialPrices(db, orgId, freeTextMaterials, savedAt);
}
