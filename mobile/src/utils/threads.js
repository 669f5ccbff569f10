/**
 * A thread is `{ filter, comments, target }`: `filter` names its record, such as `{ assetId }`, and
 * `target` is the outbox target of its comments, without a `recordId`.
 */
import difference from "lodash/difference";
import differenceBy from "lodash/differenceBy";
import sortBy from "lodash/sortBy";
import unionBy from "lodash/unionBy";

import { overlayRecords } from "../store/outbox/overlay";
import { listMediaKeys } from "./photos";
import { buildTarget } from "./workLog/workRecords";

const recordType = "comment";

/** A rejected comment stays in its thread as it was written. */
function mergeComments({ records, rejectedRecords }) {
  return sortBy(unionBy(rejectedRecords, records, "id"), "savedAt");
}

export function buildOrderThread(workOrder) {
  return {
    filter: { workOrderId: workOrder.id },
    comments: mergeComments({
      records: workOrder.comments,
      rejectedRecords: workOrder.rejectedRecords?.comments,
    }),
    target: buildTarget(workOrder, recordType),
  };
}

export function buildRecordThread(filter, serverComments, outboxItems) {
  const [[fieldName, recordId]] = Object.entries(filter);
  return {
    filter,
    comments: mergeComments(
      overlayRecords(serverComments, outboxItems, {
        recordType,
        isListed: (comment) => comment[fieldName] === recordId,
      }),
    ),
    target: { recordType, workOrderId: null, preview: filter },
  };
}

export function getCommentDraftName({ filter }) {
  return `commentDraft:${Object.values(filter)[0]}`;
}

/** `values` are those of commentFormSchema. */
export function queueComment({ outbox, clock, session }, thread, values) {
  const { id, text, photoKeys, files } = values;
  const createdByName = session.store.getState().member.name;
  return outbox.createRecords([
    {
      ...thread.target,
      recordId: id,
      preview: { ...thread.target.preview, createdByName },
      payload: {
        ...thread.filter,
        text,
        mediaFollows: listMediaKeys(values).length > 0,
        savedAt: clock.now(),
      },
      photoKeys,
      files,
    },
  ]);
}

export function queueCommentEdit({ outbox }, thread, comment, values) {
  const mediaKeys = listMediaKeys(values);
  return outbox.updateRecord(
    { ...thread.target, recordId: comment.id },
    {
      changes: { text: values.text, mediaFollows: mediaKeys.length > 0 },
      addedPhotoKeys: difference(values.photoKeys, comment.photoKeys),
      addedFiles: differenceBy(values.files, comment.files, "key"),
      removedPhotoKeys: difference(listMediaKeys(comment), mediaKeys),
    },
  );
}

export function queueCommentDeletion({ outbox }, thread, comment) {
  return outbox.deleteRecord({ ...thread.target, recordId: comment.id });
}
