/** The invoice rules: a draft's lines, the totals, and the changes of status. */
import sumBy from "lodash/sumBy.js";

import { ApiError } from "./errors.js";
import { calculateLineCents, calculateTaxCents } from "./money.js";
import { COST_KINDS } from "./orderCost.js";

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

export function assertInvoiceable({ number, status, invoiceId }) {
  if (invoiceId) {
    throw new ApiError("invoiced", {
      message: `Work order #${number} is already on an invoice.`,
    });
  }
  if (status !== "completed") {
    throw new ApiError("bad_transition", {
      message: `Work order #${number} is not completed, so it cannot be invoiced.`,
    });
  }
}

/** The lines that one order adds to a draft. They add up to its cost total. */
export function buildOrderLines(workOrder) {
  const { number, title } = workOrder;
  return COST_KINDS.flatMap((kind) =>
    kind.itemize(workOrder[kind.listName], kind),
  ).map((line) => ({ ...line, desc: `#${number} ${title}: ${line.desc}` }));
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
