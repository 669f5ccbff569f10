export function createPlanningApi(http) {
  return {
    listSchedules: (query) => http.get("/schedules", query),
    getSchedule: (id) => http.get(`/schedules/${id}`),
    createSchedule: (schedule) => http.post("/schedules", schedule),
    previewSchedulePatch: (id, patch) =>
      http.post(`/schedules/${id}/preview`, patch),
    patchSchedule: (id, patch) => http.patch(`/schedules/${id}`, patch),
    runSchedule: (id, run) => http.post(`/schedules/${id}/run`, run),
    endSchedule: (id, options) => http.post(`/schedules/${id}/end`, options),

    listNotifications: (query) => http.get("/notifications", query),
    markNotificationsRead: (ids) => http.post("/notifications/read", { ids }),
  };
}
