import chunk from "lodash/chunk.js";
import isEmpty from "lodash/isEmpty.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { getHistoryPosition } from "../../queries/imports/editHistory.js";
import { createIdSequence } from "../idSequence.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { writeProgress } from "../progress.js";
import { createStaleCheck } from "./staleCheck.js";

const NEW_RECORDS_PER_STEP = 1000;
// A larger batch outlives V8's young generation, which makes its garbage costly to collect.
const BATCH_SIZE = 250;

/** Inputs without the field come last. */
function compareInputsBy(fieldName) {
  return ({ input: first }, { input: second }) => {
    if (first[fieldName] === second[fieldName]) return 0;
    return !second[fieldName] || first[fieldName] < second[fieldName] ? -1 : 1;
  };
}

function getStoredValues({ stored, changes }) {
  return mapValues(changes, (value, fieldName) => stored[fieldName] ?? null);
}

function createPatchLoop({ patchRecord }) {
  return (context, actor, updates) => {
    for (const { id, changes } of updates)
      patchRecord(context, actor, id, changes);
  };
}

/**
 * Steps for runBulkWrite that store `plans`. Each step calls `saveJournal` with what undoes it:
 * `{ created, updated, formerReferences, historyStart }`, where `created` lists ids by table, and each of
 * `updated` is `{ id, formerValues }`. A plan has passed every check, so an error here fails the whole import.
 */
export function* writePlans(baseContext, actor, plans, settings) {
  const { kind, keptFields, progress, saveJournal } = settings;
  const recordKind = RECORD_KINDS[kind];
  const {
    tableName,
    nameField,
    dateField,
    getExtraUndoValues,
    patchRecords = createPatchLoop(recordKind),
  } = recordKind;
  const { runStep, confirmUpdate, confirmCreates } = createStaleCheck(
    baseContext,
    actor,
    settings,
  );
  const writtenPlans = plans.filter(
    ({ outcome }) => outcome === "created" || outcome === "updated",
  );
  let processedCount = plans.length - writtenPlans.length;
  const createId = createIdSequence();

  function writeStep(write) {
    const journal = {
      created: { [tableName]: [] },
      updated: [],
      historyStart: getHistoryPosition(baseContext.db),
    };
    function noteCreated(otherTableName, id) {
      journal.created[otherTableName] ??= [];
      journal.created[otherTableName].push(id);
    }
    function allocateId(idTableName = tableName) {
      const id = createId();
      noteCreated(idTableName, id);
      return id;
    }
    runStep(() => write({ ...baseContext, noteCreated, allocateId }, journal));
    saveJournal(journal);
    writeProgress(progress, { processedCount, totalCount: plans.length });
  }

  yield writeStep((context, journal) => {
    journal.formerReferences = recordKind.createReferences?.(
      context,
      actor,
      writtenPlans,
      keptFields,
    );
  });

  // An update through an operation can refresh many orders, so the time is checked after each.
  const updateBatchSize = recordKind.patchRecords ? BATCH_SIZE : 1;
  const pendingUpdates = sortBy(
    writtenPlans.filter(({ stored }) => stored),
    // Neighboring records share their pages.
    ({ stored }) => stored.seq,
  ).reverse();
  while (pendingUpdates.length > 0)
    yield writeStep((context, journal) => {
      do {
        const batch = pendingUpdates.splice(-updateBatchSize).reverse();
        processedCount += batch.length;
        const confirmedPlans = batch.filter(confirmUpdate);
        for (const plan of confirmedPlans)
          journal.updated.push({
            id: plan.stored.id,
            formerValues: {
              ...getStoredValues(plan),
              ...getExtraUndoValues?.(plan, context.db),
            },
          });
        patchRecords(
          context,
          actor,
          confirmedPlans.map(({ stored, changes }) => ({
            id: stored.id,
            changes,
          })),
        );
      } while (pendingUpdates.length > 0 && context.hasTimeLeft());
    });

  const newPlans = writtenPlans.filter(({ input }) => input);
  const indexesKeptValues =
    recordKind.indexesKeptValues && !isEmpty(keptFields);
  // Numbers and the order of "newest first" follow the order of insertion.
  if (dateField) newPlans.sort(compareInputsBy(dateField));
  // Each kept value is indexed with its record's name.
  else if (indexesKeptValues) newPlans.sort(compareInputsBy(nameField));
  // Each batch goes through the whole index of values, which costs more than its garbage.
  const batchSize = indexesKeptValues ? NEW_RECORDS_PER_STEP : BATCH_SIZE;
  for (const stepPlans of chunk(newPlans, NEW_RECORDS_PER_STEP))
    yield writeStep((context) => {
      for (const batch of chunk(confirmCreates(stepPlans), batchSize))
        recordKind.createRecords(
          context,
          actor,
          batch.map(({ input }) => input),
        );
      processedCount += stepPlans.length;
    });
}
