/** Quantities and unit costs. An order counts when it recorded a quantity in the row's dates. */
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { toAmount } from "@townkeep/domain/money.js";
import {
  FIELDS_BY_GROUPING,
  roundFigure,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import sumBy from "lodash/sumBy.js";

import { getStatement } from "../../db/statements.js";
import { COST_CENTS } from "../costs/costLineSql.js";
import { buildReportFilter, describeGrouping } from "./reportGroups.js";
import {
  buildMonthShares,
  buildOrderShares,
  SELECT_ANY_QUANTITY,
} from "./reportSql.js";

const MIN_ROUNDED_UNIT_CENTS = 10;

const SELECT_PROFILE_UNIT = `
  SELECT t.unit FROM order_profiles p LEFT JOIN work_types t ON t.id = p.work_type_id WHERE p.seq = ?`;

const HAS_QUANTITY = "FILTER (WHERE quantity IS NOT NULL)";
const QUANTITY_CENTS = `sum(${COST_CENTS}) ${HAS_QUANTITY}`;

/** The aggregates that getReportQuantities needs in each row, by column name. */
export function getQuantitySums(groupBy) {
  const isGroupedByProfile =
    groupBy !== "month" &&
    describeGrouping(groupBy, []).groupColumn === "profile_seq";
  return {
    quantity: "sum(quantity)",
    quantityProfileSeqs: `${isGroupedByProfile ? "max" : "group_concat"}(profile_seq) ${HAS_QUANTITY}`,
    // One person enters the whole crew's quantity, so their own cost per unit has no meaning.
    ...(groupBy !== "assignee" && {
      quantityCount: "count(quantity)",
      quantityCents: QUANTITY_CENTS,
    }),
  };
}

/**
 * The unit that all `items` share, ignoring case: null if they have none, and undefined if they
 * differ or `items` is empty. Most large rows mix units, which shows after a few items.
 */
function findSharedUnit(items, getUnit) {
  let sharedUnit;
  for (const item of items) {
    const unit = getUnit(item);
    if (sharedUnit === undefined) sharedUnit = unit;
    if (unit === sharedUnit) continue;
    if (unit?.toLowerCase() !== sharedUnit?.toLowerCase()) return undefined;
    if (unit < sharedUnit) sharedUnit = unit;
  }
  return sharedUnit;
}

function createProfileUnitGetter(db) {
  const statement = getStatement(db, SELECT_PROFILE_UNIT).pluck();
  const unitsBySeq = new Map();
  return (seq) => {
    if (!unitsBySeq.has(seq)) unitsBySeq.set(seq, statement.get(seq));
    return unitsBySeq.get(seq);
  };
}

// Whole cents would say too little about a cost per foot.
function calculateUnitCost(cents, quantity) {
  if (quantity === 0) return null;
  const unitCents = cents / quantity;
  return Math.abs(unitCents) < MIN_ROUNDED_UNIT_CENTS
    ? roundFigure(toAmount(unitCents), MAX_DECIMAL_PLACES)
    : toAmount(Math.round(unitCents));
}

/** Reads one month's shares only as far as the second unit. */
function mayHaveOneUnit(db, { params }) {
  const sql = `
    SELECT DISTINCT t.unit FROM (${buildMonthShares([])})
    CROSS JOIN order_profiles r ON r.seq = profile_seq LEFT JOIN work_types t ON t.id = r.work_type_id
    WHERE quantity IS NOT NULL LIMIT 2`;
  const units = getStatement(db, sql).pluck().all(params);
  return findSharedUnit(units, (unit) => unit) !== undefined;
}

/** False if no row can have a quantity, so that the report need not sum any. */
export function mayHaveQuantities(db, organization, query) {
  const { conditions, params } = buildReportFilter(organization, query);
  if (!getStatement(db, SELECT_ANY_QUANTITY).get(params)) return false;
  if (query.groupBy !== "month" || conditions.length > 0) return true;
  // By month the sums need a sort, which is in vain when each month of the whole town mixes units.
  return splitIntoMonths(query).some((month) =>
    mayHaveOneUnit(db, buildReportFilter(organization, { ...query, ...month })),
  );
}

function summarizeQuantities(sums, unit, orderCount) {
  const quantity = roundFigure(sums.quantity, MAX_DECIMAL_PLACES);
  if (!sums.quantityCount) return { quantity, unit };
  return {
    quantity,
    unit,
    unitCost: calculateUnitCost(sums.quantityCents, quantity),
    withoutQuantityCount: orderCount - sums.quantityCount,
  };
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
  const sql = `SELECT sum(quantity) AS quantity, ${QUANTITY_CENTS} AS quantityCents, count(quantity) AS quantityCount
               FROM (${buildOrderShares(conditions)})`;
  return getStatement(db, sql).get(params);
}

/**
 * `{ total, byKey }` for `report.rows`, which are from listReportRows with `query.sumsQuantities`.
 * There are no figures where there is no quantity, or more than one unit.
 */
export function getReportQuantities(db, organization, query, report) {
  const rows = report.rows.filter(({ quantity }) => Number.isFinite(quantity));
  const byKey = new Map();
  const getProfileUnit = createProfileUnitGetter(db);
  for (const row of rows) {
    const profileSeqs = JSON.parse(`[${row.quantityProfileSeqs}]`);
    const unit = findSharedUnit(profileSeqs, getProfileUnit);
    if (unit !== undefined)
      byKey.set(row.key, summarizeQuantities(row, unit, row.count));
  }

  if (byKey.size < rows.length) return { total: {}, byKey };
  const totalUnit = findSharedUnit(byKey.values(), ({ unit }) => unit);
  if (totalUnit === undefined) return { total: {}, byKey };
  const totalSums = getTotalSums(db, organization, query, rows);
  return {
    total: summarizeQuantities(totalSums, totalUnit, report.orderCount),
    byKey,
  };
}
