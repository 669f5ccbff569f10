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
  };
}
