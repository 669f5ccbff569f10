import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import {
  assertPermission,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";
import { CORRECTABLE_FIELD_NAMES } from "@townkeep/domain/schemas/issues.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { workOrderLocationSchema } from "@townkeep/domain/schemas/workOrders.js";
import { canCorrectIssue } from "@townkeep/domain/triage.js";
import union from "lodash/union.js";

import { findAsset } from "../../queries/assets/assets.js";
import {
  findIssue,
  insertIssue,
  updateIssue,
} from "../../queries/issues/issues.js";
import { clampTimestampToNow } from "../../utils/timestamps.js";
import { sendIssueAlerts } from "./issueAlerts.js";
import { recomposeOutcomeMail } from "./issueProgress.js";
import { linkOwnUploads } from "../media.js";
import { refreshReportedAt } from "../planning/orderTypes.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

function getDefaultChannel(actor) {
  if (!actor.id) return "app";
  return isOfficeMember(actor) ? "phone" : "crew";
}

/** `actor.id` is null for a paired public app. */
export function createIssue(context, actor, input) {
  const { db, clock } = context;
  return createOnce(context, actor, {
    recordType: "issue",
    id: input.id,
    create(id) {
      if (input.assetId)
        requireRecord(findAsset(db, actor.orgId, input.assetId));
      linkOwnUploads(context, actor, { id, photoKeys: [] }, input.photoKeys);
      const submittedAt = clampTimestampToNow(input.submittedAt, clock);
      // Many systems send 0, 0 for an unknown position.
      const isPositionUnknown = input.lat === 0 && input.lng === 0;
      insertIssue(db, actor.orgId, {
        ...input,
        ...(isPositionUnknown && { lat: null, lng: null }),
        id,
        submittedAt,
        channel: input.channel ?? getDefaultChannel(actor),
        state: "new",
        createdBy: actor.id,
        updatedAt: clock.now(),
      });
      if (input.urgent || input.channel !== "import")
        sendIssueAlerts(context, actor, findIssue(db, actor.orgId, id));
    },
    find: (id) => findIssue(db, actor.orgId, id),
  });
}

// A crew may add to its own report, and reads none of the office's corrections through `expected`.
function assertCanPatchIssue(actor, issue, patch) {
  const isCrewEdit = [
    ...Object.keys(patch),
    ...Object.keys(patch.expected ?? {}),
  ].every(
    (fieldName) =>
      !CORRECTABLE_FIELD_NAMES.includes(fieldName) && fieldName !== "assetId",
  );
  if (issue.createdBy !== actor.id || !isCrewEdit)
    assertPermission(actor, "triageIssues");
}

function assertValidChanges({ db }, issue, changes) {
  if (
    !canCorrectIssue(issue) &&
    CORRECTABLE_FIELD_NAMES.some((fieldName) => fieldName in changes)
  ) {
    throw new ApiError("forbidden", {
      message:
        "A report from a residents' app keeps the resident's own words. Add a comment instead.",
    });
  }
  if (["lat", "lng", "address"].some((fieldName) => fieldName in changes))
    parseInput(workOrderLocationSchema, { ...issue, ...changes });
  if (changes.assetId)
    requireRecord(findAsset(db, issue.orgId, changes.assetId));
}

export function patchIssue(context, actor, id, { addPhotoKeys, ...patch }) {
  const { db, clock } = context;
  const { orgId } = actor;
  const record = requireRecord(findIssue(db, orgId, id));
  assertCanPatchIssue(actor, record, patch);

  const photoKeys = union(record.photoKeys, addPhotoKeys);
  linkOwnUploads(context, actor, record, photoKeys);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "issue",
    record,
    patch: {
      ...patch,
      ...(addPhotoKeys.length > 0 && { photoKeys }),
      ...(patch.submittedAt && {
        submittedAt: clampTimestampToNow(patch.submittedAt, clock),
      }),
    },
  });
  assertValidChanges(context, record, changes);
  updateIssue(db, orgId, id, changes);

  const issue = findIssue(db, orgId, id);
  if (changes.submittedAt && issue.workOrderId)
    refreshReportedAt(context, orgId, issue.workOrderId);
  if (CORRECTABLE_FIELD_NAMES.some((name) => name in changes))
    recomposeOutcomeMail(context, record, issue);
  if (changes.urgent) sendIssueAlerts(context, actor, issue);
  return { ...issue, superseded };
}
