/** How a report's figures and definition read, on screen and on paper. */
import { getLabel } from "@townkeep/domain/enums.js";
import {
  formatCalendarDate,
  formatCount,
  formatNumber,
} from "@townkeep/domain/format.js";
import { formatQuantity } from "@townkeep/domain/quantities.js";
import {
  getPreviousYearRange,
  GROUPING_LABELS,
  listCostParts,
  listReportFigures,
  REPORT_FIGURES,
  ROLLING_RANGE_LABELS,
} from "@townkeep/domain/reporting.js";
import capitalize from "lodash/capitalize";
import round from "lodash/round";

const NO_FIGURE = "–";

const hoursFormat = new Intl.NumberFormat("en", { minimumFractionDigits: 2 });

/** `field` is one of REPORT_FIGURES, or any amount of money. `format` is from useFormat. */
export function formatFigure(figures, field, format) {
  const value = figures[field];
  if (!Number.isFinite(value)) return NO_FIGURE;
  if (field === "unitCost") return format.formatUnitPrice(value);
  switch (REPORT_FIGURES[field]?.kind) {
    case "count":
      return formatNumber(value);
    case "hours":
      return hoursFormat.format(value);
    case "quantity":
      return formatQuantity(figures);
    case "percent":
      return `${formatNumber(round(value, 1))}%`;
    case "days":
      return formatNumber(round(value, 1));
    default:
      return format.formatMoney(value);
  }
}

/** The figure of the year before, or "" without one. */
function formatPreviousFigure({ previous }, field, format) {
  return Number.isFinite(previous?.[field])
    ? `was ${formatFigure(previous, field, format)}`
    : "";
}

/** The small print below a figure in a table. */
export function listCellNotes(figures, field, format) {
  const { withoutQuantityCount } = figures;
  return [
    formatPreviousFigure(figures, field, format),
    field === "unitCost" &&
      withoutQuantityCount > 0 &&
      `${formatCount(withoutQuantityCount, "order")} left out`,
  ].filter(Boolean);
}

/** A table's figures, led by the parts of the cost if `maxColumnCount` leaves room for them. */
export function listTableFields({ rows, total }, measures, maxColumnCount) {
  // A budget that only the total has is a key figure, not a column.
  const budgetedRow = rows.find(({ budget }) => budget !== null);
  const fields = listReportFigures(measures, { budget: budgetedRow?.budget });
  const fieldsWithParts = [...listCostParts(measures, rows), ...fields];
  const showsParts =
    !total.previous && fieldsWithParts.length <= maxColumnCount;
  return showsParts ? fieldsWithParts : fields;
}

export function formatDateRange({ from, to }) {
  return `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}

/** The name of a rolling range, or else the two dates. */
export function getRangeLabel(range) {
  return ROLLING_RANGE_LABELS[range.rollingRange] ?? formatDateRange(range);
}

export function describeReport({ measures, groupBy }) {
  return capitalize(
    `${measures.join(", ")} by ${getLabel(GROUPING_LABELS, groupBy)}`,
  );
}

const TOTAL_LABELS = {
  cost: "Total cost",
  hours: "Labor hours",
  count: "Work orders",
};

/** Like listKeyFigures, for those of `measures` that are plain totals. */
export function listTotals(figures, measures, format) {
  return measures
    .filter((measure) => measure in TOTAL_LABELS)
    .map((field) => ({
      field,
      label: TOTAL_LABELS[field],
      value: formatFigure(figures, field, format),
      notes: [formatPreviousFigure(figures, field, format)],
    }));
}

const KEY_FIGURE_NOTES = {
  quantity: () => "",
  unitCost: ({ withoutQuantityCount: count }) =>
    count > 0
      ? `leaves out ${formatCount(count, "order")} without a quantity`
      : "",
  onTimePct: ({ onTimeCount, dueCount }) =>
    `${formatNumber(onTimeCount)} of ${formatCount(dueCount, "order")}`,
  medianDays: () => "report to completion",
  budgetUsedPct: ({ budget }, format) => `of ${format.formatMoney(budget)}`,
};

/** `{ field, label, value, notes }` for each headline figure that a total or a row has. */
export function listKeyFigures(figures, format) {
  return Object.entries(KEY_FIGURE_NOTES)
    .filter(([field]) => Number.isFinite(figures[field]))
    .map(([field, getNote]) => ({
      field,
      label: REPORT_FIGURES[field].label,
      value: formatFigure(figures, field, format),
      notes: [
        getNote(figures, format),
        formatPreviousFigure(figures, field, format),
      ],
    }));
}

/** How the figures of a report were worked out, as paragraphs. */
export function listReportNotes({ total }, definition) {
  const { measures, groupBy } = definition;
  return [
    "Cost and hours fall on the day the work started. Count is the orders created or worked on in these dates; the total counts each once.",
    measures.includes("quantity") &&
      "Quantity and unit cost appear where the work has one unit. Unit cost counts only the orders that recorded a quantity.",
    measures.includes("response") &&
      "On time is the share completed by their target date, of the orders with a target in these dates that are completed or past it. Median days run from the first report to completion, for orders completed in these dates.",
    measures.includes("response") &&
      groupBy === "assignee" &&
      "An order's response counts for each person assigned to it.",
    Number.isFinite(total.budget) &&
      "Budget used counts only the work types that have a budget.",
    total.previous &&
      `Figures after “was” are for ${formatDateRange(getPreviousYearRange(definition))}.`,
  ].filter(Boolean);
}

export const REASSIGNING_MESSAGE =
  "Work orders are still being updated after a change of time zone, asset class or district, so these figures are not final.";
