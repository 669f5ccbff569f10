import assert from "node:assert/strict";

import { previewRecords } from "../../support/imports.js";
import { setUpImportTests } from "../../support/importTown.js";

const test = setUpImportTests();

for (const [title, kind, lines, fieldName] of [
  [
    "an unused column of dates, when orders have no finishing date",
    "workOrders",
    ["WO,Created,Status,ACTFINISH", "1,12/15/2019,Closed,1/20/2020"],
    "finishedAt",
  ],
  [
    "a date that only some reports have, when they have no status",
    "issues",
    [
      "Description,Address,Date,Date Fixed",
      "Hole,1 Elm St,2020-01-02,2020-01-05",
      "Lamp,2 Elm St,2020-01-02,",
    ],
    "closedAt",
  ],
  [
    "an unused column that calls some reports fixed",
    "issues",
    [
      "Description,Address,State",
      "Hole,1 Elm St,fixed - council",
      "Lamp,2 Elm St,confirmed",
    ],
    "status",
  ],
  ["the status Unknown", "workOrders", ["WO,Status", "1,Unknown"], "status"],
  ["the role TBD", "members", ["Name,Role", "Ana,TBD"], "role"],
  [
    "whole numbers under Vendor",
    "workOrders",
    ["WO,Vendor", "1,10234"],
    "outsideCost",
  ],
]) {
  test(`the preview asks about ${title}`, async ({ runPreview }) => {
    const { question } = await runPreview(kind, lines);

    assert.equal(question?.fieldName, fieldName);
  });
}

test("hours and tons in a heading's brackets are not read as money", async ({
  runPreview,
}) => {
  const { totals } = await runPreview("workOrders", [
    "WO,Labor (hrs),Materials (tons),Equipment ($)",
    "1,8.5,2.5,40",
  ]);

  assert.deepEqual(totals, { totalCost: 40, laborHours: 8.5 });
});

test("a group's subtotal does not double its costs", async ({ runPreview }) => {
  const { totals } = await runPreview("workOrders", [
    "WO,Description,Cost",
    "1,Patch,100",
    "Total for Streets,,100",
    "2,Mow,50",
    "Parks Total,,50",
  ]);

  assert.equal(totals.totalCost, 150);
});

test("an asset whose name has the word Total is a record", async ({
  runPreview,
}) => {
  const { created } = await runPreview("assets", [
    "Name,Notes,Lat,Lng",
    "Total Fitness bench,,41.70012,-74.00345",
  ]);

  assert.equal(created, 1);
});

test("a date that stands for none, or lies ahead, does not finish an order", async ({
  admin,
}) => {
  const records = await previewRecords(admin, "workOrders", [
    "WO,Completed",
    "1,1900-01-01 00:00:00",
    "2,0000-00-00",
    "3,12/30/1899",
    "4,2190-01-01",
  ]);

  assert.deepEqual(
    records.map(({ status }) => status),
    ["open", "open", "open", "open"],
  );
});

test("orders with costs but no status are said to arrive as open", async ({
  runPreview,
}) => {
  const { warnings } = await runPreview("workOrders", [
    "WO,Labor cost",
    "1,100",
  ]);

  assert.match(warnings.join(), /arrives as open/);
});

test("an install date with a year of two digits is in the past", async ({
  admin,
}) => {
  const [{ installYear }] = await previewRecords(admin, "assets", [
    "Name,Lat,Lng,Installed",
    "Culvert,41.7,-74,1/5/65",
  ]);

  assert.equal(installYear, 1965);
});

test("assets of another class with the same numbers are asked about", async ({
  runImport,
  runPreview,
}) => {
  const lines = ["ID,Lat,Lng", "101,41.7,-74"];
  await runImport("assets", lines, { defaults: { class: "Bench" } });

  const { question } = await runPreview("assets", lines, {
    defaults: { class: "Trash can" },
  });

  assert.match(question.message, /different things/);
});

test("an undated number that was finished in another year is asked about", async ({
  runImport,
  runPreview,
}) => {
  await runImport("workOrders", ["WO,Completed", "77,2019-03-01"]);

  const { question } = await runPreview("workOrders", [
    "WO,Completed",
    "77,2021-01-04",
  ]);

  assert.match(question.message, /different things/);
});

test("past orders without a date are said to count today", async ({
  runPreview,
}) => {
  const { warnings } = await runPreview("workOrders", [
    "WO,Status,Created,Labor cost",
    "1,Completed,3/14/2019,100",
    "2,Completed,,100",
    "3,Open,,",
  ]);

  assert.match(warnings.join(), /^Row 3: .* as today’s work\.$/);
});

test("a material's part number is not its name", async ({ admin }) => {
  const [{ name }] = await previewRecords(admin, "stockItems", [
    "Item,Description,Cost",
    "1001,Cold patch,14.50",
  ]);

  assert.equal(name, "Cold patch");
});

test("a count under Units is not a material's unit", async ({ admin }) => {
  const [{ unit }] = await previewRecords(admin, "stockItems", [
    "Name,Units,Cost",
    "Cold patch,40,14.50",
  ]);

  assert.equal(unit, "each");
});
