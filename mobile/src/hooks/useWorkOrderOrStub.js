import { useRuntime } from "../services/RuntimeContext";
import { overlayWorkOrderDetail } from "../store/outbox/overlay";
import { WORK_ORDER_DEFAULTS } from "../store/storedFormats";
import { getLogDraftName } from "../store/timer";
import { useMemberValue } from "./useSession";
import { useOutboxItems, useWorkOrder } from "./useWorkOrders";

const STUB_FIELDS = {
  ...WORK_ORDER_DEFAULTS,
  category: "other",
  status: "in_progress",
};

/**
 * useWorkOrder for forms. When the order cannot be loaded, for example after the member was taken
 * off it, a stub named from their timer, draft or outbox keeps that work reachable.
 */
export function useWorkOrderOrStub(id) {
  const { query, workOrder } = useWorkOrder(id);
  const outboxItems = useOutboxItems();
  const timer = useMemberValue("timer");
  // Not useMemberValue, which would re-render the form whenever a keystroke updates the draft.
  const draft = useRuntime().memberState.getValue(getLogDraftName(id));
  // Not query.error, which is cleared while each retry is under way.
  if (workOrder || query.errorUpdateCount === 0) return { query, workOrder };

  const itemReferences = outboxItems.map(({ workOrderId, preview }) => ({
    workOrderId,
    number: preview.workOrderNumber,
    title: preview.workOrderTitle,
  }));
  const reference = [timer, draft, ...itemReferences].find(
    (candidate) => candidate?.workOrderId === id,
  );
  if (!reference) return { query };
  const { number, title } = reference;
  return {
    query,
    workOrder: overlayWorkOrderDetail(
      { ...STUB_FIELDS, id, number, title },
      outboxItems,
    ),
  };
}
