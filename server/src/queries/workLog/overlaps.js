/** One person's log entries, or one machine's uses, that share time. Derived on every read. */
import { MAX_SPAN_HOURS } from "@townkeep/domain/limits.js";

import { getStatement } from "../../db/statements.js";

const MAX_REPORTED_OVERLAPS = 20;

const SOURCES = {
  logEntry: {
    tableName: "log_entries",
    subjectColumn: "member_id",
    subjectField: "memberId",
  },
  equipmentUse: {
    tableName: "equipment_uses",
    subjectColumn: "equipment_id",
    subjectField: "equipmentId",
  },
};

// No record lasts longer than MAX_SPAN_HOURS, which gives the index scan a lower bound.
function buildOverlapSource(recordType, { id, subjectId, start, end }) {
  const { tableName, subjectColumn } = SOURCES[recordType];
  return `FROM ${tableName} other
    WHERE other.${subjectColumn} = ${subjectId} AND other.id IS NOT ${id}
      AND other.start_at > strftime('%Y-%m-%dT%H:%M:%fZ', ${start}, '-${MAX_SPAN_HOURS} hours')
      AND other.start_at < ${end} AND other.end_at > ${start}`;
}

/**
 * An SQL expression for the row `alias` of `recordType` ("logEntry" or "equipmentUse"): the
 * work order id of a record that overlaps it, or NULL when none does.
 */
export function buildOverlappingOrderIdSql(recordType, alias) {
  const source = buildOverlapSource(recordType, {
    id: `${alias}.id`,
    subjectId: `${alias}.${SOURCES[recordType].subjectColumn}`,
    start: `${alias}.start_at`,
    end: `${alias}.end_at`,
  });
  return `(SELECT other.work_order_id ${source} LIMIT 1)`;
}

/** The spans that overlap `record`: `{ memberId or equipmentId, start, end, excludeId }`. */
export function listOverlappingSpans(db, orgId, recordType, record) {
  const { start, end, excludeId = null } = record;
  const subjectId = record[SOURCES[recordType].subjectField];
  const source = buildOverlapSource(recordType, {
    id: "@excludeId",
    subjectId: "@subjectId",
    start: "@start",
    end: "@end",
  });
  return getStatement(
    db,
    `SELECT other.start_at AS start, other.end_at AS "end" ${source} AND other.org_id = @orgId
     ORDER BY other.start_at LIMIT ${MAX_REPORTED_OVERLAPS}`,
  ).all({ orgId, subjectId, excludeId, start, end });
}

/** `{ recordId, workOrderId, workOrderNumber }` for each of the order's records that overlaps another. */
export function listOrderOverlaps(db, orgId, workOrderId) {
  return Object.entries(SOURCES).flatMap(([recordType, { tableName }]) =>
    getStatement(
      db,
      `SELECT r.id AS recordId, w.id AS workOrderId, w.number AS workOrderNumber
       FROM ${tableName} r CROSS JOIN work_orders w ON w.id = ${buildOverlappingOrderIdSql(recordType, "r")}
       WHERE r.org_id = ? AND r.work_order_id = ?`,
    ).all(orgId, workOrderId),
  );
}
