import { selectPage } from "../db/pagination.js";
import { getStatement, insertRow, updateRow } from "../db/statements.js";

const SELECT_EQUIPMENT = `
  SELECT id, org_id AS orgId, name, type, identifier, hourly_rate AS hourlyRate, status,
         cost_code AS costCode, claim_rate AS claimRate,
         out_of_service_at AS outOfServiceAt, created_at AS createdAt, updated_at AS updatedAt
  FROM equipment`;

export function findEquipment(db, orgId, id) {
  return getStatement(
    db,
    `${SELECT_EQUIPMENT} WHERE org_id = ? AND id = ?`,
  ).get(orgId, id);
}

export function listEquipment(db, orgId, { q, status, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_EQUIPMENT,
      conditions: [
        "org_id = @orgId",
        status && "status = @status",
        q && "contains_search_text(concat_ws(' ', name, type, identifier), @q)",
      ],
      params: { orgId, status, q },
      sortKeys: { name: "name", id: "id" },
    },
    page,
  );
}

export function insertEquipment(db, orgId, equipment) {
  insertRow(db, "equipment", { ...equipment, orgId });
}

export function updateEquipment(db, orgId, id, changes) {
  updateRow(db, "equipment", { orgId, id }, changes);
}
