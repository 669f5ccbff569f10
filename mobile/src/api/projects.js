export function createProjectsApi(http) {
  return {
    listProjects: (query) => http.get("/projects", query),
    getProject: (id) => http.get(`/projects/${id}`),
    createProject: (project) => http.post("/projects", project),
    patchProject: (id, patch) => http.patch(`/projects/${id}`, patch),
    getClaim: ({ id, ...claimWindow }) =>
      http.get(`/projects/${id}/claim`, claimWindow),
    describeClaimDownload: ({ id, ...claimWindow }) =>
      http.describeDownload(`/projects/${id}/claim.xlsx`, claimWindow),

    getOutsideCost: (id) => http.get(`/outside-costs/${id}`),
    createOutsideCost: (cost) => http.post("/outside-costs", cost),
    patchOutsideCost: (id, patch) => http.patch(`/outside-costs/${id}`, patch),
    deleteOutsideCost: (id) => http.delete(`/outside-costs/${id}`),
  };
}
