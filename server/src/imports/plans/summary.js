/** Adds up the plans of an import: the counts, the problems, and the preview's rows, changes and map. */
import { hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import countBy from "lodash/countBy.js";
import isPlainObject from "lodash/isPlainObject.js";
import partition from "lodash/partition.js";
import pick from "lodash/pick.js";
import upperFirst from "lodash/upperFirst.js";

import { RECORD_KINDS } from "../kinds/recordKinds.js";

const PREVIEW_ROW_COUNT = 5;
const MAX_DESCRIBED_UPDATES = 200;
const MAX_MAP_POINTS = 10_000;

/** Its points are evenly spaced through the file, when there are too many to send. */
function buildMap(records) {
  const positions = records.filter(hasPosition);
  if (positions.length === 0) return null;
  const step = Math.ceil(positions.length / MAX_MAP_POINTS);
  return {
    count: positions.length,
    points: positions
      .filter((position, index) => index % step === 0)
      .map(({ lat, lng }) => ({ lat, lng })),
  };
}

// A shape is too long to show, so `shapeText` stands for it.
function toShownValue(value, shapeText) {
  return isPlainObject(value) ? shapeText : (value ?? null);
}

/** The first of `plans`, each as `{ row, name, changes }`, with the old value of each change beside the new. */
export function describeUpdates(plans, kind, fields) {
  return plans
    .slice(0, MAX_DESCRIBED_UPDATES)
    .map(({ row, stored, changes }) => ({
      row: row.rowNumber,
      name: stored[RECORD_KINDS[kind].nameField],
      changes: Object.entries(changes).map(([field, value]) => ({
        field,
        label: fields[field]?.label ?? upperFirst(field),
        before: toShownValue(stored[field], "as stored"),
        after: toShownValue(value, "as in this file"),
      })),
    }));
}

/** Also passes the rows' warnings to `warnings`. */
export function summarizePlans(
  plans,
  { options: { kind, dryRun }, fields, warnings },
) {
  const [skippedPlans, usedPlans] = partition(plans, "problem");
  const records = usedPlans.map(({ row, input }) => input ?? row.values);
  for (const { row } of usedPlans) {
    for (const message of row.warnings ?? [])
      warnings.addForRow(row.rowNumber, message);
  }

  return {
    created: 0,
    updated: 0,
    unchanged: 0,
    skipped: 0,
    ...countBy(plans, "outcome"),
    problems: skippedPlans.map(({ row, problem }) => ({
      row: row.rowNumber,
      message: problem,
    })),
    firstRows: usedPlans
      .slice(0, PREVIEW_ROW_COUNT)
      .map(({ row, outcome, input, stored, changes }) => ({
        row: row.rowNumber,
        outcome,
        record: pick(
          input
            ? { ...RECORD_KINDS[kind].fallbackValues, ...input }
            : { ...stored, ...changes },
          Object.keys(IMPORT_FIELDS[kind]),
        ),
      })),
    updates: describeUpdates(
      plans.filter(({ outcome }) => outcome === "updated"),
      kind,
      fields,
    ),
    totals: RECORD_KINDS[kind].sumValues?.(records),
    map: dryRun ? buildMap(records) : null,
  };
}
