/** Parses a column of dates, with or without times, as spreadsheets and 311 systems write them. */
import { DATE_FORMAT } from "@townkeep/domain/calendar.js";
import { DAY_MS, MINUTE_MS } from "@townkeep/domain/timeSpans.js";
import memoize from "lodash/memoize.js";
import moment from "moment-timezone";

import { MissingOptionError, quoteCell } from "../errors.js";

const MAX_TIMESTAMP_LENGTH = 60;
const MONTH_COUNT = 12;
const NUMERIC_DATE = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2,4}/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2}):(\d\d)(:\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT)?([-+]\d\d(?::?\d\d)?)?$/i;
// ArcGIS writes dates as Unix time in milliseconds.
const UNIX_MILLISECONDS = /^\d{13}$/;
// A spreadsheet date that lost its format is a count of days. This range covers 1982 to 2064.
const SERIAL_DATE = /^[345]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
// What databases and spreadsheets write for no date: zeros, or the first or last day that they can store.
const NULL_DATE =
  /^(0$|(0000-00-00|00\/00\/0000|(0001|1753|1900)[-/]01[-/]0[01]|0?[01][-/.]0?[01][-/.](0001|1753|1900)|(1899|9999)[-/]12[-/]3[01]|(12[-/.]3[01]|3[01][-/.]12)[-/.](1899|9999))(?!\d))/;

// Separators are replaced by spaces before these formats are tried.
const UNAMBIGUOUS_FORMATS = [
  "YYYYMMDD",
  "YYYY MMM D",
  "YYYY MMMM D",
  "D MMM YYYY",
  "D MMMM YYYY",
  "D MMM YY",
  "MMM D YYYY",
  "MMMM D YYYY",
];
const SHORT_YEAR_FORMATS = { dmy: "D M YY", mdy: "M D YY" };
// The commonest forms do not go through Moment, which takes 0.1 ms for each day of a town's history.
const FULL_YEAR_PATTERNS = {
  ymd: /^(?<year>\d{4}) (?<month>\d\d?) (?<day>[1-9]\d?)$/,
  dmy: /^(?<day>\d\d?) (?<month>\d\d?) (?<year>\d{4})$/,
  mdy: /^(?<month>\d\d?) (?<day>\d\d?) (?<year>\d{4})$/,
};

function formatIsoDate({ year, month, day }) {
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return new Date(date).getUTCDate() === Number(day) ? date : null;
}

/** The ISO date that `text` means, or null. */
function parseDate(text, dateOrder) {
  const needsOrder = NUMERIC_DATE.test(text);
  const bareText = text
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, "")
    .replace(/[-/.,\s]+/g, " ")
    .trim()
    // Strict parsing rejects a leading zero under D and M, and requires it under a final YY.
    .replace(/\b0(?=\d )|(?<=^\d{4} \w+ )0/g, "");
  const match =
    FULL_YEAR_PATTERNS[needsOrder ? dateOrder : "ymd"].exec(bareText);
  if (match) return formatIsoDate(match.groups);

  const formats = needsOrder
    ? [SHORT_YEAR_FORMATS[dateOrder]]
    : UNAMBIGUOUS_FORMATS;
  // Given a list, Moment parses with every format, even after one has fitted.
  for (const format of formats) {
    const date = moment.utc(bareText, format, true);
    if (date.isValid()) return date.format(DATE_FORMAT);
  }
  return null;
}

function createDateOrderError(dateText) {
  const toChoice = (description, dateOrder) => ({
    label: `${description}: ${moment.utc(parseDate(dateText, dateOrder)).format("MMMM D, YYYY")}`,
    options: { dateOrder },
  });
  return new MissingOptionError(
    "dateOrder",
    `Does the day or the month come first in dates such as ${quoteCell(dateText)}?`,
    [toChoice("Day first", "dmy"), toChoice("Month first", "mdy")],
  );
}

/** The order that a day above 12 proves. Asks when the column proves neither order, or both. */
function inferDateOrder(cells, rememberedOrder) {
  const provenOrders = new Set();
  let ambiguousDate;
  for (const cell of cells) {
    const match = NUMERIC_DATE.exec(String(cell).replace(WEEKDAY, ""));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (
      Math.max(first, second) > 31 ||
      Math.min(first, second) > MONTH_COUNT ||
      first * second === 0
    )
      continue;
    if (first > MONTH_COUNT) provenOrders.add("dmy");
    else if (second > MONTH_COUNT) provenOrders.add("mdy");
    else if (first !== second) ambiguousDate ??= match[0];
  }
  if (rememberedOrder && provenOrders.size === 0) return rememberedOrder;
  if (ambiguousDate && provenOrders.size !== 1)
    throw createDateOrderError(ambiguousDate);
  return [...provenOrders][0] ?? "dmy";
}

/** The `time` and the UTC `offset`, if any, of a match of TIME, as Date.parse reads them. */
function toIsoTime([
  ,
  hourText,
  minutes,
  seconds = ":00",
  meridiem,
  utcName,
  offset,
]) {
  let hour = Number(hourText);
  if (meridiem && hour <= 12)
    hour = (hour % 12) + (/p/i.test(meridiem) ? 12 : 0);
  return {
    time: `${String(hour).padStart(2, "0")}:${minutes}${seconds.replace(",", ".")}`,
    offset: offset
      ? `${offset.slice(0, 3)}:${offset.length > 3 ? offset.slice(-2) : "00"}`
      : utcName && "Z",
  };
}

/**
 * Returns a function from one of `cells` to a UTC timestamp, or to null when the cell is not a
 * date. A time without an offset is local to `timeZone`.
 */
export function createTimestampParser(
  cells,
  { dateOrder, rememberedDateOrder, timeZone },
) {
  const order = dateOrder ?? inferDateOrder(cells, rememberedDateOrder);
  const zone = moment.tz.zone(timeZone);
  const toIsoDate = memoize((text) => parseDate(text, order));
  const convertLocalTime = (localMs) =>
    new Date(localMs + zone.parse(localMs) * MINUTE_MS).toJSON();

  return (cell) => {
    const text = String(cell).replace(WEEKDAY, "");
    if (text.length > MAX_TIMESTAMP_LENGTH) return null;
    if (UNIX_MILLISECONDS.test(text)) return new Date(Number(text)).toJSON();
    if (SERIAL_DATE.test(text)) {
      const seconds = Math.round(
        (Number(text.replace(",", ".")) * DAY_MS) / 1000,
      );
      return convertLocalTime(SERIAL_EPOCH_MS + seconds * 1000);
    }

    const timeMatch = TIME.exec(text);
    const date = toIsoDate(text.slice(0, timeMatch?.index));
    if (!date) return null;
    const { time, offset } = timeMatch
      ? toIsoTime(timeMatch)
      : { time: "00:00" };
    const parsedMs = Date.parse(`${date}T${time}${offset ?? "Z"}`);
    return offset ? new Date(parsedMs).toJSON() : convertLocalTime(parsedMs);
  };
}

export function isNullDate(cell) {
  return NULL_DATE.test(cell);
}

/** Whether `cell` is a date in either order of day and month. A bare number is not taken for one. */
export function isDateCell(cell) {
  const text = String(cell).replace(WEEKDAY, "");
  if (text.length > MAX_TIMESTAMP_LENGTH || !/\d\D+\d/.test(text)) return false;
  const dateText = text.replace(TIME, "");
  return ["dmy", "mdy"].some((order) => parseDate(dateText, order));
}
