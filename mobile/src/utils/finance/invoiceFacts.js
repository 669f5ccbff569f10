import {
  formatCalendarDate,
  formatCount,
  formatDate,
  formatNumber,
} from "@townkeep/domain/format.js";
import { listBilledOrders } from "@townkeep/domain/invoiceLines.js";
import { PAYMENT_TERM_DAYS } from "@townkeep/domain/invoicing.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import partition from "lodash/partition";

const MAX_NAMED_ORDERS = 5;

export const DEFAULT_DUE_TEXT = `${PAYMENT_TERM_DAYS} days after issue`;

/** Null for an invoice that has no due date and will get none. */
export function formatDueDate({ dueDate, status }) {
  if (dueDate) return formatCalendarDate(dueDate);
  return status === "draft" ? DEFAULT_DUE_TEXT : null;
}

/** `{ label, icon, value }` for each date and reference that the invoice has, on screen and in print. */
export function listInvoiceFacts(invoice) {
  const { reference, issuedAt, paidAt, voidedAt, issuer } = invoice;
  const formatTimestamp = (timestamp) =>
    timestamp && formatDate(timestamp, issuer.timeZone);
  return [
    { label: "Reference", icon: "pricetag-outline", value: reference },
    {
      label: "Issued on",
      icon: "paper-plane-outline",
      value: formatTimestamp(issuedAt),
    },
    {
      label: "Due date",
      icon: "calendar-outline",
      value: formatDueDate(invoice),
    },
    {
      label: "Paid on",
      icon: "checkmark-circle-outline",
      value: formatTimestamp(paidAt),
    },
    {
      label: "Voided on",
      icon: "close-circle-outline",
      value: formatTimestamp(voidedAt),
    },
  ].filter(({ value }) => value);
}

export function getTaxLabel({ taxRatePct }) {
  return `Tax (${formatNumber(taxRatePct)}%)`;
}

/** Empty unless the invoice is overdue. */
export function formatLateness({ daysOverdue }) {
  return daysOverdue > 0 ? `${formatCount(daysOverdue, "day")} late` : "";
}

export function describePayment({ amount, date, reference }, format) {
  const description = `${format.formatMoney(amount)} paid on ${formatCalendarDate(date)}`;
  return reference ? `${description} (${reference})` : description;
}

export function describePayments({ payments }, format) {
  if (payments.length === 0) return "no payments";
  const descriptions = payments.map((payment) =>
    describePayment(payment, format),
  );
  return `${formatCount(payments.length, "payment")}: ${descriptions.join("; ")}`;
}

export function formatOrderNumbers(workOrders) {
  const numbers = workOrders
    .slice(0, MAX_NAMED_ORDERS)
    .map(({ number }) => `#${number}`);
  const otherCount = workOrders.length - numbers.length;
  return numbers.join(", ") + (otherCount > 0 ? ` and ${otherCount} more` : "");
}

// Late work has a warning of its own.
function getShortfall({ costTotal, unbilledCost, billedAmount }) {
  return sumAmounts([costTotal, -unbilledCost, -billedAmount]);
}

/** `{ kind, message }` for each way in which a draft bills too little or too late. `format` is from useFormat. */
export function listDraftWarnings(draft, format) {
  const formatSum = (amounts) => format.formatMoney(sumAmounts(amounts));
  const [ordersWithLines, ordersWithoutLines] = partition(
    listBilledOrders(draft),
    "lineCount",
  );
  const lateOrders = draft.workOrders.filter(
    (order) => order.unbilledCost !== 0,
  );
  const reducedOrders = ordersWithLines.filter(
    (order) => getShortfall(order) > 0,
  );
  return [
    lateOrders.length > 0 && {
      kind: "lateWork",
      message: `${formatSum(lateOrders.map((order) => order.unbilledCost))} of work on ${formatOrderNumbers(lateOrders)} arrived later, and is not on this draft.`,
    },
    ordersWithoutLines.length > 0 && {
      kind: "noLines",
      workOrder: ordersWithoutLines[0],
      message: `No line bills ${formatOrderNumbers(ordersWithoutLines)}. Work that stays on this invoice cannot be billed on another.`,
    },
    reducedOrders.length > 0 && {
      kind: "reduced",
      message: `The lines for ${formatOrderNumbers(reducedOrders)} come to ${formatSum(reducedOrders.map(getShortfall))} less than the work cost.`,
    },
    draft.dueDate &&
      draft.dueDate < format.getToday() && {
        kind: "pastDue",
        message: "The due date has already passed.",
      },
  ].filter(Boolean);
}
