/** The few helpers over better-sqlite3 that every query module uses. */
import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";
import chunk from "lodash/chunk.js";
import mapValues from "lodash/mapValues.js";
import snakeCase from "lodash/snakeCase.js";

// Combinations of filters and of edited fields make far more statements than memory should hold.
const MAX_CACHED_STATEMENTS = 500;
const ROWS_PER_INSERT = 250;

const statementsByConnection = new WeakMap();
const blankRowsByStatement = new WeakMap();
const toColumnName = memoizeBounded(snakeCase);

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
  if (!blankRowsByStatement.has(statement))
    blankRowsByStatement.set(
      statement,
      Object.fromEntries(statement.columns().map(({ name }) => [name, null])),
    );
  const blankRow = blankRowsByStatement.get(statement);
  const fieldNames = Object.keys(blankRow);

  return statement.all(...params).map((values) => {
    // An object that gains many keys one by one becomes a hash table in V8.
    const row = { ...blankRow };
    for (let index = 0; index < values.length; index += 1)
      row[fieldNames[index]] = values[index];
    return row;
  });
}

// An array or object is stored as JSON in the column `<name>_json`, and a boolean as 0 or 1.
function isStoredAsJson(value) {
  return typeof value === "object" && value !== null;
}

function listDefinedFields(record) {
  return Object.keys(record).filter((name) => record[name] !== undefined);
}

function listColumns(record) {
  return listDefinedFields(record).map(
    (name) =>
      `${toColumnName(name)}${isStoredAsJson(record[name]) ? "_json" : ""}`,
  );
}

function toColumnValue(value) {
  if (isStoredAsJson(value)) return JSON.stringify(value);
  return typeof value === "boolean" ? Number(value) : value;
}

/** The values of all `records` in one list, for the columns of the first. */
function listColumnValues(records) {
  const fieldNames = listDefinedFields(records[0]);
  const values = [];
  for (const record of records) {
    for (const name of fieldNames) values.push(toColumnValue(record[name]));
  }
  return values;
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

function runInsert(db, tableName, records, sharedValues = {}) {
  const columns = [...listColumns(records[0]), ...listColumns(sharedValues)];
  const placeholders = [
    ...listDefinedFields(records[0]).map(() => "?"),
    ...listDefinedFields(sharedValues).map((name) => `@${name}`),
  ].join(", ");
  return getStatement(
    db,
    `INSERT INTO ${tableName} (${columns.join(", ")}) VALUES ${records.map(() => `(${placeholders})`).join(", ")}`,
  ).run(...listColumnValues(records), mapValues(sharedValues, toColumnValue));
}

/** Inserts `record`, whose camelCase keys name the columns, and returns the new rowid. */
export function insertRow(db, tableName, record) {
  return runInsert(db, tableName, [record]).lastInsertRowid;
}

function haveSameFields(records) {
  const fieldNames = listDefinedFields(records[0]);
  return records.every(
    (record) =>
      Object.keys(record).length === fieldNames.length &&
      fieldNames.every((name) => record[name] !== undefined),
  );
}

/**
 * insertRow for each of `records`, in order. Each row also gets `sharedValues`. Records that define
 * the same fields share a statement, which binds those once, and opens and journals each index once.
 */
export function insertRows(db, tableName, records, sharedValues) {
  for (const batch of chunk(records, ROWS_PER_INSERT)) {
    if (batch.length === ROWS_PER_INSERT && haveSameFields(batch))
      runInsert(db, tableName, batch, sharedValues);
    else
      for (const record of batch)
        runInsert(db, tableName, [record], sharedValues);
  }
}

/** Sets the columns named by the camelCase keys of `changes` on one organization's row. */
export function updateRow(db, tableName, { orgId, id }, changes) {
  const columns = listColumns(changes);
  if (columns.length === 0) return;
  const assignments = columns.map((column) => `${column} = ?`);
  const sql = `UPDATE ${tableName} SET ${assignments.join(", ")} WHERE org_id = ? AND id = ?`;
  getStatement(db, sql).run(...listColumnValues([changes]), orgId, id);
}
