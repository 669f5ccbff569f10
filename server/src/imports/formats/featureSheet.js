import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";

import { createRowLimitError } from "../errors.js";
import { assertColumnCount, createSheet } from "./sheet.js";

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
