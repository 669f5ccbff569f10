import { selectPage } from "../db/pagination.js";
import { getStatement } from "../db/statements.js";

/** Most recently used first, each with its last price. */
export function listMaterials(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      select: `SELECT description AS "desc", unit_cost AS unitCost, used_at AS usedAt, search_text AS searchText
               FROM materials`,
      conditions: [
        "org_id = @orgId",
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

/** Drops the entry's materials from the suggestions. Each falls back to its latest remaining price. */
export function removeEntryMaterials(db, orgId, logEntryId) {
  const searchTexts = getStatement(
    db,
    "DELETE FROM material_uses WHERE log_entry_id = ? AND +org_id = ? RETURNING search_text",
  )
    .pluck()
    .all(logEntryId, orgId);
  for (const searchText of searchTexts) {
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

export function addEntryMaterials(db, orgId, { id, materials, savedAt }) {
  const statement = getStatement(
    db,
    `INSERT INTO material_uses (org_id, log_entry_id, search_text, description, unit_cost, used_at)
     VALUES (@orgId, @id, normalize_search_text(@desc), @desc, @unitCost, @savedAt)`,
  );
  for (const { desc, unitCost } of materials)
    statement.run({ orgId, id, desc, unitCost, savedAt });
  recordMaterialPrices(db, orgId, materials, savedAt);
}
