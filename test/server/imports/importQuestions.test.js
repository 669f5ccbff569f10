import assert from "node:assert/strict";

import iconv from "iconv-lite";

import { setUpImportTests } from "../../support/importTown.js";

const REPORTS = [
  "Ref,Description,Address,Status",
  "1,Hole,1 Elm St,WO Completed",
  "2,Lamp,2 Elm St,998",
];
const STATUS_ANSWER = { values: { status: { 998: "open" } } };

function getFirstRecord({ firstRows }) {
  return firstRows[0].record;
}

function listChoiceLabels({ question }) {
  return question.choices.map(({ label }) => label);
}

const test = setUpImportTests();

test("an unknown status is refused until `values` explains it", async ({
  runImport,
}) => {
  await assert.rejects(runImport("issues", REPORTS), ({ fields }) =>
    /“998”/.test(fields.values),
  );
});

test("the preview lists each value with its count and what it becomes", async ({
  runPreview,
}) => {
  const { values } = await runPreview(
    "issues",
    [...REPORTS, "3,Sign,3 Elm St,998"],
    STATUS_ANSWER,
  );

  assert.deepEqual(values.status, [
    { value: "998", count: 2, result: "open" },
    { value: "WO Completed", count: 1, result: "closed" },
  ]);
});

test("a value that is mapped to null skips its rows", async ({ runImport }) => {
  const { created, skipped } = await runImport(
    "equipment",
    ["Name,Status", "Truck,Down", "Mower,Sold"],
    { values: { status: { down: "out_of_service", Sold: null } } },
  );

  assert.deepEqual({ created, skipped }, { created: 1, skipped: 1 });
});

test("a value cannot be mapped to one that the field lacks", async ({
  runImport,
}) => {
  await assert.rejects(
    runImport("issues", REPORTS, { values: { status: { 998: "maybe" } } }),
    /cannot be “maybe”/,
  );
});

test("unknown words for an active flag are asked about", async ({
  runPreview,
}) => {
  const { question } = await runPreview("members", [
    "Name,Status",
    "Ana,Seasonal",
    "Ben,Terminated",
    "Cy,Active",
  ]);

  assert.deepEqual(
    question.values.map(({ value }) => value),
    ["Seasonal", "Terminated"],
  );
});

test("an unknown role is asked about", async ({ runPreview }) => {
  assert.equal(
    (await runPreview("members", "Name,Role\nAna,Gardener")).question.fieldName,
    "role",
  );
});

test("a negated status gets no suggestion", async ({ runPreview }) => {
  const { question } = await runPreview("workOrders", [
    "Title,Status",
    "Patch,Closed in field",
    "Mow,Not completed",
  ]);

  assert.deepEqual(
    question.values.map(({ suggestion }) => suggestion),
    ["completed", undefined],
  );
});

test("a status column is found by its values", async ({ runPreview }) => {
  const { columns } = await runPreview("issues", [
    "Description,Address,Stage",
    "Hole,Elm St,Closed",
    "Lamp,Oak St,Open",
  ]);

  assert.equal(columns.status, "Stage");
});

test("an unused column of dates is offered when no date was found", async ({
  runPreview,
}) => {
  const { question } = await runPreview("issues", [
    "Call No,Description,Address,DATE_RECORDED",
    "13,Clean inlet,1 Elm St,11/17/2009",
  ]);

  assert.deepEqual(question.choices[0].options, {
    columns: { submittedAt: "DATE_RECORDED" },
  });
});

test("a column that spells out codes is preferred to the codes", async ({
  runPreview,
}) => {
  const { text, address } = getFirstRecord(
    await runPreview("issues", [
      "Problem,Problem Text,Location,Location Text",
      "FX12,Door stuck,1,Town Hall",
    ]),
  );

  assert.deepEqual([text, address], ["Door stuck", "Town Hall"]);
});

test("a field that every row lacks is asked about", async ({ runPreview }) => {
  const preview = await runPreview("issues", [
    "request_no,kind_of_request,street_address",
    "18-1,Pothole,1 Elm St",
  ]);

  assert.deepEqual(listChoiceLabels(preview), ["kind_of_request"]);
});

test("two columns that fit one field are asked about", async ({
  runPreview,
}) => {
  const preview = await runPreview(
    "members",
    "Name,Night Rate/Hr,Base Rate/Hr\nAna,45,30",
  );

  assert.deepEqual(listChoiceLabels(preview), [
    "Night Rate/Hr",
    "Base Rate/Hr",
    "None of them",
  ]);
});

