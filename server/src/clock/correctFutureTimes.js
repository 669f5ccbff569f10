import { addDays } from "@townkeep/domain/calendar.js";
import isEmpty from "lodash/isEmpty.js";
import pickBy from "lodash/pickBy.js";

import { getToday } from "../operations/shared/getToday.js";
import {
  listScheduleProgress,
  resetFutureTimes,
} from "../queries/futureTimes.js";
import { updateSchedule } from "../queries/schedules.js";

/** Resumes schedules that ran ahead from today. A date that already has its orders gets no more. */
function rewindSchedules(context) {
  const schedules = listScheduleProgress(context.db).filter(
    ({ orgId, leadDays, lastDueDate }) =>
      lastDueDate > addDays(getToday(context, orgId), leadDays),
  );
  for (const { orgId, id } of schedules) {
    const lastDueDate = addDays(getToday(context, orgId), -1);
    updateSchedule(context.db, orgId, id, { lastDueDate });
  }
  return schedules.length;
}

/**
 * Keeps what a clock that was ahead has stored from outranking the present. It is queued at
 * once, so it precedes every later write. It never rejects.
 */
export async function correctFutureTimes(context) {
  const { db, clock, log, runTransaction } = context;
  try {
    const rowCounts = await runTransaction(() =>
      pickBy({
        ...resetFutureTimes(db, clock.now()),
        schedules: rewindSchedules(context),
      }),
    );
    if (!isEmpty(rowCounts))
      log.warn({ rowCounts }, "Corrected stored times that were in the future");
  } catch (error) {
    log.error({ err: error }, "Correcting future times failed");
  }
}
