import { sumAmounts } from "@townkeep/domain/money.js";

import { useFormat } from "../../hooks/useFormat";
import FigureHero from "../ui/FigureHero";

export default function CostCard({ workOrder }) {
  const { formatMoney } = useFormat();
  const { logEntries, equipmentUses, costTotal, costExcludesOthersLabor } =
    workOrder;
  const parts = [
    {
      label: costExcludesOthersLabor ? "Your labor" : "Labor",
      amounts: logEntries.map((entry) => entry.laborCost ?? 0),
    },
    { label: "Equipment", amounts: equipmentUses.map((use) => use.cost) },
    {
      label: "Materials",
      amounts: logEntries.map((entry) => entry.materialsCost),
    },
  ];

  return (
    <FigureHero
      label={
        costExcludesOthersLabor
          ? "Total cost without other people's labor"
          : "Total cost"
      }
      value={formatMoney(costTotal)}
      parts={parts.map(({ label, amounts }) => ({
        label,
        value: formatMoney(sumAmounts(amounts)),
      }))}
    />
  );
}
