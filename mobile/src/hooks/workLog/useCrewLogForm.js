import { useRef, useState } from "react";
import { crewLogSchema } from "@townkeep/domain/schemas/logEntries.js";
import {
  addMilliseconds,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import clamp from "lodash/clamp";
import pick from "lodash/pick";
import union from "lodash/union";

import { useRuntime } from "../../services/RuntimeContext";
import { LOG_DRAFT_DEFAULTS } from "../../store/storedFormats";
import { getFollowingDraft, getLogDraftName } from "../../store/timer";
import { confirmCompletion } from "../../utils/workOrders/confirmCompletion";
import {
  getInitialCrew,
  getTodaysCrew,
  updateTodaysCrew,
} from "../../utils/workLog/crewMemory";
import { getSpanEndingAt } from "../../utils/workLog/spanEditing";
import {
  buildCrewRecords,
  buildStatusChange,
} from "../../utils/workLog/workRecords";
import { useDraftWriter, useStoredDraft } from "../forms/useDraft";
import { useFormat } from "../useFormat";
import { useLatestPosition } from "../location/useLatestPosition";
import { useSchemaForm } from "../forms/useSchemaForm";
import { useSession } from "../useSession";

const TIMER_FIELD_NAMES = ["nextSpans", "spanSource", "start", "end"];

/** An hour, but the stops of a schedule's round are short, so one runs from the end of the last. */
function getDefaultDurationMs({ scheduleId }, { lastStopEnd }, now) {
  if (!scheduleId || !lastStopEnd) return HOUR_MS;
  const elapsedMinutes = Math.floor(
    (Date.parse(now) - Date.parse(lastStopEnd)) / MINUTE_MS,
  );
  return clamp(elapsedMinutes * MINUTE_MS, MINUTE_MS, HOUR_MS);
}

// A draft has no end when it was left with a time half typed.
function getInitialSpan(draft, now, defaultDurationMs) {
  if (!draft || draft.spanSource === "default")
    return getSpanEndingAt(now, defaultDurationMs);
  return {
    start: draft.start,
    end: draft.end ?? addMilliseconds(draft.start, HOUR_MS),
  };
}

// A draft can name someone who has since left the choices. Their time is still queued, and the
// server decides on it.
function resolveRecords(ids, records, fallback) {
  return ids.map(
    (id) => records.find((record) => record.id === id) ?? { id, ...fallback },
  );
}

/**
 * The log entry form: it starts from the draft or today's crew, and saves to the outbox.
 * `form.submit({ completesOrder })` can also complete the order, and `onSaved` receives the same.
 */
export function useCrewLogForm({
  workOrder,
  members,
  equipment,
  isCheckingTime,
  onSaved,
}) {
  const runtime = useRuntime();
  const { services, clock, memberState, outbox, timer } = runtime;
  const { member } = useSession();
  const { getToday } = useFormat();
  const { hasFix, getLatestPosition } = useLatestPosition();
  const completesOrderRef = useRef(false);

  const draftName = getLogDraftName(workOrder.id);
  const draft = useStoredDraft(draftName, ({ id }) =>
    workOrder.logEntries.some((entry) => entry.id === id),
  );
  const runningTimer = memberState.getValue("timer");
  const timerStart =
    runningTimer?.workOrderId === workOrder.id
      ? runningTimer.startedAt
      : draft?.start;
  const todaysCrew = getTodaysCrew(
    memberState.getValue("crew"),
    getToday(),
    timerStart ?? clock.now(),
  );
  const [defaultValues] = useState(() => ({
    id: services.createId(),
    workOrderId: workOrder.id,
    ...pick(workOrder, ["number", "title", "assignees"]),
    ...getInitialCrew(todaysCrew, {
      member,
      workOrder,
      members,
      equipment,
      timerStart,
      isCheckingTime,
    }),
    ...LOG_DRAFT_DEFAULTS,
    ...draft,
    ...getInitialSpan(
      draft,
      clock.now(),
      getDefaultDurationMs(workOrder, todaysCrew, clock.now()),
    ),
  }));

  /** The `{ members, equipment }` that the form's ids name. */
  function resolveCharges({ memberIds, equipmentIds }) {
    return {
      members: resolveRecords(memberIds, members, { name: "Staff member" }),
      equipment: resolveRecords(equipmentIds, equipment, {
        name: "Equipment",
        hourlyRate: 0,
      }),
    };
  }

  async function queueLog(values) {
    const completesOrder = completesOrderRef.current;
    const records = buildCrewRecords(runtime, workOrder, {
      ...values,
      ...resolveCharges(values),
      position: getLatestPosition(),
    });
    // The first entry starts an open order.
    const startedOrder = { ...workOrder, status: "in_progress" };
    if (completesOrder)
      records.push(
        buildStatusChange(runtime, startedOrder, { to: "completed" }),
      );
    await outbox.createRecords(records);

    // The work is queued, so a failure here must not make the form offer to save it again.
    await Promise.allSettled([
      memberState.setValue(
        draftName,
        getFollowingDraft(memberState.getValue(draftName)),
      ),
      memberState.setValue(
        "crew",
        updateTodaysCrew(todaysCrew, values, { member, workOrder }),
      ),
    ]);
    return { completesOrder };
  }

  const form = useSchemaForm({
    schema: crewLogSchema,
    defaultValues,
    confirmSave: () =>
      !completesOrderRef.current || confirmCompletion(runtime, workOrder),
    save: queueLog,
    onSaved,
    refreshesQueries: false,
  });
  useDraftWriter(draftName, form);
  const [spanVersion, setSpanVersion] = useState(0);

  function applyStoppedTimer(timedDraft) {
    const values = { ...timedDraft, ...getInitialSpan(timedDraft) };
    for (const fieldName of TIMER_FIELD_NAMES)
      form.setValue(fieldName, values[fieldName]);
    setSpanVersion(spanVersion + 1);
  }

  function submit({ completesOrder = false } = {}) {
    if (form.hasSaved()) return;
    completesOrderRef.current = completesOrder;
    if (memberState.getValue("timer")?.workOrderId === workOrder.id)
      form.delaySubmitUntil(timer.stop().then(applyStoppedTimer));
    form.submit();
  }

  return {
    form: { ...form, submit },
    draft,
    draftName,
    applyStoppedTimer,
    spanVersion,
    resolveCharges,
    usedEquipmentIds: union(
      defaultValues.equipmentIds,
      todaysCrew.usedEquipmentIds,
    ),
    hasFix,
  };
}
