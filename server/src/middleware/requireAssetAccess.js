import { assertCanUseAssets } from "../operations/assetAccess.js";

export function requireAssetAccess(context) {
  return (req, res, next) => {
    assertCanUseAssets(context, req.member);
    next();
  };
}
