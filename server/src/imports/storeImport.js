/** Stores a planned import in short transactions, and removes it again if it cannot be completed. */
import { randomUUID } from "node:crypto";
import fs from "node:fs";

import { ApiError } from "@townkeep/domain/errors.js";
import countBy from "lodash/countBy.js";

import { recordAudit } from "../operations/shared/recordAudit.js";
import {
  insertImport,
  insertImportJournal,
  markImportStored,
} from "../queries/imports/imports.js";
import { runBulkWrite } from "./bulkWrite.js";
import { RECORD_KINDS } from "./kinds/recordKinds.js";
import { writePlans } from "./plans/writePlans.js";
import { getHeadingsHash, pickAnswers } from "./rememberedAnswers.js";
import undoUnfinishedImports from "./undo/undoUnfinishedImports.js";

// Room to commit one transaction, and then to undo them all.
const RESERVED_BYTES = 500 * 1024 * 1024;
// A transaction cannot change more pages than the database has, so a small one needs less.
const RESERVED_DATABASE_SIZES = 4;

function assertRoomToUndo(db) {
  const { bavail, bsize } = fs.statfsSync(db.name);
  const databaseBytes =
    db.pragma("page_count", { simple: true }) *
    db.pragma("page_size", { simple: true });
  const reservedBytes = Math.min(
    RESERVED_BYTES,
    RESERVED_DATABASE_SIZES * databaseBytes,
  );
  if (bavail * bsize < reservedBytes)
    throw new ApiError("server_error", {
      message:
        "The server's disk is nearly full, so the import was cancelled. Ask whoever runs the server to free some space.",
    });
}

function countWrites(plans) {
  const { created = 0, updated = 0 } = countBy(plans, "outcome");
  return { createdCount: created, updatedCount: updated };
}

function* writeImport(
  context,
  { actor, file, progress },
  { plans, removed },
  settings,
) {
  const { db, clock } = context;
  const { orgId } = actor;
  const { kind } = settings.options;
  const id = randomUUID();
  const facts = { kind, fileName: file.name, ...countWrites(plans) };
  insertImport(db, orgId, {
    ...facts,
    id,
    headingsHash: getHeadingsHash(settings.table),
    answers: pickAnswers(settings.options),
    createdBy: actor.id,
    createdAt: clock.now(),
  });
  if (facts.createdCount + facts.updatedCount === 0 && !removed) {
    markImportStored(db, orgId, id, countWrites(plans));
    return null;
  }

  const saveJournal = (journal) =>
    insertImportJournal(db, orgId, { kind, importId: id, journal });
  const { writeReplacement } = RECORD_KINDS[kind];
  if (writeReplacement) saveJournal(writeReplacement(context, actor, plans));
  else
    yield* writePlans(context, actor, plans, {
      ...settings,
      kind,
      progress,
      saveJournal,
    });

  // Plans that went stale have become skipped rows.
  const counts = countWrites(plans);
  recordAudit(context, actor, {
    recordType: "import",
    recordId: id,
    action: "create",
    after: { ...facts, ...counts },
  });
  markImportStored(db, orgId, id, counts);
  return id;
}

/** `planning` is `{ plans, removed }`. Resolves to the import's id if there is something to undo. */
export async function storeImport(db, controls, input, planning, settings) {
  try {
    return await runBulkWrite(
      db,
      controls,
      (context) => writeImport(context, input, planning, settings),
      { beforePartialCommit: () => assertRoomToUndo(db) },
    );
  } catch (error) {
    await undoUnfinishedImports(db, { orgId: input.actor.orgId }, controls);
    throw error;
  }
}
