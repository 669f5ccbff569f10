import { ApiError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";

import { createRowLimitError } from "../errors.js";
import { assertColumnCount, createSheet } from "./sheet.js";

// A layer is parsed whole, at about 150 bytes an item: a vertex, another array or object, or two cells of a shapefile.
export const MAX_LAYER_ITEM_COUNT = 800_000;

export function createLayerSizeError() {
  return new ApiError("too_large", {
    message:
      "This layer is too large to read. Remove the columns that you do not need, simplify its shapes, or split it into several files.",
  });
}

/**
 * A Sheet with a row for each GeoJSON feature: its properties, its id if any has one, and its
 * geometry. `toCell(value)` converts a property or an id.
 */
export function createFeatureSheet(features, toCell) {
  if (features.length > MAX_IMPORT_ROWS) throw createRowLimitError();

  const nameSet = new Set();
  for (const feature of features) {
    for (const name of Object.keys(feature?.properties ?? {}))
      nameSet.add(name);
  }
  assertColumnCount(nameSet.size);
  const propertyNames = [...nameSet];
  const hasIds = features.some((feature) => feature?.id !== undefined);
  const toCells = (feature) => [
    ...propertyNames.map((name) => toCell(feature?.properties?.[name])),
    ...(hasIds ? [toCell(feature?.id)] : []),
    feature?.geometry,
  ];
  return {
    ...createSheet(features, toCells),
    headings: [...propertyNames, ...(hasIds ? ["Feature id"] : []), "geometry"],
  };
}
