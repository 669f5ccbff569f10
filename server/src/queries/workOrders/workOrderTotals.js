import { WORK_ORDER_STATUS_LABELS } from "@townkeep/domain/enums.js";

import { getStatement } from "../../db/statements.js";
import { buildWorkOrderFilter } from "./workOrderFilter.js";

function getStoredTotals(db, orgId, statuses) {
  return getStatement(
    db,
    `SELECT total(order_count) AS count, total(cost_total_cents) / 100 AS costTotal
     FROM work_order_counts WHERE org_id = ? AND status IN (SELECT value FROM json_each(?))`,
  ).get(
    orgId,
    JSON.stringify(statuses ?? Object.keys(WORK_ORDER_STATUS_LABELS)),
  );
}

function sumMatchingOrders(db, orgId, query) {
  const { from, conditions, params } = buildWorkOrderFilter(db, orgId, query);
  return getStatement(
    db,
    `SELECT count(*) AS count, total(r.cost_total_cents) / 100 AS costTotal
     FROM ${from} WHERE ${conditions.filter(Boolean).join(" AND ")}`,
  ).get(params);
}

/** `{ count, costTotal }` of every order that the list has for the same query. */
export function getWorkOrderTotals(
  db,
  orgId,
  { status, now, ...otherFilters },
) {
  return Object.values(otherFilters).some(Boolean)
    ? sumMatchingOrders(db, orgId, { status, now, ...otherFilters })
    : getStoredTotals(db, orgId, status);
}
