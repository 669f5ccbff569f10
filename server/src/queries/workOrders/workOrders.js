import { listOrderFields } from "@townkeep/domain/orderFields.js";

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
import { indexOrderRange, indexOrders } from "./workOrderSearch.js";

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

export function getOrderSeq(db, orgId, id) {
  const sql = "SELECT seq FROM work_orders WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}

export function findWorkOrder(db, orgId, id) {
  const sql = `SELECT ${WORK_ORDER_COLUMNS} FROM work_orders r WHERE r.org_id = ? AND r.id = ?`;
  return mapWorkOrder(getStatement(db, sql).get(orgId, id));
}

/** In the order of `seqs`. */
export function listWorkOrdersBySeqs(db, seqs) {
  const sql = `SELECT ${WORK_ORDER_COLUMNS} FROM json_each(?) keys CROSS JOIN work_orders r ON r.seq = keys.value ORDER BY keys.rowid`;
  return selectRows(db, sql, JSON.stringify(seqs)).map(mapWorkOrder);
}

/** `query.now` dates the `overdue` filter. */
export function listWorkOrders(db, orgId, query) {
  // The keys come first, so that a filter that needs sorting sorts index entries, not whole rows.
  const { items: keys, nextCursor } = selectWorkOrderKeys(db, orgId, query);
  const seqs = keys.map(({ seq }) => seq);
  return { items: listWorkOrdersBySeqs(db, seqs), nextCursor };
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

/** Adds `orgId`, `seq`, the organization's next `number` and `districtId` to each of `workOrders`, and stores them. */
export function insertWorkOrders(db, orgId, workOrders) {
  const { seq: firstSeq } = allocateSeq(db, "work_orders", orgId);
  const firstNumber = getNextNumbers(db, orgId).nextWorkOrderNo;
  workOrders.forEach((workOrder, index) => {
    workOrder.orgId = orgId;
    workOrder.seq = firstSeq + index;
    workOrder.number = firstNumber + index;
    workOrder.districtId = findDistrictIdAt(db, orgId, workOrder);
  });
  insertRows(db, "work_orders", workOrders);
  writeCostLedger(db, firstSeq, workOrders.at(-1).seq);
  indexOrderRange(db, firstSeq, workOrders.at(-1).seq);
}

/** Returns the stored record. */
export function insertWorkOrder(db, orgId, workOrder) {
  insertWorkOrders(db, orgId, [
    { reportedAt: workOrder.createdAt, ...workOrder },
  ]);
  return findWorkOrder(db, orgId, workOrder.id);
}

/** Returns the stored record. */
export function updateWorkOrder(db, orgId, id, changes) {
  return updateWorkOrders(db, orgId, [id], changes)[0];
}

/** Each of `updates` is `{ id, changes }`. The orders share the statements that write their ledgers and search terms. */
export function applyOrderUpdates(db, orgId, updates) {
  const seqs = [];
  const ledgerSeqs = [];
  for (const { id, changes } of updates) {
    updateRow(db, "work_orders", { orgId, id }, changes);
    const isMoved = "lat" in changes || "lng" in changes;
    if (isMoved) assignOrderDistrict(db, orgId, id);
    const seq = getOrderSeq(db, orgId, id);
    seqs.push(seq);
    if (isMoved || LEDGER_ORDER_FIELDS.some((name) => name in changes))
      ledgerSeqs.push(seq);
  }
  writeOrderLedgers(db, ledgerSeqs);
  indexOrders(db, seqs);
}

/** Returns the stored records. */
export function updateWorkOrders(db, orgId, ids, changes) {
  applyOrderUpdates(
    db,
    orgId,
    ids.map((id) => ({ id, changes })),
  );
  return ids.map((id) => findWorkOrder(db, orgId, id));
}

/** Rewrites the order's ledger after a change to its records, and returns its total in cents. */
export function recalculateCostTotal(db, orgId, id, now) {
  updateRow(db, "work_orders", { orgId, id }, { updatedAt: now });
  writeCostLedger(db, getOrderSeq(db, orgId, id));
  const sql =
    "SELECT cost_total_cents FROM work_orders WHERE org_id = ? AND id = ?";
  return getStatement(db, sql).pluck().get(orgId, id);
}
