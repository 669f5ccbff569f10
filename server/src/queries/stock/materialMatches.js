import { getStatement } from "../../db/statements.js";

const SELECT_MATCH = `
  SELECT id, stock_item_id AS stockItemId, description AS "desc" FROM material_matches`;

function setItemOfUses(db, orgId, desc, stockItemId) {
  getStatement(
    db,
    "UPDATE material_uses SET stock_item_id = ? WHERE org_id = ? AND search_text = normalize_search_text(?)",
  ).run(stockItemId, orgId, desc);
}

export function countMaterialUses(db, orgId, desc) {
  const sql =
    "SELECT count(*) FROM material_uses WHERE org_id = ? AND search_text = normalize_search_text(?)";
  return getStatement(db, sql).pluck().get(orgId, desc);
}

/** Ignores case and accents. */
export function findMaterialMatchByText(db, orgId, desc) {
  const sql = `${SELECT_MATCH} WHERE org_id = ? AND search_text = normalize_search_text(?)`;
  return getStatement(db, sql).get(orgId, desc);
}

export function listMaterialMatches(db, orgId, stockItemId) {
  const sql = `${SELECT_MATCH} WHERE org_id = ? AND stock_item_id = ? ORDER BY search_text`;
  return getStatement(db, sql).all(orgId, stockItemId);
}

export function insertMaterialMatch(db, orgId, { id, stockItemId, desc }) {
  getStatement(
    db,
    `INSERT INTO material_matches (id, org_id, stock_item_id, description, search_text)
     VALUES (@id, @orgId, @stockItemId, @desc, normalize_search_text(@desc))`,
  ).run({ id, orgId, stockItemId, desc });
  setItemOfUses(db, orgId, desc, stockItemId);
}

export function deleteMaterialMatchRow(db, orgId, id) {
  const sql =
    "DELETE FROM material_matches WHERE org_id = ? AND id = ? RETURNING description";
  setItemOfUses(db, orgId, getStatement(db, sql).pluck().get(orgId, id), null);
}
