/** The worker task behind POST /imports/:id/undo. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { canUndoImport } from "@townkeep/domain/imports.js";

import {
  findImport,
  getFirstJournalAuditSeq,
} from "../../queries/imports/imports.js";
import { undoJournals } from "./undoJournals.js";
import undoUnfinishedImports from "./undoUnfinishedImports.js";

/** Returns the counts of `removed`, `restored` and `kept` records. A repeat returns them again. */
export default async function undoImport(db, { actor, importId }, controls) {
  await undoUnfinishedImports(db, { orgId: actor.orgId }, controls);
  const record = requireRecord(findImport(db, actor.orgId, importId));
  if (!canUndoImport(actor, record))
    throw new ApiError("forbidden", {
      message:
        "Only an administrator, or whoever made this import, can undo it.",
    });
  if (record.undoResult) return record.undoResult;
  if (getFirstJournalAuditSeq(db, importId) === null)
    throw new ApiError("stale", {
      message: "Only the latest import of each kind can be undone.",
    });
  return undoJournals(db, controls, actor, record);
}
