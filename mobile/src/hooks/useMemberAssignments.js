import { formatCount } from "@townkeep/domain/format.js";

import { fetchAllPages } from "../api/fetchAllPages";
import { useRuntime } from "../services/RuntimeContext";
import { UNFINISHED_FILTER } from "../utils/workOrders/workOrderFilters";
import { useAction } from "./useAction";
import { useLiveQuery } from "./useApiQuery";

/** The unfinished orders and the schedules of `memberId`, and an action that hands them to a successor. */
export function useMemberAssignments(memberId) {
  const { api, feedback } = useRuntime();

  async function fetchAssignments() {
    const [workOrders, schedules] = await Promise.all([
      fetchAllPages(api.listWorkOrders, {
        assigneeId: memberId,
        status: UNFINISHED_FILTER,
        sort: "priority",
      }),
      fetchAllPages(api.listSchedules),
    ]);
    return {
      workOrders: workOrders.items,
      hasMoreOrders: workOrders.nextCursor !== null,
      schedules: schedules.items.filter(
        ({ assigneeIds, endedAt }) =>
          !endedAt && assigneeIds.includes(memberId),
      ),
    };
  }

  const query = useLiveQuery({
    queryKey: ["memberAssignments", memberId],
    queryFn: fetchAssignments,
    enabled: Boolean(memberId),
  });
  const { workOrders = [], schedules = [], hasMoreOrders } = query.data ?? {};

  const reassign = useAction(async (successor) => {
    const patch = {
      addAssigneeIds: [successor.id],
      removeAssigneeIds: [memberId],
    };
    for (const { id } of schedules) await api.patchSchedule(id, patch);
    let finishedCount = 0;
    for (const { id } of workOrders) {
      try {
        await api.patchWorkOrder(id, {
          ...patch,
          expected: { finishedAt: null },
        });
      } catch (error) {
        if (error.code !== "stale") throw error;
        finishedCount += 1;
      }
    }
    const exception =
      finishedCount > 0
        ? `, except ${formatCount(finishedCount, "work order")} finished meanwhile`
        : "";
    const remainder = hasMoreOrders
      ? " More work orders remain, so reassign again."
      : "";
    feedback.showToast(
      `Reassigned to ${successor.name}${exception}.${remainder}`,
      { isPersistent: Boolean(exception || remainder) },
    );
  });

  return { query, workOrders, schedules, reassign };
}
