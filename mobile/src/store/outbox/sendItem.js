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

async function deleteRecord(api, { recordType, recordId, payload }) {
  try {
    await api[API_METHODS[recordType].delete](recordId);
  } catch (error) {
    if (!(payload.mayNotExist && error.code === "not_found")) throw error;
  }
  return null;
}

/** Sends one item and resolves to the server's record. Every request is safe to repeat. */
export function sendItem(dependencies, item) {
  const { api, assertSameOwner } = dependencies;
  const { recordType, recordId, action, payload } = item;
  assertSameOwner();
  if (action === "attachPhoto") return attachPhoto(dependencies, item);
  if (action === "delete") return deleteRecord(api, item);
  if (action === "patch")
    return api[API_METHODS[recordType].patch](recordId, payload);
  return api[API_METHODS[recordType].create]({ ...payload, id: recordId });
}
