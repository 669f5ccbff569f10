import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import pino from "pino";

import {
  buildUploadForm,
  createAdmin,
  createAsset,
  createEquipment,
  createStaffClient,
} from "../../support/factories.js";
import { buildCounts, getCounts, importFile } from "../../support/imports.js";
import { startTestServer } from "../../support/testServer.js";
import { waitUntil } from "../../support/waitUntil.js";

const LIGHTS = [
  "Name,Tag,Lat,Lng",
  "Mill light,L-1,42.61,-72.93",
  "Elm light,L-2,42.62,-72.94",
];

let server;
let admin;

before(async () => {
  server = await startTestServer({ log: pino({ level: "silent" }) });
});

after(() => server.stop());

async function listRecords(path) {
  return (await admin.get(path)).items;
}

function describeWithNewTown(title, defineTests) {
  describe(title, () => {
    beforeEach(async () => {
      admin = await createAdmin(server);
    });
    defineTests();
  });
}

describeWithNewTown("matching rows to records", () => {
  test("creates a searchable record for each new row", async () => {
    const result = await importFile(admin, "assets", LIGHTS);

    assert.deepEqual(getCounts(result), buildCounts({ created: 2 }));
    const [{ tag, type, lat, lng }] = await listRecords("/assets?q=mill");
    assert.deepEqual(
      { tag, type, lat, lng },
      { tag: "L-1", type: "other", lat: 42.61, lng: -72.93 },
    );
  });

  test("a dry run reports the counts and stores nothing", async () => {
    const result = await importFile(admin, "assets", LIGHTS, { dryRun: true });

    assert.equal(result.created, 2);
    assert.deepEqual(await listRecords("/assets"), []);
  });

  for (const [kind, lines] of Object.entries({
    assets: [
      "Name,Tag,Lat,Lng",
      "Light,L-1,42.61,-72.93",
      "Bench,,42.62,-72.94",
    ],
    equipment: ["Name,Identifier", "Truck,T-1", "Rake,"],
    members: ["Name,Email", "Ana,ANA@town.example", "Seasonal Joe,"],
    issues: [
      "Id,Description,Address,Created date",
      "7,Hole,Elm St,2026-01-05",
      ",Lamp out,Oak St,2199-01-01",
    ],
  })) {
    test(`the same ${kind} file again changes nothing, with or without a key`, async () => {
      await importFile(admin, kind, lines);

      assert.deepEqual(
        getCounts(await importFile(admin, kind, lines)),
        buildCounts({ unchanged: 2 }),
      );
    });
  }

  test("updates the record that has the row's key in any case", async () => {
    const asset = await createAsset(admin, { tag: "L-1" });

    await importFile(admin, "assets", ["Tag,Notes", "l-1,Repainted"]);

    assert.equal((await admin.get(`/assets/${asset.id}`)).notes, "Repainted");
  });

  test("empty cells and defaults overwrite nothing", async () => {
    await createAsset(admin, { tag: "L-1", type: "lighting", notes: "Keep" });

    const result = await importFile(
      admin,
      "assets",
      ["Name,Tag,Type,Notes", ",L-1,,"],
      { defaults: { type: "other", notes: "New" } },
    );

    assert.deepEqual(getCounts(result), buildCounts({ unchanged: 1 }));
  });

  test("defaults fill the empty cells of new records", async () => {
    await importFile(admin, "equipment", ["Name,Type", "A,", "B,Mower"], {
      defaults: { type: "Truck" },
    });

    assert.deepEqual(
      (await listRecords("/equipment")).map(({ type }) => type),
      ["Truck", "Mower"],
    );
  });

  test("a missing name falls back to the key", async () => {
    await importFile(admin, "equipment", ["Identifier", "01035"]);

    assert.equal((await listRecords("/equipment"))[0].name, "01035");
  });

  test("skips a repeated key and names its first row", async () => {
    const { problems } = await importFile(admin, "assets", [
      ...LIGHTS,
      "Oak light,l-1,42.63,-72.95",
    ]);

    assert.deepEqual(problems, [
      { row: 4, message: "Tag “l-1” is already in row 2." },
    ]);
  });

  test("skips an update to an identifier that two items share", async () => {
    await createEquipment(admin, { identifier: "T-1" });
    await createEquipment(admin, { identifier: "T-1" });

    const { problems } = await importFile(admin, "equipment", [
      "Identifier,Rate",
      "T-1,99",
    ]);

    assert.match(problems[0].message, /belongs to 2 of your records/);
  });

  test("warns when a matching key would move a record far away", async () => {
    await createAsset(admin, { tag: "L-1", lat: 42.7, lng: -72.9 });

    const { warnings } = await importFile(admin, "assets", LIGHTS, {
      dryRun: true,
    });

    assert.match(warnings[0], /^Row 2: an existing record moves/);
  });

  test("asks before a second GIS layer's row numbers overwrite the first layer", async () => {
    await importFile(admin, "assets", [
      "OBJECTID,Name,Lat,Lng",
      "1,Grit bin,42.61,-72.93",
    ]);

    await assert.rejects(
      importFile(admin, "assets", [
        "OBJECTID,Name,Lat,Lng",
        "1,North Park,42.63,-72.95",
      ]),
      /Are these rows different things/,
    );

    assert.equal((await listRecords("/assets"))[0].name, "Grit bin");
  });

  test("asks before a generic ID renames most of its matches", async () => {
    await importFile(admin, "equipment", ["ID,Name", "1,Dump truck"]);

    await assert.rejects(
      importFile(admin, "equipment", ["ID,Name", "1,Chainsaw"]),
      /Are these rows different things/,
    );
  });

  test("asks when a new row has the name of a record without a key", async () => {
    await importFile(admin, "members", ["Name", "Seasonal Sam"]);

    await assert.rejects(
      importFile(admin, "members", ["Name,Rate", "Seasonal Sam,20"]),
      ({ fields }) => "likelyMatches" in fields,
    );
  });

  test("warns that a first rate does not price earlier work", async () => {
    await createEquipment(admin, { identifier: "T-1", hourlyRate: 0 });

    const { warnings } = await importFile(admin, "equipment", [
      "Identifier,Rate",
      "T-1,65",
    ]);

    assert.match(warnings[0], /stays unpriced/);
  });

  test("skips a report whose status is Closed although it has no closing date", async () => {
    const { skipped } = await importFile(admin, "issues", [
      "Description,Address,Status,Closed date",
      "Hole,Elm St,Closed,",
    ]);

    assert.equal(skipped, 1);
  });

  test("skips closed reports", async () => {
    const { problems } = await importFile(admin, "issues", [
      "Description,Address,Closed date",
      "Hole,Elm St,N/A",
      "Lamp,Oak St,2026-01-05",
    ]);

    assert.deepEqual(problems, [
      { row: 3, message: "This report is already closed." },
    ]);
  });

  test("updating a report keeps its triage state", async () => {
    await importFile(admin, "issues", [
      "Id,Description,Address",
      "7,Hole,Elm St",
    ]);
    const [{ id }] = await listRecords("/issues");
    await admin.post(`/issues/${id}/reject`, { reason: "Private road" });

    await importFile(admin, "issues", ["Id,Description", "7,Deep hole"]);

    const { text, state } = await admin.get(`/issues/${id}`);
    assert.deepEqual({ text, state }, { text: "Deep hole", state: "rejected" });
  });

  test("never matches another organization's records", async () => {
    await importFile(await createAdmin(server), "assets", LIGHTS);

    assert.equal((await importFile(admin, "assets", LIGHTS)).created, 2);
  });

  test("the skipped rows import once they are corrected", async () => {
    const { skippedRowsCsv } = await importFile(
      admin,
      "assets",
      [...LIGHTS, "Oak light,L-3,Error,-72.95"],
      { includeSkippedRows: true },
    );

    const result = await importFile(
      admin,
      "assets",
      skippedRowsCsv.replace(",Error,", ",42.63,"),
    );

    assert.deepEqual(getCounts(result), buildCounts({ created: 1 }));
  });
});

