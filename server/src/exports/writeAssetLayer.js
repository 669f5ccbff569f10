import { appendFileSync, writeFileSync } from "node:fs";

import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import mapValues from "lodash/mapValues.js";
import omit from "lodash/omit.js";

import { findAssetShape } from "../queries/assets/assets.js";
import { EXPORTED_LISTS } from "./lists.js";
import { MAX_PAGE_CHARACTERS } from "./writeCsvFile.js";
import { iterateRecords } from "./writeList.js";

export const WRITE_ASSET_LAYER_TASK = import.meta.url;

// A GIS that moves a feature would leave these properties behind.
const POSITION_HEADINGS = [
  IMPORT_FIELDS.assets.lat.label,
  IMPORT_FIELDS.assets.lng.label,
];

function* iterateFeatures(db, input) {
  const { columns, extendColumns } = EXPORTED_LISTS.assets;
  const propertyColumns = omit(
    extendColumns(columns, db, input),
    POSITION_HEADINGS,
  );
  for (const asset of iterateRecords(db, input)) {
    yield {
      type: "Feature",
      properties: mapValues(
        propertyColumns,
        (getCell) => getCell(asset) ?? null,
      ),
      geometry: findAssetShape(db, asset.orgId, asset.id) ?? {
        type: "Point",
        coordinates: [asset.lng, asset.lat],
      },
    };
  }
}

/** Writes the assets list to `input.filePath` as GeoJSON, from one snapshot. */
export default function writeAssetLayer(db, input, { throwIfCancelled }) {
  const { filePath } = input;
  db.transaction(() => {
    writeFileSync(filePath, '{"type":"FeatureCollection","features":[');
    let separator = "\n";
    let pageText = "";
    for (const feature of iterateFeatures(db, input)) {
      pageText += separator + JSON.stringify(feature);
      separator = ",\n";
      if (pageText.length < MAX_PAGE_CHARACTERS) continue;
      throwIfCancelled();
      appendFileSync(filePath, pageText);
      pageText = "";
    }
    appendFileSync(filePath, `${pageText}\n]}\n`);
  })();
}
