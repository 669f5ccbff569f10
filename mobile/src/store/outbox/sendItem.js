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

async function attachPhoto(
  { api, photoStore, assertSameOwner },
  { recordType, recordId, payload },
) {
  const filePart = await photoStore.getFilePart(payload.photoKey);
  if (!filePart) {
    throw new RequestError({
      status: 410,
      code: "photo_missing",
      message:
        "This photo is no longer on the device, so it cannot be sent. The rest of the work was sent.",
    });
  }
  assertSameOwner();
  const { key } = await api.uploadPhoto(payload.photoKey, filePart);
  assertSameOwner();
  return api[API_METHODS[recordType].patch](recordId, { addPhotoKeys: [key] });
}

/** Sends one item and resolves to the server's record. Every request is safe to repeat. */
export function sendItem(dependencies, item) {
  const { api, assertSameOwner } = dependencies;
  const { recordType, recordId, action, payload } = item;
  assertSameOwner();
  if (action === "attachPhoto") return attachPhoto(dependencies, item);
  const sendRequest = api[API_METHODS[recordType][action]];
  return action === "create"
    ? sendRequest({ ...payload, id: recordId })
    : sendRequest(recordId, payload);
}
