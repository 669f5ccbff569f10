import { addDays, getDayStart } from "@townkeep/domain/calendar.js";
import { CATEGORY_BY_ASSET_TYPE } from "@townkeep/domain/enums.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createEquipmentUse } from "@townkeep/server/src/operations/workLog/equipmentUses.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";
import max from "lodash/max.js";

import { JOB_KINDS } from "./catalog.js";
import { getStreetLocation, STREETS } from "./geography.js";

const HISTORY_DAY_COUNT = 365;
const RECENT_DAY_COUNT = 12;
const WEIGHTED_JOB_KINDS = JOB_KINDS.flatMap((job) =>
  Array(job.weight ?? 1).fill(job),
);
// Some of these exceed a type's target days.
const RESPONSE_DAY_COUNTS = [1, 1, 1, 1, 1, 1, 2, 2, 3, 4, 8];
const PRIORITIES = [
  "low",
  "normal",
  "normal",
  "normal",
  "normal",
  "high",
  "high",
  "urgent",
];

function chooseLocation({ assets, random, choose }, { category }) {
  const assetCategory = category === "other" ? "road" : category;
  const asset = choose(
    assets.filter(({ type }) => CATEGORY_BY_ASSET_TYPE[type] === assetCategory),
  );
  const street = STREETS.find(({ name }) => asset.name.startsWith(name));
  const { lat, lng, address } =
    asset.type === "road_segment" ? getStreetLocation(street, random()) : asset;
  return {
    assetId: asset.id,
    lat,
    lng,
    address: address ?? asset.name,
    suffix: street ? `on ${street.name}` : `at ${asset.name}`,
  };
}

function chooseFinalStatus({ random, choose }, daysAgo) {
  if (daysAgo > RECENT_DAY_COUNT)
    return random() < 0.04 ? "cancelled" : "completed";
  return daysAgo < 2
    ? "open"
    : choose([
        "open",
        "open",
        "in_progress",
        "in_progress",
        "on_hold",
        "completed",
        "completed",
      ]);
}

function chooseWorkDate({ choose }, createdDate, daysAgo) {
  const dayCount = daysAgo > RECENT_DAY_COUNT ? choose(RESPONSE_DAY_COUNTS) : 1;
  const date = addDays(createdDate, dayCount);
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  return isWeekend ? addDays(createdDate, 1) : date;
}

/** A span on `date` that follows the earlier work of each member and machine in `resources`. */
function reserveSpan({ choose, timeZone, latestEnds }, date, resources) {
  const keys = resources.map(({ id }) => `${date} ${id}`);
  const start = max([
    addMilliseconds(
      getDayStart(date, timeZone),
      choose([7, 7.5, 8, 8.5, 9]) * HOUR_MS,
    ),
    ...keys.map((key) => latestEnds.get(key)),
  ]);
  const end = addMilliseconds(start, choose([1, 1.5, 2, 2.25, 3, 4]) * HOUR_MS);
  for (const key of keys) latestEnds.set(key, end);
  return { start, end };
}

function logShift(town, workOrder, job, workers, date) {
  const { context, choose } = town;
  const machine = town.equipment.find(
    ({ identifier }) => identifier === job.equipment,
  );
  const span = {
    workOrderId: workOrder.id,
    ...reserveSpan(town, date, [...workers, machine]),
  };
  town.setTime(span.end);

  const [leader, ...helpers] = workers;
  const overtime = town.random() < 0.08;
  const materials = job.material
    ? [
        {
          ...job.material,
          qty: job.material.unitCost > 40 ? 1 : choose([1, 2, 3, 4]),
        },
      ]
    : [];
  createLogEntry(
    context,
    leader,
    createLogEntrySchema.parse({
      ...span,
      overtime,
      materials,
      notes: job.note,
      quantity:
        job.quantities && town.random() < 0.95 ? choose(job.quantities) : null,
    }),
  );
  for (const { id } of helpers)
    createLogEntry(
      context,
      leader,
      createLogEntrySchema.parse({ ...span, overtime, memberId: id }),
    );
  createEquipmentUse(context, leader, { ...span, equipmentId: machine.id });
}

/** Most unfinished work has been planned again for the coming days, so that little is overdue. */
function chooseDueDate({ random, choose, today }, createdDate, status) {
  const draw = random();
  if (draw < 0.1) return null;
  const dayCount = choose([3, 5, 7, 10]);
  return isUnfinished({ status }) && draw > 0.3
    ? addDays(today, dayCount - 3)
    : addDays(createdDate, dayCount);
}

function seedWorkOrder(town, daysAgo) {
  const { context, supervisor, crew, random, choose } = town;
  const job = choose(WEIGHTED_JOB_KINDS);
  const { suffix, ...location } = chooseLocation(town, job);
  const status = chooseFinalStatus(town, daysAgo);
  const isUnassigned = status === "open" && random() < 0.3;
  const workers = isUnassigned
    ? []
    : crew.filter(({ id }) =>
        town.crewsByName[job.crewName].memberIds.includes(id),
      );
  const createdDate = town.setDaysAgo(daysAgo);

  const { record: workOrder } = createWorkOrder(
    context,
    random() < 0.25 ? town.admin : supervisor,
    createWorkOrderSchema.parse({
      ...job,
      ...location,
      title: `${job.title} ${suffix}`,
      priority: choose(PRIORITIES),
      workTypeId: town.workTypesByName[job.workTypeName].id,
      assigneeIds: workers.map(({ id }) => id),
      dueDate: chooseDueDate(town, createdDate, status),
    }),
  );

  const workOrderId = workOrder.id;
  if (status === "cancelled") {
    changeStatus(context, supervisor, {
      workOrderId,
      to: status,
      note: "The utility company has already repaired it.",
    });
  } else if (status !== "open") {
    logShift(
      town,
      workOrder,
      job,
      workers,
      chooseWorkDate(town, createdDate, daysAgo),
    );
    changeStatus(context, workers[0], {
      workOrderId,
      to: status,
      note: status === "on_hold" ? "Waiting for parts." : null,
    });
  }
}

function seedUnpinnedOrder({ context, supervisor }) {
  createWorkOrder(
    context,
    supervisor,
    createWorkOrderSchema.parse({
      title: "Clear the blocked culvert",
      category: "road",
      priority: "normal",
      address: "Quarry Avenue, past the last house",
    }),
  );
}

/** A year of work, finished but for the last two weeks. */
export function seedWorkOrders(town) {
  const latestEnds = new Map();
  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 1; daysAgo -= 1) {
    const isEveOfWeekend = [5, 6].includes(
      new Date(addDays(town.today, -daysAgo)).getUTCDay(),
    );
    if (isEveOfWeekend) continue;
    const orderCount =
      daysAgo > RECENT_DAY_COUNT ? town.choose([1, 1, 2, 2]) : 4;
    for (let index = 0; index < orderCount; index += 1)
      seedWorkOrder({ ...town, latestEnds }, daysAgo);
  }
  seedUnpinnedOrder(town);
}
