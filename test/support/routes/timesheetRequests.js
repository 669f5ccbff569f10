import { approvePeriod, enterOtherHours } from "../timesheetFactories.js";
import {
  CREATE_FIELDS,
  DATE_RANGE,
  PAGE_QUERY,
  PATCH_FIELDS,
} from "./sampleValues.js";

export async function createTimesheetRecords({ admin, worker }) {
  const approval = await approvePeriod(admin, {
    from: "2025-11-01",
    to: "2025-11-30",
  });
  return {
    approvalId: approval.id,
    otherHoursId: (await enterOtherHours(worker)).id,
  };
}

export function buildTimesheetRequests(ids) {
  const query = { ...DATE_RANGE, memberId: ids.workerId };
  const dateQuery = { date: DATE_RANGE.from };
  const recordRequest = {
    access: "assigned",
    params: { id: ids.otherHoursId },
  };
  const hours = {
    memberId: ids.workerId,
    code: "yard",
    date: "2026-01-12",
    hours: 2.5,
    overtime: false,
    note: "Washed the trucks",
  };

  return {
    "GET /timesheets": { access: "member", query },
    "GET /timesheets/entries": { access: "member", query },
    "GET /timesheets/mine": { access: "member", query: dateQuery },
    "GET /timesheets/period": { access: "office", query: dateQuery },
    "GET /timesheets.csv": { access: "office", query },
    "GET /timesheet-approvals": { access: "office", query: PAGE_QUERY },
    "POST /timesheet-approvals": {
      access: "office",
      body: { ...CREATE_FIELDS, ...DATE_RANGE, version: "" },
    },
    "DELETE /timesheet-approvals/:id": {
      access: "admin",
      params: { id: ids.approvalId },
    },
    "GET /other-hours/:id": recordRequest,
    "POST /other-hours": {
      access: "author",
      body: { ...CREATE_FIELDS, ...hours },
    },
    "PATCH /other-hours/:id": {
      ...recordRequest,
      body: { ...PATCH_FIELDS, ...hours },
    },
    "DELETE /other-hours/:id": { ...recordRequest, query: { deletedAt: "" } },
  };
}
