/** Keeps a draft's lines in step with the work of its orders. */
import { randomUUID } from "node:crypto";

import { ApiError } from "@townkeep/domain/errors.js";
import {
  applyRepricings,
  insertOrderLines,
} from "@townkeep/domain/invoiceLines.js";
import {
  assertInvoiceable,
  buildOrderLines,
} from "@townkeep/domain/invoicing.js";
import { toCents } from "@townkeep/domain/money.js";
import { calculateOrderCost } from "@townkeep/domain/orderCost.js";
import difference from "lodash/difference.js";
import groupBy from "lodash/groupBy.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";
import uniq from "lodash/uniq.js";

import { listCostRecords } from "../../queries/costs/costRecords.js";
import { listInvoiceOrders } from "../../queries/invoices/invoices.js";
import { setOrdersInvoice } from "./billing.js";
import { replaceLines, requireDraft, requireInvoice } from "./invoiceDrafts.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";

function filterRecords(recordLists, predicate) {
  return mapValues(recordLists, (records) => records.filter(predicate));
}

/** The order's records without those that arrived after it was invoiced. */
export function listBilledRecords(db, orgId, workOrderId) {
  return filterRecords(
    listCostRecords(db, orgId, workOrderId),
    (record) => !record.unbilled,
  );
}

function createLines(workOrder, recordLists) {
  return buildOrderLines({ ...workOrder, ...recordLists }).map((line) => ({
    id: randomUUID(),
    ...line,
  }));
}

/** The lines that bill the orders. Throws if one of them cannot be invoiced. */
export function createOrderLines(context, actor, workOrderIds) {
  const workOrders = workOrderIds.map((id) =>
    requireWorkOrder(context, actor, id),
  );
  workOrders.forEach(assertInvoiceable);
  return sortBy(workOrders, "number").flatMap((workOrder) => {
    const recordLists = listCostRecords(context.db, actor.orgId, workOrder.id);
    if (workOrder.imported && recordLists.logEntries.length === 0) {
      throw new ApiError("bad_transition", {
        message: `Work order #${workOrder.number} has only imported work, so it cannot be invoiced.`,
      });
    }
    return createLines(workOrder, recordLists);
  });
}

/** Reserves and frees orders so that `draft` holds `workOrderIds`, and returns its new lines. */
export function changeDraftOrders(context, actor, draft, workOrderIds) {
  const addedIds = difference(workOrderIds, draft.workOrderIds);
  const addedLines = createOrderLines(context, actor, addedIds);
  setOrdersInvoice(context, actor.orgId, addedIds, draft.id);
  const removedIds = new Set(difference(draft.workOrderIds, workOrderIds));
  setOrdersInvoice(context, actor.orgId, [...removedIds], null);
  return insertOrderLines(
    draft.lines.filter((line) => !removedIds.has(line.workOrderId)),
    addedLines,
  );
}

/** Adds lines for the work that reached the draft's orders after they were put on it. */
export function billLateWork(context, actor, id) {
  const { db } = context;
  const { orgId } = actor;
  const draft = requireDraft(context, actor, id);
  const addedLines = listInvoiceOrders(db, orgId, draft.workOrderIds).flatMap(
    (workOrder) =>
      createLines(
        workOrder,
        filterRecords(
          listCostRecords(db, orgId, workOrder.id),
          (record) => record.unbilled,
        ),
      ),
  );
  setOrdersInvoice(
    context,
    orgId,
    uniq(addedLines.map((line) => line.workOrderId)),
    id,
  );
  replaceLines(
    context,
    actor,
    draft,
    insertOrderLines(draft.lines, addedLines),
  );
  return requireInvoice(context, actor, id);
}

/** Call after `records`, whose `costKind` cost nothing, were given a rate. */
export function repriceDrafts(context, actor, costKind, records) {
  const { db } = context;
  const billedRecords = records.filter((record) => !record.unbilled);
  const repricedIds = new Set(billedRecords.map((record) => record.id));

  function buildRepricing(workOrder) {
    const billed = listBilledRecords(db, actor.orgId, workOrder.id);
    const pricedBefore = filterRecords(
      billed,
      (record) => !repricedIds.has(record.id),
    );
    return {
      line: createLines(workOrder, billed).find(
        (line) => line.costKind === costKind,
      ),
      formerCents: toCents(calculateOrderCost(pricedBefore)[costKind]),
    };
  }

  const invoicedOrders = listInvoiceOrders(
    db,
    actor.orgId,
    uniq(billedRecords.map((record) => record.workOrderId)),
  ).filter((workOrder) => workOrder.invoiceId);
  for (const [invoiceId, workOrders] of Object.entries(
    groupBy(invoicedOrders, "invoiceId"),
  )) {
    const draft = requireDraft(context, actor, invoiceId);
    const lines = applyRepricings(draft.lines, workOrders.map(buildRepricing));
    replaceLines(context, actor, draft, lines);
  }
}
