import { formatCount, formatNumber } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import { useFormat } from "../../hooks/useFormat";
import { joinFacts } from "../../utils/text";
import Typography from "../ui/Typography";

function describeTotals({ count, replacementCost, unpricedCount }, format) {
  const hasCost = unpricedCount < count;
  return joinFacts(
    formatCount(count, "asset"),
    hasCost && `${format.formatMoney(replacementCost)} to replace`,
    hasCost &&
      unpricedCount > 0 &&
      `${formatNumber(unpricedCount)} with no replacement cost`,
  );
}

/** The count and replacement cost of every asset under `filters`. It keeps its line while they load. */
export default function AssetTotals({ filters }) {
  const format = useFormat();
  const { data: totals } = useApiQuery("getAssetSummary", filters);
  return (
    <Typography variant="label" color="textSecondary" aria-live="polite">
      {totals ? describeTotals(totals, format) : " "}
    </Typography>
  );
}
