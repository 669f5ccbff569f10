import {
  calculateLaborCents,
  calculateMaterialsCents,
} from "@townkeep/domain/costing.js";
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { assertWithinAmountLimit } from "@townkeep/domain/money.js";
import { canLogTimeFor } from "@townkeep/domain/permissions.js";
import difference from "lodash/difference.js";
import intersection from "lodash/intersection.js";
import isEmpty from "lodash/isEmpty.js";
import omit from "lodash/omit.js";
import union from "lodash/union.js";

import {
  deleteLogEntryRow,
  findLogEntry,
  hasLogEntry,
  insertLogEntry,
  updateLogEntry,
} from "../../queries/workLog/logEntries.js";
import {
  addEntryMaterials,
  removeEntryMaterials,
} from "../../queries/stock/materials.js";
import { findMember } from "../../queries/accounts/members.js";
import { findOrganization } from "../../queries/accounts/organizations.js";
import { getRateAt } from "../../queries/costs/rateHistory.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { linkOwnUploads } from "../media.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";
import { startIfOpen } from "../workOrders/statusChanges.js";
import { priceMaterials } from "../stock/priceMaterials.js";
import { guardWorkWrite, requireCorrectionAccess } from "./workGuard.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";
import {
  addToOrderCost,
  assertValidSpan,
  deleteWorkRecord,
  finishCorrection,
} from "./workRecords.js";

const recordType = "logEntry";

/** Checks that `actor` may log for the entry's member, and returns that member's rate at `savedAt`. */
function resolveHourlyRate(context, actor, entry) {
  const { db, clock } = context;
  const { workOrderId, memberId, start, savedAt } = entry;
  const workOrder = requireWorkOrder(
    context,
    actor,
    workOrderId,
    clampSavedAt(start, clock),
  );
  const member = requireRecord(findMember(db, actor.orgId, memberId));
  if (!canLogTimeFor(actor, workOrder, memberId)) {
    throw new ApiError("forbidden", {
      message: "You can log time only for people assigned to this work order.",
    });
  }
  return getRateAt(db, actor.orgId, member, savedAt);
}

function calculateCosts(entry) {
  const laborCents = calculateLaborCents(entry);
  const materialsCents = calculateMaterialsCents(entry.materials);
  // Labor is left out: it is far below the limit, and including it would reveal a colleague's rate.
  assertWithinAmountLimit(materialsCents);
  return { laborCents, materialsCents };
}

function assertCompletedOrderHasEntry({ db }, orgId, workOrderId) {
  if (
    findWorkOrder(db, orgId, workOrderId).status === "completed" &&
    !hasLogEntry(db, orgId, workOrderId)
  ) {
    throw new ApiError("needs_log_entry", {
      message:
        "A completed work order needs at least one log entry. Reopen it first.",
    });
  }
}

function isOnlyAddingPhotos(
  before,
  { photoKeys = before.photoKeys, ...otherChanges },
) {
  return (
    isEmpty(omit(otherChanges, "updatedAt")) &&
    difference(before.photoKeys, photoKeys).length === 0
  );
}

function correctLogEntry(context, actor, before, patch) {
  const { db, clock } = context;
  const { workOrderId } = before;
  const editedAt = patch.updatedAt;
  requireCorrectionAccess(context, actor, before, editedAt);
  const materialsPatch = patch.materials && {
    materials: priceMaterials(db, actor.orgId, patch.materials, before),
  };
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: before,
    patch: { ...patch, ...materialsPatch },
    workOrderId,
  });
  if (isEmpty(changes)) return superseded;

  const after = { ...before, ...changes };
  assertValidSpan(after);
  if (!isOnlyAddingPhotos(before, changes))
    after.unbilled = guardWorkWrite(context, actor, {
      before,
      after,
      editedAt,
    }).unbilled;
  if (changes.memberId || changes.workOrderId) {
    const hourlyRate = resolveHourlyRate(context, actor, after);
    if (changes.memberId) after.hourlyRate = hourlyRate;
  }
  if (changes.photoKeys)
    linkOwnUploads(context, actor, before, changes.photoKeys);
  if (changes.materials || changes.start) {
    removeEntryMaterials(db, actor.orgId, before.id);
    addEntryMaterials(db, actor.orgId, after);
  }

  updateLogEntry(db, actor.orgId, before.id, {
    ...changes,
    hourlyRate: after.hourlyRate,
    unbilled: after.unbilled,
    ...calculateCosts(after),
  });
  finishCorrection(context, actor, recordType, before, after);
  assertCompletedOrderHasEntry(context, actor.orgId, workOrderId);
  startIfOpen(context, actor, after.workOrderId, clock.now());
  return superseded;
}

