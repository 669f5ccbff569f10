import { getStatement } from "../../db/statements.js";

/** When `fieldCanUseAssets` was last turned off, or null. */
export function findFieldAssetsDisabledAt(db, orgId) {
  const sql = "SELECT field_assets_disabled_at FROM organizations WHERE id = ?";
  return getStatement(db, sql).pluck().get(orgId);
}

export function setFieldAssetsDisabledAt(db, orgId, disabledAt) {
  const sql =
    "UPDATE organizations SET field_assets_disabled_at = ? WHERE id = ?";
  getStatement(db, sql).run(disabledAt, orgId);
}
