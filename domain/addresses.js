/**
 * Compares addresses by their text alone. An address is a list of streets, each
 * `{ name, type, direction, houseNumbers }`; an intersection has two.
 */
import range from "lodash/range.js";

import {
  DIRECTION_WORDS,
  normalizeAddressWord,
  STREET_TYPE_WORDS,
} from "./addressWords.js";
import { normalizeSearchText } from "./searchText.js";

const BLOCK_SIZE = 100;

const IGNORED_TEXT = /['‘’ʼ`´]| 1\/2\b|½|^(?:#|no\b\.?) ?(?=\d)/g;
const UNIT =
  /(?:\b(?:apt|apartment|unit|suite|ste|flat)\b\.? ?#?|#) ?(?:[a-z]?-?\d+[a-z]?|[a-z])\b/g;
const NUMBERED_ROUTE =
  /\b(?:(?:county|state) (?:road|rd)|(?:(?:county|state|us) )?(?:route|rte|rt|highway|hwy)|cr|sr|us)[. -]*(\d+[a-z]?)\b/g;
const CLAUSE_SEPARATOR =
  /[,;:()]| [-–—] |\b(?:near|outside|opposite|behind|beside|between|(?:in )?front of|rear of|across from|next to|(?:corner|intersection) of)\b/;
const STREET_SEPARATOR = /[&@/+]|\b(?:and|at)\b/;
const HOUSE_NUMBER = String.raw`(?<first>\d{1,6})[a-z]?(?:(?<joiner>[-_])(?<last>\d{1,6})[a-z]?)?`;
const LEADING_NUMBER = new RegExp(
  `^${HOUSE_NUMBER}(?<block> (?:block|blk)(?: of)?)? (?<street>.+)$`,
);
const TRAILING_NUMBER = new RegExp(`^(?<street>.+) ${HOUSE_NUMBER}$`);
const WORD = /[\p{Letter}\p{Number}\p{Mark}]+/gu;

function splitClauses(text) {
  return (
    normalizeSearchText(text)
      .replace(/\s+/g, " ")
      .trim()
      .replace(IGNORED_TEXT, "")
      .replace(UNIT, ",")
      .replace(NUMBERED_ROUTE, "route$1")
      .replace(/\b([ns])\. ?([ew])\b/g, "$1$2")
      // These keep "12 - 16 Elm", "14 & 16 Elm" and "14, Elm" from being split.
      .replace(/(\d) ?[-–] ?(?=\d+[a-z]?\b)/g, "$1-")
      .replace(/^(\d+) ?(?:&|\/|and) ?(?=\d+ )/, "$1_")
      .replace(/^(\d+[a-z]?), ?/, "$1 ")
      .split(CLAUSE_SEPARATOR)
  );
}

// A letter after the number is ignored: 14A is at number 14.
function listHouseNumbers({ first, joiner, last, block }) {
  const [start, end] = [Number(first), Number(last)];
  if (block) return range(start, start + BLOCK_SIZE);
  if (!joiner) return [start];
  if (joiner === "_") return [start, end];
  const isRange = end > start && end - start <= BLOCK_SIZE;
  if (!isRange) return [`${start}-${end}`];
  const isOneSide = (end - start) % 2 === 0;
  return range(start, end + 1, isOneSide ? 2 : 1);
}

// The first word is always part of the name (Court Street), as is all but the last of several
// consecutive types (Old Court Road).
function findTypeIndex(words) {
  const isType = (index) => STREET_TYPE_WORDS.has(words[index]);
  return words.findIndex(
    (word, index) => index > 0 && isType(index) && !isType(index + 1),
  );
}

/** `trailingWords` follow the street's type and direction, as a town's name does. */
function parseStreetName(text) {
  const words = (text.match(WORD) ?? []).map(normalizeAddressWord);
  const typeIndex = findTypeIndex(words);
  const nameWords = typeIndex < 0 ? words : words.slice(0, typeIndex);
  const trailingWords = typeIndex < 0 ? [] : words.slice(typeIndex + 1);
  const type = words[typeIndex];

  let direction;
  if (nameWords.length > 1 && DIRECTION_WORDS.has(nameWords[0]))
    direction = nameWords.shift();
  else if (DIRECTION_WORDS.has(trailingWords[0]))
    direction = trailingWords.shift();
  return { name: nameWords.join(""), type, direction, trailingWords };
}

function parseStreet(text) {
  const leading = text.match(LEADING_NUMBER)?.groups;
  const groups = leading ?? text.match(TRAILING_NUMBER)?.groups;
  if (groups) {
    const street = parseStreetName(groups.street);
    // The number in "5 Avenue" is a name, and the one in "Elm St Maplewood 12345" a postal code.
    const isHouseNumber = leading
      ? street.type || !STREET_TYPE_WORDS.has(street.name)
      : street.trailingWords.length === 0;
    if (isHouseNumber)
      return Object.assign(street, {
        houseNumbers: listHouseNumbers(groups),
        hasLeadingNumber: Boolean(leading),
      });
  }
  return Object.assign(parseStreetName(text), { houseNumbers: [] });
}

function parseClauses(text) {
  return splitClauses(text ?? "")
    .map((clause) =>
      clause
        .split(STREET_SEPARATOR)
        .map((streetText) => parseStreet(streetText.trim()))
        .filter(({ name }) => name),
    )
    .filter((streets) => streets.length > 0);
}

// The other clauses of a typed address name a landmark or the town, which a record may lack.
function parseSearch(searchText) {
  const clauses = parseClauses(searchText);
  const numberedStreet = clauses
    .flat()
    .find((street) => street.hasLeadingNumber);
  return numberedStreet ? [numberedStreet] : (clauses[0] ?? []);
}

function listHouseKeys({ name, houseNumbers }) {
  return houseNumbers.map((houseNumber) => `${houseNumber} ${name}`);
}

function matchesStreet(street, searchStreet) {
  const isCompatible = (part) =>
    !street[part] || !searchStreet[part] || street[part] === searchStreet[part];
  return (
    street.name === searchStreet.name &&
    isCompatible("type") &&
    isCompatible("direction") &&
    (searchStreet.houseNumbers.length === 0 ||
      searchStreet.houseNumbers.some((houseNumber) =>
        street.houseNumbers.includes(houseNumber),
      ))
  );
}

/**
 * Whether `address` is at the place that `searchText` names. A type or a direction that either
 * omits matches any, and a `searchText` without a house number covers its whole street.
 */
export function matchesAddress(address, searchText) {
  const streets = parseClauses(address).flat();
  const searchStreets = parseSearch(searchText);
  return (
    searchStreets.length > 0 &&
    searchStreets.every((searchStreet) =>
      streets.some((street) => matchesStreet(street, searchStreet)),
    )
  );
}

/** The keys under which to index a record with `address`. */
export function listAddressKeys(address) {
  if (!address) return [];
  return parseClauses(address)
    .flat()
    .flatMap((street) => [street.name, ...listHouseKeys(street)]);
}

/** Groups of keys. A record can match `searchText` only if it has one key of every group. */
export function listSearchKeyGroups(searchText) {
  return parseSearch(searchText).map((street) =>
    street.houseNumbers.length > 0 ? listHouseKeys(street) : [street.name],
  );
}
