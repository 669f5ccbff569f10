function replaceOnce(definition, [oldText, newText]) {
  const parts = definition.split(oldText);
  if (parts.length !== 2) {
    throw new Error(
      `rebuildTable: expected 1 occurrence of "${oldText}", found ${parts.length - 1}`,
    );
  }
  return parts.join(newText);
}

/**
 * For a migration that changes what ALTER TABLE cannot, such as NOT NULL or CHECK. `replacements`
 * are `[oldText, newText]` pairs for the table's CREATE TABLE statement. Rows, indexes and triggers
 * are kept. Follows https://sqlite.org/lang_altertable.html#otheralter.
 */
export function rebuildTable(db, tableName, replacements) {
  const selectValues = (sql) => db.prepare(sql).pluck().all(tableName);
  const [createTableSql, ...dependentSql] = selectValues(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql IS NOT NULL ORDER BY type <> 'table', rowid",
  );
  // table_info leaves out generated columns, which take no values.
  const columns = selectValues(
    `SELECT format('"%w"', name) FROM pragma_table_info(?)`,
  ).join(", ");
  const definition = replacements.reduce(
    replaceOnce,
    createTableSql.slice(createTableSql.indexOf("(")),
  );

  // Without legacy_alter_table, the rename fails on each view or trigger that reads the dropped table.
  db.exec(`
    CREATE TABLE rebuilt_table ${definition};
    INSERT INTO rebuilt_table (${columns}) SELECT ${columns} FROM ${tableName};
    DROP TABLE ${tableName};
    PRAGMA legacy_alter_table = ON;
    ALTER TABLE rebuilt_table RENAME TO ${tableName};
    PRAGMA legacy_alter_table = OFF;`);
  for (const sql of dependentSql) db.exec(sql);
}
