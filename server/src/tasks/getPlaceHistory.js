import { addDays } from "@townkeep/domain/calendar.js";
import { ApiError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import difference from "lodash/difference.js";

import { presentWorkOrderDetail } from "../presenters/workOrders.js";
import { findIssue } from "../queries/issues.js";
import { listPlaceRecordIds } from "../queries/placeHistory.js";
import { findWorkOrder } from "../queries/workOrders.js";

const MAX_RECORD_COUNT = 1000;

export const GET_PLACE_HISTORY_TASK = import.meta.url;

const flattenIds = (idsByKind) => Object.values(idsByKind).flat();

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

  return {
    issues: ids.issueIds.map((id) => findIssue(db, orgId, id)),
    workOrders: ids.workOrderIds.map((id) =>
      presentWorkOrderDetail(db, viewer, findWorkOrder(db, orgId, id)),
    ),
    hasEarlierRecords: difference(earlierIds, flattenIds(ids)).length > 0,
  };
}
