import {
  listAllFields,
  POOR_CONDITIONS,
} from "@townkeep/domain/assetClasses.js";
import { getAttributeSchema } from "@townkeep/domain/schemas/assetAttributes.js";
import compact from "lodash/compact.js";

import { buildMatchFilter, buildMatchParams } from "../../db/searchIndex.js";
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

const DUE_ASSETS = `
  SELECT a.seq FROM asset_classes c CROSS JOIN assets a INDEXED BY assets_by_install_year
  WHERE c.org_id = @orgId AND a.class_id = c.id AND a.install_year <= @replaceBy - c.life_years`;

function buildConditionSubquery(condition) {
  return `SELECT seq FROM assets INDEXED BY assets_by_condition WHERE org_id = @orgId AND ${condition}`;
}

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

/** A subquery for the `seq` of every asset that `query` can match, if they are few enough to read and sort. */
function findFewCandidates(db, query, params) {
  const dueSubquery = query.orPoor
    ? `${DUE_ASSETS} UNION ALL ${buildConditionSubquery(IS_POOR)}`
    : DUE_ASSETS;
  return compact([
    query.condition && buildConditionSubquery(HAS_CONDITION),
    query.replaceBy && dueSubquery,
  ]).find((subquery) => {
    const sql = `${subquery} LIMIT 1 OFFSET ${MAX_SORTED_ASSETS}`;
    return !getStatement(db, sql).get(params);
  });
}

/** `{ from, conditions, params, sortKeys }` for the assets (aliased `r`) that `query` selects. */
export function buildAssetFilter(db, orgId, query) {
  const { type, classId, condition, attribute, replaceBy, bbox } = query;
  const textFilter = buildMatchFilter(
    db,
    "assets",
    buildMatchParams(db, orgId, query.q),
  );
  const params = {
    orgId,
    type,
    classId,
    conditionsJson: JSON.stringify(condition),
    replaceBy,
    ...textFilter.params,
    ...bbox,
  };
  const candidates = findFewCandidates(db, query, params);
  const filter = {
    // NOT INDEXED leaves only the lookup by seq.
    from: candidates ? "assets r NOT INDEXED" : textFilter.from,
    conditions: compact([
      "org_id = @orgId",
      candidates && `r.seq IN (${candidates})`,
      !query.archived && "NOT archived",
      type && "type = @type",
      classId && "class_id = @classId",
      // The unary plus rules out assets_by_condition.
      condition && `+${HAS_CONDITION}`,
      replaceBy && (query.orPoor ? `(${IS_DUE} OR ${IS_POOR})` : IS_DUE),
      bbox && buildBoundsCondition(bbox),
      textFilter.condition,
    ]),
    params,
    sortKeys: { name: "name", seq: "seq" },
  };
  if (!attribute) return filter;

  const valuesTable = `asset_values v ${classId ? "INDEXED BY asset_values_by_class" : ""}`;
  return {
    from: candidates
      ? `${filter.from} CROSS JOIN ${valuesTable}`
      : `${valuesTable} CROSS JOIN ${filter.from}`,
    conditions: compact([
      HAS_VALUE,
      candidates && "v.asset_name = r.name",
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
