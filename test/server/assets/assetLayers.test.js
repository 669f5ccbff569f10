import assert from "node:assert/strict";
import { after, test } from "node:test";

import map from "lodash/map.js";

import { createAdmin, createAsset } from "../../support/factories.js";
import {
  buildDbf,
  buildFeatureCollection,
  buildKml,
  buildShp,
  zipFiles,
} from "../../support/gisFiles.js";
import { buildCounts, getCounts, importFile } from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const OUTLINE = [
  [10, 50],
  [10, 50.1],
  [10.1, 50],
  [10, 50],
];
const POND = [
  [10.01, 50.01],
  [10.02, 50.01],
  [10.01, 50.02],
  [10.01, 50.01],
];
const AREA = { type: "Polygon", coordinates: [OUTLINE, POND] };
const LINE = { type: "LineString", coordinates: POND.slice(0, 2) };
const POINT = { type: "Point", coordinates: [10.015, 50.01] };

const server = await acquireSharedServer();
after(server.release);

function importShapes(admin, geometries) {
  const features = geometries.map((geometry, index) => ({
    properties: { Name: `Site ${index}`, Tag: `S-${index}` },
    geometry,
  }));
  return importFile(admin, "assets", buildFeatureCollection(features));
}

async function exportLayer(admin, search = "") {
  const response = await fetch(`${server.url}/export/assets.geojson${search}`, {
    headers: { authorization: `Bearer ${admin.token}` },
  });
  return response.json();
}

async function listGeometries(admin) {
  return map((await exportLayer(admin)).features, "geometry");
}

test("a layer's areas, lines and points are exported as they were imported", async () => {
  const admin = await createAdmin(server);

  await importShapes(admin, [AREA, LINE, POINT]);

  assert.deepEqual(await listGeometries(admin), [AREA, LINE, POINT]);
});

test("a shapefile's area keeps its hole", async () => {
  const admin = await createAdmin(server);

  await importFile(
    admin,
    "assets",
    await zipFiles({
      "parks.shp": buildShp([AREA]),
      "parks.dbf": buildDbf({ NAME: "C" }, [{ NAME: "Mill Park" }]),
    }),
  );

  assert.deepEqual(await listGeometries(admin), [AREA]);
});

test("a placemark of several lines keeps them all", async () => {
  const admin = await createAdmin(server);
  const line = `<LineString><coordinates>${LINE.coordinates.join(" ")}</coordinates></LineString>`;

  await importFile(
    admin,
    "assets",
    buildKml(
      `<Placemark><name>Mill Road</name><MultiGeometry>${line}${line}</MultiGeometry></Placemark>`,
    ),
  );

  assert.deepEqual(await listGeometries(admin), [
    {
      type: "MultiLineString",
      coordinates: [LINE.coordinates, LINE.coordinates],
    },
  ]);
});

test("an exported layer imports again unchanged, though a pin was moved", async () => {
  const admin = await createAdmin(server);
  await importShapes(admin, [AREA, LINE, POINT]);
  const [park] = (await admin.get("/assets")).items;
  await admin.patch(`/assets/${park.id}`, { lat: 50.001, lng: 10.001 });
  await createAsset(admin, { name: "Gate", tag: null, lat: 50, lng: 10 });

  const result = await importFile(
    admin,
    "assets",
    JSON.stringify(await exportLayer(admin)),
  );

  assert.deepEqual(getCounts(result), buildCounts({ unchanged: 4 }));
});

test("the export has the class's fields", async () => {
  const admin = await createAdmin(server);
  const properties = { Name: "Mill Road", Class: "Street", Lanes: 2 };
  await importFile(
    admin,
    "assets",
    buildFeatureCollection([{ properties, geometry: LINE }]),
    { keepColumns: ["Lanes"] },
  );

  const { Name, Class, Lanes } = (await exportLayer(admin)).features[0]
    .properties;

  assert.deepEqual({ Name, Class, Lanes }, properties);
});

test("the export follows the list's filters", async () => {
  const admin = await createAdmin(server);
  await createAsset(admin, { name: "Lamp", type: "lighting" });
  await createAsset(admin, { name: "Gate", type: "other" });

  const { features } = await exportLayer(admin, "?type=lighting");

  assert.deepEqual(map(features, "properties.Name"), ["Lamp"]);
});

test("a spreadsheet's latitude and longitude leave the shape", async () => {
  const admin = await createAdmin(server);
  await importShapes(admin, [LINE]);

  await importFile(admin, "assets", "Tag,Lat,Lng\nS-0,50.01,10.0151");

  assert.deepEqual(await listGeometries(admin), [LINE]);
});

test("a point in the GIS replaces a line", async () => {
  const admin = await createAdmin(server);
  await importShapes(admin, [LINE]);

  await importShapes(admin, [POINT]);

  assert.deepEqual(await listGeometries(admin), [POINT]);
});

test("undoing an import restores the former shape", async () => {
  const admin = await createAdmin(server);
  await importShapes(admin, [LINE]);
  const { importId } = await importShapes(admin, [POINT]);

  await admin.post(`/imports/${importId}/undo`);

  assert.deepEqual(await listGeometries(admin), [LINE]);
});
