import { ApiError } from "./errors.js";

const OFFICE_ROLES = ["supervisor", "admin"];
const ADMIN_ROLES = ["admin"];

const ROLES_BY_PERMISSION = {
  reportFromField: ["field"],
  manageWorkOrders: OFFICE_ROLES,
  viewAllLaborCosts: OFFICE_ROLES,
  manageOutsideCosts: OFFICE_ROLES,
  triageIssues: OFFICE_ROLES,
  manageAssets: OFFICE_ROLES,
  manageEquipment: OFFICE_ROLES,
  manageFieldStaff: OFFICE_ROLES,
  manageTimesheets: OFFICE_ROLES,
  runReports: OFFICE_ROLES,
  importRecords: OFFICE_ROLES,
  administerStaff: ADMIN_ROLES,
  manageInvoices: ADMIN_ROLES,
  withdrawApprovals: ADMIN_ROLES,
  manageOrganization: ADMIN_ROLES,
};

export function hasPermission(member, permission) {
  return ROLES_BY_PERMISSION[permission].includes(member.role);
}

export function assertPermission(member, permission) {
  if (!hasPermission(member, permission)) throw new ApiError("forbidden");
}

/** Whether the role of `current` lacks a permission that the role of `previous` has. */
export function hasLostPermission(previous, current) {
  return Object.values(ROLES_BY_PERMISSION).some(
    (roles) => roles.includes(previous.role) && !roles.includes(current.role),
  );
}

export function isOfficeMember(member) {
  return OFFICE_ROLES.includes(member.role);
}

export function canReadWorkOrder(member, workOrder) {
  return isOfficeMember(member) || workOrder.assigneeIds.includes(member.id);
}

export function canLogTimeFor(member, workOrder, workerId) {
  return (
    isOfficeMember(member) ||
    workerId === member.id ||
    workOrder.assigneeIds.includes(workerId)
  );
}

/** Whether `member` may correct or delete `record`, a log entry or an equipment use. */
export function canCorrectWorkRecord(member, record) {
  return (
    isOfficeMember(member) ||
    record.createdBy === member.id ||
    record.memberId === member.id
  );
}

const STAFF_FIELD_NAMES = [
  "name",
  "phone",
  "email",
  "active",
  "employeeId",
  "jobTitle",
];
export const BENEFIT_FIELD_NAMES = ["fringePct", "overtimeFringePct"];

/** The fields of the staff record `target` that the role of `actor` may set. */
export function getEditableMemberFields(actor, target) {
  if (hasPermission(actor, "administerStaff")) {
    return [...STAFF_FIELD_NAMES, "role", "hourlyRate", ...BENEFIT_FIELD_NAMES];
  }
  if (hasPermission(actor, "manageFieldStaff")) {
    return target.role === "field" ? STAFF_FIELD_NAMES : ["name", "phone"];
  }
  return actor.id === target.id ? ["name", "phone"] : [];
}

/** Whoever may deactivate a member may also end their sessions. */
export function canSignOutMember(actor, target) {
  return (
    actor.id === target.id ||
    getEditableMemberFields(actor, target).includes("active")
  );
}
