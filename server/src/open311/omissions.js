/** A resident cannot correct and resend a post, so what exceeds a limit is left out and named. */
import { formatCount, formatNumber } from "@townkeep/domain/format.js";
import {
  MAX_LONG_TEXT_LENGTH,
  MAX_PHOTOS_PER_RECORD,
} from "@townkeep/domain/limits.js";

const formatSuffix = (notice) => (notice ? `\n\n[${notice}]` : "");

export function describeTruncation(noun, maxLength) {
  return `The end of the ${noun} was left out. The limit is ${formatNumber(maxLength)} characters.`;
}

/** A list of one notice if there are more than MAX_PHOTOS_PER_RECORD `items`, or else of none. */
export function listExcessNotices(items, noun) {
  return items.length > MAX_PHOTOS_PER_RECORD
    ? [
        `Of ${formatCount(items.length, noun)}, all after the first ${MAX_PHOTOS_PER_RECORD} were left out.`,
      ]
    : [];
}

/**
 * Returns the `notice` that names every omission, if there is one, and the `text` to store, which
 * ends with that notice and is within MAX_LONG_TEXT_LENGTH.
 */
export function describeOmissions(description, otherNotices) {
  const isTooLong =
    description.length + formatSuffix(otherNotices.join(" ")).length >
    MAX_LONG_TEXT_LENGTH;
  const notices = isTooLong
    ? [describeTruncation("description", MAX_LONG_TEXT_LENGTH), ...otherNotices]
    : otherNotices;
  const notice = notices.join(" ") || undefined;
  const suffix = formatSuffix(notice);
  const keptText = description
    .slice(0, MAX_LONG_TEXT_LENGTH - suffix.length)
    .toWellFormed();
  return { notice, text: `${keptText}${suffix}`.trim() };
}
