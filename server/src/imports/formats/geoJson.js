import { createFieldError } from "@townkeep/domain/errors.js";
import isObject from "lodash/isObject.js";

import {
  createFeatureSheet,
  createLayerSizeError,
  MAX_LAYER_ITEM_COUNT,
} from "./featureSheet.js";
import { exceedsMatchCount } from "./matchCount.js";

const ARRAY_OR_OBJECT_START = /[[{]/g;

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

/** One Sheet with a row for each feature. */
export function readGeoJson(text) {
  if (exceedsMatchCount(text, ARRAY_OR_OBJECT_START, MAX_LAYER_ITEM_COUNT))
    throw createLayerSizeError();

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

  // The 2008 specification names a system as "EPSG:27700" or "urn:ogc:def:crs:EPSG::27700".
  const epsgMatch = /EPSG.{1,12}?(\d{4,6})$/i.exec(
    toCell(document.crs?.properties?.name),
  );
  return [
    {
      ...createFeatureSheet(features, toCell),
      epsg: epsgMatch ? Number(epsgMatch[1]) : undefined,
    },
  ];
}
