import { requireRecord } from "@townkeep/domain/errors.js";
import { listOrderFields } from "@townkeep/domain/orderFields.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { dateRangeSchema } from "@townkeep/domain/schemas/reports.js";

import {
  deleteSavedReportRow,
  findSavedReport,
  hasFilterRecord,
  insertSavedReport,
  updateSavedReport,
} from "../../queries/reports/savedReports.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

const recordType = "savedReport";

function assertValidRange(savedReport) {
  if (!savedReport.rollingRange) parseInput(dateRangeSchema, savedReport);
}

function assertFilterRecordsExist(db, orgId, filters) {
  const fields = listOrderFields(
    ({ kind }, name) => kind === "record" && filters[name],
  );
  for (const field of fields)
    requireRecord(hasFilterRecord(db, orgId, field, filters[field.name]));
}

export function createSavedReport(context, actor, input) {
  const { db, clock } = context;

  function create(id) {
    assertValidRange(input);
    assertFilterRecordsExist(db, actor.orgId, input);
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
  assertFilterRecordsExist(db, actor.orgId, changes);
  updateSavedReport(db, { ...record, ...changes });
  return { ...findSavedReport(db, actor.orgId, id), superseded };
}

export function deleteSavedReport(context, actor, id) {
  const { db } = context;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findSavedReport(db, actor.orgId, id),
    remove: () => deleteSavedReportRow(db, actor.orgId, id),
  });
}
