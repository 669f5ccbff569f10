import { addDays } from "@townkeep/domain/calendar.js";
import { createScheduleSchema } from "@townkeep/domain/schemas/schedules.js";
import { createSchedule } from "@townkeep/server/src/operations/schedules.js";

import { getStreetLocation, STREETS } from "./geography.js";

export function seedSchedules({ context, supervisor, crew, assets, today }) {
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
      category: "road",
      every: { count: 2, unit: "week" },
      firstDueDate: today,
      ...getStreetLocation(STREETS[1], 0.4),
      paused: true,
    },
  ];
  for (const schedule of schedules) {
    createSchedule(
      context,
      supervisor,
      createScheduleSchema.parse({
        priority: "normal",
        leadDays: 5,
        ...schedule,
      }),
    );
  }
}
