import { useRuntime } from "../../services/RuntimeContext";
import { buildStatusChange } from "../../utils/workLog/workRecords";
import { useLocalAction } from "../useAction";

/** An action that starts the timer on a work order, and starts or resumes that order. */
export function useStartTimer() {
  const runtime = useRuntime();
  return useLocalAction(async (workOrder) => {
    await runtime.timer.start(workOrder);
    if (["open", "on_hold"].includes(workOrder.status)) {
      await runtime.outbox.createRecords([
        buildStatusChange(runtime, workOrder, { to: "in_progress" }),
      ]);
    }
  });
}
