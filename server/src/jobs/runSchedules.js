import {
  createDueWorkOrders,
  getPendingDueDates,
} from "../operations/scheduleRuns.js";
import { findSchedule, listAllActiveSchedules } from "../queries/schedules.js";

/** Creates the due work orders of every schedule, one transaction per schedule. */
export async function runSchedules(context) {
  const { db, log, runTransaction } = context;
  const dueSchedules = listAllActiveSchedules(db).filter(
    (schedule) => getPendingDueDates(context, schedule).length > 0,
  );
  for (const { orgId, id } of dueSchedules) {
    try {
      // Read again inside the transaction, because an edit may have been queued before it.
      await runTransaction(() =>
        createDueWorkOrders(context, findSchedule(db, orgId, id)),
      );
    } catch (error) {
      log.error({ err: error, scheduleId: id }, "Schedule run failed");
    }
  }
}
