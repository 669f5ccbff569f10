import { useRuntime } from "../../services/RuntimeContext";
import { overlayWorkOrderDetail } from "../../store/outbox/overlay";
import { WORK_ORDER_DEFAULTS } from "../../store/storedFormats";
import { getLogDraftName } from "../../store/timer";
import { usePagedQuery } from "../useApiQuery";
import { useMemberValue, useSession } from "../useSession";
import { useOutboxItems, useWorkOrder } from "./useWorkOrders";

const STUB_FIELDS = {
  ...WORK_ORDER_DEFAULTS,
  category: "other",
  status: "in_progress",
};

/**
 * useWorkOrder for forms. When the order cannot be loaded, for example after the member was taken
 * off it, a stub named from their timer, draft, outbox or notifications keeps that work reachable.
 */
export function useWorkOrderOrStub(id) {
  const { query, workOrder } = useWorkOrder(id);
  const { member } = useSession();
  const outboxItems = useOutboxItems();
  const timer = useMemberValue("timer");
  // Not useMemberValue, which would re-render the form whenever a keystroke updates the draft.
  const draft = useRuntime().memberState.getValue(getLogDraftName(id));
  // Not query.error, which is cleared while each retry is under way.
  const needsStub = !workOrder && query.errorUpdateCount > 0;
  const notifications = usePagedQuery(
    "listNotifications",
    {},
    { enabled: needsStub },
  ).items;
  if (!needsStub) return { query, workOrder };

  const unassignment = notifications.find(
    ({ kind, recordId }) => kind === "unassigned" && recordId === id,
  );
  const notificationReference = unassignment && {
    workOrderId: id,
    number: unassignment.recordNumber,
    title: unassignment.recordTitle,
  };
  const itemReferences = outboxItems.map(({ workOrderId, preview }) => ({
    workOrderId,
    number: preview.workOrderNumber,
    title: preview.workOrderTitle,
  }));
  const reference = [
    timer,
    draft,
    ...itemReferences,
    notificationReference,
  ].find((candidate) => candidate?.workOrderId === id);
  if (!reference) return { query };
  const { number, title, assignees = [] } = reference;
  // The crew's hours can still be logged. The member is left out, so that no new work is offered.
  const colleagues = assignees.filter((assignee) => assignee.id !== member.id);
  return {
    query,
    workOrder: overlayWorkOrderDetail(
      {
        ...STUB_FIELDS,
        id,
        number,
        title,
        assignees: colleagues,
        assigneeIds: colleagues.map((colleague) => colleague.id),
        unassignedAt: unassignment?.createdAt,
      },
      outboxItems,
    ),
  };
}
