import { toAmount } from "@townkeep/domain/money.js";
import camelCase from "lodash/camelCase.js";

import { listColumnNames, listTableRows } from "../queries/exports.js";
import { formatCsv } from "../utils/csv.js";

// By pattern, so that a credential column added later is left out too. A pairing's endpoint_id
// is one, because its URL can be read without a key.
const PRIVATE_COLUMN =
  /hash|token|secret|password|api_key|^(seq|account_id|endpoint_id)$/;
const CENTS_SUFFIX = /_cents$/;

const RENAMED_COLUMNS = {
  labor_cents: "laborCost",
  materials_cents: "materialsCost",
  start_at: "start",
  end_at: "end",
};

export const FORMAT_TABLE_PAGE_TASK = import.meta.url;

function toHeading(columnName) {
  return (
    RENAMED_COLUMNS[columnName] ??
    camelCase(columnName.replace(/_json$/, "").replace(CENTS_SUFFIX, ""))
  );
}

/** One page of a table as `{ csv, nextCursor }`. The first page starts with the headings. */
export default function formatTablePage(
  db,
  { orgId, tableName, limit, cursor },
) {
  const columnNames = listColumnNames(db, tableName).filter(
    (name) => !PRIVATE_COLUMN.test(name),
  );
  const isCentsByIndex = columnNames.map((name) => CENTS_SUFFIX.test(name));
  const { items, nextCursor } = listTableRows(db, orgId, {
    tableName,
    columnNames,
    limit,
    cursor,
  });

  const rows = items.map((values) =>
    values.map((value, index) =>
      isCentsByIndex[index] ? toAmount(value) : value,
    ),
  );
  if (!cursor) rows.unshift(columnNames.map(toHeading));
  return { csv: formatCsv(rows, { isFirstChunk: !cursor }), nextCursor };
}
