import { formatDuration } from "@townkeep/domain/format.js";
import {
  addMilliseconds,
  getDurationMs,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import pick from "lodash/pick";

import { floorToMinute } from "../utils/workLog/spanEditing";
import { getShortOrderName } from "../utils/text";
import { LOG_DRAFT_DEFAULTS } from "./storedFormats";

export const LOG_DRAFT_PREFIX = "logDraft:";

/** A log entry draft holds the form's values, and its order's `workOrderId`, `number`, `title` and `assignees`. */
export function getLogDraftName(workOrderId) {
  return `${LOG_DRAFT_PREFIX}${workOrderId}`;
}

/** The draft that takes the place of a saved `draft`: its next waiting span, or null. */
export function getFollowingDraft(draft) {
  const [span, ...nextSpans] = draft?.nextSpans ?? [];
  if (!span) return null;
  return {
    ...LOG_DRAFT_DEFAULTS,
    ...pick(draft, ["workOrderId", "number", "title", "assignees"]),
    ...span,
    spanSource: "timer",
    nextSpans,
  };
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

/** The member's one running timer, stored as `{ workOrderId, number, title, assignees, startedAt }`. */
export function createTimer({ memberState, clock, confirm }) {
  async function shouldReplaceTimes(draft, span) {
    if (!draft?.end || draft.spanSource === "default") return true;
    const draftDuration = formatDuration(getDurationMs(draft));
    return confirm({
      title: `Replace the unsaved ${draftDuration}?`,
      message: `Your entry for ${getShortOrderName(draft)} already holds ${draftDuration}, and this timer ran ${formatDuration(getDurationMs(span))}. If you keep both, the timer's time becomes your next entry.`,
      confirmLabel: "Replace",
      cancelLabel: "Keep both",
      isDestructive: true,
    });
  }

  return {
    async start({ id, number, title, assignees }) {
      await memberState.refresh();
      if (memberState.getValue("timer"))
        throw new Error("A timer is already running. Stop that one first.");
      await memberState.setValue("timer", {
        workOrderId: id,
        number,
        title,
        assignees,
        startedAt: clock.now(),
      });
    },

    clear: () => memberState.setValue("timer", null),

    /** Moves the elapsed span into the order's log entry draft, and returns the draft. */
    async stop() {
      await memberState.refresh();
      if (!memberState.getValue("timer"))
        throw new Error("This timer was already stopped.");
      const { startedAt, ...orderFields } = memberState.getValue("timer");
      const span = getTimedSpan(startedAt, clock.now());
      const draftName = getLogDraftName(orderFields.workOrderId);
      const formerDraft = memberState.getValue(draftName);
      const timeFields = (await shouldReplaceTimes(formerDraft, span))
        ? { ...span, spanSource: "timer" }
        : { nextSpans: [...formerDraft.nextSpans, span] };
      const draft = {
        ...LOG_DRAFT_DEFAULTS,
        ...formerDraft,
        ...orderFields,
        ...timeFields,
      };
      await memberState.setValue(draftName, draft);
      await memberState.setValue("timer", null);
      return draft;
    },
  };
}
