/** Gives the groups of a report their `key`, `name` and `unit`. */
import { FIELDS_BY_GROUPING } from "@townkeep/domain/reporting.js";

import { getStatement } from "../../db/statements.js";
import { getAssetLabels, getMemberLabels } from "../namesakes.js";
import { getRecordNameSql } from "../workOrders/orderFieldSql.js";

const ASSET_NAME =
  "iif(instr(name, tag) = 0, name || ' (' || tag || ')', name)";

const LABEL_QUERIES = { assignee: getMemberLabels, asset: getAssetLabels };

/** The SQL of the name of the row whose key is `keySql`. */
function buildRowName(groupBy, keySql) {
  if (groupBy === "asset")
    return `(SELECT ${ASSET_NAME} FROM assets WHERE id = ${keySql})`;
  const resource =
    groupBy === "assignee" ? "members" : FIELDS_BY_GROUPING[groupBy]?.resource;
  return resource ? getRecordNameSql({ resource }, keySql) : "NULL";
}

/** Selects a JSON list of keys and one of names, for a JSON list of the ledger's group keys. */
function buildSelectKeysAndNames(groupBy) {
  const buildSelect = (key, name, join = "") =>
    `SELECT json_group_array(${key}), json_group_array(${name}) FROM json_each(?) g ${join}`;
  if (groupBy === "asset")
    return buildSelect(
      "a.id",
      ASSET_NAME,
      "LEFT JOIN assets a ON a.seq = g.value",
    );
  if (groupBy === "month") return buildSelect("g.value", "NULL");
  return buildSelect(
    "k.field_value",
    buildRowName(groupBy, "k.field_value"),
    "LEFT JOIN ledger_keys k ON k.number = g.value",
  );
}

export function assignKeysAndNames(db, groupBy, groups) {
  const [keys, names] = getStatement(db, buildSelectKeysAndNames(groupBy))
    .raw()
    .get(JSON.stringify(groups.map(({ groupKey }) => groupKey)))
    .map((json) => JSON.parse(json));
  groups.forEach((group, index) => {
    group.key = keys[index] ?? "none";
    group.name = names[index];
  });
}

/** `{ key, name }` for each of `keys`. */
export function listRowNames(db, groupBy, keys) {
  const sql = `SELECT k.value AS key, ${buildRowName(groupBy, "k.value")} AS name FROM json_each(?) k`;
  return getStatement(db, sql).all(JSON.stringify(keys));
}

/** Renames the groups that would otherwise read the same. */
export function labelNamesakeGroups(db, orgId, groupBy, groups) {
  const getLabels = LABEL_QUERIES[groupBy];
  const names = groups.map(({ key, name }) => name?.toLowerCase() ?? key);
  if (!getLabels || new Set(names).size === groups.length) return;
  const labels = getLabels(db, orgId);
  for (const group of groups) group.name = labels.get(group.key) ?? group.name;
}

/**
 * The unit that the work types `typeKeys` share, ignoring case: null if they have none, and undefined
 * if they differ or `typeKeys` is empty. Most large rows mix units, which shows after a few keys.
 */
function findSharedUnit(typeKeys, unitsByKey) {
  let sharedUnit;
  for (const typeKey of typeKeys) {
    const unit = unitsByKey.get(typeKey) ?? null;
    if (sharedUnit === undefined) sharedUnit = unit;
    if (unit === sharedUnit) continue;
    if (unit?.toLowerCase() !== sharedUnit?.toLowerCase()) return undefined;
    if (unit < sharedUnit) sharedUnit = unit;
  }
  return sharedUnit;
}

/** Sets the `unit` of the quantities of each of `groups`, as findSharedUnit gives it. */
export function assignUnits(db, orgId, groups) {
  const sql =
    "SELECT k.number, t.unit FROM work_types t CROSS JOIN ledger_keys k ON k.field_value = t.id WHERE t.org_id = ?";
  const unitsByKey = new Map(getStatement(db, sql).raw().all(orgId));
  for (const group of groups)
    group.unit = findSharedUnit(group.quantityTypeKeys, unitsByKey);
}
