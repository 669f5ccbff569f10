import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import {
  assertPermission,
  getEditableMemberFields,
} from "@townkeep/domain/permissions.js";
import pick from "lodash/pick.js";

import { findAccountByEmail, updateAccountEmail } from "../queries/accounts.js";
import {
  findMember,
  findMemberByEmail,
  hasOtherActiveAdmin,
  insertMember,
  updateMember,
} from "../queries/members.js";
import { assertEmailHasNoAccount } from "./accounts.js";
import { revokeCode } from "./oneTimeCodes.js";
import { applyMemberRate } from "./rates.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";

export function assertNotLastAdmin({ db }, member) {
  const isActiveAdmin =
    member.role === "admin" && member.active && member.hasLogin;
  if (isActiveAdmin && !hasOtherActiveAdmin(db, member.orgId, member.id))
    throw new ApiError("last_admin");
}

function assertEmailUnused({ db }, orgId, email) {
  const owner = email && findMemberByEmail(db, orgId, email);
  if (owner)
    throw createFieldError(
      "email",
      `${owner.name} already has this e-mail address.`,
      "taken",
    );
}

/** Rejects a change to a field that the role may not set, and drops such fields when unchanged. */
function restrictToEditableFields(actor, member, { updatedAt, ...values }) {
  const editableFields = getEditableMemberFields(actor, member);
  const isForbidden = (fieldName) =>
    !editableFields.includes(fieldName) &&
    values[fieldName] !== member[fieldName];
  if (Object.keys(values).some(isForbidden)) throw new ApiError("forbidden");
  return { ...pick(values, editableFields), updatedAt };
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
  assertEmailUnused(context, member.orgId, email);
  cancelInvite(context, member);
  if (!member.hasLogin) return;

  if (actor.id !== member.id) {
    throw createFieldError(
      "email",
      `${member.name} signs in with this address, so nobody else can change it.`,
      "forbidden",
    );
  }
  if (!email)
    throw createFieldError("email", "You need an e-mail address to sign in.");
  assertEmailHasNoAccount(context, email);
  revokeCode(context, "reset", findAccountByEmail(context.db, member.email).id);
  updateAccountEmail(context.db, member.email, email);
}

export function createMember(context, actor, input) {
  const { db, clock } = context;
  if (input.role !== "field" || input.hourlyRate !== 0)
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
  if (changes.active === false) cancelInvite(context, record);
  if ("email" in changes) changeEmail(context, actor, record, changes.email);
  applyMemberRate(context, actor, record, {
    hourlyRate: changes.hourlyRate ?? record.hourlyRate,
    priceEarlierWork,
  });
  updateMember(db, actor.orgId, id, changes);
  return { ...findMember(db, actor.orgId, id), superseded };
}
