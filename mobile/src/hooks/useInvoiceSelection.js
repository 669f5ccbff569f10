import { useMemo } from "react";
import { keepPreviousData } from "@tanstack/react-query";
import { MAX_ORDERS_PER_INVOICE } from "@townkeep/domain/limits.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import differenceBy from "lodash/differenceBy";
import intersectionBy from "lodash/intersectionBy";
import keyBy from "lodash/keyBy";

import { useApiQuery } from "./useApiQuery";
import { useSelection } from "./useSelection";

const EMPTY_PREVIEW = {
  workOrders: [],
  unavailableOrders: [],
  unpricedWork: [],
};

/**
 * useSelection for the orders of an invoice, kept current by the server even while a search hides
 * them. `ids` leaves out the `unavailableOrders`, which were invoiced or reopened after they were
 * ticked; `tickedIds` includes them.
 */
export function useInvoiceSelection(listedOrders) {
  const selection = useSelection(listedOrders);
  const isOverLimit = selection.ids.length > MAX_ORDERS_PER_INVOICE;
  const { data: preview = EMPTY_PREVIEW } = useApiQuery(
    "previewInvoice",
    selection.ids,
    {
      enabled: selection.ids.length > 0 && !isOverLimit,
      placeholderData: keepPreviousData,
      // A cached preview of the same orders could be older than the list.
      gcTime: 0,
    },
  );

  return useMemo(() => {
    const { records, ids: tickedIds } = selection;
    const unavailableOrders = intersectionBy(
      preview.unavailableOrders,
      records,
      "id",
    );
    const previewedOrders = keyBy(preview.workOrders, "id");
    const orders = differenceBy(records, unavailableOrders, "id").map(
      (order) => previewedOrders[order.id] ?? order,
    );
    return {
      ...selection,
      isActive: true,
      ids: orders.map(({ id }) => id),
      tickedIds,
      costTotal: sumAmounts(orders.map(({ costTotal }) => costTotal)),
      isOverLimit,
      unavailableOrders,
      unpricedWork: preview.unpricedWork,
    };
  }, [selection, preview, isOverLimit]);
}
