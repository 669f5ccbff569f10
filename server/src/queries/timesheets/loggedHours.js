/** Log entries and other hours as they are now. Each has the `date` on which it counts. */
import { addDays, getLocalDate } from "@townkeep/domain/calendar.js";
import { filterByDate } from "@townkeep/domain/timesheets/payPeriods.js";

import {
  createRowMapper,
  getStatement,
  selectRows,
} from "../../db/statements.js";
import { buildOverlappingOrderIdSql } from "../workLog/overlaps.js";
import { mapOtherHours, OTHER_HOURS_COLUMNS } from "./otherHours.js";

// An entry keeps the date on which it was approved, so a change of time zone moves no paid hours.
const buildApprovedDateSql = (id, start) =>
  `SELECT l.date FROM timesheet_lines l WHERE l.record_id = ${id} AND l.start_at = ${start} LIMIT 1`;

const mapEntry = createRowMapper({ booleanFields: ["overtime", "overlaps"] });

export function getEntryDate(db, { timeZone }, { id, start }) {
  const approvedDate = getStatement(db, buildApprovedDateSql("?", "?"))
    .pluck()
    .get(id, start);
  return approvedDate ?? getLocalDate(start, timeZone);
}

/** `buildSource(tableName, timeColumn)` returns the `tables` and `condition` that select the rows `r`. */
function selectRecords(db, { id: orgId, timeZone }, buildSource, params) {
  const entrySource = buildSource("log_entries", "start_at");
  const otherSource = buildSource("other_hours", "date");
  const logEntries = selectRows(
    db,
    `SELECT r.id, r.member_id AS memberId, r.start_at AS start, r.end_at AS "end", r.overtime,
            (${buildApprovedDateSql("r.id", "r.start_at")}) AS date, w.id AS workOrderId,
            w.number AS workOrderNumber, w.title AS workOrderTitle, t.account_code AS accountCode,
            ${buildOverlappingOrderIdSql("logEntry", "r")} IS NOT NULL AS overlaps
     FROM ${entrySource.tables} CROSS JOIN work_orders w ON w.id = r.work_order_id
     LEFT JOIN work_types t ON t.id = w.work_type_id
     WHERE ${entrySource.condition} ORDER BY r.start_at`,
    { ...params, orgId },
  ).map(mapEntry);
  for (const entry of logEntries)
    entry.date ??= getLocalDate(entry.start, timeZone);
  const otherHours = selectRows(
    db,
    `SELECT ${OTHER_HOURS_COLUMNS} FROM ${otherSource.tables}
     WHERE ${otherSource.condition} ORDER BY r.date, r.seq`,
    { ...params, orgId },
  ).map(mapOtherHours);
  return { logEntries, otherHours };
}

/** `{ logEntries, otherHours }` that count in `range`, for everyone or for `memberId`. */
export function listHourRecords(db, organization, range, memberId) {
  const { logEntries, otherHours } = selectRecords(
    db,
    organization,
    (tableName, timeColumn) => ({
      tables: `members m CROSS JOIN ${tableName} r ON r.member_id = m.id`,
      condition: `m.org_id = @orgId ${memberId ? "AND m.id = @memberId" : ""}
                  AND r.${timeColumn} BETWEEN @earliest AND @latest`,
    }),
    // In any time zone, a local date is within a day of the UTC date.
    {
      memberId,
      earliest: addDays(range.from, -1),
      latest: addDays(range.to, 2),
    },
  );
  return {
    logEntries: filterByDate(logEntries, range),
    otherHours: filterByDate(otherHours, range),
  };
}

/** Takes `from` and `to` as UTC dates. */
export function estimateEntryCount(db, orgId, { from, to }) {
  const sql = `SELECT count(*) FROM members m CROSS JOIN log_entries r ON r.member_id = m.id
               WHERE m.org_id = ? AND r.start_at BETWEEN ? AND ?`;
  return getStatement(db, sql).pluck().get(orgId, from, addDays(to, 1));
}

/** `{ logEntries, otherHours }` that are in timesheet_changes and still exist. */
export function listChangedRecords(db, organization) {
  return selectRecords(db, organization, (tableName) => ({
    tables: `timesheet_changes c CROSS JOIN ${tableName} r ON r.id = c.record_id`,
    condition: "c.org_id = @orgId",
  }));
}

export function isAssignedTo(db, memberId, workOrderId) {
  const sql = `SELECT 1 FROM work_orders w, json_each(w.assignee_ids_json) assignee
               WHERE w.id = ? AND assignee.value = ?`;
  return Boolean(getStatement(db, sql).get(workOrderId, memberId));
}
