import { randomUUID } from "node:crypto";

import { createKeyedLock } from "@townkeep/domain/keyedLock.js";
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { formatFileSize } from "@townkeep/domain/format.js";
import {
  MAX_PDFS_PER_RECORD,
  MAX_PHOTO_BYTES,
  MAX_PHOTOS_PER_RECORD,
} from "@townkeep/domain/limits.js";
import { addMilliseconds, DAY_MS } from "@townkeep/domain/timeSpans.js";
import difference from "lodash/difference.js";

import {
  deleteMediaIfExpired,
  findMedia,
  insertMedia,
  insertMediaLink,
  postponeMediaExpiry,
} from "../queries/media.js";
import { deleteRecordId, findRecordId } from "../queries/recordIds.js";
import { processPhoto } from "../utils/photos.js";
import { createOnce } from "./shared/createOnce.js";

const UNATTACHED_UPLOAD_LIFETIME_MS = 90 * DAY_MS;

// The files and the row change in separate steps, which an upload and the sweep must not interleave.
const withMediaLock = createKeyedLock();

function recordUpload(context, actor, { id, ...pdfFields }) {
  const { db, clock } = context;
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, UNATTACHED_UPLOAD_LIFETIME_MS);
  const result = createOnce(context, actor, {
    recordType: "media",
    id,
    create: () =>
      insertMedia(db, actor.orgId, {
        ...pdfFields,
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
 * Returns the result of createOnce. `saveFiles` runs before the row is written, so a row always
 * has its files. The uploader can replace files that were lost.
 */
function storeUpload(context, actor, media, { hasFiles, saveFiles }) {
  const { db, runTransaction } = context;
  return withMediaLock(media.id, async () => {
    const stored = findMedia(db, actor.orgId, media.id);
    const isLost =
      stored?.uploadedBy === actor.id &&
      stored.fileName === media.fileName &&
      !hasFiles();
    if (isLost || !findRecordId(db, media.id)) await saveFiles();
    return runTransaction(() => recordUpload(context, actor, media));
  });
}

/** `source` is a Buffer, or a file path with its `byteCount`. `actor.id` is null for a paired public app. */
export async function uploadPhoto(
  context,
  actor,
  { id = randomUUID(), source, byteCount },
) {
  const { mediaStore } = context;
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new ApiError("too_large", {
      message: `A photo can be at most ${formatFileSize(MAX_PHOTO_BYTES)}.`,
    });
  }
  const media = { id, fileName: null };
  return storeUpload(context, actor, media, {
    hasFiles: () => mediaStore.hasPhoto(id),
    saveFiles: async () => mediaStore.savePhoto(id, await processPhoto(source)),
  });
}

/** Stores the file at the path `source` unchanged. */
export function uploadPdf(
  context,
  actor,
  { id = randomUUID(), source, fileName, byteCount },
) {
  const { mediaStore } = context;
  const media = { id, fileName: fileName || "document.pdf", byteCount };
  return storeUpload(context, actor, media, {
    hasFiles: () => mediaStore.hasPdf(id),
    saveFiles: () => mediaStore.savePdf(id, source),
  });
}

function rethrowReadError({ log }, error, { key, noun }) {
  if (error.code !== "ENOENT") throw error;
  log.error({ key }, `A ${noun} file is missing from DATA_DIR`);
  throw new ApiError("not_found", {
    message: `This ${noun} is missing from the server.`,
  });
}

export function readPhoto(context, key, size) {
  return context.mediaStore
    .readPhoto(key, size)
    .catch((error) => rethrowReadError(context, error, { key, noun: "photo" }));
}

/** Resolves to a stream of the PDF's bytes. */
export function openPdf(context, key) {
  return context.mediaStore
    .openPdf(key)
    .catch((error) => rethrowReadError(context, error, { key, noun: "PDF" }));
}

/** Also frees `id`, so that an outbox which still holds the file can upload it again. */
export function deleteExpiredUpload(context, id) {
  const { db, clock, mediaStore, runTransaction } = context;
  return withMediaLock(id, async () => {
    const wasDeleted = await runTransaction(() => {
      if (!deleteMediaIfExpired(db, id, clock.now())) return false;
      deleteRecordId(db, id);
      return true;
    });
    if (!wasDeleted) return;
    await mediaStore.deletePhoto(id);
    await mediaStore.deletePdf(id);
  });
}

function linkUploads({ db }, actor, recordId, keys) {
  for (const key of keys) {
    if (findMedia(db, actor.orgId, key)?.uploadedBy !== actor.id)
      throw new ApiError("not_found");
    insertMediaLink(db, key, recordId);
  }
}

function countPdfs({ db }, orgId, keys) {
  return keys.filter((key) => findMedia(db, orgId, key)?.fileName).length;
}

/** Links the `photoKeys` that `record` does not have yet. Each must be a photo uploaded by `actor`. */
export function linkOwnUploads(context, actor, record, photoKeys) {
  if (photoKeys.length > MAX_PHOTOS_PER_RECORD) {
    throw createFieldError(
      "photoKeys",
      `Use at most ${MAX_PHOTOS_PER_RECORD} photos.`,
    );
  }
  const addedKeys = difference(photoKeys, record.photoKeys);
  linkUploads(context, actor, record.id, addedKeys);
  if (countPdfs(context, actor.orgId, addedKeys) > 0)
    throw createFieldError("photoKeys", "Attach a PDF to a comment instead.");
}

/** linkOwnUploads for a `record` whose `mediaKeys` hold both photos and PDFs. */
export function linkOwnMedia(context, actor, record, mediaKeys) {
  linkUploads(
    context,
    actor,
    record.id,
    difference(mediaKeys, record.mediaKeys),
  );
  const pdfCount = countPdfs(context, actor.orgId, mediaKeys);
  const photoCount = mediaKeys.length - pdfCount;
  if (pdfCount > MAX_PDFS_PER_RECORD || photoCount > MAX_PHOTOS_PER_RECORD) {
    throw createFieldError(
      "mediaKeys",
      `Use at most ${MAX_PHOTOS_PER_RECORD} photos and ${MAX_PDFS_PER_RECORD} PDFs.`,
    );
  }
}
