/**
 * Adds and removes assets in `asset_values`, the index of their attributes. A trigger follows their
 * updates. Both statements go through the index in its own order, and so visit each page once.
 */
import { getStatement } from "../../db/statements.js";

const KEY_VALUES =
  "o.seq, CAST(j.key AS TEXT), CAST(j.value AS TEXT), a.name, a.seq";
const FROM_ATTRIBUTES =
  "assets a CROSS JOIN organizations o ON o.id = a.org_id, json_each(a.attributes_json) j";

// OR FAIL leaves a failure to the transaction, so SQLite need not copy each page to a statement journal.
export function insertAssetValues(db, firstSeq, lastSeq) {
  getStatement(
    db,
    `INSERT OR FAIL INTO asset_values SELECT ${KEY_VALUES}, a.class_id FROM ${FROM_ATTRIBUTES}
     WHERE a.seq BETWEEN ? AND ? AND a.attributes_json <> '{}' ORDER BY 2, 3`,
  ).run(firstSeq, lastSeq);
}

/** Call before deleting the assets. */
export function deleteAssetValues(db, assetIds) {
  getStatement(
    db,
    `DELETE FROM asset_values WHERE (org_seq, field_key, value, asset_name, asset_seq) IN (
       SELECT ${KEY_VALUES} FROM ${FROM_ATTRIBUTES} WHERE a.id IN (SELECT value FROM json_each(?)))`,
  ).run(JSON.stringify(assetIds));
}
