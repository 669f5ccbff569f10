/** The few helpers over better-sqlite3 that every query module uses. */
import chunk from "lodash/chunk.js";
import snakeCase from "lodash/snakeCase.js";

import { memoizeBounded } from "../utils/memoizeBounded.js";

// Combinations of filters and of edited fields make far more statements than memory should hold.
const MAX_CACHED_STATEMENTS = 500;
const ROWS_PER_INSERT = 250;

const statementsByConnection = new WeakMap();
const fieldNamesByStatement = new WeakMap();
const toColumnName = memoizeBounded(snakeCase);
const toJsonColumnName = memoizeBounded((name) => `${snakeCase(name)}_json`);

/** Returns the cached prepared statement for `sql`, which must hold no user input. */
export function getStatement(db, sql) {
  if (!statementsByConnection.has(db))
    statementsByConnection.set(db, new Map());
  const statements = statementsByConnection.get(db);
  if (!statements.has(sql)) {
    if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
    statements.set(sql, db.prepare(sql));
  }
  return statements.get(sql);
}

/** Like `statement.all`, but builds the row objects in JavaScript, which takes a quarter less time. */
export function selectRows(db, sql, ...params) {
  const statement = getStatement(db, sql).raw();
  if (!fieldNamesByStatement.has(statement))
    fieldNamesByStatement.set(
      statement,
      statement.columns().map(({ name }) => name),
    );
  const fieldNames = fieldNamesByStatement.get(statement);

  return statement.all(...params).map((values) => {
    const row = {};
    for (let index = 0; index < values.length; index += 1)
      row[fieldNames[index]] = values[index];
    return row;
  });
}

// An array or object is stored as JSON in the column `<name>_json`, and a boolean as 0 or 1.
function toColumnsAndValues(record) {
  const columns = [];
  const values = [];
  for (const fieldName of Object.keys(record)) {
    const value = record[fieldName];
    if (value === undefined) continue;
    if (typeof value === "object" && value !== null) {
      columns.push(toJsonColumnName(fieldName));
      values.push(JSON.stringify(value));
    } else {
      columns.push(toColumnName(fieldName));
      values.push(typeof value === "boolean" ? Number(value) : value);
    }
  }
  return { columns, values };
}

/** Creates the inverse mapping for selected rows. It changes the row in place and passes undefined through. */
export function createRowMapper({ jsonFields = [], booleanFields = [] }) {
  return (row) => {
    if (!row) return row;
    for (const fieldName of jsonFields)
      row[fieldName] = JSON.parse(row[fieldName]);
    for (const fieldName of booleanFields)
      row[fieldName] = Boolean(row[fieldName]);
    return row;
  };
}

function getInsertStatement(db, tableName, columns, rowCount) {
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  return getStatement(
    db,
    `INSERT INTO ${tableName} (${columns.join(", ")}) VALUES ${Array(rowCount).fill(placeholders).join(", ")}`,
  );
}

/** Inserts `record`, whose camelCase keys name the columns, and returns the new rowid. */
export function insertRow(db, tableName, record) {
  const { columns, values } = toColumnsAndValues(record);
  return getInsertStatement(db, tableName, columns, 1).run(values)
    .lastInsertRowid;
}

function hasColumns(row, columns) {
  return (
    row.columns.length === columns.length &&
    row.columns.every((column, index) => column === columns[index])
  );
}

/** insertRow for each of `records`, in order. Rows that share a statement open and journal each index once. */
export function insertRows(db, tableName, records) {
  for (const batch of chunk(records, ROWS_PER_INSERT)) {
    const rows = batch.map(toColumnsAndValues);
    const [{ columns }] = rows;
    const canShareStatement =
      rows.length === ROWS_PER_INSERT &&
      rows.every((row) => hasColumns(row, columns));
    if (canShareStatement)
      getInsertStatement(db, tableName, columns, rows.length).run(
        ...rows.map(({ values }) => values),
      );
    else
      for (const row of rows)
        getInsertStatement(db, tableName, row.columns, 1).run(row.values);
  }
}

/** Sets the columns named by the camelCase keys of `changes` on one organization's row. */
export function updateRow(db, tableName, { orgId, id }, changes) {
  const { columns, values } = toColumnsAndValues(changes);
  if (columns.length === 0) return;
  const assignments = columns.map((column) => `${column} = ?`);
  const sql = `UPDATE ${tableName} SET ${assignments.join(", ")} WHERE org_id = ? AND id = ?`;
  getStatement(db, sql).run(values, orgId, id);
}
