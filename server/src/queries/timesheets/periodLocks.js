import { findOrganization } from "../accounts/organizations.js";
import { findApprovalIn, findFirstApprovedAt } from "./approvals.js";
import { getEntryDate } from "./loggedHours.js";

/** The `approval` and `hoursApprovedAt` that findWorkRefusal reads. Only a person's time has them. */
export function findPeriodLock(db, orgId, record) {
  if (!record.memberId) return {};
  const date =
    record.date ?? getEntryDate(db, findOrganization(db, orgId), record);
  const approval = findApprovalIn(db, orgId, { from: date, to: date });
  return {
    approval,
    hoursApprovedAt: approval && findFirstApprovedAt(db, orgId, record.id),
  };
}
