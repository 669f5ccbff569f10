import {
  EMPTY_COMMENT_MESSAGE,
  hasCommentContent,
} from "@townkeep/domain/comments.js";
import {
  ApiError,
  createFieldError,
  requireRecord,
} from "@townkeep/domain/errors.js";
import isEqual from "lodash/isEqual.js";
import omit from "lodash/omit.js";

import {
  deleteCommentRow,
  findComment,
  insertComment,
  updateComment,
} from "../../queries/comments.js";
import { touchWorkOrder } from "../../queries/workOrders/orderPages.js";
import { clampSavedAt } from "../../utils/timestamps.js";
import { linkOwnMedia } from "../media.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import {
  notifyThread,
  refreshNoticeExcerpts,
  requireThreadRecord,
} from "./threads.js";

const recordType = "comment";

/** Stores `fields` as a comment, without checking access. `actor.id` is null for a resident. */
export function appendComment(context, actor, fields) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { id, mediaKeys, workOrderId } = fields;
  const now = clock.now();
  const comment = {
    ...fields,
    createdBy: actor.id,
    createdAt: now,
    updatedAt: now,
  };
  linkOwnMedia(context, actor, { id, mediaKeys: [] }, mediaKeys);
  insertComment(db, orgId, comment);
  if (workOrderId) touchWorkOrder(db, orgId, workOrderId, now);
  notifyThread(context, orgId, comment);
  return comment;
}

export function createComment(context, actor, input) {
  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create(id) {
      const savedAt = clampSavedAt(input.savedAt, context.clock);
      requireThreadRecord(context, actor, input, savedAt);
      appendComment(context, actor, {
        ...omit(input, "mediaFollows"),
        id,
        savedAt,
      });
    },
    find: (id) => findComment(context.db, actor.orgId, id),
  });
}

function assertCanChange(context, actor, comment, changedAt) {
  const asOf = clampSavedAt(changedAt, context.clock);
  requireThreadRecord(context, actor, comment, asOf);
  if (comment.createdBy !== actor.id) {
    throw new ApiError("forbidden", {
      message: "Only its author can change a comment.",
    });
  }
}

// Uploads can trail their comment by days, during which its author may be taken off the order.
function isTrailingUpload(actor, comment, patch) {
  return (
    comment.workOrderId &&
    comment.createdBy === actor.id &&
    isEqual(Object.keys(patch), ["addMediaKeys"])
  );
}

export function patchComment(context, actor, id, { mediaFollows, ...patch }) {
  const { db } = context;
  const record = requireRecord(findComment(db, actor.orgId, id));
  if (!isTrailingUpload(actor, record, patch))
    assertCanChange(context, actor, record, patch.updatedAt);

  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
    workOrderId: record.workOrderId,
  });
  if (!hasCommentContent({ ...record, ...changes, mediaFollows }))
    throw createFieldError("text", EMPTY_COMMENT_MESSAGE);
  if (changes.mediaKeys)
    linkOwnMedia(context, actor, record, changes.mediaKeys);
  const editedAt = "text" in changes ? changes.updatedAt : undefined;
  updateComment(db, actor.orgId, record, { ...changes, editedAt });
  const comment = findComment(db, actor.orgId, id);
  if (editedAt) refreshNoticeExcerpts(context, actor.orgId, comment);
  return { ...comment, superseded };
}

export function deleteComment(context, actor, id, deletedAt) {
  const comment = findComment(context.db, actor.orgId, id);
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => comment,
    remove() {
      assertCanChange(context, actor, comment, deletedAt);
      deleteCommentRow(context.db, actor.orgId, comment);
    },
  });
}
