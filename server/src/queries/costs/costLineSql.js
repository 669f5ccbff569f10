/** How an order's records become its cost lines. */
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import map from "lodash/map.js";
import snakeCase from "lodash/snakeCase.js";

/** The ledger's column for one of COST_KINDS: `labor_cents` for `laborCost`. */
export function getCentsColumn({ field }) {
  return snakeCase(field).replace(/_cost$/, "_cents");
}

/** The SQL that converts an ISO timestamp to milliseconds since the epoch. */
function buildEpochMs(timestampSql) {
  return `CAST(round(unixepoch(${timestampSql}, 'subsec') * 1000) AS INTEGER)`;
}

export const CENTS_COLUMNS = COST_KINDS.map(getCentsColumn);
export const COST_CENTS = CENTS_COLUMNS.join(" + ");

/**
 * Each source makes one line from each record `x` of the order `w`. `assignee_key` is the line's row
 * in a report by assignee. A measure that a source leaves out is 0.
 */
const LINE_SOURCES = [
  {
    join: "log_entries x ON x.work_order_id = w.id",
    record_type: "'entry'",
    at_ms: buildEpochMs("x.start_at"),
    assignee_key: "x.member_id",
    unbilled: "x.unbilled",
    labor_cents: "x.labor_cents",
    materials_cents: "x.materials_cents",
    quantity: "x.quantity",
    labor_ms: `${buildEpochMs("x.end_at")} - ${buildEpochMs("x.start_at")}`,
  },
  {
    join: "equipment_uses x ON x.work_order_id = w.id",
    record_type: "'use'",
    at_ms: buildEpochMs("x.start_at"),
    assignee_key: "'equipment'",
    unbilled: "x.unbilled",
    equipment_cents: "x.cost_cents",
  },
  {
    join: "outside_costs x ON x.work_order_id = w.id",
    record_type: "'outside'",
    at_ms: buildEpochMs("x.day_start_at"),
    assignee_key: "'outside'",
    unbilled: "x.unbilled",
    outside_cents: "x.amount_cents",
  },
  {
    // Imported totals belong to no worker, bill or stock item, so only the ledger has them.
    join: "work_orders x ON x.seq = w.seq AND x.imported",
    record_type: "'imported'",
    at_ms: buildEpochMs("x.imported_row_json ->> 'costedAt'"),
    assignee_key: "'imported'",
    quantity: "x.imported_row_json ->> 'quantity'",
    labor_ms: "x.imported_row_json ->> 'laborMs'",
    ...Object.fromEntries(
      COST_KINDS.map((kind) => [
        getCentsColumn(kind),
        `coalesce(x.imported_row_json ->> '$.cents.${kind.field}', 0)`,
      ]),
    ),
  },
];

const DEFAULTS_BY_COLUMN = {
  work_order_seq: "w.seq",
  record_seq: "x.seq",
  record_type: "NULL",
  at_ms: "NULL",
  assignee_key: "NULL",
  quantity: "NULL",
  unbilled: 0,
  labor_ms: 0,
  ...Object.fromEntries(CENTS_COLUMNS.map((column) => [column, 0])),
};

/** Selects the lines of the orders `w` that meet `condition`, as the columns of DEFAULTS_BY_COLUMN. */
export function buildSelectLines(condition) {
  return LINE_SOURCES.map(({ join, ...sqlByColumn }) => {
    const columns = map(
      { ...DEFAULTS_BY_COLUMN, ...sqlByColumn },
      (sql, column) => `${sql} AS ${column}`,
    );
    return `SELECT ${columns.join(", ")} FROM work_orders w CROSS JOIN ${join} WHERE ${condition}`;
  }).join(" UNION ALL ");
}
