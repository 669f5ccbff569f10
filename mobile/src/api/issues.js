export function createIssuesApi(http) {
  return {
    listIssues: (query) => http.get("/issues", query),
    listIssueClusters: (query) => http.get("/issues/map", query),
    listWorkAtAddress: (query) => http.get("/issues/at-address", query),
    getIssue: (id) => http.get(`/issues/${id}`),
    createIssue: (issue) => http.post("/issues", issue),
    patchIssue: (id, patch) => http.patch(`/issues/${id}`, patch),
    convertIssue: (id, workOrder) =>
      http.post(`/issues/${id}/convert`, workOrder),
    convertEachIssue: (batch) => http.post("/issues/convert-each", batch),
    markIssueDuplicate: (id, decision) =>
      http.post(`/issues/${id}/duplicate`, decision),
    rejectIssue: (id, decision) => http.post(`/issues/${id}/reject`, decision),
    restoreIssue: (id, decision) =>
      http.post(`/issues/${id}/restore`, decision),

    listPairings: (query) => http.get("/pairings", query),
    createPairing: (pairing) => http.post("/pairings", pairing),
    replacePairingKey: (id) => http.post(`/pairings/${id}/key`),
    revokePairing: (id) => http.delete(`/pairings/${id}`),
  };
}
