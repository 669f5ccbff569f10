/** CREW_DAYS sets the number of days, and CREW_FIRST_DAY the seed of the first. */
import chunk from "lodash/chunk";
import pick from "lodash/pick";
import range from "lodash/range";
import seedrandom from "seedrandom";

import { SUBJECTS } from "../support/crewDay/subjects";
import { createTestDevice } from "../support/testDevice";

const { startInMemoryTestServer, createTown, createWorkOrder, getWorkOrder } =
  globalThis.serverSide;

const FIRST_DAY = Number(process.env.CREW_FIRST_DAY ?? 1);
const DAY_COUNT = Number(process.env.CREW_DAYS ?? 40);
const DAYS_PER_SERVER = 20;
const ACTIONS_PER_DAY = 20;
const BATCH_TIMEOUT_MS = 180_000;

const ACTIONS = SUBJECTS.flatMap(({ actions }) => actions).flatMap(
  ([weight, action]) => Array(weight).fill(action),
);

async function runSubjectStep(stepName, day) {
  for (const subject of SUBJECTS) await subject[stepName]?.(day);
}

async function createModelledOrder({ admin, worker, colleague }) {
  const order = await createWorkOrder(admin, {
    assignees: [worker, colleague],
    checklist: ["Cones out"],
  });
  return { ...order, expected: {} };
}

async function startDay(town, dayNumber) {
  const name = `day${dayNumber}x`;
  const random = seedrandom(name);
  const day = {
    ...town,
    name,
    random,
    createRandom: (purpose) => seedrandom(`${name} ${purpose}`),
    choose: (values) => values[Math.floor(random() * values.length)],
    orders: [await createModelledOrder(town), await createModelledOrder(town)],
    device: createTestDevice(town.server),
    expected: { refusableIds: new Set() },
  };
  await day.device.signIn(town.worker);
  await runSubjectStep("setUp", day);
  return day;
}

async function simulateDay(day) {
  for (let index = 0; index < ACTIONS_PER_DAY; index += 1)
    await day.choose(ACTIONS)(day, day.choose(day.orders));
  await runSubjectStep("finishDay", day);
  day.device.switches.override = null;
  await day.device.flush();
}

async function verifyDay(day) {
  const { admin, device, orders, expected } = day;
  expect(
    device
      .getItems()
      .filter(({ recordId }) => !expected.refusableIds.has(recordId))
      .map((item) =>
        pick(item, ["recordType", "action", "payload", "lastError"]),
      ),
  ).toEqual([]);

  for (const order of orders) order.stored = await getWorkOrder(admin, order);
  await runSubjectStep("verify", day);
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
    const town = { ...(await createTown(server)), server };

    for (const dayNumber of dayNumbers) {
      const day = await startDay(town, dayNumber);
      try {
        await simulateDay(day);
        await verifyDay(day);
      } catch (error) {
        throw new Error(`Crew day ${dayNumber} failed`, { cause: error });
      } finally {
        await endDay(day);
      }
    }
    await server.stop();
  },
  BATCH_TIMEOUT_MS,
);
