import { ApiError } from "@townkeep/domain/errors.js";
import { registerSchema } from "@townkeep/domain/schemas/accounts.js";
import { emailSchema } from "@townkeep/domain/schemas/fields.js";
import {
  getDurationMs,
  HOUR_MS,
  MINUTE_MS,
} from "@townkeep/domain/timeSpans.js";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";

import { findAccountByEmail } from "../queries/accounts/accounts.js";

const PASSWORD_WINDOW_MS = 15 * MINUTE_MS;

const getAddressKey = (req) => ipKeyGenerator(req.ip);
const getEmailKey = (req) => emailSchema.safeParse(req.body?.email).data ?? "";

/** An express-rate-limit middleware that fails with `rate_limited` and `message`. */
export function createRateLimit({ message, ...options }) {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: getAddressKey,
    handler: (req, res, next) =>
      next(new ApiError("rate_limited", { message })),
    ...options,
  });
}

function limitPasswordFailures(
  limit,
  { nextStep = "Try again later.", ...options },
) {
  return createRateLimit({
    windowMs: PASSWORD_WINDOW_MS,
    limit,
    ...options,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (req, res) => !res.locals.isWrongPassword,
    message: `The limit of ${limit} failed attempts in 15 minutes was reached. ${nextStep}`,
  });
}

/** A new password restarts its account's count, and exempts it from the address's limit for one window. */
export function limitFailedSignIns({ db, clock }) {
  const getPasswordChangedAt = (req) =>
    findAccountByEmail(db, getEmailKey(req))?.passwordChangedAt ?? "";

  function hasNewPassword(req) {
    const start = getPasswordChangedAt(req);
    if (!start) return false;
    const ageMs = getDurationMs({ start, end: clock.now() });
    return ageMs >= 0 && ageMs < PASSWORD_WINDOW_MS;
  }

  const nextStep = "Try again later, or reset your password.";
  return [
    limitPasswordFailures(100, { nextStep, skip: hasNewPassword }),
    limitPasswordFailures(10, {
      nextStep,
      keyGenerator: (req) =>
        `${getAddressKey(req)} ${getEmailKey(req)} ${getPasswordChangedAt(req)}`,
    }),
  ];
}

export function limitFailedPasswordChanges() {
  return limitPasswordFailures(10, {
    keyGenerator: (req) => req.session.accountId,
  });
}

export function limitSignUps() {
  return createRateLimit({
    windowMs: HOUR_MS,
    limit: 20,
    // Invalid input creates no account and reveals none.
    skip: (req) => !registerSchema.safeParse(req.body).success,
    message:
      "The limit of 20 sign-ups an hour from this address was reached. Try again later.",
  });
}

/** Past the limit the response is the usual 202, so that it reveals nothing about the account. */
export function limitResetMails() {
  return createRateLimit({
    windowMs: HOUR_MS,
    limit: 5,
    standardHeaders: false,
    keyGenerator: getEmailKey,
    skip: (req) => !getEmailKey(req),
    handler: (req, res) => res.status(202).json({}),
  });
}

export function limitInvites() {
  return createRateLimit({
    windowMs: HOUR_MS,
    limit: 200,
    keyGenerator: (req) => req.member.orgId,
    message: "The limit of 200 invites an hour was reached. Try again later.",
  });
}

export function limitEmailChanges() {
  return createRateLimit({
    windowMs: HOUR_MS,
    limit: 10,
    keyGenerator: (req) => req.session.accountId,
    skipFailedRequests: true,
    message:
      "The limit of 10 address changes an hour was reached. Try again later.",
  });
}
