import { calculateOrderCost, COST_KINDS } from "@townkeep/domain/orderCost.js";

/** The total as `{ label, value, parts }`, with a part for each kind of cost. `format` is from useFormat. */
export function describeOrderCost(workOrder, { formatMoney }) {
  const { costTotal, costExcludesOthersLabor } = workOrder;
  const cost = calculateOrderCost(workOrder);
  return {
    label: costExcludesOthersLabor
      ? "Total cost without other people's labor"
      : "Total cost",
    value: formatMoney(costTotal),
    parts: COST_KINDS.map(({ field, label }) => ({
      label:
        costExcludesOthersLabor && field === "laborCost" ? "Your labor" : label,
      value: formatMoney(cost[field]),
    })),
  };
}
