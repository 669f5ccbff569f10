/** Work orders that field workers start themselves, perhaps on a device that has long been offline. */
import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import {
  createFieldJobSchema,
  fieldJobOriginSchema,
} from "@townkeep/domain/schemas/fieldJobs.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import compact from "lodash/compact.js";
import partition from "lodash/partition.js";
import union from "lodash/union.js";

import { findAsset } from "../queries/assets.js";
import { insertChecklistItem } from "../queries/checklistItems.js";
import {
  allowsFieldJobAt,
  isChecklistItemIdTaken,
} from "../queries/fieldJobs.js";
import { findMember } from "../queries/members.js";
import { findRecordId } from "../queries/recordIds.js";
import { recordUnassignment } from "../queries/unassignments.js";
import { findWorkType } from "../queries/workTypes.js";
import { clampSavedAt } from "../utils/timestamps.js";
import { hasAssetAccess } from "./assetAccess.js";
import { applyWorkTypeDefaults } from "./orderTypes.js";
import { createWorkOrder } from "./workOrders.js";

function assertFieldJobAllowed(
  context,
  actor,
  { id, assetId, savedAt },
  startedAt,
) {
  const { db } = context;
  if (
    assetId &&
    findAsset(db, actor.orgId, assetId) &&
    hasAssetAccess(context, actor, savedAt)
  )
    return;
  const isReplay = id && findRecordId(db, id)?.createdBy === actor.id;
  if (isReplay || allowsFieldJobAt(db, actor.orgId, startedAt)) return;
  throw new ApiError("forbidden", {
    message:
      "Crews cannot start their own jobs. An administrator can allow it in the organization's settings.",
  });
}

/** A queued job must not be refused because its type or asset has been removed since. */
function omitRemovedReferences({ db }, orgId, body, { workTypeId, assetId }) {
  return {
    ...body,
    workTypeId: workTypeId && findWorkType(db, orgId, workTypeId)?.id,
    assetId: assetId && findAsset(db, orgId, assetId)?.id,
  };
}

function insertDeviceChecklist({ db }, orgId, workOrderId, checklistItems) {
  for (const [sortIndex, item] of checklistItems.entries()) {
    if (isChecklistItemIdTaken(db, item.id))
      throw createFieldError("checklistItems", undefined, "taken");
    insertChecklistItem(db, orgId, { ...item, workOrderId, sortIndex });
  }
}

/** Takes the unparsed request `body`. The order is assigned to `actor` too, and awaits review. */
export function createFieldJob(context, actor, body) {
  const { db, clock } = context;
  const { orgId } = actor;
  const origin = parseInput(fieldJobOriginSchema, body);
  const wasQueued = Boolean(origin.savedAt);
  const startedAt = clampSavedAt(origin.savedAt, clock);
  assertFieldJobAllowed(context, actor, origin, startedAt);

  const { checklistItems, ...input } = parseInput(
    createFieldJobSchema,
    applyWorkTypeDefaults(
      context,
      orgId,
      wasQueued ? omitRemovedReferences(context, orgId, body, origin) : body,
    ),
  );
  const members = union([actor.id], input.assigneeIds).map((id) =>
    findMember(db, orgId, id),
  );
  const [activeMembers, deactivatedMembers] = partition(
    wasQueued ? compact(members) : members.map(requireRecord),
    "active",
  );

  const result = createWorkOrder(context, actor, {
    ...input,
    checklist: checklistItems ? [] : input.checklist,
    assigneeIds: activeMembers.map(({ id }) => id),
    needsReview: true,
    reportedAt: startedAt,
    createdAt: startedAt,
  });
  if (result.created) {
    const workOrderId = result.record.id;
    insertDeviceChecklist(context, orgId, workOrderId, checklistItems ?? []);
    // They cannot be assigned, but as former assignees their hours are still accepted.
    for (const { id } of deactivatedMembers)
      recordUnassignment(db, orgId, workOrderId, id, clock.now());
  }
  return result;
}
