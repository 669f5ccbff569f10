import { RequestError } from "../../api/RequestError";

const API_METHODS = {
  logEntry: {
    create: "createLogEntry",
    patch: "patchLogEntry",
    delete: "deleteLogEntry",
  },
  equipmentUse: {
    create: "createEquipmentUse",
    patch: "patchEquipmentUse",
    delete: "deleteEquipmentUse",
  },
  statusChange: { create: "changeStatus" },
  checklistItem: { patch: "patchChecklistItem" },
  issue: { create: "createIssue", patch: "patchIssue" },
};

/** The first step of an "attachPhoto" item. `assertSameOwner` guards the request against a sign-out. */
export async function uploadPhoto(
  { api, photoStore, assertSameOwner },
  photoKey,
) {
  const filePart = await photoStore.getFilePart(photoKey);
  if (!filePart) {
    throw new RequestError({
      status: 410,
      code: "photo_missing",
      message:
        "This photo is no longer on the device, so it cannot be sent. The rest of the work was sent.",
    });
  }
  assertSameOwner();
  await api.uploadPhoto(photoKey, filePart);
}

/** Sends one item and resolves to the server's record. Every request is safe to repeat. */
export function sendItem(api, { recordType, recordId, action, payload }) {
  const methodNames = API_METHODS[recordType];
  if (action === "create")
    return api[methodNames.create]({ ...payload, id: recordId });
  if (action === "attachPhoto")
    return api[methodNames.patch](recordId, {
      addPhotoKeys: [payload.photoKey],
    });
  return api[methodNames[action]](recordId, payload);
}
