import { formatCount } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import Typography from "../ui/Typography";

/** The count and cost of every order under `filters`. Blank without any, so that no row moves. */
export default function WorkOrderTotals({ filters }) {
  const { formatMoney } = useFormat();
  const { data: totals } = useApiQuery("getWorkOrderSummary", filters);
  return (
    <Typography variant="label" color="textSecondary" aria-live="polite">
      {totals?.count > 0
        ? joinFacts(
            formatCount(totals.count, "work order"),
            formatMoney(totals.costTotal),
          )
        : " "}
    </Typography>
  );
}
