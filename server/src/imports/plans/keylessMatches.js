import orderBy from "lodash/orderBy.js";

import { groupIntoMap } from "../../utils/groupIntoMap.js";
import { getKeptLabel } from "../columns/keptColumns.js";
import { getFingerprint } from "./compareValues.js";
import { fitValues, omitIgnoredKeys, planUpdate } from "./rowPlans.js";
import { generateUnmatchedRecords } from "./storedRecords.js";

/** In place: a row without a key is unchanged if a stored record has all its values. */
export function matchKeylessRows(plans, scope) {
  const { db, orgId, recordKind, keyFields, defaults } = scope;
  const keylessPlans = plans.filter(
    ({ input }) => input && !keyFields.some((keyField) => input[keyField]),
  );
  if (keylessPlans.length === 0) return;
  const getValues = ({ row }) =>
    omitIgnoredKeys(fitValues(row, defaults, scope), scope);

  const fieldSets = new Map();
  const plansByFingerprint = groupIntoMap(keylessPlans, (plan) => {
    const values = getValues(plan);
    // Kept columns are often empty, so with them there would be a set for almost every row.
    const fieldNames = Object.keys(values).filter(
      (fieldName) => !getKeptLabel(fieldName),
    );
    fieldSets.set(fieldNames.join(), fieldNames);
    return getFingerprint(values, fieldNames);
  });
  // Largest first, or a row with a subset of another row's values would match that row's record.
  const sortedFieldSets = orderBy([...fieldSets.values()], "length", "desc");
  for (const stored of generateUnmatchedRecords(db, orgId, recordKind, plans)) {
    const plan = sortedFieldSets
      .flatMap(
        (fieldNames) =>
          plansByFingerprint.get(getFingerprint(stored, fieldNames)) ?? [],
      )
      .find(
        (candidate) =>
          !candidate.stored &&
          planUpdate(candidate.row, stored, scope).outcome === "unchanged",
      );
    if (plan)
      Object.assign(plan, { outcome: "unchanged", stored, input: undefined });
  }

  if (recordKind.allowsIdenticalRows) return;
  const similarPlans = [...plansByFingerprint.values()]
    .filter((group) => group.length > 1)
    .flat();
  for (const [first, ...repeats] of groupIntoMap(similarPlans, ({ row }) =>
    JSON.stringify(row.values),
  ).values()) {
    const problem = `This row has the same values as row ${first.row.rowNumber}.`;
    for (const plan of repeats.filter(({ input }) => input))
      Object.assign(plan, { outcome: "skipped", problem, input: undefined });
  }
}
