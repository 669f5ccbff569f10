import { getDayStart } from "@townkeep/domain/calendar.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";
import max from "lodash/max.js";

import { getStreetLocation, STREETS } from "./geography.js";

const FIRST_HOUR = 8;
const LAST_HOUR = 18;

// prettier-ignore
const STANDING_ORDERS = [
  { crewName: "Road crew", typeName: "Shoulders and ditches", title: "Rebuild the shoulders" },
  { crewName: "Signs and drains", typeName: "Shoulders and ditches", title: "Clear the roadside ditches" },
  { crewName: "Lighting crew", typeName: "LED conversion", title: "Convert streetlights to LED" },
  { crewName: "Parks crew", typeName: "Street tree pruning", title: "Prune the street trees" },
];

/** One long job for each crew to do between calls. Returns the orders' ids by member id. */
export function seedStandingOrders({
  context,
  supervisor,
  crewsByName,
  workTypesByName,
}) {
  return new Map(
    STANDING_ORDERS.flatMap(({ crewName, typeName, title }, index) => {
      const { memberIds } = crewsByName[crewName];
      const input = createWorkOrderSchema.parse({
        title,
        category: workTypesByName[typeName].category,
        workTypeId: workTypesByName[typeName].id,
        ...getStreetLocation(STREETS[index + 2], 0.2 + index * 0.17),
        priority: "low",
        assigneeIds: memberIds,
      });
      const { id } = createWorkOrder(context, supervisor, input).record;
      return memberIds.map((memberId) => [memberId, id]);
    }),
  );
}

/** Logs `hours` after the member's `logEntries` of that `date`, unless they would end after LAST_HOUR. */
export function logStandingWork(town, member, { date, hours, logEntries }) {
  const addHours = (time, count) => addMilliseconds(time, count * HOUR_MS);
  const dayStart = getDayStart(date, town.timeZone);
  const start = max([
    addHours(dayStart, FIRST_HOUR),
    ...logEntries.map((entry) => entry.end),
  ]);
  const end = addHours(start, hours);
  if (end > addHours(dayStart, LAST_HOUR)) return;

  const workOrderId = town.standingOrderIds.get(member.id);
  createLogEntry(
    town.context,
    member,
    createLogEntrySchema.parse({ workOrderId, start, end }),
  );
}
