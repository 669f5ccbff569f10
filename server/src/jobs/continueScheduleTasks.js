import { performScheduleTasks } from "../operations/planning/scheduleTasks.js";
import { listSchedulesWithTasks } from "../queries/planning/scheduleTasks.js";

/** Empties the task queue. Schedules take turns, so a large or failing one delays no other. */
export async function continueScheduleTasks(context, signal) {
  const { db, runTransaction } = context;
  const errorsById = new Map();
  const listWaitingSchedules = () =>
    listSchedulesWithTasks(db).filter(({ id }) => !errorsById.has(id));

  let schedules = listWaitingSchedules();
  while (schedules.length > 0 && !signal?.aborted) {
    for (const schedule of schedules) {
      await runTransaction(() => performScheduleTasks(context, schedule)).catch(
        (error) => errorsById.set(schedule.id, error),
      );
    }
    schedules = listWaitingSchedules();
  }
  if (errorsById.size > 0)
    throw new AggregateError(errorsById.values(), "Schedule tasks failed");
}
