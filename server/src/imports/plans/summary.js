/** Adds up the plans of an import: the counts, the problems, and the preview's rows and map. */
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import pick from "lodash/pick.js";

const PREVIEW_ROW_COUNT = 5;
const MAX_MAP_POINTS = 10_000;
const FAR_MOVE_METERS = 200;

/** Evenly spaced through the file, when there are too many to send. */
function sampleMapPoints(positions) {
  const step = Math.ceil(positions.length / MAX_MAP_POINTS);
  return positions.filter((position, index) => index % step === 0);
}

function exceedsMoveThreshold({ stored }, values) {
  return (
    stored &&
    hasPosition(stored) &&
    hasPosition(values) &&
    getDistanceMeters(stored, values) > FAR_MOVE_METERS
  );
}

function isRenamedWithoutPosition({ stored, changes }, values) {
  if (!changes?.name || hasPosition(values)) return false;
  // A name that fell back to the key was never the record's own.
  return ![stored.tag, stored.identifier].includes(stored.name);
}

export function createSummary({ kind, dryRun }, warnings) {
  const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  const problems = [];
  const firstRows = [];
  const positions = [];
  let unrelatedCount = 0;

  return {
    addRow({ rowNumber, values, warnings: rowWarnings }, plan) {
      counts[plan.outcome] += 1;
      if (plan.outcome === "skipped") {
        problems.push({ row: rowNumber, message: plan.problem });
        return;
      }
      if (dryRun && hasPosition(values))
        positions.push({ lat: values.lat, lng: values.lng });
      for (const message of rowWarnings) warnings.addForRow(rowNumber, message);
      for (const message of plan.warnings ?? [])
        warnings.addForRow(rowNumber, message);
      if (
        exceedsMoveThreshold(plan, values) ||
        isRenamedWithoutPosition(plan, values)
      )
        unrelatedCount += 1;
      if (exceedsMoveThreshold(plan, values)) {
        warnings.addForRow(
          rowNumber,
          `an existing record moves by more than ${FAR_MOVE_METERS} m. Check that this file does not use the same numbers for different things.`,
        );
      }
      if (firstRows.length < PREVIEW_ROW_COUNT) {
        const record = plan.input ?? { ...plan.stored, ...values };
        firstRows.push({
          row: rowNumber,
          outcome: plan.outcome,
          record: pick(record, Object.keys(IMPORT_FIELDS[kind])),
        });
      }
    },
    areMostMatchesUnrelated: () =>
      unrelatedCount > (counts.updated + counts.unchanged) / 2,
    buildResult: () => ({
      ...counts,
      problems,
      firstRows,
      map:
        positions.length > 0
          ? { count: positions.length, points: sampleMapPoints(positions) }
          : null,
    }),
  };
}
