import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_ASSET_CLASS = `
  SELECT id, org_id AS orgId, name, type, fields_json AS fields, retired_fields_json AS retiredFields,
         life_years AS lifeYears, replacement_cost AS replacementCost, archived,
         created_at AS createdAt, updated_at AS updatedAt
  FROM asset_classes`;

const mapAssetClass = createRowMapper({
  jsonFields: ["fields", "retiredFields"],
  booleanFields: ["archived"],
});

export function findAssetClass(db, orgId, id) {
  const sql = `${SELECT_ASSET_CLASS} WHERE org_id = ? AND id = ?`;
  return mapAssetClass(getStatement(db, sql).get(orgId, id));
}

/** Ignores case. */
export function findAssetClassByName(db, orgId, name) {
  const sql = `${SELECT_ASSET_CLASS} WHERE org_id = ? AND name = ?`;
  return mapAssetClass(getStatement(db, sql).get(orgId, name));
}

export function listAllAssetClasses(db, orgId) {
  const sql = `${SELECT_ASSET_CLASS} WHERE org_id = ? ORDER BY name`;
  return getStatement(db, sql).all(orgId).map(mapAssetClass);
}

/** Without `archived`, lists archived and current classes alike. */
export function listAssetClasses(db, orgId, { q, archived, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_ASSET_CLASS,
      conditions: [
        "org_id = @orgId",
        archived === true && "archived",
        archived === false && "NOT archived",
        q && "contains_search_text(name, @q)",
      ],
      params: { orgId, q },
      sortKeys: { name: "name" },
      mapRow: mapAssetClass,
    },
    page,
  );
}

/** Archived assets count too. */
export function countClassAssets(db, orgId, id) {
  const sql = "SELECT count(*) FROM assets WHERE org_id = ? AND class_id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}

export function insertAssetClass(db, orgId, assetClass) {
  insertRow(db, "asset_classes", { ...assetClass, orgId });
}

export function updateAssetClass(db, orgId, id, changes) {
  updateRow(db, "asset_classes", { orgId, id }, changes);
  if (changes.type)
    getStatement(
      db,
      "UPDATE assets SET type = ?, updated_at = ? WHERE org_id = ? AND class_id = ?",
    ).run(changes.type, changes.updatedAt, orgId, id);
}

/** The distinct values, as text, that the class's assets have in the field `key`. */
export function listHeldValues(db, orgId, classId, key) {
  const sql = `SELECT DISTINCT value FROM asset_values
               WHERE org_seq = (SELECT seq FROM organizations WHERE id = ?) AND field_key = ? AND asset_class_id = ?`;
  return getStatement(db, sql).pluck().all(orgId, key, classId);
}

export function deleteAssetClassRow(db, orgId, id) {
  const sql = "DELETE FROM asset_classes WHERE org_id = ? AND id = ?";
  getStatement(db, sql).run(orgId, id);
}
