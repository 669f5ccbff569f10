import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";

import { ZipArchive } from "archiver";
import iconv from "iconv-lite";
import writeExcelFile from "write-excel-file/node";

import { createAdmin } from "../../support/factories.js";
import {
  buildImportForm,
  importFile,
  previewRecords,
} from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const TRUCK = {
  name: "Café truck",
  identifier: "007",
  type: "",
  hourlyRate: 1250.5,
  status: "available",
};

let server;
let admin;

before(async () => {
  server = await acquireSharedServer();
  admin = await createAdmin(server, { timeZone: "America/New_York" });
});

after(() => server.release());

async function previewField(kind, fieldName, content, options) {
  return (await previewRecords(admin, kind, content, options)).map(
    (record) => record[fieldName],
  );
}

describe("delimited text", () => {
  for (const [title, text] of Object.entries({
    "semicolons and decimal commas":
      "Name;Identifier;Rate\nCafé truck;007;1.250,50 €",
    tabs: "Name\tIdentifier\tRate\nCafé truck\t007\t$1,250.50",
    "a byte-order mark and mixed line endings":
      "\ufeffName,Identifier,Rate\r\nCafé truck,007,1250.5\n",
    "title rows and empty rows":
      "Fleet, by depot\n\nName;Identifier;Rate\n;;\nCafé truck;007;USD 1250.5/h",
    "headings in any case":
      "NAME,unit #,Hourly_Rate ($)\nCafé truck,007,1250.5",
    "stray white space":
      " Name , Identifier , Rate \n Café\u00a0truck\0 , 007 , 1 250.5 ",
    "a text formula that keeps zeros":
      'Name,Identifier,Rate\nCafé truck,="007",1250.5',
    "a total and a footnote":
      "Name,Identifier,Rate\nCafé truck,007,1250.5\nTotal,,1250.5\nSource: fleet office",
    "repeated headings":
      "Name,Identifier,Rate\nCafé truck,007,1250.5\nName,Identifier,Rate",
  })) {
    test(`reads ${title}`, async () => {
      assert.deepEqual(await previewRecords(admin, "equipment", text), [TRUCK]);
    });
  }

  test("numbers rows as a spreadsheet does, counting a cell's line break as none", async () => {
    const { problems } = await importFile(
      admin,
      "equipment",
      'Fleet\nName,Rate\n"Two\nlines",1\n\nRake,cheap',
    );

    assert.deepEqual(problems, [
      {
        row: 5,
        message: "Hourly rate is “cheap”. Enter a number, such as 12.50.",
      },
    ]);
  });

  test("rejects an unclosed quotation mark and names its row", async () => {
    await assert.rejects(
      importFile(admin, "equipment", 'Name,Rate\n"Rake,1\nHoe,2'),
      /Row 2 has a quotation mark/,
    );
  });

  test("rejects an empty file", async () => {
    await assert.rejects(
      importFile(admin, "equipment", ""),
      /This file is empty/,
    );
  });

  test("asks for the encoding of a file that is not UTF-8", async () => {
    await assert.rejects(
      importFile(admin, "members", iconv.encode("Name\nJosé", "windows-1252")),
      ({ fields }) => "encoding" in fields,
    );
  });

  for (const encoding of ["windows-1252", "utf-16"]) {
    test(`reads ${encoding} when told to`, async () => {
      const names = await previewField(
        "members",
        "name",
        iconv.encode("Name\nJosé O’Neil €", encoding),
        { encoding },
      );

      assert.deepEqual(names, ["José O’Neil €"]);
    });
  }
});

describe("cells", () => {
  for (const [title, row, reason] of [
    ["an ambiguous number", 'Rake,1,"1,250"', /could mean 1250 or 1.250/],
    [
      "a value that the form rejects",
      "Rake,1,-5",
      /^Hourly rate: Enter a number from 0/,
    ],
    [
      "an identifier that Excel rounded",
      "Rake,1.01004E+11,5",
      /has rounded it/,
    ],
    [
      "an unquoted separator",
      "Rake,1,12,50",
      /more cells than there are headings/,
    ],
  ]) {
    test(`skips ${title}`, async () => {
      const { problems } = await importFile(admin, "equipment", [
        "Name,Identifier,Rate",
        row,
      ]);

      assert.match(problems[0].message, reason);
    });
  }

  test("reads an ambiguous number in the style of its column", async () => {
    assert.deepEqual(
      await previewField(
        "equipment",
        "hourlyRate",
        "Name;Rate\nCrane;1.250\nRake;2,50",
      ),
      [1250, 2.5],
    );
  });
});

