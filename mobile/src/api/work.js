import { UPLOAD_OPTIONS } from "./httpClient";

export function createWorkApi(http) {
  /** `fields.file` is a Blob in a browser and `{ uri, name, type }` on a phone. */
  function uploadMedia(fields) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields))
      body.append(name, value);
    return http.post("/media", body, UPLOAD_OPTIONS);
  }

  return {
    getDashboard: () => http.get("/dashboard"),
    getSetupStatus: () => http.get("/dashboard/setup"),

    listWorkOrders: (query) => http.get("/work-orders", query),
    listWorkOrderClusters: (query) => http.get("/work-orders/map", query),
    getWorkOrderSummary: (query) => http.get("/work-orders/summary", query),
    getWorkOrder: (id) => http.get(`/work-orders/${id}`),
    createWorkOrder: (workOrder) => http.post("/work-orders", workOrder),
    patchWorkOrder: (id, patch) => http.patch(`/work-orders/${id}`, patch),
    assignWorkOrders: (assignment) =>
      http.post("/work-orders/assign", assignment),
    changeStatus: (statusChange) => http.post("/status-changes", statusChange),
    patchChecklistItem: (id, patch) =>
      http.patch(`/checklist-items/${id}`, patch),

    createLogEntry: (entry) => http.post("/log-entries", entry),
    patchLogEntry: (id, patch) => http.patch(`/log-entries/${id}`, patch),
    deleteLogEntry: (id, query) => http.delete(`/log-entries/${id}`, query),
    listLogEntryOverlaps: (query) => http.get("/log-entries/overlaps", query),
    listMaterials: (query) => http.get("/materials", query),

    listEquipmentUses: (query) => http.get("/equipment-uses", query),
    listEquipmentOverlaps: (query) =>
      http.get("/equipment-uses/overlaps", query),
    createEquipmentUse: (use) => http.post("/equipment-uses", use),
    patchEquipmentUse: (id, patch) =>
      http.patch(`/equipment-uses/${id}`, patch),
    deleteEquipmentUse: (id, query) =>
      http.delete(`/equipment-uses/${id}`, query),

    uploadPhoto: (id, filePart) => uploadMedia({ id, file: filePart }),
    // React Native percent-encodes a part's own file name, so `fileName` is sent as a field.
    uploadPdf: (id, filePart, fileName) =>
      uploadMedia({ id, fileName, file: filePart }),
    describePdfDownload: (key) => http.describeDownload(`/media/${key}`),
    describePhotoDownload: (key, size) =>
      http.describeDownload(`/media/${key}`, { size }),
  };
}
