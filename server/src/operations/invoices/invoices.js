import { randomUUID } from "node:crypto";

import { assertExpected } from "@townkeep/domain/expectedValues.js";
import { addDays } from "@townkeep/domain/calendar.js";
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import {
  matchLines,
  MAX_INVOICE_LINES,
} from "@townkeep/domain/invoiceLines.js";
import {
  assertInvoiceAction,
  buildIssuer,
  INVOICE_ACTIONS,
  PAYMENT_TERM_DAYS,
} from "@townkeep/domain/invoicing.js";
import { MAX_ORDERS_PER_INVOICE } from "@townkeep/domain/limits.js";
import { describeUnpricedWork } from "@townkeep/domain/unpricedWork.js";

import {
  allocateInvoiceNumber,
  insertInvoice,
  listInvoiceOrders,
  updateInvoice,
} from "../../queries/invoices/invoices.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { listUnpricedOrderWork } from "../../queries/costs/unpricedWork.js";
import { buildBackingSheet, linkBackingPhotos } from "./backingSheets.js";
import { setOrdersInvoice } from "./billing.js";
import {
  calculateTotalsWithinLimit,
  replaceLines,
  requireDraft,
  requireInvoice,
} from "./invoiceDrafts.js";
import { changeDraftOrders, createOrderLines } from "./invoiceOrders.js";
import { createPayment } from "./payments.js";
import { assertRestoreConfirmed } from "../restores.js";
import { createOnce } from "../shared/createOnce.js";
import { getToday } from "../shared/getToday.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";

const recordType = "invoice";

function assertOrderCount({ length }) {
  if (length === 0) {
    throw createFieldError(
      "workOrderIds",
      "An invoice needs at least one work order. Void it instead.",
    );
  }
  if (length > MAX_ORDERS_PER_INVOICE) {
    throw createFieldError(
      "workOrderIds",
      `An invoice holds at most ${MAX_ORDERS_PER_INVOICE} work orders.`,
    );
  }
}

/** Creates a draft, which takes its number and reserves its orders at once. */
export function createInvoice(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    assertRestoreConfirmed(context, orgId);
    const lines = createOrderLines(context, actor, input.workOrderIds);
    if (lines.length > MAX_INVOICE_LINES) {
      throw createFieldError(
        "workOrderIds",
        `An invoice can have at most ${formatNumber(MAX_INVOICE_LINES)} lines. Choose fewer work orders.`,
      );
    }
    const taxRatePct =
      input.taxRatePct ?? findOrganization(db, orgId).taxRatePct;
    const totals = calculateTotalsWithinLimit({ lines, taxRatePct });
    if (totals.subtotalCents < 0) {
      throw createFieldError(
        "workOrderIds",
        "The credits on these work orders are more than their costs, so there is nothing to bill.",
      );
    }
    const now = clock.now();
    insertInvoice(db, orgId, {
      ...input,
      ...totals,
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

export function patchInvoice(context, actor, id, patch) {
  const { db } = context;
  const record = requireDraft(context, actor, id);
  const linesPatch = patch.lines && {
    lines: matchLines({
      storedLines: record.lines,
      sentLines: patch.lines,
      workOrders: listInvoiceOrders(db, actor.orgId, record.workOrderIds),
      createId: randomUUID,
    }),
  };
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch: { ...patch, ...linesPatch },
    unauditedFields: ["lines"],
  });
  const { lines: editedLines = record.lines, ...fieldChanges } = changes;
  const draft = { ...record, ...fieldChanges };
  assertOrderCount(draft.workOrderIds);
  const orderLines = changeDraftOrders(
    context,
    actor,
    { ...record, lines: editedLines },
    draft.workOrderIds,
  );
  const lines = replaceLines(context, actor, draft, orderLines);
  updateInvoice(db, actor.orgId, id, {
    ...fieldChanges,
    ...calculateTotalsWithinLimit({ ...draft, lines }),
    backingPhotoKeys: linkBackingPhotos(context, draft),
  });
  return { ...requireInvoice(context, actor, id), superseded };
}

/** The fields that issuing fixes. */
function prepareIssue(context, invoice, allowUnpriced) {
  const { db } = context;
  const { orgId, workOrderIds, dueDate } = invoice;
  const unpricedWork = listUnpricedOrderWork(db, orgId, workOrderIds);
  if (unpricedWork.length > 0 && !allowUnpriced) {
    throw new ApiError("unpriced", {
      message: `${describeUnpricedWork(unpricedWork)} Price it, or choose to issue without it.`,
      details: { unpricedWork },
    });
  }
  return {
    issuer: buildIssuer(findOrganization(db, orgId)),
    dueDate: dueDate ?? addDays(getToday(context, orgId), PAYMENT_TERM_DAYS),
    backingPhotoKeys: linkBackingPhotos(context, invoice),
    backingSheet: invoice.hasBackingSheet
      ? buildBackingSheet(context, invoice)
      : undefined,
  };
}

/** `actionName` is a key of INVOICE_ACTIONS. Repeating the latest action changes nothing. */
export function applyInvoiceAction(
  context,
  actor,
  id,
  actionName,
  { expected, allowUnpriced } = {},
) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { to: status, timestampField } = INVOICE_ACTIONS[actionName];
  const invoice = requireInvoice(context, actor, id);
  if (invoice.status === status) return invoice;
  assertInvoiceAction(invoice, actionName);
  assertExpected(invoice, expected);
  if (status === "paid" && invoice.balance > 0)
    return createPayment(context, actor, id, { amount: invoice.balance })
      .record;

  const now = clock.now();
  const changes = { status, [timestampField]: now, updatedAt: now };
  if (status === "issued")
    Object.assign(changes, prepareIssue(context, invoice, allowUnpriced));
  updateInvoice(db, orgId, id, changes);
  if (status === "void")
    setOrdersInvoice(context, orgId, invoice.workOrderIds, null);
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    action: "update",
    before: { status: invoice.status },
    after: {
      status,
      ...(invoice.payments.length > 0 && { payments: invoice.payments }),
    },
  });
  return requireInvoice(context, actor, id);
}
