/** How a report's figures and definition read on screen. */
import { formatCalendarDate, formatNumber } from "@townkeep/domain/format.js";
import { ROLLING_RANGE_LABELS } from "@townkeep/domain/reporting.js";

const hoursFormat = new Intl.NumberFormat("en", { minimumFractionDigits: 2 });

/** `field` is a measure or a part of the cost. `format` is from useFormat. */
export function formatFigure(figures, field, format) {
  if (field === "count") return formatNumber(figures.count);
  if (field === "hours") return hoursFormat.format(figures.hours);
  return format.formatMoney(figures[field]);
}

export function formatDateRange({ from, to }) {
  return `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}

/** The name of a rolling range, or else the two dates. */
export function getRangeLabel(range) {
  return ROLLING_RANGE_LABELS[range.rollingRange] ?? formatDateRange(range);
}
