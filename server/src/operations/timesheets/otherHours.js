import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { hasPermission } from "@townkeep/domain/permissions.js";
import isEmpty from "lodash/isEmpty.js";

import { findMember } from "../../queries/accounts/members.js";
import {
  deleteOtherHoursRow,
  findOtherHours,
  insertOtherHours,
  updateOtherHours,
} from "../../queries/timesheets/otherHours.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";
import { guardWorkWrite } from "../workLog/workGuard.js";

const recordType = "otherHours";

function canAccessHours(actor, { memberId }) {
  return memberId === actor.id || hasPermission(actor, "manageTimesheets");
}

function assertCanEnterHours({ db }, actor, record) {
  requireRecord(findMember(db, actor.orgId, record.memberId));
  if (!canAccessHours(actor, record))
    throw new ApiError("forbidden", {
      message: "You can enter only your own hours.",
    });
}

function findVisibleHours({ db }, actor, id) {
  const record = findOtherHours(db, actor.orgId, id);
  return record && canAccessHours(actor, record) ? record : undefined;
}

export function requireOtherHours(context, actor, id) {
  return requireRecord(findVisibleHours(context, actor, id));
}

export function createOtherHours(
  context,
  actor,
  { id: requestedId, ...fields },
) {
  function create(id) {
    const now = context.clock.now();
    const after = { ...fields, memberId: fields.memberId ?? actor.id };
    assertCanEnterHours(context, actor, after);
    guardWorkWrite(context, actor, { after });
    insertOtherHours(context.db, actor.orgId, {
      ...after,
      id,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    });
    recordAudit(context, actor, {
      recordType,
      recordId: id,
      action: "create",
      after,
    });
  }

  return createOnce(context, actor, {
    recordType,
    id: requestedId,
    create,
    find: (id) => findVisibleHours(context, actor, id),
  });
}

export function patchOtherHours(context, actor, id, patch) {
  const before = requireOtherHours(context, actor, id);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: before,
    patch,
  });
  if (!isEmpty(changes)) {
    const after = { ...before, ...changes };
    assertCanEnterHours(context, actor, after);
    guardWorkWrite(context, actor, {
      before,
      after,
      editedAt: patch.updatedAt,
    });
    updateOtherHours(context.db, actor.orgId, id, changes);
  }
  return { ...requireOtherHours(context, actor, id), superseded };
}

export function deleteOtherHours(context, actor, id, deletedAt) {
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findOtherHours(context.db, actor.orgId, id),
    remove() {
      const before = requireOtherHours(context, actor, id);
      guardWorkWrite(context, actor, { before, editedAt: deletedAt });
      deleteOtherHoursRow(context.db, actor.orgId, id);
    },
  });
}
