/** Translates a report's calendar dates to the parameters of queries on order_activity. */
import { getDayStart, getNextDayStart } from "@townkeep/domain/calendar.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

/** Selects the rows of one organization. Takes the parameter `orgId`. */
export const ORG_CONDITION =
  "a.org_seq = (SELECT seq FROM organizations WHERE id = @orgId)";

/** Selects `order_activity a` within a period. Takes `orgId`, `startMs` and `endMs`. */
export const PERIOD_CONDITION = `${ORG_CONDITION} AND a.at_ms >= @startMs AND a.at_ms < @endMs`;

/** The half-open interval that a date range covers, and the whole UTC days within it. */
export function buildPeriod({ from, to }, timeZone) {
  const startMs = Date.parse(getDayStart(from, timeZone));
  const endMs = Date.parse(getNextDayStart(to, timeZone));
  const wholeDaysStartMs = Math.min(
    Math.ceil(startMs / DAY_MS) * DAY_MS,
    endMs,
  );
  const wholeDaysEndMs = Math.max(
    Math.floor(endMs / DAY_MS) * DAY_MS,
    wholeDaysStartMs,
  );
  return { startMs, endMs, wholeDaysStartMs, wholeDaysEndMs };
}
