import { HYDRANT_FIELDS } from "../assetFactories.js";
import {
  CREATE_FIELDS,
  PAGE_QUERY,
  PATCH_FIELDS,
  SEARCH_QUERY,
  TIMESTAMP,
} from "./sampleValues.js";

/** The town has `fieldCanUseAssets` off. fieldAssets.test.js sends the same requests with it on. */
export function buildAssetRegisterRequests(ids) {
  const access = "office";
  const params = { id: ids.assetClassId };
  const assetClass = {
    name: "Standpipe",
    type: "other",
    fields: HYDRANT_FIELDS.slice(0, 1),
    lifeYears: 40,
    replacementCost: 900,
    archived: false,
  };

  return {
    "GET /asset-classes": { access, query: { ...SEARCH_QUERY, archived: "" } },
    "GET /asset-classes/:id": { access, params },
    "POST /asset-classes": {
      access,
      body: { ...CREATE_FIELDS, ...assetClass },
    },
    "PATCH /asset-classes/:id": {
      access,
      params,
      body: {
        ...PATCH_FIELDS,
        ...assetClass,
        fieldEdits: { make: { label: "Maker" } },
      },
    },
    "DELETE /asset-classes/:id": { access, params },
    "GET /assets/nearby": { access, query: { lat: "42.6", lng: "-72.9" } },
    "GET /assets/around-my-orders": { access },
    "GET /assets/:id/history": { access, params: { id: ids.assetId } },
    "POST /assets/bulk-edit": {
      access,
      body: {
        assetIds: [ids.assetId],
        classId: ids.assetClassId,
        archived: true,
      },
    },
    "GET /condition-ratings": {
      access,
      query: { assetId: ids.assetId, ...PAGE_QUERY },
    },
    "POST /condition-ratings": {
      access: "assigned",
      body: {
        ...CREATE_FIELDS,
        assetId: ids.assetId,
        condition: "fair",
        at: TIMESTAMP,
        workOrderId: ids.workOrderId,
        savedAt: TIMESTAMP,
      },
    },
  };
}
