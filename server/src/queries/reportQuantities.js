/** Quantities and unit costs. An order counts when it recorded a quantity in the row's dates. */
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { toAmount } from "@townkeep/domain/money.js";
import { FIELDS_BY_GROUPING } from "@townkeep/domain/reporting.js";
import memoize from "lodash/memoize.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";

import { getStatement } from "../db/statements.js";
import { buildReportFilter } from "./reportGroups.js";
import { buildOrderShares, QUANTITY_SUMS } from "./reportSql.js";

const MIN_ROUNDED_UNIT_CENTS = 10;

const SELECT_PROFILE_UNIT = `
  SELECT t.unit FROM order_profiles p LEFT JOIN work_types t ON t.id = p.work_type_id WHERE p.seq = ?`;

/**
 * The unit that all `items` share, ignoring case: null if they have none, and undefined if they
 * differ. Most large rows mix units, which shows after a few calls of `getUnit`.
 */
function findSharedUnit(items, getUnit) {
  const unitKey = getUnit(items[0])?.toLowerCase();
  return items.every((item) => getUnit(item)?.toLowerCase() === unitKey)
    ? [...new Set(items.map(getUnit))].sort()[0]
    : undefined;
}

// Whole cents would say too little about a cost per foot.
function calculateUnitCost(cents, quantity) {
  if (quantity === 0) return null;
  const unitCents = cents / quantity;
  return Math.abs(unitCents) < MIN_ROUNDED_UNIT_CENTS
    ? round(toAmount(unitCents), MAX_DECIMAL_PLACES)
    : toAmount(Math.round(unitCents));
}

function summarizeQuantities(sums, unit) {
  const quantity = round(sums.quantity, MAX_DECIMAL_PLACES);
  return {
    quantity,
    unit,
    unitCost: calculateUnitCost(sums.quantityCents, quantity),
    withQuantityCount: sums.quantityCount,
  };
}

// One person enters the whole crew's quantity, so their own cost per unit has no meaning.
function summarizeAssigneeQuantities(sums, unit) {
  return pick(summarizeQuantities(sums, unit), ["quantity", "unit"]);
}

function getTotalSums(db, organization, query, rows) {
  if (query.groupBy in FIELDS_BY_GROUPING) {
    return {
      quantity: sumBy(rows, "quantity"),
      quantityCents: sumBy(rows, "quantityCents"),
      quantityCount: sumBy(rows, "quantityCount"),
    };
  }
  // By month or assignee, an order's quantity and its cost can lie in different rows.
  const { conditions, params } = buildReportFilter(organization, query);
  const sql = `SELECT ${QUANTITY_SUMS.quantity} AS quantity, ${QUANTITY_SUMS.quantityCents} AS quantityCents,
                      ${QUANTITY_SUMS.quantityCount} AS quantityCount
               FROM (${buildOrderShares(conditions)})`;
  return getStatement(db, sql).get(params);
}

/**
 * `{ total, byKey }` for `reportRows`, which are from listReportRows with `query.sumsQuantities`.
 * There are no figures where there is no quantity, or more than one unit.
 */
export function getReportQuantities(db, organization, query, reportRows) {
  const rows = reportRows.filter(({ quantityCount }) => quantityCount > 0);
  const byKey = new Map();
  if (rows.length === 0) return { total: {}, byKey };

  const unitStatement = getStatement(db, SELECT_PROFILE_UNIT).pluck();
  const getProfileUnit = memoize((seq) => unitStatement.get(seq));
  const summarizeRow =
    query.groupBy === "assignee"
      ? summarizeAssigneeQuantities
      : summarizeQuantities;
  for (const row of rows) {
    const profileSeqs = JSON.parse(`[${row.quantityProfileSeqs}]`);
    const unit = findSharedUnit(profileSeqs, getProfileUnit);
    if (unit !== undefined) byKey.set(row.key, summarizeRow(row, unit));
  }

  const totalUnit = findSharedUnit(rows, ({ key }) => byKey.get(key)?.unit);
  if (byKey.size < rows.length || totalUnit === undefined)
    return { total: {}, byKey };
  const totalSums = getTotalSums(db, organization, query, rows);
  return { total: summarizeQuantities(totalSums, totalUnit), byKey };
}
