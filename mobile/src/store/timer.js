import {
  addMilliseconds,
  getDurationMs,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import { floorToMinute } from "../utils/spanEditing";

export const LOG_DRAFT_PREFIX = "logDraft:";

/** A log entry draft holds the form's values, and its order's `workOrderId`, `number` and `title`. */
export function getLogDraftName(workOrderId) {
  return `${LOG_DRAFT_PREFIX}${workOrderId}`;
}

/** Whole minutes, at least one, so that the cost agrees with the times that the form shows. */
function getTimedSpan(startedAt, now) {
  const minuteCount = Math.max(
    1,
    Math.round(getDurationMs({ start: startedAt, end: now }) / MINUTE_MS),
  );
  const start = floorToMinute(startedAt);
  return { start, end: addMilliseconds(start, minuteCount * MINUTE_MS) };
}

/** The member's one running timer, stored as `{ workOrderId, number, title, startedAt }`. */
export function createTimer({ memberState, clock }) {
  return {
    async start({ id, number, title }) {
      await memberState.refresh();
      if (memberState.getValue("timer"))
        throw new Error("A timer is already running. Stop that one first.");
      if (memberState.getValue(getLogDraftName(id))?.isTimed) {
        throw new Error(
          "Your last timer on this work order is not saved yet. Save it under Log work first.",
        );
      }
      await memberState.setValue("timer", {
        workOrderId: id,
        number,
        title,
        startedAt: clock.now(),
      });
    },

    clear: () => memberState.setValue("timer", null),

    /** Moves the elapsed span into the order's log entry draft, and returns it. */
    async stop() {
      await memberState.refresh();
      if (!memberState.getValue("timer"))
        throw new Error("This timer was already stopped.");
      const { startedAt, ...orderFields } = memberState.getValue("timer");
      const span = getTimedSpan(startedAt, clock.now());
      const draftName = getLogDraftName(orderFields.workOrderId);
      await memberState.setValue(draftName, {
        ...memberState.getValue(draftName),
        ...orderFields,
        ...span,
        isTimed: true,
      });
      await memberState.setValue("timer", null);
      return span;
    },
  };
}
