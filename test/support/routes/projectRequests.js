import {
  CREATE_FIELDS,
  PATCH_FIELDS,
  SEARCH_QUERY,
  TIMESTAMP,
} from "./sampleValues.js";

const access = "office";

export function buildProjectRequests(ids) {
  const params = { id: ids.projectId };
  const project = {
    name: "March flood",
    reference: "DR-4651",
    location: "River Road",
    description: "Pumping and debris removal",
    archived: false,
  };
  const claimRequest = { access, params, query: { from: TIMESTAMP, to: "" } };

  return {
    "GET /projects": { access, query: { ...SEARCH_QUERY, archived: "" } },
    "GET /projects/:id": { access, params },
    "GET /projects/:id/claim": claimRequest,
    "GET /projects/:id/claim.xlsx": claimRequest,
    "POST /projects": { access, body: { ...CREATE_FIELDS, ...project } },
    "PATCH /projects/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...project },
    },
  };
}

export function buildOutsideCostRequests(ids) {
  const params = { id: ids.outsideCostId };
  const cost = {
    workOrderId: ids.workOrderId,
    kind: "rental",
    vendor: "Valley Rentals",
    reference: "R-88",
    description: "Light tower",
    date: "2026-01-12",
    amount: 120.5,
    mediaKeys: [],
  };
  const adminFields = { mediaKeys: [ids.adminUploadKey] };

  return {
    "GET /outside-costs/:id": { access, params },
    "POST /outside-costs": {
      access,
      body: { ...CREATE_FIELDS, ...cost },
      adminFields,
    },
    "PATCH /outside-costs/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...cost },
      adminFields,
    },
    "DELETE /outside-costs/:id": { access, params },
  };
}
