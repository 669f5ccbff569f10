import { useCallback, useMemo, useState } from "react";
import { MAX_ORDERS_PER_INVOICE } from "@townkeep/domain/limits.js";
import { sumAmounts } from "@townkeep/domain/money.js";
import unionBy from "lodash/unionBy";
import xorBy from "lodash/xorBy";

/**
 * The orders chosen for an invoice, in the shape of useSelection. Unlike there, an order stays
 * chosen when a search hides it, because one claim often takes several searches.
 */
export function useInvoiceSelection(listedOrders) {
  const [orders, setOrders] = useState([]);
  const toggleOrder = useCallback(
    (order) => setOrders((current) => xorBy(current, [order], "id")),
    [],
  );
  const toggle = useCallback(
    (id) => toggleOrder(listedOrders.find((order) => order.id === id)),
    [listedOrders, toggleOrder],
  );

  return useMemo(
    () => ({
      ids: orders.map(({ id }) => id),
      costTotal: sumAmounts(orders.map(({ costTotal }) => costTotal)),
      isOverLimit: orders.length > MAX_ORDERS_PER_INVOICE,
      isActive: true,
      toggle,
      toggleOrder,
      selectOrders: (addedOrders) =>
        setOrders((current) => unionBy(current, addedOrders, "id")),
      clear: () => setOrders([]),
    }),
    [orders, toggle, toggleOrder],
  );
}
