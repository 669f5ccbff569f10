import { TEST_POSITION } from "../factories.js";
import {
  CONTACT_PHONE,
  CREATE_FIELDS,
  MAP_QUERY,
  PAGE_QUERY,
  PATCH_FIELDS,
  SEARCH_QUERY,
  TIMESTAMP,
} from "./sampleValues.js";
import { buildWorkOrderFields } from "./workRequests.js";

const LOCATION = { ...TEST_POSITION, address: "4 Main Street" };

export function buildAssetRequests(ids) {
  const access = "office";
  const params = { id: ids.assetId };
  const filters = {
    q: "",
    type: "",
    classId: ids.assetClassId,
    condition: "",
    attribute: "",
    replaceBy: "",
    orPoor: "",
    archived: "",
    bbox: "",
  };
  const query = { ...filters, ...PAGE_QUERY };
  const asset = {
    name: "Bandstand",
    type: "common_space",
    tag: "P-7",
    classId: ids.assetClassId,
    attributes: { make: "Clow", flow: 950 },
    installYear: 1998,
    ...LOCATION,
    notes: "Painted",
    archived: false,
  };

  return {
    "GET /assets": { access, query },
    "GET /export/assets.csv": { access, query },
    "GET /export/assets.geojson": { access, query },
    "GET /assets/summary": { access, query: filters },
    "GET /assets/map": { access, query: { ...filters, ...MAP_QUERY } },
    "GET /assets/:id": { access, params },
    "POST /assets": { access, body: { ...CREATE_FIELDS, ...asset } },
    "PATCH /assets/:id": {
      access,
      params,
      body: { ...PATCH_FIELDS, ...asset },
    },
  };
}

export function buildEquipmentRequests(ids) {
  const params = { id: ids.equipmentId };
  const query = { ...SEARCH_QUERY, status: "" };
  const equipment = {
    name: "Roller",
    type: "Roller",
    identifier: "R-1",
    hourlyRate: 40,
    status: "in_use",
  };

  return {
    "GET /equipment": { access: "member", query },
    "GET /export/equipment.csv": { access: "office", query },
    "GET /equipment/:id": { access: "member", params },
    "POST /equipment": {
      access: "office",
      body: { ...CREATE_FIELDS, ...equipment },
    },
    "PATCH /equipment/:id": {
      access: "office",
      params,
      body: { ...PATCH_FIELDS, ...equipment, priceEarlierWork: true },
    },
  };
}

export function buildIssueRequests(ids) {
  const access = "office";
  const params = { id: ids.issueId };
  const filters = { q: "", state: "", bbox: "" };
  const query = { ...filters, ...PAGE_QUERY };
  const otherIssueIds = [ids.otherIssueId];

  return {
    "GET /issues": { access, query },
    "GET /export/issues.csv": { access, query },
    "GET /issues/map": { access, query: { ...filters, ...MAP_QUERY } },
    "GET /issues/at-address": {
      access,
      query: { address: "4 Main St", category: "road" },
    },
    "GET /issues/:id": { access, params },
    "POST /issues": {
      access: "member",
      body: {
        ...CREATE_FIELDS,
        ...LOCATION,
        category: "Pothole",
        text: "Deep pothole",
        reporterContact: CONTACT_PHONE,
        photoUrls: ["https://photos.example/1.jpg"],
        submittedAt: TIMESTAMP,
        channel: "letter",
        urgent: true,
        assetId: ids.assetId,
      },
      adminFields: { photoKeys: [ids.adminUploadKey] },
    },
    "PATCH /issues/:id": {
      access: "author",
      params,
      body: { urgent: true },
      adminFields: {
        ...LOCATION,
        category: "Pothole",
        text: "Two deep potholes",
        reporterContact: CONTACT_PHONE,
        channel: "email",
        submittedAt: TIMESTAMP,
        assetId: ids.assetId,
        addPhotoKeys: [ids.adminUploadKey],
      },
    },
    "POST /issues/convert-each": {
      access,
      body: {
        ...buildWorkOrderFields(ids),
        issueIds: otherIssueIds,
        requirePin: true,
      },
    },
    "POST /issues/:id/convert": {
      access,
      params,
      body: { ...CREATE_FIELDS, ...buildWorkOrderFields(ids), otherIssueIds },
    },
    "POST /issues/:id/duplicate": {
      access,
      params,
      body: { workOrderId: ids.workOrderId, otherIssueIds },
    },
    "POST /issues/:id/reject": {
      access,
      params,
      body: { reason: "Private road", otherIssueIds },
    },
    "POST /issues/:id/restore": { access, params: { id: ids.rejectedIssueId } },
  };
}
