/** Codes in links. The subject of an invite is a member, and of a reset or an e-mail change an account. */
import { ApiError } from "@townkeep/domain/errors.js";
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";
import mapValues from "lodash/mapValues.js";

import { deleteQueuedCodeMail } from "../../queries/mailQueue.js";
import {
  deleteCodes,
  findCodeSubjectId,
  insertCode,
} from "../../queries/accounts/oneTimeCodes.js";
import { generateSecret, hashSecret } from "../../utils/secrets.js";

const CODE_BYTE_COUNT = 16;
const PURPOSES = {
  invite: { screenPath: "invite", lifetimeMs: 7 * DAY_MS },
  reset: { screenPath: "reset", lifetimeMs: HOUR_MS },
  email: { screenPath: "confirm-email", lifetimeMs: DAY_MS },
  setup: { screenPath: "create-account", lifetimeMs: 7 * DAY_MS },
};

/** When a code of each purpose expires if it is issued at `now`. */
export function getExpiryByPurpose(now) {
  return mapValues(PURPOSES, ({ lifetimeMs }) =>
    addMilliseconds(now, lifetimeMs),
  );
}

/**
 * Returns `{ code, link }`. The subject's earlier codes stay valid until revokeCode, because a
 * mail whose delivery seemed to fail may have arrived.
 */
export function issueCode({ db, clock, settings }, purpose, subjectId) {
  const { screenPath, lifetimeMs } = PURPOSES[purpose];
  const code = generateSecret(CODE_BYTE_COUNT);
  insertCode(db, {
    purpose,
    subjectId,
    codeHash: hashSecret(code),
    expiresAt: addMilliseconds(clock.now(), lifetimeMs),
  });
  return { code, link: `${settings.publicUrl}/app/${screenPath}?code=${code}` };
}

export function getCodeSubjectId({ db, clock }, purpose, code) {
  return findCodeSubjectId(
    db,
    purpose,
    hashSecret(code.toLowerCase()),
    clock.now(),
  );
}

export function requireCodeSubjectId(context, purpose, code) {
  const subjectId = getCodeSubjectId(context, purpose, code);
  if (!subjectId) throw new ApiError("bad_code");
  return subjectId;
}

/** Invalidates the subject's codes, and any queued mail that would issue another. */
export function revokeCode({ db }, purpose, subjectId) {
  deleteCodes(db, purpose, subjectId);
  deleteQueuedCodeMail(db, purpose, subjectId);
}
