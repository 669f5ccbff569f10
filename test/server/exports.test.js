import assert from "node:assert/strict";
import { readFile, rm } from "node:fs/promises";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { after, before, describe, test } from "node:test";

import { openDatabase } from "@townkeep/server/src/db/openDatabase.js";
import {
  EXPORTED_TABLES,
  OMITTED_TABLES,
} from "@townkeep/server/src/exports/tables.js";
import writeTables from "@townkeep/server/src/exports/writeTables.js";
import kebabCase from "lodash/kebabCase.js";
import Papa from "papaparse";
import pino from "pino";
import yauzl from "yauzl";

import {
  changeStatus,
  createAdmin,
  createAsset,
  createEquipment,
  createIssue,
  createTown,
  createWorkOrder,
  logWork,
  uploadPhoto,
} from "../support/factories.js";
import { buildCounts, getCounts, importFile } from "../support/imports.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { startTestServer } from "../support/testServer.js";

let server;
let town;
let photoKey;
let pairing;

before(async () => {
  server = await startTestServer({ log: pino({ level: "silent" }) });
  town = await createTown(server);
  const { admin, worker } = town;

  await createAsset(admin, {
    name: "=SUM(A1)",
    tag: "007",
    notes: '- leans; "badly",\nsee photo',
  });
  await createAsset(admin, {
    name: "Café green",
    tag: null,
    type: "common_space",
  });
  await createEquipment(admin, {
    name: "@Crane",
    identifier: "-01",
    hourlyRate: 12.125,
    status: "in_use",
  });
  await admin.post("/members", {
    name: "Seasonal Joe",
    phone: "+44 20 7946 0000",
    active: false,
  });
  await createEquipment(admin, { name: "N/A", identifier: "" });
  await createEquipment(admin, { name: "-", identifier: "T\u00a01" });
  await createIssue(admin, { submittedAt: "2026-01-12T03:30:00Z" });

  const workOrder = await createWorkOrder(admin, { assignees: [worker] });
  await createWorkOrder(admin);
  photoKey = await uploadPhoto(worker);
  await logWork(worker, workOrder, { hours: 1.25, photoKeys: [photoKey] });
  await changeStatus(worker, workOrder, "completed");
  await admin.post("/invoices", {
    workOrderIds: [workOrder.id],
    billTo: "County",
  });
  pairing = await admin.post("/pairings", { name: "Residents' app" });
});

after(() => server.stop());

function parseCsv(bytes) {
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true })
    .data;
}

/** Maps the name of each file in the client's full export to its bytes. */
async function downloadFullExport(client) {
  const zipFile = await yauzl.fromBufferPromise(await client.get("/export"));
  const files = {};
  for await (const entry of zipFile.eachEntry())
    files[entry.fileName] = await buffer(
      await zipFile.openReadStreamPromise(entry),
    );
  return files;
}

describe("list exports", () => {
  for (const kind of ["assets", "equipment", "members", "issues"]) {
    test(`exported ${kind} import back unchanged`, async () => {
      const csv = await town.admin.get(`/export/${kind}.csv`);

      const result = await importFile(town.admin, kind, csv);

      assert.deepEqual(
        getCounts(result),
        buildCounts({ unchanged: parseCsv(csv).length }),
      );
    });
  }

  test("escapes text that a spreadsheet would run as a formula", async () => {
    const [member] = parseCsv(
      await town.admin.get("/export/members.csv?q=seasonal"),
    );

    assert.equal(member.Phone, "'+44 20 7946 0000");
  });

  test("an import removes the escape again", async () => {
    const otherAdmin = await createAdmin(server);

    await importFile(
      otherAdmin,
      "members",
      await town.admin.get("/export/members.csv?q=seasonal"),
    );

    assert.equal(
      (await otherAdmin.get("/members?q=seasonal")).items[0].phone,
      "+44 20 7946 0000",
    );
  });

  test("exports only the work orders that match the filters", async () => {
    const rows = parseCsv(
      await town.supervisor.get("/export/work-orders.csv?status=completed"),
    );

    assert.deepEqual(
      rows.map((row) => [row.Number, row.Status, row.Assignees, row.Cost]),
      [["1", "Completed", "Ana Field", "37.5"]],
    );
  });

  test("exports invoices with their totals", async () => {
    const [invoice] = parseCsv(await town.admin.get("/export/invoices.csv"));

    assert.deepEqual(
      [invoice.Subtotal, invoice.Tax, invoice.Total],
      ["37.5", "3.75", "41.25"],
    );
  });

  test("writes times in the organization's time zone", async () => {
    const [issue] = parseCsv(await town.admin.get("/export/issues.csv"));

    assert.equal(issue["Date reported"], "2026-01-11 22:30:00");
  });
});

