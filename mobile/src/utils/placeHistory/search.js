/** How the screen and the document state a search for the history of a place. */
import {
  formatCalendarDate,
  formatCount,
  formatNumber,
} from "@townkeep/domain/format.js";
import { formatPosition, hasPosition } from "@townkeep/domain/geo.js";

import { listPlaceIssues } from "./events";

function describeDates({ from, to }) {
  if (from && to)
    return `${formatCalendarDate(from)} to ${formatCalendarDate(to)}`;
  if (from) return `From ${formatCalendarDate(from)}`;
  return to ? `Up to ${formatCalendarDate(to)}` : "All dates";
}

/** `{ label, icon, value }` for each part of `search`, and for what it found. */
export function listSearchFacts(search, history) {
  const issueCount = formatCount(listPlaceIssues(history).length, "report");
  const orderCount = formatCount(history.workOrders.length, "work order");
  const ratingCount = history.conditionRatings.length;
  return [
    { label: "At the address", icon: "home-outline", value: search.address },
    {
      label: search.address ? "Or within" : "Within",
      icon: "location-outline",
      value:
        hasPosition(search) &&
        `${formatNumber(search.radius)} m of ${formatPosition(search)}`,
    },
    { label: "Dates", icon: "calendar-outline", value: describeDates(search) },
    {
      label: "Found",
      icon: "search-outline",
      value:
        ratingCount > 0
          ? `${issueCount}, ${orderCount} and ${formatCount(ratingCount, "condition rating")}`
          : `${issueCount} and ${orderCount}`,
    },
  ].filter(({ value }) => value);
}

/** A sentence for each kind of record that `search` could not have found. */
export function listSearchLimits(search, { hasEarlierRecords }) {
  return [
    !search.address &&
      "No address was searched, so a record with an address but no pin may be missing.",
    !hasPosition(search) &&
      "No pin was searched, so a record nearby with another address, or none, may be missing.",
    hasEarlierRecords && "This place also has records from before these dates.",
  ].filter(Boolean);
}
