/** A report's definition lives in its route params, so that a link or a reload shows the same report. */
import { resolveDateRange } from "@townkeep/domain/reporting.js";
import {
  dateRangeSchema,
  reportLinkSchema,
} from "@townkeep/domain/schemas/reports.js";

const DEFAULT_RANGE = { rollingRange: "last_30_days" };

/** `{ measures, groupBy, rollingRange, from, to }`, with defaults for missing or invalid params. */
export function parseReportParams(params, today) {
  const { measures, groupBy, rollingRange } = reportLinkSchema.parse(params);
  const range = rollingRange
    ? { rollingRange }
    : (dateRangeSchema.safeParse(params).data ?? DEFAULT_RANGE);
  return { measures, groupBy, ...range, ...resolveDateRange(range, today) };
}

/** The query of GET /reports for a definition or a saved report. */
export function toReportQuery({ measures, groupBy, from, to }) {
  return { measures: measures.join(), groupBy, from, to };
}
