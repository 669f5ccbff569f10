import { toAmount } from "@townkeep/domain/money.js";

import { selectPage } from "../db/pagination.js";
import {
  allocateSeq,
  buildTextFilter,
  indexRecord,
  rebuildSearchIndex,
} from "../db/searchIndex.js";
import {
  buildBoundsCondition,
  selectClusters,
  selectNearby,
} from "../db/spatial.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../db/statements.js";
import { reindexReferringOrders } from "./workOrderSearch.js";

const ASSET_COLUMNS = `
  seq, id, org_id AS orgId, name, type, tag, lat, lng, address, notes, archived,
  created_at AS createdAt, updated_at AS updatedAt`;
const SELECT_ASSET = `SELECT ${ASSET_COLUMNS} FROM assets`;

const mapAsset = createRowMapper({ booleanFields: ["archived"] });

function buildAssetFilter(db, orgId, { q, type, archived, bbox }) {
  const { from, condition, params } = buildTextFilter(db, "assets", orgId, q);
  return {
    from,
    conditions: [
      "org_id = @orgId",
      !archived && "NOT archived",
      type && "type = @type",
      bbox && buildBoundsCondition(bbox),
      condition,
    ],
    params: { orgId, type, ...params, ...bbox },
  };
}

function indexAsset(db, { seq, name, tag, address }) {
  indexRecord(db, "assets", seq, { texts: [name, tag, address] });
}

export function rebuildAssetSearch(db, onProgress) {
  const indexRow = (row) => indexAsset(db, mapAsset(row));
  rebuildSearchIndex(
    db,
    { tableName: "assets", columns: ASSET_COLUMNS, indexRow },
    onProgress,
  );
}

export function findAsset(db, orgId, id) {
  return mapAsset(
    getStatement(db, `${SELECT_ASSET} WHERE org_id = ? AND id = ?`).get(
      orgId,
      id,
    ),
  );
}

export function findAssetByTag(db, orgId, tag) {
  return mapAsset(
    getStatement(db, `${SELECT_ASSET} WHERE org_id = ? AND tag = ?`).get(
      orgId,
      tag,
    ),
  );
}

export function listAssets(db, orgId, query) {
  const filter = buildAssetFilter(db, orgId, query);
  const select = `SELECT ${ASSET_COLUMNS} FROM ${filter.from}`;
  const sortKeys = { name: "name", seq: "seq" };
  return selectPage(
    db,
    { select, ...filter, sortKeys, mapRow: mapAsset },
    query,
  );
}

export function listAssetClusters(db, orgId, query) {
  const filter = buildAssetFilter(db, orgId, query);
  return selectClusters(
    db,
    { tableName: "assets", labelColumn: "name", ...filter },
    query,
  );
}

export function listNearbyAssets(db, orgId, position, radiusMeters) {
  const select = "SELECT id, name, type, tag, lat, lng FROM assets";
  const conditions = ["org_id = @orgId", "NOT archived"];
  return selectNearby(
    db,
    { select, conditions, params: { orgId } },
    position,
    radiusMeters,
  );
}

export function getAssetTotals(db, orgId, id) {
  const { workOrderCount, cents } = getStatement(
    db,
    `SELECT count(*) AS workOrderCount, total(cost_total_cents) AS cents
     FROM work_orders INDEXED BY work_orders_by_asset WHERE org_id = ? AND asset_id = ?`,
  ).get(orgId, id);
  return { workOrderCount, lifetimeCost: toAmount(cents) };
}

export function insertAsset(db, orgId, asset) {
  const row = { ...asset, orgId, seq: allocateSeq(db, "assets", orgId).seq };
  insertRow(db, "assets", row);
  indexAsset(db, row);
}

export function updateAsset(db, orgId, id, changes) {
  updateRow(db, "assets", { orgId, id }, changes);
  indexAsset(db, findAsset(db, orgId, id));
  if ("name" in changes || "tag" in changes)
    reindexReferringOrders(db, orgId, "assetId", id);
}
