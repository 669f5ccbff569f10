/**
 * The ledger has a key for each assignee, and for each order field by which reports group or filter. A key
 * is an integer, which SQLite reads and sorts faster than an id: 0 for null, an asset's `seq`, and for any
 * other value its `number` in `ledger_keys`.
 */
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import snakeCase from "lodash/snakeCase.js";

import { getOrderFieldSql } from "../workOrders/orderFieldSql.js";

export const REPORTED_FIELD_NAMES = listOrderFields(
  (field) => field.grouping || field.filtersReports,
).map(({ name }) => name);

/** The ledger's `org_seq` for the parameter `orgId`. */
export const ORG_SEQ = "(SELECT seq FROM organizations WHERE id = @orgId)";

/** `work_type_key` for `workTypeId`. */
export function getKeyColumn(fieldName) {
  return `${snakeCase(fieldName.replace(/Id$/, ""))}_key`;
}

/** The SQL of the key of the field's value `valueSql`. It is null for a value that has no key. */
export function buildKeyLookup(fieldName, valueSql) {
  return fieldName === "assetId"
    ? `(SELECT seq FROM assets WHERE id = ${valueSql})`
    : `(SELECT number FROM ledger_keys WHERE field_value = ${valueSql})`;
}

export function buildAssigneeKey(valueSql) {
  return buildKeyLookup("assigneeId", valueSql);
}

export const KEY_COLUMNS = REPORTED_FIELD_NAMES.map(getKeyColumn);

const NUMBERED_FIELDS = REPORTED_FIELD_NAMES.filter(
  (name) => name !== "assetId",
).map(getOrderFieldSql);

const IN_SEQ_RANGE = "r.seq BETWEEN @firstSeq AND @lastSeq";

/** Numbers the new values of the orders from `@firstSeq` to `@lastSeq`. */
export const INSERT_KEYS = `
  INSERT OR IGNORE INTO ledger_keys (field_value)
  SELECT field.value FROM (
    SELECT json_array(${NUMBERED_FIELDS.join(", ")}) AS values_json FROM work_orders r WHERE ${IN_SEQ_RANGE}
    UNION SELECT r.assignee_ids_json FROM work_orders r WHERE ${IN_SEQ_RANGE}
  ) CROSS JOIN json_each(values_json) field WHERE field.value IS NOT NULL
  UNION ALL
  SELECT x.member_id FROM work_orders r CROSS JOIN log_entries x ON x.work_order_id = r.id WHERE ${IN_SEQ_RANGE}`;
