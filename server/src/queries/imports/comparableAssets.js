/** Assets as imports see them. */
import { selectPage } from "../../db/pagination.js";
import { createRowMapper, selectRows } from "../../db/statements.js";

const mapAsset = createRowMapper({
  jsonFields: ["attributes", "shape"],
  booleanFields: ["archived"],
});

/** In the order of `ids`, with only what a row can be compared with, because every matched asset stays in memory. */
export function listComparableAssets(db, orgId, ids) {
  return selectRows(
    db,
    `SELECT r.seq, r.id, name, r.type, tag, lat, lng, shape_json AS shape, address, notes, archived,
            install_year AS installYear, condition, class_id AS classId, attributes_json AS attributes
     FROM json_each(?) ids CROSS JOIN assets r ON r.id = ids.value WHERE +r.org_id = ? ORDER BY ids.rowid`,
    JSON.stringify(ids),
    orgId,
  ).map(mapAsset);
}

/** A page of all the organization's assets by name, archived ones too. Each item has `id`. */
export function listAssetIds(db, orgId, page) {
  return selectPage(
    db,
    {
      select: "SELECT id, name, seq FROM assets",
      conditions: ["org_id = @orgId"],
      params: { orgId },
      sortKeys: { name: "name", seq: "seq" },
    },
    page,
  );
}
