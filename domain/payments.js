/** What is owed on an invoice, and the status that follows from its payments. */
import { getDayStart, getLocalDate } from "./calendar.js";
import { ApiError } from "./errors.js";
import { formatMoney } from "./format.js";

export function assertPayable({ status, balance, issuer }, amount) {
  if (!["issued", "paid"].includes(status)) {
    throw new ApiError("bad_transition", {
      message: "Only an issued invoice takes payments.",
    });
  }
  if (amount <= balance) return;
  const message = `That is more than the balance of ${formatMoney(balance, issuer.currency)}.`;
  throw new ApiError("invalid", {
    message,
    fields: { amount: message },
    details: { balance },
  });
}

/** The `status` and `paidAt` of an issued or paid invoice. `payments` are in order of date. */
export function getSettlement({ balance, payments, issuer }, now) {
  if (balance > 0) return { status: "issued", paidAt: null };
  const { date } = payments.at(-1);
  const isToday = date === getLocalDate(now, issuer.timeZone);
  return {
    status: "paid",
    paidAt: isToday ? now : getDayStart(date, issuer.timeZone),
  };
}
