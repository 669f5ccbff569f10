import { createFieldError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import isObject from "lodash/isObject.js";

import { createRowLimitError } from "../errors.js";
import { assertColumnCount, createSheet } from "./sheet.js";

/** `convert` is JSON.parse or JSON.stringify, which overflows the stack on very deep nesting. */
function convertJson(convert, input) {
  try {
    return convert(input);
  } catch {
    throw createFieldError(
      "file",
      "This GeoJSON file is damaged or incomplete. Export it again.",
    );
  }
}

function toCell(value) {
  return isObject(value) ? convertJson(JSON.stringify, value) : value;
}

/** One Sheet with a row for each feature: its properties, its id if any has one, and its geometry. */
export function readGeoJson(text) {
  const document = convertJson(JSON.parse, text);
  const features = document.type === "Feature" ? [document] : document.features;
  if (
    !["Feature", "FeatureCollection"].includes(document.type) ||
    !Array.isArray(features)
  )
    throw createFieldError(
      "file",
      "This is JSON but not GeoJSON. Export the layer as a GeoJSON feature collection.",
    );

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

  // The 2008 specification names a system as "EPSG:27700" or "urn:ogc:def:crs:EPSG::27700".
  const epsgMatch = /EPSG.{1,12}?(\d{4,6})$/i.exec(
    toCell(document.crs?.properties?.name),
  );
  return [
    {
      ...createSheet(features, toCells),
      headings: [
        ...propertyNames,
        ...(hasIds ? ["Feature id"] : []),
        "geometry",
      ],
      epsg: epsgMatch ? Number(epsgMatch[1]) : undefined,
    },
  ];
}
