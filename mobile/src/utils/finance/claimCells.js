import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import round from "lodash/round";

const CELL_FORMATTERS = {
  text: String,
  date: formatCalendarDate,
  number: formatNumber,
  hours: (hours) => formatNumber(round(hours, 2)),
  rate: (rate, format) => format.formatUnitPrice(rate),
  money: (amount, format) => format.formatMoney(amount),
};

/** A cell of one of buildClaimSheets as text, or "" when it is empty. `format` is from useFormat. */
export function formatClaimCell({ type, getValue }, row, format) {
  const value = getValue(row) ?? null;
  return value === null ? "" : CELL_FORMATTERS[type](value, format);
}

export function isNumericColumn({ type }) {
  return !["text", "date"].includes(type);
}
