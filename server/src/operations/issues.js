import { requireRecord } from "@townkeep/domain/errors.js";
import {
  assertPermission,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";
import union from "lodash/union.js";

import { findAsset } from "../queries/assets.js";
import { findIssue, insertIssue, updateIssue } from "../queries/issues.js";
import { clampTimestampToNow } from "../utils/timestamps.js";
import { linkOwnUploads } from "./media.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";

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
    },
    find: (id) => findIssue(db, actor.orgId, id),
  });
}

export function addIssuePhotos(context, actor, id, { addPhotoKeys, expected }) {
  const { db } = context;
  const record = requireRecord(findIssue(db, actor.orgId, id));
  if (record.createdBy !== actor.id) assertPermission(actor, "triageIssues");

  const photoKeys = union(record.photoKeys, addPhotoKeys);
  linkOwnUploads(context, actor, record, photoKeys);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "issue",
    record,
    patch: { photoKeys, expected },
  });
  updateIssue(db, actor.orgId, id, changes);
  return { ...findIssue(db, actor.orgId, id), superseded };
}
