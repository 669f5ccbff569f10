import { listAssetClusters } from "../queries/assets/assets.js";
import { listIssueClusters } from "../queries/issues/issueLists.js";
import { listWorkOrderClusters } from "../queries/workOrders/workOrders.js";

const QUERIES_BY_LAYER = {
  assets: listAssetClusters,
  issues: listIssueClusters,
  workOrders: listWorkOrderClusters,
};

export const LIST_CLUSTERS_TASK = import.meta.url;

export default function listClusters(db, { layer, orgId, query }) {
  return QUERIES_BY_LAYER[layer](db, orgId, query);
}
