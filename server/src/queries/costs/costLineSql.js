/** How an order's records become the lines of the cost ledger. */
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import snakeCase from "lodash/snakeCase.js";

import { buildAssigneeKey } from "./ledgerKeys.js";

/** The ledger's column for one of COST_KINDS: `labor_cents` for `laborCost`. */
export function getCentsColumn({ field }) {
  return snakeCase(field).replace(/_cost$/, "_cents");
}

function buildEpochMs(timestampSql) {
  return `CAST(round(unixepoch(${timestampSql}, 'subsec') * 1000) AS INTEGER)`;
}

export function buildLocalDate(timestampSql) {
  return `date(local_unixepoch(unixepoch(${timestampSql}), @timeZone), 'unixepoch')`;
}

export const CENTS_COLUMNS = COST_KINDS.map(getCentsColumn);
export const COST_CENTS = CENTS_COLUMNS.join(" + ");

/** The value of each column that a source leaves out. */
const LINE_DEFAULTS = {
  org_seq: "@orgSeq",
  work_order_seq: "w.seq",
  record_seq: 0,
  assignee_key: "NULL",
  unbilled: 0,
  ...Object.fromEntries(CENTS_COLUMNS.map((column) => [column, 0])),
  labor_ms: 0,
  quantity: "NULL",
};

/**
 * A source makes one line from each record `x` of its `tableName`, or else from the order `w` if that
 * meets its `condition`. `assignee_key` is the line's row in a report by assignee.
 */
const LINE_SOURCES = [
  // An order counts in the period of its creation, even without work.
  { record_type: "'creation'", date: buildLocalDate("w.created_at") },
  {
    tableName: "log_entries",
    record_type: "'entry'",
    date: buildLocalDate("x.start_at"),
    assignee_key: buildAssigneeKey("x.member_id"),
    labor_cents: "x.labor_cents",
    materials_cents: "x.materials_cents",
    quantity: "x.quantity",
    labor_ms: `${buildEpochMs("x.end_at")} - ${buildEpochMs("x.start_at")}`,
  },
  {
    tableName: "equipment_uses",
    record_type: "'use'",
    date: buildLocalDate("x.start_at"),
    assignee_key: buildAssigneeKey("'equipment'"),
    equipment_cents: "x.cost_cents",
  },
  {
    tableName: "outside_costs",
    record_type: "'outside'",
    date: "x.date",
    assignee_key: buildAssigneeKey("'outside'"),
    outside_cents: "x.amount_cents",
  },
  {
    // Imported totals belong to no worker, bill or stock item, so only the ledger has them.
    condition: "w.imported",
    record_type: "'imported'",
    date: buildLocalDate("w.imported_row_json ->> 'costedAt'"),
    assignee_key: buildAssigneeKey("'imported'"),
    quantity: "w.imported_row_json ->> 'quantity'",
    labor_ms: "w.imported_row_json ->> 'laborMs'",
    ...Object.fromEntries(
      COST_KINDS.map((kind) => [
        getCentsColumn(kind),
        `coalesce(w.imported_row_json ->> '$.cents.${kind.field}', 0)`,
      ]),
    ),
  },
];

const LINE_COLUMNS = ["record_type", "date", ...Object.keys(LINE_DEFAULTS)];

function buildSelectLines({ tableName, condition = "TRUE", ...source }) {
  const sqlByColumn = {
    ...LINE_DEFAULTS,
    ...(tableName && { record_seq: "x.seq", unbilled: "x.unbilled" }),
    ...source,
  };
  return `
    SELECT ${LINE_COLUMNS.map((column) => sqlByColumn[column]).join(", ")}
    FROM work_orders w
    ${tableName ? `CROSS JOIN ${tableName} x ON x.work_order_id = w.id` : ""}
    WHERE w.seq BETWEEN @firstSeq AND @lastSeq AND ${condition}`;
}

/** Inserts the lines of the orders from `@firstSeq` to `@lastSeq`, whose organization has `@orgSeq` and `@timeZone`. */
export const INSERT_LINES = `
  INSERT INTO cost_lines (${LINE_COLUMNS.join(", ")})
  ${LINE_SOURCES.map(buildSelectLines).join(" UNION ALL ")}`;
