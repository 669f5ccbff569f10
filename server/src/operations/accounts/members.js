import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import {
  assertPermission,
  BENEFIT_FIELD_NAMES,
  canSignOutMember,
  getEditableMemberFields,
} from "@townkeep/domain/permissions.js";
import pick from "lodash/pick.js";

import { findAccountByEmail } from "../../queries/accounts/accounts.js";
import {
  findMember,
  findMemberByEmail,
  hasOtherActiveAdmin,
  insertMember,
  updateMember,
} from "../../queries/accounts/members.js";
import { endSessions } from "./accounts.js";
import { revokeCode } from "./oneTimeCodes.js";
import { applyMemberRate } from "../costs/rates.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";

export function assertNotLastAdmin({ db }, member) {
  const isActiveAdmin =
    member.role === "admin" && member.active && member.hasLogin;
  if (isActiveAdmin && !hasOtherActiveAdmin(db, member.orgId, member.id))
    throw new ApiError("last_admin");
}

export function assertEmailUnused({ db }, orgId, email) {
  const owner = email && findMemberByEmail(db, orgId, email);
  if (owner)
    throw createFieldError(
      "email",
      `${owner.name} already has this e-mail address.`,
      "taken",
    );
}

/** Rejects a change to a field that the role may not set, and drops such fields when unchanged. */
function restrictToEditableFields(
  actor,
  member,
  { updatedAt, expected, ...values },
) {
  const editableFields = getEditableMemberFields(actor, member);
  const isForbidden = (fieldName) =>
    !editableFields.includes(fieldName) &&
    values[fieldName] !== member[fieldName];
  if (Object.keys(values).some(isForbidden)) throw new ApiError("forbidden");
  return { ...pick(values, editableFields), updatedAt, expected };
}

function cancelInvite(context, member) {
  if (member.hasLogin) return;
  revokeCode(context, "invite", member.id);
  updateMember(context.db, member.orgId, member.id, {
    invitedAt: null,
    inviteStatus: null,
  });
}

function changeEmail(context, actor, member, email) {
  if (member.hasLogin) {
    const message =
      actor.id === member.id
        ? "Change the address that you sign in with under Settings."
        : `${member.name} signs in with this address, so only they can change it, under Settings.`;
    throw createFieldError("email", message, "forbidden");
  }
  assertEmailUnused(context, member.orgId, email);
  cancelInvite(context, member);
}

function endMemberSessions(context, member) {
  if (member.hasLogin)
    endSessions(context, findAccountByEmail(context.db, member.email).id);
}

export function signOutMember(context, actor, id) {
  const member = requireRecord(findMember(context.db, actor.orgId, id));
  if (!canSignOutMember(actor, member)) throw new ApiError("forbidden");
  endMemberSessions(context, member);
  recordAudit(context, actor, {
    recordType: "member",
    recordId: id,
    action: "sign_out",
  });
}

export function createMember(context, actor, input) {
  const { db, clock } = context;
  const setsBenefits = BENEFIT_FIELD_NAMES.some(
    (name) => typeof input[name] === "number",
  );
  if (input.role !== "field" || input.hourlyRate !== 0 || setsBenefits)
    assertPermission(actor, "administerStaff");
  return createOnce(context, actor, {
    recordType: "member",
    id: input.id,
    create(id) {
      assertEmailUnused(context, actor.orgId, input.email);
      const now = clock.now();
      insertMember(db, actor.orgId, {
        ...input,
        id,
        createdAt: now,
        updatedAt: now,
      });
    },
    find: (id) => findMember(db, actor.orgId, id),
  });
}

export function patchMember(
  context,
  actor,
  id,
  { priceEarlierWork, ...requestedPatch },
) {
  const { db } = context;
  const record = requireRecord(findMember(db, actor.orgId, id));
  const patch = restrictToEditableFields(actor, record, requestedPatch);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "member",
    record,
    patch,
  });

  if ("role" in changes || "active" in changes)
    assertNotLastAdmin(context, record);
  if (changes.active === false) {
    cancelInvite(context, record);
    endMemberSessions(context, record);
  }
  if ("email" in changes) changeEmail(context, actor, record, changes.email);
  applyMemberRate(context, actor, record, {
    hourlyRate: changes.hourlyRate ?? record.hourlyRate,
    priceEarlierWork,
  });
  updateMember(db, actor.orgId, id, changes);
  return { ...findMember(db, actor.orgId, id), superseded };
}
