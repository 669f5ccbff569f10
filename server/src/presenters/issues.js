import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { suggestCategory } from "@townkeep/domain/issueConversion.js";
import { hasPermission } from "@townkeep/domain/permissions.js";
import { NEARBY_RADIUS_METERS } from "@townkeep/domain/triage.js";
import omit from "lodash/omit.js";
import sortBy from "lodash/sortBy.js";

import { listNearbyAssets } from "../queries/assets.js";
import { findNextNewIssueId, listNearbyNewIssues } from "../queries/issues.js";
import { listNearbyUnfinishedOrders } from "../queries/workOrders.js";

const MAX_NEARBY_ORDERS = 10;
const MAX_NEARBY_ISSUES = 50;

export function presentIssue(viewer, issue) {
  return hasPermission(viewer, "triageIssues")
    ? issue
    : omit(issue, "reporterContact");
}

function findSuggestions(db, issue) {
  if (!hasPosition(issue) || issue.state !== "new")
    return { nearbyWorkOrders: [], nearbyIssues: [], nearestAsset: null };

  const { orgId } = issue;
  const category = suggestCategory(issue);
  const workOrders = listNearbyUnfinishedOrders(
    db,
    orgId,
    issue,
    NEARBY_RADIUS_METERS,
  );
  const assets = listNearbyAssets(db, orgId, issue, NEARBY_RADIUS_METERS);
  return {
    nearbyWorkOrders: sortBy(
      workOrders,
      (workOrder) => workOrder.category !== category,
    ).slice(0, MAX_NEARBY_ORDERS),
    nearbyIssues: listNearbyNewIssues(db, orgId, issue, NEARBY_RADIUS_METERS)
      .filter(
        (other) => other.id !== issue.id && suggestCategory(other) === category,
      )
      .slice(0, MAX_NEARBY_ISSUES),
    nearestAsset:
      assets.find((asset) => CATEGORY_BY_ASSET_TYPE[asset.type] === category) ??
      assets[0] ??
      null,
  };
}

/** The report with what the office needs to decide on it. */
export function presentIssueDetail(db, issue) {
  return {
    ...issue,
    ...findSuggestions(db, issue),
    nextIssueId: findNextNewIssueId(db, issue.orgId, issue),
  };
}
