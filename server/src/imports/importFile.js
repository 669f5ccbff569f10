/** The worker task behind POST /imports: file → table → column mapping → values → plans → writes. */
import { createFieldError } from "@townkeep/domain/errors.js";
import { getBoundsCenter } from "@townkeep/domain/geo.js";
import {
  IMPORT_FIELDS,
  KINDS_THAT_KEEP_COLUMNS,
} from "@townkeep/domain/importFields.js";
import difference from "lodash/difference.js";
import isObject from "lodash/isObject.js";
import mapValues from "lodash/mapValues.js";
import truncate from "lodash/truncate.js";

import { findMapArea } from "../queries/mapArea.js";
import { findOrganization } from "../queries/accounts/organizations.js";
import { getLastAuditSeq } from "../queries/recordUsage.js";
import {
  assertColumnsSettled,
  assertSomeRowUsable,
} from "./columns/columnQuestions.js";
import { listMappedColumns } from "./columns/joinedColumns.js";
import { findKeptColumns } from "./columns/keptColumns.js";
import { mapColumns } from "./columns/mapColumns.js";
import { MissingOptionError, quoteCell } from "./errors.js";
import { RECORD_KINDS } from "./kinds/recordKinds.js";
import { planRows } from "./plans/planRows.js";
import { summarizePlans } from "./plans/summary.js";
import { readTableWithAnswers } from "./rememberedAnswers.js";
import { storeImport } from "./storeImport.js";
import undoUnfinishedImports from "./undo/undoUnfinishedImports.js";
import { readRows } from "./values/rowReader.js";
import { createWarnings } from "./warnings.js";
import { writeResultFile } from "./writeResultFile.js";

const MAX_EXAMPLE_LENGTH = 60;

function listHeadings(columns) {
  return columns.map(({ heading }) => heading);
}

function describeLayout(table, mapping) {
  return {
    columns: mapValues(mapping, (column) =>
      column?.parts ? listHeadings(column.parts) : (column?.heading ?? null),
    ),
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

/** Reads every row. Returns the result of readRows and the `unusedColumns`. */
function readTable(
  db,
  { actor, now },
  { table, options, mapping, rivals, warnings },
) {
  const { kind, keepColumns } = options;
  if (keepColumns?.length > 0 && !KINDS_THAT_KEEP_COLUMNS.includes(kind))
    throw createFieldError(
      "keepColumns",
      "Only assets and work orders can keep other columns.",
    );

  const unmappedColumns = difference(table.columns, listMappedColumns(mapping));
  assertColumnsSettled(
    { mapping, rivals, unusedColumns: unmappedColumns },
    options,
  );
  const { storedNames = {}, classFields } =
    RECORD_KINDS[kind].loadReferences?.(db, actor.orgId, {
      mapping,
      options,
    }) ?? {};
  const keptColumns = findKeptColumns({
    columns: table.columns,
    unmappedColumns,
    keepColumns,
    classFields,
  });
  const keptHeadings = listHeadings(Object.values(keptColumns));

  const area = findMapArea(db, actor.orgId);
  const { timeZone } = findOrganization(db, actor.orgId);
  const content = readRows(table, {
    mapping,
    keptColumns,
    storedNames,
    options,
    now,
    warnings,
    timeZone,
    townCenter: area && getBoundsCenter(area),
  });
  if (content.rows.length === 0)
    warnings.add("The file has no rows below its headings.");
  if (table.sheetNames.length > 1 && !options.sheet)
    warnings.add(
      `The file has ${table.sheetNames.length} sheets or layers. Only ${quoteCell(table.sheetName)} is read.`,
    );
  return {
    ...content,
    timeZone,
    fields: { ...IMPORT_FIELDS[kind], ...content.keptFields },
    unusedColumns: unmappedColumns.filter(
      ({ heading }) => !keptHeadings.includes(heading),
    ),
  };
}

/** Returns `{ plans, removed }`, from one snapshot of the stored records. */
function planTable(db, { actor, now }, rows, settings) {
  const context = { db, clock: { now: () => now } };
  const { planReplacement } = RECORD_KINDS[settings.options.kind];
  return db.transaction(() =>
    planReplacement
      ? planReplacement(context, actor, rows, settings)
      : { plans: planRows(context, actor, rows, settings) },
  )();
}

async function importTable(db, input, layout, controls) {
  const { options, warnings } = layout;
  if (!options.dryRun)
    await undoUnfinishedImports(db, { orgId: input.actor.orgId }, controls);
  const auditSeq = getLastAuditSeq(db);
  const { rows, ...content } = readTable(db, input, layout);
  const settings = { ...layout, ...content, auditSeq };

  const planning = planTable(db, input, rows, settings);
  assertSomeRowUsable(planning.plans, content.unusedColumns, options);
  const importId = options.dryRun
    ? null
    : await storeImport(db, controls, input, planning, settings);
  const summary = summarizePlans(planning.plans, settings);

  return {
    ...summary,
    removed: planning.removed,
    importId,
    unusedColumns: listHeadings(content.unusedColumns),
    keptColumns: Object.values(content.keptFields).map(
      ({ heading, type, isNew }) => ({ heading, kind: type, isNew }),
    ),
    values: content.valueLists,
    coordinateSystem: content.systemName ?? null,
    warnings: warnings.listMessages(),
  };
}

/**
 * `input` is `{ actor, file, options, now, progress, resultPath }`. The result goes to `resultPath`, because a
 * large one would hold up the main thread. When the file cannot be read without an answer, the result has
 * `question`, which is also returned, and as much of the layout as is known, and nothing is stored.
 */
export default async function importFile(db, input, controls) {
  let description;
  try {
    const warnings = createWarnings();
    const { table, options, rememberedAnswers } = await readTableWithAnswers(
      db,
      input.actor.orgId,
      input.file,
      input.options,
    );
    const { mapping, rivals } = mapColumns(table.columns, options, warnings);
    description = { ...describeLayout(table, mapping), rememberedAnswers };
    const result = await importTable(
      db,
      input,
      { table, options, mapping, rivals, warnings },
      controls,
    );
    writeResultFile(
      input.resultPath,
      { ...description, ...result },
      options.includeSkippedRows && table,
    );
    return undefined;
  } catch (error) {
    if (!(error instanceof MissingOptionError)) throw error;
    const { question } = error;
    writeResultFile(input.resultPath, { ...description, question });
    return question;
  }
}
