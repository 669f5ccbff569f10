/**
 * Whether a work record (a log entry, an equipment use, an outside cost or other hours) may be
 * written. Work counts by when it began, because a worker with no signal or a running timer cannot
 * know what the office did since.
 */
import { ApiError } from "./errors.js";
import { canReadWorkOrder, isOfficeMember } from "./permissions.js";
import { formatPeriod } from "./timesheets/payPeriods.js";
import { addMilliseconds, DAY_MS } from "./timeSpans.js";

export const LATE_WORK_DAYS = 30;

const EARLIEST_START = new Date(0).toISOString();

// A correction of any other field is not checked against the cutoffs again.
const CUTOFF_FIELD_NAMES = ["workOrderId", "equipmentId", "start", "end"];

// The fields of a log entry or other hours that a timesheet shows.
const PAYROLL_FIELD_NAMES = [
  "memberId",
  "workOrderId",
  "start",
  "end",
  "overtime",
  "code",
  "date",
  "hours",
];

/** `record.unbilled` marks work that reached `workOrder` after it was invoiced. */
export function isBilled(record, workOrder) {
  return Boolean(workOrder.invoiceId) && !record.unbilled;
}

// A cutoff is an event after which no new work may begin. One without a time `at` admits no work.
function listOrderCutoffs(member, { workOrder, unassignedAt }) {
  if (!workOrder) return [];
  return [
    !canReadWorkOrder(member, workOrder) && {
      code: "not_found",
      at: unassignedAt,
      description: "You were taken off this work order",
    },
    workOrder.invoiceId && {
      code: "invoiced",
      at: workOrder.invoicedAt,
      description: "This work order was invoiced",
    },
    workOrder.status === "cancelled" && {
      code: "bad_transition",
      at: workOrder.finishedAt,
      description: "This work order was cancelled",
    },
  ].filter(Boolean);
}

function listEquipmentCutoffs({ equipment }) {
  if (equipment?.status !== "out_of_service") return [];
  const { name, outOfServiceAt, createdAt } = equipment;
  // An item that was created out of service has never been available.
  const at = outOfServiceAt === createdAt ? null : outOfServiceAt;
  return [
    { code: "out_of_service", at, description: `${name} went out of service` },
  ];
}

function findCutoffRefusal({ member, now, after }) {
  const cutoffs = [
    ...listOrderCutoffs(member, after),
    ...listEquipmentCutoffs(after),
  ];
  for (const { code, at, description } of cutoffs) {
    if (!at || after.record.start >= at) {
      const message = `${description} before this work began.`;
      return Object.assign(new ApiError(code, { message }), { cutoffAt: at });
    }
    const deadline = addMilliseconds(at, LATE_WORK_DAYS * DAY_MS);
    if (now > deadline && !isOfficeMember(member)) {
      return new ApiError(code, {
        message: `${description} more than ${LATE_WORK_DAYS} days ago. Ask the office to log this work.`,
      });
    }
  }
  return null;
}

function isLockedByInvoice({ before, isRepricing }) {
  if (!before?.workOrder || !isBilled(before.record, before.workOrder))
    return false;
  return !(isRepricing && before.workOrder.invoiceStatus === "draft");
}

function changesAnyField({ before, after }, fieldNames) {
  return fieldNames.some(
    (fieldName) => before.record[fieldName] !== after.record[fieldName],
  );
}

// New hours are never locked, nor are late ones that no approval has included yet.
function findLockingApproval(write) {
  const { member, before, after, editedAt } = write;
  if (!before || isOfficeMember(member)) return null;
  if (!before.hoursApprovedAt)
    return after?.approval?.id === before.approval?.id ? null : after?.approval;
  // `editedAt` is the client's claim, so it admits notes, materials and photos, but never hours.
  const changesHours = !after || changesAnyField(write, PAYROLL_FIELD_NAMES);
  return changesHours || editedAt >= before.hoursApprovedAt
    ? before.approval
    : null;
}

function isSubjectToCutoffs({ before, after }) {
  // An outside cost has no start: its bill is dated after the work, however long after.
  if (after && "vendor" in after.record) return false;
  if (!before || !after) return Boolean(after);
  return changesAnyField({ before, after }, CUTOFF_FIELD_NAMES);
}

/**
 * The ApiError that forbids `write`, or null. If an earlier start would be accepted, the error has
 * `cutoffAt`. `write` has:
 * - `member`, its author, and `now`;
 * - `before`, absent for a new record: `{ record, workOrder }` as stored;
 * - `after`, absent for a deletion: `{ record, workOrder }`, with the `equipment` of a use, and
 *   `unassignedAt` if `member` was taken off that order;
 * - in both, for a person's hours: the `approval` of their pay period, and `hoursApprovedAt`, when
 *   an approval first included the record. That is compared with `editedAt`, the time of the edit;
 * - `isRepricing`, if it only gives a rate to work that has none. That reads the `invoiceStatus`
 *   of `before.workOrder`.
 */
export function findWorkRefusal(write) {
  if (isLockedByInvoice(write)) {
    return new ApiError("invoiced", {
      message: "This work is on an invoice, so it cannot be changed.",
    });
  }
  const approval = findLockingApproval(write);
  if (approval) {
    return new ApiError("period_locked", {
      message: `The office has approved ${formatPeriod(approval)} for payroll, so only they can change its hours.`,
    });
  }
  return isSubjectToCutoffs(write) ? findCutoffRefusal(write) : null;
}

/** Whether `workOrder` accepts new work that `member` began at `start`. */
export function acceptsWork(workOrder, { member, start, now }) {
  return !findWorkRefusal({
    member,
    now,
    after: { record: { start }, workOrder },
  });
}

/** Whether `target`, a `{ workOrder }` or an `{ equipment }`, accepts work that `member` began early enough. */
export function acceptsEarlierWork(target, { member, now }) {
  return !findWorkRefusal({
    member,
    now,
    after: { ...target, record: { start: EARLIEST_START } },
  });
}
