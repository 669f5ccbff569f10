/** Translates a report's calendar dates to the parameters of queries on the cost ledger. */
import { getDayStart, getNextDayStart } from "@townkeep/domain/calendar.js";

/** The ledger's `org_seq` for the parameter `orgId`. */
export const ORG_SEQ = "(SELECT seq FROM organizations WHERE id = @orgId)";

/** The half-open interval that a date range covers. */
export function buildPeriod({ from, to }, timeZone) {
  return {
    startMs: Date.parse(getDayStart(from, timeZone)),
    endMs: Date.parse(getNextDayStart(to, timeZone)),
  };
}
