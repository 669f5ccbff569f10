import assert from "node:assert/strict";

import { buildCounts, getCounts } from "../../support/imports.js";
import { setUpImportTests } from "../../support/importTown.js";

const POLES = [
  "Tag,Lat,Lng,Material,Height,Painted,Circuit,State,Installed",
  "P-1,42.611,-72.93,Steel,7.5,2020-05-14,007,Good,6/30/1998",
  "P-2,42.612,-72.93,,8,,012,Critical,2004",
  "P-3,42.613,-72.93,STEEL,unknown,,013,,0",
];
const POLE_OPTIONS = {
  defaults: { class: "Pole" },
  keepColumns: ["Material", "Height", "Painted", "Circuit"],
};

const test = setUpImportTests();

test("an unknown type becomes a class", async ({ runImport, listRecords }) => {
  await runImport("assets", [
    "Tag,Type,Lat,Lng",
    "H-1,Hydrant,42.61,-72.93",
    "H-2,hydrant,42.62,-72.93",
    "L-1,Lighting,42.63,-72.93",
  ]);

  assert.deepEqual(
    (await listRecords("/assets")).map(
      ({ className, type }) => className ?? type,
    ),
    ["Hydrant", "Hydrant", "lighting"],
  );
});

test("kept columns become fields of the suggested kinds", async ({
  runImport,
  listRecords,
}) => {
  await runImport("assets", POLES, POLE_OPTIONS);

  const [{ fields }] = await listRecords("/asset-classes");
  assert.deepEqual(
    fields.map(({ kind }) => kind),
    ["choice", "number", "date", "text"],
  );
});

test("`fieldKinds` replaces a suggested kind", async ({ runPreview }) => {
  const { keptColumns } = await runPreview("assets", POLES, {
    ...POLE_OPTIONS,
    fieldKinds: { Material: "text" },
  });

  assert.equal(keptColumns[0].kind, "text");
});

test("each asset has only its own row's values", async ({
  runImport,
  listRecords,
}) => {
  await runImport("assets", POLES, POLE_OPTIONS);

  assert.deepEqual(
    (await listRecords("/assets")).map(({ attributes }) => attributes),
    [
      { material: "Steel", height: 7.5, painted: "2020-05-14", circuit: "007" },
      { height: 8, circuit: "012" },
      { material: "Steel", circuit: "013" },
    ],
  );
});

test("condition and install year are imported", async ({
  runImport,
  listRecords,
}) => {
  await runImport("assets", POLES);

  assert.deepEqual(
    (await listRecords("/assets")).map(({ condition, installYear }) => [
      condition,
      installYear,
    ]),
    [
      ["good", 1998],
      ["critical", 2004],
      [null, null],
    ],
  );
});

test("keeping columns without a class asks for one", async ({ runPreview }) => {
  assert.equal(
    (await runPreview("assets", POLES, { keepColumns: ["Material"] })).question
      .option,
    "defaults",
  );
});

test("an edited export updates a field and adds the new choice", async ({
  admin,
  runImport,
  listRecords,
}) => {
  await runImport("assets", POLES, POLE_OPTIONS);
  const csv = String(await admin.get("/export/assets.csv"));

  const result = await runImport("assets", csv.replace("Steel", "Wood"));

  assert.deepEqual(
    getCounts(result),
    buildCounts({ updated: 1, unchanged: 2 }),
  );
  assert.deepEqual((await listRecords("/asset-classes"))[0].fields[0].choices, [
    "Steel",
    "Wood",
  ]);
});

test("an asset that holds a removed choice can still be updated", async ({
  admin,
  runImport,
  listRecords,
}) => {
  await runImport("assets", POLES, POLE_OPTIONS);
  const [{ id }] = await listRecords("/asset-classes");
  await admin.patch(`/asset-classes/${id}`, {
    fieldEdits: { material: { choices: ["Wood"] } },
  });

  const { updated } = await runImport(
    "assets",
    "Tag,Material,Height\nP-1,Steel,9",
  );

  assert.equal(updated, 1);
  assert.deepEqual(
    (await admin.get(`/asset-classes/${id}`)).fields[0].choices,
    ["Wood"],
  );
});

test("a Type column of bare codes makes no classes", async ({ runImport }) => {
  const { unusedColumns } = await runImport(
    "assets",
    "Name,Type,Lat,Lng\nNorth Park,1,42.61,-72.93",
  );

  assert.deepEqual(unusedColumns, ["Type"]);
});
