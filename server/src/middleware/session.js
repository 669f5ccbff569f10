import { ApiError } from "@townkeep/domain/errors.js";
import {
  DAY_MS,
  getDurationMs,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";

import { findMemberByAccount } from "../queries/members.js";
import { findSession, recordSessionUse } from "../queries/sessions.js";
import { hashSecret } from "../utils/secrets.js";

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Recording every request would turn each read into a disk write.
const LAST_USE_RESOLUTION_MS = 5 * MINUTE_MS;

/** Sets `req.session` from the bearer token, and `req.member` if the account has an active one. */
export function requireSession({ db, clock, log, runTransaction }) {
  return (req, res, next) => {
    const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = token && findSession(db, hashSecret(token));
    if (!session) throw new ApiError("unauthenticated");

    const now = clock.now();
    const idleMs = getDurationMs({ start: session.lastUsedAt, end: now });
    if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw new ApiError("unauthenticated");

    const member = findMemberByAccount(db, session.accountId);
    if (member && !member.active) throw new ApiError("inactive");

    if (idleMs > LAST_USE_RESOLUTION_MS) {
      // Not awaited, so that a read never waits behind an import.
      runTransaction(() => recordSessionUse(db, session, now)).catch((error) =>
        log.error({ err: error }, "Recording session use failed"),
      );
    }
    req.session = session;
    req.member = member;
    next();
  };
}

export function requireMembership(req, res, next) {
  if (!req.member) throw new ApiError("no_membership");
  next();
}
