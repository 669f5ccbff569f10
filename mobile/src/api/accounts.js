export function createAccountsApi(http) {
  return {
    getConfig: (serverUrl) =>
      http.get("/config", undefined, {
        credentials: { serverUrl, token: null },
      }),
    register: (details) => http.post("/auth/register", details),
    signIn: (credentials) => http.post("/auth/login", credentials),
    signOut: (credentials) => http.post("/auth/logout", {}, { credentials }),
    requestPasswordReset: (details) => http.post("/auth/forgot", details),
    previewPasswordReset: (code) => http.post("/auth/reset/preview", { code }),
    resetPassword: (details) => http.post("/auth/reset", details),
    changePassword: (details) => http.post("/auth/password", details),
    requestEmailChange: (details) => http.post("/auth/email", details),
    previewEmailChange: (code) => http.post("/auth/email/preview", { code }),
    confirmEmailChange: (details) => http.post("/auth/email/confirm", details),
    previewInvite: (code) => http.post("/invites/preview", { code }),
    acceptInvite: (details) => http.post("/invites/accept", details),
    getProfile: (token) =>
      http.get("/me", undefined, { credentials: { token } }),
    getServerStatus: () => http.get("/server-status"),
    confirmRestore: (nextNumbers) =>
      http.post("/server-status/confirm-restore", nextNumbers),
    getFeatureUsage: () => http.get("/me/features"),
    getMapSettings: () => http.get("/me/map"),
    createOrganization: (organization) =>
      http.post("/organizations", organization),
    getOrganization: (id) => http.get(`/organizations/${id}`),
    patchOrganization: (id, patch) => http.patch(`/organizations/${id}`, patch),
  };
}
