import { addDays } from "@townkeep/domain/calendar.js";
import { isOfficeMember } from "@townkeep/domain/permissions.js";
import {
  sumByDate,
  sumFigures,
} from "@townkeep/domain/timesheets/hourLines.js";
import {
  findRangeAt,
  getPayPeriodAt,
} from "@townkeep/domain/timesheets/payPeriods.js";
import mapValues from "lodash/mapValues.js";

import { findOrganization } from "../queries/accounts/organizations.js";
import { listAllApprovals } from "../queries/timesheets/approvals.js";
import {
  isAssignedTo,
  listHourRecords,
} from "../queries/timesheets/loggedHours.js";
import { getPeriodLines } from "../queries/timesheets/periodLines.js";
import { findPeriodLock } from "../queries/timesheets/periodLocks.js";

/**
 * `{ logEntries, otherHours }`, each with `isApproved`. A worker who was taken off an order still
 * sees their hours on it, but not its current title.
 */
export function presentHourRecords(db, viewer, { memberId, ...range }) {
  const { orgId } = viewer;
  const hidesTitle = ({ workOrderId }) =>
    workOrderId &&
    !isOfficeMember(viewer) &&
    !isAssignedTo(db, viewer.id, workOrderId);
  return mapValues(
    listHourRecords(db, findOrganization(db, orgId), range, memberId),
    (records) =>
      records.map((record) => ({
        ...record,
        ...(hidesTitle(record) && { workOrderTitle: "" }),
        isApproved: Boolean(findPeriodLock(db, orgId, record).hoursApprovedAt),
      })),
  );
}

/** The member's records in the pay period of `date` and both its neighbors, which a device keeps. */
export function presentOwnHours(db, member, date) {
  const organization = findOrganization(db, member.orgId);
  const approvals = listAllApprovals(db, member.orgId);
  const memberId = member.id;

  function presentPeriodAt(day) {
    const range = getPayPeriodAt(day, organization, approvals);
    const { dayLines, adjustmentLines } = getPeriodLines(db, organization, {
      range,
      memberId,
      approvals,
      loggedLines: [],
    });
    const approved = Boolean(findRangeAt(approvals, day));
    return {
      ...range,
      approved,
      approvedFigures: approved ? sumFigures(dayLines) : null,
      adjustments: sumByDate(adjustmentLines),
    };
  }

  const current = presentPeriodAt(date);
  const previous = presentPeriodAt(addDays(current.from, -1));
  const next = presentPeriodAt(addDays(current.to, 1));
  return {
    memberId,
    periods: [previous, current, next],
    ...presentHourRecords(db, member, {
      memberId,
      from: previous.from,
      to: next.to,
    }),
  };
}
