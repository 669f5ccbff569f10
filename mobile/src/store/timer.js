import {
  addMilliseconds,
  getDurationMs,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import { floorToMinute } from "../utils/spanEditing";

export function getLogDraftName(workOrderId) {
  return `logDraft:${workOrderId}`;
}

/** The member's one running timer, stored as `{ workOrderId, number, title, startedAt }`. */
export function createTimer({ memberState, clock }) {
  /** Whole minutes, at least one, so that the cost agrees with the times that the form shows. */
  function getSpan() {
    const { startedAt } = memberState.getValue("timer");
    const minuteCount = Math.max(
      1,
      Math.round(
        getDurationMs({ start: startedAt, end: clock.now() }) / MINUTE_MS,
      ),
    );
    const start = floorToMinute(startedAt);
    return { start, end: addMilliseconds(start, minuteCount * MINUTE_MS) };
  }

  return {
    getSpan,

    start: ({ id, number, title }) =>
      memberState.setValue("timer", {
        workOrderId: id,
        number,
        title,
        startedAt: clock.now(),
      }),

    clear: () => memberState.setValue("timer", null),

    /** Moves the elapsed span into the order's log entry draft, and returns it. */
    async stop() {
      const span = getSpan();
      const draftName = getLogDraftName(
        memberState.getValue("timer").workOrderId,
      );
      await memberState.setValue(draftName, {
        ...memberState.getValue(draftName),
        ...span,
      });
      await memberState.setValue("timer", null);
      return span;
    },
  };
}
