import { buildSpan, createImage, TEST_POSITION } from "../factories.js";
import {
  CREATE_FIELDS,
  MAP_QUERY,
  PAGE_QUERY,
  PATCH_FIELDS,
  SEARCH_QUERY,
  TIMESTAMP,
} from "./sampleValues.js";

const PHOTO = await createImage().jpeg().toBuffer();

function buildTemplateFields(ids) {
  return {
    title: "Patch pothole",
    description: "By the bakery",
    category: "road",
    workTypeId: ids.workTypeId,
    priority: "high",
    ...TEST_POSITION,
    address: "4 Main Street",
    assigneeIds: [ids.workerId],
    checklist: ["Sweep up"],
  };
}

export function buildWorkOrderFields(ids) {
  return {
    ...buildTemplateFields(ids),
    assetId: ids.assetId,
    dueDate: "2026-02-01",
  };
}

export function buildWorkOrderRequests(ids) {
  const params = { id: ids.workOrderId };
  const fields = buildWorkOrderFields(ids);
  const filters = {
    assigneeId: ids.workerId,
    assetId: ids.assetId,
    scheduleId: ids.scheduleId,
    workTypeId: ids.workTypeId,
    status: "",
    category: "",
    from: "",
    to: "",
    overdue: "",
    unassigned: "",
    dueFrom: "",
    dueTo: "",
    undated: "",
    uninvoiced: "",
    unpinned: "",
    failed: "",
    needsReview: "",
    bbox: "",
    q: "",
  };
  const listQuery = { ...filters, ...PAGE_QUERY, sort: "" };

  return {
    "GET /work-orders": { access: "member", query: listQuery },
    "GET /export/work-orders.csv": { access: "office", query: listQuery },
    "GET /work-orders/summary": { access: "office", query: filters },
    "GET /work-orders/map": {
      access: "member",
      query: { ...filters, ...MAP_QUERY },
    },
    "GET /work-orders/:id": { access: "assigned", params },
    "POST /work-orders": {
      access: "office",
      body: { ...CREATE_FIELDS, ...fields },
    },
    "PATCH /work-orders/:id": {
      access: "office",
      params,
      body: { ...PATCH_FIELDS, ...fields, needsReview: false },
    },
    "POST /work-orders/assign": {
      access: "office",
      body: { workOrderIds: [ids.workOrderId], assigneeIds: [ids.inviteeId] },
    },
    "PATCH /checklist-items/:id": {
      access: "assigned",
      params: { id: ids.checklistItemId },
      body: {
        ...PATCH_FIELDS,
        done: true,
        result: "fail",
        note: "Worn",
        addPhotoKeys: [],
        removePhotoKeys: [],
      },
    },
    "GET /dashboard": { access: "office" },
    "GET /dashboard/setup": { access: "office" },
    "GET /dashboard/deactivated-assignees": { access: "office" },
  };
}

export function buildWorkLogRequests(ids) {
  const { workOrderId, equipmentId } = ids;
  const orderQuery = { ...PAGE_QUERY, workOrderId };
  const entryParams = { id: ids.logEntryId };
  const useParams = { id: ids.equipmentUseId };
  const use = { workOrderId, equipmentId, ...buildSpan({ hours: 3 }) };
  const entry = {
    workOrderId,
    memberId: ids.workerId,
    ...buildSpan({ hours: 3 }),
    ...TEST_POSITION,
    notes: "Filled and rolled",
    quantity: 3,
    materials: [{ desc: "Gravel", qty: 1.5, unitCost: 20 }],
    overtime: true,
  };
  const photoKeys = [ids.adminUploadKey];

  return {
    "GET /status-changes": { access: "assigned", query: orderQuery },
    "POST /status-changes": {
      access: "assigned",
      body: {
        ...CREATE_FIELDS,
        workOrderId,
        from: "in_progress",
        to: "on_hold",
        at: TIMESTAMP,
        note: "Rain",
      },
    },

    "GET /log-entries": { access: "assigned", query: orderQuery },
    "GET /log-entries/overlaps": {
      access: "assigned",
      query: {
        workOrderId,
        memberId: ids.workerId,
        ...buildSpan(),
        excludeId: "",
      },
    },
    "POST /log-entries": {
      access: "assigned",
      body: { ...CREATE_FIELDS, ...entry, savedAt: TIMESTAMP },
      adminFields: { photoKeys },
    },
    "PATCH /log-entries/:id": {
      access: "assigned",
      params: entryParams,
      body: {
        ...PATCH_FIELDS,
        ...entry,
        photoKeys: [ids.photoKey],
        removePhotoKeys: [],
      },
      adminFields: { addPhotoKeys: photoKeys },
    },
    "DELETE /log-entries/:id": { access: "assigned", params: entryParams },
    "GET /materials": { access: "member", query: SEARCH_QUERY },

    "GET /equipment-uses": {
      access: "assigned",
      query: { ...orderQuery, equipmentId },
    },
    "GET /equipment-uses/overlaps": {
      access: "member",
      query: { equipmentId, ...buildSpan(), excludeId: "" },
    },
    "POST /equipment-uses": {
      access: "assigned",
      body: { ...CREATE_FIELDS, ...use, savedAt: TIMESTAMP },
    },
    "PATCH /equipment-uses/:id": {
      access: "assigned",
      params: useParams,
      body: { ...PATCH_FIELDS, ...use },
    },
    "DELETE /equipment-uses/:id": { access: "assigned", params: useParams },

    "POST /media": { access: "member", body: CREATE_FIELDS, file: PHOTO },
    "GET /media/:key": {
      access: "assigned",
      params: { key: ids.photoKey },
      query: { size: "thumb" },
    },
  };
}

export function buildPlanningRequests(ids) {
  const params = { id: ids.scheduleId };
  const schedule = {
    ...buildTemplateFields(ids),
    assetIds: [ids.assetId],
    every: { count: 1, unit: "month" },
    months: [4],
    firstDueDate: "2026-04-01",
    leadDays: 7,
    paused: false,
    onDemand: false,
    assetClassId: null,
  };

  return {
    "GET /schedules": { access: "office", query: PAGE_QUERY },
    "GET /schedules/:id": { access: "office", params },
    "POST /schedules": {
      access: "office",
      body: { ...CREATE_FIELDS, ...schedule },
    },
    "POST /schedules/:id/preview": { access: "office", params, body: schedule },
    "POST /schedules/:id/run": {
      access: "office",
      params,
      body: { ...CREATE_FIELDS, dueDate: "2026-04-01" },
    },
    "POST /schedules/:id/end": {
      access: "office",
      params,
      body: { cancelUnstartedOrders: false },
    },
    "PATCH /schedules/:id": {
      access: "office",
      params,
      body: { ...PATCH_FIELDS, ...schedule },
    },
    "GET /notifications": { access: "member", query: PAGE_QUERY },
    "POST /notifications/read": { access: "member", body: { ids: [] } },
  };
}
