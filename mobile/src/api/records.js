export function createRecordsApi(http) {
  return {
    /** For the `resource` of a field in domain/orderFields.js. */
    listRecords: ({ resource, ...query }) => http.get(`/${resource}`, query),
    getRecord: ({ resource, id }) => http.get(`/${resource}/${id}`),

    listMembers: (query) => http.get("/members", query),
    listCoworkers: (query) => http.get("/me/coworkers", query),
    getMember: (id) => http.get(`/members/${id}`),
    createMember: (member) => http.post("/members", member),
    patchMember: (id, patch) => http.patch(`/members/${id}`, patch),
    signOutMember: (id) => http.post(`/members/${id}/sign-out`),
    listDeactivatedAssignees: () =>
      http.get("/dashboard/deactivated-assignees"),
    inviteMember: (memberId) => http.post("/invites", { memberId }),

    listEquipment: (query) => http.get("/equipment", query),
    getEquipment: (id) => http.get(`/equipment/${id}`),
    createEquipment: (equipment) => http.post("/equipment", equipment),
    patchEquipment: (id, patch) => http.patch(`/equipment/${id}`, patch),

    listAssets: (query) => http.get("/assets", query),
    listAssetClusters: (query) => http.get("/assets/map", query),
    getAsset: (id) => http.get(`/assets/${id}`),
    createAsset: (asset) => http.post("/assets", asset),
    patchAsset: (id, patch) => http.patch(`/assets/${id}`, patch),
    bulkEditAssets: (edit) => http.post("/assets/bulk-edit", edit),
    getAssetSummary: (query) => http.get("/assets/summary", query),
    getAssetHistory: (id) => http.get(`/assets/${id}/history`),
    listNearbyAssets: ({ lat, lng }) =>
      http.get("/assets/nearby", { lat, lng }),
    listAssetsAroundMyOrders: () => http.get("/assets/around-my-orders"),

    listAssetClasses: (query) => http.get("/asset-classes", query),
    getAssetClass: (id) => http.get(`/asset-classes/${id}`),
    createAssetClass: (assetClass) => http.post("/asset-classes", assetClass),
    patchAssetClass: (id, patch) => http.patch(`/asset-classes/${id}`, patch),
    deleteAssetClass: (id) => http.delete(`/asset-classes/${id}`),

    listConditionRatings: (query) => http.get("/condition-ratings", query),
    createConditionRating: (rating) => http.post("/condition-ratings", rating),
  };
}
