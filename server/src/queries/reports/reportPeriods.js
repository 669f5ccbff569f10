/** Translates a report's calendar dates to the parameters of queries on the cost ledger. */
import { getDayStart, getNextDayStart } from "@townkeep/domain/calendar.js";
import memoize from "lodash/memoize.js";

/** The ledger's `org_seq` for the parameter `orgId`. */
export const ORG_SEQ = "(SELECT seq FROM organizations WHERE id = @orgId)";

// A report by month converts dozens of dates, mostly the same ones each time.
const memoizeAsMs = (getTimestamp) =>
  memoize(
    (date, timeZone) => Date.parse(getTimestamp(date, timeZone)),
    (date, timeZone) => date + timeZone,
  );
const getDayStartMs = memoizeAsMs(getDayStart);
const getNextDayStartMs = memoizeAsMs(getNextDayStart);

/** The half-open interval that a date range covers. */
export function buildPeriod({ from, to }, timeZone) {
  return {
    startMs: getDayStartMs(from, timeZone),
    endMs: getNextDayStartMs(to, timeZone),
  };
}
