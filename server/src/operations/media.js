import { randomUUID } from "node:crypto";

import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { MAX_PHOTOS_PER_RECORD } from "@townkeep/domain/limits.js";
import {
  canReadWorkOrder,
  isOfficeMember,
} from "@townkeep/domain/permissions.js";
import difference from "lodash/difference.js";

import {
  findMedia,
  insertMedia,
  insertMediaLink,
  listMediaWorkOrderIds,
} from "../queries/media.js";
import { findRecordId } from "../queries/recordIds.js";
import { findWorkOrder } from "../queries/workOrders.js";
import { processPhoto } from "../utils/photos.js";
import { createOnce } from "./shared/createOnce.js";

/**
 * Stores an upload under `id` and returns the result of createOnce. The files are written
 * before the row, so a row always has its photo. `actor.id` is null for a paired public app.
 */
export async function uploadPhoto(
  context,
  actor,
  { id = randomUUID(), buffer },
) {
  const { db, clock, mediaStore, runTransaction } = context;
  if (!findRecordId(db, id))
    await mediaStore.savePhoto(id, await processPhoto(buffer));
  return runTransaction(() =>
    createOnce(context, actor, {
      recordType: "media",
      id,
      create: () =>
        insertMedia(db, actor.orgId, {
          id,
          uploadedBy: actor.id,
          createdAt: clock.now(),
        }),
      find: () => ({ key: id }),
    }),
  );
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
