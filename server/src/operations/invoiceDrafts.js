/** What every edit of a draft shares: reading it, and storing its lines with their totals. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import {
  getLinesError,
  listDifferingLines,
} from "@townkeep/domain/invoiceLines.js";
import {
  assertInvoiceEditable,
  calculateInvoiceTotals,
} from "@townkeep/domain/invoicing.js";
import { assertWithinAmountLimit } from "@townkeep/domain/money.js";
import isEqual from "lodash/isEqual.js";

import { findInvoice, updateInvoice } from "../queries/invoices.js";
import { getToday } from "./shared/getToday.js";
import { recordAudit } from "./shared/recordAudit.js";

export function requireInvoice(context, { orgId }, id) {
  return requireRecord(
    findInvoice(context.db, orgId, id, getToday(context, orgId)),
  );
}

export function requireDraft(context, actor, id) {
  const invoice = requireInvoice(context, actor, id);
  assertInvoiceEditable(invoice);
  return invoice;
}

export function calculateTotalsWithinLimit(invoice) {
  const totals = calculateInvoiceTotals(invoice);
  assertWithinAmountLimit(totals.totalCents);
  return totals;
}

export function storeLines({ db, clock }, draft, lines) {
  const message = getLinesError(lines);
  if (message) throw new ApiError("invalid", { message });
  updateInvoice(db, draft.orgId, draft.id, {
    ...calculateTotalsWithinLimit({ ...draft, lines }),
    lines,
    updatedAt: clock.now(),
  });
}

/** Stores `lines`, and audits only those that were added, changed or removed. */
export function replaceLines(context, actor, draft, lines) {
  if (isEqual(lines, draft.lines)) return;
  storeLines(context, draft, lines);
  recordAudit(context, actor, {
    recordType: "invoice",
    recordId: draft.id,
    action: "update",
    before: { lines: listDifferingLines(draft.lines, lines) },
    after: { lines: listDifferingLines(lines, draft.lines) },
  });
}
