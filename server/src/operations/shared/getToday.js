import { getLocalDate } from "@townkeep/domain/calendar.js";

import { findOrganization } from "../../queries/accounts/organizations.js";

/** The current date in the organization's time zone. */
export function getToday({ db, clock }, orgId) {
  return getLocalDate(clock.now(), findOrganization(db, orgId).timeZone);
}
