/** A job arrives once, with its work. One from a device that knew the switch to be off stays on it. */
import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { buildFieldJob } from "@townkeep/mobile/src/utils/workLog/buildFieldJob";
import {
  buildStatusChange,
  buildTarget,
} from "@townkeep/mobile/src/utils/workLog/workRecords";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { defineOfficeAct } from "./officeActs";

const { getWorkOrder } = globalThis.serverSide;

function setSwitch({ admin, organization }, fieldCanCreateOrders) {
  return admin.patch(`/organizations/${organization.id}`, {
    fieldCanCreateOrders,
  });
}

async function startJob(day) {
  const { runtime } = day.device;
  const record = buildFieldJob(runtime, {
    workType: day.jobType,
    assignees: day.crew,
    address: day.name,
  });
  await runtime.outbox.createRecords([record]);
  const { jobsDisabledAt } = day.expected;
  day.openJob = {
    id: record.recordId,
    checklistItemId: record.payload.checklistItems[0].id,
    isRefused:
      jobsDisabledAt && record.payload.settingsUpdatedAt >= jobsDisabledAt,
  };
}

async function finishJob(day) {
  const { device, expected, openJob } = day;
  const { runtime } = device;
  const { id, checklistItemId, isRefused } = openJob;
  const hours = day.choose([1, 2.5]);
  const photoKeys = day.choose([false, true])
    ? [await device.storePhoto()]
    : [];

  const entries = await device.saveLog(openJob, {
    hours,
    members: day.crew,
    photoKeys,
  });
  await runtime.outbox.updateRecord(
    buildTarget(openJob, "checklistItem", checklistItemId),
    { changes: { done: true } },
  );
  const completion = buildStatusChange(
    runtime,
    { id, status: "in_progress" },
    { to: "completed" },
  );
  await runtime.outbox.createRecords([completion]);
  day.openJob = null;

  if (isRefused) {
    const recordIds = [
      id,
      checklistItemId,
      ...[...entries, completion].map(({ recordId }) => recordId),
    ];
    expected.heldJobRecordIds.push(...recordIds);
    for (const recordId of recordIds) expected.refusableIds.add(recordId);
  } else {
    expected.jobs.push({
      id,
      status: "completed",
      isTicked: true,
      hours: hours * day.crew.length,
      photoKeys,
    });
  }
}

async function withdrawTypeOrSwitch(day) {
  if (day.choose([false, true])) {
    await day.admin.patch(`/work-types/${day.jobType.id}`, { archived: true });
  } else {
    const { updatedAt } = await setSwitch(day, false);
    day.expected.jobsDisabledAt ??= updatedAt;
  }
}

function summarizeJob({ id, status, checklist, logEntries }) {
  return {
    id,
    status,
    isTicked: checklist[0].done,
    hours: sumBy(logEntries, getDurationMs) / HOUR_MS,
    photoKeys: logEntries.flatMap((entry) => entry.photoKeys),
  };
}

export const fieldJobs = {
  async setUp(day) {
    await setSwitch(day, true);
    day.jobType = await day.admin.post("/work-types", {
      name: day.name,
      category: "road",
      checklist: ["Cones out"],
    });
    Object.assign(day.expected, { jobs: [], heldJobRecordIds: [] });
  },
  actions: [
    [2, (day) => (day.openJob ? finishJob(day) : startJob(day))],
    [1, defineOfficeAct(withdrawTypeOrSwitch)],
  ],
  finishDay: (day) => day.openJob && finishJob(day),
  async verify({ admin, device, expected, jobType }) {
    const { items } = await admin.get("/work-orders", {
      workTypeId: jobType.id,
    });
    const jobs = await Promise.all(
      items.map((job) => getWorkOrder(admin, job)),
    );

    expect(sortBy(jobs.map(summarizeJob), "id")).toEqual(
      sortBy(expected.jobs, "id"),
    );
    expect(device.getItems().map(({ recordId }) => recordId)).toEqual(
      expect.arrayContaining(expected.heldJobRecordIds),
    );
    // Unassigning keeps the next day's device from fetching them.
    for (const { id } of jobs)
      await admin.patch(`/work-orders/${id}`, { assigneeIds: [] });
  },
};
