/** Invite and reset codes. The subject of an invite is a member, and of a reset an account. */
import { ApiError } from "@townkeep/domain/errors.js";
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
} from "@townkeep/domain/timeSpans.js";

import { deleteQueuedCodeMail } from "../queries/mailQueue.js";
import {
  deleteCode,
  findCodeSubjectId,
  replaceCode,
} from "../queries/oneTimeCodes.js";
import { generateSecret, hashSecret } from "../utils/secrets.js";

const CODE_BYTE_COUNT = 16;
const LIFETIME_MS_BY_PURPOSE = { invite: 7 * DAY_MS, reset: HOUR_MS };

/** Replaces the subject's previous code and returns `{ code, link }`. */
export function issueCode({ db, clock, settings }, purpose, subjectId) {
  const code = generateSecret(CODE_BYTE_COUNT);
  const expiresAt = addMilliseconds(
    clock.now(),
    LIFETIME_MS_BY_PURPOSE[purpose],
  );
  replaceCode(db, {
    purpose,
    subjectId,
    codeHash: hashSecret(code),
    expiresAt,
  });
  return { code, link: `${settings.publicUrl}/app/${purpose}?code=${code}` };
}

export function requireCodeSubjectId({ db, clock }, purpose, code) {
  const subjectId = findCodeSubjectId(
    db,
    purpose,
    hashSecret(code.toLowerCase()),
    clock.now(),
  );
  if (!subjectId) throw new ApiError("bad_code");
  return subjectId;
}

/** Invalidates the subject's code, and any queued mail that would issue another. */
export function revokeCode({ db }, purpose, subjectId) {
  deleteCode(db, purpose, subjectId);
  deleteQueuedCodeMail(db, purpose, subjectId);
}
