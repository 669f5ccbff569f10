import assert from "node:assert/strict";
import { after, before, test } from "node:test";

import {
  allocateEquipment,
  createAsset,
  createEquipment,
  createTown,
  createWorkOrder,
  getWorkOrder,
  logWork,
} from "../support/factories.js";
import { parseCsv, pickColumns } from "../support/financeFactories.js";
import { acquireSharedServer } from "../support/sharedServer.js";

const RANGE = { from: "2026-01-01", to: "2026-01-31" };
const ASSET_LABELS = ["Bench (Elm Park)", "Bench (Mill Pond)"];

let server;
let town;
let memberLabels;
let workOrder;

const listLabels = (records) =>
  records.flatMap(({ label }) => label ?? []).sort();

before(async () => {
  server = await acquireSharedServer();
  town = await createTown(server);
  const { admin, worker } = town;
  const { id, name, email } = worker.member;
  const namesake = await admin.post("/members", { name, role: "field" });
  const assigneeIds = [namesake.id, id];
  memberLabels = [`${name} (2)`, `${name} (${email})`];
  for (const [index, address] of ["Elm Park", "Mill Pond"].entries()) {
    const asset = await createAsset(admin, { name: "Bench", address });
    workOrder = await createWorkOrder(admin, {
      assetId: asset.id,
      assigneeIds,
    });
    await logWork(admin, workOrder, {
      memberId: assigneeIds[index],
      hours: 2 - index,
    });
  }
});
after(() => server.release());

test("a report tells two people of one name apart", async () => {
  const { rows } = await town.admin.get("/reports", {
    ...RANGE,
    groupBy: "assignee",
  });
  assert.deepEqual(listLabels(rows), memberLabels.toSorted());
});

test("a report tells two untagged assets of one name apart", async () => {
  const { rows } = await town.admin.get("/reports", {
    ...RANGE,
    groupBy: "asset",
  });
  assert.deepEqual(listLabels(rows), ASSET_LABELS);
});

test("the work log tells both apart", async () => {
  const rows = parseCsv(await town.admin.get("/reports/work-log.csv", RANGE));
  assert.deepEqual(pickColumns(rows, "Staff member", "Asset"), [
    [memberLabels[0], ASSET_LABELS[0]],
    [memberLabels[1], ASSET_LABELS[1]],
  ]);
});

test("the staff list labels only the namesakes", async () => {
  const { items } = await town.admin.get("/members");
  assert.deepEqual(listLabels(items), memberLabels.toSorted());
});

test("an order tells two machines of one name apart", async () => {
  for (const identifier of ["T-1", "T-2"]) {
    const truck = await createEquipment(town.admin, { identifier });
    await allocateEquipment(town.admin, workOrder, truck);
  }
  const { equipmentUses } = await getWorkOrder(town.admin, workOrder);
  assert.deepEqual(equipmentUses.map((use) => use.equipmentLabel).sort(), [
    "Dump truck (T-1)",
    "Dump truck (T-2)",
  ]);
});

test("a field worker's labels hold no contacts", async () => {
  const { name } = town.worker.member;
  const { assignees, logEntries } = await getWorkOrder(town.worker, workOrder);
  assert.deepEqual(listLabels(assignees), [`${name} (1)`, `${name} (2)`]);
  assert.equal(logEntries[0].memberLabel, `${name} (1)`);
});
