import assert from "node:assert/strict";

import {
  allocateEquipment,
  createAsset,
  createStaffClient,
  createWorkOrder,
} from "../../support/factories.js";
import { setUpImportTests } from "../../support/importTown.js";

const LIGHTS = [
  "Tag,Class,Condition,Lat,Lng",
  "L-1,Lantern,Good,42.61,-72.93",
  "L-2,Lantern,Poor,42.62,-72.94",
];
const ORDERS = [
  "Number,Work type,Created,Cost",
  "A-1,Patching,2024-01-30,10",
  "A-2,Mowing,2024-02-20,5",
];

function listNames(records) {
  return records.map(({ name, title }) => name ?? title);
}

const test = setUpImportTests();

test("undo removes the assets and the class that an import created", async ({
  server,
  runImport,
  undoImport,
  listRecords,
}) => {
  const result = await undoImport(await runImport("assets", LIGHTS));

  assert.deepEqual(result, { removed: 2, restored: 0, kept: 0 });
  for (const path of ["/assets", "/asset-classes", "/imports/latest"])
    assert.deepEqual(await listRecords(path), []);
  assert.deepEqual(server.context.db.pragma("foreign_key_check"), []);
});

test("undo takes orders out of reports and totals", async ({
  admin,
  runImport,
  undoImport,
}) => {
  await undoImport(await runImport("workOrders", ORDERS));

  const { total } = await admin.get(
    "/reports?from=2024-01-01&to=2024-12-31&measures=cost&groupBy=category",
  );
  assert.equal(total.cost, 0);
  assert.deepEqual(await admin.get("/work-orders/summary"), {
    count: 0,
    costTotal: 0,
  });
});

test("a new order does not get the number of an undone one", async ({
  admin,
  runImport,
  undoImport,
}) => {
  await undoImport(await runImport("workOrders", ORDERS));

  assert.equal((await createWorkOrder(admin)).number, 3);
});

test("the file can be imported again, and its orders found by date", async ({
  runImport,
  undoImport,
  listRecords,
}) => {
  await undoImport(await runImport("workOrders", ORDERS));

  await runImport("workOrders", [ORDERS[0], ORDERS[2]]);

  assert.deepEqual(
    listNames(await listRecords("/work-orders?from=2024-02-20&to=2024-02-20")),
    ["Mowing"],
  );
});

test("undo restores what an import changed", async ({
  admin,
  runImport,
  undoImport,
}) => {
  const { id } = await createAsset(admin, {
    tag: "L-1",
    type: "road_segment",
    lat: 42.6101,
    lng: -72.93,
  });
  await admin.post("/asset-classes", { name: "Lantern", type: "lighting" });

  await undoImport(await runImport("assets", LIGHTS));

  const { type, classId, condition, lat } = await admin.get(`/assets/${id}`);
  assert.deepEqual(
    { type, classId, condition, lat },
    { type: "road_segment", classId: null, condition: null, lat: 42.6101 },
  );
});

test("undo keeps an asset that an order uses, with its class and condition", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  const result = await runImport("assets", LIGHTS);
  await createWorkOrder(admin, {
    assetId: (await listRecords("/assets"))[0].id,
  });

  await undoImport(result);

  assert.deepEqual(
    (await listRecords("/assets")).map(({ tag, className, condition }) => [
      tag,
      className,
      condition,
    ]),
    [["L-1", "Lantern", "good"]],
  );
});

test("undo keeps an order that has a comment, and its work type", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  const result = await runImport("workOrders", ORDERS);
  const [{ id }] = await listRecords("/work-orders?q=mowing");
  await admin.post("/comments", { workOrderId: id, text: "Still to do" });

  await undoImport(result);

  for (const path of ["/work-orders", "/work-types"])
    assert.deepEqual(listNames(await listRecords(path)), ["Mowing"]);
});

