import path from "node:path";

import { toAmount } from "@townkeep/domain/money.js";
import camelCase from "lodash/camelCase.js";
import kebabCase from "lodash/kebabCase.js";

import { iterateTableRows, listColumnNames } from "../queries/exports.js";
import { EXPORTED_TABLES } from "./tables.js";
import { writeCsvFile } from "./writeCsvFile.js";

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

const getFileName = (tableName) => `${kebabCase(tableName)}.csv`;

export const WRITE_TABLES_TASK = import.meta.url;
export const TABLE_FILE_NAMES = EXPORTED_TABLES.map(getFileName);

function toHeading(columnName) {
  return (
    RENAMED_COLUMNS[columnName] ??
    camelCase(columnName.replace(/_json$/, "").replace(CENTS_SUFFIX, ""))
  );
}

function* iterateRows(db, orgId, table) {
  const isCentsByIndex = table.columnNames.map((name) =>
    CENTS_SUFFIX.test(name),
  );
  for (const values of iterateTableRows(db, orgId, table)) {
    yield values.map((value, index) =>
      isCentsByIndex[index] && value !== null ? toAmount(value) : value,
    );
  }
}

/** Writes TABLE_FILE_NAMES to `directory` in order, from one snapshot, and returns `{ uploads }`. */
export default function writeTables(db, { orgId, directory }, controls) {
  function writeTable(tableName) {
    const columnNames = listColumnNames(db, tableName).filter(
      (name) => !PRIVATE_COLUMN.test(name),
    );
    writeCsvFile(
      path.join(directory, getFileName(tableName)),
      {
        headings: columnNames.map(toHeading),
        rows: iterateRows(db, orgId, { tableName, columnNames }),
      },
      controls,
    );
  }

  return db.transaction(() => {
    EXPORTED_TABLES.forEach(writeTable);
    const uploads = Array.from(
      iterateTableRows(db, orgId, {
        tableName: "media",
        columnNames: ["id", "file_name"],
      }),
      ([key, fileName]) => ({ key, isPdf: Boolean(fileName) }),
    );
    return { uploads };
  })();
}
