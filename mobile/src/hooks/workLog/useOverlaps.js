import { useDeferredValue, useMemo } from "react";
import { hashKey, useQueries } from "@tanstack/react-query";
import { doSpansOverlap } from "@townkeep/domain/timeSpans.js";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";

import { useRuntime } from "../../services/RuntimeContext";
import { overlayWorkOrderDetail } from "../../store/outbox/overlay";
import { listUnsentOrders } from "../../store/outbox/unsentOrders";
import { useOutboxItems } from "../workOrders/useWorkOrders";

const SOURCES = {
  logEntries: { methodName: "listLogEntryOverlaps", subjectField: "memberId" },
  equipmentUses: {
    methodName: "listEquipmentOverlaps",
    subjectField: "equipmentId",
  },
};

function useLocalRecords(listName, workOrder) {
  const { queryClient } = useRuntime();
  const outboxItems = useOutboxItems();
  return useMemo(() => {
    const storedOrders = queryClient
      .getQueriesData({ queryKey: ["getWorkOrder"] })
      .map(([, storedOrder]) => storedOrder);
    const otherOrders = [...storedOrders, ...listUnsentOrders(outboxItems)]
      .filter((order) => order && order.id !== workOrder.id)
      .map((order) => overlayWorkOrderDetail(order, outboxItems));
    return [workOrder, ...otherOrders].flatMap((order) => order[listName]);
  }, [queryClient, outboxItems, listName, workOrder]);
}

/**
 * `{ name, spans }` for each of `subjects` (people for "logEntries", machines for "equipmentUses")
 * that has other time in `span`: from the server and the outbox, or offline from the stored orders.
 */
export function useOverlaps(
  listName,
  subjects,
  { workOrder, span, excludeId },
) {
  const { api } = useRuntime();
  const { methodName, subjectField } = SOURCES[listName];
  const localRecords = useLocalRecords(listName, workOrder);
  const queries = subjects.map(({ id }) => {
    const query = {
      workOrderId: workOrder.id,
      [subjectField]: id,
      ...span,
      excludeId,
    };
    return {
      queryKey: [methodName, query],
      queryFn: () => api[methodName](query),
    };
  });
  // The device's own overlaps are shown at once, and the requests follow in a background render.
  const queriesHash = hashKey(queries.map(({ queryKey }) => queryKey));
  const deferredHash = useDeferredValue(queriesHash, null);
  const serverQueries = useQueries({
    queries,
    subscribed: deferredHash === queriesHash,
  });

  return subjects
    .map(({ id, name }, index) => {
      const serverSpans = serverQueries[index].data?.items;
      const localSpans = localRecords.filter(
        (record) =>
          record[subjectField] === id &&
          record.id !== excludeId &&
          (record.syncState || !serverSpans) &&
          doSpansOverlap(record, span),
      );
      const spans = uniqBy(
        [...(serverSpans ?? []), ...localSpans],
        ({ start, end }) => `${start}/${end}`,
      );
      return { name, spans: sortBy(spans, "start") };
    })
    .filter(({ spans }) => spans.length > 0);
}
