/**
 * Stored times that decide which of two writes wins, or when access ends. A time later than the
 * clock is backdated. Its original is kept, because the clock may be what is wrong.
 * These queries span every organization.
 */
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import mapValues from "lodash/mapValues.js";

import { getStatement } from "../db/statements.js";

/**
 * By table name. `keySql` identifies a row and defaults to seq. `limitSql` is the latest value that
 * the present clock could have stored, and defaults to @now.
 */
const TIME_COLUMNS = {
  rate_history: { columnName: "replaced_at" },
  status_changes: { columnName: "changed_at" },
  condition_ratings: { columnName: "at" },
  stock_movements: { columnName: "at" },
  timesheet_approvals: { columnName: "approved_at" },
  mail_queue: { columnName: "created_at" },
  field_times: { columnName: "updated_at", keySql: "record_id, field_name" },
  unassignments: {
    columnName: "unassigned_at",
    keySql: "work_order_id, member_id",
  },
  sessions: { columnName: "last_used_at", keySql: "token_hash" },
  members: { columnName: "last_seen_at", keySql: "id" },
  // A schedule resumes from today. A date that already has its orders gets no more.
  schedules: {
    columnName: "last_due_date",
    keySql: "id",
    limitSql:
      "datetime(@todayByOrgId ->> org_id, lead_days || ' days', '+23:59:59')",
    replacementSql: "date(@todayByOrgId ->> org_id, '-1 day')",
  },
};

function backdateColumn(db, tableName, column, parameters) {
  const {
    columnName,
    keySql = "seq",
    limitSql = "@now",
    // An hour ago precedes the writes in transit, and the latest past time keeps the rows in order.
    replacementSql = `(SELECT coalesce(max(${columnName}), @hourAgo) FROM ${tableName}
                       WHERE ${columnName} BETWEEN @hourAgo AND @now)`,
  } = column;
  getStatement(
    db,
    `INSERT OR REPLACE INTO backdated_times (table_name, row_key, original_time, remaining_ms)
     SELECT '${tableName}', json_array(${keySql}), ${columnName},
            round((julianday(${columnName}) - julianday(${limitSql})) * 86400000)
     FROM ${tableName} WHERE ${columnName} > ${limitSql}`,
  ).run(parameters);
  return getStatement(
    db,
    `UPDATE ${tableName} SET ${columnName} = ${replacementSql} WHERE ${columnName} > ${limitSql}`,
  ).run(parameters).changes;
}

/** Returns the number of changed rows by table name. */
export function backdateFutureTimes(db, { now, todayByOrgId }) {
  // Older mail too may have had its retry scheduled while the clock was ahead.
  getStatement(
    db,
    "UPDATE mail_queue SET next_attempt_at = @now WHERE created_at > @now OR attempt_count > 0",
  ).run({ now });
  getStatement(
    db,
    "UPDATE ledger_months SET next_sum_at = @now WHERE next_sum_at > @now",
  ).run({ now });
  const parameters = {
    now,
    hourAgo: addMilliseconds(now, -HOUR_MS),
    todayByOrgId: JSON.stringify(todayByOrgId),
  };
  return mapValues(TIME_COLUMNS, (column, tableName) =>
    backdateColumn(db, tableName, column, parameters),
  );
}

/** Returns the number of changed codes. No original is kept, so that an expired link stays expired. */
export function limitCodeExpiries(db, expiryByPurpose) {
  return getStatement(
    db,
    `UPDATE one_time_codes SET expires_at = @expiries ->> purpose
     WHERE expires_at > (@expiries ->> purpose)`,
  ).run({ expiries: JSON.stringify(expiryByPurpose) }).changes;
}

function restoreColumn(db, tableName, { columnName, keySql = "seq" }) {
  const originalSql = `(SELECT max(original_time) FROM backdated_times
    WHERE table_name = '${tableName}' AND row_key = json_array(${keySql}) AND remaining_ms <= 0)`;
  return getStatement(
    db,
    `UPDATE ${tableName} SET ${columnName} = ${originalSql} WHERE ${columnName} < ${originalSql}`,
  ).run().changes;
}

/**
 * Counts a clock jump of `jumpMs`, negative if backwards, and restores each time whose lead the
 * jumps have made up. Returns the number of changed rows by table name.
 */
export function restoreBackdatedTimes(db, jumpMs) {
  getStatement(
    db,
    "UPDATE backdated_times SET remaining_ms = remaining_ms - ?",
  ).run(jumpMs);
  const rowCounts = mapValues(TIME_COLUMNS, (column, tableName) =>
    restoreColumn(db, tableName, column),
  );
  getStatement(db, "DELETE FROM backdated_times WHERE remaining_ms <= 0").run();
  return rowCounts;
}

/** The latest stored reading of the clock, or undefined while no time is backdated. */
export function findClockReading(db) {
  const sql =
    "SELECT read_at FROM clock_reading WHERE EXISTS (SELECT 1 FROM backdated_times)";
  return getStatement(db, sql).pluck().get();
}

/** Writes nothing while no time is backdated. */
export function updateClockReading(db, now) {
  const sql =
    "UPDATE clock_reading SET read_at = ? WHERE EXISTS (SELECT 1 FROM backdated_times)";
  getStatement(db, sql).run(now);
}

export function listOrgIdsWithSchedules(db) {
  const sql = "SELECT DISTINCT org_id FROM schedules";
  return getStatement(db, sql).pluck().all();
}
