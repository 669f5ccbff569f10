import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

export const OTHER_HOURS_COLUMNS = `
  r.id, r.member_id AS memberId, (SELECT name FROM members WHERE id = r.member_id) AS memberName,
  r.code, r.date, r.hours, r.overtime, r.note, r.created_by AS createdBy, r.created_at AS createdAt,
  r.updated_at AS updatedAt`;

export const mapOtherHours = createRowMapper({ booleanFields: ["overtime"] });

export function findOtherHours(db, orgId, id) {
  const sql = `SELECT ${OTHER_HOURS_COLUMNS} FROM other_hours r WHERE r.org_id = ? AND r.id = ?`;
  return mapOtherHours(getStatement(db, sql).get(orgId, id));
}

export function insertOtherHours(db, orgId, row) {
  insertRow(db, "other_hours", { ...row, orgId });
}

export function updateOtherHours(db, orgId, id, changes) {
  updateRow(db, "other_hours", { orgId, id }, changes);
}

export function deleteOtherHoursRow(db, orgId, id) {
  getStatement(db, "DELETE FROM other_hours WHERE org_id = ? AND id = ?").run(
    orgId,
    id,
  );
}
