/** Quantities and unit costs. An order counts when it recorded a quantity in the row's dates. */
import { MAX_DECIMAL_PLACES } from "@townkeep/domain/limits.js";
import { toAmount } from "@townkeep/domain/money.js";
import {
  FIELDS_BY_GROUPING,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import pick from "lodash/pick.js";
import round from "lodash/round.js";
import sumBy from "lodash/sumBy.js";
import uniq from "lodash/uniq.js";
import uniqBy from "lodash/uniqBy.js";

import { selectRows } from "../db/statements.js";
import { COST_CENTS, LINE_VALUE_SUMS } from "./costLineSql.js";
import {
  buildReportFilter,
  describeGrouping,
  summarizeByKey,
} from "./reportGroups.js";
import { buildMonthShares, buildOrderShareParts } from "./reportSql.js";

const MIN_ROUNDED_UNIT_CENTS = 10;

/** One row per key and unit. */
function selectUnitSums(
  db,
  { shareParts, groupColumn = "profile_seq", key },
  params,
) {
  const groupColumns = uniq([groupColumn, "profile_seq"]).join(", ");
  const sums = shareParts.map(
    (part) => `
      SELECT ${groupColumns}, sum(quantity) AS quantity, sum(${COST_CENTS}) AS cents, count(*) AS count
      FROM (${part}) WHERE quantity IS NOT NULL GROUP BY ${groupColumns}`,
  );
  const sql = `
    SELECT ${key} AS key, t.unit, sum(quantity) AS quantity, sum(cents) AS cents, sum(count) AS count
    FROM (${sums.join(" UNION ALL ")})
    CROSS JOIN order_profiles p ON p.seq = profile_seq LEFT JOIN work_types t ON t.id = p.work_type_id
    GROUP BY key, t.unit`;
  return selectRows(db, sql, params);
}

function selectMonthSums(db, organization, query) {
  return splitIntoMonths(query).flatMap(({ month, ...range }) => {
    const { conditions, params } = buildReportFilter(organization, {
      ...query,
      ...range,
    });
    const shares = `SELECT profile_seq, ${LINE_VALUE_SUMS} FROM (${buildMonthShares(conditions)}) GROUP BY work_order_seq`;
    return selectUnitSums(
      db,
      { shareParts: [shares], key: "@month" },
      { ...params, month },
    );
  });
}

// Whole cents would say too little about a cost per foot.
function calculateUnitCost(cents, quantity) {
  if (quantity === 0) return null;
  const unitCents = cents / quantity;
  return Math.abs(unitCents) < MIN_ROUNDED_UNIT_CENTS
    ? round(toAmount(unitCents), MAX_DECIMAL_PLACES)
    : toAmount(Math.round(unitCents));
}

function summarizeQuantities(unitSums) {
  const units = uniqBy(unitSums, ({ unit }) => unit?.toLowerCase());
  if (units.length !== 1) return {};
  const quantity = round(sumBy(unitSums, "quantity"), MAX_DECIMAL_PLACES);
  return {
    quantity,
    unit: units[0].unit,
    unitCost: calculateUnitCost(sumBy(unitSums, "cents"), quantity),
    withQuantityCount: sumBy(unitSums, "count"),
  };
}

// One person enters the whole crew's quantity, so their own cost per unit has no meaning.
function summarizeAssigneeQuantities(unitSums) {
  return pick(summarizeQuantities(unitSums), ["quantity", "unit"]);
}

/** `{ total, byKey }`, whose figures are empty where there is no quantity, or more than one unit. */
export function getReportQuantities(db, organization, query) {
  const { groupBy } = query;
  const { conditions, params } = buildReportFilter(organization, query);
  const rowSums =
    groupBy === "month"
      ? selectMonthSums(db, organization, query)
      : selectUnitSums(db, describeGrouping(groupBy, conditions), params);
  // By month or assignee, an order's quantity and its cost can lie in different rows.
  const totalSums =
    groupBy in FIELDS_BY_GROUPING
      ? rowSums
      : selectUnitSums(
          db,
          { shareParts: buildOrderShareParts(conditions), key: "NULL" },
          params,
        );
  return {
    total: summarizeQuantities(totalSums),
    byKey: summarizeByKey(
      rowSums,
      groupBy === "assignee"
        ? summarizeAssigneeQuantities
        : summarizeQuantities,
    ),
  };
}
