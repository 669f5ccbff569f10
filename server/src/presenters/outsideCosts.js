import { presentMedia } from "./media.js";

export function presentOutsideCost(db, orgId, cost) {
  if (cost.deleted) return cost;
  return { ...cost, ...presentMedia(db, orgId, cost.mediaKeys) };
}
