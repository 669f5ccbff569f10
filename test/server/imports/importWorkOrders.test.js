import assert from "node:assert/strict";

import { createWorkType } from "../../support/dispatchFactories.js";
import {
  createAsset,
  createStaffClient,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import { buildCounts, getCounts } from "../../support/imports.js";
import { setUpImportTests } from "../../support/importTown.js";

const ORDERS = [
  "WO #,Activity,Status,Created,End Date,Asset,Assigned To,Qty,Hours,Labor,Equipment Cost,Materials,Contractor Cost,Cause",
  '18-000357,Patching,Complete,1/30/2024,2/14/2024,R-1,"Gone, Walt",3,2.5,100.10,20.20,3.30,40,Frost',
  "18-000358,Mowing,On Hold,3/15/2024,,,,,1,10,,,,",
];
const REPORT_PATH =
  "/reports?from=2024-01-01&to=2024-03-31&measures=cost,hours";

async function findOrder(admin, searchText) {
  const { items } = await admin.get(`/work-orders?q=${searchText}`);
  return admin.get(`/work-orders/${items[0].id}`);
}

const test = setUpImportTests();

test("an order without a title or a place keeps its number, dates, status and type", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);

  const {
    title,
    externalId,
    imported,
    status,
    workTypeName,
    createdAt,
    finishedAt,
    quantity,
    costTotal,
  } = await findOrder(admin, "18-000357");
  assert.deepEqual(
    {
      title,
      externalId,
      imported,
      status,
      workTypeName,
      createdAt,
      finishedAt,
      quantity,
      costTotal,
    },
    {
      title: "Patching",
      externalId: "18-000357",
      imported: true,
      status: "completed",
      workTypeName: "Patching",
      createdAt: "2024-01-30T05:00:00.000Z",
      finishedAt: "2024-02-14T05:00:00.000Z",
      quantity: 3,
      costTotal: 163.6,
    },
  );
});

test("the names of staff who have left are kept and found", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);

  assert.equal(
    (await findOrder(admin, "walt")).importedWork.assignees,
    "Gone, Walt",
  );
});

test("costs count on the finishing date, or else the creation date", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);

  const { rows } = await admin.get(`${REPORT_PATH}&groupBy=month`);

  assert.deepEqual(
    rows.map(({ cost, hours }) => [cost, hours]),
    [
      [0, 0],
      [163.6, 2.5],
      [10, 1],
    ],
  );
});

test("costs count in their asset's lifetime cost", async ({
  admin,
  runImport,
}) => {
  const { id } = await createAsset(admin, { tag: "R-1" });

  await runImport("workOrders", ORDERS);

  assert.equal((await admin.get(`/assets/${id}`)).lifetimeCost, 163.6);
});

test("what a total has beyond its parts counts as outside costs, with a warning", async ({
  admin,
  runImport,
}) => {
  const { warnings } = await runImport(
    "workOrders",
    "Title,Labor cost,Total cost\nPatch,60,100",
  );

  assert.match(warnings.join(), /not the sum of its parts/);
  assert.equal((await findOrder(admin, "patch")).importedWork.outsideCost, 40);
});

test("past orders are not offered for invoicing", async ({
  runImport,
  listRecords,
}) => {
  await runImport("workOrders", ORDERS);

  for (const query of ["", "&q=patching"])
    assert.deepEqual(
      await listRecords(
        `/work-orders?status=completed&uninvoiced=true${query}`,
      ),
      [],
    );
});

test("an open order is assigned by name, and its worker is not notified", async ({
  server,
  admin,
  runImport,
}) => {
  const worker = await createStaffClient(server, admin, { name: "Ana Ruiz" });

  await runImport(
    "workOrders",
    'Title,Assigned to\nPatch,"RUIZ, ANA; Walt Gone"',
  );

  assert.deepEqual((await findOrder(admin, "patch")).assigneeIds, [
    worker.member.id,
  ]);
  assert.deepEqual((await worker.get("/notifications")).items, []);
});

test("a field worker sees no imported labor or outside cost", async ({
  server,
  admin,
  runImport,
}) => {
  const worker = await createStaffClient(server, admin, { name: "Walt Gone" });
  await runImport("workOrders", ORDERS);

  const { costTotal, importedWork } = await findOrder(worker, "patching");

  assert.deepEqual(
    [costTotal, importedWork.laborCost, importedWork.outsideCost],
    [23.5, undefined, undefined],
  );
});

