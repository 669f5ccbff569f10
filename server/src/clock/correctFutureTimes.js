import { getDurationMs } from "@townkeep/domain/timeSpans.js";
import isEmpty from "lodash/isEmpty.js";
import pickBy from "lodash/pickBy.js";

import { getExpiryByPurpose } from "../operations/accounts/oneTimeCodes.js";
import { getToday } from "../operations/shared/getToday.js";
import {
  backdateFutureTimes,
  findClockReading,
  limitCodeExpiries,
  listOrgIdsWithSchedules,
  restoreBackdatedTimes,
  updateClockReading,
} from "../queries/futureTimes.js";
import { isClockJump } from "./watchClock.js";

function getTodayByOrgId(context) {
  return Object.fromEntries(
    listOrgIdsWithSchedules(context.db).map((orgId) => [
      orgId,
      getToday(context, orgId),
    ]),
  );
}

function logRowCounts(log, allRowCounts, message) {
  const rowCounts = pickBy(allRowCounts);
  if (!isEmpty(rowCounts)) log.warn({ rowCounts }, message);
}

/** A clock that jumps forward again was behind, so the times that it backdated were right. */
function restoreAfterJump({ db, log }, now) {
  const elapsedMs = getDurationMs({
    start: findClockReading(db) ?? now,
    end: now,
  });
  if (!isClockJump(elapsedMs)) return;
  logRowCounts(
    log,
    restoreBackdatedTimes(db, elapsedMs),
    "Restored stored times that were backdated while the clock was behind",
  );
}

/**
 * Keeps a stored time in the future from outranking the present. It is queued at once, so it
 * precedes every later write.
 */
export async function correctFutureTimes(context) {
  const { db, clock, log, runTransaction } = context;
  await runTransaction(() => {
    const now = clock.now();
    restoreAfterJump(context, now);
    const rowCounts = {
      ...backdateFutureTimes(db, {
        now,
        todayByOrgId: getTodayByOrgId(context),
      }),
      one_time_codes: limitCodeExpiries(db, getExpiryByPurpose(now)),
    };
    updateClockReading(db, now);
    logRowCounts(
      log,
      rowCounts,
      "Backdated stored times that were later than the clock. Check that the clock is right",
    );
  });
}

/** While any time is backdated, stores a reading of the clock and restores times after a jump. */
export async function recordClockReading(context) {
  const { db, clock, runTransaction } = context;
  if (!findClockReading(db)) return;
  await runTransaction(() => {
    const now = clock.now();
    restoreAfterJump(context, now);
    updateClockReading(db, now);
  });
}
