/** Undoes an import's journals, last to first. Each is deleted with its undoing, so an interrupted run can resume. */
import { ApiError } from "@townkeep/domain/errors.js";
import attempt from "lodash/attempt.js";
import mapValues from "lodash/mapValues.js";

import { recordAudit } from "../../operations/shared/recordAudit.js";
import {
  deleteAuditEntries,
  deleteFormerRates,
} from "../../queries/imports/editHistory.js";
import {
  deleteImportedRatings,
  deleteImportedRecords,
} from "../../queries/imports/importedRecords.js";
import {
  getFirstJournalAuditSeq,
  takeLastJournal,
  updateImport,
} from "../../queries/imports/imports.js";
import {
  getLastAuditSeq,
  iterateAuditedRecords,
  listReferencedIds,
} from "../../queries/recordUsage.js";
import { runBulkWrite } from "../bulkWrite.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";

/** Returns false, and changes nothing, if the rules now refuse the former values. */
function restoreRecord(context, actor, recordKind, { id, formerValues }) {
  const result = attempt(
    context.db.transaction(() =>
      recordKind.patchRecord(context, actor, id, formerValues),
    ),
  );
  if (result instanceof Error && !(result instanceof ApiError)) throw result;
  return !(result instanceof ApiError);
}

/** Deletes the entries that a step and its undo, which began after `undoStartSeq`, wrote about `recordIds`. */
function deleteStepAudit(
  db,
  { historyStart, auditSeq },
  undoStartSeq,
  recordIds,
) {
  deleteAuditEntries(db, recordIds, {
    afterSeq: undoStartSeq,
    lastSeq: getLastAuditSeq(db),
  });
  deleteAuditEntries(db, recordIds, {
    afterSeq: historyStart.auditSeq,
    lastSeq: auditSeq,
  });
}

function undoJournal(
  context,
  actor,
  { kind, createdAt, state },
  journal,
  lastEditSeqs,
) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { created, updated, formerReferences = [], auditSeq } = journal;
  const undoStartSeq = getLastAuditSeq(db);
  const recordKind = RECORD_KINDS[kind];
  const {
    [recordKind.tableName]: createdIds,
    condition_ratings: ratingIds = [],
    ...referenceIds
  } = created;
  const isEdited = (id) => lastEditSeqs.get(id) > auditSeq;

  function listUntouchedIds(tableName, ids, since) {
    const usedIds = new Set(
      listReferencedIds(db, orgId, {
        tableName,
        ids,
        since,
        ownRowIds: { condition_ratings: ratingIds },
      }),
    );
    return ids.filter((id) => !isEdited(id) && !usedIds.has(id));
  }
  function deleteUntouched(tableName, ids) {
    const untouchedIds = listUntouchedIds(tableName, ids);
    deleteImportedRecords(db, orgId, tableName, untouchedIds);
    return untouchedIds;
  }

  const removedIds = deleteUntouched(recordKind.tableName, createdIds);
  const restorableIds = new Set(
    listUntouchedIds(
      recordKind.tableName,
      updated.map(({ id }) => id),
      createdAt,
    ),
  );
  const restoredIds = [];
  for (const update of updated) {
    if (
      restorableIds.has(update.id) &&
      restoreRecord(context, actor, recordKind, update)
    )
      restoredIds.push(update.id);
  }
  deleteImportedRatings(
    db,
    { ratingIds, assetIds: [...removedIds, ...restoredIds] },
    clock.now(),
  );
  const restoredReferences = formerReferences.filter(({ id }) => !isEdited(id));
  recordKind.restoreReferences?.(context, actor, restoredReferences);
  for (const [tableName, ids] of Object.entries(referenceIds))
    deleteUntouched(tableName, ids);

  // Work that a device saved meanwhile, and has yet to send, must not get the file's rate.
  deleteFormerRates(db, restoredIds, {
    afterSeq: journal.historyStart.rateSeq,
  });
  // To the undo of the previous import, a failed one's entries would count as edits.
  if (state === "storing")
    deleteStepAudit(db, journal, undoStartSeq, [
      ...restoredIds,
      ...restoredReferences.map(({ id }) => id),
    ]);

  return {
    removed: removedIds.length,
    restored: restoredIds.length,
    kept:
      createdIds.length +
      updated.length -
      removedIds.length -
      restoredIds.length,
  };
}

function* generateUndoSteps(context, actor, record) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { undoReplacement } = RECORD_KINDS[record.kind];
  const lastEditSeqs = new Map();
  let readSeq = getFirstJournalAuditSeq(db, record.id);
  let undoResult = record.undoResult ?? { removed: 0, restored: 0, kept: 0 };

  let journal = takeLastJournal(db, record.id);
  while (journal) {
    for (const entry of iterateAuditedRecords(db, orgId, readSeq)) {
      lastEditSeqs.set(entry.recordId, entry.seq);
      lastEditSeqs.set(entry.workOrderId, entry.seq);
    }
    const counts = undoReplacement
      ? undoReplacement(context, actor, journal)
      : undoJournal(context, actor, record, journal, lastEditSeqs);
    undoResult = mapValues(undoResult, (count, name) => count + counts[name]);
    updateImport(db, orgId, record.id, {
      state: record.state === "storing" ? "storing" : "undoing",
      undoneBy: actor.id,
      undoResult,
    });
    readSeq = getLastAuditSeq(db);
    yield;
    journal = takeLastJournal(db, record.id);
  }

  updateImport(db, orgId, record.id, {
    state: "undone",
    undoneAt: clock.now(),
  });
  recordAudit(context, actor, {
    recordType: "import",
    recordId: record.id,
    action: "undo",
    after: undoResult,
  });
  return undoResult;
}

/** Resolves to the counts of `removed`, `restored` and `kept` records of the import `record`. */
export function undoJournals(db, controls, actor, record) {
  return runBulkWrite(
    db,
    controls,
    (context) => generateUndoSteps(context, actor, record),
    // listReferencedIds checks every foreign key once. SQLite would scan each unindexed one for every deleted row.
    { pragmas: { foreign_keys: 0 } },
  );
}
