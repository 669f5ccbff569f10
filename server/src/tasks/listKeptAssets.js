import { presentAssetDetails } from "../presenters/assets.js";
import { listAssetsAroundOrders } from "../queries/assets/nearestAssets.js";

export const LIST_KEPT_ASSETS_TASK = import.meta.url;

export default function listKeptAssets(db, { viewer }) {
  const assets = listAssetsAroundOrders(db, viewer);
  return { items: presentAssetDetails(db, viewer, assets) };
}
