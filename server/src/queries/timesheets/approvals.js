import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  selectRows,
} from "../../db/statements.js";

const SELECT_APPROVAL = `
  SELECT a.id, a.from_date AS "from", a.to_date AS "to", a.approved_by AS approvedBy,
         m.name AS approvedByName, a.approved_at AS approvedAt
  FROM timesheet_approvals a CROSS JOIN members m ON m.id = a.approved_by`;

const LINE_COLUMNS = `
  l.record_id AS recordId, l.member_id AS memberId, l.date, l.start_at AS start, l.code, l.overtime,
  l.account_code AS accountCode, l.duration_ms AS durationMs`;

const mapLine = createRowMapper({ booleanFields: ["overtime"] });

export function findApproval(db, orgId, id) {
  const sql = `${SELECT_APPROVAL} WHERE a.org_id = ? AND a.id = ?`;
  return getStatement(db, sql).get(orgId, id);
}

/** The first approval that shares a day with the range. */
export function findApprovalIn(db, orgId, { from, to }) {
  const sql = `${SELECT_APPROVAL} WHERE a.org_id = ? AND a.to_date >= ? AND a.from_date <= ?
               ORDER BY a.to_date LIMIT 1`;
  return getStatement(db, sql).get(orgId, from, to);
}

/** The approval that was given last, whatever its period. */
export function findLatestApproval(db, orgId) {
  const sql = `${SELECT_APPROVAL} WHERE a.seq = (SELECT max(seq) FROM timesheet_approvals WHERE org_id = ?)`;
  return getStatement(db, sql).get(orgId);
}

export function listAllApprovals(db, orgId) {
  return selectRows(
    db,
    `${SELECT_APPROVAL} WHERE a.org_id = ? ORDER BY a.to_date`,
    orgId,
  );
}

export function listApprovals(db, orgId, page) {
  return selectPage(
    db,
    {
      select: SELECT_APPROVAL,
      conditions: ["a.org_id = @orgId"],
      params: { orgId },
      sortKeys: { to: "a.to_date", id: "a.id" },
    },
    page,
  );
}

/** When an approval first included the record, or null. */
export function findFirstApprovedAt(db, orgId, recordId) {
  const sql = `SELECT min(a.approved_at) FROM timesheet_lines l
               CROSS JOIN timesheet_approvals a ON a.id = l.approval_id
               WHERE l.org_id = ? AND l.record_id = ?`;
  return getStatement(db, sql).pluck().get(orgId, recordId);
}

/** The lines that one approval froze, for everyone or for `memberId`. */
export function listApprovalLines(db, orgId, approvalId, memberId) {
  const sql = `SELECT ${LINE_COLUMNS} FROM timesheet_lines l
               WHERE l.org_id = @orgId AND l.approval_id = @approvalId
               ${memberId ? "AND l.member_id = @memberId" : ""}`;
  return selectRows(db, sql, { orgId, approvalId, memberId }).map(mapLine);
}

/** Every approved line of the records in timesheet_changes. */
export function listChangedRecordLines(db, orgId) {
  const sql = `SELECT ${LINE_COLUMNS} FROM timesheet_changes c
               CROSS JOIN timesheet_lines l ON l.record_id = c.record_id WHERE c.org_id = ?`;
  return selectRows(db, sql, orgId).map(mapLine);
}

export function insertApproval(db, orgId, { from, to, ...approval }, lines) {
  insertRow(db, "timesheet_approvals", {
    ...approval,
    orgId,
    fromDate: from,
    toDate: to,
  });
  for (const { start, overlaps, ...line } of lines)
    insertRow(db, "timesheet_lines", {
      ...line,
      orgId,
      approvalId: approval.id,
      startAt: start,
    });
}

export function deleteApprovalRows(db, orgId, id) {
  getStatement(
    db,
    "DELETE FROM timesheet_lines WHERE org_id = ? AND approval_id = ?",
  ).run(orgId, id);
  getStatement(
    db,
    "DELETE FROM timesheet_approvals WHERE org_id = ? AND id = ?",
  ).run(orgId, id);
}

export function deleteChangesExcept(db, orgId, recordIds) {
  const sql = `DELETE FROM timesheet_changes
               WHERE org_id = ? AND record_id NOT IN (SELECT value FROM json_each(?))`;
  getStatement(db, sql).run(orgId, JSON.stringify(recordIds));
}
