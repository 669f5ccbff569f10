import { randomUUID } from "node:crypto";

import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";
import {
  canReadWorkOrder,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";
import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import difference from "lodash/difference.js";

import {
  deleteMediaIfExpired,
  findMedia,
  insertMedia,
  insertMediaLink,
  listMediaWorkOrderIds,
  postponeMediaExpiry,
} from "../queries/media.js";
import { deleteRecordId, findRecordId } from "../queries/recordIds.js";
import { findWorkOrder } from "../queries/workOrders.js";
import { processPhoto } from "../utils/photos.js";
import { createOnce } from "./shared/createOnce.js";

const UNATTACHED_UPLOAD_LIFETIME_MS = 90 * DAY_MS;

// A photo's files and row change in separate steps, which an upload and the sweep must not interleave.
const withPhotoLock = createKeyedLock();

function recordUpload(context, actor, id) {
  const { db, clock } = context;
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, UNATTACHED_UPLOAD_LIFETIME_MS);
  const result = createOnce(context, actor, {
    recordType: "media",
    id,
    create: () =>
      insertMedia(db, actor.orgId, {
        id,
        uploadedBy: actor.id,
        createdAt,
        expiresAt,
      }),
    find: () => ({ key: id }),
  });
  // An outbox uploads again before each attempt to attach, so a replay means that one is coming.
  if (!result.created) postponeMediaExpiry(db, actor.orgId, id, expiresAt);
  return result;
}

/**
 * Stores an upload under `id` and returns the result of createOnce. The files are written
 * before the row, so a row always has its photo. `actor.id` is null for a paired public app.
 * `source` is a file path or a Buffer. Its uploader can replace a photo whose files were lost.
 */
export function uploadPhoto(context, actor, { id = randomUUID(), source }) {
  const { db, mediaStore, runTransaction } = context;
  return withPhotoLock(id, async () => {
    const isLost =
      findMedia(db, actor.orgId, id)?.uploadedBy === actor.id &&
      !mediaStore.hasPhoto(id);
    if (isLost || !findRecordId(db, id))
      await mediaStore.savePhoto(id, await processPhoto(source));
    return runTransaction(() => recordUpload(context, actor, id));
  });
}

export async function readPhoto({ log, mediaStore }, key, size) {
  try {
    return await mediaStore.readPhoto(key, size);
  } catch (error) {
    if (error.code !== "ENOENT") throw error;
    log.error({ key }, "A photo file is missing from DATA_DIR");
    throw new ApiError("not_found", {
      message: "This photo is missing from the server.",
    });
  }
}

/** Also frees `id`, so that an outbox which still holds the photo can upload it again. */
export function deleteExpiredUpload(context, id) {
  const { db, clock, mediaStore, runTransaction } = context;
  return withPhotoLock(id, async () => {
    const wasDeleted = await runTransaction(() => {
      if (!deleteMediaIfExpired(db, id, clock.now())) return false;
      deleteRecordId(db, id);
      return true;
    });
    if (wasDeleted) await mediaStore.deletePhoto(id);
  });
}

/** Links the `photoKeys` that `record` does not have yet. Each must be an upload by `actor`. */
export function linkOwnUploads({ db }, actor, record, photoKeys) {
  if (photoKeys.length > MAX_PHOTOS_PER_RECORD) {
    throw createFieldError(
      "photoKeys",
      `Use at most ${MAX_PHOTOS_PER_RECORD} photos.`,
    );
  }
  for (const key of difference(photoKeys, record.photoKeys)) {
    if (findMedia(db, actor.orgId, key)?.uploadedBy !== actor.id)
      throw new ApiError("not_found");
    insertMediaLink(db, key, record.id);
  }
}

/** A photo is for its uploader and for those who may read a record that shows it. */
export function assertCanReadPhoto({ db }, member, key) {
  if (findMedia(db, member.orgId, key)?.uploadedBy === member.id) return;
  const canReadRecord = (workOrderId) =>
    isOfficeMember(member) ||
    (workOrderId &&
      canReadWorkOrder(member, findWorkOrder(db, member.orgId, workOrderId)));
  if (!listMediaWorkOrderIds(db, member.orgId, key).some(canReadRecord))
    throw new ApiError("not_found");
}
