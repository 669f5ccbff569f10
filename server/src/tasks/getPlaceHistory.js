import { addDays } from "@townkeep/domain/calendar.js";
import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import difference from "lodash/difference.js";
import unionBy from "lodash/unionBy.js";

import { presentWorkOrderDetail } from "../presenters/workOrders.js";
import { findAsset } from "../queries/assets/assets.js";
import { listAllComments } from "../queries/comments.js";
import { findConditionRating } from "../queries/assets/conditionRatings.js";
import { findIssue } from "../queries/issues/issues.js";
import { listPlaceRecordIds } from "../queries/placeHistory.js";
import { findWorkOrder } from "../queries/workOrders/workOrders.js";

const MAX_RECORD_COUNT = 1000;

export const GET_PLACE_HISTORY_TASK = import.meta.url;

const flattenIds = (idsByKind) => Object.values(idsByKind).flat();

function findRatingWithAsset(db, orgId, id) {
  const rating = findConditionRating(db, orgId, id);
  const { name, tag, address, lat, lng } = findAsset(db, orgId, rating.assetId);
  return { ...rating, assetName: name, assetTag: tag, address, lat, lng };
}

function listResidentComments(db, orgId, issues) {
  return issues
    .flatMap(({ id }) => listAllComments(db, orgId, { issueId: id }))
    .filter(({ createdBy }) => !createdBy);
}

export default function getPlaceHistory(db, { viewer, search }) {
  const { orgId } = viewer;
  const listIds = (period) =>
    listPlaceRecordIds(
      db,
      orgId,
      { ...search, ...period },
      MAX_RECORD_COUNT + 1,
    );

  const ids = listIds();
  // A history is evidence, so a partial one is never returned.
  if (flattenIds(ids).length > MAX_RECORD_COUNT) {
    throw new ApiError("invalid", {
      message: `More than ${formatNumber(MAX_RECORD_COUNT)} records match. Use a smaller radius, a house number or fewer dates.`,
    });
  }
  const earlierIds = search.from
    ? flattenIds(listIds({ from: null, to: addDays(search.from, -1) }))
    : [];

  const issues = ids.issueIds.map((id) => findIssue(db, orgId, id));
  const workOrders = ids.workOrderIds.map((id) =>
    presentWorkOrderDetail(db, viewer, findWorkOrder(db, orgId, id)),
  );
  const linkedIssues = workOrders.flatMap((workOrder) => workOrder.issues);
  return {
    issues,
    workOrders,
    conditionRatings: ids.ratingIds.map((id) =>
      findRatingWithAsset(db, orgId, id),
    ),
    residentComments: listResidentComments(
      db,
      orgId,
      unionBy(issues, linkedIssues, "id"),
    ),
    hasEarlierRecords: difference(earlierIds, flattenIds(ids)).length > 0,
  };
}
