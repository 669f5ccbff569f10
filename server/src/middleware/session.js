import { ApiError } from "@townkeep/domain/errors.js";
import { hasLostPermission } from "@townkeep/domain/permissions.js";
import {
  DAY_MS,
  getDurationMs,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import { runWithWriteCheck } from "../db/writeQueue.js";
import { findMemberByAccount } from "../queries/accounts/members.js";
import { findSession, recordSessionUse } from "../queries/accounts/sessions.js";
import { hashSecret } from "../utils/secrets.js";

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Recording every request would turn each read into a disk write.
const LAST_USE_RESOLUTION_MS = 5 * MINUTE_MS;

function authenticateToken({ db, clock }, tokenHash) {
  const session = findSession(db, tokenHash);
  if (!session) throw new ApiError("unauthenticated");

  const idleMs = getDurationMs({ start: session.lastUsedAt, end: clock.now() });
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new ApiError("unauthenticated");

  const member = findMemberByAccount(db, session.accountId);
  if (member && !member.active) throw new ApiError("inactive");
  if (session.revoked) throw new ApiError("unauthenticated");
  return { session, member, idleMs };
}

function assertRightsUnchanged(context, { session, member }) {
  const current = authenticateToken(context, session.tokenHash).member;
  if (!member) return;
  if (current?.id !== member.id) throw new ApiError("no_membership");
  if (hasLostPermission(member, current))
    throw new ApiError("forbidden", {
      message: "Your role changed before this was saved. Try again.",
    });
}

/**
 * Sets `req.session` from the bearer token, and `req.member` if the account has an active one.
 * Each write of the request checks both again inside its transaction.
 */
export function requireSession(context) {
  const { db, clock, log, runTransaction } = context;
  return (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (!token) throw new ApiError("unauthenticated");
    const { session, member, idleMs } = authenticateToken(
      context,
      hashSecret(token),
    );

    if (idleMs > LAST_USE_RESOLUTION_MS) {
      // Not awaited, so that a read never waits behind an import.
      runTransaction(() => recordSessionUse(db, session, clock.now())).catch(
        (error) => log.error({ err: error }, "Recording session use failed"),
      );
    }
    req.session = session;
    req.member = member;
    runWithWriteCheck(() => assertRightsUnchanged(context, req), next);
  };
}

export function requireMembership(req, res, next) {
  if (!req.member) throw new ApiError("no_membership");
  next();
}
