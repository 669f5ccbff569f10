/** Compares a file's headings with the patterns of a kind's fields. */
import { createFieldError } from "@townkeep/domain/errors.js";

import { quoteCell } from "../errors.js";
import { AXIS_PATTERNS, GENERIC_KEY } from "../kinds/sharedPatterns.js";
import { toSlug } from "../values/cells.js";

const MAX_HEADING_LENGTH = 100;

/** "Unit # (fleet)" becomes "unitno". A unit or remark in brackets is no part of the name. */
export function toHeadingSlug(heading) {
  return toSlug(
    String(heading)
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/(?<=.)[([].*[)\]]/, "")
      .replace(/#\s*$/, "no"),
  );
}

/** The number of fields in `headingPatterns` that one of `cells` names exactly. */
export function countKnownHeadings(headingPatterns, cells) {
  const slugs = cells.map(toHeadingSlug);
  const patternGroups = [
    ...Object.values(headingPatterns).map(({ exact }) => exact),
    ...Object.values(AXIS_PATTERNS).map((pattern) => [pattern]),
  ];
  return patternGroups.filter((patterns) =>
    patterns.some((pattern) => slugs.some((slug) => pattern.test(slug))),
  ).length;
}

/** Whether `heading` names a key field with these patterns itself, as "Tag" does and "ID" or "OBJECTID" do not. */
export function isSpecificKeyHeading(heading, { exact }) {
  return exact.some(
    (pattern) =>
      pattern !== GENERIC_KEY && pattern.test(toHeadingSlug(heading)),
  );
}

/** The column that the option `optionName` names by `heading`, in any case. */
export function findNamedColumn(columns, heading, optionName) {
  const column =
    columns.find((candidate) => candidate.heading === heading.trim()) ??
    columns.find((candidate) => toSlug(candidate.heading) === toSlug(heading));
  if (!column)
    throw createFieldError(
      optionName,
      `The file has no column named ${quoteCell(heading)}.`,
    );
  return column;
}
