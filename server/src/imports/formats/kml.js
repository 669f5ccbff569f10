import { kmlWithFolders } from "@tmcw/togeojson";
import { ApiError, createFieldError } from "@townkeep/domain/errors.js";
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from "@townkeep/domain/limits.js";
import { DOMParser } from "@xmldom/xmldom";
import { compile as compileHtmlConverter } from "html-to-text";
import noop from "lodash/noop.js";
import omitBy from "lodash/omitBy.js";

import { createRowLimitError } from "../errors.js";
import { decodeText } from "./encodings.js";
import { createFeatureSheet } from "./featureSheet.js";

export const KML_EXTENSION = /\.kml$/i;

// The parser holds every element and attribute in memory, at about 650 bytes a tag.
const MAX_MARKUP_COUNT = 600_000;
const TAG_OR_ATTRIBUTE = /[<=]/g;
const PLACEMARK_TAG = /<Placemark\b/g;
const DISPLAY_PROPERTY =
  /^(styleUrl|visibility|open|icon|fill|stroke|(icon|label|fill|stroke)-.*|coordinateProperties|timespan)$/;
// ArcGIS uses this prefix without declaring it.
const DEFAULT_NAMESPACES = { xsi: "http://www.w3.org/2001/XMLSchema-instance" };

const convertHtmlToText = compileHtmlConverter({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: "tr", format: "block" },
    { selector: "th", format: "inlineSurround", options: { suffix: " " } },
    { selector: "td", format: "inlineSurround", options: { suffix: " " } },
  ],
});

function createSizeError() {
  return new ApiError("too_large", {
    message:
      "This KML file is too large to read. Split it, or export the layer as GeoJSON or a shapefile.",
  });
}

function exceedsMatchCount(text, pattern, maxCount) {
  const matches = text.matchAll(pattern);
  for (let count = 0; count <= maxCount; count += 1) {
    if (matches.next().done) return false;
  }
  return true;
}

function parseDocument(text) {
  // Fatal errors are thrown whatever onError does.
  const parser = new DOMParser({
    locator: false,
    onError: noop,
    xmlns: DEFAULT_NAMESPACES,
  });
  const document = parser.parseFromString(text.trim(), "text/xml");
  // With a type, togeojson reads an empty number as 0 and an empty flag as false.
  for (const field of Array.from(document.getElementsByTagName("SimpleField")))
    field.removeAttribute("type");
  return document;
}

/** The placemarks at any depth, each with its folder's name. Overlays and network links have a "@geometry-type". */
function listPlacemarks({ children, meta }) {
  return children.flatMap((child) => {
    if (child.type === "folder") return listPlacemarks(child);
    if ("@geometry-type" in child.properties) return [];
    const properties = omitBy(child.properties, (value, name) =>
      DISPLAY_PROPERTY.test(name),
    );
    if (meta?.name) properties.Folder ??= meta.name;
    return { ...child, properties };
  });
}

function toCell(value) {
  return value?.["@type"] === "html"
    ? convertHtmlToText(value.value)
        .split("\n")
        .map((line) => line.trim())
        .filter(Boolean)
        .join("\n")
    : value;
}

/** One Sheet with a row for each placemark. */
export function readKml(text) {
  if (exceedsMatchCount(text, PLACEMARK_TAG, MAX_IMPORT_ROWS))
    throw createRowLimitError();
  if (exceedsMatchCount(text, TAG_OR_ATTRIBUTE, MAX_MARKUP_COUNT))
    throw createSizeError();

  const placemarks = listPlacemarks(kmlWithFolders(parseDocument(text)));
  if (placemarks.length === 0)
    throw createFieldError(
      "file",
      "This KML file holds no places. If it links to a map online, export that map's data instead.",
    );
  return [createFeatureSheet(placemarks, toCell)];
}

/** Reads the one KML file among a KMZ archive's `entries`. */
export async function readKmz(entries, encoding) {
  const [entry, ...otherEntries] = entries.filter(({ name }) =>
    KML_EXTENSION.test(name),
  );
  if (otherEntries.length > 0)
    throw createFieldError(
      "file",
      "This file holds several KML files. Unzip it, and import them one at a time.",
    );
  if (entry.byteCount > MAX_IMPORT_BYTES) throw createSizeError();
  return readKml(decodeText(await entry.readBuffer(), encoding));
}
