import uniqueId from "lodash/uniqueId.js";

export const HYDRANT_FIELDS = [
  {
    key: "make",
    label: "Make",
    kind: "choice",
    choices: ["Mueller", "Kennedy", "Clow"],
  },
  { key: "flow", label: "Flow", kind: "number" },
  { key: "flushed", label: "Last flushed", kind: "date" },
  { key: "valve", label: "Valve location", kind: "text" },
];

export function createAssetClass(client, fields) {
  return client.post("/asset-classes", {
    name: uniqueId("Hydrant "),
    type: "other",
    fields: HYDRANT_FIELDS,
    lifeYears: 50,
    replacementCost: 4321.09,
    ...fields,
  });
}

export function rateAsset(client, asset, condition, fields) {
  return client.post("/condition-ratings", {
    assetId: asset.id,
    condition,
    ...fields,
  });
}

export function setFieldAssetAccess(admin, fieldCanUseAssets) {
  return admin.patch(`/organizations/${admin.organization.id}`, {
    fieldCanUseAssets,
  });
}
