import { getIdSetEditNames } from "@townkeep/domain/listEdits.js";

import { RequestError } from "../../api/RequestError";
import { getRecordType } from "./recordTypes";
import { getAffectedIds, isPhotoItem } from "./sendOrder";

// Bounds what is sent again if the app is closed before a batch's results are stored.
const MAX_BATCH_DURATION_MS = 10_000;

/** Resolves to the server's record. Every request is safe to repeat. */
function sendRequest(api, item) {
  const { recordId, action, payload } = item;
  const { requests, mediaFieldName = "photoKeys" } = getRecordType(item);
  const { addName, removeName } = getIdSetEditNames(mediaFieldName);
  if (action === "create")
    return api[requests.create]({ ...payload, id: recordId });
  if (action === "attachPhoto")
    return api[requests.patch](recordId, { [addName]: [payload.photoKey] });
  const { removePhotoKeys, ...fields } = payload;
  return api[requests[action]](recordId, {
    ...fields,
    [removeName]: removePhotoKeys,
  });
}

async function readUpload(photoStore, { photoKey, pdf }) {
  const filePart = await photoStore.getFilePart(photoKey);
  if (filePart) return filePart;
  throw new RequestError({
    status: 410,
    code: "photo_missing",
    message: `This ${pdf ? "PDF" : "photo"} is no longer on the device, so it cannot be sent. The rest of the work was sent.`,
  });
}

/** Resolves to `{ item, record }`, or to null if the item was removed or its owner signed out. */
async function sendItem(dependencies, owner, item) {
  const { api, photoStore, itemStore, withLock } = dependencies;
  const isSignedIn = () => itemStore.getOwner() === owner;

  if (isPhotoItem(item)) {
    const { photoKey, pdf } = item.payload;
    const filePart = await readUpload(photoStore, item.payload);
    if (!isSignedIn()) return null;
    if (pdf) await api.uploadPdf(photoKey, filePart, pdf.name);
    else await api.uploadPhoto(photoKey, filePart);
  }
  // Both senders share this lock, so that a photo is never attached after its own removal.
  return withLock("outboxRequests", async () =>
    (await itemStore.hasItem(item)) && isSignedIn()
      ? { item, record: await sendRequest(api, item) }
      : null,
  );
}

/**
 * Sends `items` one at a time, and skips those that depend on one that was not accepted. Resolves
 * to `{ accepted, rejected, failed }`, lists of `{ item, record }` or `{ item, error }`, and
 * `isDisconnected`.
 */
export async function sendBatch(dependencies, owner, items) {
  const results = { accepted: [], rejected: [], failed: [] };
  const deadlineMs = Date.now() + MAX_BATCH_DURATION_MS;
  const blockedIds = new Set();

  for (const item of items) {
    const affectedIds = getAffectedIds(item);
    if (affectedIds.some((id) => blockedIds.has(id))) {
      affectedIds.forEach((id) => blockedIds.add(id));
      continue;
    }
    try {
      const result = await sendItem(dependencies, owner, item);
      if (!result) break;
      results.accepted.push(result);
    } catch (error) {
      if (error.isRejection) {
        results.rejected.push({ item, error });
        blockedIds.add(item.recordId);
      } else {
        results.failed.push({ item, error });
        affectedIds.forEach((id) => blockedIds.add(id));
      }
      // After a 5xx other orders may still succeed; after these, none can.
      if (error.isNetworkError || error.status === 401)
        return { ...results, isDisconnected: true };
    }
    if (Date.now() > deadlineMs) break;
  }
  return { ...results, isDisconnected: false };
}
