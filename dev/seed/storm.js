/** A two-night snowstorm with a claim. The pickup is left without a cost code or an operator. */
import { addDays, getDayStart } from "@townkeep/domain/calendar.js";
import { createEquipmentSchema } from "@townkeep/domain/schemas/equipment.js";
import { createLogEntrySchema } from "@townkeep/domain/schemas/logEntries.js";
import { createOutsideCostSchema } from "@townkeep/domain/schemas/outsideCosts.js";
import { createProjectSchema } from "@townkeep/domain/schemas/projects.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import { addMilliseconds, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import { createEquipment } from "@townkeep/server/src/operations/equipment.js";
import { createEquipmentUse } from "@townkeep/server/src/operations/workLog/equipmentUses.js";
import { createLogEntry } from "@townkeep/server/src/operations/workLog/logEntries.js";
import { patchMember } from "@townkeep/server/src/operations/accounts/members.js";
import { patchOrganization } from "@townkeep/server/src/operations/accounts/organizations.js";
import { createOutsideCost } from "@townkeep/server/src/operations/costs/outsideCosts.js";
import { createProject } from "@townkeep/server/src/operations/costs/projects.js";
import { changeStatus } from "@townkeep/server/src/operations/workOrders/statusChanges.js";
import { createWorkOrder } from "@townkeep/server/src/operations/workOrders/workOrders.js";

import { getStreetLocation, STREETS } from "./geography.js";

const STORM_DAYS_AGO = 19;

// In the order of the town's crew.
const JOB_TITLES = [
  "Crew leader",
  "Truck driver",
  "Truck driver",
  "Electrician",
  "Laborer",
  "Groundskeeper",
  "Equipment operator",
  "Laborer",
];

// The codes and claim rates are invented.
// prettier-ignore
const STORM_EQUIPMENT = [
  { name: "Plow truck 1", type: "Truck", identifier: "T-21", hourlyRate: 72, costCode: "8721", claimRate: 84.35 },
  { name: "Plow truck 2", type: "Truck", identifier: "T-22", hourlyRate: 72, costCode: "8721", claimRate: 84.35 },
  { name: "Wheel loader", type: "Loader", identifier: "L-01", hourlyRate: 88, costCode: "8393", claimRate: 76.27 },
];

const listSalt = (qty) => [{ desc: "Road salt, ton", qty, unitCost: 78.45 }];

// `from` and `to` are hours after the midnight before the first night.
// prettier-ignore
const JOBS = [
  { title: "Plow and salt the north side", shifts: [
    { crewIndex: 1, machine: "T-21", from: 19, to: 23, materials: listSalt(7.5) },
    { crewIndex: 1, machine: "T-21", from: 23, to: 29.5, overtime: true },
    { crewIndex: 1, machine: "T-21", from: 45, to: 52.25, overtime: true, materials: listSalt(5.25) },
  ] },
  { title: "Plow and salt the south side", shifts: [
    { crewIndex: 2, machine: "T-22", from: 20, to: 28, materials: listSalt(8) },
    { crewIndex: 2, machine: "T-22", from: 44.5, to: 53.25, overtime: true, materials: listSalt(6.5) },
    { crewIndex: 0, machine: "T-12", from: 46, to: 49.75, overtime: true },
  ] },
  { title: "Haul snow from downtown", shifts: [
    { crewIndex: 6, machine: "L-01", from: 46.25, to: 54, overtime: true },
    { crewIndex: 4, from: 47, to: 54 },
  ], bills: [
    { dayIndex: 2, kind: "contract", vendor: "Berkshire Hauling", reference: "20417", description: "Two tri-axle trucks with drivers", amount: 3480 },
    { dayIndex: 1, kind: "rental", vendor: "Valley Rentals", reference: "R-5531", description: "Light tower", amount: 265.5 },
    { dayIndex: 6, kind: "contract", vendor: "Berkshire Hauling", reference: "CN-88", description: "An hour billed twice", amount: -217.5 },
  ] },
];

function seedStaffDetails({ context, admin, crew }) {
  patchOrganization(context, admin, {
    fringePct: 38.5,
    overtimeFringePct: 14.25,
  });
  for (const [index, jobTitle] of JOB_TITLES.entries()) {
    patchMember(context, admin, crew[index].id, {
      jobTitle,
      employeeId: `PW-0${140 + index * 7}`,
    });
  }
  patchMember(context, admin, crew[4].id, {
    fringePct: 12,
    overtimeFringePct: 12,
  });
}

function seedShift(
  storm,
  workOrderId,
  { crewIndex, machine, from, to, ...entryFields },
) {
  const { context, supervisor, crew, machines, getTime, setTime } = storm;
  const work = { workOrderId, start: getTime(from), end: getTime(to) };
  const memberId = crew[crewIndex].id;
  setTime(work.end);
  createLogEntry(
    context,
    supervisor,
    createLogEntrySchema.parse({ ...work, ...entryFields, memberId }),
  );
  if (!machine) return;
  const { id, costCode } = machines.find(
    ({ identifier }) => identifier === machine,
  );
  createEquipmentUse(context, supervisor, {
    ...work,
    equipmentId: id,
    operatorId: costCode ? memberId : null,
  });
}

function seedJob(storm, { title, shifts, bills = [] }, street) {
  const { context, supervisor, crew, projectId, firstDate, getTime, setTime } =
    storm;
  setTime(getTime(15));
  const { id: workOrderId } = createWorkOrder(
    context,
    supervisor,
    createWorkOrderSchema.parse({
      ...getStreetLocation(street, 0.5),
      title,
      category: "road",
      workTypeId: storm.workTypesByName["Plowing and salting"].id,
      priority: "urgent",
      projectId,
      assigneeIds: shifts.map(({ crewIndex }) => crew[crewIndex].id),
    }),
  ).record;
  for (const shift of shifts) seedShift(storm, workOrderId, shift);
  setTime(getTime(55));
  changeStatus(context, supervisor, { workOrderId, to: "completed" });
  for (const { dayIndex, ...bill } of bills) {
    storm.setDaysAgo(STORM_DAYS_AGO - 7);
    const date = addDays(firstDate, dayIndex);
    createOutsideCost(
      context,
      supervisor,
      createOutsideCostSchema.parse({ ...bill, workOrderId, date }),
    );
  }
}

export function seedStorm(town) {
  const { context, admin, supervisor, equipment, timeZone } = town;
  const firstDate = town.setDaysAgo(STORM_DAYS_AGO);
  seedStaffDetails(town);
  const stormMachines = STORM_EQUIPMENT.map(
    (input) =>
      createEquipment(context, admin, createEquipmentSchema.parse(input))
        .record,
  );
  const project = createProject(
    context,
    supervisor,
    createProjectSchema.parse({
      name: "Two-night snowstorm",
      reference: "State storm aid, project 12",
      location: "Town-wide",
      description: "Plowing, salting and hauling after 26 inches of snow.",
    }),
  ).record;
  const storm = {
    ...town,
    firstDate,
    projectId: project.id,
    machines: [...equipment, ...stormMachines],
    getTime: (hours) =>
      addMilliseconds(getDayStart(firstDate, timeZone), hours * HOUR_MS),
  };
  for (const [index, job] of JOBS.entries())
    seedJob(storm, job, STREETS[index]);
}
