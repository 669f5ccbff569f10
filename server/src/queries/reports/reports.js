/** Chooses the rows of a report, and lists the orders behind one. */
import {
  apportionHundredths,
  hasReportMeasure,
  splitIntoMonths,
} from "@townkeep/domain/reporting.js";
import difference from "lodash/difference.js";
import map from "lodash/map.js";
import sum from "lodash/sum.js";

import { selectPage } from "../../db/pagination.js";
import { selectRows } from "../../db/statements.js";
import { CENTS_COLUMNS, COST_CENTS } from "../costs/costLineSql.js";
import {
  assignKeysAndNames,
  assignUnits,
  labelNamesakeGroups,
  listRowNames,
} from "./reportNames.js";
import {
  buildShareParams,
  buildWorkShares,
  describeGrouping,
} from "./reportShares.js";
import { createSums, sumGroups } from "./reportSums.js";

/** Sets `hourHundredths` on each of `shares`, so that they add up to `totalHundredths`, and returns that. */
function assignHours(shares, totalHundredths) {
  const hundredths = apportionHundredths(shares, totalHundredths);
  shares.forEach((share, index) => {
    share.hourHundredths = hundredths[index];
  });
  return sum(hundredths);
}

// The default measures have every figure, but outside a comparison a response figure alone adds no row.
function hasRow({ count, dueCount, responseSeconds }, query) {
  if (count > 0) return true;
  if (query.hasDefaultMeasures && !query.compare) return false;
  return (
    hasReportMeasure(query, "response") && dueCount + responseSeconds.length > 0
  );
}

/**
 * `{ groups, total }`, each with the fields of createSums and `hourHundredths`. A group is one row, with
 * its `key` and `name`. Every month and each of `requiredKeys` has one.
 */
export function sumReport(db, { id: orgId }, query, requiredKeys = []) {
  const { groupBy } = query;
  const { groups: groupSums, total } = sumGroups(db, orgId, query);
  assignKeysAndNames(db, groupBy, groupSums);
  const monthKeys =
    groupBy === "month" ? map(splitIntoMonths(query), "month") : [];
  const listedKeys = new Set([...requiredKeys, ...monthKeys]);
  const groups = groupSums.filter(
    (group) => hasRow(group, query) || listedKeys.has(group.key),
  );
  const missingKeys = difference([...listedKeys], map(groups, "key"));
  for (const row of listRowNames(db, groupBy, missingKeys))
    groups.push({ ...createSums(), ...row });
  labelNamesakeGroups(db, orgId, groupBy, groups);
  total.hourHundredths = assignHours(groups);

  if (hasReportMeasure(query, "quantity"))
    assignUnits(db, orgId, [...groups, total]);
  return { groups, total };
}

/** Selects the `seq`, cents and `labor_ms` of each order that the row `@groupKey` counts. */
function buildRowShares(query) {
  const grouping = describeGrouping(query.groupBy);
  return buildWorkShares(query)
    .map(
      (
        shares,
      ) => `SELECT work_order_seq AS seq, ${CENTS_COLUMNS.join(", ")}, labor_ms
                   FROM (${shares}) WHERE ${grouping.groupColumn} = @groupKey`,
    )
    .join(" UNION ALL ");
}

/** A page of the orders behind the row `query.key`, each with its share of it. Costliest first. */
export function listReportRowOrders(db, organization, query) {
  const { groups } = sumReport(db, organization, {
    ...query,
    measures: ["hours"],
  });
  const group = groups.find(({ key }) => key === query.key);
  if (!group) return { items: [], nextCursor: null };

  const sql = buildRowShares(query);
  const params = {
    ...buildShareParams(organization.id, query),
    groupKey: group.groupKey,
  };
  const shares = selectRows(
    db,
    `SELECT seq AS key, labor_ms AS laborMs FROM (${sql})`,
    params,
  );
  assignHours(shares, group.hourHundredths);
  const hoursBySeq = new Map(
    shares.map((share) => [share.key, share.hourHundredths]),
  );
  return selectPage(
    db,
    {
      select: `
        SELECT s.*, ${COST_CENTS} AS costCents, 1 AS count, w.id, w.number, w.title, w.category, w.status,
               w.cost_total_cents / 100.0 AS costTotal
        FROM (${sql}) s CROSS JOIN work_orders w ON w.seq = s.seq`,
      conditions: ["w.org_id = @orgId"],
      params,
      sortKeys: { costCents: COST_CENTS, number: "w.number" },
      descending: true,
      mapRow: (order) => ({
        ...order,
        hourHundredths: hoursBySeq.get(order.seq),
      }),
    },
    query,
  );
}
