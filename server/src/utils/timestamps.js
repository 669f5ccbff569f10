import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import { LATE_WORK_DAYS } from "@townkeep/domain/workWrites.js";

const MAX_SAVED_AT_AGE_MS = LATE_WORK_DAYS * DAY_MS;

/** Returns the client's UTC `timestamp`, or the current time when it is missing or in the future. */
export function clampTimestampToNow(timestamp, clock) {
  const now = clock.now();
  return timestamp && timestamp < now ? timestamp : now;
}

/** Like clampTimestampToNow, and also no earlier than LATE_WORK_DAYS ago. */
export function clampSavedAt(savedAt, clock) {
  const earliest = addMilliseconds(clock.now(), -MAX_SAVED_AT_AGE_MS);
  const timestamp = clampTimestampToNow(savedAt, clock);
  return timestamp < earliest ? earliest : timestamp;
}
