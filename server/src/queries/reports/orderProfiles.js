/** An order's profile is its combination of the fields by which reports group and filter. */
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import snakeCase from "lodash/snakeCase.js";

export const REPORTED_FIELD_NAMES = listOrderFields(
  (field) => field.grouping || field.filtersReports,
).map(({ name }) => name);

// Assets would make nearly every profile unique, so a subtotal names its asset itself.
const PROFILE_COLUMNS = ["orgId", ...REPORTED_FIELD_NAMES]
  .filter((name) => name !== "assetId")
  .map(snakeCase);

/** The `profile_seq` and `asset_seq` of the order `r`. */
export const PROFILE_SEQ = `(SELECT p.seq FROM order_profiles p
  WHERE ${PROFILE_COLUMNS.map((column) => `p.${column} IS r.${column}`).join(" AND ")})`;
export const ASSET_SEQ = "(SELECT a.seq FROM assets a WHERE a.id = r.asset_id)";

/** Inserts the missing profiles of the orders `r` that meet `condition`. */
export function buildInsertProfiles(condition) {
  const columns = PROFILE_COLUMNS.join(", ");
  return `INSERT INTO order_profiles (${columns})
    SELECT DISTINCT ${columns} FROM work_orders r WHERE ${condition} AND ${PROFILE_SEQ} IS NULL`;
}
