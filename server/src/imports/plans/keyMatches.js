/** Matches rows with stored records by their keys. */
import { getLocalDate } from "@townkeep/domain/calendar.js";
import chunk from "lodash/chunk.js";

import { createRowError, quoteCell } from "../errors.js";
import { planCreate, planSkip, planUpdate } from "./rowPlans.js";
import { createKeyLookup } from "./storedRecords.js";

const ROWS_PER_LOOKUP = 250;

// Only another system's ids are case-sensitive.
function getComparableKey({ values }, keyField) {
  const key = values?.[keyField];
  return keyField === "externalId" ? key : key?.toLowerCase();
}

function findRepeatedKeys(rows, keyFields) {
  const keys = new Set();
  const repeatedKeys = new Set();
  for (const keyField of keyFields) {
    for (const row of rows) {
      const key = getComparableKey(row, keyField);
      if (keys.has(key)) repeatedKeys.add(key);
      else keys.add(key);
    }
  }
  return repeatedKeys;
}

/** One plan for each of `rows`: an update of the record that has its key, or else a new record. */
export function planByKeys(rows, scope) {
  const { recordKind, keyFields, fields, timeZone } = scope;
  const repeatedKeys = findRepeatedKeys(rows, keyFields);
  const firstRowNumbers = new Map();
  const describeKey = (row, keyField) =>
    `${fields[keyField].label} ${quoteCell(row.values[keyField])}`;
  const getKeyDate = (record) =>
    recordKind.isKeyDated &&
    record[recordKind.dateField] &&
    getLocalDate(record[recordKind.dateField], timeZone);

  function isSameDay(values, stored) {
    const { isKeyDated, dateField } = recordKind;
    return (
      !(isKeyDated && values[dateField] && stored[dateField]) ||
      values[dateField] === stored[dateField] ||
      getKeyDate(values) === getKeyDate(stored)
    );
  }

  function assertFirstUse(identity, row, keyField) {
    if (firstRowNumbers.has(identity))
      throw createRowError(
        `${describeKey(row, keyField)} is already in row ${firstRowNumbers.get(identity)}.`,
      );
    firstRowNumbers.set(identity, row.rowNumber);
  }

  function planRow(row, keyLookups) {
    const { values } = row;
    const rowKeyFields = keyFields.filter((keyField) => values[keyField]);
    for (const keyField of rowKeyFields) {
      const key = getComparableKey(row, keyField);
      if (repeatedKeys.has(key))
        assertFirstUse(
          [keyField, getKeyDate(values), key].join(" "),
          row,
          keyField,
        );
    }

    for (const keyField of rowKeyFields) {
      const plans = keyLookups[keyField](values[keyField])
        .filter((stored) => isSameDay(values, stored))
        .map((stored) => planUpdate(row, stored, scope, keyField));
      if (plans.length === 0) continue;
      const plan =
        plans.length === 1
          ? plans[0]
          : plans.find(({ outcome }) => outcome === "unchanged");
      if (!plan)
        throw createRowError(
          `${describeKey(row, keyField)} belongs to ${plans.length} of your records, so it is unclear which to update.`,
        );
      assertFirstUse(plan.stored.id, row, keyField);
      return plan;
    }
    return planCreate(row, scope);
  }

  return chunk(rows, ROWS_PER_LOOKUP).flatMap((batch) => {
    const keyLookups = {};
    for (const keyField of keyFields)
      keyLookups[keyField] = createKeyLookup(
        scope,
        keyField,
        batch.map(({ values }) => values?.[keyField]),
      );
    return batch.map((row) => {
      if (row.problem) return { row, outcome: "skipped", problem: row.problem };
      try {
        return planRow(row, keyLookups);
      } catch (error) {
        return planSkip(row, error, scope);
      }
    });
  });
}
