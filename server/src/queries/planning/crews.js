import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_CREW = `
  SELECT id, org_id AS orgId, name, member_ids_json AS memberIds, equipment_ids_json AS equipmentIds,
         (SELECT json_group_array(m.id) FROM json_each(member_ids_json) ids
          CROSS JOIN members m ON m.id = ids.value WHERE m.active) AS activeMemberIds,
         created_at AS createdAt, updated_at AS updatedAt
  FROM crews`;

const mapCrew = createRowMapper({
  jsonFields: ["memberIds", "activeMemberIds", "equipmentIds"],
});

export function findCrew(db, orgId, id) {
  const sql = `${SELECT_CREW} WHERE org_id = ? AND id = ?`;
  return mapCrew(getStatement(db, sql).get(orgId, id));
}

/** Ignores case. */
export function findCrewByName(db, orgId, name) {
  const sql = `${SELECT_CREW} WHERE org_id = ? AND name = ?`;
  return mapCrew(getStatement(db, sql).get(orgId, name));
}

export function listCrews(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_CREW,
      conditions: ["org_id = @orgId", q && "contains_search_text(name, @q)"],
      params: { orgId, q },
      sortKeys: { name: "name" },
      mapRow: mapCrew,
    },
    page,
  );
}

export function insertCrew(db, orgId, crew) {
  insertRow(db, "crews", { ...crew, orgId });
}

export function updateCrew(db, orgId, id, changes) {
  updateRow(db, "crews", { orgId, id }, changes);
}

export function deleteCrewRow(db, orgId, id) {
  getStatement(db, "DELETE FROM crews WHERE org_id = ? AND id = ?").run(
    orgId,
    id,
  );
}
