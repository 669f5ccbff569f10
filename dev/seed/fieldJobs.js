import { createIssueSchema } from "@townkeep/domain/schemas/issues.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createFieldJob } from "@townkeep/server/src/operations/workOrders/fieldJobs.js";
import { createIssue } from "@townkeep/server/src/operations/issues/issues.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { listAllWorkTypes } from "@townkeep/server/src/queries/planning/workTypes.js";

import { getStreetLocation, STREETS } from "./geography.js";

/** A fallen tree that a crew cleared unasked at 2 a.m., and a caller's urgent report of the same tree. */
export function seedFieldJob(town) {
  const { context, supervisor } = town;
  const crew = town.crew.slice(0, 2);
  const [worker] = crew;
  const location = getStreetLocation(STREETS[1], 0.3);
  town.setDaysAgo(1);
  const start = addMilliseconds(context.clock.now(), -7.25 * HOUR_MS);
  const end = addMilliseconds(start, 1.5 * HOUR_MS);

  town.setTime(start);
  createIssue(
    context,
    supervisor,
    createIssueSchema.parse({
      ...location,
      category: "common_space",
      text: "A maple came down in the wind and blocks one lane.",
      reporterContact: "Nora O'Neil, (413) 555-0164",
      urgent: true,
    }),
  );
  const { id: workOrderId } = createFieldJob(context, worker, {
    ...location,
    title: "Tree work",
    category: "common_space",
    workTypeId: listAllWorkTypes(context.db, worker.orgId).find(
      ({ name }) => name === "Tree work",
    )?.id,
    checklist: [],
    assigneeIds: crew.map(({ id }) => id),
  }).record;

  town.setTime(end);
  for (const { id: memberId } of crew)
    createLogEntry(
      context,
      worker,
      createLogEntrySchema.parse({
        workOrderId,
        memberId,
        start,
        end,
        overtime: true,
      }),
    );
  changeStatus(context, worker, { workOrderId, to: "completed" });
}
