/** A report's definition lives in its route params, so that a link or a reload shows the same report. */
import {
  REPORT_FILTER_NAMES,
  resolveDateRange,
} from "@townkeep/domain/reporting.js";
import {
  dateRangeSchema,
  reportLinkSchema,
} from "@townkeep/domain/schemas/reports.js";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";

const DEFAULT_RANGE = { rollingRange: "last_30_days" };

/** The fields of a saved report, with defaults for missing or invalid params. */
export function parseReportParams(params, today, fiscalYearStartMonth) {
  const { rollingRange, ...choices } = reportLinkSchema.parse(params);
  const range = rollingRange
    ? { rollingRange }
    : (dateRangeSchema.safeParse(params).data ?? DEFAULT_RANGE);
  return {
    ...choices,
    ...range,
    ...resolveDateRange(range, today, fiscalYearStartMonth),
  };
}

/** The order filters that are set in a definition or a saved report. */
export function getReportFilters(definition) {
  return pickBy(pick(definition, REPORT_FILTER_NAMES));
}

/** The query of GET /reports for a definition or a saved report. */
export function toReportQuery(definition) {
  const { measures, groupBy, from, to, compare } = definition;
  return {
    measures: measures.join(),
    groupBy,
    from,
    to,
    ...getReportFilters(definition),
    ...(compare && { compare: "true" }),
  };
}