test("undo does not overwrite a later edit", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  await runImport("equipment", "Identifier,Rate\nT-1,50");
  const result = await runImport("equipment", "Identifier,Rate\nT-1,60");
  const [{ id }] = await listRecords("/equipment");
  await admin.patch(`/equipment/${id}`, { hourlyRate: 70 });

  await undoImport(result);

  assert.equal((await listRecords("/equipment"))[0].hourlyRate, 70);
});

test("undo keeps people who were invited or put in a crew", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  const result = await runImport("members", [
    "Name,Email",
    "Zed One,one@town.example",
    "Zed Three,",
    "Zed Two,",
  ]);
  const [invitee, crewMember] = await listRecords("/members?q=zed");
  await admin.post("/invites", { memberId: invitee.id });
  await admin.post("/crews", { name: "Roads", memberIds: [crewMember.id] });

  await undoImport(result);

  assert.deepEqual(listNames(await listRecords("/members?q=zed")), [
    "Zed One",
    "Zed Three",
  ]);
});

test("undo keeps a report that was triaged", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  const result = await runImport("issues", [
    "Description,Address",
    "Hole,Elm St",
    "Lamp,Oak St",
  ]);
  await admin.post(`/issues/${(await listRecords("/issues"))[0].id}/reject`, {
    reason: "Private road",
  });

  assert.deepEqual(await undoImport(result), {
    removed: 1,
    restored: 0,
    kept: 1,
  });
});

test("an import cannot be undone after a later one of its kind", async ({
  runImport,
  undoImport,
}) => {
  const result = await runImport("equipment", "Name\nRake");
  await runImport("equipment", "Name\nHoe");

  await assert.rejects(undoImport(result), { code: "stale" });
});

test("an import that changes nothing leaves the one before it undoable", async ({
  runImport,
  undoImport,
}) => {
  const result = await runImport("assets", LIGHTS);
  await runImport("assets", LIGHTS);

  assert.equal((await undoImport(result)).removed, 2);
});

test("a supervisor cannot undo someone else's import", async ({
  server,
  admin,
  runImport,
}) => {
  const supervisor = await createStaffClient(server, admin, {
    role: "supervisor",
  });
  const { importId } = await runImport("members", "Name,Rate\nZoe,30");

  await assert.rejects(supervisor.post(`/imports/${importId}/undo`), {
    code: "forbidden",
  });
});

test("undo removes the fields and choices that the import gave an existing class", async ({
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  const { fields } = await admin.post("/asset-classes", {
    name: "Bench",
    type: "other",
    fields: [
      { key: "material", label: "Material", kind: "choice", choices: ["Wood"] },
    ],
  });
  const result = await runImport(
    "assets",
    ["Tag,Lat,Lng,Material,Legend", "S-1,41.7,-74,Aluminum,STOP"],
    {
      defaults: { class: "Bench" },
      keepColumns: ["Material", "Legend"],
    },
  );

  await undoImport(result);

  const [assetClass] = await listRecords("/asset-classes");
  assert.deepEqual(assetClass.fields, fields);
});

test("undo removes the kept values of an asset that had no class", async ({
  runImport,
  undoImport,
  listRecords,
}) => {
  await runImport("assets", ["Tag,Lat,Lng", "S-1,42.61,-72.93"]);
  const result = await runImport(
    "assets",
    ["Tag,Class,Legend", "S-1,Sign,STOP"],
    { keepColumns: ["Legend"] },
  );

  await undoImport(result);

  const [{ attributes }] = await listRecords("/assets");
  assert.deepEqual(attributes, {});
});

test("work that is saved before an undo and sent after it gets the restored rate", async ({
  server,
  admin,
  runImport,
  undoImport,
  listRecords,
}) => {
  await runImport("equipment", ["Identifier,Rate", "T-1,20"]);
  const result = await runImport("equipment", ["Identifier,Rate", "T-1,2000"]);
  const savedAt = server.context.clock.now();
  const [truck] = await listRecords("/equipment");
  const order = await createWorkOrder(admin);

  await undoImport(result);

  const use = await allocateEquipment(admin, order, truck, { savedAt });
  assert.equal(use.hourlyRate, 20);
});
