import {
  formatCalendarDate,
  formatDate,
  formatNumber,
} from "@townkeep/domain/format.js";

/** `{ label, icon, value }` for each date and reference that the invoice has, on screen and in print. */
export function listInvoiceFacts(invoice) {
  const { reference, issuedAt, dueDate, paidAt, voidedAt, issuer } = invoice;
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
      value: dueDate && formatCalendarDate(dueDate),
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
