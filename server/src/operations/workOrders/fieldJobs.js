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
import min from "lodash/min.js";
import partition from "lodash/partition.js";
import union from "lodash/union.js";

import { findAsset } from "../../queries/assets/assets.js";
import { insertChecklistItem } from "../../queries/workOrders/checklistItems.js";
import {
  allowsFieldJobAt,
  isChecklistItemIdTaken,
} from "../../queries/workOrders/fieldJobs.js";
import { findMember } from "../../queries/accounts/members.js";
import { findRecordId } from "../../queries/recordIds.js";
import { recordUnassignment } from "../../queries/workOrders/unassignments.js";
import { findWorkType } from "../../queries/planning/workTypes.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { assertCanUseAssets } from "../assets/assetAccess.js";
import { applyWorkTypeDefaults } from "../planning/orderTypes.js";
import { createWorkOrder } from "./workOrders.js";

/** A device that was offline is judged by the settings that it knew. */
function assertFieldJobAllowed(context, actor, origin) {
  const { db, clock } = context;
  const { id, assetId, savedAt, settingsUpdatedAt } = origin;
  const isReplay = id && findRecordId(db, id)?.createdBy === actor.id;
  if (isReplay) return;

  const asOf = min([savedAt, settingsUpdatedAt]);
  // An order shows its asset to the assignees, so naming one takes the right to use assets.
  if (assetId && findAsset(db, actor.orgId, assetId)) {
    assertCanUseAssets(context, actor, asOf);
    return;
  }
  if (allowsFieldJobAt(db, actor.orgId, clampSavedAt(asOf, clock))) return;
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
  assertFieldJobAllowed(context, actor, origin);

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
