/** The questions about which column holds a field. */
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";

import { MissingOptionError, quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { holdsDates, holdsWords, isCompatibleColumn } from "./columnValues.js";

const MAX_OFFERED_COLUMNS = 8;

function createColumnQuestion(message, fieldName, columns, omissionLabel) {
  const toChoice = (label, heading) => ({
    label,
    options: { columns: { [fieldName]: heading } },
  });
  return new MissingOptionError(
    "columns",
    message,
    [
      ...columns.slice(0, MAX_OFFERED_COLUMNS).map(({ heading, samples }) => ({
        ...toChoice(heading, heading),
        example: quoteCell(samples[0]),
      })),
      ...(omissionLabel ? [toChoice(omissionLabel, null)] : []),
    ],
    { fieldName },
  );
}

function listHeadings(columns) {
  return new Intl.ListFormat("en", { type: "disjunction" }).format(
    columns
      .slice(0, MAX_OFFERED_COLUMNS)
      .map(({ heading }) => quoteCell(heading)),
  );
}

/** `group` is one of a kind's `requiredColumns`. For a missing name, the unused columns of words are offered. */
function createMissingColumnQuestion(group, unusedColumns, { kind }) {
  const { nameField } = RECORD_KINDS[kind];
  const columns =
    group.fieldNames[0] === nameField
      ? unusedColumns.filter(
          (column) =>
            isCompatibleColumn(column, {}) &&
            holdsWords(column) &&
            !holdsDates(column),
        )
      : [];
  return createColumnQuestion(group.message, group.fieldNames[0], columns);
}

/** Asks about a field that several columns fit, a needed field that none fits, and an unused column of dates. */
export function assertColumnsSettled(
  { mapping, rivals, unusedColumns },
  options,
) {
  const { requiredColumns, dateField } = RECORD_KINDS[options.kind];
  const fields = IMPORT_FIELDS[options.kind];
  const hasSource = (fieldName) =>
    Boolean(mapping[fieldName] || options.defaults[fieldName]);

  const [contestedField] = Object.keys(rivals);
  if (contestedField) {
    const columns = rivals[contestedField];
    throw createColumnQuestion(
      `Which column is ${fields[contestedField].label}: ${listHeadings(columns)}?`,
      contestedField,
      columns,
      "None of them",
    );
  }

  if (hasSource("lat") !== hasSource("lng"))
    throw new MissingOptionError(
      "columns",
      `Which column holds the ${hasSource("lat") ? "longitude" : "latitude"}?`,
    );
  const missing = requiredColumns.find(
    ({ fieldNames }) => !fieldNames.some(hasSource),
  );
  if (missing)
    throw createMissingColumnQuestion(missing, unusedColumns, options);

  if (!dateField || hasSource(dateField) || dateField in options.columns)
    return;
  const dateColumns = unusedColumns.filter(holdsDates);
  if (dateColumns.length > 0)
    throw createColumnQuestion(
      `Does ${listHeadings(dateColumns)} say when each one came in?`,
      dateField,
      dateColumns,
      "No, import without that date",
    );
}

/** Asks for a field's column when every record of the file would be skipped for lack of it. */
export function assertSomeRowUsable(plans, unusedColumns, options) {
  const fieldName = plans.find(
    ({ missingField }) => missingField,
  )?.missingField;
  const isAlwaysMissing = plans.every(
    ({ row, missingField }) => row.problem || missingField === fieldName,
  );
  if (!fieldName || !isAlwaysMissing || options.columns[fieldName]) return;

  const missing = RECORD_KINDS[options.kind].requiredColumns.find((group) =>
    group.fieldNames.includes(fieldName),
  );
  if (unusedColumns.some(({ samples }) => samples.length > 0))
    throw createMissingColumnQuestion(missing, unusedColumns, options);
}
