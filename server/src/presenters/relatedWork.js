/** The unfinished orders and reports that may be about the same problem as a record. */
import { matchesAddress } from "@townkeep/domain/addresses.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { suggestCategory } from "@townkeep/domain/issueConversion.js";
import { NEARBY_RADIUS_METERS } from "@townkeep/domain/triage.js";
import sortBy from "lodash/sortBy.js";
import unionBy from "lodash/unionBy.js";

import {
  listCompletedJobsAtAddress,
  listNearbyCompletedJobs,
} from "../queries/workOrders/fieldJobs.js";
import { listNearbyNewIssues } from "../queries/issues/issues.js";
import {
  listNewIssuesAtAddress,
  listUnfinishedOrdersAtAddress,
} from "../queries/workAtAddress.js";
import { listNearbyUnfinishedOrders } from "../queries/workOrders/workOrders.js";

const MAX_RELATED_ORDERS = 10;
const MAX_RELATED_ISSUES = 50;

/** The records near `place`, nearest first and with `distanceMeters`, and then those at its address. */
function listRecordsAt(db, orgId, place, { listNearby, listAtAddress }) {
  const { address } = place;
  const addressMatches = address ? listAtAddress(db, orgId, address) : [];
  if (!hasPosition(place)) return addressMatches;
  return unionBy(
    listNearby(db, orgId, place, NEARBY_RADIUS_METERS),
    // The reverse match leaves out the rest of the street when a pinned place has no house number.
    addressMatches.filter((record) => matchesAddress(address, record.address)),
    "id",
  );
}

/** `place` has a position, an `address` or both. Orders of `category` come first. */
export function listRelatedOrders(db, orgId, place, category) {
  const workOrders = listRecordsAt(db, orgId, place, {
    listNearby: listNearbyUnfinishedOrders,
    listAtAddress: listUnfinishedOrdersAtAddress,
  });
  return sortBy(workOrders, (order) => order.category !== category).slice(
    0,
    MAX_RELATED_ORDERS,
  );
}

/** What crews have fixed there unasked, which the office has yet to review and so may not know of. */
export function listRelatedJobs(db, orgId, place) {
  return listRecordsAt(db, orgId, place, {
    listNearby: listNearbyCompletedJobs,
    listAtAddress: listCompletedJobsAtAddress,
  }).slice(0, MAX_RELATED_ORDERS);
}

/** Like listRelatedOrders, for new reports other than `place` itself. */
export function listRelatedIssues(db, orgId, place, category) {
  const issues = listRecordsAt(db, orgId, place, {
    listNearby: listNearbyNewIssues,
    listAtAddress: listNewIssuesAtAddress,
  }).filter(({ id }) => id !== place.id);
  return sortBy(issues, (issue) => suggestCategory(issue) !== category).slice(
    0,
    MAX_RELATED_ISSUES,
  );
}
