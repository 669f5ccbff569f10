import deburr from "lodash/deburr.js";

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Removes case and accents. `deburr` covers letters such as ø and ß, which do not decompose. */
export function normalizeSearchText(text) {
  const plainText = PRINTABLE_ASCII.test(text)
    ? text
    : deburr(text.normalize("NFD"));
  return plainText.toLowerCase();
}

// People type names, phone numbers and codes with or without these, and keyboards vary them.
const SEPARATORS = /[\s'‘’ʼ`´.,()+/‐‑–-]/g;

/** Ignores case and accents, and separators unless `searchText` has nothing else. */
export function containsSearchText(text, searchText) {
  const compactSearchText = normalizeSearchText(searchText).replace(
    SEPARATORS,
    "",
  );
  return compactSearchText
    ? normalizeSearchText(text)
        .replace(SEPARATORS, "")
        .includes(compactSearchText)
    : text.includes(searchText.trim());
}

/** The work order number that a search such as "#12" or "12" names, or null. */
export function parseOrderNumber(searchText) {
  const match = searchText.match(/^\s*#?\s*(\d{1,10})\s*$/);
  return match && Number(match[1]);
}
