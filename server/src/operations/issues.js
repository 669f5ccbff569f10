import { requireRecord } from "@townkeep/domain/errors.js";
import { assertPermission } from "@townkeep/domain/permissions.js";
import union from "lodash/union.js";

import { findIssue, insertIssue, updateIssue } from "../queries/issues.js";
import { clampTimestampToNow } from "../utils/timestamps.js";
import { linkOwnUploads } from "./media.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";

/** `actor.id` is null for a paired public app. */
export function createIssue(context, actor, input) {
  const { db, clock } = context;
  return createOnce(context, actor, {
    recordType: "issue",
    id: input.id,
    create(id) {
      linkOwnUploads(context, actor, { id, photoKeys: [] }, input.photoKeys);
      const submittedAt = clampTimestampToNow(input.submittedAt, clock);
      insertIssue(db, actor.orgId, {
        ...input,
        id,
        submittedAt,
        state: "new",
        createdBy: actor.id,
        updatedAt: clock.now(),
      });
    },
    find: (id) => findIssue(db, actor.orgId, id),
  });
}

export function addIssuePhotos(context, actor, id, addedKeys) {
  const { db } = context;
  const record = requireRecord(findIssue(db, actor.orgId, id));
  if (record.createdBy !== actor.id) assertPermission(actor, "triageIssues");

  const photoKeys = union(record.photoKeys, addedKeys);
  linkOwnUploads(context, actor, record, photoKeys);
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "issue",
    record,
    patch: { photoKeys },
  });
  updateIssue(db, actor.orgId, id, changes);
  return { ...findIssue(db, actor.orgId, id), superseded };
}
