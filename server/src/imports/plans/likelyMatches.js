/** Finds the stored record that a seemingly new row probably describes, by its name and its place. */
import { hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import minBy from "lodash/minBy.js";

import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { toSlug } from "../values/cells.js";
import { areNamesSimilar, measureMove } from "./compareValues.js";

// About a meter.
const PLACE_DECIMAL_PLACES = 5;
const NEARBY_METERS = 50;
// Among more records with one name or place than this, none is a likely match.
const MAX_CANDIDATES = 2000;

function createComparisons(kind) {
  const { nameField, dateField } = RECORD_KINDS[kind];
  const keyFields = IMPORT_KEY_FIELDS[kind];
  const isNamedByKey = (record) =>
    keyFields.some((keyField) => record[keyField] === record[nameField]);

  return {
    // Many events share a name, so only things are matched by it.
    getName: (record) =>
      dateField ? undefined : toSlug(record[nameField]) || undefined,
    getPlace(record) {
      const place = hasPosition(record)
        ? [record.lat, record.lng]
            .map((degrees) => degrees.toFixed(PLACE_DECIMAL_PLACES))
            .join()
        : toSlug(record.address ?? "");
      return dateField
        ? record[dateField] && `${record[dateField]} ${place}`
        : place || undefined;
    },
    haveSimilarNames: (input, stored) =>
      (isNamedByKey(input) && isNamedByKey(stored)) ||
      areNamesSimilar(input[nameField], stored[nameField]),
    haveOtherKeys: (input, stored) =>
      keyFields.some((keyField) => input[keyField] && stored[keyField]),
  };
}

/**
 * Maps some of `plans`, which would all create a record, to one of the iterable `storedRecords`.
 * `isFileKnown` says that other rows matched, so the file is a new version of an earlier one.
 */
export function findLikelyMatches(plans, storedRecords, { kind, isFileKnown }) {
  const { dateField } = RECORD_KINDS[kind];
  const { getName, getPlace, haveSimilarNames, haveOtherKeys } =
    createComparisons(kind);
  const inputKeys = new Set();
  for (const { input } of plans)
    inputKeys.add(getName(input)).add(getPlace(input));
  inputKeys.delete(undefined);
  const candidates = new Set();
  for (const stored of storedRecords) {
    if (inputKeys.has(getName(stored)) || inputKeys.has(getPlace(stored)))
      candidates.add(stored);
  }

  const matches = new Map();
  function matchBy(getKey, isLikely) {
    if (candidates.size === 0) return;
    const groups = groupIntoMap(candidates, getKey);
    for (const plan of plans) {
      const group = !matches.has(plan) && groups.get(getKey(plan.input));
      if (!group || group.length > MAX_CANDIDATES) continue;
      const isOnlyCandidate =
        group.length === 1 && (isFileKnown || matches.size > 0);
      const match = minBy(
        group.filter(
          (stored) =>
            candidates.has(stored) &&
            isLikely(plan.input, stored, isOnlyCandidate),
        ),
        (stored) => measureMove(stored, plan.input),
      );
      if (!match) continue;
      matches.set(plan, match);
      candidates.delete(match);
    }
  }

  // Only a thing can have been given a new key.
  matchBy(
    getPlace,
    (input, stored) =>
      !(dateField && haveOtherKeys(input, stored)) &&
      haveSimilarNames(input, stored),
  );
  matchBy(
    getName,
    (input, stored, isOnlyCandidate) =>
      !haveOtherKeys(input, stored) &&
      (isOnlyCandidate || measureMove(stored, input) <= NEARBY_METERS),
  );
  matchBy(
    getPlace,
    (input, stored, isOnlyCandidate) =>
      isOnlyCandidate && !haveOtherKeys(input, stored),
  );
  return matches;
}