// Adding and removing are set operations, so they need no field time and lose to no other edit.
function changePhotos(
  context,
  actor,
  entry,
  { addPhotoKeys = [], removePhotoKeys = [], updatedAt },
) {
  const isRemoving = intersection(entry.photoKeys, removePhotoKeys).length > 0;
  if (isRemoving) {
    guardWorkWrite(context, actor, {
      before: entry,
      after: entry,
      editedAt: updatedAt,
    });
  } else if (entry.createdBy !== actor.id) {
    requireCorrectionAccess(context, actor, entry, updatedAt);
  }
  const photoKeys = union(
    difference(entry.photoKeys, removePhotoKeys),
    addPhotoKeys,
  );
  if (!isRemoving && photoKeys.length === entry.photoKeys.length) return;

  linkOwnUploads(context, actor, entry, photoKeys);
  updateLogEntry(context.db, actor.orgId, entry.id, {
    photoKeys,
    updatedAt: context.clock.now(),
  });
  recordAudit(context, actor, {
    recordType,
    recordId: entry.id,
    workOrderId: entry.workOrderId,
    action: "update",
    before: { photoKeys: entry.photoKeys },
    after: { photoKeys },
  });
}

export function createLogEntry(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    const now = clock.now();
    const entry = {
      ...input,
      id,
      memberId: input.memberId ?? actor.id,
      savedAt: clampSavedAt(input.savedAt, clock),
      overtimeMultiplier: findOrganization(db, orgId).overtimeMultiplier,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    };
    entry.unbilled = guardWorkWrite(context, actor, { after: entry }).unbilled;
    entry.hourlyRate = resolveHourlyRate(context, actor, entry);
    entry.materials = priceMaterials(db, orgId, input.materials, {
      savedAt: entry.savedAt,
    });

    linkOwnUploads(context, actor, { id, photoKeys: [] }, entry.photoKeys);
    insertLogEntry(db, orgId, { ...entry, ...calculateCosts(entry) });
    addEntryMaterials(db, orgId, entry);
    addToOrderCost(context, actor, entry);
    startIfOpen(context, actor, entry.workOrderId, entry.savedAt);
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findLogEntry(db, orgId, id),
  });
}

export function patchLogEntry(
  context,
  actor,
  id,
  { addPhotoKeys, removePhotoKeys, ...patch },
) {
  const requireEntry = () =>
    requireRecord(findLogEntry(context.db, actor.orgId, id));
  const hasFieldEdits = !isEmpty(omit(patch, "updatedAt"));

  const superseded = hasFieldEdits
    ? correctLogEntry(context, actor, requireEntry(), patch)
    : [];
  changePhotos(context, actor, requireEntry(), {
    addPhotoKeys,
    removePhotoKeys,
    updatedAt: patch.updatedAt,
  });
  return { ...requireEntry(), superseded };
}

export function deleteLogEntry(context, actor, id, deletedAt) {
  const entry = deleteWorkRecord(context, actor, {
    recordType,
    id,
    deletedAt,
    findRow: findLogEntry,
    deleteRow: deleteLogEntryRow,
  });
  if (!entry) return;
  removeEntryMaterials(context.db, actor.orgId, id);
  assertCompletedOrderHasEntry(context, actor.orgId, entry.workOrderId);
}
