/** Rows are planned without the write lock, and other writes also run between an import's steps. */
import { ApiError } from "@townkeep/domain/errors.js";
import { IMPORT_KEY_FIELDS } from "@townkeep/domain/importFields.js";
import noop from "lodash/noop.js";

import {
  getLastAuditSeq,
  iterateAuditedRecords,
} from "../../queries/recordUsage.js";
import { createRowError, describeRowError } from "../errors.js";
import { RECORD_KINDS } from "../kinds/recordKinds.js";

/** `auditSeq` is the last audit entry from before the import read any stored record. */
export function createStaleCheck(context, actor, { kind, fields, auditSeq }) {
  const { db } = context;
  const { orgId } = actor;
  const recordKind = RECORD_KINDS[kind];
  // Only imports store dated keys, and they run one at a time.
  const keyFields = recordKind.isKeyDated ? [] : IMPORT_KEY_FIELDS[kind];
  const editedIds = new Set();
  let readSeq = auditSeq;
  let checkWrite;

  const isKeyTaken = (input) =>
    keyFields.some(
      (keyField) =>
        input[keyField] &&
        recordKind.listByKey(db, orgId, input[keyField], keyField).length > 0,
    );

  function assertPlanCurrent(plan) {
    if (plan.stored ? editedIds.has(plan.stored.id) : isKeyTaken(plan.input))
      throw createRowError(
        "Someone saved this record while the file was being imported. Import the row again to update it.",
      );
    if (plan.stored) checkWrite?.(plan, noop);
  }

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

    /** Whether `plan` still holds. If not, it becomes a skipped row. Call inside `runStep`. */
    confirmPlan(plan) {
      try {
        assertPlanCurrent(plan);
        return true;
      } catch (error) {
        plan.problem = describeRowError(error, fields);
        plan.outcome = "skipped";
        return false;
      }
    },
  };
}
