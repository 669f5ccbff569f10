import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { sumAmounts } from "@townkeep/domain/money.js";
import times from "lodash/times.js";

import {
  allocateEquipment,
  createAdmin,
  createAsset,
  createEquipment,
  createWorkOrder,
  logWork,
} from "../../support/factories.js";
import {
  createCompletedOrder,
  parseCsv,
  pickColumns,
} from "../../support/financeFactories.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const JANUARY = { from: "2026-01-01", to: "2026-01-31" };

let server;
let admin;

before(async () => {
  server = await acquireSharedServer();
});
beforeEach(async () => {
  admin = await createAdmin(server);
});
after(() => server.release());

describe("the report CSV", () => {
  async function exportByAsset(assetName, measures = "cost") {
    const asset = await createAsset(admin, { name: assetName });
    await createCompletedOrder(admin, {
      orderFields: { assetId: asset.id },
      hours: 1.25,
    });
    return admin.get("/reports.csv", {
      measures,
      groupBy: "asset",
      ...JANUARY,
    });
  }

  test("has a byte-order mark, plain numbers and a Total row", async () => {
    const csv = await exportByAsset("Place Noël, north");
    assert.deepEqual(csv.toString().split("\r\n"), [
      "\ufeffAsset,Cost (USD),Labor (USD),Equipment (USD),Materials (USD)",
      '"Place Noël, north",62.5,62.5,0,0',
      "Total,62.5,62.5,0,0",
      "",
    ]);
  });

  test("has only the chosen measures", async () => {
    const [row] = parseCsv(await exportByAsset("Bandstand", "hours,count"));
    assert.deepEqual(row, { Asset: "Bandstand", Hours: 1.25, Count: 1 });
  });

  test("keeps a name that looks like a formula as text", async () => {
    const [row] = parseCsv(await exportByAsset("=1+1"));
    assert.equal(row.Asset, "'=1+1");
  });
});

describe("the work log", () => {
  async function exportWorkLog() {
    return parseCsv(await admin.get("/reports/work-log.csv", JANUARY));
  }

  test("has a row per entry, material and use, with overtime apart", async () => {
    const workOrder = await createCompletedOrder(admin, {
      materials: [{ desc: "Salt", qty: 1.5, unitCost: 28.15 }],
    });
    await allocateEquipment(admin, workOrder, await createEquipment(admin));
    await logWork(admin, workOrder, {
      start: "2026-01-13T01:00:00Z",
      hours: 3,
      overtime: true,
    });

    const columns = [
      "Type",
      "Regular hours",
      "Overtime hours",
      "Equipment hours",
      "Quantity",
      "Cost (USD)",
    ];
    assert.deepEqual(pickColumns(await exportWorkLog(), ...columns), [
      ["Labor", 2, null, null, null, 100],
      ["Material", null, null, null, 1.5, 42.23],
      ["Equipment", null, null, 2, null, 130],
      ["Labor", null, 3, null, null, 225],
    ]);
  });

  test("is dated in the organization's time zone", async () => {
    await createCompletedOrder(admin, { start: "2026-02-01T04:30:00Z" });
    await createCompletedOrder(admin, { start: "2026-02-01T05:00:00Z" });
    assert.deepEqual(
      pickColumns(await exportWorkLog(), "Date", "Start", "End"),
      [["2026-01-31", "2026-01-31 23:30", "2026-02-01 01:30"]],
    );
  });

  test("of many rows adds up to the report's total", async () => {
    const workOrder = await createWorkOrder(admin);
    const materials = times(100, (index) => ({
      desc: "Bolt",
      qty: index,
      unitCost: 0.335,
    }));
    await Promise.all(times(5, () => logWork(admin, workOrder, { materials })));

    const costs = (await exportWorkLog()).map((row) => row["Cost (USD)"]);

    const { total } = await admin.get("/reports", {
      groupBy: "month",
      ...JANUARY,
    });
    assert.deepEqual([costs.length, sumAmounts(costs)], [505, total.cost]);
  });

  test("leaves out another organization's work", async () => {
    await createCompletedOrder(await createAdmin(server));
    assert.deepEqual(await exportWorkLog(), []);
  });
});
