import { canUseAssets } from "@townkeep/domain/assetClasses.js";
import { ApiError } from "@townkeep/domain/errors.js";

import { findFieldAssetsDisabledAt } from "../../queries/assets/fieldAssets.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { clampSavedAt } from "../../utils/timestamps.js";

/** What a device saved at `savedAt`, before `fieldCanUseAssets` was turned off, may still arrive. */
export function hasAssetAccess({ db, clock }, member, savedAt) {
  if (canUseAssets(member, findOrganization(db, member.orgId))) return true;
  const disabledAt = findFieldAssetsDisabledAt(db, member.orgId);
  return (
    Boolean(savedAt && disabledAt) && clampSavedAt(savedAt, clock) < disabledAt
  );
}

export function assertCanUseAssets(context, member, savedAt) {
  if (!hasAssetAccess(context, member, savedAt))
    throw new ApiError("forbidden", {
      message: "An administrator has not turned on assets for field workers.",
    });
}
