/** The SQL of the fields in domain/orderFields.js, with work_orders aliased as `r`. */
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import snakeCase from "lodash/snakeCase.js";

// Every other field is stored in the column of its name.
const COMPUTED_FIELDS = {
  assigneeId: "r.assignee_ids_json",
  unassigned: "r.assignee_ids_json = '[]'",
  undated: "r.due_date IS NULL",
  failed: "r.failed_count > 0",
  unpinned: "r.lat IS NULL",
  // Imported costs are never billed, so an imported order counts only once work is logged on it.
  uninvoiced:
    "(r.invoice_id IS NULL AND (NOT r.imported OR EXISTS (SELECT 1 FROM log_entries WHERE work_order_id = r.id)))",
};

export function isStoredField(name) {
  return !(name in COMPUTED_FIELDS);
}

export function getOrderFieldSql(name) {
  return COMPUTED_FIELDS[name] ?? `r.${snakeCase(name)}`;
}

/** The name of the record of a "record" field whose id is `idSql`. */
export function getRecordNameSql({ resource }, idSql) {
  return `(SELECT name FROM ${snakeCase(resource)} WHERE id = ${idSql})`;
}

/** A select list with the `nameField` of each field that has one. */
export const RECORD_NAME_COLUMNS = listOrderFields((field) => field.nameField)
  .map(
    (field) =>
      `${getRecordNameSql(field, getOrderFieldSql(field.name))} AS ${field.nameField}`,
  )
  .join(", ");

/** A select list with each of `fields` under its name. */
export function buildOrderFieldColumns(fields) {
  return fields
    .map(({ name }) => `${getOrderFieldSql(name)} AS ${name}`)
    .join(", ");
}

function buildCondition({ name, kind, acceptsList, isMultiValued }) {
  const sql = getOrderFieldSql(name);
  if (kind === "flag") return sql;
  if (isMultiValued) return `instr(${sql}, @${name})`;
  if (acceptsList) return `${sql} IN (SELECT value FROM json_each(@${name}))`;
  return `${sql} = @${name}`;
}

/** The fields by which `query` filters. */
export function listFilteredFields(query) {
  return listOrderFields((field, name) => query[name]);
}

/** `{ conditions, params }` for the order fields by which `query` filters. */
export function buildOrderFieldFilter(query) {
  const fields = listFilteredFields(query);
  return {
    conditions: fields.map(buildCondition),
    params: Object.fromEntries(
      fields.map(({ name, acceptsList }) => [
        name,
        acceptsList ? JSON.stringify(query[name]) : query[name],
      ]),
    ),
  };
}
