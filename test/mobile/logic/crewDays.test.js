/** CREW_DAYS sets the number of days, and CREW_FIRST_DAY the seed of the first. */
import { getDurationMs, HOUR_MS } from "@townkeep/domain/timeSpans.js";
import chunk from "lodash/chunk";
import pick from "lodash/pick";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import sum from "lodash/sum";
import seedrandom from "seedrandom";

import { CREW_DAY_ACTIONS } from "../support/crewDayActions";
import { createTestDevice } from "../support/testDevice";

const {
  startInMemoryTestServer,
  createTown,
  createWorkOrder,
  createEquipment,
} = globalThis.serverSide;

const FIRST_DAY = Number(process.env.CREW_FIRST_DAY ?? 1);
const DAY_COUNT = Number(process.env.CREW_DAYS ?? 40);
const DAYS_PER_SERVER = 20;
const ACTIONS_PER_DAY = 20;

const FAULTS = [
  { isOffline: true },
  { dropsReplies: true },
  { refusal: { status: 503, code: "server_error", message: "Unavailable." } },
];

const getHours = (span) => getDurationMs(span) / HOUR_MS;

function summarizeOrder({ status, logEntries, equipmentUses, checklist }) {
  const entries = logEntries.map((entry) => ({
    ...pick(entry, ["id", "memberId", "notes", "materials", "photoKeys"]),
    hours: getHours(entry),
  }));
  return {
    status,
    entries: sortBy(entries, "id"),
    truckHours: sortBy(equipmentUses.map(getHours)),
    isChecked: checklist[0].done,
  };
}

function sortExpectedOrder(expectedOrder) {
  return {
    ...expectedOrder,
    entries: sortBy(expectedOrder.entries, "id"),
    truckHours: sortBy(expectedOrder.truckHours),
  };
}

function calculateExpectedCost({ crew, truck }, { entries, truckHours }) {
  const getEntryCost = ({ memberId, hours, materials }) =>
    hours * crew.find(({ id }) => id === memberId).hourlyRate +
    sum(materials.map(({ qty, unitCost }) => qty * unitCost));
  return sum(entries.map(getEntryCost)) + sum(truckHours) * truck.hourlyRate;
}

async function startDay(town, dayNumber) {
  const name = `day${dayNumber}x`;
  const random = seedrandom(name);
  const orderFields = {
    assignees: [town.worker, town.colleague],
    checklist: ["Cones out"],
  };
  const orders = [
    await createWorkOrder(town.admin, orderFields),
    await createWorkOrder(town.admin, orderFields),
  ];
  const device = createTestDevice(town.server);
  await device.signIn(town.worker);

  const faultRandom = seedrandom(`${name} faults`);
  const faultRate = random() * 0.9;
  device.switches.override = () =>
    faultRandom() < faultRate &&
    FAULTS[Math.floor(faultRandom() * FAULTS.length)];

  const expectedOrders = orders.map((order) => [
    order,
    { status: "open", entries: [], truckHours: [], isChecked: false },
  ]);
  const choose = (values) => values[Math.floor(random() * values.length)];
  return {
    ...town,
    name,
    random,
    choose,
    orders,
    device,
    expected: { orders: new Map(expectedOrders), issueIds: [] },
  };
}

async function simulateDay(day) {
  for (let index = 0; index < ACTIONS_PER_DAY; index += 1) {
    const order = day.choose(day.orders);
    await day.choose(CREW_DAY_ACTIONS)(
      day,
      order,
      day.expected.orders.get(order),
    );
  }
  day.device.switches.override = null;
  await day.device.flush();
}

async function expectServerMatchesModel(day) {
  const { name, admin, device, expected } = day;
  expect({ name, unsentItems: device.getItems() }).toEqual({
    name,
    unsentItems: [],
  });

  for (const [order, expectedOrder] of expected.orders) {
    const storedOrder = await admin.get(`/work-orders/${order.id}`);
    expect({
      name,
      ...summarizeOrder(storedOrder),
      costTotal: storedOrder.costTotal,
    }).toEqual({
      name,
      ...sortExpectedOrder(expectedOrder),
      costTotal: calculateExpectedCost(day, expectedOrder),
    });
  }
  const issues = await admin.get("/issues", { q: name });
  expect(sortBy(issues.items.map(({ id }) => id))).toEqual(
    sortBy(expected.issueIds),
  );
}

// Unassigning keeps the next day's device from fetching this day's orders.
async function endDay({ device, admin, orders }) {
  device.stop();
  for (const { id } of orders)
    await admin.patch(`/work-orders/${id}`, { assigneeIds: [] });
}

const dayBatches = chunk(
  range(FIRST_DAY, FIRST_DAY + DAY_COUNT),
  DAYS_PER_SERVER,
);

test.each(
  dayBatches.map((dayNumbers) => [
    dayNumbers[0],
    dayNumbers.at(-1),
    dayNumbers,
  ]),
)(
  "crew days %i to %i end with exactly the work that was entered",
  async (firstDay, lastDay, dayNumbers) => {
    const server = startInMemoryTestServer();
    const members = await createTown(server);
    const town = {
      ...members,
      server,
      crew: [members.worker.member, members.colleague.member],
      truck: await createEquipment(members.admin),
    };

    for (const dayNumber of dayNumbers) {
      const day = await startDay(town, dayNumber);
      try {
        await simulateDay(day);
        await expectServerMatchesModel(day);
      } finally {
        await endDay(day);
      }
    }
    await server.stop();
  },
);
