import { canUseAssets } from "@townkeep/domain/assetClasses.js";
import { ApiError } from "@townkeep/domain/errors.js";

import { findOrganization } from "../queries/organizations.js";

/** Throws `forbidden` for a field worker, unless the organization has `fieldCanUseAssets`. */
export function assertCanUseAssets({ db }, member) {
  if (!canUseAssets(member, findOrganization(db, member.orgId)))
    throw new ApiError("forbidden", {
      message: "An administrator has not turned on assets for field workers.",
    });
}