describeWithNewTown("permissions", () => {
  test("a field worker cannot import", async () => {
    const worker = await createStaffClient(server, admin);

    await assert.rejects(importFile(worker, "assets", LIGHTS), {
      code: "forbidden",
    });
  });

  test("skips a supervisor's rows that set a role, a rate or office staff's access", async () => {
    const supervisor = await createStaffClient(server, admin, {
      role: "supervisor",
    });

    const { problems } = await importFile(supervisor, "members", [
      "Name,Email,Role,Hourly rate,Active",
      "Ana,,Field worker,,",
      "Ben,,Administrator,,",
      "Cy,,,25,",
      `,${admin.email},,,No`,
    ]);

    assert.deepEqual(
      problems.map(({ row }) => row),
      [3, 4, 5],
    );
  });

  test("skips a row that demotes the last administrator", async () => {
    const { problems } = await importFile(admin, "members", [
      "Email,Role",
      `${admin.email},Supervisor`,
    ]);

    assert.match(problems[0].message, /at least one active administrator/);
  });

  test("importing staff invites nobody", async () => {
    await importFile(admin, "members", ["Name,Email", "Zoe,zoe@town.example"]);

    assert.equal((await listRecords("/members?q=zoe"))[0].invitedAt, null);
  });
});

describeWithNewTown("transactions", () => {
  test("a failure at a later row stores none of the earlier ones", async () => {
    await server.context.runTransaction(() =>
      server.context.db
        .exec(`CREATE TRIGGER fail_insert BEFORE INSERT ON assets WHEN new.tag = 'FAIL'
                              BEGIN SELECT RAISE(ABORT, 'simulated failure'); END`),
    );

    await assert.rejects(
      importFile(admin, "assets", [...LIGHTS, "Oak light,FAIL,42.63,-72.95"]),
      { status: 500 },
    );

    assert.deepEqual(await listRecords("/assets"), []);
  });

  test("a dry run needs no write slot", async () => {
    const result = await server.context.runExclusive(() =>
      importFile(admin, "assets", LIGHTS, { dryRun: true }),
    );

    assert.equal(result.created, 2);
  });

  test("a write that arrives during an import is stored, and so is the import", async () => {
    const rows = Array.from(
      { length: 5000 },
      (_, index) => `Light,N-${index},42.61,-72.93`,
    );
    const importing = importFile(admin, "assets", [LIGHTS[0], ...rows]);
    await waitUntil(
      async () =>
        (await admin.get("/imports/progress")).totalCount === rows.length,
    );

    await Promise.all([createEquipment(admin), importing]);

    assert.equal((await listRecords("/assets?q=4999")).length, 1);
    assert.equal((await listRecords("/equipment")).length, 1);
  });
});

