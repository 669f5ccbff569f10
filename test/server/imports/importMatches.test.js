import assert from "node:assert/strict";

import { buildCounts, getCounts } from "../../support/imports.js";
import { setUpImportTests } from "../../support/importTown.js";

const BENCHES = [
  "Name,Notes,Lat,Lng",
  "Pond bnech,,42.610,-72.93",
  "Gate bench,Lose slat,42.611,-72.93",
  "Hill bench,,42.612,-72.93",
  "Elm bench,,42.613,-72.93",
];
const CORRECTED_BENCHES = [
  "Name,Notes,Lat,Lng",
  "Memorial seat,,42.610,-72.93",
  "Gate bench,Loose slat,42.611,-72.93",
  "Hill bench,,42.615,-72.93",
  "Elm bench,,42.613,-72.93",
];

function buildParkFile(name) {
  return [
    "ID,Name,Lat,Lng",
    ...[101, 102, 103].map((id) => `${id},Elm Park ${name},42.61${id},-72.93`),
  ];
}

// The lights stand about 45 m apart.
function buildLightLayer(offsets) {
  return [
    "FID,Lat,Lng",
    ...offsets.map(
      (offset, index) => `${index + 1},${42.61 + offset * 0.0004},-72.93`,
    ),
  ];
}

const test = setUpImportTests();

test("an employee id is a key", async ({ runImport, listRecords }) => {
  await runImport("members", "Employee ID,Name,Hourly Rate\n7,Zoe,28");

  await runImport("members", "Employee ID,Name,Hourly Rate\n7,Zoe,29");

  assert.deepEqual(
    (await listRecords("/members?q=zoe")).map(({ hourlyRate }) => hourlyRate),
    [29],
  );
});

test("a person who is matched by e-mail gains an employee id and a title", async ({
  runImport,
  listRecords,
}) => {
  await runImport("members", "Name,Email\nZoe,zoe@town.example");

  await runImport(
    "members",
    "Emp No,Email,Title\n007,ZOE@town.example,Foreman",
  );

  const [{ employeeId, jobTitle }] = await listRecords("/members?q=zoe");
  assert.deepEqual([employeeId, jobTitle], ["007", "Foreman"]);
});

test("equipment gains its cost code", async ({ runImport, listRecords }) => {
  await runImport("equipment", "Name,Unit No,FEMA Code\nTruck,T-1,8720");

  assert.equal((await listRecords("/equipment"))[0].costCode, "8720");
});

test("equipment without an identifier is added beside other such equipment", async ({
  runImport,
}) => {
  await runImport("equipment", "Name,Rate\nChainsaw,4");

  const result = await runImport("equipment", "Name,Rate\nTrailer,9");

  assert.deepEqual(getCounts(result), buildCounts({ created: 1 }));
});

test("a material is matched by its name in any case", async ({
  runImport,
  listRecords,
}) => {
  await runImport("stockItems", "Material,UOM,Price\nCold patch,ton,$110.00");

  await runImport("stockItems", "Item,Unit cost\nCOLD PATCH,118.5");

  const items = await listRecords("/stock-items");
  assert.deepEqual(
    items.map(({ name, unit, unitCost }) => [name, unit, unitCost]),
    [["Cold patch", "ton", 118.5]],
  );
});

test("the preview shows the old value beside the new", async ({
  runImport,
  runPreview,
}) => {
  await runImport("equipment", "Name,Identifier,Rate\nTruck,T-1,50");

  const { updates } = await runPreview("equipment", "Identifier,Rate\nT-1,65");

  assert.deepEqual(updates, [
    {
      row: 2,
      name: "Truck",
      changes: [
        { field: "hourlyRate", label: "Hourly rate", before: 50, after: 65 },
      ],
    },
  ]);
});

test("the same numbers on other things in the same place are asked about", async ({
  runImport,
}) => {
  await runImport("assets", buildParkFile("bench"), { columns: { tag: "ID" } });

  await assert.rejects(
    runImport("assets", buildParkFile("trash can")),
    /Are these rows different things/,
  );
});

test("rows whose numbers are ignored are added without them", async ({
  runImport,
  listRecords,
}) => {
  await runImport("assets", buildParkFile("bench"));

  await runImport("assets", buildParkFile("trash can"), {
    keyMatches: "ignore",
  });

  assert.deepEqual(
    (await listRecords("/assets")).map(({ tag }) => tag),
    ["101", "102", "103", null, null, null],
  );
});

test("equipment whose numbers are ignored is added without them", async ({
  runImport,
  listRecords,
}) => {
  await runImport("equipment", "ID,Name\n1,Chainsaw");

  await runImport("equipment", "ID,Name\n1,Trailer", { keyMatches: "ignore" });

  assert.deepEqual(
    (await listRecords("/equipment")).map(({ identifier }) => identifier),
    ["1", ""],
  );
});

for (const [kind, lines] of Object.entries({
  issues: [
    "Category,Address,Contact",
    "Pothole,4 Elm St,",
    "Pothole,4 Elm St,555-0100",
  ],
  workOrders: [
    "Title,Created,Labor cost",
    "Mowing,,50",
    "Mowing,2020-05-14,50",
  ],
}))
  test(`${kind} without keys import once when one row is a subset of another`, async ({
    runImport,
  }) => {
    await runImport(kind, lines);

    const result = await runImport(kind, lines);

    assert.deepEqual(getCounts(result), buildCounts({ unchanged: 2 }));
  });

test("a renumbered layer is asked about", async ({ runImport }) => {
  await runImport("assets", buildLightLayer([0, 1, 2, 3, 4, 5]));

  await assert.rejects(
    runImport("assets", buildLightLayer([0, 1, 2, 3, 5])),
    /Are these rows different things/,
  );
});

test("a renumbered layer matches by place once its numbers are ignored", async ({
  runImport,
}) => {
  await runImport("assets", buildLightLayer([0, 1, 2, 3, 4, 5]));

  const result = await runImport("assets", buildLightLayer([0, 2, 3, 4, 5]), {
    keyMatches: "ignore",
  });

  assert.deepEqual(getCounts(result), buildCounts({ unchanged: 5 }));
});

test("corrected rows without a key are offered their likely matches", async ({
  runImport,
  runPreview,
}) => {
  await runImport("assets", BENCHES);

  const { question } = await runPreview("assets", CORRECTED_BENCHES);

  assert.deepEqual(
    question.updates.map(({ name }) => name),
    ["Pond bnech", "Gate bench", "Hill bench"],
  );
});

test("only the accepted likely matches are updated", async ({ runImport }) => {
  await runImport("assets", BENCHES);

  const result = await runImport("assets", CORRECTED_BENCHES, {
    likelyMatches: [2, 3],
  });

  assert.deepEqual(
    getCounts(result),
    buildCounts({ created: 1, updated: 2, unchanged: 1 }),
  );
});

test("the same asset under a new tag can take that tag", async ({
  runImport,
  listRecords,
}) => {
  await runImport("assets", "Tag,Name,Lat,Lng\nB-1,Pond bench,42.61,-72.93");

  await runImport("assets", "Tag,Name,Lat,Lng\nB-9,Pond bench,42.61,-72.93", {
    likelyMatches: "update",
  });

  assert.deepEqual(
    (await listRecords("/assets")).map(({ tag }) => tag),
    ["B-9"],
  );
});

test("a namesake elsewhere in an unrelated file is new", async ({
  runImport,
}) => {
  await runImport("assets", "Name,Lat,Lng\nBench,42.61,-72.93");

  assert.equal(
    (await runImport("assets", "Name,Lat,Lng\nBench,42.65,-72.93")).created,
    1,
  );
});
