import { randomUUID } from "node:crypto";

import compact from "lodash/compact.js";
import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { deferIndexing } from "../../db/searchIndex.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { writeProgress } from "../progress.js";

const BATCH_SIZE = 1000;

// randomUUID returns a tree of joined strings, which takes eight times the memory of this copy.
function createCompactId() {
  return randomUUID().toLowerCase();
}

function getStoredValues(stored, changes) {
  return mapValues(changes, (value, fieldName) => stored[fieldName] ?? null);
}

/**
 * Stores `plans`, and returns the journal that undoes them: `{ created, updated, formerReferences }`, where
 * `created` lists ids by table, and each of `updated` is `{ id, formerValues }`. A plan has passed every
 * check, so an error here is unexpected and must roll the transaction back.
 */
export function writePlans(
  baseContext,
  actor,
  plans,
  { kind, keptFields, progress },
) {
  const recordKind = RECORD_KINDS[kind];
  const {
    tableName,
    dateField,
    getFormerValues = getStoredValues,
  } = recordKind;
  const writtenPlans = plans.filter(
    ({ outcome }) => outcome === "created" || outcome === "updated",
  );
  const unsortedInputs = compact(writtenPlans.map(({ input }) => input));
  // Numbers and the order of "newest first" follow the order of insertion.
  const inputs = dateField ? sortBy(unsortedInputs, dateField) : unsortedInputs;
  // Ascending ids fill the indexes by id page after page, instead of all over.
  const ids = inputs.map(createCompactId).sort();

  const journal = { created: { [tableName]: ids }, updated: [] };
  const context = {
    ...baseContext,
    noteCreated(otherTableName, id) {
      journal.created[otherTableName] ??= [];
      journal.created[otherTableName].push(id);
    },
  };

  let processedCount = plans.length - writtenPlans.length;
  function countRows(rowCount) {
    processedCount += rowCount;
    writeProgress(progress, { processedCount, totalCount: plans.length });
  }

  deferIndexing(context.db, () => {
    journal.formerReferences = recordKind.createReferences?.(
      context,
      actor,
      writtenPlans,
      keptFields,
    );
    for (const { stored, changes } of writtenPlans.filter(
      (plan) => plan.stored,
    )) {
      recordKind.patchRecord(context, actor, stored.id, changes);
      journal.updated.push({
        id: stored.id,
        formerValues: getFormerValues(stored, changes),
      });
      countRows(1);
    }
    for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
      const batch = inputs
        .slice(start, start + BATCH_SIZE)
        .map((input, index) =>
          Object.assign({ id: ids[start + index] }, input),
        );
      recordKind.createRecords(context, actor, batch);
      countRows(batch.length);
    }
  });
  return journal;
}
