/** Builds the outbox records for a member's actions on a work order. */
import { splitSpan } from "@townkeep/domain/timeSpans.js";
import difference from "lodash/difference";
import omit from "lodash/omit";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";

import { getChangedFields } from "../edits/getChangedFields";

export function buildTarget(workOrder, recordType, recordId, preview = {}) {
  return {
    recordType,
    recordId,
    workOrderId: workOrder.id,
    preview: {
      workOrderNumber: workOrder.number,
      workOrderTitle: workOrder.title,
      ...preview,
    },
  };
}

/** The rate is null for a colleague whose rate this member may not see. */
export function getMemberPreview(member) {
  return {
    memberName: member.name,
    memberLabel: member.label ?? null,
    hourlyRate: member.hourlyRate ?? null,
  };
}

/** `equipmentLabel` is cleared because a stored use has that of its former machine. */
export function getEquipmentPreview(equipment) {
  return {
    equipmentName: equipment.name,
    equipmentLabel: null,
    hourlyRate: equipment.hourlyRate,
  };
}

export function buildStatusChange(
  { services, clock, session },
  workOrder,
  { to, note },
) {
  return {
    ...buildTarget(workOrder, "statusChange", services.createId(), {
      byName: session.store.getState().member.name,
    }),
    payload: {
      workOrderId: workOrder.id,
      from: workOrder.status,
      to,
      note,
      at: clock.now(),
    },
  };
}

export function buildEquipmentUse(
  { services, clock },
  workOrder,
  equipment,
  { operatorId, start, end },
) {
  return {
    ...buildTarget(
      workOrder,
      "equipmentUse",
      services.createId(),
      getEquipmentPreview(equipment),
    ),
    payload: {
      workOrderId: workOrder.id,
      equipmentId: equipment.id,
      operatorId,
      start,
      end,
      savedAt: clock.now(),
    },
  };
}

/**
 * One log entry per person and one use per equipment item, for each part of the shift. Notes,
 * materials, the quantity and photos go on the first entry only, so that they are counted once.
 * That entry takes the id `log.id`, and is the author's own when they are in the crew.
 */
export function buildCrewRecords(runtime, workOrder, log) {
  const { member: author, organization } = runtime.session.store.getState();
  const {
    id,
    members,
    equipment,
    overtime,
    notes,
    materials,
    quantity,
    photoKeys,
    position,
  } = log;
  const savedAt = runtime.clock.now();
  const spans = splitSpan(log);
  const crew = sortBy(members, (member) => member.id !== author.id);

  const [firstEntry, ...otherEntries] = spans.flatMap((span) =>
    crew.map((member) => ({
      ...buildTarget(workOrder, "logEntry", runtime.services.createId(), {
        ...getMemberPreview(member),
        overtimeMultiplier: organization.overtimeMultiplier,
      }),
      payload: {
        workOrderId: workOrder.id,
        memberId: member.id,
        ...span,
        ...position,
        overtime,
        notes: "",
        materials: [],
        savedAt,
      },
    })),
  );
  // The crew take the machines in turn.
  const equipmentUses = spans.flatMap((span) =>
    equipment.map((item, index) =>
      buildEquipmentUse(runtime, workOrder, item, {
        ...span,
        operatorId: crew[index % crew.length].id,
      }),
    ),
  );

  return [
    {
      ...firstEntry,
      recordId: id,
      payload: { ...firstEntry.payload, notes, materials, quantity },
      photoKeys,
    },
    ...otherEntries,
    ...equipmentUses,
  ];
}

/** Lets the receiving order or person show `record` before the server has moved it. */
export function getMovePreview(record) {
  return {
    ...pick(record, ["memberName", "equipmentName"]),
    movedRecord: omit(record, ["movedRecord", "syncState", "syncError"]),
  };
}

export function moveRecord(
  outbox,
  { recordType, recordId, workOrderId },
  workOrder,
  record,
) {
  const preview = record && getMovePreview(record);
  const target = {
    ...buildTarget(workOrder, recordType, recordId, preview),
    sourceWorkOrderId: workOrderId,
  };
  return outbox.updateRecord(target, {
    changes: { workOrderId: workOrder.id },
  });
}

/** The outbox update that turns `record` into a form's `values`. */
export function getRecordUpdate(record, { photoKeys, ...fields }) {
  return {
    changes: getChangedFields(record, fields),
    addedPhotoKeys: difference(photoKeys, record.photoKeys),
    removedPhotoKeys: difference(record.photoKeys, photoKeys),
  };
}
