import { findWorkRefusal } from "@townkeep/domain/workWrites.js";

import { useFormat } from "../../hooks/useFormat";
import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import Banner from "../ui/Banner";

/**
 * Says that the server will refuse `span` on `workOrder` or for an item of `equipment`. Saving stays
 * possible, because the outbox keeps refused hours and can move them to another order.
 * `storedRecordId` is the record being corrected, if any.
 */
export default function CutoffWarning({
  workOrder,
  equipment,
  span,
  storedRecordId,
}) {
  const { clock } = useRuntime();
  const { member } = useSession();
  const { formatDateTime } = useFormat();
  const storedRecord = [
    ...workOrder.logEntries,
    ...workOrder.equipmentUses,
  ].find(({ id }) => id === storedRecordId);
  // The device knows when a member was taken off the order only from their notification.
  const { unassignedAt } = workOrder;
  const findRefusal = (item) =>
    findWorkRefusal({
      member,
      now: clock.now(),
      before: storedRecord && { record: storedRecord, workOrder },
      after: {
        record: { ...storedRecord, ...span, equipmentId: item?.id },
        workOrder: {
          ...workOrder,
          assigneeIds: unassignedAt ? [] : [member.id],
        },
        unassignedAt,
        equipment: item,
      },
    });

  const refusal =
    equipment.length > 0
      ? equipment.map(findRefusal).find(Boolean)
      : findRefusal();
  if (!refusal) return null;
  const { message, cutoffAt } = refusal;
  const advice = cutoffAt
    ? ` Only work that began before ${formatDateTime(cutoffAt)} is accepted.`
    : "";
  return <Banner tone="red" message={`${message}${advice}`} />;
}
