import { getLocalDate } from "@townkeep/domain/calendar.js";
import { composeCallerMessage } from "@townkeep/domain/callerMessage.js";
import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { hasPosition } from "@townkeep/domain/geo.js";
import { suggestCategory } from "@townkeep/domain/issueConversion.js";
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";
import { DEFAULT_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { hasPermission } from "@townkeep/domain/permissions.js";
import { NEARBY_RADIUS_METERS } from "@townkeep/domain/triage.js";
import omit from "lodash/omit.js";
import sortBy from "lodash/sortBy.js";

import { listNearbyAssets } from "../queries/assets/assets.js";
import { listIssues } from "../queries/issues/issueLists.js";
import { findNextNewIssueId } from "../queries/issues/issues.js";
import {
  listWorkOrders,
  findWorkOrder,
} from "../queries/workOrders/workOrders.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import {
  listRelatedIssues,
  listRelatedJobs,
  listRelatedOrders,
} from "./relatedWork.js";

export function presentIssue(viewer, issue) {
  return hasPermission(viewer, "triageIssues")
    ? issue
    : omit(issue, "reporterContact");
}

/** `{ items, nextCursor }` of the inbox. */
export function listIssuePage({ db }, viewer, query) {
  return listIssues(db, viewer.orgId, query);
}

function findNearestAsset(db, issue, category) {
  if (!hasPosition(issue)) return null;
  const assets = listNearbyAssets(db, issue.orgId, issue, NEARBY_RADIUS_METERS);
  return (
    assets.find((asset) => CATEGORY_BY_ASSET_TYPE[asset.type] === category) ??
    assets[0] ??
    null
  );
}

function findSuggestions(db, issue) {
  if (issue.state !== "new")
    return { nearbyWorkOrders: [], nearbyIssues: [], nearestAsset: null };

  const { orgId, assetId, inspectionOrderId } = issue;
  // The round's other inspections and failures are nearby too, but concern other assets.
  if (inspectionOrderId && assetId) {
    const { items } = listWorkOrders(db, orgId, {
      assetId,
      status: UNFINISHED_STATUSES,
      limit: DEFAULT_PAGE_SIZE,
    });
    return {
      nearbyWorkOrders: items.filter(
        ({ id, scheduleId }) => !scheduleId && id !== inspectionOrderId,
      ),
      nearbyIssues: [],
      nearestAsset: null,
    };
  }

  const category = suggestCategory(issue);
  return {
    nearbyWorkOrders: sortBy(
      [
        ...listRelatedOrders(db, orgId, issue, category),
        ...listRelatedJobs(db, orgId, issue),
      ],
      (workOrder) => workOrder.category !== category,
    ),
    nearbyIssues: listRelatedIssues(db, orgId, issue, category).filter(
      (other) => suggestCategory(other) === category,
    ),
    nearestAsset: findNearestAsset(db, issue, category),
  };
}

function getCallerMessage({ db, clock }, issue) {
  const { orgId, workOrderId } = issue;
  const { timeZone } = findOrganization(db, orgId);
  return composeCallerMessage(issue, findWorkOrder(db, orgId, workOrderId), {
    timeZone,
    today: getLocalDate(clock.now(), timeZone),
  });
}

/** The report with what the office needs to decide on it. */
export function presentIssueDetail(context, issue) {
  const { db } = context;
  return {
    ...issue,
    ...findSuggestions(db, issue),
    callerMessage: getCallerMessage(context, issue),
    nextIssueId: findNextNewIssueId(db, issue.orgId, issue),
  };
}
