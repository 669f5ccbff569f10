/** The worker task behind POST /imports: file → table → column mapping → values → plans → writes. */
import { getBoundsCenter } from "@townkeep/domain/geo.js";
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import isObject from "lodash/isObject.js";
import mapValues from "lodash/mapValues.js";
import truncate from "lodash/truncate.js";

import { findMapArea } from "../queries/mapArea.js";
import { optimizeSearchIndex } from "../queries/imports.js";
import { findOrganization } from "../queries/organizations.js";
import { MissingOptionError, quoteCell } from "./errors.js";
import { readSheets } from "./formats/readSheets.js";
import { isSpecificKeyHeading } from "./columns/headingPatterns.js";
import { mapColumns } from "./columns/mapColumns.js";
import { createRowPlanner } from "./plans/planRows.js";
import { writeProgress } from "./progress.js";
import { createRowReader } from "./values/rowReader.js";
import { RECORD_KINDS } from "./kinds/recordKinds.js";
import { formatSkippedRows } from "./plans/skippedRows.js";
import { createSummary } from "./plans/summary.js";
import { findTable } from "./columns/table.js";
import { createWarnings } from "./warnings.js";

const MIN_WRITES_TO_OPTIMIZE = 1000;
const MAX_EXAMPLE_LENGTH = 60;

function describeLayout(table, mapping) {
  return {
    columns: mapValues(mapping, (column) => column?.heading ?? null),
    fileColumns: table.columns.map(({ heading, samples: [sample = ""] }) => ({
      heading,
      example: isObject(sample)
        ? "Map shapes"
        : truncate(String(sample), {
            length: MAX_EXAMPLE_LENGTH,
            omission: "…",
          }),
    })),
    sheet: table.sheetName ?? null,
    sheets: table.sheetNames,
  };
}

function assertRequiredColumns(mapping, { kind, defaults }) {
  const hasSource = (fieldName) =>
    Boolean(mapping[fieldName]) || fieldName in defaults;
  if (hasSource("lat") !== hasSource("lng"))
    throw new MissingOptionError(
      "columns",
      `Which column holds the ${hasSource("lat") ? "longitude" : "latitude"}?`,
    );
  const missing = RECORD_KINDS[kind].requiredColumns.find(
    ({ fieldNames }) => !fieldNames.some(hasSource),
  );
  if (missing) throw new MissingOptionError("columns", missing.message);
}

/** Files and GIS layers each count from 1, so a guessed generic key can match unrelated records. */
function assertKeyIsUnambiguous(mapping, { kind, columns }) {
  const keyField = IMPORT_KEY_FIELDS[kind];
  const { heading } = mapping[keyField];
  if (columns[keyField] || isSpecificKeyHeading(kind, heading)) return;
  throw new MissingOptionError(
    "columns",
    `The values under ${quoteCell(heading)} match records that you already have, but with other names or positions. Are these rows different things?`,
    [
      { label: "Add them as new", options: { columns: { [keyField]: null } } },
      {
        label: "Update my records",
        options: { columns: { [keyField]: heading } },
      },
    ],
  );
}

/** Plans every row in one transaction and, unless it is a dry run, writes it. */
function applyRows(
  context,
  { actor, options, progress },
  { rowReader, mapping, warnings },
) {
  const { kind, dryRun } = options;
  const { createRecord, patchRecord, searchTableName } = RECORD_KINDS[kind];

  const transaction = context.db.transaction(() => {
    const planRow = createRowPlanner(context, actor, { kind, rowReader });
    const summary = createSummary(options, warnings);
    let processedCount = 0;
    rowReader.forEachRow((row) => {
      const plan = planRow(row);
      summary.addRow(row, plan);
      if (dryRun) return;
      // A plan has passed every check, so an error here is unexpected and rolls everything back.
      if (plan.outcome === "created") createRecord(context, actor, plan.input);
      if (plan.outcome === "updated")
        patchRecord(context, actor, plan.stored.id, plan.changes);
      processedCount += 1;
      writeProgress(progress, {
        processedCount,
        totalCount: rowReader.rowCount,
      });
    });

    if (summary.areMostMatchesUnrelated())
      assertKeyIsUnambiguous(mapping, options);

    const result = summary.buildResult();
    if (
      !dryRun &&
      searchTableName &&
      result.created + result.updated >= MIN_WRITES_TO_OPTIMIZE
    )
      optimizeSearchIndex(context.db, searchTableName);
    return result;
  });
  return dryRun ? transaction.deferred() : transaction.immediate();
}

async function importTable(
  db,
  input,
  { table, mapping, warnings, acquireWriteLock },
) {
  const { actor, options, now } = input;
  assertRequiredColumns(mapping, options);

  const area = findMapArea(db, actor.orgId);
  const rowReader = createRowReader(table, {
    mapping,
    options,
    now,
    warnings,
    timeZone: findOrganization(db, actor.orgId).timeZone,
    townCenter: area && getBoundsCenter(area),
  });
  if (rowReader.rowCount === 0)
    warnings.add("The file has no rows below its headings.");
  if (table.sheetNames.length > 1 && !options.sheet)
    warnings.add(
      `The workbook has ${table.sheetNames.length} sheets. Only ${quoteCell(table.sheetName)} is read.`,
    );

  const writtenAt = options.dryRun ? now : await acquireWriteLock();
  const result = applyRows({ db, clock: { now: () => writtenAt } }, input, {
    rowReader,
    mapping,
    warnings,
  });
  return {
    ...result,
    coordinateSystem: rowReader.systemName ?? null,
    warnings: warnings.listMessages(),
    skippedRowsCsv: options.includeSkippedRows
      ? formatSkippedRows(table, result.problems)
      : undefined,
  };
}

/**
 * `input` is `{ actor, file, options, now, progress }`. When the file cannot be read without an
 * answer, the result has `question` and as much of the layout as is known, and nothing is stored.
 */
export default async function importFile(db, input, { acquireWriteLock }) {
  let layout;
  try {
    const warnings = createWarnings();
    const table = findTable(
      await readSheets(input.file, input.options.encoding),
      input.options,
    );
    const mapping = mapColumns(table.columns, input.options, warnings);
    layout = describeLayout(table, mapping);
    return {
      ...layout,
      ...(await importTable(db, input, {
        table,
        mapping,
        warnings,
        acquireWriteLock,
      })),
    };
  } catch (error) {
    if (!(error instanceof MissingOptionError)) throw error;
    return { ...layout, question: error.question };
  }
}
