import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";

import { composeInviteMail } from "../../mail/messages.js";
import { findAccountByEmail } from "../../queries/accounts/accounts.js";
import {
  findInvitedMember,
  findMember,
  findMemberByAccount,
  updateMember,
} from "../../queries/accounts/members.js";
import {
  findOrganization,
  hasOtherStaffOrWork,
} from "../../queries/accounts/organizations.js";
import { createAccount, replacePassword, startSession } from "./accounts.js";
import { assertMailAvailable, enqueueMail, MAIL_PRIORITIES } from "../mail.js";
import { assertNotLastAdmin } from "./members.js";
import { requireCodeSubjectId, revokeCode } from "./oneTimeCodes.js";
import { recordAudit } from "../shared/recordAudit.js";

function requireInvitedMember(context, code) {
  const member = findInvitedMember(
    context.db,
    requireCodeSubjectId(context, "invite", code),
  );
  if (!member) throw new ApiError("bad_code");
  return member;
}

function leaveCurrentOrganization(context, accountId, isConfirmed) {
  const { db, clock } = context;
  const member = findMemberByAccount(db, accountId);
  if (!member) return;
  if (member.active && !isConfirmed) {
    const { name } = findOrganization(db, member.orgId);
    throw new ApiError("already_member", {
      message: `This account belongs to ${name}. Accepting means leaving it.`,
    });
  }
  if (hasOtherStaffOrWork(db, member.orgId, member.id))
    assertNotLastAdmin(context, member);

  updateMember(db, member.orgId, member.id, {
    accountId: null,
    active: false,
    updatedAt: clock.now(),
  });
  recordAudit(context, member, {
    recordType: "member",
    recordId: member.id,
    action: "update",
    before: { active: member.active, hasLogin: true },
    after: { active: false, hasLogin: false },
  });
}

export function inviteMember(context, actor, memberId) {
  const { db, clock } = context;
  const member = requireRecord(findMember(db, actor.orgId, memberId));
  if (member.hasLogin)
    throw new ApiError("already_member", {
      message: `${member.name} can already sign in.`,
    });
  if (!member.email)
    throw createFieldError("email", "Add an e-mail address before inviting.");
  if (!member.active)
    throw createFieldError(
      "active",
      "Make this person active before inviting.",
    );
  assertMailAvailable(context);

  revokeCode(context, "invite", memberId);
  enqueueMail(context, {
    ...composeInviteMail({
      member,
      inviter: actor,
      organization: findOrganization(db, actor.orgId),
    }),
    recipient: member.email,
    priority: MAIL_PRIORITIES.invite,
    codePurpose: "invite",
    codeSubjectId: memberId,
  });
  updateMember(db, actor.orgId, memberId, {
    invitedAt: clock.now(),
    inviteStatus: "queued",
  });
  return findMember(db, actor.orgId, memberId);
}

export function previewInvite(context, code) {
  const { name, email, orgId } = requireInvitedMember(context, code);
  return {
    name,
    email,
    organizationName: findOrganization(context.db, orgId).name,
  };
}

/** The code proves control of the mailbox, so it also replaces an existing account's password. */
export function acceptInvite(context, { code, passwordHash, leaveCurrent }) {
  const { db, clock } = context;
  const { id, orgId, name, email } = requireInvitedMember(context, code);
  const accountId =
    findAccountByEmail(db, email)?.id ??
    createAccount(context, { name, email, passwordHash });

  leaveCurrentOrganization(context, accountId, leaveCurrent);
  replacePassword(context, accountId, passwordHash);
  revokeCode(context, "invite", id);
  updateMember(db, orgId, id, {
    accountId,
    inviteStatus: null,
    updatedAt: clock.now(),
  });
  return startSession(context, accountId);
}
