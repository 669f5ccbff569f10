/** What a paired app posts. `photos` are the `{ source, byteCount }` of its uploaded parts. */
import { randomUUID } from "node:crypto";

import { ApiError } from "@townkeep/domain/errors.js";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";

import {
  describeOmissions,
  listExcessNotices,
} from "../../open311/omissions.js";
import { findCommentByClientId } from "../../queries/comments.js";
import {
  findPairedIssue,
  findPairedIssueByClientId,
} from "../../queries/issues/pairedIssues.js";
import { clampTimestampToNow } from "../../utils/timestamps.js";
import { appendComment } from "../comments/comments.js";
import { setNotFixedFlag } from "../comments/notFixedFlag.js";
import { createIssue } from "./issues.js";
import { uploadPhoto } from "../media.js";

const UNUSABLE_PHOTO_CODES = ["invalid", "too_large"];

const getResident = (pairing) => ({ id: null, orgId: pairing.orgId });

export function requirePairedIssue(db, pairing, id) {
  const issue = findPairedIssue(db, pairing, id);
  if (!issue)
    throw new ApiError("not_found", { message: "There is no such request." });
  return issue;
}

/** Uploads the usable `photos`, and resolves to `{ photoKeys, text, notice }`. See describeOmissions. */
async function prepareContent(
  context,
  resident,
  { text, parameterNotices = [], photos },
) {
  const photoKeys = [];
  const notices = [];
  for (const [index, photo] of photos
    .slice(0, MAX_PHOTOS_PER_RECORD)
    .entries()) {
    try {
      photoKeys.push((await uploadPhoto(context, resident, photo)).record.key);
    } catch (error) {
      if (!UNUSABLE_PHOTO_CODES.includes(error.code)) throw error;
      notices.push(`Photo ${index + 1} was left out. ${error.message}`);
    }
  }
  notices.push(...listExcessNotices(photos, "photo"), ...parameterNotices);
  return { photoKeys, ...describeOmissions(text, notices) };
}

/**
 * Stores a report, and resolves to `{ id, notice }`. A `report.clientReportId` that the pairing
 * has sent before gives the first report's id.
 */
export async function receivePairedIssue(
  context,
  pairing,
  { parameterNotices, ...report },
  photos,
) {
  const { db, runTransaction } = context;
  const resident = getResident(pairing);
  const findExisting = () =>
    findPairedIssueByClientId(db, pairing, report.clientReportId);

  const existing = findExisting();
  if (existing) return { id: existing.id };

  const { notice, ...content } = await prepareContent(context, resident, {
    text: report.text,
    parameterNotices,
    photos,
  });
  const input = { ...report, ...content, pairingId: pairing.id };
  // A concurrent retry may have stored the report while the photos were processed.
  const issue = await runTransaction(
    () => findExisting() ?? createIssue(context, resident, input).record,
  );
  return { id: issue.id, notice };
}

function appendResidentComment(context, pairing, { claimsOpen, ...fields }) {
  const { db, clock } = context;
  const resident = getResident(pairing);
  const { status } = requirePairedIssue(db, pairing, fields.issueId);
  const saysNotFixed = claimsOpen && status === "closed";
  if (saysNotFixed)
    setNotFixedFlag(context, resident, fields.issueId, clock.now());
  return appendComment(context, resident, {
    ...fields,
    id: randomUUID(),
    savedAt: clampTimestampToNow(fields.savedAt, clock),
    saysNotFixed,
  });
}

/** receivePairedIssue for a comment on one of the pairing's reports, repeatable by `clientUpdateId`. */
export async function receivePairedComment(
  context,
  pairing,
  { parameterNotices, ...comment },
  photos,
) {
  const { db, runTransaction } = context;
  requirePairedIssue(db, pairing, comment.issueId);
  const findExisting = () => findCommentByClientId(db, pairing.orgId, comment);

  const existing = findExisting();
  if (existing) return { id: existing.id };

  const { notice, text, photoKeys } = await prepareContent(
    context,
    getResident(pairing),
    { text: comment.text, parameterNotices, photos },
  );
  const fields = { ...comment, text, mediaKeys: photoKeys };
  const { id } = await runTransaction(
    () => findExisting() ?? appendResidentComment(context, pairing, fields),
  );
  return { id, notice };
}
