/**
 * Gives `moment.tz` its data, which the domain's rules and every signed-in screen use. The data of all
 * zones is a script of its own in a browser, because most screens need only the organization's zone.
 */
import moment from "moment-timezone/moment-timezone";

export function loadAllTimeZones() {
  return import("moment-timezone");
}

export async function loadOrganizationTimeZone({ packedTimeZone }) {
  if (packedTimeZone) {
    moment.tz.add(packedTimeZone);
    return;
  }
  // A session that release 1 stored has only the zone's name, until its profile is refreshed.
  try {
    await loadAllTimeZones();
  } catch (cause) {
    throw new Error(
      "Part of Townkeep could not be downloaded. Check your connection, and reload the page.",
      { cause },
    );
  }
}
