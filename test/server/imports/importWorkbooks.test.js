import assert from "node:assert/strict";

import { CFB, utils, write } from "@e965/xlsx";

import { setUpImportTests } from "../../support/importTown.js";

const HEADINGS = ["Name", "Identifier", "Hourly Rate"];

/** `sheets` maps each name to its rows. */
function buildWorkbook(sheets, hiddenName) {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  if (hiddenName) utils.book_set_sheet_visibility(workbook, hiddenName, 1);
  return write(workbook, { type: "buffer" });
}

function convertFirstSheetToChart(workbook) {
  const archive = CFB.read(workbook, { type: "buffer" });
  const relationsPath = "/xl/_rels/workbook.xml.rels";
  const relations = Buffer.from(
    CFB.find(archive, relationsPath).content,
  ).toString();
  CFB.utils.cfb_add(
    archive,
    relationsPath,
    Buffer.from(relations.replace('/worksheet"', '/chartsheet"')),
  );
  CFB.utils.cfb_add(
    archive,
    "/xl/worksheets/sheet1.xml",
    Buffer.from("<chartsheet></chartsheet>"),
  );
  return CFB.write(archive, { type: "buffer", fileType: "zip" });
}

const test = setUpImportTests();

test("a row with a formula's error is skipped", async ({ runImport }) => {
  const workbook = buildWorkbook({
    Fleet: [HEADINGS, ["Truck", "T-1", { t: "e", v: 0x07 }]],
  });

  assert.match(
    (await runImport("equipment", workbook)).problems[0].message,
    /Hourly rate is “#DIV\/0!”/,
  );
});

test("a number that is displayed with leading zeros keeps them", async ({
  runPreview,
}) => {
  const workbook = buildWorkbook({
    Fleet: [
      HEADINGS,
      [
        "Truck",
        { t: "n", v: 417, z: "00000" },
        { t: "n", v: 28.155, z: "$#,##0.00" },
      ],
    ],
  });

  const { identifier, hourlyRate } = (await runPreview("equipment", workbook))
    .firstRows[0].record;

  assert.deepEqual([identifier, hourlyRate], ["00417", 28.155]);
});

test("a hidden sheet is not read", async ({ runPreview }) => {
  const workbook = buildWorkbook(
    { Old: [HEADINGS, ["Cart"]], Fleet: [HEADINGS, ["Truck"]] },
    "Old",
  );

  assert.deepEqual((await runPreview("equipment", workbook)).sheets, ["Fleet"]);
});

test("a chart sheet is passed over", async ({ runPreview }) => {
  const workbook = convertFirstSheetToChart(
    buildWorkbook({ Chart: [HEADINGS], Fleet: [HEADINGS, ["Truck"]] }),
  );

  assert.deepEqual((await runPreview("equipment", workbook)).sheets, ["Fleet"]);
});

test("a date cell is joined with a time cell", async ({ runPreview }) => {
  const workbook = buildWorkbook({
    Calls: [
      ["Description", "Address", "Received Date", "Received Time"],
      [
        "Hole",
        "Elm St",
        { t: "n", v: 45365, z: "m/d/yy" },
        { t: "n", v: 0.5625, z: "h:mm AM/PM" },
      ],
    ],
  });

  assert.equal(
    (await runPreview("issues", workbook)).firstRows[0].record.submittedAt,
    "2024-03-14T17:30:00.000Z",
  );
});
