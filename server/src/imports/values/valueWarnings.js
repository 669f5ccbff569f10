/** Finds the values of a row that are valid, but that the user should check. */
import isString from "lodash/isString.js";

import { NUMBER_TYPES } from "./fieldParsers.js";

const FORMATTED_INTEGER = /^(\d+\.0+|[1-9]\d{0,2}([,. ]\d{3})+)$/;
const THREE_DECIMALS = /[1-9][.,]\d{3}(?!\d)/;

function listFieldNamesOfTypes(fields, types) {
  return Object.keys(fields).filter((fieldName) =>
    types.includes(fields[fieldName].type),
  );
}

/**
 * Returns `removeFutureTimes(values, warn)`. A record is stored as no later than `now`, so a future
 * time could never match it again.
 */
export function createFutureTimeFilter(fields, now) {
  const fieldNames = listFieldNamesOfTypes(fields, ["timestamp"]);
  return (values, warn) => {
    for (const fieldName of fieldNames) {
      if (!values[fieldName] || values[fieldName] <= now) continue;
      delete values[fieldName];
      warn(
        `the date for “${fields[fieldName].label}” is in the future, so it is not used.`,
      );
    }
  };
}

/** Returns `checkNumbers(cells, values, warn)`, for numbers that a spreadsheet's display format may have changed. */
export function createNumberCheck(fields, keyFields) {
  const numberFields = listFieldNamesOfTypes(fields, NUMBER_TYPES);
  return (cells, values, warn) => {
    for (const keyField of keyFields) {
      if (FORMATTED_INTEGER.test(cells[keyField]))
        warn(
          `the ${fields[keyField].label.toLowerCase()} has a decimal or thousands separator, which is kept. If a spreadsheet added it, format the column as text.`,
        );
    }
    for (const fieldName of numberFields) {
      const cell = cells[fieldName];
      if (isString(cell) && values[fieldName] < 10 && THREE_DECIMALS.test(cell))
        warn(
          "a number such as 1.250 is read as 1.25. If it means 1250, write it without the separator.",
        );
    }
  };
}
