import { randomUUID } from "node:crypto";

import chunk from "lodash/chunk.js";
import isEmpty from "lodash/isEmpty.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { getHistoryPosition } from "../../queries/imports/editHistory.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { writeProgress } from "../progress.js";
import { createStaleCheck } from "./staleCheck.js";

const NEW_RECORDS_PER_STEP = 1000;
// A larger batch outlives V8's young generation, which makes its garbage costly to collect.
const BATCH_SIZE = 250;

// randomUUID returns a tree of joined strings, which takes eight times the memory of this copy.
function createCompactId() {
  return randomUUID().toLowerCase();
}

/** Inputs without the field come last. */
function compareInputsBy(fieldName) {
  return ({ input: first }, { input: second }) => {
    if (first[fieldName] === second[fieldName]) return 0;
    return !second[fieldName] || first[fieldName] < second[fieldName] ? -1 : 1;
  };
}

function getStoredValues(stored, changes) {
  return mapValues(changes, (value, fieldName) => stored[fieldName] ?? null);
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
    getFormerValues = getStoredValues,
  } = recordKind;
  const { runStep, confirmPlan } = createStaleCheck(
    baseContext,
    actor,
    settings,
  );
  const writtenPlans = plans.filter(
    ({ outcome }) => outcome === "created" || outcome === "updated",
  );
  let processedCount = plans.length - writtenPlans.length;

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
    runStep(() => write({ ...baseContext, noteCreated }, journal));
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

  // An update can reindex any number of orders, so the time is checked after each.
  const pendingUpdates = sortBy(
    writtenPlans.filter(({ stored }) => stored),
    // Neighboring records share their pages.
    ({ stored }) => stored.seq,
  ).reverse();
  while (pendingUpdates.length > 0)
    yield writeStep((context, journal) => {
      do {
        const plan = pendingUpdates.pop();
        processedCount += 1;
        if (!confirmPlan(plan)) continue;
        const { stored, changes } = plan;
        recordKind.patchRecord(context, actor, stored.id, changes);
        journal.updated.push({
          id: stored.id,
          formerValues: getFormerValues(stored, changes),
        });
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
  // Ascending ids fill the indexes by id page after page, instead of all over.
  const unusedIds = newPlans.map(createCompactId).sort().reverse();
  for (const stepPlans of chunk(newPlans, NEW_RECORDS_PER_STEP))
    yield writeStep((context) => {
      for (const batch of chunk(stepPlans.filter(confirmPlan), batchSize)) {
        const inputs = batch.map(({ input }) =>
          Object.assign({ id: unusedIds.pop() }, input),
        );
        recordKind.createRecords(context, actor, inputs);
        for (const { id } of inputs) context.noteCreated(tableName, id);
      }
      processedCount += stepPlans.length;
    });
}
