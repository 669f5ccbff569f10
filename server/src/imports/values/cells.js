/** Parsers for single cells. A cleaned cell is text, a number, a GeoJSON geometry or undefined. */
import { parseDecimal } from "@townkeep/domain/decimals.js";
import { normalizeSearchText } from "@townkeep/domain/searchText.js";
import words from "lodash/words.js";

const NULL_MARKER = /^(|#?N\/A|n\/a|NULL|null|<Null>|\\N|[-–—])$/;
const NULL_WORD =
  /^(na|nan|none|nil|unknown|tbd|not (available|applicable|set)|no e-?mail|n\.a\.|-+)$/i;
// Printable ASCII with no space at either end and no escape at its start.
const PLAIN_TEXT = /^(?![ '=])[ -~]*[!-~]$/;
const INVISIBLE_CHARACTERS = /[\0\u200b\u2060\ufeff]/g;
const NO_BREAK_SPACES = /[\u00a0\u202f]/g;
// The apostrophe that formatCsv puts before text that starts like a formula.
const FORMULA_ESCAPE = /^'(?=[-=+@\uff1d\uff0b\uff0d\uff20])/;
// ="01035" is how programs make Excel keep leading zeros.
const TEXT_FORMULA = /^="([^"]*)"$/;
const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;
const SCIENTIFIC_NOTATION = /^[-+]?\d+([.,]\d+)?e[-+]?\d+$/i;

/** Removes what saving a file adds to a text. */
export function unescapeText(text) {
  if (PLAIN_TEXT.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/\r\n?/g, "\n")
    .trim()
    .replace(FORMULA_ESCAPE, "")
    .replace(TEXT_FORMULA, "$1")
    .trim()
    .normalize();
}

/** The value of a cell, with ordinary spaces. Returns undefined for a cell that has none. */
export function cleanCell(cell) {
  if (cell === "") return undefined;
  if (typeof cell === "boolean") return String(cell);
  if (typeof cell !== "string") return cell ?? undefined;
  const text = PLAIN_TEXT.test(cell)
    ? cell
    : unescapeText(cell).replace(NO_BREAK_SPACES, " ");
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
  if (decimalMark === "." && PLAIN_NUMBER.test(cell))
    return { value: Number(cell) };
  if (SCIENTIFIC_NOTATION.test(cell))
    return { value: Number(cell.replace(",", ".")) };
  return parseDecimal(cell.normalize("NFKC"), { decimalMark });
}

/** The slugs of the words in `text`: "DATE_RECORDED" and "dateRecorded" both have two. */
export function listWords(text) {
  return words(String(text)).map(toSlug);
}
