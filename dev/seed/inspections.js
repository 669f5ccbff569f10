import { addDays } from "@townkeep/domain/calendar.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { addMilliseconds, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import { patchChecklistItem } from "@townkeep/server/src/operations/workOrders/checklistResults.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { listAllChecklistItems } from "@townkeep/server/src/queries/workOrders/checklistItems.js";
import { listScheduleOrdersFrom } from "@townkeep/server/src/queries/planning/scheduleOrders.js";

import { seedSchedule } from "./schedules.js";

const STOP_DURATION_MS = 15 * MINUTE_MS;

/** For each finished stop, the notes of its failed items by their text. */
const FAILURES_BY_STOP = [
  {},
  {},
  {
    "Caps and threads": "The side cap is seized.",
    "Barrel drains": "Water stands in the barrel and will freeze.",
  },
  {},
];

function seedStop({ context, setTime }, inspector, workOrderId, notesByText) {
  const start = context.clock.now();
  const end = addMilliseconds(start, STOP_DURATION_MS);
  setTime(end);
  for (const { id, text } of listAllChecklistItems(
    context.db,
    inspector.orgId,
    workOrderId,
  )) {
    const note = notesByText[text] ?? null;
    patchChecklistItem(context, inspector, id, {
      result: note ? "fail" : "pass",
      note,
    });
  }
  createLogEntry(
    context,
    inspector,
    createLogEntrySchema.parse({ workOrderId, start, end }),
  );
  changeStatus(context, inspector, { workOrderId, to: "completed" });
}

/** The yearly round of the hydrants, begun yesterday. */
export function seedInspections(town) {
  const { context, crew, assetClasses, today } = town;
  const inspector = crew[1];
  const formerTime = context.clock.now();
  town.setDaysAgo(1);
  const schedule = seedSchedule(town, {
    title: "Hydrant inspection",
    workTypeId: town.workTypesByName["Hydrant inspection"].id,
    category: "other",
    assetClassId: assetClasses.hydrant.id,
    every: { count: 1, unit: "year" },
    firstDueDate: addDays(today, 21),
    leadDays: 30,
    assigneeIds: [inspector.id],
    checklist: ["Clear access", "Caps and threads", "Flow", "Barrel drains"],
  });
  const orders = listScheduleOrdersFrom(context.db, schedule, today);
  FAILURES_BY_STOP.forEach((notesByText, index) =>
    seedStop(town, inspector, orders[index].id, notesByText),
  );
  town.setTime(formerTime);
}
