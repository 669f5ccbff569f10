/** Shapes work orders for the member who asked, leaving out what their role may not see. */
import { toAmount, toCents } from "@townkeep/domain/money.js";
import { hasPermission, isOfficeMember } from "@townkeep/domain/permissions.js";
import omit from "lodash/omit.js";

import { findAsset } from "../queries/assets/assets.js";
import {
  findFailureReportId,
  listAllChecklistItems,
} from "../queries/workOrders/checklistItems.js";
import { listAllComments } from "../queries/comments.js";
import { listOrderConditionRatings } from "../queries/assets/conditionRatings.js";
import { listAllEquipmentUses } from "../queries/workLog/equipmentUses.js";
import { sumHiddenCosts } from "../queries/costs/hiddenCosts.js";
import { listAllLinkedIssues } from "../queries/issues/issues.js";
import { listAllLogEntries } from "../queries/workLog/logEntries.js";
import { getAssigneesById, findMember } from "../queries/accounts/members.js";
import { getEquipmentLabels, getMemberLabels } from "../queries/namesakes.js";
import { listAllOutsideCosts } from "../queries/costs/outsideCosts.js";
import { listOrderOverlaps } from "../queries/workLog/overlaps.js";
import { listAllStatusChanges } from "../queries/workOrders/statusChanges.js";
import { presentWorkOrderAudit } from "./auditLog.js";
import { presentComment } from "./comments.js";
import { presentImportedWork } from "./importedWork.js";
import { presentIssue } from "./issues.js";
import { presentOutsideCost } from "./outsideCosts.js";
import { listRelatedIssues } from "./relatedWork.js";

export function presentLogEntry(viewer, entry) {
  const canSeeLaborCost =
    hasPermission(viewer, "viewAllLaborCosts") || entry.memberId === viewer.id;
  return canSeeLaborCost ? entry : omit(entry, ["hourlyRate", "laborCost"]);
}

function subtractCents(amount, cents) {
  return toAmount(toCents(amount) - cents);
}

function getVisibleLabels(db, viewer) {
  return getMemberLabels(db, viewer.orgId, {
    showsContacts: isOfficeMember(viewer),
  });
}

/** Adds `assignees` in place. `labels` are from getMemberLabels. */
export function addAssignees(db, orgId, workOrders, labels) {
  const assigneesById = getAssigneesById(
    db,
    orgId,
    workOrders.flatMap((workOrder) => workOrder.assigneeIds),
  );
  for (const assignee of assigneesById.values())
    assignee.label = labels.get(assignee.id);
  for (const workOrder of workOrders)
    workOrder.assignees = workOrder.assigneeIds.map((id) =>
      assigneesById.get(id),
    );
}

function subtractHiddenCosts(db, viewer, workOrders) {
  const hiddenCostsByOrder = sumHiddenCosts(
    db,
    viewer,
    workOrders.map((workOrder) => workOrder.seq),
  );

  for (const workOrder of workOrders) {
    if (hiddenCostsByOrder.has(workOrder.seq)) {
      const { totalCents, unbilledCents, hasLabor, hasOutsideCosts } =
        hiddenCostsByOrder.get(workOrder.seq);
      workOrder.costTotal = subtractCents(workOrder.costTotal, totalCents);
      workOrder.unbilledCost = subtractCents(
        workOrder.unbilledCost,
        unbilledCents,
      );
      if (hasLabor) workOrder.costExcludesOthersLabor = true;
      if (hasOutsideCosts) workOrder.costExcludesOutsideCosts = true;
    }
  }
}

/** Adds `assignees`, and removes what a field worker may not see from the totals, in place. */
export function presentWorkOrders(db, viewer, workOrders) {
  addAssignees(db, viewer.orgId, workOrders, getVisibleLabels(db, viewer));
  subtractHiddenCosts(db, viewer, workOrders);
  return workOrders;
}

export function presentWorkOrderDetail(db, viewer, workOrder) {
  const { orgId, id, assetId, createdBy } = workOrder;
  const memberLabels = getVisibleLabels(db, viewer);
  const equipmentLabels = getEquipmentLabels(db, orgId);
  addAssignees(db, orgId, [workOrder], memberLabels);
  subtractHiddenCosts(db, viewer, [workOrder]);
  return {
    ...workOrder,
    createdByName: findMember(db, orgId, createdBy).name,
    asset: assetId ? findAsset(db, orgId, assetId) : null,
    checklist: listAllChecklistItems(db, orgId, id),
    failureReportId: isOfficeMember(viewer)
      ? findFailureReportId(db, orgId, id)
      : undefined,
    conditionRatings: listOrderConditionRatings(db, orgId, id),
    statusChanges: listAllStatusChanges(db, orgId, id),
    logEntries: listAllLogEntries(db, orgId, id).map((entry) => ({
      ...presentLogEntry(viewer, entry),
      memberLabel: memberLabels.get(entry.memberId),
    })),
    equipmentUses: listAllEquipmentUses(db, orgId, id).map((use) => ({
      ...use,
      equipmentLabel: equipmentLabels.get(use.equipmentId),
    })),
    outsideCosts: hasPermission(viewer, "manageOutsideCosts")
      ? listAllOutsideCosts(db, orgId, id).map((cost) =>
          presentOutsideCost(db, orgId, cost),
        )
      : [],
    importedWork: workOrder.imported
      ? presentImportedWork(db, viewer, id)
      : undefined,
    comments: listAllComments(db, orgId, { workOrderId: id }).map((comment) =>
      presentComment(db, orgId, comment),
    ),
    issues: listAllLinkedIssues(db, orgId, id).map((issue) =>
      presentIssue(viewer, issue),
    ),
    nearbyIssues:
      workOrder.needsReview && isOfficeMember(viewer)
        ? listRelatedIssues(db, orgId, workOrder, workOrder.category)
        : undefined,
    overlaps: isOfficeMember(viewer)
      ? listOrderOverlaps(db, orgId, id)
      : undefined,
    audit: isOfficeMember(viewer)
      ? presentWorkOrderAudit(db, orgId, id)
      : undefined,
  };
}
