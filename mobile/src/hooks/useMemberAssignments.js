import union from "lodash/union";
import without from "lodash/without";

import { fetchAllPages } from "../api/fetchAllPages";
import { useRuntime } from "../services/RuntimeContext";
import { UNFINISHED_FILTER } from "../utils/workOrderFilters";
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
      schedules: schedules.items.filter(({ assigneeIds }) =>
        assigneeIds.includes(memberId),
      ),
    };
  }

  const query = useLiveQuery({
    queryKey: ["memberAssignments", memberId],
    queryFn: fetchAssignments,
    enabled: Boolean(memberId),
  });
  const { workOrders = [], schedules = [] } = query.data ?? {};

  const reassign = useAction(async (successor) => {
    const buildPatch = ({ assigneeIds }) => ({
      assigneeIds: union(without(assigneeIds, memberId), [successor.id]),
    });
    for (const schedule of schedules)
      await api.patchSchedule(schedule.id, buildPatch(schedule));
    for (const workOrder of workOrders)
      await api.patchWorkOrder(workOrder.id, buildPatch(workOrder));
    feedback.showToast(`Reassigned to ${successor.name}.`);
  });

  return { query, workOrders, schedules, reassign };
}
