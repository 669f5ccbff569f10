import { createFieldError, requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import {
  workOrderLocationSchema,
  patchWorkOrderSchema,
} from "@townkeep/domain/schemas/workOrders.js";
import difference from "lodash/difference.js";

import { findAsset } from "../../queries/assets/assets.js";
import { listAllChecklistItems } from "../../queries/workOrders/checklistItems.js";
import { findMember } from "../../queries/accounts/members.js";
import { recordUnassignment } from "../../queries/workOrders/unassignments.js";
import {
  findWorkOrder,
  insertWorkOrder,
  updateWorkOrder,
} from "../../queries/workOrders/workOrders.js";
import { replaceChecklist } from "./checklists.js";
import { notifyWorkOrderChange } from "../notifications.js";
import { applyWorkTypeCategory, buildTarget } from "../planning/orderTypes.js";
import { assertProjectExists } from "../costs/projects.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { requireWorkOrder } from "./workOrderAccess.js";

export function assertAssignable(
  { db },
  orgId,
  memberIds,
  fieldName = "assigneeIds",
) {
  for (const memberId of memberIds) {
    const member = requireRecord(findMember(db, orgId, memberId));
    if (!member.active)
      throw createFieldError(
        fieldName,
        `${member.name} is deactivated and cannot be assigned.`,
      );
  }
}

/** An `isAutomatic` order is nobody's own act, so its creator is notified like any assignee. */
export function createWorkOrder(
  context,
  actor,
  { checklist, ...input },
  { isAutomatic = false } = {},
) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    parseInput(workOrderLocationSchema, input);
    if (input.assetId) requireRecord(findAsset(db, orgId, input.assetId));
    assertProjectExists(context, orgId, input.projectId);
    assertAssignable(context, orgId, input.assigneeIds);
    const now = clock.now();
    const reportedAt = input.reportedAt ?? now;
    const target = buildTarget(context, orgId, { ...input, reportedAt });
    const after = insertWorkOrder(db, orgId, {
      dueDate: target.targetDate,
      ...input,
      ...target,
      reportedAt,
      id,
      status: "open",
      createdBy: actor.id,
      createdAt: input.createdAt ?? now,
      updatedAt: now,
    });
    if (checklist.length > 0) replaceChecklist(context, orgId, id, checklist);
    notifyWorkOrderChange(context, {
      actorId: isAutomatic ? null : actor.id,
      before: { ...after, assigneeIds: [] },
      after,
    });
  }

  return createOnce(context, actor, {
    recordType: "workOrder",
    id: input.id,
    create,
    find: (id) => findWorkOrder(db, orgId, id),
  });
}

export function patchWorkOrder(context, actor, id, patch) {
  const { db, clock } = context;
  const { orgId } = actor;
  const before = requireWorkOrder(context, actor, id);
  const record = {
    ...before,
    checklist: listAllChecklistItems(db, orgId, id).map((item) => item.text),
  };
  const merged = mergePatch(context, actor, {
    recordType: "workOrder",
    record,
    patch: applyWorkTypeCategory(context, before, patch),
    workOrderId: id,
  });
  const { checklist, ...changes } = merged.changes;
  // Additions can take a list past its limit.
  parseInput(patchWorkOrderSchema, {
    checklist,
    assigneeIds: changes.assigneeIds,
  });

  if (["lat", "lng", "address"].some((fieldName) => fieldName in changes))
    parseInput(workOrderLocationSchema, { ...before, ...changes });
  if (changes.assetId) requireRecord(findAsset(db, orgId, changes.assetId));
  assertProjectExists(context, orgId, changes.projectId);
  if ("workTypeId" in changes)
    Object.assign(
      changes,
      buildTarget(context, orgId, { ...before, ...changes }),
    );
  if (changes.assigneeIds) {
    assertAssignable(
      context,
      orgId,
      difference(changes.assigneeIds, before.assigneeIds),
    );
    for (const memberId of difference(
      before.assigneeIds,
      changes.assigneeIds,
    )) {
      recordUnassignment(db, orgId, id, memberId, clock.now());
    }
  }
  if (checklist)
    replaceChecklist(context, orgId, id, checklist, patch.checklistEdits);

  const after = updateWorkOrder(db, orgId, id, changes);
  notifyWorkOrderChange(context, { actorId: actor.id, before, after });
  return { ...after, superseded: merged.superseded };
}
