import { calculateOrderCost, COST_KINDS } from "@townkeep/domain/orderCost.js";

import { useFormat } from "../../hooks/useFormat";
import FigureHero from "../ui/FigureHero";

export default function CostCard({ workOrder }) {
  const { formatMoney } = useFormat();
  const { costTotal, costExcludesOthersLabor } = workOrder;
  const cost = calculateOrderCost(workOrder);

  return (
    <FigureHero
      isCompact
      label={
        costExcludesOthersLabor
          ? "Total cost without other people's labor"
          : "Total cost"
      }
      value={formatMoney(costTotal)}
      parts={COST_KINDS.map(({ field, label }) => ({
        label:
          costExcludesOthersLabor && field === "laborCost"
            ? "Your labor"
            : label,
        value: formatMoney(cost[field]),
      }))}
    />
  );
}
