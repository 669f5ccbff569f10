import {
  calculateOrderCost,
  listShownCostKinds,
} from "@townkeep/domain/orderCost.js";

/** The total as `{ label, value, parts }`, with a part for each kind of cost. `format` is from useFormat. */
export function describeOrderCost(workOrder, { formatMoney }) {
  const { costTotal, costExcludesOthersLabor } = workOrder;
  const cost = calculateOrderCost(workOrder);
  const exclusions = [
    costExcludesOthersLabor && "other people's labor",
    workOrder.costExcludesOutsideCosts && "outside costs",
  ].filter(Boolean);
  return {
    label:
      exclusions.length > 0
        ? `Total cost without ${exclusions.join(" or ")}`
        : "Total cost",
    value: formatMoney(costTotal),
    parts: listShownCostKinds([cost]).map(({ field, label }) => ({
      label:
        costExcludesOthersLabor && field === "laborCost" ? "Your labor" : label,
      value: formatMoney(cost[field]),
    })),
  };
}
