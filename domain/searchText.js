import deburr from "lodash/deburr.js";

/** Removes case and accents. `deburr` covers letters such as ø and ß, which do not decompose. */
export function normalizeSearchText(text) {
  return deburr(text.normalize("NFD")).toLowerCase();
}

export function containsSearchText(text, searchText) {
  return normalizeSearchText(text).includes(
    normalizeSearchText(searchText.trim()),
  );
}
