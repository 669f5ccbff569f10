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
