/** The invoice rules: a draft's lines, the totals, and the changes of status. */
import sumBy from "lodash/sumBy.js";

import { ApiError } from "./errors.js";
import { calculateLineCents, calculateTaxCents } from "./money.js";
import { COST_KINDS } from "./orderCost.js";

/** An invoice without a chosen due date is due this many days after it is issued. */
export const PAYMENT_TERM_DAYS = 30;

export const INVOICE_ACTIONS = {
  issue: {
    from: ["draft"],
    to: "issued",
    timestampField: "issuedAt",
    errorMessage: "Only a draft can be issued.",
  },
  pay: {
    from: ["issued"],
    to: "paid",
    timestampField: "paidAt",
    errorMessage: "Only an issued invoice can be marked paid.",
  },
  void: {
    from: ["draft", "issued", "paid"],
    to: "void",
    timestampField: "voidedAt",
  },
};

export function canApplyInvoiceAction(invoice, actionName) {
  return INVOICE_ACTIONS[actionName].from.includes(invoice.status);
}

export function assertInvoiceAction(invoice, actionName) {
  if (canApplyInvoiceAction(invoice, actionName)) return;
  throw new ApiError("bad_transition", {
    message: INVOICE_ACTIONS[actionName].errorMessage,
  });
}

export function assertInvoiceEditable(invoice) {
  if (invoice.status === "draft") return;
  throw new ApiError("read_only", {
    message: "This invoice is no longer a draft, so it cannot be edited.",
  });
}

/** The ApiError that says why an order cannot be invoiced, or null. */
export function findInvoicingError({ number, status, invoiceId }) {
  if (invoiceId) {
    return new ApiError("invoiced", {
      message: `Work order #${number} is already on an invoice.`,
    });
  }
  if (status !== "completed") {
    return new ApiError("bad_transition", {
      message: `Work order #${number} is not completed, so it cannot be invoiced.`,
    });
  }
  return null;
}

export function assertInvoiceable(workOrder) {
  const error = findInvoicingError(workOrder);
  if (error) throw error;
}

/** The lines that one order adds to a draft. They add up to its cost total. */
export function buildOrderLines(workOrder) {
  const { id, number, title } = workOrder;
  return COST_KINDS.flatMap((kind) =>
    kind.itemize(workOrder[kind.listName] ?? [], kind).map((line) => ({
      ...line,
      desc: `#${number} ${title}: ${line.desc}`,
      workOrderId: id,
      costKind: kind.field,
    })),
  );
}

export function calculateSubtotalCents(lines) {
  return sumBy(lines, ({ qty, unitPrice }) =>
    calculateLineCents(qty, unitPrice),
  );
}

/** Each line is rounded once, and the tax once, on the subtotal. */
export function calculateInvoiceTotals({ lines, taxRatePct }) {
  const subtotalCents = calculateSubtotalCents(lines);
  const taxCents = calculateTaxCents(subtotalCents, taxRatePct);
  return { subtotalCents, taxCents, totalCents: subtotalCents + taxCents };
}

/** The organization's details that an invoice prints. */
export function buildIssuer({
  name,
  address,
  paymentInstructions,
  currency,
  timeZone,
}) {
  return { name, address, paymentInstructions, currency, timeZone };
}
