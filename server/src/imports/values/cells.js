/** Parsers for single cells. A cleaned cell is text, a number, a GeoJSON geometry or undefined. */
import { parseDecimal } from "@townkeep/domain/decimals.js";
import { normalizeSearchText } from "@townkeep/domain/searchText.js";

const NULL_MARKER = /^(|#?N\/A|n\/a|NULL|null|<Null>|\\N|[-–—])$/;
const NULL_WORD = /^(na|nan|none|nil|unknown|n\.a\.|-+)$/i;
const INVISIBLE_CHARACTERS = /[\0\u200b\u2060\ufeff]/g;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
// The apostrophe that formatCsv puts before text that starts like a formula.
const FORMULA_ESCAPE = /^'(?=[-=+@\uff1d\uff0b\uff0d\uff20])/;
// ="01035" is how programs make Excel keep leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;
const SCIENTIFIC_NOTATION = /^[-+]?\d+([.,]\d+)?e[-+]?\d+$/i;

const ENUM_SYNONYMS = {
  road_segment: /^(road|street|highway)s?$/,
  lighting: /^((street)?(light|lamp)(s|ing)?|lamppost|lightpole)$/,
  common_space: /^(park|playground|garden|square|(open|green|public)space)s?$/,
  available: /^(inservice|active|ready)$/,
  out_of_service: /^(inactive|retired|broken|(in|under)repair)$/,
  field: /^(worker|crew|fieldstaff)$/,
};

const TRUE_TEXT = /^(true|t|yes|y|1|x|ja|wahr|si|oui|vrai|verdadero)$/;
const FALSE_TEXT = /^(false|f|no|n|0|nein|falsch|non|faux|falso)$/;

/** Removes what saving a file adds to a text. */
export function unescapeText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?/g, "\n")
    .trim()
    .replace(FORMULA_ESCAPE, "")
    .replace(TEXT_FORMULA, "$1")
    .normalize();
}

/** The value of a cell, with ordinary spaces. Returns undefined for a cell that has none. */
export function cleanCell(cell) {
  if (cell === "") return undefined;
  if (typeof cell === "boolean") return String(cell);
  if (typeof cell !== "string") return cell ?? undefined;
  const text = unescapeText(cell).replace(NO_BREAK_SPACES, " ");
  return NULL_MARKER.test(text) ? undefined : text;
}

/** Words that mean "no value" in place of a number, date or choice, but are real text elsewhere. */
export function isNullWord(cell) {
  return typeof cell === "string" && NULL_WORD.test(cell);
}

/** Only the letters and digits of `cell`, without case or accents: "In-Use" becomes "inuse". */
export function toSlug(cell) {
  return normalizeSearchText(String(cell)).replace(
    /[^\p{Letter}\p{Number}]/gu,
    "",
  );
}

/** Like parseDecimal, for a cell that may be a number already or be in scientific notation. */
export function parseNumberCell(cell, decimalMark) {
  if (typeof cell === "number") return { value: cell };
  if (SCIENTIFIC_NOTATION.test(cell))
    return { value: Number(cell.replace(",", ".")) };
  return parseDecimal(cell, { decimalMark });
}

/** The key of `labels` that `cell` names, or undefined. */
export function findEnumValue(cell, labels) {
  const slug = toSlug(cell);
  return Object.keys(labels).find(
    (value) =>
      slug === toSlug(value) ||
      slug === toSlug(labels[value]) ||
      ENUM_SYNONYMS[value]?.test(slug),
  );
}

/** True, false or undefined. Under the `label` "Active", "Active" is true and "Inactive" false. */
export function findBooleanValue(cell, label) {
  const slug = toSlug(cell);
  if (TRUE_TEXT.test(slug) || slug === toSlug(label)) return true;
  if (FALSE_TEXT.test(slug) || slug.replace(/^(in|not)/, "") === toSlug(label))
    return false;
  return undefined;
}
