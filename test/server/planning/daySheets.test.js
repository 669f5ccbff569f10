import assert from "node:assert/strict";
import { after, test } from "node:test";

import { insertManyWorkOrders } from "../../support/bulkRecords.js";
import {
  changeStatus,
  createAdmin,
  createTown,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const DATE = "2126-03-04";

const server = await acquireSharedServer();
after(server.release);

const { admin, supervisor, worker, colleague } = await createTown(server);
const assignOrder = (title, fields) =>
  createWorkOrder(admin, { title, assignees: [worker], ...fields });

await assignOrder("Undated");
await assignOrder("Later", { dueDate: "2126-03-05" });
await assignOrder("Earlier", { dueDate: "2126-03-01" });
await assignOrder("Colleague's", { assignees: [colleague], priority: "low" });
await changeStatus(admin, await assignOrder("Cancelled"), "cancelled", {
  note: "Not ours",
});
await logWork(
  worker,
  await assignOrder("Shared", {
    assignees: [worker, colleague],
    dueDate: DATE,
    priority: "urgent",
    checklist: ["Set out cones"],
  }),
);

function getSheet(assignees, query, client = supervisor) {
  const memberIds = assignees.map(({ member }) => member.id).join();
  return client.get("/day-sheet", { memberIds, ...query });
}

async function listTitles(...args) {
  return (await getSheet(...args)).items.map(({ title }) => title);
}

test("a sheet lists unfinished orders that are due by the day or undated, most pressing first", async () => {
  assert.deepEqual(await listTitles([worker], { dueTo: DATE }), [
    "Shared",
    "Earlier",
    "Undated",
  ]);
});

test("dueFrom excludes earlier and undated orders", async () => {
  assert.deepEqual(await listTitles([worker], { dueFrom: DATE }), [
    "Shared",
    "Later",
  ]);
});

test("a sheet for several people lists a shared order once", async () => {
  assert.deepEqual(await listTitles([worker, colleague]), [
    "Shared",
    "Earlier",
    "Later",
    "Undated",
    "Colleague's",
  ]);
});

test("an order carries its checklist", async () => {
  const { items } = await getSheet([worker]);
  assert.equal(items[0].checklist[0].text, "Set out cones");
});

test("a sheet holds no rate, cost or contact", async () => {
  assert.doesNotMatch(
    JSON.stringify(await getSheet([worker])),
    /hourlyRate|costTotal|reporterContact/,
  );
});

test("another organization's member has no orders", async () => {
  assert.deepEqual(
    await listTitles([worker], {}, await createAdmin(server)),
    [],
  );
});

test("orders beyond the first 200 are counted", async () => {
  await insertManyWorkOrders(server, admin, 203, {
    assigneeIds: [supervisor.member.id],
  });
  const { items, omittedCount } = await getSheet([supervisor]);
  assert.deepEqual([items.length, omittedCount], [200, 3]);
});