test("work that is logged later adds to the imported quantity", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", "Title,Quantity\nPatch,3");

  await logWork(admin, await findOrder(admin, "patch"), { quantity: 2 });

  assert.equal((await findOrder(admin, "patch")).quantity, 5);
});

test("an order gets its type's target date", async ({ admin, runImport }) => {
  await createWorkType(admin, { name: "Mowing", targetDays: 3 });
  await runImport("workOrders", ORDERS);

  assert.equal((await findOrder(admin, "18-000358")).targetDate, "2024-03-18");
});

test("a later file leaves an order the target days that it was given", async ({
  admin,
  runImport,
}) => {
  const { id } = await createWorkType(admin, { name: "Mowing", targetDays: 3 });
  await runImport("workOrders", ORDERS);
  await admin.patch(`/work-types/${id}`, { targetDays: 30 });
  await runImport(
    "workOrders",
    ORDERS.map((line) => line.replace("On Hold", "Open")),
  );

  const { status, targetDays } = await findOrder(admin, "18-000358");
  assert.deepEqual([status, targetDays], ["open", 3]);
});

test("an unknown work type is offered as new, and can be mapped to a stored one", async ({
  admin,
  runPreview,
}) => {
  await admin.post("/work-types", { name: "Pothole repair", category: "road" });

  const { values } = await runPreview("workOrders", ORDERS, {
    values: { workType: { Patching: "pothole repair" } },
  });

  assert.deepEqual(
    values.workType.map(({ result, isNew }) => [result, isNew]),
    [
      ["Pothole repair", false],
      ["Mowing", true],
    ],
  );
});

test("kept columns go into the description", async ({ admin, runImport }) => {
  await runImport("workOrders", ORDERS, { keepColumns: ["Cause"] });

  assert.equal(
    (await findOrder(admin, "patching")).description,
    "Cause: Frost",
  );
});

test("a number that repeats with another creation date is another job", async ({
  runImport,
}) => {
  const result = await runImport("workOrders", [
    "Number,Created",
    "7,2024-01-30",
    "7,2024-02-20",
    "7,2024-02-20 09:00",
  ]);

  assert.deepEqual(getCounts(result), buildCounts({ created: 2, skipped: 1 }));
});

test("identical rows without a number are separate jobs, once", async ({
  runImport,
}) => {
  const lines = ["Title,Created,Cost", "Mow,2024-01-30,5", "Mow,2024-01-30,5"];
  await runImport("workOrders", lines);

  assert.deepEqual(
    getCounts(await runImport("workOrders", lines)),
    buildCounts({ unchanged: 2 }),
  );
});

test("the same file again changes nothing, even after an edit here", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);
  await admin.patch(`/work-orders/${(await findOrder(admin, "mowing")).id}`, {
    title: "Mow the green",
  });

  assert.deepEqual(
    getCounts(await runImport("workOrders", ORDERS)),
    buildCounts({ unchanged: 2 }),
  );
});

test("a later file finishes an order and replaces its cost", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);

  await runImport("workOrders", [
    ORDERS[0],
    "18-000358,Mowing,Complete,3/15/2024,3/20/2024,,,,2,25,,,,",
  ]);

  const { status, costTotal } = await findOrder(admin, "mowing");
  assert.deepEqual([status, costTotal], ["completed", 25]);
});

test("a later file does not change an order that was worked on here", async ({
  admin,
  runImport,
}) => {
  await runImport("workOrders", ORDERS);
  await logWork(admin, await findOrder(admin, "mowing"));

  const { problems } = await runImport("workOrders", [
    ORDERS[0],
    ORDERS[2].replace("On Hold", "Cancelled"),
  ]);

  assert.match(problems[0].message, /worked on or edited here/);
});

test("the town's own export does not double its orders", async ({
  admin,
  runImport,
}) => {
  await createWorkOrder(admin);

  assert.equal(
    (await runImport("workOrders", await admin.get("/export/work-orders.csv")))
      .created,
    0,
  );
});

