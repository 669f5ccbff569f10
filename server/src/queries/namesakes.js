/** Each function maps the ids of an organization's records that share a name to their labels. */
import {
  labelNamesakeAssets,
  labelNamesakes,
} from "@townkeep/domain/namesakes.js";

import { selectRows } from "../db/statements.js";

// Oldest first, so that a new namesake does not renumber the others.
function listNamesakes(db, orgId, tableName, columns) {
  const sql = `
    SELECT id, name, ${columns} FROM ${tableName} WHERE org_id = @orgId
      AND name IN (SELECT name FROM ${tableName} WHERE org_id = @orgId GROUP BY name HAVING count(*) > 1)
    ORDER BY created_at, id`;
  return selectRows(db, sql, { orgId });
}

/** A field worker may not see colleagues' contacts: pass `showsContacts: false`. */
export function getMemberLabels(db, orgId, { showsContacts = true } = {}) {
  return labelNamesakes(
    listNamesakes(db, orgId, "members", "email, phone"),
    ({ email, phone }) => (showsContacts ? [email, phone] : []),
  );
}

export function getEquipmentLabels(db, orgId) {
  return labelNamesakes(
    listNamesakes(db, orgId, "equipment", "identifier"),
    ({ identifier }) => [identifier],
  );
}

export function getAssetLabels(db, orgId) {
  return labelNamesakeAssets(
    listNamesakes(db, orgId, "assets", "tag, address, lat, lng"),
  );
}
