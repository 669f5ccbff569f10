/**
 * The worker task that removes an interrupted import, and completes an interrupted undo. Imports and
 * undos are bulk tasks, which run one at a time, so inside one no unfinished import is still running.
 */
import { findMember } from "../../queries/accounts/members.js";
import {
  findImport,
  listUnfinishedImports,
} from "../../queries/imports/imports.js";
import { undoJournals } from "./undoJournals.js";

export default async function undoUnfinishedImports(db, { orgId }, controls) {
  for (const { id, actorId } of listUnfinishedImports(db, orgId)) {
    // A change of role since the import began must not prevent its removal.
    const actor = { ...findMember(db, orgId, actorId), role: "admin" };
    await undoJournals(db, controls, actor, findImport(db, orgId, id));
  }
}
