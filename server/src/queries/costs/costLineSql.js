/** How records become the lines of the cost ledger, and how lines are shared among assignees. */
import { COST_KINDS } from "@townkeep/domain/orderCost.js";
import snakeCase from "lodash/snakeCase.js";

/** The ledger's column for one of COST_KINDS: `labor_cents` for `laborCost`. */
export function getCentsColumn({ field }) {
  return snakeCase(field).replace(/_cost$/, "_cents");
}

/** The SQL that converts an ISO timestamp to milliseconds since the epoch. */
export function buildEpochMs(timestampSql) {
  return `CAST(round(unixepoch(${timestampSql}, 'subsec') * 1000) AS INTEGER)`;
}

const CENTS_COLUMNS = COST_KINDS.map(getCentsColumn);
export const MEASURE_COLUMNS = [...CENTS_COLUMNS, "labor_ms"];

export const COST_CENTS = CENTS_COLUMNS.join(" + ");
export const MEASURES = MEASURE_COLUMNS.join(", ");
export const MEASURE_SUMS = MEASURE_COLUMNS.map(
  (column) => `coalesce(sum(${column}), 0) AS ${column}`,
).join(", ");

/** The measures and `quantity`, which stays null where none was recorded. */
export const LINE_VALUES = `${MEASURES}, quantity`;
export const LINE_VALUE_SUMS = `${MEASURE_SUMS}, sum(quantity) AS quantity`;

/**
 * Each source makes one line from each record `x` of the order `w`. `assignee_key` is the line's row
 * in a report by assignee. A measure that a source leaves out is 0.
 */
const LINE_SOURCES = [
  {
    // An order counts in the period of its creation, even without work.
    join: "work_orders x ON x.seq = w.seq",
    record_type: "'order'",
    at_ms: buildEpochMs("x.created_at"),
    assignee_key: "NULL",
  },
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

/** A change to one of these fields of an order changes its lines or their subtotals. */
export const LEDGER_ORDER_FIELDS = ["createdAt", "assigneeIds", "importedRow"];

const SOURCE_COLUMNS = [
  "record_type",
  "at_ms",
  "assignee_key",
  "unbilled",
  ...MEASURE_COLUMNS,
];

/** Inserts the lines of the orders from `@firstSeq` to `@lastSeq`. */
export const INSERT_LINES = `
  INSERT INTO cost_lines (org_seq, work_order_seq, record_seq, quantity, ${SOURCE_COLUMNS.join(", ")})
  ${LINE_SOURCES.map(
    (source) => `
      SELECT o.seq, w.seq, x.seq, ${source.quantity ?? "NULL"}, ${SOURCE_COLUMNS.map((column) => source[column] ?? 0).join(", ")}
      FROM work_orders w CROSS JOIN organizations o ON o.id = w.org_id CROSS JOIN ${source.join}
      WHERE w.seq BETWEEN @firstSeq AND @lastSeq`,
  ).join(" UNION ALL ")}`;

/**
 * Sums the lines of `linesSql` by `assignee_key` and `work_order_seq`. An order also has a row for
 * each of its assignees, or under "unassigned" when it has neither an assignee nor a log entry.
 * Each row has the other columns of its order's subtotal.
 */
export function buildAssigneeShares(linesSql) {
  return `
    WITH lines AS MATERIALIZED (${linesSql}),
    orders AS (SELECT work_order_seq, max(record_type = 'entry') AS has_entry FROM lines GROUP BY work_order_seq),
    shares AS (
      SELECT assignee_key, work_order_seq, ${LINE_VALUE_SUMS} FROM (
        SELECT assignee_key, work_order_seq, ${LINE_VALUES} FROM lines WHERE assignee_key IS NOT NULL
        UNION ALL
        SELECT coalesce(assignee.value, 'unassigned'), w.seq, ${MEASURE_COLUMNS.map(() => 0).join(", ")}, NULL
        FROM orders CROSS JOIN work_orders w ON w.seq = work_order_seq
        LEFT JOIN json_each(w.assignee_ids_json) assignee
        WHERE assignee.value IS NOT NULL OR NOT has_entry
      ) GROUP BY assignee_key, work_order_seq
    )
    SELECT shares.*, o.org_seq, o.first_ms, o.last_ms, o.profile_seq, o.asset_seq
    FROM shares CROSS JOIN cost_subtotals o ON o.work_order_seq = shares.work_order_seq AND o.scope = 'order'`;
}
