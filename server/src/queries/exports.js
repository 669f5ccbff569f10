import { getStatement } from "../db/statements.js";

/** The stored columns of a table, without its generated ones. */
export function listColumnNames(db, tableName) {
  return getStatement(db, "SELECT name FROM pragma_table_info(?)")
    .pluck()
    .all(tableName);
}

/** An organization's rows in the table's own order, as arrays of the values of `columnNames`. */
export function iterateTableRows(db, orgId, { tableName, columnNames }) {
  const orgColumn = tableName === "organizations" ? "id" : "org_id";
  return getStatement(
    db,
    `SELECT ${columnNames.join(", ")} FROM ${tableName} NOT INDEXED WHERE ${orgColumn} = ?`,
  )
    .raw()
    .iterate(orgId);
}
