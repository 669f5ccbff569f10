/** The questions about which column holds a field. */
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";

import { MissingOptionError, quoteCell } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import {
  holdsDates,
  holdsWords,
  isCompatibleColumn,
  isEvidentAmount,
  mentionsClosure,
} from "./columnValues.js";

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

/** Without a total to check them against, whole numbers under "Vendor" or "Parts" may be codes or counts. */
function assertAmountsEvident(mapping, options) {
  if (mapping.totalCost) return;
  for (const [fieldName, { type, label }] of Object.entries(
    IMPORT_FIELDS[options.kind],
  )) {
    const column = mapping[fieldName];
    // "Labor" could only be hours, and those have their own column.
    if (fieldName === "laborCost" && mapping.laborHours) continue;
    if (
      type === "amount" &&
      column &&
      !options.columns[fieldName] &&
      !isEvidentAmount(column)
    )
      throw createColumnQuestion(
        `Are the numbers under ${quoteCell(column.heading)} the ${label.toLowerCase()}?`,
        fieldName,
        [column],
        "No, they are not money",
      );
  }
}

/** Asks about the unused columns that may say when an event began, whether it has ended, and when. */
function assertEventColumnsSettled({ mapping, unusedColumns }, options) {
  const { dateField, endDateField, storesEndDate } = RECORD_KINDS[options.kind];
  function assertNoCandidates(fieldName, columns, subject) {
    const isSettled =
      mapping[fieldName] ||
      options.defaults[fieldName] ||
      fieldName in options.columns;
    if (isSettled || columns.length === 0) return;
    throw createColumnQuestion(
      `Does ${listHeadings(columns)} say ${subject}?`,
      fieldName,
      columns,
      `No, import without that ${fieldName === "status" ? "column" : "date"}`,
    );
  }

  const dateColumns = unusedColumns.filter(holdsDates);
  assertNoCandidates(dateField, dateColumns, "when each one came in");
  if (!mapping[endDateField])
    assertNoCandidates(
      "status",
      unusedColumns.filter(mentionsClosure),
      "whether each one is open or closed",
    );

  // An end date that is not stored only tells closed records from open ones, which lack it.
  const startColumn = mapping[dateField]?.parts?.[0] ?? mapping[dateField];
  const isPartlyFilled = ({ samples }) =>
    samples.length < startColumn?.samples.length;
  assertNoCandidates(
    endDateField,
    dateColumns.filter(
      (column) => storesEndDate || (!mapping.status && isPartlyFilled(column)),
    ),
    "when each one was finished",
  );
}

/** Asks about a field that several columns fit, a needed field that none fits, and a column that may fit one. */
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

  assertAmountsEvident(mapping, options);
  if (dateField) assertEventColumnsSettled({ mapping, unusedColumns }, options);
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
