import { getReplacementYear } from "@townkeep/domain/assetClasses.js";
import { hasPermission } from "@townkeep/domain/permissions.js";
import memoize from "lodash/memoize.js";
import omit from "lodash/omit.js";

import { findAssetClass } from "../queries/assets/assetClasses.js";
import { listPastWork } from "../queries/assets/assetHistory.js";
import { getAssetTotals } from "../queries/assets/assets.js";
import { listConditionRatings } from "../queries/assets/conditionRatings.js";

const RECENT_RATING_COUNT = 10;

function canSeeCosts(viewer) {
  return hasPermission(viewer, "manageAssets");
}

export function presentAssetClass(viewer, assetClass) {
  return canSeeCosts(viewer) ? assetClass : omit(assetClass, "replacementCost");
}

/** Another member's rating does not tell a field worker of that member's order. */
export function presentConditionRating(viewer, rating) {
  return canSeeCosts(viewer) || rating.createdBy === viewer.id
    ? rating
    : { ...rating, workOrderId: null };
}

/** Adds what follows from each asset's class. */
export function presentAssets(db, viewer, assets) {
  const findClass = memoize((id) => findAssetClass(db, viewer.orgId, id));
  return assets.map((asset) => {
    const assetClass = findClass(asset.classId);
    return {
      ...asset,
      className: assetClass?.name ?? null,
      replacementYear: getReplacementYear(asset, assetClass),
      ...(canSeeCosts(viewer) && {
        replacementCost: assetClass?.replacementCost ?? null,
      }),
    };
  });
}

export function presentAssetDetails(db, viewer, assets) {
  const { orgId } = viewer;
  return presentAssets(db, viewer, assets).map((asset) => ({
    ...asset,
    conditionRatings: listConditionRatings(db, orgId, {
      assetId: asset.id,
      limit: RECENT_RATING_COUNT,
    }).items.map((rating) => presentConditionRating(viewer, rating)),
    pastWork: listPastWork(db, orgId, asset.id),
    ...(canSeeCosts(viewer) && getAssetTotals(db, orgId, asset.id)),
  }));
}