describeWithNewTown("options and limits", () => {
  for (const [title, options, optionName] of [
    ["an unknown kind", { kind: "invoices" }, "kind"],
    ["an unknown field", { columns: { colour: "Name" } }, "columns"],
    [
      "a heading that the file lacks",
      { columns: { name: "Title" } },
      "columns",
    ],
    ["an invalid default", { defaults: { type: "spaceship" } }, "defaults"],
    ["an unknown encoding", { encoding: "klingon" }, "encoding"],
    ["an unknown EPSG code", { epsg: 999999 }, "epsg"],
  ]) {
    test(`rejects ${title}`, async () => {
      await assert.rejects(
        importFile(admin, "assets", LIGHTS, options),
        ({ fields }) => optionName in fields,
      );
    });
  }

  test("rejects options that are not JSON", async () => {
    await assert.rejects(
      admin.post("/imports", buildUploadForm("Name", { options: "assets" })),
      ({ fields }) => "options" in fields,
    );
  });

  test("rejects more than 100,000 rows", async () => {
    await assert.rejects(
      importFile(admin, "equipment", `Name\n${"Rake\n".repeat(100_001)}`),
      { status: 413, message: /100,000 rows/ },
    );
  });

  test("rejects a row of more than 1,000 columns", async () => {
    await assert.rejects(
      importFile(admin, "equipment", ["Name,Type", `Rake${",".repeat(1000)}`]),
      { status: 413, message: /1,000 columns/ },
    );
  });

  test("rejects more than 25 MB", async () => {
    await assert.rejects(
      importFile(admin, "equipment", Buffer.alloc(25 * 1024 * 1024 + 1, "a")),
      { status: 413, message: /25 MB/ },
    );
  });
});
