import { requireRecord } from "@townkeep/domain/errors.js";
import { toCents } from "@townkeep/domain/money.js";
import isEmpty from "lodash/isEmpty.js";
import omit from "lodash/omit.js";

import {
  deleteOutsideCostRow,
  findOutsideCost,
  insertOutsideCost,
  updateOutsideCost,
} from "../../queries/costs/outsideCosts.js";
import { linkOwnMedia } from "../media.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { recordAudit } from "../shared/recordAudit.js";
import { guardWorkWrite } from "../workLog/workGuard.js";
import {
  addToOrderCost,
  deleteWorkRecord,
  finishCorrection,
} from "../workLog/workRecords.js";

const recordType = "outsideCost";

export function createOutsideCost(context, actor, input) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    const { workOrderId, mediaKeys } = input;
    const { unbilled } = guardWorkWrite(context, actor, { after: input });
    const now = clock.now();
    linkOwnMedia(context, actor, { id, mediaKeys: [] }, mediaKeys);
    insertOutsideCost(db, orgId, {
      ...omit(input, "amount"),
      amountCents: toCents(input.amount),
      id,
      unbilled,
      createdBy: actor.id,
      createdAt: now,
      updatedAt: now,
    });
    recordAudit(context, actor, {
      recordType,
      recordId: id,
      workOrderId,
      action: "create",
      after: omit(input, ["id", "workOrderId"]),
    });
    addToOrderCost(context, actor, { workOrderId, unbilled });
  }

  return createOnce(context, actor, {
    recordType,
    id: input.id,
    create,
    find: (id) => findOutsideCost(db, orgId, id),
  });
}

export function patchOutsideCost(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const before = requireRecord(findOutsideCost(db, orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record: before,
    patch,
    workOrderId: before.workOrderId,
  });

  if (!isEmpty(changes)) {
    const after = { ...before, ...changes };
    const { unbilled } = guardWorkWrite(context, actor, { before, after });
    linkOwnMedia(context, actor, before, after.mediaKeys);
    updateOutsideCost(db, orgId, id, {
      ...omit(changes, "amount"),
      amountCents: toCents(after.amount),
      unbilled,
    });
    finishCorrection(context, actor, recordType, before, after);
  }
  return { ...findOutsideCost(db, orgId, id), superseded };
}

export function deleteOutsideCost(context, actor, id) {
  deleteWorkRecord(context, actor, {
    recordType,
    id,
    findRow: findOutsideCost,
    deleteRow: deleteOutsideCostRow,
  });
}
