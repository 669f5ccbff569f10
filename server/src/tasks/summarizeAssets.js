import { summarizeAssets } from "../queries/assets/assets.js";

export const SUMMARIZE_ASSETS_TASK = import.meta.url;

export default function runAssetSummary(db, { orgId, query }) {
  return summarizeAssets(db, orgId, query);
}
