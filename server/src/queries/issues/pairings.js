import { selectPage } from "../../db/pagination.js";
import { getStatement, insertRow, updateRow } from "../../db/statements.js";

const SELECT_PAIRING = `
  SELECT id, org_id AS orgId, name, endpoint_id AS endpointId, key_hash AS keyHash,
         created_at AS createdAt, revoked_at AS revokedAt
  FROM pairings`;

export function findPairing(db, orgId, id) {
  const sql = `${SELECT_PAIRING} WHERE org_id = ? AND id = ?`;
  return getStatement(db, sql).get(orgId, id);
}

/** Not scoped to an organization, because the endpoint is what identifies one. */
export function findPairingByEndpoint(db, endpointId) {
  const sql = `${SELECT_PAIRING} WHERE endpoint_id = ?`;
  return getStatement(db, sql).get(endpointId);
}

export function listActivePairings(db, orgId, page) {
  return selectPage(
    db,
    {
      select: SELECT_PAIRING,
      conditions: ["org_id = @orgId", "revoked_at IS NULL"],
      params: { orgId },
      sortKeys: { createdAt: "created_at", id: "id" },
      descending: true,
    },
    page,
  );
}

export function insertPairing(db, orgId, pairing) {
  insertRow(db, "pairings", { ...pairing, orgId });
}

export function updatePairing(db, orgId, id, changes) {
  updateRow(db, "pairings", { orgId, id }, changes);
}
