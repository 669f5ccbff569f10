/** The worker task behind POST /imports/:id/undo. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { canUndoImport } from "@townkeep/domain/imports.js";
import attempt from "lodash/attempt.js";

import { deferIndexing } from "../db/searchIndex.js";
import { recordAudit } from "../operations/shared/recordAudit.js";
import {
  deleteImportedRatings,
  deleteImportedRecords,
} from "../queries/imports/importedRecords.js";
import {
  findImport,
  findImportJournal,
  markImportUndone,
} from "../queries/imports/imports.js";
import { listAuditedIds, listReferencedIds } from "../queries/recordUsage.js";
import { runBulkTransaction } from "./bulkTransaction.js";
import { RECORD_KINDS } from "./kinds/recordKinds.js";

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

function undoJournal(
  context,
  actor,
  { kind, createdAt },
  { created, updated, formerReferences = [], auditSeq },
) {
  const { db, clock } = context;
  const { orgId } = actor;
  const recordKind = RECORD_KINDS[kind];
  const {
    [recordKind.tableName]: createdIds,
    condition_ratings: ratingIds = [],
    ...referenceIds
  } = created;
  const editedIds = new Set(listAuditedIds(db, orgId, auditSeq));

  function listUntouchedIds(tableName, ids, since) {
    const usedIds = new Set(
      listReferencedIds(db, orgId, {
        tableName,
        ids,
        since,
        ownRowIds: { condition_ratings: ratingIds },
      }),
    );
    return ids.filter((id) => !editedIds.has(id) && !usedIds.has(id));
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
  deferIndexing(db, () => {
    for (const update of updated) {
      if (
        restorableIds.has(update.id) &&
        restoreRecord(context, actor, recordKind, update)
      )
        restoredIds.push(update.id);
    }
  });
  deleteImportedRatings(
    db,
    { ratingIds, assetIds: [...removedIds, ...restoredIds] },
    clock.now(),
  );
  recordKind.restoreReferences?.(
    context,
    actor,
    formerReferences.filter(({ id }) => !editedIds.has(id)),
  );
  for (const [tableName, ids] of Object.entries(referenceIds))
    deleteUntouched(tableName, ids);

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

/** Returns the counts of `removed`, `restored` and `kept` records. A repeat returns them again. */
export default async function undoImport(
  db,
  { actor, importId },
  { acquireWriteLock },
) {
  const now = await acquireWriteLock();
  const context = { db, clock: { now: () => now } };

  function applyUndo() {
    const record = requireRecord(findImport(db, actor.orgId, importId));
    if (!canUndoImport(actor, record))
      throw new ApiError("forbidden", {
        message:
          "Only an administrator, or whoever made this import, can undo it.",
      });
    if (record.undoResult) return record.undoResult;
    const journal = findImportJournal(db, importId);
    if (!journal)
      throw new ApiError("stale", {
        message: "Only the latest import of each kind can be undone.",
      });

    const { undoReplacement } = RECORD_KINDS[record.kind];
    const result = undoReplacement
      ? undoReplacement(context, actor, journal)
      : undoJournal(context, actor, record, journal);
    markImportUndone(db, actor.orgId, importId, {
      undoneAt: now,
      undoResult: result,
    });
    recordAudit(context, actor, {
      recordType: "import",
      recordId: importId,
      action: "undo",
      after: result,
    });
    return result;
  }

  // listReferencedIds checks every foreign key once. SQLite would scan each unindexed one for every deleted row.
  return runBulkTransaction(db, applyUndo, { foreign_keys: 0 });
}
