import { doSpansOverlap } from "@townkeep/domain/timeSpans.js";
import uniqBy from "lodash/uniqBy";

import { useRuntime } from "../services/RuntimeContext";
import { overlayWorkOrderDetail } from "../store/outbox/overlay";
import { useApiQuery } from "./useApiQuery";
import { useOutboxItems } from "./useWorkOrders";

/** The item's clashing spans: from the server and the outbox, or offline from the stored orders. */
export function useEquipmentOverlaps(allocation) {
  const { queryClient } = useRuntime();
  const outboxItems = useOutboxItems();
  const serverSpans = useApiQuery("listEquipmentOverlaps", allocation).data
    ?.items;

  const localSpans = queryClient
    .getQueriesData({ queryKey: ["getWorkOrder"] })
    .flatMap(([, workOrder]) =>
      workOrder
        ? overlayWorkOrderDetail(workOrder, outboxItems).equipmentUses
        : [],
    )
    .filter((use) => use.syncState || !serverSpans)
    .filter(
      (use) =>
        use.equipmentId === allocation.equipmentId &&
        use.id !== allocation.excludeId &&
        doSpansOverlap(use, allocation),
    );

  return uniqBy(
    [...(serverSpans ?? []), ...localSpans],
    ({ start, end }) => `${start}/${end}`,
  );
}