describe("the full export", () => {
  test("every table is either exported or deliberately omitted", () => {
    const tableNames = server.context.db
      .prepare(
        "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite_%'",
      )
      .pluck()
      .all();

    assert.deepEqual(
      [...EXPORTED_TABLES, ...Object.values(OMITTED_TABLES).flat()].sort(),
      tableNames.sort(),
    );
  });

  test("has a file for each exported table", async () => {
    const files = await downloadFullExport(town.admin);

    assert.deepEqual(
      EXPORTED_TABLES.filter((name) => !files[`${kebabCase(name)}.csv`]),
      [],
    );
  });

  test("leaves out a change that is made while it runs", async (t) => {
    const { member } = await createAdmin(server);
    const { db } = server.context;
    const reader = openDatabase(db.name, { readonly: true });
    t.after(() => reader.close());
    const directory = createTemporaryDirectory();
    const renameMember = () =>
      db
        .prepare("UPDATE members SET name = 'Renamed' WHERE id = ?")
        .run(member.id);

    // The task calls throwIfCancelled before each page, and members are not its first table.
    writeTables(
      reader,
      { orgId: member.orgId, directory },
      { throwIfCancelled: renameMember },
    );

    const [row] = parseCsv(await readFile(path.join(directory, "members.csv")));
    assert.equal(row.name, member.name);
  });

  test("writes amounts as decimals", async () => {
    const files = await downloadFullExport(town.admin);

    assert.equal(parseCsv(files["invoices.csv"])[0].total, "41.25");
  });

  test("no file repeats a heading", async () => {
    const files = await downloadFullExport(town.admin);

    for (const fileName of Object.keys(files).filter((name) =>
      name.endsWith(".csv"),
    )) {
      const [headings] = Papa.parse(files[fileName].toString(), {
        delimiter: ",",
      }).data;
      assert.deepEqual(headings, [...new Set(headings)], fileName);
    }
  });

  test("holds each photo", async () => {
    const files = await downloadFullExport(town.admin);

    assert.deepEqual(
      files[`photos/${photoKey}.jpg`],
      await town.admin.get(`/media/${photoKey}`),
    );
  });

  test("holds no hash, token or key", async () => {
    const storedSecrets = server.context.db
      .prepare(
        "SELECT password_hash FROM accounts UNION SELECT token_hash FROM sessions UNION SELECT key_hash FROM pairings UNION SELECT endpoint_id FROM pairings",
      )
      .pluck()
      .all();

    const content = Buffer.concat(
      Object.values(await downloadFullExport(town.admin)),
    );

    assert.deepEqual(
      [...storedSecrets, pairing.apiKey, town.admin.token].filter((secret) =>
        content.includes(secret),
      ),
      [],
    );
  });

  test("holds nothing of another organization", async () => {
    const files = await downloadFullExport(await createAdmin(server));

    const foreignNames = Object.keys(files).filter(
      (name) =>
        name.includes(photoKey) || files[name].includes(town.organization.id),
    );
    assert.deepEqual(foreignNames, []);
  });

  test("lists a photo whose file is lost and carries on", async () => {
    const admin = await createAdmin(server);
    const key = await uploadPhoto(admin);
    await rm(
      path.join(
        server.dataDirectory,
        "photos",
        key.slice(0, 2),
        `${key}.full.jpg`,
      ),
    );

    assert.equal(
      (await downloadFullExport(admin))["missing-photos.txt"].toString(),
      key,
    );
  });
});

describe("exports of several pages", () => {
  const ROW_COUNT = 1200;
  let admin;

  before(async () => {
    admin = await createAdmin(server);
    await importFile(admin, "equipment", [
      "Identifier",
      ...Array.from({ length: ROW_COUNT }, (_, index) => `E-${index}`),
    ]);
  });

  test("a list has every row", async () => {
    assert.equal(
      parseCsv(await admin.get("/export/equipment.csv")).length,
      ROW_COUNT,
    );
  });

  test("the full export has every row", async () => {
    assert.equal(
      parseCsv((await downloadFullExport(admin))["equipment.csv"]).length,
      ROW_COUNT,
    );
  });
});

describe("permissions", () => {
  for (const [role, exportPath] of [
    ["supervisor", "/export"],
    ["supervisor", "/export/invoices.csv"],
    ["worker", "/export/members.csv"],
    ["worker", "/export/work-orders.csv"],
  ]) {
    test(`a ${role} cannot download ${exportPath}`, async () => {
      await assert.rejects(town[role].get(exportPath), { code: "forbidden" });
    });
  }
});
