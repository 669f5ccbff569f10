/** Decisions on reports. Each result carries `nextIssueId`, the report to open next, or null. */
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { suggestWorkOrderFields } from "@townkeep/domain/issueConversion.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createWorkOrderSchema } from "@townkeep/domain/schemas/workOrders.js";
import {
  canLinkIssue,
  wasReportedAfterFinish,
} from "@townkeep/domain/triage.js";
import { suggestWorkType } from "@townkeep/domain/workTypes.js";
import min from "lodash/min.js";

import {
  findConvertedOrderId,
  findIssue,
  findNextNewIssueId,
  updateIssue,
} from "../../queries/issues/issues.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { listAllWorkTypes } from "../../queries/planning/workTypes.js";
import { publishIssueProgress } from "./issueProgress.js";
import {
  applyWorkTypeDefaults,
  refreshReportedAt,
} from "../planning/orderTypes.js";
import { recordAudit } from "../shared/recordAudit.js";
import { requireWorkOrder } from "../workOrders/workOrderAccess.js";
import { createWorkOrder } from "../workOrders/workOrders.js";

export function setTriageState(
  context,
  actor,
  issue,
  { state, workOrderId = null, rejectReason = null },
) {
  const { db, clock } = context;
  const { orgId, id } = issue;
  const after = { state, workOrderId, rejectReason };
  const now = clock.now();
  const isDecided = state !== "new";
  updateIssue(db, orgId, id, {
    ...after,
    decidedBy: isDecided ? actor.id : null,
    decidedAt: isDecided ? now : null,
    updatedAt: now,
  });
  recordAudit(context, actor, {
    recordType: "issue",
    recordId: id,
    action: "update",
    before: {
      state: issue.state,
      workOrderId: issue.workOrderId,
      rejectReason: issue.rejectReason,
    },
    after,
  });
  for (const orderId of [issue.workOrderId, workOrderId].filter(Boolean))
    refreshReportedAt(context, orgId, orderId);
  publishIssueProgress(
    context,
    findIssue(db, orgId, id),
    findWorkOrder(db, orgId, workOrderId),
  );
}

function requireNewIssue({ db }, actor, id) {
  const issue = requireRecord(findIssue(db, actor.orgId, id));
  if (issue.state !== "new") throw new ApiError("already_triaged");
  return issue;
}

function decideIssues(context, actor, ids, decision) {
  for (const id of new Set(ids))
    setTriageState(
      context,
      actor,
      requireNewIssue(context, actor, id),
      decision,
    );
}

function findDecidedIssue({ db }, actor, id) {
  const issue = findIssue(db, actor.orgId, id);
  return { ...issue, nextIssueId: findNextNewIssueId(db, actor.orgId, issue) };
}

/** `fields`, with what they omit taken from the report and its chosen or suggested type. */
function buildConversionInput(context, issue, fields) {
  const workTypes = listAllWorkTypes(context.db, issue.orgId).filter(
    ({ category }) => !fields.category || category === fields.category,
  );
  return parseInput(
    createWorkOrderSchema,
    applyWorkTypeDefaults(context, issue.orgId, {
      ...suggestWorkOrderFields(issue),
      workTypeId: suggestWorkType(issue, workTypes)?.id,
      ...fields,
    }),
  );
}

export function convertIssue(context, actor, id, { otherIssueIds, ...fields }) {
  const issue = requireRecord(findIssue(context.db, actor.orgId, id));
  const isReplay =
    issue.state === "converted" && issue.workOrderId === fields.id;
  if (!isReplay) requireNewIssue(context, actor, id);

  // A colleague may have decided on some of them while the form was being filled in.
  const duplicates = otherIssueIds
    .map((otherId) =>
      requireRecord(findIssue(context.db, actor.orgId, otherId)),
    )
    .filter((other) => other.state === "new" && other.id !== id);
  const { record, created } = createWorkOrder(context, actor, {
    ...buildConversionInput(context, issue, fields),
    sourceIssueId: id,
    reportedAt: min([issue, ...duplicates].map((report) => report.submittedAt)),
  });
  if (!isReplay) {
    if (!created) throw new ApiError("taken");
    decideIssues(context, actor, [id], {
      state: "converted",
      workOrderId: record.id,
    });
    const duplicateIds = duplicates.map((duplicate) => duplicate.id);
    decideIssues(context, actor, duplicateIds, {
      state: "duplicate",
      workOrderId: record.id,
    });
  }
  return {
    record: {
      ...record,
      nextIssueId: findNextNewIssueId(context.db, actor.orgId, issue),
    },
    created,
  };
}

export function markIssueDuplicate(
  context,
  actor,
  id,
  { workOrderId, otherIssueIds, refuseEarlierFinish },
) {
  const workOrder = requireWorkOrder(context, actor, workOrderId);
  const { status, number, finishedAt } = workOrder;
  if (status === "cancelled") {
    throw new ApiError("bad_transition", {
      message: `Work order #${number} is cancelled, so it takes no reports. Choose another.`,
    });
  }
  for (const issueId of new Set([id, ...otherIssueIds])) {
    const issue = requireRecord(findIssue(context.db, actor.orgId, issueId));
    if (!canLinkIssue(issue)) throw new ApiError("already_triaged");
    if (refuseEarlierFinish && wasReportedAfterFinish(issue, workOrder)) {
      throw new ApiError("bad_transition", {
        message: `Work order #${number} was finished before report #${issue.number} arrived.`,
        details: { finishedAt },
      });
    }
    setTriageState(context, actor, issue, { state: "duplicate", workOrderId });
  }
  return findDecidedIssue(context, actor, id);
}

export function rejectIssue(context, actor, id, { reason, otherIssueIds }) {
  decideIssues(context, actor, [id, ...otherIssueIds], {
    state: "rejected",
    rejectReason: reason,
  });
  return findDecidedIssue(context, actor, id);
}

function undoDecision(context, actor, id) {
  const issue = requireRecord(findIssue(context.db, actor.orgId, id));
  if (issue.state === "converted") {
    throw new ApiError("already_triaged", {
      message: "A converted report cannot be returned to the inbox.",
    });
  }
  if (issue.state === "new") return;

  // A report is converted only once, so one that was linked elsewhere returns to its own order.
  const workOrderId = findConvertedOrderId(context.db, actor.orgId, id);
  setTriageState(context, actor, issue, {
    state: workOrderId ? "converted" : "new",
    workOrderId,
  });
}

export function restoreIssue(context, actor, id, { otherIssueIds }) {
  for (const issueId of [id, ...otherIssueIds])
    undoDecision(context, actor, issueId);
  return findDecidedIssue(context, actor, id);
}
