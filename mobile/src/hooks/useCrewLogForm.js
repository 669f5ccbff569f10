import { useState } from "react";
import { canLogTimeFor } from "@townkeep/domain/permissions.js";
import { crewLogSchema } from "@townkeep/domain/schemas/logEntries.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import pick from "lodash/pick";

import { useRuntime } from "../services/RuntimeContext";
import { getLogDraftName } from "../store/timer";
import { getSpanEndingAt } from "../utils/spanEditing";
import { buildCrewRecords } from "../utils/workRecords";
import { useDraftWriter, useStoredDraft } from "./useDraft";
import { useFormat } from "./useFormat";
import { useLatestPosition } from "./useLatestPosition";
import { useSchemaForm } from "./useSchemaForm";
import { useSession } from "./useSession";

function getInitialCrew(
  rememberedCrew,
  { today, member, workOrder, equipment },
) {
  if (rememberedCrew?.date !== today)
    return { memberIds: [member.id], equipmentIds: [] };
  const memberIds = rememberedCrew.memberIds.filter((id) =>
    canLogTimeFor(member, workOrder, id),
  );
  return {
    memberIds: memberIds.length > 0 ? memberIds : [member.id],
    equipmentIds: rememberedCrew.equipmentIds.filter(
      (id) => !equipment.some((item) => item.id === id && item.isUnavailable),
    ),
  };
}

// A draft has no end when it was left with a time half typed.
function getInitialSpan(draft, now) {
  if (!draft) return getSpanEndingAt(now, HOUR_MS);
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

/** The log entry form: it starts from the draft or today's crew, and saves to the outbox. */
export function useCrewLogForm({ workOrder, members, equipment, onSaved }) {
  const runtime = useRuntime();
  const { services, clock, memberState, outbox, timer } = runtime;
  const { member } = useSession();
  const { getToday } = useFormat();
  const { hasFix, getLatestPosition } = useLatestPosition();

  const draftName = getLogDraftName(workOrder.id);
  const draft = useStoredDraft(draftName, ({ id }) =>
    workOrder.logEntries.some((entry) => entry.id === id),
  );
  const [defaultValues] = useState(() => ({
    id: services.createId(),
    workOrderId: workOrder.id,
    ...pick(workOrder, ["number", "title"]),
    isTimed: false,
    ...getInitialCrew(memberState.getValue("crew"), {
      today: getToday(),
      member,
      workOrder,
      equipment,
    }),
    overtime: false,
    splitShift: false,
    notes: "",
    materials: [],
    photoKeys: [],
    ...draft,
    ...getInitialSpan(draft, clock.now()),
  }));

  async function queueLog(values) {
    await outbox.createRecords(
      buildCrewRecords(runtime, workOrder, {
        ...values,
        members: resolveRecords(values.memberIds, members, {
          name: "Staff member",
        }),
        equipment: resolveRecords(values.equipmentIds, equipment, {
          name: "Equipment",
          hourlyRate: 0,
        }),
        position: getLatestPosition(),
      }),
    );
    // The work is queued, so a failure here must not make the form offer to save it again.
    await Promise.allSettled([
      memberState.setValue(draftName, null),
      memberState.setValue("crew", {
        date: getToday(),
        ...pick(values, ["memberIds", "equipmentIds"]),
      }),
    ]);
  }

  const form = useSchemaForm({
    schema: crewLogSchema,
    defaultValues,
    save: queueLog,
    onSaved,
  });
  useDraftWriter(draftName, form);
  const [spanVersion, setSpanVersion] = useState(0);

  function setTimedSpan({ start, end }) {
    form.setValue("isTimed", true);
    form.setValue("start", start);
    form.setValue("end", end);
    setSpanVersion(spanVersion + 1);
  }

  function submit() {
    if (memberState.getValue("timer")?.workOrderId === workOrder.id)
      form.delaySubmitUntil(timer.stop().then(setTimedSpan));
    return form.submit();
  }

  return {
    form: { ...form, submit },
    draft,
    setTimedSpan,
    spanVersion,
    draftName,
    hasFix,
  };
}
