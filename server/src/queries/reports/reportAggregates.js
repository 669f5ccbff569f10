/** The SQL that sums a group's shares. Each aggregate is a number or a list, so that two groups' sums can be added. */
import { hasReportMeasure } from "@townkeep/domain/reporting.js";

import { CENTS_COLUMNS, COST_CENTS } from "../costs/costLineSql.js";

const HAS_QUANTITY = "FILTER (WHERE quantity IS NOT NULL)";

const COST_AGGREGATES = {
  count: "count(*)",
  laborMs: "sum(labor_ms)",
  ...Object.fromEntries(
    CENTS_COLUMNS.map((column) => [column, `sum(${column})`]),
  ),
};
const QUANTITY_AGGREGATES = {
  quantity: "sum(quantity)",
  quantityTypeKeys: `json_group_array(DISTINCT work_type_key) ${HAS_QUANTITY}`,
};
const UNIT_COST_AGGREGATES = {
  quantityCount: "count(quantity)",
  quantityCents: `sum(${COST_CENTS}) ${HAS_QUANTITY}`,
};
const RESPONSE_AGGREGATES = {
  dueCount: "count(on_time)",
  onTimeCount: "coalesce(sum(on_time), 0)",
  responseSeconds:
    "json_group_array(seconds) FILTER (WHERE seconds IS NOT NULL)",
};

export function listShareKinds(query) {
  return hasReportMeasure(query, "response") ? ["work", "response"] : ["work"];
}

/**
 * By field name, those that the measures of `query` need. The optional ones come last, so that the
 * values of a query with every measure begin with those of any other.
 */
export function getAggregates(shareKind, query) {
  if (shareKind === "response") return RESPONSE_AGGREGATES;
  const hasQuantity = hasReportMeasure(query, "quantity");
  return {
    ...COST_AGGREGATES,
    ...(hasQuantity && QUANTITY_AGGREGATES),
    // One person enters the whole crew's quantity, so their own cost per unit has no meaning.
    ...(hasQuantity && query.groupBy !== "assignee" && UNIT_COST_AGGREGATES),
  };
}

/** The SQL of a JSON list of one group's key and the values of its aggregates. */
export function buildGroupValues(groupColumn, shareKind, query) {
  return `json_array(${groupColumn}, ${Object.values(getAggregates(shareKind, query)).join(", ")})`;
}

/** Aggregates the column `group_values` into one JSON text, which is parsed faster than thousands of rows are fetched. */
export const SUMS_JSON = "concat('[', group_concat(group_values), ']')";
