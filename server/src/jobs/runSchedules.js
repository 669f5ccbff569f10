import {
  getPendingDueDates,
  queuePendingOrders,
} from "../operations/planning/scheduleRuns.js";
import { startScheduleTasks } from "../operations/planning/scheduleTasks.js";
import { listAllActiveSchedules } from "../queries/planning/schedules.js";
import { plansManyOrders, runSizedWrite } from "../tasks/runOperation.js";

/** Queues the due work orders of every schedule, and starts on them. */
export async function runSchedules(context) {
  const { db, log } = context;
  const dueSchedules = listAllActiveSchedules(db).filter(
    (schedule) => getPendingDueDates(context, schedule).length > 0,
  );
  for (const schedule of dueSchedules) {
    try {
      await runSizedWrite(context, {
        operation: queuePendingOrders,
        args: [schedule],
        isLarge: plansManyOrders(context, schedule),
      });
      await startScheduleTasks(context, schedule);
    } catch (error) {
      log.error({ err: error, scheduleId: schedule.id }, "Schedule run failed");
    }
  }
}
