import assert from "node:assert/strict";
import { after, beforeEach, describe, test } from "node:test";

import map from "lodash/map.js";
import times from "lodash/times.js";

import {
  createAssetClass,
  HYDRANT_FIELDS,
  rateAsset,
} from "../../support/assetFactories.js";
import {
  createAdmin,
  createAsset,
  createWorkOrder,
} from "../../support/factories.js";
import { buildCounts, getCounts, importFile } from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
const admin = await createAdmin(server);
after(server.release);

let classId;
beforeEach(async () => {
  classId = (await createAssetClass(admin)).id;
});

const createHydrant = (attributes, fields) =>
  createAsset(admin, { type: undefined, classId, attributes, ...fields });
const fetchAsset = ({ id }) => admin.get(`/assets/${id}`);
const patchAsset = ({ id }, patch) => admin.patch(`/assets/${id}`, patch);
const patchClass = (patch) => admin.patch(`/asset-classes/${classId}`, patch);
const listNames = async (query) =>
  map((await admin.get("/assets", { classId, ...query })).items, "name");

describe("a class", () => {
  const buildFields = (count) =>
    times(count, (index) => ({ label: `Field ${index}`, kind: "text" }));

  test("has at most 100 fields", async () => {
    await patchClass({ fields: buildFields(100) });
    await assert.rejects(
      patchClass({ fieldEdits: { extra: { label: "Extra", kind: "text" } } }),
      { fields: { fields: "Use at most 100 fields." } },
    );
  });

  test("refuses choices that would overwrite someone else's", async () => {
    const setChoices = (choices) =>
      patchClass({
        fieldEdits: { make: { choices } },
        expected: { fields: HYDRANT_FIELDS },
      });
    await setChoices(["Mueller", "Waterous"]);
    await assert.rejects(setChoices(["Mueller", "AVK"]), { code: "stale" });
  });

  test("refuses two fields with one key", () =>
    assert.rejects(
      patchClass({ fields: [...HYDRANT_FIELDS, HYDRANT_FIELDS[0]] }),
      { status: 400 },
    ));

  test("supplies its assets' type, also after a change", async () => {
    const hydrant = await createHydrant({}, { type: "lighting" });
    assert.equal(hydrant.type, "other");
    await patchClass({ type: "road_segment" });
    assert.equal((await fetchAsset(hydrant)).type, "road_segment");
  });

  test("loses no value when fields are renamed and retired", async () => {
    const attributes = { make: "Clow", flow: 950 };
    const hydrant = await createHydrant(attributes);
    const { retiredFields } = await patchClass({
      fields: [{ ...HYDRANT_FIELDS[0], label: "Maker" }],
    });
    assert.deepEqual(retiredFields, HYDRANT_FIELDS.slice(1));
    assert.deepEqual((await fetchAsset(hydrant)).attributes, attributes);
  });

  test("cannot be deleted while an asset has it", async () => {
    await createHydrant();
    await assert.rejects(admin.delete(`/asset-classes/${classId}`), {
      code: "in_use",
    });
  });
});

describe("an asset's fields", () => {
  test("are parsed by their kind", async () => {
    const hydrant = await createHydrant({
      make: "clow",
      flow: "12,5",
      valve: 7,
    });
    assert.deepEqual(hydrant.attributes, {
      make: "Clow",
      flow: 12.5,
      valve: "7",
    });
  });

  const invalidValues = {
    make: "Acme",
    flow: "lots",
    flushed: "2026-02-30",
    color: "Red",
  };
  for (const [key, value] of Object.entries(invalidValues)) {
    test(`refuse ${value} as ${key}`, () =>
      assert.rejects(createHydrant({ [key]: value }), ({ fields }) =>
        Object.hasOwn(fields, `attributes.${key}`),
      ));
  }

  test("merge per key, whatever the order of arrival", async () => {
    const hydrant = await createHydrant({ valve: "Curb" });
    await patchAsset(hydrant, { attributes: { flow: 900 } });
    const { attributes, superseded } = await patchAsset(hydrant, {
      attributes: { flow: 500, make: "Clow", valve: null },
      updatedAt: "2020-01-01T00:00:00Z",
    });
    assert.deepEqual(attributes, { flow: 900, make: "Clow" });
    assert.deepEqual(superseded, ["attributes.flow"]);
  });

  test("are stale only where an expected value differs", async () => {
    const hydrant = await createHydrant({ flow: 900, make: "Clow" });
    await assert.rejects(
      patchAsset(hydrant, {
        attributes: { flow: 1, valve: "Curb" },
        expected: { attributes: { flow: 500, valve: null } },
      }),
      { fields: { "attributes.flow": "Someone else has changed this." } },
    );
  });

  test("keep a removed choice through an edit and an import", async () => {
    const hydrant = await createHydrant({ make: "Clow" }, { tag: "HY-18" });
    await patchClass({ fieldEdits: { make: { choices: ["Mueller"] } } });
    await patchAsset(hydrant, { attributes: { make: "Clow", flow: 5 } });
    const csv = String(await admin.get("/export/assets.csv", { classId }));

    const result = await importFile(
      admin,
      "assets",
      csv.replace(hydrant.name, "Renamed"),
    );

    assert.deepEqual(getCounts(result), buildCounts({ updated: 1 }));
    assert.deepEqual((await fetchAsset(hydrant)).attributes, {
      make: "Clow",
      flow: 5,
    });
    assert.deepEqual(await listNames({ attribute: "make:Clow" }), ["Renamed"]);
  });
});

