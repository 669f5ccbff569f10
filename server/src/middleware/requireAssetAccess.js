import { assertCanUseAssets } from "../operations/assets/assetAccess.js";

export function requireAssetAccess(context) {
  return (req, res, next) => {
    assertCanUseAssets(context, req.member);
    next();
  };
}
