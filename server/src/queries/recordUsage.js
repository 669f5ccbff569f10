/** Whether anything has come to depend on a record. It reads the schema, so a new foreign key counts by itself. */
import { getStatement } from "../db/statements.js";
import { listColumnNames } from "./exports.js";

const ID_LIST = "(SELECT value FROM json_each(@ids))";
// These tables also name records inside JSON, where no foreign key shows it.
const JSON_REFERRING_TABLES = ["crews", "schedules", "saved_reports"];
// Uses that show only on the record itself.
const USED_CONDITIONS = {
  issues: "state <> 'new'",
  members: "account_id IS NOT NULL OR invited_at IS NOT NULL",
  work_orders: "invoice_id IS NOT NULL",
};

function isTimeColumn(name) {
  return ["created_at", "changed_at", "used_at"].includes(name);
}

function listReferringColumns(db, tableName) {
  return getStatement(
    db,
    `SELECT t.name AS referringTable, k."from" AS columnName
     FROM sqlite_schema t, pragma_foreign_key_list(t.name) k
     WHERE t.type = 'table' AND k."table" = ? AND coalesce(k."to", 'id') = 'id'`,
  ).all(tableName);
}

function buildForeignKeyQueries(db, { tableName, since, ownRowIds }) {
  return listReferringColumns(db, tableName)
    .filter(
      ({ referringTable }) =>
        !since || listColumnNames(db, referringTable).some(isTimeColumn),
    )
    .map(({ referringTable, columnName }) => {
      const conditions = [
        `${columnName} IN ${ID_LIST}`,
        since &&
          `${listColumnNames(db, referringTable).find(isTimeColumn)} > @since`,
        ownRowIds[referringTable] &&
          `id NOT IN (SELECT value FROM json_each(@ownRowIds, '$.${referringTable}'))`,
      ];
      return `SELECT ${columnName} FROM ${referringTable} WHERE ${conditions.filter(Boolean).join(" AND ")}`;
    });
}

function buildUndatedQueries(db, tableName) {
  const jsonQueries = JSON_REFERRING_TABLES.flatMap((referringTable) =>
    listColumnNames(db, referringTable)
      .filter((name) => name.endsWith("_json"))
      .map(
        (name) =>
          `SELECT j.atom FROM ${referringTable} r, json_tree(r.${name}) j WHERE r.org_id = @orgId AND j.atom IN ${ID_LIST}`,
      ),
  );
  return [
    ...jsonQueries,
    `SELECT id FROM ${tableName} WHERE id IN ${ID_LIST} AND (${USED_CONDITIONS[tableName] ?? "FALSE"})`,
  ];
}

/**
 * Those of `ids` in `tableName` that are in use, other than by `ownRowIds` (lists of ids by table).
 * With `since`, only those to which a record made after that time refers.
 */
export function listReferencedIds(
  db,
  orgId,
  { tableName, ids, since, ownRowIds },
) {
  if (ids.length === 0) return [];
  const params = {
    orgId,
    since,
    ids: JSON.stringify(ids),
    ownRowIds: JSON.stringify(ownRowIds),
  };
  return [
    ...buildForeignKeyQueries(db, { tableName, since, ownRowIds }),
    ...(since ? [] : buildUndatedQueries(db, tableName)),
  ].flatMap((sql) => getStatement(db, sql).pluck().all(params));
}

export function getLastAuditSeq(db) {
  const sql = "SELECT coalesce(max(seq), 0) FROM audit_log";
  return getStatement(db, sql).pluck().get();
}

/** Yields `{ seq, recordType, recordId, workOrderId }` of the audit entries after `auditSeq`, oldest first. */
export function iterateAuditedRecords(db, orgId, auditSeq) {
  return getStatement(
    db,
    `SELECT seq, record_type AS recordType, record_id AS recordId, work_order_id AS workOrderId
     FROM audit_log WHERE seq > ? AND +org_id = ? ORDER BY seq`,
  ).iterate(auditSeq, orgId);
}
