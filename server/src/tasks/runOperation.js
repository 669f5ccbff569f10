/** Runs an operation that can be large: on the request thread, or in a worker when `isLarge`. */
import { runBulkTransaction } from "../db/bulkTransaction.js";
import { patchMember } from "../operations/accounts/members.js";
import { patchOrganization } from "../operations/accounts/organizations.js";
import { patchAssetClass } from "../operations/assets/assetClasses.js";
import { bulkEditAssets } from "../operations/assets/assets.js";
import { patchEquipment } from "../operations/equipment.js";
import { requireBackingSheet } from "../operations/invoices/backingSheets.js";
import { billLateWork } from "../operations/invoices/invoiceOrders.js";
import {
  applyInvoiceAction,
  createInvoice,
  patchInvoice,
} from "../operations/invoices/invoices.js";
import {
  estimateOrderCount,
  queuePendingOrders,
  runScheduleNow,
} from "../operations/planning/scheduleRuns.js";
import {
  createSchedule,
  endSchedule,
  patchSchedule,
  previewSchedulePatch,
} from "../operations/planning/schedules.js";
import { patchWorkType } from "../operations/planning/workTypes.js";
import {
  createMaterialMatch,
  deleteMaterialMatch,
} from "../operations/stock/matches.js";
import { approvePeriod } from "../operations/timesheets/timesheetApprovals.js";
import { patchWorkOrders } from "../operations/workOrders/workOrderBatches.js";
import { listIssuePage } from "../presenters/issues.js";
import {
  presentScheduleDetail,
  presentSchedules,
} from "../presenters/schedules.js";
import { listWorkOrderPage } from "../presenters/workOrderPage.js";
import { getNextNumbers } from "../queries/nextNumbers.js";
import { getWorkOrderTotals } from "../queries/workOrders/workOrderTotals.js";

// Up to these sizes, an operation takes about 0.1 s, which is less than starting a worker.
/** For records whose change also rewrites a ledger or the search index. */
export const MAX_INLINE_RECORDS = 50;
/** For rows that are only copied or updated. */
export const MAX_INLINE_ROWS = 1000;
/** For rows that cost about one index lookup each, such as the orders of a schedule's round. */
export const MAX_INLINE_LOOKUPS = 5000;

/** Whether a change that any of the organization's orders may have to follow, such as a new name, is large. */
export function hasManyOrders(db, orgId) {
  return getWorkOrderTotals(db, orgId, {}).count > MAX_INLINE_LOOKUPS;
}

/** Whether a read of all the organization's reports is large. */
export function hasManyIssues(db, orgId) {
  return getNextNumbers(db, orgId).nextIssueNo > MAX_INLINE_LOOKUPS;
}

/** Whether a save or a run of `schedule` is large. */
export function plansManyOrders(context, schedule) {
  return estimateOrderCount(context, schedule) > MAX_INLINE_LOOKUPS;
}

// A function cannot cross threads, so a worker finds it here by its name.
const OPERATIONS = {
  applyInvoiceAction,
  approvePeriod,
  billLateWork,
  bulkEditAssets,
  createInvoice,
  createMaterialMatch,
  createSchedule,
  deleteMaterialMatch,
  endSchedule,
  listIssuePage,
  listWorkOrderPage,
  patchAssetClass,
  patchEquipment,
  patchInvoice,
  patchMember,
  patchOrganization,
  patchSchedule,
  patchWorkOrders,
  patchWorkType,
  presentScheduleDetail,
  presentSchedules,
  previewSchedulePatch,
  queuePendingOrders,
  requireBackingSheet,
  runScheduleNow,
};

export default function runOperation(db, input, { runWithWriteLock }) {
  const { name, args, isWrite, mailer, settings } = input;
  const runAt = (now) =>
    OPERATIONS[name](
      { db, clock: { now: () => now }, mailer, settings },
      ...args,
    );
  return isWrite
    ? runWithWriteLock(({ now }) => runBulkTransaction(db, () => runAt(now)))
    : db.transaction(runAt)(input.now);
}

function buildTaskInput({ clock, mailer, settings }, operation, args) {
  return {
    name: operation.name,
    args,
    now: clock.now(),
    // Operations only queue mail, so they need to know no more than that there is a mailer.
    mailer: mailer && {},
    settings: { publicUrl: settings.publicUrl },
  };
}

/** Resolves to `operation(context, ...args)`, which must not write. */
export async function runSizedRead(context, { operation, args, isLarge }) {
  if (!isLarge) return operation(context, ...args);
  const input = buildTaskInput(context, operation, args);
  return context.taskRunner.runTask(import.meta.url, input);
}

/** Runs `operation(context, ...args)` in one transaction, and resolves to its result after the commit. */
export function runSizedWrite(context, { operation, args, isLarge }) {
  const { runTransaction, taskRunner, withWriteLock } = context;
  if (!isLarge) return runTransaction(() => operation(context, ...args));
  const input = { ...buildTaskInput(context, operation, args), isWrite: true };
  return taskRunner.runTask(import.meta.url, input, { withWriteLock });
}
