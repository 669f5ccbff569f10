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
import { exceedsMatchCount } from "./matchCount.js";
import { KML_EXTENSION } from "./zipArchive.js";

const MAX_MARKUP_COUNT = 600_000;
// The parser holds every element and attribute of its input in memory, at about 1 KB a tag.
const MAX_PARSED_MARKUP_COUNT = 120_000;
const MAX_NAMESPACE_COUNT = 1000;
const NAMESPACE_DECLARATION = /\sxmlns:([\w.-]+)\s*=\s*["']([^"']+)/g;
// Captures up to 20 adjacent placemarks. Comments and CDATA match without a capture, to be passed over.
const PLACEMARK_BATCH =
  /<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:\]\]>|$)|((?:<Placemark\b[^<>]*(?<!\/)>.*?(?:<\/Placemark\s*>\s*|$)){1,20})/gs;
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

/** The tree of folders and features in `text`. `xmlns` maps prefixes to namespaces. */
function parseFolders(text, xmlns) {
  if (exceedsMatchCount(text, TAG_OR_ATTRIBUTE, MAX_PARSED_MARKUP_COUNT))
    throw createSizeError();
  // Fatal errors are thrown whatever onError does.
  const parser = new DOMParser({ locator: false, onError: noop, xmlns });
  return kmlWithFolders(parser.parseFromString(text.trim(), "text/xml"));
}

/** The placemarks at any depth, each with its folder's name. Overlays and network links have a "@geometry-type". */
function listPlacemarks({ children, meta }, batchesById) {
  return children
    .flatMap((child) => batchesById.get(child.id) ?? child)
    .flatMap((child) => {
      if (child.type === "folder") return listPlacemarks(child, batchesById);
      if ("@geometry-type" in child.properties) return [];
      const properties = omitBy(child.properties, (value, name) =>
        DISPLAY_PROPERTY.test(name),
      );
      if (meta?.name) properties.Folder ??= meta.name;
      return { ...child, properties };
    });
}

/**
 * Parses the placemarks in batches, and then the rest of the document with one stub for each batch.
 * Apart from their Schema, values stay text: with it, togeojson reads an empty number as 0.
 */
function parsePlacemarks(text) {
  const xmlns = { ...DEFAULT_NAMESPACES };
  for (const [, prefix, namespace] of text.matchAll(NAMESPACE_DECLARATION))
    xmlns[prefix] = namespace;
  if (Object.keys(xmlns).length > MAX_NAMESPACE_COUNT) throw createSizeError();

  const batchesById = new Map();
  const outline = text.replace(PLACEMARK_BATCH, (match, batch) => {
    if (!batch) return match;
    const id = `batch:${batchesById.size}`;
    batchesById.set(id, parseFolders(`<kml>${batch}</kml>`, xmlns).children);
    return `<Placemark id="${id}"/>`;
  });
  return listPlacemarks(parseFolders(outline, xmlns), batchesById);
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

  const placemarks = parsePlacemarks(text);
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
