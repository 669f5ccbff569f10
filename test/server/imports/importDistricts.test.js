import assert from "node:assert/strict";
import { after, test } from "node:test";

import map from "lodash/map.js";

import { buildArea, EAST_POSITION } from "../../support/districtFactories.js";
import {
  createAdmin,
  createWorkOrder,
  TEST_POSITION,
} from "../../support/factories.js";
import {
  buildDbf,
  buildFeatureCollection,
  buildKml,
  buildShp,
  zipFiles,
} from "../../support/gisFiles.js";
import { buildCounts, getCounts, importFile } from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const WEST = buildArea("Ward 1", TEST_POSITION);
const EAST = buildArea("Ward 2", EAST_POSITION);
const [WEST_RING] = WEST.geometry.coordinates;

const server = await acquireSharedServer();
after(server.release);

function importAreas(admin, areas, options) {
  const features = areas.map(({ name, geometry }) => ({
    properties: { NAME: name },
    geometry,
  }));
  return importFile(
    admin,
    "districts",
    buildFeatureCollection(features),
    options,
  );
}

async function listDistricts(admin) {
  return (await admin.get("/districts/summary")).items;
}

async function createAdminWithWards() {
  const admin = await createAdmin(server);
  await createWorkOrder(admin, EAST_POSITION);
  await importAreas(admin, [WEST, EAST]);
  return admin;
}

for (const [title, content] of Object.entries({
  "GeoJSON with centroid properties": buildFeatureCollection([
    { properties: { ward: 1, ...TEST_POSITION }, geometry: WEST.geometry },
  ]),
  "a shapefile": await zipFiles({
    "wards.shp": buildShp([WEST.geometry]),
    "wards.dbf": buildDbf({ WARD_NO: "N" }, [{ WARD_NO: 1 }]),
  }),
  "KML with a label point": buildKml(`<Placemark><name>1</name><MultiGeometry>
    <Point><coordinates>${WEST_RING[0]}</coordinates></Point>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>${WEST_RING.join(" ")}</coordinates></LinearRing></outerBoundaryIs></Polygon>
  </MultiGeometry></Placemark>`),
  "CSV with an open WKT ring": `District;WKT\n1;POLYGON ((${WEST_RING.slice(1).map((vertex) => vertex.join(" "))}))`,
})) {
  test(`a district from ${title} takes in an earlier order`, async () => {
    const admin = await createAdmin(server);
    await createWorkOrder(admin, TEST_POSITION);

    await importFile(admin, "districts", content);

    const [{ name, orderCount }] = await listDistricts(admin);
    assert.deepEqual([name, orderCount], ["1", 1]);
  });
}

test("rows of one name become one district", async () => {
  const admin = await createAdminWithWards();

  await importAreas(admin, [WEST, { ...EAST, name: "WARD 1" }]);

  assert.deepEqual(map(await listDistricts(admin), "orderCount"), [1]);
});

test("the same file again changes nothing", async () => {
  const result = await importAreas(await createAdminWithWards(), [WEST, EAST]);

  assert.deepEqual(getCounts(result), buildCounts({ unchanged: 2 }));
});

test("the preview names the districts that the file removes", async () => {
  const { warnings } = await importAreas(await createAdminWithWards(), [WEST], {
    dryRun: true,
  });

  assert.match(warnings[0], /removed: “Ward 2”/);
});

test("a district that is not in the file is removed", async () => {
  const admin = await createAdminWithWards();

  await importAreas(admin, [WEST]);

  assert.deepEqual(map(await listDistricts(admin), "name"), ["Ward 1"]);
});

test("a file without any area replaces nothing", async () => {
  const admin = await createAdminWithWards();

  const { problems } = await importAreas(admin, [
    {
      name: "Mill Road",
      geometry: { type: "LineString", coordinates: WEST_RING },
    },
  ]);

  assert.match(problems[0].message, /needs an area/);
  assert.equal((await listDistricts(admin)).length, 2);
});

test("undo restores the former districts with their ids and orders", async () => {
  const admin = await createAdminWithWards();
  const expected = await listDistricts(admin);
  const { importId } = await importAreas(admin, [{ ...EAST, name: "East" }]);

  await admin.post(`/imports/${importId}/undo`);

  assert.deepEqual(await listDistricts(admin), expected);
});