test("a later file gives each of several orders its own changes", async ({
  runImport,
  listRecords,
}) => {
  const headings = "Number,Title,Labor cost";
  await runImport("workOrders", [
    headings,
    "W-1,Patch,1.50",
    "W-2,Sweep,2.50",
    "W-3,Paint,3.50",
  ]);

  await runImport("workOrders", [
    headings,
    "W-3,Repaint,3.50",
    "W-2,Sweep,2.50",
    "W-1,Patch,9.50",
  ]);

  const orders = await listRecords("/work-orders");
  assert.deepEqual(
    orders
      .map(({ externalId, title, costTotal }) => [externalId, title, costTotal])
      .sort(),
    [
      ["W-1", "Patch", 9.5],
      ["W-2", "Sweep", 2.5],
      ["W-3", "Repaint", 3.5],
    ],
  );
});

test("a row whose date is not in the calendar is skipped", async ({
  runImport,
}) => {
  const { problems } = await runImport("workOrders", [
    "Number,Created",
    "W-1,2/29/2024",
    "W-2,2/29/2023",
    "W-3,2023-04-31",
    "W-4,2023-13-01",
  ]);

  assert.deepEqual(
    problems.map(({ row }) => row),
    [3, 4, 5],
  );
});

test("an updated order keeps its links to records that were renamed", async ({
  admin,
  runImport,
  listRecords,
}) => {
  const listLinkedIds = async () => {
    const [order] = await listRecords("/work-orders");
    return [order.workTypeId, order.assetId, ...order.assigneeIds];
  };
  const buildLines = (cost) => [
    "Number,Work type,Asset tag,Assignees,Labor cost",
    `W-1,Mowing,P-1,Zoe Ruiz,${cost}`,
  ];
  await runImport("members", "Name\nZoe Ruiz");
  await runImport("assets", "Tag,Lat,Lng\nP-1,42.61,-72.93");
  await runImport("workOrders", buildLines(50));
  const linkedIds = await listLinkedIds();
  const [workTypeId, assetId, memberId] = linkedIds;
  await admin.patch(`/work-types/${workTypeId}`, { name: "Grass cutting" });
  await admin.patch(`/assets/${assetId}`, { tag: "PARK-1" });
  await admin.patch(`/members/${memberId}`, { name: "Zoe Park" });

  await runImport("workOrders", buildLines(60));

  assert.deepEqual(await listLinkedIds(), linkedIds);
});

test("an updated order is not assigned to someone who took its assignee's former name", async ({
  admin,
  runImport,
  listRecords,
}) => {
  const buildLines = (cost) => [
    "Number,Title,Assignees,Labor cost",
    `W-1,Elm Park,Zoe Ruiz,${cost}`,
  ];
  const assignee = await admin.post("/members", { name: "Zoe Ruiz" });
  await runImport("workOrders", buildLines(50));
  await admin.patch(`/members/${assignee.id}`, { name: "Zoe Park" });
  await admin.post("/members", { name: "Zoe Ruiz" });

  await runImport("workOrders", buildLines(60));

  const [order] = await listRecords("/work-orders");
  assert.deepEqual(order.assigneeIds, [assignee.id]);
});

test("an undo restores the link to a work type that was renamed meanwhile", async ({
  admin,
  runImport,
  listRecords,
}) => {
  const buildLines = (workType) => [
    "Number,Title,Work type",
    `W-1,Elm Park,${workType}`,
  ];
  await runImport("workOrders", buildLines("Mowing"));
  const [{ workTypeId }] = await listRecords("/work-orders");
  const { importId } = await runImport("workOrders", buildLines("Pruning"));
  await admin.patch(`/work-types/${workTypeId}`, { name: "Grass cutting" });

  await admin.post(`/imports/${importId}/undo`);

  const [order] = await listRecords("/work-orders");
  assert.equal(order.workTypeId, workTypeId);
});

test("an undo restores the link to an asset that was removed and imported again", async ({
  runImport,
  undoImport,
  listRecords,
}) => {
  const assetLines = ["Tag,Lat,Lng", "P-1,42.61,-72.93"];
  const buildLines = (tag) => ["Number,Title,Asset tag", `W-1,Elm Park,${tag}`];
  const assetImport = await runImport("assets", assetLines);
  await runImport("workOrders", buildLines("P-1"));
  const orderImport = await runImport("workOrders", buildLines("P-2"));
  await undoImport(assetImport);
  await runImport("assets", assetLines);

  await undoImport(orderImport);

  const [order] = await listRecords("/work-orders");
  const [asset] = await listRecords("/assets");
  assert.equal(order.assetId, asset.id);
});
