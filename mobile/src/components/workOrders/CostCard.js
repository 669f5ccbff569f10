import { sumAmounts } from "@townkeep/domain/money.js";

import { useFormat } from "../../hooks/useFormat";
import HeroCard from "../ui/HeroCard";
import Row from "../ui/Row";
import Rule from "../ui/Rule";
import Stack from "../ui/Stack";
import Typography from "../ui/Typography";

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
    <HeroCard>
      <Stack gap="xs" role="group" aria-label="Total cost">
        <Typography variant="overline" color="onNavyMuted">
          {costExcludesOthersLabor
            ? "Cost without other people's labor"
            : "Total cost"}
        </Typography>
        <Typography variant="hero" color="onNavy">
          {formatMoney(costTotal)}
        </Typography>
      </Stack>
      <Rule color="onNavyRule" />
      <Row spread wrap>
        {parts.map(({ label, amounts }) => (
          <Stack key={label} gap="none">
            <Typography variant="title" color="onNavy">
              {formatMoney(sumAmounts(amounts))}
            </Typography>
            <Typography variant="caption" color="onNavyMuted">
              {label}
            </Typography>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}
