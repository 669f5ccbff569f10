export function createDispatchApi(http) {
  return {
    listWorkTypes: (query) => http.get("/work-types", query),
    getWorkType: (id) => http.get(`/work-types/${id}`),
    createWorkType: (workType) => http.post("/work-types", workType),
    addStarterWorkTypes: () => http.post("/work-types/starter-list"),
    patchWorkType: (id, patch) => http.patch(`/work-types/${id}`, patch),
    deleteWorkType: (id) => http.delete(`/work-types/${id}`),

    listCrews: (query) => http.get("/crews", query),
    getCrew: (id) => http.get(`/crews/${id}`),
    createCrew: (crew) => http.post("/crews", crew),
    patchCrew: (id, patch) => http.patch(`/crews/${id}`, patch),
    deleteCrew: (id) => http.delete(`/crews/${id}`),

    getDistrictSummary: () => http.get("/districts/summary"),

    bulkEditWorkOrders: (edit) => http.post("/work-orders/bulk-edit", edit),
  };
}
