import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { getDistanceMeters } from "@townkeep/domain/geo.js";

import { createAdmin, createAsset } from "../../support/factories.js";
import { importFile, previewRecords } from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const POSITION = { lat: 42.615, lng: -72.93 };

let server;
let admin;

before(async () => {
  server = await acquireSharedServer();
  admin = await createAdmin(server);
});

after(() => server.release());

async function previewAsset(content, options) {
  return (await previewRecords(admin, "assets", content, options))[0];
}

function assertNear(actual, expected, toleranceMeters = 1) {
  const distanceMeters = getDistanceMeters(actual, expected);
  assert.ok(
    distanceMeters < toleranceMeters,
    `${actual.lat}, ${actual.lng} is ${distanceMeters} m from the expected position`,
  );
}

function buildGeoJson(geometries, members) {
  const features = geometries.map((geometry, index) => ({
    type: "Feature",
    properties: { name: `Site ${index}` },
    geometry,
  }));
  return JSON.stringify({ type: "FeatureCollection", features, ...members });
}

describe("notations", () => {
  for (const [title, text] of Object.entries({
    "longitude before latitude": "Name,Lon,Lat\nA,-72.93,42.615",
    "decimal commas": "Name;Lat;Lng\nA;42,615;-72,930",
    "X and Y in degrees": "Name,X,Y\nA,-72.93,42.615",
    "degrees, minutes and seconds": "Name,Lat,Lng\nA,42°36′54″N,72°55′48″W",
    "one column": 'Name,Location\nA,"(42.615, -72.93)"',
    "a WKT point": "Name,the_geom\nA,POINT (-72.93 42.615)",
    "a WKT line, as its midpoint":
      'Name,WKT\nA,"LINESTRING (-72.93 42.61, -72.93 42.62)"',
    "GeoJSON in a cell":
      'Name\tShape\nA\t{"type":"Point","coordinates":[-72.93,42.615]}',
    "a GeoJSON file": buildGeoJson([
      { type: "Point", coordinates: [-72.93, 42.615, 110] },
    ]),
  })) {
    test(`reads ${title}`, async () => {
      assertNear(await previewAsset(text), POSITION);
    });
  }

  test("places an area's point inside it when its centroid is outside", async () => {
    const outline = [
      [10, 50],
      [10.1, 50],
      [10.1, 50.01],
      [10.01, 50.01],
      [10.01, 50.1],
      [10, 50.1],
      [10, 50],
    ];

    const { lat, lng } = await previewAsset(
      buildGeoJson([{ type: "Polygon", coordinates: [outline] }]),
    );

    assert.ok(
      lat > 50 && lng > 10 && (lat < 50.01 || lng < 10.01),
      `${lat}, ${lng} is outside the L-shaped area`,
    );
  });

  test("skips features whose geometry is missing or damaged", async () => {
    const geometries = [
      null,
      { type: "Point", coordinates: [null, 1] },
      { type: "Polygon", coordinates: [] },
      {
        type: "Polygon",
        coordinates: [
          [1, 2],
          [3, 4],
        ],
      },
      { type: "Circle", coordinates: [1, 2] },
    ];

    assert.equal(
      (await importFile(admin, "assets", buildGeoJson(geometries))).skipped,
      geometries.length,
    );
  });

  test("warns about a position far from the others", async () => {
    const { warnings } = await importFile(
      admin,
      "assets",
      "Name,Lat,Lng\nA,42.6,-72.9\nB,42.6,72.9\nC,42.61,-72.91",
      { dryRun: true },
    );

    assert.match(warnings[0], /^Row 3: the position is more than 100 km/);
  });

  test("takes 0, 0 for no position", async () => {
    const { problems } = await importFile(
      admin,
      "assets",
      "Name,Lat,Lng\nA,0,0",
    );

    assert.match(problems[0].message, /needs a position/);
  });
});

describe("map grids", () => {
  const BRITISH_GRID_FILE = "Name,Easting,Northing\nA,651409.903,313177.270";

  test("asks for the EPSG code of coordinates that are not degrees", async () => {
    await assert.rejects(
      importFile(admin, "assets", BRITISH_GRID_FILE),
      ({ fields }) => "epsg" in fields,
    );
  });

  for (const [title, epsg, coordinates, expected] of [
    [
      "Caister water tower",
      27700,
      "651409.903,313177.270",
      { lat: 52.65798, lng: 1.71605 },
    ],
    [
      "the Dutch grid's origin",
      28992,
      "155000,463000",
      { lat: 52.155174, lng: 5.387206 },
    ],
    [
      "the Swiss grid's origin",
      "EPSG:2056",
      "2600000,1200000",
      { lat: 46.951083, lng: 7.438632 },
    ],
    [
      "a point on Israel's rotated datum",
      2039,
      "193346.1,585940.5",
      { lat: 31.365, lng: 34.93 },
    ],
    [
      "a point on Kuwait's rotated datum",
      31901,
      "497062.6,3243624.8",
      { lat: 29.31, lng: 47.97 },
    ],
    [
      "a point on Saudi Arabia's rotated datum",
      9358,
      "499490.7,2626548.7",
      { lat: 23.75, lng: 44.995 },
    ],
    [
      "a point in US survey feet",
      2263,
      "984250,1",
      { lat: 40.166667, lng: -74 },
    ],
  ]) {
    test(`converts ${title} to within 10 m`, async () => {
      assertNear(
        await previewAsset(`Name,X,Y\nA,${coordinates}`, { epsg }),
        expected,
        10,
      );
    });
  }

  test("uses the system that a GeoJSON file declares", async () => {
    const crs = {
      type: "name",
      properties: { name: "urn:ogc:def:crs:EPSG::28992" },
    };

    const asset = await previewAsset(
      buildGeoJson([{ type: "Point", coordinates: [155000, 463000] }], { crs }),
    );

    assertNear(asset, { lat: 52.155174, lng: 5.387206 });
  });

  test("rejects a system whose area does not hold the positions", async () => {
    await assert.rejects(
      importFile(admin, "assets", BRITISH_GRID_FILE, { epsg: 25830 }),
      /outside the area of ETRS89/,
    );
  });

  test("rejects a system that cannot be converted accurately", async () => {
    await assert.rejects(
      importFile(admin, "assets", BRITISH_GRID_FILE, { epsg: 26716 }),
      /cannot be converted accurately/,
    );
  });
});

describe("swapped coordinates", () => {
  const SWAPPED_FILE = "Name,Lat,Lng\nA,-72.93,42.615";

  test("asks about guessed columns that point to Antarctica", async () => {
    await assert.rejects(
      importFile(admin, "assets", SWAPPED_FILE),
      ({ fields }) => "columns" in fields,
    );
  });

  test("asks about guessed columns that reach the town only when swapped", async () => {
    const berlinAdmin = await createAdmin(server);
    await createAsset(berlinAdmin, { lat: 52.5, lng: 13.4 });

    await assert.rejects(
      importFile(berlinAdmin, "assets", "Name,Lat,Lng\nA,13.3,52.4"),
      /look swapped/,
    );
  });

  test("believes named columns", async () => {
    const asset = await previewAsset(SWAPPED_FILE, {
      columns: { lat: "Lat", lng: "Lng" },
    });

    assert.equal(asset.lat, -72.93);
  });

  test("swaps the halves of one column when told to", async () => {
    assertNear(
      await previewAsset('Name,Position\nA,"-72.93, 42.615"', {
        swapCoordinates: true,
      }),
      POSITION,
    );
  });
});
