/** The questions about whether rows and stored records are the same things. */
import { formatCount } from "@townkeep/domain/format.js";
import { DAY_MS } from "@townkeep/domain/timeSpans.js";

import { isSpecificKeyHeading } from "../columns/headings.js";
import { MissingOptionError, quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { toChoiceKey } from "../values/choices.js";
import { areNamesSimilar, measureMove } from "./compareValues.js";
import { describeUpdates } from "./summary.js";

export const FAR_MOVE_METERS = 200;
// Less than the gap between two lights or benches in a row.
const SMALL_MOVE_METERS = 5;
const MIN_SUSPECT_COUNT = 3;
const MAX_DATE_CORRECTION_MS = 31 * DAY_MS;

function isRenamed({ stored, changes, keyField }, { nameField, dateField }) {
  // An event's wording may change, but not where it happened.
  const fieldName = dateField ? "address" : nameField;
  const formerName = stored[fieldName];
  // A name that fell back to the key was never the record's own.
  return (
    Boolean(changes[fieldName] && formerName) &&
    formerName !== stored[keyField] &&
    !areNamesSimilar(formerName, changes[fieldName])
  );
}

function hasOtherClass({ stored, row }, defaults) {
  const className = row.values.class ?? defaults.class;
  return (
    Boolean(className && stored.class) &&
    toChoiceKey(className) !== toChoiceKey(stored.class)
  );
}

/** Without a creation date, only the finishing date can show that a number was used for another job. */
function isOtherJob({ stored, row }, { dateField, endDateField }) {
  const gapMs =
    Date.parse(row.values[endDateField]) - Date.parse(stored[endDateField]);
  return !row.values[dateField] && Math.abs(gapMs) > MAX_DATE_CORRECTION_MS;
}

/**
 * Files and GIS layers each count from 1, so one odd match by a generic key raises the question.
 * A key that is named as ours, such as "Tag", raises it only when most matches are odd.
 */
export function assertKeyMatchesRelated(
  plans,
  { options, mapping, fields, defaults },
) {
  if (options.keyMatches !== "ask") return;
  const recordKind = RECORD_KINDS[options.kind];
  const matchedPlans = plans.filter(({ keyField }) => keyField);
  if (matchedPlans.length === 0) return;

  const [{ keyField }] = matchedPlans;
  const { heading } = mapping[keyField];
  const isSpecific =
    fields[keyField].type !== "identifier" ||
    isSpecificKeyHeading(heading, recordKind.headingPatterns[keyField]);
  const maxMoveMeters = isSpecific ? FAR_MOVE_METERS : SMALL_MOVE_METERS;
  const suspects = matchedPlans.filter(
    (plan) =>
      isRenamed(plan, recordKind) ||
      isOtherJob(plan, recordKind) ||
      (!isSpecific && hasOtherClass(plan, defaults)) ||
      (plan.outcome === "updated" &&
        measureMove(plan.stored, plan.row.values) > maxMoveMeters),
  );
  const minCount =
    isSpecific && !suspects.some((plan) => isOtherJob(plan, recordKind))
      ? Math.max(MIN_SUSPECT_COUNT, matchedPlans.length / 2)
      : 1;
  if (suspects.length < minCount) return;

  throw new MissingOptionError(
    "columns",
    `The values under ${quoteCell(heading)} match ${formatCount(suspects.length, "record")} that you already have, but with other names, classes, dates or positions. Are these rows different things?`,
    [
      { label: "Yes, ignore these numbers", options: { keyMatches: "ignore" } },
      { label: "No, update my records", options: { keyMatches: "update" } },
    ],
    { updates: describeUpdates(suspects, options.kind, fields) },
  );
}

/** `plans` are those that would update the likely matches. */
export function createLikelyMatchQuestion(plans, { options, fields }) {
  return new MissingOptionError(
    "likelyMatches",
    `${formatCount(plans.length, "row looks like a record", "rows look like records")} that you already have, starting with row ${plans[0].row.rowNumber}. Update what you have, or add the rows as new?`,
    [
      { label: "Update my records", options: { likelyMatches: "update" } },
      { label: "Add them as new", options: { likelyMatches: "add" } },
    ],
    {
      updates: describeUpdates(plans, options.kind, fields),
      rows: plans.map(({ row }) => row.rowNumber),
    },
  );
}
