/** A resident cannot correct and resend a post, so what exceeds a limit is left out and named. */
import { formatNumber } from "@townkeep/domain/format.js";
import { MAX_LONG_TEXT_LENGTH } from "@townkeep/domain/limits.js";

const TRUNCATION_NOTICE = `The end of the description was left out. The limit is ${formatNumber(MAX_LONG_TEXT_LENGTH)} characters.`;

const formatSuffix = (notice) => (notice ? `\n\n[${notice}]` : "");

/**
 * Returns the `notice` that names every omission, if there is one, and the `text` to store, which
 * ends with that notice and is within MAX_LONG_TEXT_LENGTH.
 */
export function describeOmissions(description, photoNotices) {
  const isTooLong =
    description.length + formatSuffix(photoNotices.join(" ")).length >
    MAX_LONG_TEXT_LENGTH;
  const notices = isTooLong
    ? [TRUNCATION_NOTICE, ...photoNotices]
    : photoNotices;
  const notice = notices.join(" ") || undefined;
  const suffix = formatSuffix(notice);
  const keptText = description
    .slice(0, MAX_LONG_TEXT_LENGTH - suffix.length)
    .toWellFormed();
  return { notice, text: `${keptText}${suffix}`.trim() };
}
