/** Eight hours of vacation on 2026-01-13, unless `fields` say otherwise. */
export function enterOtherHours(client, fields) {
  return client.post("/other-hours", {
    code: "vacation",
    date: "2026-01-13",
    hours: 8,
    ...fields,
  });
}

export function approvePeriod(client, period) {
  return client.post("/timesheet-approvals", period);
}
