import {
  listAllFields,
  POOR_CONDITIONS,
} from "@townkeep/domain/assetClasses.js";
import { getAttributeSchema } from "@townkeep/domain/schemas/assetAttributes.js";
import compact from "lodash/compact.js";

import { buildTextFilter } from "../../db/searchIndex.js";
import { buildBoundsCondition } from "../../db/spatial.js";
import { getStatement } from "../../db/statements.js";
import { findAssetClass, listAllAssetClasses } from "./assetClasses.js";

const MAX_SORTED_ASSETS = 1000;

const HAS_CONDITION =
  "condition IN (SELECT value FROM json_each(@conditionsJson))";
const IS_DUE = `install_year + (SELECT life_years FROM asset_classes WHERE id = r.class_id) <= @replaceBy`;
const IS_POOR = `condition IN ('${POOR_CONDITIONS.join("', '")}')`;
// The value goes through JSON, so that a number becomes the same text as in asset_values.
const HAS_VALUE = `v.org_seq = (SELECT seq FROM organizations WHERE id = @orgId)
  AND v.field_key = @fieldKey AND v.value = CAST(@valueJson ->> '$' AS TEXT) AND r.seq = v.asset_seq`;

/** The classes whose assets `query` can match. */
export function listQueriedClasses(db, orgId, { classId }) {
  return classId
    ? compact([findAssetClass(db, orgId, classId)])
    : listAllAssetClasses(db, orgId);
}

// "6.0" finds the number 6, while the text "007" stays text.
function parseFilterValue(db, orgId, query) {
  const { key, value } = query.attribute;
  const field = listQueriedClasses(db, orgId, query)
    .flatMap(listAllFields)
    .find((candidate) => candidate.key === key);
  return (field && getAttributeSchema(field).safeParse(value).data) ?? value;
}

/** Whether it is cheaper to read and sort every asset in `params.conditionsJson` than to look for them along another index. */
function hasFewInCondition(db, params) {
  const sql = `SELECT 1 FROM assets INDEXED BY assets_by_condition
               WHERE org_id = @orgId AND ${HAS_CONDITION} LIMIT 1 OFFSET ${MAX_SORTED_ASSETS}`;
  return !getStatement(db, sql).get(params);
}

/** `{ from, conditions, params, sortKeys }` for the assets (aliased `r`) that `query` selects. */
export function buildAssetFilter(db, orgId, query) {
  const { type, classId, condition, attribute, replaceBy, bbox } = query;
  const textFilter = buildTextFilter(db, "assets", orgId, query.q);
  const conditionsJson = JSON.stringify(condition);
  const isRareCondition =
    Boolean(condition) && hasFewInCondition(db, { orgId, conditionsJson });
  const filter = {
    from: isRareCondition
      ? "assets r INDEXED BY assets_by_condition"
      : textFilter.from,
    conditions: compact([
      "org_id = @orgId",
      !query.archived && "NOT archived",
      type && "type = @type",
      classId && "class_id = @classId",
      // The unary plus rules out assets_by_condition.
      condition && (isRareCondition ? HAS_CONDITION : `+${HAS_CONDITION}`),
      replaceBy && (query.orPoor ? `(${IS_DUE} OR ${IS_POOR})` : IS_DUE),
      bbox && buildBoundsCondition(bbox),
      textFilter.condition,
    ]),
    params: {
      orgId,
      type,
      classId,
      conditionsJson,
      replaceBy,
      ...textFilter.params,
      ...bbox,
    },
    sortKeys: { name: "name", seq: "seq" },
  };
  if (!attribute) return filter;

  const valuesTable = `asset_values v ${classId ? "INDEXED BY asset_values_by_class" : ""}`;
  return {
    from: isRareCondition
      ? `${filter.from} CROSS JOIN ${valuesTable}`
      : `${valuesTable} CROSS JOIN ${filter.from}`,
    conditions: compact([
      HAS_VALUE,
      isRareCondition && "v.asset_name = r.name",
      classId && "v.asset_class_id = @classId",
      ...filter.conditions,
    ]),
    params: {
      ...filter.params,
      fieldKey: attribute.key,
      valueJson: JSON.stringify(parseFilterValue(db, orgId, query)),
    },
    sortKeys: { name: "v.asset_name", seq: "v.asset_seq" },
  };
}
