/** What the search index holds of a work order: its words, and a tag for each value of each field. */
import { listOrderFields } from "@townkeep/domain/orderFields.js";

import { buildAddressTag } from "../../db/addressIndex.js";
import { indexRecord, rebuildSearchIndex } from "../../db/searchIndex.js";
import { selectRows } from "../../db/statements.js";
import {
  buildOrderFieldColumns,
  RECORD_NAME_COLUMNS,
} from "./orderFieldSql.js";
import { buildOrderPartitionTag } from "./orderPartitions.js";

const FIELDS = listOrderFields();
const NAME_FIELDS = FIELDS.filter(
  (field) => field.nameField && !field.isNameUnsearched,
).map((field) => field.nameField);

const INDEXED_COLUMNS = `
  r.seq, r.address, r.priority_key AS priorityKey,
  ${buildOrderFieldColumns(FIELDS)}, ${RECORD_NAME_COLUMNS},
  concat_ws(' ', r.number, r.title, r.description, r.address, (SELECT tag FROM assets WHERE id = r.asset_id),
            r.external_id, r.imported_row_json ->> '$.values.assignees', r.imported_row_json ->> '$.values.assetTag',
            (SELECT group_concat(notes, ' ') FROM log_entries WHERE work_order_id = r.id),
            (SELECT group_concat(text, ' ') FROM comments WHERE work_order_id = r.id)) AS text`;

function listFieldValues(row, { name, kind, isMultiValued }) {
  if (isMultiValued) return JSON.parse(row[name]);
  if (!row[name]) return [];
  return [kind === "flag" ? true : row[name]];
}

function indexRow(db, row) {
  indexRecord(db, "work_orders", row.seq, {
    texts: [row.text, ...NAME_FIELDS.map((nameField) => row[nameField])],
    tags: [
      ...FIELDS.map((field) => [field.name, listFieldValues(row, field)]),
      buildAddressTag(row.address),
      buildOrderPartitionTag(row.priorityKey),
    ],
  });
}

function indexMatchingOrders(db, condition, params) {
  const sql = `SELECT ${INDEXED_COLUMNS} FROM work_orders r WHERE ${condition}`;
  for (const row of selectRows(db, sql, params)) indexRow(db, row);
}

export function indexWorkOrder(db, { seq }) {
  indexMatchingOrders(db, "r.seq = @seq", { seq });
}

export function indexOrderRange(db, firstSeq, lastSeq) {
  indexMatchingOrders(db, "r.seq BETWEEN @firstSeq AND @lastSeq", {
    firstSeq,
    lastSeq,
  });
}

/** Call after changing the order's comments or log notes. */
export function reindexOrderById(db, id) {
  indexMatchingOrders(db, "r.id = @id", { id });
}

export function indexOrders(db, seqs) {
  indexMatchingOrders(db, "r.seq IN (SELECT value FROM json_each(@seqsJson))", {
    seqsJson: JSON.stringify(seqs),
  });
}

export function rebuildWorkOrderSearch(db, onProgress) {
  rebuildSearchIndex(
    db,
    {
      tableName: "work_orders",
      columns: INDEXED_COLUMNS,
      indexRow: (row) => indexRow(db, row),
    },
    onProgress,
  );
}
