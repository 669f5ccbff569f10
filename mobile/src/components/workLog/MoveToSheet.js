import { canLogTimeFor } from "@townkeep/domain/permissions.js";
import { acceptsWork } from "@townkeep/domain/workWrites.js";

import { useSession } from "../../hooks/useSession";
import { useRuntime } from "../../services/RuntimeContext";
import WorkOrderPickerSheet from "../workOrders/WorkOrderPickerSheet";

/** Offers the work orders that would accept all of `records`, log entries and equipment uses. */
export default function MoveToSheet({ records, ...sheetProps }) {
  const { member } = useSession();
  const now = useRuntime().clock.now();

  function acceptsRecords(row) {
    const workOrder = {
      ...row,
      assigneeIds: row.assignees.map(({ id }) => id),
    };
    return records.every(
      ({ workOrderId, start, memberId = member.id }) =>
        workOrderId !== workOrder.id &&
        canLogTimeFor(member, workOrder, memberId) &&
        acceptsWork(workOrder, { member, start, now }),
    );
  }

  return (
    <WorkOrderPickerSheet
      {...sheetProps}
      title="Move to"
      isOffered={acceptsRecords}
    />
  );
}
