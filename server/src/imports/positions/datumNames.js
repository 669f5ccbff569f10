/** Finds the EPSG definition of the datum in a .prj file, where ESRI's WKT gives names but no codes. */
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import once from "lodash/once.js";

const WKT_NAMES = /GEOGCS\[\s*"([^"]*)"\s*,\s*DATUM\[\s*"([^"]*)"/;

/** ESRI's "GCS_North_American_1983_HARN" and EPSG's "NAD83(HARN)" both become "nad83harn". */
function normalizeName(name) {
  return name
    .toLowerCase()
    .replace(/^(gcs|d)_|datum(_of)?| v1$|[^a-z\d+]/g, "")
    .replace("northamerican", "nad")
    .replace(/19(\d\d)/g, "$1");
}

function listNames(wkt) {
  return WKT_NAMES.exec(wkt)?.slice(1).map(normalizeName) ?? [];
}

// Not loaded as a module, which would keep all 8 MB of definitions in memory.
const listGeographicDefinitions = once(() => {
  const indexPath = createRequire(import.meta.url).resolve(
    "epsg-index/all.json",
  );
  return Object.values(JSON.parse(readFileSync(indexPath, "utf8"))).filter(
    ({ kind }) => kind === "CRS-GEOGCRS",
  );
});

/** The geographic system with the same name as that of `wkt`, or else with the same datum. */
export function findGeographicDefinition(wkt) {
  return listNames(wkt)
    .map((name, index) =>
      listGeographicDefinitions().find(
        (definition) => listNames(definition.wkt)[index] === name,
      ),
    )
    .find(Boolean);
}
