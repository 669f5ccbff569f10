import { randomUUID } from "node:crypto";

import mapValues from "lodash/mapValues.js";
import sortBy from "lodash/sortBy.js";

import { deferIndexing } from "../../db/searchIndex.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";
import { writeProgress } from "../progress.js";

function getStoredValues(stored, changes) {
  return mapValues(changes, (value, fieldName) => stored[fieldName] ?? null);
}

/**
 * Stores `plans`, and returns the journal that undoes them: `{ created, updated }`, where `created`
 * lists ids by table, and each of `updated` is `{ id, formerValues }`. A plan has passed every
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
  // Numbers and the order of "newest first" follow the order of insertion.
  const inputs = sortBy(
    writtenPlans.flatMap(({ input }) => input ?? []),
    (input) => input[dateField],
  );
  // Ascending ids fill the indexes by id page after page, instead of all over.
  const ids = inputs.map(() => randomUUID()).sort();

  const journal = { created: { [tableName]: ids }, updated: [] };
  const context = {
    ...baseContext,
    noteCreated(otherTableName, id) {
      journal.created[otherTableName] ??= [];
      journal.created[otherTableName].push(id);
    },
  };

  let processedCount = plans.length - writtenPlans.length;
  function countRow() {
    processedCount += 1;
    writeProgress(progress, { processedCount, totalCount: plans.length });
  }
  function* generateInputs() {
    for (const [index, input] of inputs.entries()) {
      yield { id: ids[index], ...input };
      countRow();
    }
  }

  deferIndexing(context.db, () => {
    recordKind.createReferences?.(context, actor, writtenPlans, keptFields);
    for (const { stored, changes } of writtenPlans.filter(
      (plan) => plan.stored,
    )) {
      recordKind.patchRecord(context, actor, stored.id, changes);
      journal.updated.push({
        id: stored.id,
        formerValues: getFormerValues(stored, changes),
      });
      countRow();
    }
    recordKind.createRecords(context, actor, generateInputs());
  });
  return journal;
}
