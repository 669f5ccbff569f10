import sortBy from "lodash/sortBy.js";

import { AXIS_PATTERNS } from "../kinds/sharedPatterns.js";
import { isPositionCell } from "../positions/coordinates.js";
import { hasGeometry, matchesHalfOfSamples } from "./columnValues.js";
import { toHeadingSlug } from "./headings.js";

/** The columns whose headings match, in the order of `patterns`, with empty columns last. */
function listMatchingColumns(columns, patterns = []) {
  const matches = patterns.flatMap((pattern) =>
    columns.filter(({ heading }) => pattern.test(toHeadingSlug(heading))),
  );
  return sortBy(matches, ({ samples }) => samples.length === 0);
}

function holdsPositions(column) {
  return matchesHalfOfSamples(column, isPositionCell);
}

/** Prefers a feature's geometry, then latitude and longitude, then one combined column, then X and Y. */
export function guessPositionColumns(columns, patterns, named) {
  if (named.position) return {};
  if (!patterns.lat)
    return "position" in named
      ? {}
      : {
          position:
            columns.find(hasGeometry) ?? columns.find(holdsPositions) ?? null,
        };

  const findAxis = (fieldName, axisPatterns) =>
    fieldName in named
      ? named[fieldName]
      : listMatchingColumns(columns, axisPatterns)[0];
  const findPair = (getPatterns) => ({
    lat: findAxis("lat", getPatterns("lat")),
    lng: findAxis("lng", getPatterns("lng")),
  });
  const degreePair = findPair((axis) => [
    ...patterns[axis].exact,
    ...patterns[axis].loose,
  ]);
  const axisPair = findPair((axis) => [AXIS_PATTERNS[axis]]);

  const canCombine = !named.lat && !named.lng && !("position" in named);
  const combinedColumns = canCombine
    ? [...listMatchingColumns(columns, patterns.position.exact), ...columns]
    : [];
  const candidates = [
    { position: combinedColumns.find(hasGeometry) },
    degreePair,
    {
      position: combinedColumns.find(holdsPositions),
    },
    axisPair,
    {
      position: listMatchingColumns(
        combinedColumns,
        patterns.position.exact,
      )[0],
    },
  ].filter((candidate) => Object.values(candidate).every(Boolean));

  const hasValues = (candidate) =>
    Object.values(candidate).some(({ samples }) => samples.length > 0);
  return candidates.find(hasValues) ?? candidates[0] ?? {};
}