test("an overtime rate is not the hourly rate", async ({ runPreview }) => {
  assert.equal(
    getFirstRecord(
      await runPreview("members", "Name,OT Rate/Hr,Base Rate/Hr\nAna,45,30"),
    ).hourlyRate,
    30,
  );
});

test("a split address is joined", async ({ runPreview }) => {
  const preview = await runPreview("issues", [
    "Description,Street Number,Street Direction,Street Name,Street Type",
    "Hole,1702,N,Elm,Rd",
  ]);

  assert.equal(getFirstRecord(preview).address, "1702 N Elm Rd");
});

test("a date is joined with its time", async ({ runPreview }) => {
  const preview = await runPreview("issues", [
    "Description,Address,Received Time,Received Date",
    "Hole,Elm St,2:30 PM,3/14/2024",
  ]);

  assert.equal(getFirstRecord(preview).submittedAt, "2024-03-14T18:30:00.000Z");
});

test("several named columns of costs are added", async ({ runPreview }) => {
  const preview = await runPreview(
    "workOrders",
    ["Title,Hired,Fees", "Patch,0.10,$0.20"],
    { columns: { outsideCost: ["Hired", "Fees"] } },
  );

  assert.equal(getFirstRecord(preview).outsideCost, 0.3);
});

test("an open report with words for a closing date is imported", async ({
  runPreview,
}) => {
  const preview = await runPreview("issues", [
    "Description,Address,Status,Created,Closed date",
    "Hole,Elm St,Open,2023 Aug 07 12:00:00 AM,Not Available",
  ]);

  assert.equal(getFirstRecord(preview).submittedAt, "2023-08-07T04:00:00.000Z");
});

test("the result lists the columns that nothing stored", async ({
  runImport,
}) => {
  assert.deepEqual(
    (await runImport("equipment", "Name,Color,Rate\nTruck,Red,50"))
      .unusedColumns,
    ["Color"],
  );
});

test("an e-mail address of “none” is empty", async ({
  runImport,
  listRecords,
}) => {
  await runImport("members", "Name,Email\nZoe,none");

  assert.equal((await listRecords("/members?q=zoe"))[0].email, null);
});

test("a row with only a section's name is no person", async ({ runImport }) => {
  const { problems } = await runImport("members", [
    "Name,Rate",
    "PARKS CREW,",
    "Ana,28",
    "Seasonal Joe,",
  ]);

  assert.deepEqual(problems, [
    { row: 2, message: "This row is a heading, not a record." },
  ]);
});

test("a nested GeoJSON property is neither a name nor an address", async ({
  runPreview,
}) => {
  const feature = {
    type: "Feature",
    id: 7,
    properties: { location: { lat: "51.42" } },
    geometry: { type: "Point", coordinates: [5.4, 51.42] },
  };

  const { name, address } = getFirstRecord(
    await runPreview("assets", JSON.stringify(feature)),
  );

  assert.deepEqual([name, address], ["7", undefined]);
});

test("answers apply to the next file with the same headings", async ({
  runImport,
}) => {
  await runImport("issues", REPORTS, STATUS_ANSWER);

  assert.equal(
    (await runImport("issues", [REPORTS[0], "3,Sign,3 Elm St,998"])).created,
    1,
  );
});

test("an encoding is remembered too", async ({ runImport, runPreview }) => {
  await runImport("members", iconv.encode("Name\nJosé", "windows-1252"), {
    encoding: "windows-1252",
  });

  assert.equal(
    getFirstRecord(
      await runPreview("members", iconv.encode("Name\nRenée", "windows-1252")),
    ).name,
    "Renée",
  );
});

test("the date order that a file proves outranks the remembered one", async ({
  runImport,
  runPreview,
}) => {
  await runImport(
    "issues",
    "Description,Address,Created\nHole,Elm St,01/02/2024",
    { dateOrder: "dmy" },
  );

  const preview = await runPreview(
    "issues",
    "Description,Address,Created\nLamp,Oak St,03/04/2024\nSign,Ash St,03/25/2024",
  );

  assert.match(getFirstRecord(preview).submittedAt, /^2024-03-04/);
});

test("`forgetAnswers` asks again", async ({ runImport, runPreview }) => {
  await runImport("issues", REPORTS, STATUS_ANSWER);

  assert.equal(
    (await runPreview("issues", REPORTS, { forgetAnswers: true })).question
      .option,
    "values",
  );
});
