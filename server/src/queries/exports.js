import { getStatement } from "../db/statements.js";

/** The stored columns of a table, without its generated ones. */
export function listColumnNames(db, tableName) {
  return getStatement(db, "SELECT name FROM pragma_table_info(?)")
    .pluck()
    .all(tableName);
}

/**
 * One page of an organization's rows, as arrays of the values of `columnNames`. Walking the table
 * by rowid reads it once in all, where an index on org_id would be sorted again for every page.
 */
export function listTableRows(
  db,
  orgId,
  { tableName, columnNames, limit, cursor },
) {
  const orgColumn = tableName === "organizations" ? "id" : "org_id";
  const rows = getStatement(
    db,
    `SELECT rowid, ${columnNames.join(", ")} FROM ${tableName} NOT INDEXED
     WHERE rowid > ? AND ${orgColumn} = ? ORDER BY rowid LIMIT ?`,
  )
    .raw()
    .all(cursor ?? 0, orgId, limit);
  return {
    items: rows.map((row) => row.slice(1)),
    nextCursor: rows.length === limit ? rows.at(-1)[0] : null,
  };
}
