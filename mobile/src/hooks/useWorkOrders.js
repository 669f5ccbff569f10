/** Work orders from the server, with the outbox laid over them. */
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { useRuntime } from "../services/RuntimeContext";
import {
  getAssignedOrdersQuery,
  getWorkOrderQuery,
} from "../store/offlineQueries";
import {
  overlayWorkOrderDetail,
  overlayWorkOrderSummary,
} from "../store/outbox/overlay";
import { useLiveQuery, usePagedQuery } from "./useApiQuery";
import { useSession } from "./useSession";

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
  const query = useLiveQuery({
    ...getWorkOrderQuery(useRuntime().api, id),
    // The parts of a `select` result that have not changed keep their identity, which memo needs.
    select: useCallback(
      (workOrder) => overlayWorkOrderDetail(workOrder, outboxItems),
      [outboxItems],
    ),
  });
  return { query, workOrder: query.data };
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
  return { query, items: useOverlaidSummaries(query.data) };
}
