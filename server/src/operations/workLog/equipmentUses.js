import { calculateEquipmentCents } from "@townkeep/domain/costing.js";
import { requireRecord } from "@townkeep/domain/errors.js";
import isEmpty from "lodash/isEmpty.js";
import omit from "lodash/omit.js";

import { findEquipment } from "../../queries/equipment.js";
import {
  deleteEquipmentUseRow,
  findEquipmentUse,
  insertEquipmentUse,
  updateEquipmentUse,
} from "../../queries/workLog/equipmentUses.js";
import { findMember } from "../../queries/accounts/members.js";
import { listOverlappingSpans } from "../../queries/workLog/overlaps.js";
import { getRateAt } from "../../queries/costs/rateHistory.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { guardWorkWrite, requireCorrectionAccess } from "./workGuard.js";
import {
  addToOrderCost,
  assertValidSpan,
  deleteWorkRecord,
  finishCorrection,
} from "./workRecords.js";

const recordType = "equipmentUse";

/** The rate of the use's item at `savedAt`. */
function resolveHourlyRate(db, orgId, { equipmentId, savedAt }) {
  return getRateAt(db, orgId, findEquipment(db, orgId, equipmentId), savedAt);
}

function assertOperatorExists(db, orgId, { operatorId }) {
  if (operatorId) requireRecord(findMember(db, orgId, operatorId));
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
    use.unbilled = guardWorkWrite(context, actor, { after: use }).unbilled;
    assertOperatorExists(db, orgId, use);
    use.hourlyRate = resolveHourlyRate(db, orgId, use);
    insertEquipmentUse(db, orgId, {
      ...use,
      costCents: calculateEquipmentCents(use),
    });
    addToOrderCost(context, actor, use);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findUseWithOverlaps(db, orgId, id),
  });
}

export function patchEquipmentUse(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const before = requireRecord(findEquipmentUse(db, orgId, id));
  const editedAt = patch.updatedAt;
  requireCorrectionAccess(context, actor, before, editedAt);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: before,
    patch,
    workOrderId: before.workOrderId,
  });

  assertOperatorExists(db, orgId, changes);
  // The operator is no part of the cost, so it can still be named once the use is invoiced.
  if (isEmpty(omit(changes, ["operatorId", "updatedAt"]))) {
    updateEquipmentUse(db, orgId, id, changes);
  } else {
    const after = { ...before, ...changes };
    assertValidSpan(after);
    const { unbilled } = guardWorkWrite(context, actor, {
      before,
      after,
      editedAt,
    });
    if (changes.equipmentId)
      after.hourlyRate = resolveHourlyRate(db, orgId, after);
    const costCents = calculateEquipmentCents(after);
    updateEquipmentUse(db, orgId, id, {
      ...changes,
      hourlyRate: after.hourlyRate,
      costCents,
      unbilled,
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
