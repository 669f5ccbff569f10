import { useState } from "react";
import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { createFieldError } from "@townkeep/domain/errors.js";
import {
  fieldJobFormSchema,
  NO_WORK_TYPE,
} from "@townkeep/domain/schemas/fieldJobs.js";
import noop from "lodash/noop";
import pick from "lodash/pick";

import { useRuntime } from "../../services/RuntimeContext";
import { buildFieldJob } from "../../utils/workLog/buildFieldJob";
import { getTodaysCrew } from "../../utils/workLog/crewMemory";
import { useFormat } from "../useFormat";
import { useLatestPosition } from "../location/useLatestPosition";
import { usePickList } from "../usePickList";
import { useSchemaForm } from "../forms/useSchemaForm";
import { useSession } from "../useSession";

/**
 * The form that starts a job. It opens with today's crew, saves to the outbox, and passes the
 * order's id to `onSaved`. `workTypes` includes the archived ones. A job on an `asset` takes its
 * position. Returns `{ form, hasFix }`.
 */
export function useFieldJobForm({ workTypes, asset, onSaved }) {
  const runtime = useRuntime();
  const { memberState, outbox } = runtime;
  const { member } = useSession();
  const { getToday } = useFormat();
  const { hasFix, getLatestPosition } = useLatestPosition();
  const coworkers = usePickList("coworkers").items;
  const todaysCrew = getTodaysCrew(
    memberState.getValue("crew"),
    getToday(),
    runtime.clock.now(),
  );

  const [defaultValues] = useState(() => ({
    workTypeId: workTypes.every(({ archived }) => archived)
      ? NO_WORK_TYPE
      : null,
    category: CATEGORY_BY_ASSET_TYPE[asset?.type] ?? null,
    title: "",
    usesPosition: true,
    address: asset?.address ?? "",
    coworkerIds: todaysCrew.memberIds.filter((id) => id !== member.id),
    equipmentIds: todaysCrew.equipmentIds,
  }));

  function findPosition(usesPosition, address) {
    if (asset) return pick(asset, ["lat", "lng"]);
    if (!usesPosition) return null;
    // A first fix is slow without a signal, so it is awaited only when there is no address.
    return (
      getLatestPosition() ??
      (address ? null : runtime.services.location.getPosition())
    );
  }

  async function queueJob({
    workTypeId,
    usesPosition,
    coworkerIds,
    equipmentIds,
    ...values
  }) {
    const position = await findPosition(usesPosition, values.address);
    if (!position && !values.address)
      throw createFieldError(
        "address",
        "Enter an address, or use your position.",
      );

    const workType = workTypes.find(({ id }) => id === workTypeId);
    if (!workType && workTypeId !== NO_WORK_TYPE)
      throw createFieldError(
        "workTypeId",
        "The office has removed that type. Choose another.",
      );

    const record = buildFieldJob(runtime, {
      ...(workType ? { workType, address: values.address } : values),
      position,
      asset,
      assignees: [
        member,
        ...coworkers.filter(({ id }) => coworkerIds.includes(id)),
      ],
    });
    await outbox.createRecords([record]);
    // The job is queued, so a failure here must not make the form offer to save it again.
    await memberState
      .setValue("crew", {
        ...todaysCrew,
        memberIds: record.payload.assigneeIds,
        // "Just me" also undoes the machines of a crew's chip, which this form does not show.
        ...(coworkerIds.length > 0 && { equipmentIds }),
        // Starting a job ends the previous stop, and keeps this crew past midnight.
        lastStopEnd: record.payload.savedAt,
      })
      .catch(noop);
    return record.recordId;
  }

  const form = useSchemaForm({
    schema: fieldJobFormSchema,
    defaultValues,
    save: queueJob,
    onSaved,
  });
  return { form, hasFix };
}
