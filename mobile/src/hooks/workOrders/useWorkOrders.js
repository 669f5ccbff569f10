/** Work orders from the server, with the outbox laid over them. */
import { useCallback, useMemo } from "react";
import differenceBy from "lodash/differenceBy";
import { useStore } from "zustand";

import { useRuntime } from "../../services/RuntimeContext";
import {
  getAssignedOrdersQuery,
  getWorkOrderQuery,
} from "../../store/offlineQueries";
import {
  overlayWorkOrderDetail,
  overlayWorkOrderSummary,
} from "../../store/outbox/overlay";
import { listUnsentOrders } from "../../store/outbox/unsentOrders";
import { useLiveQuery, usePagedQuery } from "../useApiQuery";
import { useSession } from "../useSession";

export function useOutboxItems() {
  return useStore(useRuntime().outbox.store, (state) => state.items);
}

function useOverlaidSummaries(workOrders) {
  const outboxItems = useOutboxItems();
  return useMemo(
    () =>
      (workOrders ?? []).map((workOrder) =>
        overlayWorkOrderSummary(workOrder, outboxItems),
      ),
    [workOrders, outboxItems],
  );
}

/** Returns `{ query, workOrder }`. */
export function useWorkOrder(id) {
  const outboxItems = useOutboxItems();
  const unsentOrder = useMemo(() => {
    const workOrder = listUnsentOrders(outboxItems).find(
      (order) => order.id === id,
    );
    return workOrder && overlayWorkOrderDetail(workOrder, outboxItems);
  }, [outboxItems, id]);
  const query = useLiveQuery({
    ...getWorkOrderQuery(useRuntime().api, id),
    enabled: !unsentOrder,
    // The parts of a `select` result that have not changed keep their identity, which memo needs.
    select: useCallback(
      (workOrder) => overlayWorkOrderDetail(workOrder, outboxItems),
      [outboxItems],
    ),
  });
  return { query, workOrder: query.data ?? unsentOrder };
}

/** Returns `{ query, items }`. */
export function useWorkOrderList(filters, options) {
  const { query, items } = usePagedQuery("listWorkOrders", filters, options);
  return { query, items: useOverlaidSummaries(items) };
}

/** The signed-in member's own orders, which are available offline. Returns `{ query, items }`. */
export function useAssignedWorkOrders() {
  const query = useLiveQuery(
    getAssignedOrdersQuery(useRuntime().api, useSession().member),
  );
  const outboxItems = useOutboxItems();
  const workOrders = useMemo(() => {
    const storedOrders = query.data ?? [];
    // An order whose reply was lost is in both lists.
    return [
      ...differenceBy(listUnsentOrders(outboxItems), storedOrders, "id"),
      ...storedOrders,
    ];
  }, [query.data, outboxItems]);
  return { query, items: useOverlaidSummaries(workOrders) };
}
