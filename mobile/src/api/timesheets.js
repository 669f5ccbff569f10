export function createTimesheetsApi(http) {
  return {
    getPayPeriod: (query) => http.get("/timesheets/period", query),
    getTimesheet: (query) => http.get("/timesheets", query),
    getTimesheetEntries: (query) => http.get("/timesheets/entries", query),
    getOwnHours: (query) => http.get("/timesheets/mine", query),
    describeTimesheetDownload: (query) =>
      http.describeDownload("/timesheets.csv", query),
    approvePeriod: (approval) => http.post("/timesheet-approvals", approval),
    withdrawApproval: (id) => http.delete(`/timesheet-approvals/${id}`),

    getOtherHours: (id) => http.get(`/other-hours/${id}`),
    createOtherHours: (record) => http.post("/other-hours", record),
    patchOtherHours: (id, patch) => http.patch(`/other-hours/${id}`, patch),
    deleteOtherHours: (id, query) => http.delete(`/other-hours/${id}`, query),
  };
}
