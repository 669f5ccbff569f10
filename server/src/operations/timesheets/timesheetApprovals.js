import { ApiError } from "@townkeep/domain/errors.js";
import {
  buildLines,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import { formatPeriod } from "@townkeep/domain/timesheets/payPeriods.js";
import map from "lodash/map.js";

import { findOrganization } from "../../queries/accounts/organizations.js";
import {
  deleteApprovalRows,
  deleteChangesExcept,
  findApproval,
  findApprovalIn,
  findLatestApproval,
  insertApproval,
  listAllApprovals,
} from "../../queries/timesheets/approvals.js";
import { listHourRecords } from "../../queries/timesheets/loggedHours.js";
import {
  getLinesVersion,
  getPeriodLines,
  listPendingAdjustments,
} from "../../queries/timesheets/periodLines.js";
import { createOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { recordAudit } from "../shared/recordAudit.js";

const recordType = "timesheetApproval";

function assertUnapproved(db, orgId, range) {
  const approval = findApprovalIn(db, orgId, range);
  if (!approval) return;
  throw new ApiError("period_locked", {
    message: `${approval.approvedByName} has already approved ${formatPeriod(approval)}. Periods cannot overlap.`,
  });
}

function listLinesToApprove(db, organization, range, version) {
  const lines = getPeriodLines(db, organization, {
    range,
    approvals: listAllApprovals(db, organization.id),
    loggedLines: buildLines(listHourRecords(db, organization, range)),
  });
  if (version && version !== getLinesVersion(lines)) {
    throw new ApiError("stale", {
      message:
        "Hours in this period changed after you opened it. Check the new figures, then approve.",
    });
  }
  return [...lines.dayLines, ...lines.adjustmentLines];
}

function deleteSettledChanges(db, organization) {
  const approvals = listAllApprovals(db, organization.id);
  const pendingLines = listPendingAdjustments(db, organization, approvals);
  deleteChangesExcept(db, organization.id, map(pendingLines, "recordId"));
}

/** Freezes the period's hours, with the adjustments that it shows. */
export function approvePeriod(
  context,
  actor,
  { id: requestedId, version, ...range },
) {
  const { db, clock } = context;
  const { orgId } = actor;

  function create(id) {
    assertUnapproved(db, orgId, range);
    const organization = findOrganization(db, orgId);
    const lines = listLinesToApprove(db, organization, range, version);
    insertApproval(
      db,
      orgId,
      { ...range, id, approvedBy: actor.id, approvedAt: clock.now() },
      lines,
    );
    deleteSettledChanges(db, organization);
    recordAudit(context, actor, {
      recordType,
      recordId: id,
      action: "create",
      after: { ...range, ...sumFigures(lines) },
    });
  }

  return createOnce(context, actor, {
    recordType,
    id: requestedId,
    create,
    find: (id) => findApproval(db, orgId, id),
  });
}

/** Only the latest approval can go, because a later one may hold adjustments to an earlier one. */
export function withdrawApproval(context, actor, id) {
  const { db } = context;
  const { orgId } = actor;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findApproval(db, orgId, id),
    remove() {
      const latest = findLatestApproval(db, orgId);
      if (latest.id !== id) {
        throw new ApiError("period_locked", {
          message: `Only the latest approval can be withdrawn, which is ${formatPeriod(latest)}.`,
        });
      }
      deleteApprovalRows(db, orgId, id);
    },
  });
}
