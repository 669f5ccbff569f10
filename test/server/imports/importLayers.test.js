import assert from "node:assert/strict";
import { after, describe, test } from "node:test";

import { getDistanceMeters } from "@townkeep/domain/geo.js";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import map from "lodash/map.js";

import { createAdmin } from "../../support/factories.js";
import {
  buildDbf,
  buildKml,
  buildShp,
  zipFiles,
} from "../../support/gisFiles.js";
import { buildImportForm, previewRecords } from "../../support/imports.js";
import { acquireSharedServer } from "../../support/sharedServer.js";

const server = await acquireSharedServer();
const admin = await createAdmin(server);
after(server.release);

async function previewAssets(content, options) {
  return previewRecords(admin, "assets", await content, options);
}

describe("zipped shapefiles", () => {
  const POINT = { type: "Point", coordinates: [-72.93, 42.615] };
  const GREEK_GRID =
    'PROJCS["Greek_Grid",GEOGCS["GCS_GGRS_1987",DATUM["D_GGRS_1987",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",24.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';
  const ATHENS_SHP = buildShp([
    { type: "Point", coordinates: [476000, 4203000] },
  ]);
  // As PROJ converts it.
  const ATHENS = { lat: 37.97691, lng: 23.728433 };

  const buildNameDbf = (name) => buildDbf({ NAME: "C" }, [{ NAME: name }]);

  function zipShapefile(files) {
    return zipFiles({
      "parks.shp": buildShp([POINT]),
      "parks.dbf": buildNameDbf("Mill Park"),
      ...files,
    });
  }

  test("reads a layer in a directory that macOS zipped", async () => {
    const [{ name, lat, lng }] = await previewAssets(
      zipFiles({
        "__MACOSX/gis/._Parks.SHP": "metadata",
        "gis/Parks.SHP": buildShp([POINT]),
        "gis/parks.dbf": buildNameDbf("Mill Park"),
      }),
    );

    assert.deepEqual([name, lng, lat], ["Mill Park", ...POINT.coordinates]);
  });

  test("applies the datum shift that ESRI's WKT leaves out", async () => {
    const [asset] = await previewAssets(
      zipShapefile({ "parks.shp": ATHENS_SHP, "parks.prj": GREEK_GRID }),
    );

    assert.ok(getDistanceMeters(asset, ATHENS) < 1);
  });

  for (const [title, prj] of Object.entries({
    "no .prj file": undefined,
    "an unknown datum": GREEK_GRID.replaceAll("GGRS", "Village"),
    "a damaged .prj file": GREEK_GRID.slice(0, 200),
  })) {
    test(`asks for the EPSG code of a grid with ${title}`, async () => {
      await assert.rejects(
        previewAssets(
          zipShapefile({ "parks.shp": ATHENS_SHP, "parks.prj": prj }),
        ),
        ({ fields }) => "epsg" in fields,
      );
    });
  }

  test("a given EPSG code replaces the .prj file", async () => {
    const [asset] = await previewAssets(
      zipShapefile({ "parks.shp": ATHENS_SHP, "parks.prj": "unknown" }),
      { epsg: 2100 },
    );

    assert.ok(getDistanceMeters(asset, ATHENS) < 1);
  });

  test("decodes text as the .cpg file says", async () => {
    const [asset] = await previewAssets(
      zipShapefile({
        "parks.dbf": buildNameDbf("Café Park"),
        "parks.cpg": "1252",
      }),
    );

    assert.equal(asset.name, "Café Park");
  });

  test("asks for the encoding of undeclared text that is not UTF-8", async () => {
    await assert.rejects(
      previewAssets(zipShapefile({ "parks.dbf": buildNameDbf("Café Park") })),
      ({ fields }) => "encoding" in fields,
    );
  });

  for (const [type, value, expected] of [
    ["D", "20190301", "2019-03-01"],
    ["N", "0", "0"],
  ]) {
    test(`an empty cell of type ${type} stays empty beside a filled one`, async () => {
      const assets = await previewAssets(
        zipShapefile({
          "parks.shp": buildShp([POINT, POINT]),
          "parks.dbf": buildDbf({ NAME: "C", NOTES: type }, [
            { NAME: "A", NOTES: value },
            { NAME: "B" },
          ]),
        }),
        { columns: { notes: "NOTES" } },
      );

      assert.deepEqual(
        assets.map(({ notes }) => notes ?? null),
        [expected, null],
      );
    });
  }

  test("leaves out a row that is marked as deleted", async () => {
    const assets = await previewAssets(
      zipShapefile({
        "parks.shp": buildShp([POINT, POINT]),
        "parks.dbf": buildDbf({ NAME: "C" }, [
          { NAME: "Sold", isDeleted: true },
          { NAME: "Mill Park" },
        ]),
      }),
    );

    assert.deepEqual(map(assets, "name"), ["Mill Park"]);
  });

  test("reads the chosen one of several layers", async () => {
    const assets = await previewAssets(
      zipShapefile({
        "lights.shp": buildShp([POINT]),
        "lights.dbf": buildNameDbf("Light 7"),
      }),
      { sheet: "lights" },
    );

    assert.deepEqual(map(assets, "name"), ["Light 7"]);
  });

  test("names a missing .dbf file", async () => {
    await assert.rejects(
      previewAssets(zipShapefile({ "parks.dbf": undefined })),
      /parks\.dbf” is missing/,
    );
  });

  test("tells how to send a .shp file that came alone", async () => {
    await assert.rejects(
      admin.post(
        "/imports",
        buildImportForm(buildShp([POINT]), { kind: "assets" }, "parks.shp"),
      ),
      /Zip the \.shp file together/,
    );
  });

  test("rejects a truncated .shp file", async () => {
    await assert.rejects(
      previewAssets(
        zipShapefile({ "parks.shp": buildShp([POINT]).subarray(0, -4) }),
      ),
      /shapefile is damaged/,
    );
  });

  test("refuses too many rows from the table's header", async () => {
    const dbf = buildDbf({ NAME: "C" }, []);
    dbf.writeUInt32LE(MAX_IMPORT_ROWS + 1, 4);

    await assert.rejects(
      previewAssets(zipShapefile({ "parks.dbf": dbf })),
      /at most 100,000 rows/,
    );
  });

  test("refuses an archive that unpacks past the limit", async () => {
    await assert.rejects(
      previewAssets(
        zipShapefile({ "parks.shp": Buffer.alloc(4 * MAX_IMPORT_BYTES) }),
      ),
      /can unpack to at most 50 MB/,
    );
  });
});

