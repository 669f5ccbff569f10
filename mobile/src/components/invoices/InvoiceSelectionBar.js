import { MAX_ORDERS_PER_INVOICE } from "@townkeep/domain/limits.js";

import { useFormat } from "../../hooks/useFormat";
import SelectionBar from "../layout/SelectionBar";
import Banner from "../ui/Banner";
import Button from "../ui/Button";
import Stack from "../ui/Stack";
import UnavailableOrdersBanner from "./UnavailableOrdersBanner";
import UnpricedWorkBanner from "./UnpricedWorkBanner";

/** The footer for a `selection` from useInvoiceSelection. Its button reads `verb` and the amount. */
export default function InvoiceSelectionBar({
  selection,
  verb,
  isBusy,
  onSubmit,
}) {
  const { formatMoney } = useFormat();
  const { unavailableOrders, unpricedWork, isOverLimit, costTotal } = selection;
  return (
    <Stack gap="sm">
      {isOverLimit && (
        <Banner
          tone="amber"
          message={`An invoice holds at most ${MAX_ORDERS_PER_INVOICE} work orders. Choose fewer.`}
        />
      )}
      <UnavailableOrdersBanner
        workOrders={unavailableOrders}
        action={{
          label: "Dismiss",
          onPress: () => selection.remove(unavailableOrders),
        }}
      />
      <UnpricedWorkBanner unpricedWork={unpricedWork} />
      <SelectionBar selection={selection}>
        <Button
          label={`${verb} ${formatMoney(costTotal)}`}
          icon="receipt"
          disabled={isOverLimit}
          isBusy={isBusy}
          onPress={onSubmit}
        />
      </SelectionBar>
    </Stack>
  );
}
