import { rebuildAssetSearch } from "../queries/assets/assets.js";
import { rebuildCostLedger } from "../queries/costs/costLedger.js";
import { rebuildIssueSearch } from "../queries/issues/issues.js";
import { rebuildWorkOrderSearch } from "../queries/workOrders/workOrderSearch.js";

/**
 * Data that application code derives from the records. A migration asks for one with
 * `SELECT request_rebuild('<name>')`. Each requested builder runs once, in this order, after the
 * last migration, as `rebuild(db, onProgress)`, and replaces the data of every organization.
 */
export const DERIVED_DATA_BUILDERS = {
  assets_search: rebuildAssetSearch,
  cost_ledger: rebuildCostLedger,
  issues_search: rebuildIssueSearch,
  work_orders_search: rebuildWorkOrderSearch,
};
