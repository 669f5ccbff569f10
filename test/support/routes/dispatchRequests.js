import { CREATE_FIELDS, PATCH_FIELDS, SEARCH_QUERY } from "./sampleValues.js";

export function buildWorkTypeRequests(ids) {
  const access = "office";
  const params = { id: ids.workTypeId };
  const workType = {
    name: "Crack sealing",
    category: "road",
    unit: "ft",
    targetDays: 30,
    accountCode: "01-420",
    checklist: ["Blow out the crack"],
    budgets: [{ fiscalYear: 2027, amount: 5000 }],
    archived: false,
  };

  return {
    "GET /work-types": {
      access: "member",
      query: { ...SEARCH_QUERY, archived: "" },
    },
    "GET /work-types/:id": { access: "member", params },
    "POST /work-types": { access, body: { ...CREATE_FIELDS, ...workType } },
    "POST /work-types/starter-list": { access },
    "PATCH /work-types/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...workType },
    },
    "DELETE /work-types/:id": { access, params },
    "POST /work-orders/bulk-edit": {
      access,
      body: {
        workOrderIds: [ids.workOrderId],
        dueDate: "2026-02-02",
        priority: "low",
        workTypeId: ids.workTypeId,
        projectId: ids.projectId,
      },
    },
  };
}

export function buildCrewRequests(ids) {
  const access = "office";
  const params = { id: ids.crewId };
  const crew = {
    name: "Parks",
    memberIds: [ids.workerId],
    equipmentIds: [ids.equipmentId],
  };

  return {
    "GET /crews": { access: "member", query: SEARCH_QUERY },
    "GET /crews/:id": { access: "member", params },
    "POST /crews": { access, body: { ...CREATE_FIELDS, ...crew } },
    "PATCH /crews/:id": { access, params, body: { ...PATCH_FIELDS, ...crew } },
    "DELETE /crews/:id": { access, params },
  };
}
