import { randomUUID } from "node:crypto";

import { ApiError, createFieldError } from "@townkeep/domain/errors.js";

import { composeResetMail } from "../../mail/messages.js";
import {
  findAccount,
  findAccountByEmail,
  insertAccount,
  updateAccountPassword,
} from "../../queries/accounts/accounts.js";
import { findMemberByAccount } from "../../queries/accounts/members.js";
import { hasAnyOrganization } from "../../queries/accounts/organizations.js";
import {
  deleteAccountSessions,
  insertSession,
  recordSessionUse,
  revokeAccountSessions,
} from "../../queries/accounts/sessions.js";
import { generateSecret, hashSecret } from "../../utils/secrets.js";
import { enqueueMail, MAIL_PRIORITIES } from "../mail.js";
import {
  getCodeSubjectId,
  issueCode,
  requireCodeSubjectId,
  revokeCode,
} from "./oneTimeCodes.js";

const SETUP_SUBJECT_ID = "server";

export function isSignUpOpen({ db, settings }) {
  return settings.signUp === "open" || !hasAnyOrganization(db);
}

export function assertSignUpOpen(context) {
  if (!isSignUpOpen(context)) {
    throw new ApiError("forbidden", {
      message:
        "This server is by invite only. Ask your administrator for an invite.",
    });
  }
}

function isAwaitingFounder({ db, settings }) {
  return settings.signUp !== "open" && !hasAnyOrganization(db);
}

/** `isLocal` is the result of isLocalRequest. */
export function isSetupCodeRequired(context, isLocal) {
  return !isLocal && isAwaitingFounder(context);
}

/** Replaces the link that creates the first account. Returns null when none is needed. */
export function issueSetupLink(context) {
  if (!isAwaitingFounder(context)) return null;
  revokeCode(context, "setup", SETUP_SUBJECT_ID);
  return issueCode(context, "setup", SETUP_SUBJECT_ID).link;
}

function redeemSetupCode(context, code) {
  if (!code || !getCodeSubjectId(context, "setup", code)) {
    throw new ApiError("forbidden", {
      message:
        "The first account needs the one-time link that the server printed when it last started. If you have used it, sign in. Otherwise restart the server for a new one.",
    });
  }
  revokeCode(context, "setup", SETUP_SUBJECT_ID);
}

/** Returns `{ token, member }`; `member` is null for an account with no membership. */
export function startSession({ db, clock }, accountId) {
  const token = generateSecret();
  const session = {
    tokenHash: hashSecret(token),
    accountId,
    lastUsedAt: clock.now(),
  };
  insertSession(db, session);
  recordSessionUse(db, session, session.lastUsedAt);

  const member = findMemberByAccount(db, accountId) ?? null;
  if (member && !member.active) throw new ApiError("inactive");
  return { token, member };
}

/** `account` was read before its password was verified, so a reset may have replaced it since. */
export function signInVerifiedAccount(context, account) {
  if (findAccount(context.db, account.id).passwordHash !== account.passwordHash)
    throw new ApiError("bad_credentials");
  return startSession(context, account.id);
}

/** Returns the new account's id. */
export function createAccount({ db, clock }, { name, email, passwordHash }) {
  const id = randomUUID();
  insertAccount(db, { id, name, email, passwordHash, createdAt: clock.now() });
  return id;
}

export function assertEmailHasNoAccount({ db }, email) {
  if (findAccountByEmail(db, email)) {
    throw createFieldError(
      "email",
      "An account with this e-mail already exists.",
      "taken",
    );
  }
}

export function registerAccount(context, { code, isLocal, ...details }) {
  assertSignUpOpen(context);
  if (isAwaitingFounder(context) && (code || !isLocal))
    redeemSetupCode(context, code);
  assertEmailHasNoAccount(context, details.email);
  return startSession(context, createAccount(context, details));
}

/** Ends every session, and cancels an e-mail change that one of them may have started. */
export function endSessions(context, accountId) {
  revokeAccountSessions(context.db, accountId);
  revokeCode(context, "email", accountId);
}

/** Ends every session but `keptTokenHash`, and cancels any pending reset or e-mail change. */
export function replacePassword(
  context,
  accountId,
  passwordHash,
  keptTokenHash,
) {
  updateAccountPassword(
    context.db,
    accountId,
    passwordHash,
    context.clock.now(),
  );
  deleteAccountSessions(context.db, accountId, keptTokenHash);
  revokeCode(context, "reset", accountId);
  revokeCode(context, "email", accountId);
}

export function requestPasswordReset(context, email) {
  const account = findAccountByEmail(context.db, email);
  if (!account) return;
  revokeCode(context, "reset", account.id);
  enqueueMail(context, {
    ...composeResetMail(account),
    recipient: email,
    priority: MAIL_PRIORITIES.account,
    codePurpose: "reset",
    codeSubjectId: account.id,
  });
}

export function resetPassword(context, { code, passwordHash }) {
  replacePassword(
    context,
    requireCodeSubjectId(context, "reset", code),
    passwordHash,
  );
}
