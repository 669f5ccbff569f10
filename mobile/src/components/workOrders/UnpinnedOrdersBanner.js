import { formatCount } from "@townkeep/domain/format.js";

import { useApiQuery } from "../../hooks/useApiQuery";
import Banner from "../ui/Banner";

/** Counts the orders under `filters` that the map cannot show. */
export default function UnpinnedOrdersBanner({ filters, onShowList }) {
  const { data: totals } = useApiQuery("getWorkOrderSummary", {
    ...filters,
    unpinned: true,
  });
  if (!totals?.count) return null;
  return (
    <Banner
      tone="amber"
      message={`Not on the map: ${formatCount(totals.count, "work order")} with no pin.`}
      action={{ label: "Show list", onPress: onShowList }}
    />
  );
}
