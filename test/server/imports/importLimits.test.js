import assert from "node:assert/strict";

import { setUpImportTests } from "../../support/importTown.js";

function buildPlacemarks(count) {
  return Array.from(
    { length: count },
    (value, index) =>
      `<Placemark><name>Light ${index}</name><gx:drawOrder>1</gx:drawOrder><Point><coordinates>-72.9,42.6</coordinates></Point></Placemark>`,
  ).join("\n");
}

function buildKml(content) {
  return `<kml xmlns:gx="http://www.google.com/kml/ext/2.2"><Document>${content}</Document></kml>`;
}

const test = setUpImportTests();

test("refuses a file with too many cells in its imported columns", async ({
  runPreview,
}) => {
  const keepColumns = Array.from({ length: 99 }, (value, index) => `K${index}`);
  const csv = `Title,${keepColumns}\n${`Patch${",7".repeat(99)}\n`.repeat(15_001)}`;

  await assert.rejects(runPreview("workOrders", csv, { keepColumns }), {
    status: 413,
    message: /1,500,000 filled cells/,
  });
});

test("refuses a layer with too many vertices", async ({ runPreview }) => {
  const layer = JSON.stringify({
    type: "Feature",
    geometry: {
      type: "LineString",
      coordinates: Array(800_001).fill([1, 2]),
    },
  });

  await assert.rejects(runPreview("assets", layer), {
    status: 413,
    message: /simplify its shapes/,
  });
});

test("reads every batch of a KML file's placemarks", async ({ runPreview }) => {
  const kml = buildKml(
    `<Folder><name>Lights</name>${buildPlacemarks(45)}</Folder>`,
  );

  assert.equal((await runPreview("assets", kml)).created, 45);
});

test("ignores placemarks inside a KML comment", async ({ runPreview }) => {
  const kml = buildKml(`<!-- <Placemark> -->${buildPlacemarks(2)}`);

  assert.equal((await runPreview("assets", kml)).created, 2);
});
