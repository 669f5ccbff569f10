/** The one report that an order's failed checklist items put in the inbox. */
import {
  describeFailures,
  FAILURE_REPORT_CATEGORY,
  listFailedItems,
} from "@townkeep/domain/checklists.js";
import { isUnfinished } from "@townkeep/domain/lifecycle.js";
import difference from "lodash/difference.js";
import isEqual from "lodash/isEqual.js";
import min from "lodash/min.js";
import pick from "lodash/pick.js";
import union from "lodash/union.js";

import {
  findFailureReportId,
  listAllChecklistItems,
  listChecklistPhotoKeys,
} from "../../queries/workOrders/checklistItems.js";
import { findIssue, updateIssue } from "../../queries/issues/issues.js";
import { insertMediaLink } from "../../queries/media.js";
import { findWorkOrder } from "../../queries/workOrders/workOrders.js";
import { createIssue } from "./issues.js";
import {
  listResponsibleMemberIds,
  notifyAboutOrder,
} from "../notifications.js";
import { recordAudit } from "../shared/recordAudit.js";
import { setTriageState } from "./triage.js";

const WITHDRAWAL_REASON =
  "The inspection was corrected, and nothing fails now.";

function createReport(context, actor, workOrder, failedItems) {
  return createIssue(context, actor, {
    ...pick(workOrder, ["lat", "lng", "address", "assetId"]),
    inspectionOrderId: workOrder.id,
    category: FAILURE_REPORT_CATEGORY,
    channel: "crew",
    text: describeFailures(failedItems),
    photoKeys: [],
    photoUrls: [],
    submittedAt: min(failedItems.map(({ doneAt }) => doneAt)),
  }).record;
}

/** The report keeps its own photos, and the office's wording unless `hasNewText`. */
function updateContents(context, actor, report, { failedItems, hasNewText }) {
  const { db, clock } = context;
  const { orgId, id, inspectionOrderId } = report;
  const before = pick(report, ["text", "photoKeys"]);
  const after = {
    text: hasNewText ? describeFailures(failedItems) : report.text,
    photoKeys: union(
      failedItems.flatMap(({ photoKeys }) => photoKeys),
      difference(
        report.photoKeys,
        listChecklistPhotoKeys(db, inspectionOrderId, report.photoKeys),
      ),
    ),
  };
  if (isEqual(before, after)) return;

  for (const key of after.photoKeys) insertMediaLink(db, key, id);
  updateIssue(db, orgId, id, { ...after, updatedAt: clock.now() });
  recordAudit(context, actor, {
    recordType: "issue",
    recordId: id,
    action: "update",
    before,
    after,
  });
}

/** The office decided on `report` before this failure, so the repair's people or the inbox must get it. */
function announceNewFailure(context, actor, report, failedItems) {
  const repairOrder = findWorkOrder(
    context.db,
    report.orgId,
    report.workOrderId,
  );
  if (!repairOrder || !isUnfinished(repairOrder)) {
    setTriageState(context, actor, report, { state: "new" });
    return;
  }
  notifyAboutOrder(
    context,
    repairOrder,
    [
      ...repairOrder.assigneeIds,
      ...listResponsibleMemberIds(context, repairOrder),
    ],
    {
      kind: "failure_added",
      actorId: actor.id,
      note: describeFailures(failedItems),
    },
  );
}

/** Call after `workOrder` is completed, and after any change to an item that fails or failed. */
export function syncFailureReport(
  context,
  actor,
  workOrder,
  { hasNewFailure = false, hasNewText = false } = {},
) {
  const { db } = context;
  const { orgId, id, status, failedCount } = workOrder;
  const reportId = findFailureReportId(db, orgId, id);
  // An order that was cancelled while its failure waited in an outbox will never be completed.
  const needsReport =
    status === "cancelled"
      ? hasNewFailure
      : status === "completed" && failedCount > 0;
  if (!reportId && !needsReport) return;

  const failedItems = listFailedItems(listAllChecklistItems(db, orgId, id));
  const report = reportId
    ? findIssue(db, orgId, reportId)
    : createReport(context, actor, workOrder, failedItems);
  if (failedCount > 0) {
    updateContents(context, actor, report, { failedItems, hasNewText });
    if (hasNewFailure && report.state !== "new")
      announceNewFailure(context, actor, report, failedItems);
  } else if (report.state === "new") {
    setTriageState(context, actor, report, {
      state: "rejected",
      rejectReason: WITHDRAWAL_REASON,
    });
  }
}
