import { calculateEquipmentCents } from "@townkeep/domain/costing.js";
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { assertNotInvoiced } from "@townkeep/domain/lifecycle.js";
import isEmpty from "lodash/isEmpty.js";

import { findEquipment } from "../queries/equipment.js";
import {
  deleteEquipmentUseRow,
  findEquipmentUse,
  insertEquipmentUse,
  updateEquipmentUse,
} from "../queries/equipmentUses.js";
import { listOverlappingSpans } from "../queries/overlaps.js";
import { getRateAt } from "../queries/rateHistory.js";
import { clampSavedAt } from "../utils/timestamps.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";
import {
  assertValidSpan,
  deleteWorkRecord,
  finishCorrection,
  getRecordedAt,
  refreshCostTotal,
  requireCorrectionAccess,
  requireOrderAcceptingWork,
} from "./workRecords.js";

const recordType = "equipmentUse";

/** Checks that the item was in service when `use` was recorded, and returns its rate at `savedAt`. */
function resolveHourlyRate(db, orgId, use) {
  const equipment = requireRecord(findEquipment(db, orgId, use.equipmentId));
  if (
    equipment.status === "out_of_service" &&
    getRecordedAt(use) >= equipment.outOfServiceAt
  ) {
    throw new ApiError("out_of_service", {
      message: `${equipment.name} is out of service.`,
    });
  }
  return getRateAt(db, orgId, equipment, use.savedAt);
}

function findUseWithOverlaps(db, orgId, id) {
  const use = findEquipmentUse(db, orgId, id);
  return (
    use && {
      ...use,
      overlaps: listOverlappingSpans(db, orgId, recordType, {
        ...use,
        excludeId: id,
      }),
    }
  );
}

export function createEquipmentUse(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    const now = clock.now();
    const savedAt = clampSavedAt(input.savedAt, clock);
    const use = {
      ...input,
      id,
      savedAt,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    };
    requireOrderAcceptingWork(context, actor, use);
    use.hourlyRate = resolveHourlyRate(db, orgId, use);
    insertEquipmentUse(db, orgId, {
      ...use,
      costCents: calculateEquipmentCents(use),
    });
    refreshCostTotal(context, orgId, use.workOrderId);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findUseWithOverlaps(db, orgId, id),
  });
}

export function patchEquipmentUse(context, actor, id, patch) {
  const { db, clock } = context;
  const { orgId } = actor;
  const before = requireRecord(findEquipmentUse(db, orgId, id));
  const workOrder = requireCorrectionAccess(
    context,
    actor,
    before,
    clampSavedAt(patch.updatedAt, clock),
  );
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: before,
    patch,
    workOrderId: workOrder.id,
  });

  if (!isEmpty(changes)) {
    assertNotInvoiced(workOrder);
    const after = { ...before, ...changes };
    assertValidSpan(after);
    if (changes.workOrderId) requireOrderAcceptingWork(context, actor, after);
    if (changes.equipmentId)
      after.hourlyRate = resolveHourlyRate(db, orgId, after);
    const costCents = calculateEquipmentCents(after);
    updateEquipmentUse(db, orgId, id, {
      ...changes,
      hourlyRate: after.hourlyRate,
      costCents,
    });
    finishCorrection(context, actor, recordType, before, after);
  }
  return { ...findUseWithOverlaps(db, orgId, id), superseded };
}

export function deleteEquipmentUse(context, actor, id, deletedAt) {
  deleteWorkRecord(context, actor, {
    recordType,
    id,
    deletedAt,
    findRow: findEquipmentUse,
    deleteRow: deleteEquipmentUseRow,
  });
}
