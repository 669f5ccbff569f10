/** Rows are planned without the write lock, and other writes also run between an import's steps. */
import { ApiError } from "@townkeep/domain/errors.js";
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import noop from "lodash/noop.js";

import { listKeyMatches } from "../../queries/imports/imports.js";
import {
  getLastAuditSeq,
  iterateAuditedRecords,
} from "../../queries/recordUsage.js";
import { createRowError, describeRowError } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";

const STALE_MESSAGE =
  "Someone saved this record while the file was being imported. Import the row again to update it.";

function skipPlan(plan, problem) {
  Object.assign(plan, { outcome: "skipped", problem });
}

/** `auditSeq` is the last audit entry from before the import read any stored record. */
export function createStaleCheck(context, actor, { kind, fields, auditSeq }) {
  const { db } = context;
  const { orgId } = actor;
  const recordKind = RECORD_KINDS[kind];
  // Only imports store an `externalId`, and they run one at a time.
  const keyFields = IMPORT_KEY_FIELDS[kind].filter(
    (keyField) => keyField !== "externalId",
  );
  const editedIds = new Set();
  let readSeq = auditSeq;
  let checkWrite;

  return {
    /** Runs one step's `write`. Throws `stale` if a record that many plans depend on has been edited. */
    runStep(write) {
      for (const entry of iterateAuditedRecords(db, orgId, readSeq)) {
        if (entry.recordType === recordKind.referenceType)
          throw new ApiError("stale", {
            message:
              "Someone changed an asset class or a work type while the file was being imported, so the import was cancelled. Import the file again.",
          });
        editedIds.add(entry.recordId);
      }
      checkWrite = recordKind.createPlanCheck?.(context, actor);
      write();
      readSeq = getLastAuditSeq(db);
    },

    /** Whether the update `plan` still holds. If not, it becomes a skipped row. Call inside `runStep`. */
    confirmUpdate(plan) {
      try {
        if (editedIds.has(plan.stored.id)) throw createRowError(STALE_MESSAGE);
        checkWrite?.(plan, noop);
        return true;
      } catch (error) {
        skipPlan(plan, describeRowError(error, fields));
        return false;
      }
    },

    /** Those of the new `plans` whose keys are still unused. The others become skipped rows. */
    confirmCreates(plans) {
      for (const keyField of keyFields) {
        const matches = listKeyMatches(db, orgId, {
          tableName: recordKind.tableName,
          keyField,
          keys: plans.map(({ input }) => input[keyField]),
        });
        for (const { keyIndex } of matches)
          skipPlan(plans[keyIndex], STALE_MESSAGE);
      }
      return plans.filter(({ outcome }) => outcome === "created");
    },
  };
}
