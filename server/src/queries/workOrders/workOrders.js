import { listOrderFields } from "@townkeep/domain/orderFields.js";
import sortBy from "lodash/sortBy.js";

import { allocateSeq } from "../../db/searchIndex.js";
import { selectClusters, selectNearby } from "../../db/spatial.js";
import {
  createRowMapper,
  getStatement,
  insertRows,
  selectRows,
  updateRow,
} from "../../db/statements.js";
import {
  LEDGER_ORDER_FIELDS,
  writeCostLedger,
  writeOrderLedgers,
} from "../costs/costLedger.js";
import { findDistrictIdAt } from "../reports/districts.js";
import { getNextNumbers } from "../nextNumbers.js";
import { assignOrderDistrict } from "../reports/orderDistricts.js";
import {
  buildOrderFieldColumns,
  isStoredField,
  RECORD_NAME_COLUMNS,
} from "./orderFieldSql.js";
import { buildWorkOrderFilter } from "./workOrderFilter.js";
import { selectWorkOrderKeys } from "./workOrderKeys.js";
import { indexOrderRange, indexWorkOrder } from "./workOrderSearch.js";

const STORED_FIELDS = listOrderFields((field, name) => isStoredField(name));

const WORK_ORDER_COLUMNS = `
  r.seq, r.id, r.org_id AS orgId, r.number, r.title, r.description, r.priority,
  r.lat, r.lng, r.address, r.assignee_ids_json AS assigneeIds,
  r.due_date AS dueDate, r.source_issue_id AS sourceIssueId, r.failed_count AS failedCount,
  r.invoice_id AS invoiceId, r.invoiced_at AS invoicedAt, r.finished_at AS finishedAt,
  r.cost_total_cents / 100.0 AS costTotal, r.unbilled_cents / 100.0 AS unbilledCost,
  r.external_id AS externalId, coalesce(r.reported_at, r.created_at) AS reportedAt,
  r.quantity, r.target_days AS targetDays, r.target_date AS targetDate,
  (SELECT unit FROM work_types WHERE id = r.work_type_id) AS unit,
  (SELECT account_code FROM work_types WHERE id = r.work_type_id) AS accountCode,
  r.created_by AS createdBy, r.created_at AS createdAt, r.updated_at AS updatedAt,
  ${buildOrderFieldColumns(STORED_FIELDS)}, ${RECORD_NAME_COLUMNS},
  (SELECT tag FROM assets WHERE id = r.asset_id) AS assetTag`;

const mapWorkOrder = createRowMapper({
  jsonFields: ["assigneeIds"],
  booleanFields: STORED_FIELDS.filter(({ kind }) => kind === "flag").map(
    ({ name }) => name,
  ),
});

function getOrderSeq(db, orgId, id) {
  const sql = "SELECT seq FROM work_orders WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}

export function findWorkOrder(db, orgId, id) {
  const sql = `SELECT ${WORK_ORDER_COLUMNS} FROM work_orders r WHERE r.org_id = ? AND r.id = ?`;
  return mapWorkOrder(getStatement(db, sql).get(orgId, id));
}

/** `query.now` dates the `overdue` filter. */
export function listWorkOrders(db, orgId, query) {
  // The keys come first, so that a filter that needs sorting sorts index entries, not whole rows.
  const { items: keys, nextCursor } = selectWorkOrderKeys(db, orgId, query);
  const sql = `SELECT ${WORK_ORDER_COLUMNS} FROM json_each(?) keys CROSS JOIN work_orders r ON r.seq = keys.value ORDER BY keys.rowid`;
  const rows = selectRows(db, sql, JSON.stringify(keys.map(({ seq }) => seq)));
  return { items: rows.map(mapWorkOrder), nextCursor };
}

export function listWorkOrderClusters(db, orgId, query) {
  const filter = buildWorkOrderFilter(db, orgId, query);
  return selectClusters(
    db,
    { tableName: "work_orders", labelColumn: "title", ...filter },
    query,
  );
}

export function listNearbyUnfinishedOrders(db, orgId, position, radiusMeters) {
  const select = `SELECT id, number, title, category, status, failed_count AS failedCount, lat, lng
                  FROM work_orders INDEXED BY unfinished_orders_by_position`;
  const conditions = ["org_id = @orgId", "finished_at IS NULL"];
  return selectNearby(
    db,
    { select, conditions, params: { orgId } },
    position,
    radiusMeters,
  );
}

/** Gives each of `workOrders` the organization's next number. */
export function insertWorkOrders(db, orgId, workOrders) {
  const { seq: firstSeq } = allocateSeq(db, "work_orders", orgId);
  const firstNumber = getNextNumbers(db, orgId).nextWorkOrderNo;
  const rows = workOrders.map((workOrder, index) => ({
    reportedAt: workOrder.createdAt,
    ...workOrder,
    districtId: findDistrictIdAt(db, orgId, workOrder),
    orgId,
    seq: firstSeq + index,
    number: firstNumber + index,
  }));
  insertRows(db, "work_orders", rows);
  writeCostLedger(db, firstSeq, rows.at(-1).seq);
  indexOrderRange(db, firstSeq, rows.at(-1).seq);
}

/** Returns the stored record. */
export function insertWorkOrder(db, orgId, workOrder) {
  insertWorkOrders(db, orgId, [workOrder]);
  return findWorkOrder(db, orgId, workOrder.id);
}

/** Returns the stored record. */
export function updateWorkOrder(db, orgId, id, changes) {
  return updateWorkOrders(db, orgId, [id], changes)[0];
}

/** Indexes after all the updates and by ascending rowid, because FTS5 would otherwise write a segment for each order. */
export function updateWorkOrders(db, orgId, ids, changes) {
  for (const id of ids) updateRow(db, "work_orders", { orgId, id }, changes);
  const changesAny = (fieldNames) => fieldNames.some((name) => name in changes);
  const isMoved = changesAny(["lat", "lng"]);
  if (isMoved) for (const id of ids) assignOrderDistrict(db, orgId, id);
  if (isMoved || changesAny(LEDGER_ORDER_FIELDS))
    writeOrderLedgers(
      db,
      ids.map((id) => getOrderSeq(db, orgId, id)),
    );
  const workOrders = ids.map((id) => findWorkOrder(db, orgId, id));
  for (const workOrder of sortBy(workOrders, "seq"))
    indexWorkOrder(db, workOrder);
  return workOrders;
}

/** Rewrites the order's ledger after a change to its records, and returns its total in cents. */
export function recalculateCostTotal(db, orgId, id, now) {
  updateRow(db, "work_orders", { orgId, id }, { updatedAt: now });
  writeCostLedger(db, getOrderSeq(db, orgId, id));
  const sql =
    "SELECT cost_total_cents FROM work_orders WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}
