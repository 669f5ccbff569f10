import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";
import { reindexOrderById } from "../workOrders/workOrderSearch.js";

const SELECT_LOG_ENTRY = `
  SELECT e.id, e.work_order_id AS workOrderId, e.member_id AS memberId, m.name AS memberName,
         e.start_at AS start, e.end_at AS "end", e.notes, e.quantity, e.photo_keys_json AS photoKeys, e.lat, e.lng,
         e.hourly_rate AS hourlyRate, e.overtime, e.overtime_multiplier AS overtimeMultiplier,
         e.labor_cents / 100.0 AS laborCost, e.materials_json AS materials,
         e.materials_cents / 100.0 AS materialsCost, e.unbilled, e.saved_at AS savedAt,
         e.created_by AS createdBy, e.created_at AS createdAt, e.updated_at AS updatedAt
  FROM log_entries e CROSS JOIN members m ON m.id = e.member_id`;

const mapLogEntry = createRowMapper({
  jsonFields: ["photoKeys", "materials"],
  booleanFields: ["overtime", "unbilled"],
});

function toRow({ start, end, ...fields }) {
  return { ...fields, startAt: start, endAt: end };
}

export function findLogEntry(db, orgId, id) {
  return mapLogEntry(
    getStatement(db, `${SELECT_LOG_ENTRY} WHERE e.org_id = ? AND e.id = ?`).get(
      orgId,
      id,
    ),
  );
}

export function listAllLogEntries(db, orgId, workOrderId) {
  const sql = `${SELECT_LOG_ENTRY} WHERE e.org_id = ? AND e.work_order_id = ? ORDER BY e.start_at, e.seq`;
  return getStatement(db, sql).all(orgId, workOrderId).map(mapLogEntry);
}

export function listLogEntries(db, orgId, { workOrderId, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_LOG_ENTRY,
      conditions: ["e.org_id = @orgId", "e.work_order_id = @workOrderId"],
      params: { orgId, workOrderId },
      sortKeys: { start: "e.start_at", id: "e.id" },
      mapRow: mapLogEntry,
    },
    page,
  );
}

export function hasLogEntry(db, orgId, workOrderId) {
  const sql =
    "SELECT 1 FROM log_entries WHERE org_id = ? AND work_order_id = ?";
  return Boolean(getStatement(db, sql).get(orgId, workOrderId));
}

/** The member's entries that were logged without a rate. */
export function listUnpricedLogEntries(db, orgId, memberId) {
  const sql = `${SELECT_LOG_ENTRY} WHERE e.org_id = ? AND e.member_id = ? AND e.hourly_rate = 0`;
  return getStatement(db, sql).all(orgId, memberId).map(mapLogEntry);
}

export function insertLogEntry(db, orgId, entry) {
  insertRow(db, "log_entries", toRow({ ...entry, orgId }));
  if (entry.notes) reindexOrderById(db, entry.workOrderId);
}

export function updateLogEntry(db, orgId, id, changes) {
  const affectsSearch = "notes" in changes || "workOrderId" in changes;
  const before = affectsSearch && findLogEntry(db, orgId, id);
  updateRow(db, "log_entries", { orgId, id }, toRow(changes));
  if (before) reindexOrderById(db, before.workOrderId);
  if (changes.workOrderId) reindexOrderById(db, changes.workOrderId);
}

export function deleteLogEntryRow(db, orgId, id) {
  const { workOrderId, notes } = getStatement(
    db,
    "DELETE FROM log_entries WHERE org_id = ? AND id = ? RETURNING work_order_id AS workOrderId, notes",
  ).get(orgId, id);
  if (notes) reindexOrderById(db, workOrderId);
}
