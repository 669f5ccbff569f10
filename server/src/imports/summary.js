/** Adds up the plans of an import: the counts, the problems, and the preview's rows and map. */
import { getDistanceMeters, hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import groupBy from "lodash/groupBy.js";
import maxBy from "lodash/maxBy.js";
import meanBy from "lodash/meanBy.js";
import minBy from "lodash/minBy.js";
import pick from "lodash/pick.js";

const PREVIEW_ROW_COUNT = 6;
const MAX_UNCLUSTERED_POINTS = 40;
const CLUSTER_CELLS_PER_AXIS = 4;
const FAR_MOVE_METERS = 200;

function buildMap(positions) {
  if (positions.length === 0) return null;
  const west = minBy(positions, "lng").lng;
  const south = minBy(positions, "lat").lat;
  const east = maxBy(positions, "lng").lng;
  const north = maxBy(positions, "lat").lat;

  const getCellIndex = (value, min, max) =>
    Math.min(
      Math.floor(((value - min) / (max - min || 1)) * CLUSTER_CELLS_PER_AXIS),
      CLUSTER_CELLS_PER_AXIS - 1,
    );
  const getCellKey = ({ lat, lng }) =>
    getCellIndex(lat, south, north) * CLUSTER_CELLS_PER_AXIS +
    getCellIndex(lng, west, east);
  const groups =
    positions.length > MAX_UNCLUSTERED_POINTS
      ? Object.values(groupBy(positions, getCellKey))
      : positions.map((position) => [position]);
  return {
    bounds: { west, south, east, north },
    clusters: groups.map((group) => ({
      lat: meanBy(group, "lat"),
      lng: meanBy(group, "lng"),
      count: group.length,
    })),
  };
}

function movesFar({ stored }, values) {
  return (
    stored &&
    hasPosition(stored) &&
    hasPosition(values) &&
    getDistanceMeters(stored, values) > FAR_MOVE_METERS
  );
}

export function createSummary(kind, warnings) {
  const counts = { created: 0, updated: 0, unchanged: 0, skipped: 0 };
  const problems = [];
  const firstRows = [];
  const positions = [];

  return {
    addRow({ rowNumber, values }, plan) {
      counts[plan.outcome] += 1;
      if (plan.outcome === "skipped") {
        problems.push({ row: rowNumber, message: plan.problem });
        return;
      }
      if (hasPosition(values)) positions.push(values);
      if (movesFar(plan, values)) {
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
    buildResult: () => ({
      ...counts,
      problems,
      firstRows,
      map: buildMap(positions),
    }),
  };
}
