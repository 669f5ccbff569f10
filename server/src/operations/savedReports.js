import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { dateRangeSchema } from "@townkeep/domain/schemas/reports.js";

import { findRecordId } from "../queries/recordIds.js";
import {
  deleteSavedReportRow,
  findSavedReport,
  insertSavedReport,
  updateSavedReport,
} from "../queries/savedReports.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";
import { recordAudit } from "./shared/recordAudit.js";

const recordType = "savedReport";

function assertValidRange(savedReport) {
  if (!savedReport.rollingRange) parseInput(dateRangeSchema, savedReport);
}

export function createSavedReport(context, actor, input) {
  const { db, clock } = context;

  function create(id) {
    assertValidRange(input);
    const now = clock.now();
    insertSavedReport(db, actor.orgId, {
      ...input,
      id,
      ownerId: actor.id,
      createdAt: now,
      updatedAt: now,
    });
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findSavedReport(db, actor.orgId, id),
  });
}

/** A patch that sets a date, and says nothing of `rollingRange`, clears the rolling range. */
export function patchSavedReport(context, actor, id, patch) {
  const { db } = context;
  const record = requireRecord(findSavedReport(db, actor.orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch: patch.from || patch.to ? { rollingRange: null, ...patch } : patch,
  });
  assertValidRange({ ...record, ...changes });
  updateSavedReport(db, actor.orgId, id, changes);
  return { ...findSavedReport(db, actor.orgId, id), superseded };
}

/** Repeating a deletion changes nothing. */
export function deleteSavedReport(context, actor, id) {
  const { db } = context;
  const knownId = findRecordId(db, id);
  if (knownId?.orgId !== actor.orgId || knownId.recordType !== recordType)
    throw new ApiError("not_found");

  const before = findSavedReport(db, actor.orgId, id);
  if (!before) return;
  deleteSavedReportRow(db, actor.orgId, id);
  recordAudit(context, actor, {
    recordType,
    recordId: id,
    action: "delete",
    before,
  });
}
