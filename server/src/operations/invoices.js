import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  assertInvoiceable,
  assertInvoiceAction,
  assertInvoiceEditable,
  buildIssuer,
  buildOrderLines,
  calculateInvoiceTotals,
  INVOICE_ACTIONS,
} from "@townkeep/domain/invoicing.js";
import { assertWithinAmountLimit } from "@townkeep/domain/money.js";
import { MAX_INVOICE_LINES } from "@townkeep/domain/schemas/invoices.js";
import sortBy from "lodash/sortBy.js";

import { listAllEquipmentUses } from "../queries/equipmentUses.js";
import {
  allocateInvoiceNumber,
  findInvoice,
  insertInvoice,
  updateInvoice,
} from "../queries/invoices.js";
import { listAllLogEntries } from "../queries/logEntries.js";
import { findOrganization } from "../queries/organizations.js";
import { setOrdersInvoice } from "./billing.js";
import { assertRestoreConfirmed } from "./restores.js";
import { createOnce } from "./shared/createOnce.js";
import { getToday } from "./shared/getToday.js";
import { mergePatch } from "./shared/mergePatch.js";
import { recordAudit } from "./shared/recordAudit.js";
import { requireWorkOrder } from "./workOrderAccess.js";

const recordType = "invoice";

export function requireInvoice(context, { orgId }, id) {
  return requireRecord(
    findInvoice(context.db, orgId, id, getToday(context, orgId)),
  );
}

function calculateTotalsWithinLimit(invoice) {
  const totals = calculateInvoiceTotals(invoice);
  assertWithinAmountLimit(totals.totalCents);
  return totals;
}

function buildDraftLines(db, orgId, workOrders) {
  const lines = sortBy(workOrders, "number").flatMap((workOrder) =>
    buildOrderLines({
      ...workOrder,
      logEntries: listAllLogEntries(db, orgId, workOrder.id),
      equipmentUses: listAllEquipmentUses(db, orgId, workOrder.id),
    }),
  );
  if (lines.length > MAX_INVOICE_LINES) {
    throw createFieldError(
      "workOrderIds",
      `An invoice can have at most ${formatNumber(MAX_INVOICE_LINES)} lines. Choose fewer work orders.`,
    );
  }
  return lines;
}

/** Creates a draft, which takes its number and reserves its orders at once. */
export function createInvoice(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    assertRestoreConfirmed(context, orgId);
    const workOrders = input.workOrderIds.map((workOrderId) =>
      requireWorkOrder(context, actor, workOrderId),
    );
    workOrders.forEach(assertInvoiceable);
    const lines = buildDraftLines(db, orgId, workOrders);
    const taxRatePct =
      input.taxRatePct ?? findOrganization(db, orgId).taxRatePct;
    const now = clock.now();
    insertInvoice(db, orgId, {
      ...input,
      ...calculateTotalsWithinLimit({ lines, taxRatePct }),
      id,
      number: allocateInvoiceNumber(db, orgId),
      status: "draft",
      lines,
      taxRatePct,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    });
    setOrdersInvoice(context, orgId, input.workOrderIds, id);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => requireInvoice(context, actor, id),
  });
}

function assertNotStale(
  invoice,
  { expectedUpdatedAt = invoice.updatedAt } = {},
) {
  if (expectedUpdatedAt !== invoice.updatedAt) throw new ApiError("stale");
}

export function patchInvoice(context, actor, id, patch, precondition) {
  const record = requireInvoice(context, actor, id);
  assertInvoiceEditable(record);
  assertNotStale(record, precondition);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
  });
  updateInvoice(context.db, actor.orgId, id, {
    ...changes,
    ...calculateTotalsWithinLimit({ ...record, ...changes }),
  });
  return { ...requireInvoice(context, actor, id), superseded };
}

/** `actionName` is a key of INVOICE_ACTIONS. Repeating the latest action changes nothing. */
export function applyInvoiceAction(
  context,
  actor,
  id,
  actionName,
  precondition,
) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { to: status, timestampField } = INVOICE_ACTIONS[actionName];
  const invoice = requireInvoice(context, actor, id);
  if (invoice.status === status) return invoice;
  assertInvoiceAction(invoice, actionName);
  assertNotStale(invoice, precondition);

  const now = clock.now();
  const changes = { status, [timestampField]: now, updatedAt: now };
  if (status === "issued")
    changes.issuer = buildIssuer(findOrganization(db, orgId));
  updateInvoice(db, orgId, id, changes);
  if (status === "void")
    setOrdersInvoice(context, orgId, invoice.workOrderIds, null);
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    action: "update",
    before: { status: invoice.status },
    after: { status },
  });
  return requireInvoice(context, actor, id);
}
