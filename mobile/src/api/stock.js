export function createStockApi(http) {
  return {
    listStockItems: (query) => http.get("/stock-items", query),
    getStockItem: (id) => http.get(`/stock-items/${id}`),
    createStockItem: (item) => http.post("/stock-items", item),
    patchStockItem: (id, patch) => http.patch(`/stock-items/${id}`, patch),
    createMaterialMatch: (id, match) =>
      http.post(`/stock-items/${id}/matches`, match),
    deleteMaterialMatch: (id, matchId) =>
      http.delete(`/stock-items/${id}/matches/${matchId}`),

    listStockMovements: (query) => http.get("/stock-movements", query),
    createStockMovement: (movement) => http.post("/stock-movements", movement),
    deleteStockMovement: (id) => http.delete(`/stock-movements/${id}`),
  };
}
