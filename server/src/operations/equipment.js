import { requireRecord } from "@townkeep/domain/errors.js";

import {
  findEquipment,
  insertEquipment,
  updateEquipment,
} from "../queries/equipment.js";
import { applyEquipmentRate } from "./costs/rates.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";

function getOutOfServiceAt(status, now) {
  return status === "out_of_service" ? now : null;
}

export function createEquipment(context, actor, input) {
  const { db, clock } = context;
  const now = clock.now();
  return createOnce(context, actor, {
    recordType: "equipment",
    id: input.id,
    create: (id) =>
      insertEquipment(db, actor.orgId, {
        ...input,
        id,
        outOfServiceAt: getOutOfServiceAt(input.status, now),
        createdAt: now,
        updatedAt: now,
      }),
    find: (id) => findEquipment(db, actor.orgId, id),
  });
}

export function patchEquipment(
  context,
  actor,
  id,
  { priceEarlierWork, ...patch },
) {
  const { db, clock } = context;
  const record = requireRecord(findEquipment(db, actor.orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "equipment",
    record,
    patch,
  });

  applyEquipmentRate(context, actor, record, {
    hourlyRate: changes.hourlyRate ?? record.hourlyRate,
    priceEarlierWork,
  });
  if ("status" in changes)
    changes.outOfServiceAt = getOutOfServiceAt(changes.status, clock.now());
  updateEquipment(db, actor.orgId, id, changes);
  return { ...findEquipment(db, actor.orgId, id), superseded };
}
