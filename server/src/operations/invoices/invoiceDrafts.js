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
import { applyPercentages } from "@townkeep/domain/percentageLines.js";
import isEqual from "lodash/isEqual.js";

import { findInvoice, updateInvoice } from "../../queries/invoices/invoices.js";
import { getToday } from "../shared/getToday.js";
import { recordAudit } from "../shared/recordAudit.js";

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

/** Returns the stored lines, whose percentages follow `editedLines`. */
export function storeLines({ db, clock }, draft, editedLines) {
  const lines = applyPercentages(editedLines);
  const message = getLinesError(lines);
  if (message) throw new ApiError("invalid", { message });
  updateInvoice(db, draft.orgId, draft.id, {
    ...calculateTotalsWithinLimit({ ...draft, lines }),
    lines,
    updatedAt: clock.now(),
  });
  return lines;
}

/** Like storeLines, and audits only the lines that were added, changed or removed. */
export function replaceLines(context, actor, draft, editedLines) {
  if (isEqual(editedLines, draft.lines)) return draft.lines;
  const lines = storeLines(context, draft, editedLines);
  recordAudit(context, actor, {
    recordType: "invoice",
    recordId: draft.id,
    action: "update",
    before: { lines: listDifferingLines(draft.lines, lines) },
    after: { lines: listDifferingLines(lines, draft.lines) },
  });
  return lines;
}
