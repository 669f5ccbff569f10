import { addDays } from "@townkeep/domain/calendar.js";
import { createAssetSchema } from "@townkeep/domain/schemas/assets.js";
import { createScheduleSchema } from "@townkeep/domain/schemas/schedules.js";
import { createAsset } from "@townkeep/server/src/operations/assets/assets.js";
import { createSchedule } from "@townkeep/server/src/operations/planning/schedules.js";
import { performScheduleTasks } from "@townkeep/server/src/operations/planning/scheduleTasks.js";
import times from "lodash/times.js";

import { getStreetLocation, STREETS } from "./geography.js";

const PLOW_ROUTE_COUNT = 12;

/** Creates a schedule with all of its due orders, and returns it. */
export function seedSchedule({ context, supervisor }, fields) {
  const { record } = createSchedule(
    context,
    supervisor,
    createScheduleSchema.parse({ priority: "normal", leadDays: 5, ...fields }),
  );
  let hasMore = true;
  while (hasMore) hasMore = performScheduleTasks(context, record);
  return record;
}

function seedPlowRoute({ context, supervisor }, index) {
  const route = createAssetSchema.parse({
    name: `Plow route ${index + 1}`,
    type: "road_segment",
    tag: `PLOW-${index + 1}`,
    ...getStreetLocation(
      STREETS[index % STREETS.length],
      (index + 1) / (PLOW_ROUTE_COUNT + 1),
    ),
  });
  return createAsset(context, supervisor, route).record.id;
}

export function seedSchedules(town) {
  const { crew, assets, today, workTypesByName } = town;
  const parkIds = assets
    .filter(({ type }) => type === "common_space")
    .map(({ id }) => id);
  const schedules = [
    {
      title: "Playground inspection",
      category: "common_space",
      every: { count: 1, unit: "month" },
      firstDueDate: addDays(today, 1),
      assetIds: parkIds.slice(1, 3),
      assigneeIds: [crew[0].id],
      checklist: [
        "Swing chains and seats",
        "Slide surface and steps",
        "Depth of the wood chips",
        "Gates and fencing",
      ],
    },
    {
      title: "Mow the parks",
      workTypeId: workTypesByName.Mowing.id,
      category: "common_space",
      every: { count: 2, unit: "week" },
      months: [4, 5, 6, 7, 8, 9, 10],
      firstDueDate: addDays(today, 9),
      assetIds: parkIds,
      assigneeIds: [crew[4].id],
    },
    {
      title: "Night lamp patrol",
      category: "lighting",
      every: { count: 1, unit: "week" },
      firstDueDate: today,
      ...getStreetLocation(STREETS[0], 0.45),
      assigneeIds: [crew[3].id],
      checklist: ["North of Main Street", "South of Main Street"],
    },
    {
      title: "Sweep Mill Road",
      workTypeId: workTypesByName["Street sweeping"].id,
      category: "road",
      every: { count: 2, unit: "week" },
      firstDueDate: today,
      ...getStreetLocation(STREETS[1], 0.4),
      paused: true,
    },
    {
      title: "Plow and salt",
      workTypeId: workTypesByName["Plowing and salting"].id,
      category: "road",
      priority: "high",
      onDemand: true,
      every: { count: 1, unit: "year" },
      firstDueDate: today,
      assetIds: times(PLOW_ROUTE_COUNT, (index) => seedPlowRoute(town, index)),
    },
  ];
  for (const schedule of schedules) seedSchedule(town, schedule);
}
