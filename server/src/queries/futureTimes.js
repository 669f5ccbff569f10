/** Stored times that decide which of two writes wins. These queries span every organization. */
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";

import { getStatement } from "../db/statements.js";

const RANKING_COLUMNS = [
  ["rate_history", "replaced_at"],
  ["status_changes", "changed_at"],
  ["condition_ratings", "at"],
  ["timesheet_approvals", "approved_at"],
  ["unassignments", "unassigned_at"],
  ["sessions", "last_used_at"],
  ["members", "last_seen_at"],
];

/**
 * The true times are unknown. An hour ago precedes the writes that are on their way, and the
 * column's latest past time keeps the rows in order.
 */
function backdateColumn(db, [tableName, columnName], now) {
  return getStatement(
    db,
    `UPDATE ${tableName}
     SET ${columnName} = (SELECT coalesce(max(${columnName}), @hourAgo) FROM ${tableName}
                          WHERE ${columnName} BETWEEN @hourAgo AND @now)
     WHERE ${columnName} > @now`,
  ).run({ now, hourAgo: addMilliseconds(now, -HOUR_MS) }).changes;
}

/** Returns the number of changed rows by table name. */
export function resetFutureTimes(db, now) {
  const countChanges = (sql) => getStatement(db, sql).run({ now }).changes;
  return {
    // A field without a time accepts any edit.
    field_times: countChanges(
      "DELETE FROM field_times WHERE updated_at > @now",
    ),
    mail_queue: countChanges(
      "UPDATE mail_queue SET created_at = @now, next_attempt_at = @now WHERE created_at > @now",
    ),
    ...Object.fromEntries(
      RANKING_COLUMNS.map((column) => [
        column[0],
        backdateColumn(db, column, now),
      ]),
    ),
  };
}

export function listScheduleProgress(db) {
  const sql =
    "SELECT id, org_id AS orgId, lead_days AS leadDays, last_due_date AS lastDueDate FROM schedules";
  return getStatement(db, sql).all();
}
