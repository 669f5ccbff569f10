/** What a column's first values say about it, whatever its heading. */
import { isChoiceField } from "@townkeep/domain/importFields.js";
import isObject from "lodash/isObject.js";
import meanBy from "lodash/meanBy.js";
import uniq from "lodash/uniq.js";

import { isPositionCell } from "../positions/coordinates.js";
import { isNullWord, listWords, toSlug } from "../values/cells.js";
import { findKnownValue, suggestEnumValue } from "../values/choices.js";
import { DATE_TYPES, NUMBER_TYPES } from "../values/fieldParsers.js";
import { isDateCell } from "../values/timestamps.js";

const JUDGED_SAMPLE_COUNT = 100;
const MAX_GUESSED_CHOICES = 50;
const MAX_STATUS_WORDS = 5;
const MIN_DISTINCT_KEY_FRACTION = 0.9;
const CURRENCY_CODE = new RegExp(
  `\\b(${Intl.supportedValuesOf("currency").join("|")})\\b`,
  "i",
);
const HOURLY_UNIT = /^(in)?((per)?(hour|hourly|hr|h))?$/;
const MONEY_UNIT =
  /^(in)?(|actual|total|costs?|dollars|each|per[a-z]+|(ex|in)c?l?(vat|tax))$/;
const MONEY_WORD = /cost|price|total|amount|amt|charge|\p{Currency_Symbol}/iu;
const CODE_OR_COUNT = /^([a-z]{1,2}-?)?\d+$/i;
const BARE_NUMBER = /^[\d\s.,-]+$/;
const JSON_TEXT = /^(\{\s*["}]|\[\s*[[{"\]])/;
const CLOCK_TIME = /^\d{1,2}:\d\d(:\d\d)?\s*([ap]\.?m\.?)?$/i;
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+$/;
// Unix milliseconds from 2001 to 2033, as ArcGIS writes dates.
const RECENT_UNIX_MILLISECONDS = /^1\d{12}$/;
const CODE_SUFFIX = /^(code|cd|id|no)$/;
const TEXT_SUFFIX = /^(text|name|desc|description|label)$/;

export function matchesHalfOfSamples({ samples }, predicate) {
  const cells = samples
    .filter((cell) => !isNullWord(cell))
    .slice(0, JUDGED_SAMPLE_COUNT);
  return cells.length > 0 && cells.filter(predicate).length >= cells.length / 2;
}

export function holdsPattern(column, pattern) {
  return matchesHalfOfSamples(column, (cell) => pattern.test(cell));
}

export function hasGeometry({ samples }) {
  return samples.some(isObject);
}

export function hasDistinctValues({ samples }) {
  return (
    samples.length > 0 &&
    new Set(samples).size >=
      Math.floor(samples.length * MIN_DISTINCT_KEY_FRACTION)
  );
}

/** Whether any remark in brackets, less its currency, matches `unitPattern`. "Labor (hrs)" is not a cost. */
function hasUnit({ heading }, unitPattern) {
  const [, ...remarks] = heading.split(/[([]/);
  return unitPattern.test(toSlug(remarks.join("").replace(CURRENCY_CODE, "")));
}

export function holdsDates(column) {
  return matchesHalfOfSamples(
    column,
    (cell) => RECENT_UNIX_MILLISECONDS.test(cell) || isDateCell(cell),
  );
}

export function holdsClockTimes(column) {
  return holdsPattern(column, CLOCK_TIME);
}

export function holdsWords(column) {
  return holdsPattern(column, /\p{Letter}{2}/u);
}

export function holdsKnownValues(column, field) {
  return matchesHalfOfSamples(
    column,
    (cell) => findKnownValue(cell, field) !== undefined,
  );
}

/** Whether `column` has few distinct values, of which one says closed, as "Fixed by council" does. */
export function mentionsClosure({ samples }) {
  const values = uniq(samples);
  return (
    values.length <= MAX_GUESSED_CHOICES &&
    values.every((value) => listWords(value).length <= MAX_STATUS_WORDS) &&
    values.some((value) => suggestEnumValue(value, { closed: "Closed" }))
  );
}

/** Whether the heading or the values of `column` show that it holds money. */
export function isEvidentAmount({ heading, samples }) {
  const cells = samples.filter(
    (cell) => !isNullWord(cell) && String(cell) !== "0",
  );
  return (
    MONEY_WORD.test(heading) ||
    CURRENCY_CODE.test(heading) ||
    cells.length === 0 ||
    !cells.every((cell) => CODE_OR_COUNT.test(cell))
  );
}

/** Whether `column`, whose heading names `field` outright, could hold its values. */
export function isCompatibleColumn(column, { type, excludesNumbers }) {
  if (hasGeometry(column) || holdsPattern(column, JSON_TEXT)) return false;
  if (excludesNumbers && holdsPattern(column, BARE_NUMBER)) return false;
  if (type === "rate") return hasUnit(column, HOURLY_UNIT);
  if (type === "amount") return hasUnit(column, MONEY_UNIT);
  if (column.samples.length === 0) return true;
  if (type === "urls") return holdsPattern(column, /^[a-z]{2,}:/i);
  return ![...DATE_TYPES, "closure"].includes(type) || !holdsClockTimes(column);
}

/** Whether the values of `column`, whose heading only hints at `field`, bear the hint out. */
export function isPlausibleColumn(column, field) {
  if (column.samples.length === 0) return false;
  if (DATE_TYPES.includes(field.type) || field.type === "year")
    return holdsDates(column) || !holdsWords(column);
  if (NUMBER_TYPES.includes(field.type))
    return holdsPattern(column, /\d/) && !holdsDates(column);
  if (holdsDates(column) || matchesHalfOfSamples(column, isPositionCell))
    return false;
  return (
    field.type === "recordName" ||
    !isChoiceField(field) ||
    uniq(column.samples).length <= MAX_GUESSED_CHOICES
  );
}

/** Whether the values alone show that `column` holds `field`. */
export function isEvidentColumn(column, field) {
  return field.type === "email"
    ? holdsPattern(column, EMAIL_ADDRESS) && hasDistinctValues(column)
    : holdsKnownValues({ samples: uniq(column.samples) }, field);
}

/** The slug of `heading` without a last word that matches `suffix`. */
function getStem(heading, suffix) {
  const words = listWords(heading);
  return (suffix.test(words.at(-1)) ? words.slice(0, -1) : words).join("");
}

function getMeanLength({ samples }) {
  return meanBy(samples, (cell) => String(cell).length);
}

/** Each column of codes that another spells out, as "Problem Text" does "Problem", as `{ code, text, stem }`. */
export function listCodePairs(columns) {
  const textColumnsByStem = new Map(
    columns
      .filter(({ heading }) => TEXT_SUFFIX.test(listWords(heading).at(-1)))
      .map((column) => [getStem(column.heading, TEXT_SUFFIX), column]),
  );
  return columns.flatMap((code) => {
    const stem = getStem(code.heading, CODE_SUFFIX);
    const text = stem && textColumnsByStem.get(stem);
    const isPair =
      text &&
      holdsWords(text) &&
      !holdsPattern(code, /\s|\p{Lowercase_Letter}{4}/u) &&
      getMeanLength(text) > getMeanLength(code);
    return isPair ? { code, text, stem } : [];
  });
}
