/** The work order list's filters are its URL parameters, which are also the API's. */
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";

export const FILTER_NAMES = [
  "status",
  "category",
  "assigneeId",
  "assetId",
  "scheduleId",
  "from",
  "to",
  "overdue",
  "unassigned",
  "undated",
];

/** Navigation merges parameters, so clearing a filter means setting it to undefined. */
export const NO_FILTERS = Object.fromEntries(
  FILTER_NAMES.map((name) => [name, undefined]),
);

export const ATTENTION_FILTER_LABELS = {
  overdue: "Overdue",
  unassigned: "Unassigned",
  undated: "No due date",
};

export const UNFINISHED_FILTER = UNFINISHED_STATUSES.join();
