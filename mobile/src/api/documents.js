export function createDocumentsApi(http) {
  return {
    getDaySheet: (query) => http.get("/day-sheet", query),
    getPlaceHistory: (query) => http.get("/place-history", query),
  };
}
