/** Which shares a report's filters select, and which row each belongs to. */
import { FIELDS_BY_GROUPING } from "@townkeep/domain/reporting.js";

import {
  buildOrderFieldFilter,
  getOrderFieldSql,
} from "../workOrders/orderFieldSql.js";
import { buildPeriod } from "./reportPeriods.js";
import { buildAssigneeShareParts, buildOrderShareParts } from "./reportSql.js";

/** `{ conditions, params }` for the dates and the order filters of `query`. */
export function buildReportFilter({ id: orgId, timeZone }, query) {
  const { conditions, params } = buildOrderFieldFilter(query);
  return {
    conditions,
    params: { ...params, ...buildPeriod(query, timeZone), orgId },
  };
}

/** The key of the row of `r`, an order or a profile, in a report that is grouped by an order field. */
export function buildFieldKey(groupBy) {
  return `coalesce(${getOrderFieldSql(FIELDS_BY_GROUPING[groupBy].name)}, 'none')`;
}

/**
 * For any grouping but month, the SQL of its `shareParts` and of a share's `key`. The key is a function
 * of `groupColumn`, by which shares are grouped faster.
 */
export function describeGrouping(groupBy, conditions) {
  if (groupBy === "assignee") {
    return {
      shareParts: buildAssigneeShareParts(conditions),
      groupColumn: "assignee_key",
      key: "assignee_key",
    };
  }
  const shareParts = buildOrderShareParts(conditions);
  if (groupBy === "asset") {
    return {
      shareParts,
      groupColumn: "asset_seq",
      key: "coalesce((SELECT id FROM assets WHERE seq = asset_seq), 'none')",
    };
  }
  return {
    shareParts,
    groupColumn: "profile_seq",
    key: `(SELECT ${buildFieldKey(groupBy)} FROM order_profiles r WHERE r.seq = profile_seq)`,
  };
}