test("the condition is that of the latest rating by date", async () => {
  const hydrant = await createHydrant();
  await rateAsset(admin, hydrant, "poor", { at: "2025-06-01T12:00:00Z" });
  await rateAsset(admin, hydrant, "good", { at: "2021-06-01" });
  const { condition, conditionRatings } = await fetchAsset(hydrant);
  assert.equal(condition, "poor");
  assert.deepEqual(map(conditionRatings, "condition"), ["poor", "good"]);
});

describe("filters", () => {
  beforeEach(async () => {
    await createHydrant(
      { make: "Clow", flow: 6 },
      { name: "Old", installYear: 1975 },
    );
    await createHydrant(
      { make: "Clow", valve: "007: north" },
      { name: "new", installYear: 2020 },
    );
    const cracked = await createHydrant(
      { make: "Kennedy", flow: 0.1 },
      { name: "Cracked" },
    );
    await rateAsset(admin, cracked, "critical");
  });

  for (const [query, expected] of [
    [{ attribute: "make:clow" }, ["new", "Old"]],
    [{ attribute: "flow:6.0" }, ["Old"]],
    [{ attribute: "flow:0.1" }, ["Cracked"]],
    [{ attribute: "valve:007: north" }, ["new"]],
    [{ attribute: "make:Clow", q: "north" }, ["new"]],
    [{ condition: "poor,critical" }, ["Cracked"]],
    [{ replaceBy: 2024 }, []],
    [{ replaceBy: 2025 }, ["Old"]],
    [{ replaceBy: 2025, orPoor: true }, ["Cracked", "Old"]],
  ]) {
    test(`${JSON.stringify(query)} agrees across list, map, total and export`, async () => {
      const filters = { classId, ...query };
      const clusters = await admin.get("/assets/map", {
        ...filters,
        bbox: "-74,42,-72,43",
      });
      const csv = String(await admin.get("/export/assets.csv", filters));

      assert.deepEqual(await listNames(query), expected);
      assert.equal(clusters.items[0]?.count ?? 0, expected.length);
      assert.equal(csv.trim().split("\n").length - 1, expected.length);
      assert.deepEqual(await admin.get("/assets/summary", filters), {
        count: expected.length,
        replacementCost: [0, 4321.09, 8642.18][expected.length],
        unpricedCount: 0,
      });
    });
  }

  test("page by a field value", async () => {
    const query = { classId, attribute: "make:Clow", limit: 1 };
    const { nextCursor: cursor } = await admin.get("/assets", query);
    assert.deepEqual(await listNames({ ...query, cursor }), ["Old"]);
  });

  test("forget a value that was changed", async () => {
    const hydrant = await createHydrant({ make: "Mueller", flow: 2.5 });
    await patchAsset(hydrant, { attributes: { make: null, flow: 3 } });
    assert.deepEqual(await listNames({ attribute: "make:Mueller" }), []);
    assert.deepEqual(await listNames({ attribute: "flow:2.5" }), []);
  });
});

test("orders follow their asset into another class, in lists and reports", async () => {
  const hydrant = await createHydrant({ make: "Clow" });
  const workOrder = await createWorkOrder(admin, { assetId: hydrant.id });
  const sign = await createAssetClass(admin, { fields: [] });
  const listOrderIds = async (assetClassId) =>
    map((await admin.get("/work-orders", { assetClassId })).items, "id");
  assert.deepEqual(await listOrderIds(classId), [workOrder.id]);

  const { items } = await admin.post("/assets/bulk-edit", {
    assetIds: [hydrant.id],
    classId: sign.id,
  });

  const year = Number(workOrder.createdAt.slice(0, 4));
  const { rows } = await admin.get("/reports", {
    groupBy: "assetClass",
    measures: "count",
    from: `${year - 1}-01-01`,
    to: `${year}-12-31`,
  });
  assert.deepEqual(items[0].attributes, { make: "Clow" });
  assert.deepEqual(await listOrderIds(classId), []);
  assert.deepEqual(await listOrderIds(sign.id), [workOrder.id]);
  assert.deepEqual(map(rows, "key"), [sign.id]);
});

test("a bulk edit skips an asset whose class has just been changed", async () => {
  const { id, name } = await createHydrant({});
  const sign = await createAssetClass(admin);
  const result = await admin.post("/assets/bulk-edit", {
    assetIds: [id],
    classId: sign.id,
    expected: { [id]: { classId: null } },
  });
  assert.deepEqual(result, {
    items: [],
    skipped: [{ id, name, reason: "stale" }],
  });
});
