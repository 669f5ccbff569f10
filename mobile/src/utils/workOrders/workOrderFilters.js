/** The work order list's filters are its URL parameters, which are also the API's. */
import { formatCalendarDate } from "@townkeep/domain/format.js";
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";
import { ORDER_FIELDS } from "@townkeep/domain/orderFields.js";

/** The order fields, and the filters by date. */
export const FILTER_FIELDS = {
  overdue: { kind: "flag", label: "Overdue" },
  ...ORDER_FIELDS,
  from: { kind: "date", label: "From" },
  to: { kind: "date", label: "To" },
};

export const FILTER_NAMES = Object.keys(FILTER_FIELDS);

/** Navigation merges parameters, so clearing a filter means setting it to undefined. */
export const NO_FILTERS = Object.fromEntries(
  FILTER_NAMES.map((name) => [name, undefined]),
);

export const ATTENTION_FILTER_LABELS = {
  overdue: FILTER_FIELDS.overdue.label,
  unassigned: FILTER_FIELDS.unassigned.label,
  undated: FILTER_FIELDS.undated.label,
};

export const UNFINISHED_FILTER = UNFINISHED_STATUSES.join();

/** Names the `value` of one of FILTER_FIELDS that does not refer to a record. */
export function describeFilter({ kind, label, labels }, value) {
  if (kind === "flag") return label;
  if (kind === "date") return `${label} ${formatCalendarDate(value)}`;
  return value
    .split(",")
    .map((choice) => labels[choice])
    .join(", ");
}