describe("columns", () => {
  async function guessColumns(kind, content, options) {
    return (
      await importFile(admin, kind, content, { ...options, dryRun: true })
    ).columns;
  }

  test("prefers a distinct identifier to a GIS row number", async () => {
    const columns = await guessColumns("assets", [
      "OBJECTID,Circuit_ID,Lamp_No,Lat,Lng",
      "1,C1,A1,42.1,-72.1",
      "2,C1,A2,42.2,-72.2",
      "3,C1,A3,42.3,-72.3",
    ]);

    assert.equal(columns.tag, "Lamp_No");
  });

  test("does not take a purchase price for a rate", async () => {
    assert.equal(
      (await guessColumns("equipment", "Name,Cost\nTruck,$14190.13"))
        .hourlyRate,
      null,
    );
  });

  test("does not take a daily rate for an hourly one", async () => {
    assert.equal(
      (await guessColumns("equipment", "Name,Rate (per day)\nTruck,520"))
        .hourlyRate,
      null,
    );
  });

  test("a named column replaces the guess, and null leaves a field out", async () => {
    const { name, type } = await guessColumns(
      "equipment",
      "Name,Make,Type\nA,Ford,Van",
      { columns: { name: "make", type: null } },
    );

    assert.deepEqual({ name, type }, { name: "Make", type: null });
  });

  test("warns about a column whose heading fits but whose values do not", async () => {
    const { warnings } = await importFile(
      admin,
      "issues",
      "Description,Address,Photo\nHole,Elm St,Yes",
      { dryRun: true },
    );

    assert.match(warnings[0], /“Photo” is left out/);
  });

  test("joins first and last names", async () => {
    assert.deepEqual(
      await previewField("members", "name", "Last name,First name\nRuiz,Ana"),
      ["Ana Ruiz"],
    );
  });

  test("a preview returns its question together with the file's columns", async () => {
    const preview = await admin.post(
      "/imports/preview",
      buildImportForm("Foo,Bar\nRake,1", { kind: "equipment" }),
    );

    assert.equal(preview.question.option, "columns");
    assert.deepEqual(preview.fileColumns[0], {
      heading: "Foo",
      example: "Rake",
    });
  });

  for (const kind of [
    "assets",
    "equipment",
    "members",
    "issues",
    "workOrders",
    "stockItems",
  ]) {
    test(`recognizes every heading of the ${kind} template`, async () => {
      const { columns, fileColumns } = await importFile(
        admin,
        kind,
        await admin.get(`/imports/templates/${kind}.csv`),
      );

      assert.deepEqual(
        Object.values(columns).filter(Boolean),
        fileColumns.map(({ heading }) => heading),
      );
    });
  }
});

describe("dates", () => {
  function buildReports(dates) {
    return [
      "Description;Address;Created date",
      ...dates.map((date) => `Hole;Elm St;${date}`),
    ];
  }

  for (const text of [
    "2026-03-14 13:30",
    "2026-03-14T17:30:00.000Z",
    "2026/03/14 18:30:00+01",
    "03/14/2026 01:30:00 PM",
    "14.3.26 13:30",
    "14-Mar-26 1:30pm",
    "Saturday, March 14th, 2026 at 1:30 PM",
    "46095.5625",
    "1773509400000",
  ]) {
    test(`reads ${text}`, async () => {
      assert.deepEqual(
        await previewField("issues", "submittedAt", buildReports([text])),
        ["2026-03-14T17:30:00.000Z"],
      );
    });
  }

  test("asks whether the day or the month comes first", async () => {
    await assert.rejects(
      importFile(admin, "issues", buildReports(["01/02/2026"])),
      ({ fields }) => "dateOrder" in fields,
    );
  });

  test("uses the order that it is given", async () => {
    const timestamps = await previewField(
      "issues",
      "submittedAt",
      buildReports(["01/02/2026 12:05 AM"]),
      { dateOrder: "dmy" },
    );

    assert.deepEqual(timestamps, ["2026-02-01T05:05:00.000Z"]);
  });

  test("uses the order that another row proves", async () => {
    const [timestamp] = await previewField(
      "issues",
      "submittedAt",
      buildReports(["01/02/2026", "01/25/2026"]),
    );

    assert.equal(timestamp, "2026-01-02T05:00:00.000Z");
  });
});

describe("workbooks", () => {
  function zipWorksheet(content) {
    const archive = new ZipArchive({ zlib: { level: 1 } });
    archive.append(content, { name: "xl/worksheets/sheet1.xml" }).finalize();
    return buffer(archive);
  }

  test("reads the sheet whose headings fit, below its title", async () => {
    const workbook = await writeExcelFile([
      { sheet: "About", data: [["Compiled by", "Fleet office"]] },
      {
        sheet: "Fleet",
        data: [
          ["Fleet"],
          [],
          ["Name", "Identifier", "Rate"],
          ["Café truck", "007", 1250.5000000000002],
        ],
      },
    ]).toBuffer();

    assert.deepEqual(await previewRecords(admin, "equipment", workbook), [
      TRUCK,
    ]);
  });

  test("reads a date cell in the organization's time zone", async () => {
    const dateCell = {
      value: new Date("2026-01-02T13:47:00Z"),
      format: "dd/mm/yyyy hh:mm",
    };
    const workbook = await writeExcelFile([
      ["Description", "Address", "Created date"],
      ["Hole", "Elm St", dateCell],
    ]).toBuffer();

    assert.deepEqual(await previewField("issues", "submittedAt", workbook), [
      "2026-01-02T18:47:00.000Z",
    ]);
  });

  test("rejects a workbook that unpacks past the limit", async () => {
    const workbook = await zipWorksheet(Buffer.alloc(36 * 1024 * 1024, " "));

    await assert.rejects(importFile(admin, "assets", workbook), {
      status: 413,
      message: /a workbook to 35 MB.*save it as CSV/,
    });
  });

  test("rejects a small workbook whose one distant cell makes a huge grid", async () => {
    const workbook = await zipWorksheet(
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    );

    await assert.rejects(importFile(admin, "assets", workbook), {
      status: 413,
    });
  });

  test("rejects a ZIP that is not a workbook", async () => {
    await assert.rejects(
      importFile(admin, "assets", await zipWorksheet("text")),
      /not an Excel workbook/,
    );
  });
});
