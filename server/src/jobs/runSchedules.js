import {
  getPendingDueDates,
  queuePendingOrders,
} from "../operations/planning/scheduleRuns.js";
import { startScheduleTasks } from "../operations/planning/scheduleTasks.js";
import { listUnfinishedImports } from "../queries/imports/imports.js";
import { listAllActiveSchedules } from "../queries/planning/schedules.js";

// An order would keep its asset if the import that is adding it failed.
function awaitsImport(db, { orgId, assetClassId }) {
  return Boolean(assetClassId) && listUnfinishedImports(db, orgId).length > 0;
}

/** Queues the due work orders of every schedule, and starts on them. */
export async function runSchedules(context) {
  const { db, log, runTransaction } = context;
  const dueSchedules = listAllActiveSchedules(db).filter(
    (schedule) => getPendingDueDates(context, schedule).length > 0,
  );
  for (const schedule of dueSchedules) {
    try {
      await runTransaction(() => {
        if (!awaitsImport(db, schedule)) queuePendingOrders(context, schedule);
      });
      await startScheduleTasks(context, schedule);
    } catch (error) {
      log.error({ err: error, scheduleId: schedule.id }, "Schedule run failed");
    }
  }
}
