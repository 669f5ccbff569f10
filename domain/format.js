/** Display formats shared by screens, documents and mail. */
import memoize from "lodash/memoize.js";
import once from "lodash/once.js";
import moment from "moment";

import { DATE_FORMAT } from "./calendar.js";
import { MAX_DECIMAL_PLACES } from "./limits.js";
import { MINUTE_MS } from "./timeSpans.js";

const DISPLAY_DATE = "MMM D, YYYY";
const DISPLAY_TIME = "h:mm A";

// Constructing an Intl.NumberFormat is slow, and lists format one amount per row.
const getCurrencyFormat = memoize(
  (currency, maximumFractionDigits) =>
    new Intl.NumberFormat("en", {
      style: "currency",
      currency,
      minimumFractionDigits: 2,
      maximumFractionDigits,
    }),
  (currency, maximumFractionDigits) => `${currency}:${maximumFractionDigits}`,
);

const getNumberFormat = once(
  () =>
    new Intl.NumberFormat("en", { maximumFractionDigits: MAX_DECIMAL_PLACES }),
);

export function formatMoney(amount, currency) {
  return getCurrencyFormat(currency, 2).format(amount);
}

/** Like formatMoney, but keeps the extra decimals of a rate or a unit price. */
export function formatUnitPrice(unitPrice, currency) {
  return getCurrencyFormat(currency, MAX_DECIMAL_PLACES).format(unitPrice);
}

export function formatNumber(value) {
  return getNumberFormat().format(value);
}

/** "1 work order", "1,200 work orders". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "45 min", "2 h", "2 h 15 min". */
export function formatDuration(durationMs) {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats a YYYY-MM-DD date, which has no time zone. */
export function formatCalendarDate(date) {
  return moment.utc(date, DATE_FORMAT).format(DISPLAY_DATE);
}

export function formatDate(timestamp, timeZone) {
  return moment.tz(new Date(timestamp), timeZone).format(DISPLAY_DATE);
}

export function formatTime(timestamp, timeZone) {
  return moment.tz(new Date(timestamp), timeZone).format(DISPLAY_TIME);
}

export function formatDateTime(timestamp, timeZone) {
  return `${formatDate(timestamp, timeZone)}, ${formatTime(timestamp, timeZone)}`;
}

/** Repeats the date only when the span ends on another day. */
export function formatSpan({ start, end }, timeZone) {
  const isSameDay = formatDate(start, timeZone) === formatDate(end, timeZone);
  const endText = isSameDay
    ? formatTime(end, timeZone)
    : formatDateTime(end, timeZone);
  return `${formatDateTime(start, timeZone)} – ${endText}`;
}

/** "3 hours ago". A timestamp ahead of `now` (clock skew) reads as the present. */
export function formatAge(timestamp, now) {
  return moment.min(moment(timestamp), moment(now)).from(now);
}

/** An asset's `name`, with a `tag` that the name lacks. */
export function formatAssetName({ name, tag }) {
  return tag && !name.includes(tag) ? `${name} (${tag})` : name;
}

/** Where an order is: its asset and its address. May be empty. */
export function formatOrderLocation({ assetName, assetTag, address }) {
  return [
    formatAssetName({ name: assetName, tag: assetTag }),
    address !== assetName && address,
  ]
    .filter(Boolean)
    .join(" · ");
}

export function formatFileSize(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024
    ? `${formatNumber(kilobytes)} KB`
    : `${formatNumber(Number((kilobytes / 1024).toFixed(1)))} MB`;
}
