/** A member's sign-in address changes only once a code mailed to the new one comes back. */
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";

import {
  composeEmailChangedMail,
  composeEmailConfirmationMail,
} from "../../mail/messages.js";
import {
  applyPendingEmail,
  findAccount,
  updatePendingEmail,
} from "../../queries/accounts/accounts.js";
import {
  findMemberByAccount,
  updateMember,
} from "../../queries/accounts/members.js";
import { assertEmailHasNoAccount } from "./accounts.js";
import { enqueueMail, MAIL_PRIORITIES } from "../mail.js";
import { assertEmailUnused } from "./members.js";
import { requireCodeSubjectId, revokeCode } from "./oneTimeCodes.js";
import { mergePatch } from "../shared/mergePatch.js";

/** Whether `email` has an account in another organization is told only to whoever confirms it. */
export function requestEmailChange(context, member, { accountId, email }) {
  if (email === member.email)
    throw createFieldError("email", "That is already your address.");
  assertEmailUnused(context, member.orgId, email);

  revokeCode(context, "email", accountId);
  updatePendingEmail(context.db, accountId, email);
  enqueueMail(context, {
    ...composeEmailConfirmationMail(member),
    recipient: email,
    priority: MAIL_PRIORITIES.account,
    codePurpose: "email",
    codeSubjectId: accountId,
  });
}

/** Returns `{ accountId, member, email }` for the change that `code` confirms. */
export function requireEmailChange(context, code) {
  const accountId = requireCodeSubjectId(context, "email", code);
  const member = findMemberByAccount(context.db, accountId);
  if (!member?.active) throw new ApiError("bad_code");
  return {
    accountId,
    member,
    email: findAccount(context.db, accountId).pendingEmail,
  };
}

export function confirmEmailChange(context, code) {
  const { db } = context;
  const { accountId, member, email } = requireEmailChange(context, code);
  assertEmailUnused(context, member.orgId, email);
  assertEmailHasNoAccount(context, email);

  const { changes } = mergePatch(context, member, {
    recordType: "member",
    record: member,
    patch: { email },
  });
  updateMember(db, member.orgId, member.id, { ...changes, email });
  applyPendingEmail(db, accountId);
  revokeCode(context, "email", accountId);
  revokeCode(context, "reset", accountId);
  enqueueMail(context, {
    ...composeEmailChangedMail({ member, email }),
    recipient: member.email,
  });
}