describe("KML", () => {
  const buildPlacemark = (content = "") =>
    `<Placemark><name>Mill &amp; Oak</name>${content}<Point><coordinates>-72.93,42.615,0</coordinates></Point></Placemark>`;
  const KML = buildKml(buildPlacemark());

  for (const [title, content] of Object.entries({
    "a KML file": KML,
    "a KMZ file": zipFiles({ "images/pin.png": "", "doc.kml": KML }),
    "a byte-order mark and a blank first line": `\ufeff\r\n${KML}`,
    "ArcGIS's undeclared prefix": KML.replace(
      "<Document>",
      '<Document xsi:schemaLocation="kml22.xsd">',
    ),
  })) {
    test(`reads ${title}`, async () => {
      const [{ name, lat, lng }] = await previewAssets(content);

      assert.deepEqual([name, lat, lng], ["Mill & Oak", 42.615, -72.93]);
    });
  }

  test("reads extended data as written, whatever its schema's type", async () => {
    const schema =
      '<Schema id="s"><SimpleField name="Tag" type="int"/></Schema>';
    const data =
      '<ExtendedData><SchemaData schemaUrl="#s"><SimpleData name="Tag">007</SimpleData></SchemaData></ExtendedData>';

    const [asset] = await previewAssets(
      buildKml(schema + buildPlacemark(data)),
    );

    assert.equal(asset.tag, "007");
  });

  test("offers a placemark's folder as a column", async () => {
    const [asset] = await previewAssets(
      buildKml(`<Folder><name>Benches</name>${buildPlacemark()}</Folder>`),
      { columns: { notes: "Folder" } },
    );

    assert.equal(asset.notes, "Benches");
  });

  test("reads an HTML description as its text", async () => {
    const table =
      "<table><tr><td>Make</td><td>Oak</td></tr><tr><td>Seats</td><td>3</td></tr></table>";

    const [asset] = await previewAssets(
      buildKml(
        buildPlacemark(`<description><![CDATA[${table}]]></description>`),
      ),
      { columns: { notes: "description" } },
    );

    assert.equal(asset.notes, "Make Oak\nSeats 3");
  });

  test("says that a file of network links holds no places", async () => {
    await assert.rejects(
      previewAssets(
        buildKml(
          "<NetworkLink><Link><href>parks.kml</href></Link></NetworkLink>",
        ),
      ),
      /holds no places/,
    );
  });

  test("rejects a truncated file", async () => {
    await assert.rejects(
      previewAssets(KML.replace("</Document></kml>", "")),
      /KML file is damaged/,
    );
  });

  test("refuses too many placemarks", async () => {
    await assert.rejects(
      previewAssets(buildKml("<Placemark/>".repeat(MAX_IMPORT_ROWS + 1))),
      /at most 100,000 rows/,
    );
  });

  test("refuses more elements than memory should hold", async () => {
    await assert.rejects(
      previewAssets(buildKml("<a/>".repeat(600_000))),
      /too large to read/,
    );
  });

  test("refuses a KMZ file whose KML is past the size limit", async () => {
    await assert.rejects(
      previewAssets(zipFiles({ "doc.kml": KML.padEnd(MAX_IMPORT_BYTES + 1) })),
      /too large to read/,
    );
  });
});
