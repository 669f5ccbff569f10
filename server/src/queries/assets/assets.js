import { toAmount, toCents } from "@townkeep/domain/money.js";
import sumBy from "lodash/sumBy.js";

import { buildAddressTag } from "../../db/addressIndex.js";
import { selectPage } from "../../db/pagination.js";
import {
  allocateSeq,
  indexRecord,
  rebuildSearchIndex,
} from "../../db/searchIndex.js";
import { selectClusters, selectNearby } from "../../db/spatial.js";
import {
  createRowMapper,
  getStatement,
  insertRows,
  updateRow,
} from "../../db/statements.js";
import { buildAssetFilter } from "./assetFilter.js";
import { insertAssetValues } from "./assetValues.js";

const ASSET_COLUMNS = `
  seq, id, org_id AS orgId, name, type, tag, lat, lng, address, notes, archived,
  class_id AS classId, attributes_json AS attributes, install_year AS installYear, condition,
  created_at AS createdAt, updated_at AS updatedAt`;
const SELECT_ASSET = `SELECT ${ASSET_COLUMNS} FROM assets`;

const SEARCHED_FIELDS = ["name", "tag", "address", "attributes"];

const mapAsset = createRowMapper({
  jsonFields: ["attributes"],
  booleanFields: ["archived"],
});

function indexAsset(db, { seq, name, tag, address, attributes = {} }) {
  indexRecord(db, "assets", seq, {
    texts: [name, tag, address, ...Object.values(attributes)],
    tags: [buildAddressTag(address)],
  });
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

/** The asset's GeoJSON geometry, or null. It is no part of the asset's JSON, which phones store. */
export function findAssetShape(db, orgId, id) {
  const row = getStatement(
    db,
    "SELECT shape_json AS shape FROM assets WHERE org_id = ? AND id = ?",
  ).get(orgId, id);
  return JSON.parse(row?.shape ?? null);
}

export function updateAssetShape(db, orgId, id, shape) {
  updateRow(
    db,
    "assets",
    { orgId, id },
    { shapeJson: shape && JSON.stringify(shape) },
  );
}

export function listAssets(db, orgId, query) {
  const filter = buildAssetFilter(db, orgId, query);
  const select = `SELECT ${ASSET_COLUMNS} FROM ${filter.from}`;
  return selectPage(db, { select, ...filter, mapRow: mapAsset }, query);
}

/** `unpricedCount` assets have no class, or one without a replacement cost. */
export function summarizeAssets(db, orgId, query) {
  const { from, conditions, params } = buildAssetFilter(db, orgId, query);
  const groups = getStatement(
    db,
    `SELECT count(*) AS count, (SELECT replacement_cost FROM asset_classes WHERE id = r.class_id) AS unitCost
     FROM ${from} WHERE ${conditions.join(" AND ")} GROUP BY class_id`,
  ).all(params);
  return {
    count: sumBy(groups, "count"),
    replacementCost: toAmount(
      sumBy(groups, ({ count, unitCost }) => count * toCents(unitCost ?? 0)),
    ),
    unpricedCount: sumBy(groups, ({ count, unitCost }) =>
      unitCost === null ? count : 0,
    ),
  };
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

/** Adds `seq` to each of `assets`, and stores them. `sharedValues` are not indexed. */
export function insertAssets(db, orgId, assets, sharedValues) {
  const { seq: firstSeq } = allocateSeq(db, "assets", orgId);
  assets.forEach((asset, index) => {
    asset.seq = firstSeq + index;
  });
  insertRows(db, "assets", assets, { orgId, ...sharedValues });
  insertAssetValues(db, firstSeq, firstSeq + assets.length - 1);
  for (const asset of assets) indexAsset(db, asset);
}

export function insertAsset(db, orgId, asset) {
  insertAssets(db, orgId, [{ ...asset }]);
}

/** `asset` is the stored record. */
export function updateAsset(db, asset, changes) {
  updateRow(db, "assets", asset, changes);
  if (SEARCHED_FIELDS.some((fieldName) => fieldName in changes))
    indexAsset(db, { ...asset, ...changes });
}
