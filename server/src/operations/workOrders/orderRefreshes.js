/**
 * Brings orders in step with a change that can reach any number of them, such as a renamed work type.
 * The newest follow in the change's own transaction, and the others in jobs/continueOrderRefreshes.js.
 */
import groupBy from "lodash/groupBy.js";
import sortBy from "lodash/sortBy.js";

import { writeOrderLedgers } from "../../queries/costs/costLedger.js";
import { reassignOrderDistricts } from "../../queries/reports/orderDistricts.js";
import { touchOrders } from "../../queries/workOrders/orderPages.js";
import {
  hasOrderRefreshes,
  insertOrderRefreshes,
  isRefreshQueued,
  takeOrderRefreshes,
} from "../../queries/workOrders/orderRefreshes.js";
import { indexOrders } from "../../queries/workOrders/workOrderSearch.js";
import { realignOrderDates } from "./orderDates.js";

export const ORDERS_PER_REFRESH = 100;
// The queue is emptied on the request thread, which each commit holds until the disk has flushed.
const QUEUED_ORDERS_PER_TRANSACTION = 25;

// Each takes `(db, seqs, now)`, and works from what is stored when it runs.
const REFRESHERS = {
  page: touchOrders,
  search: indexOrders,
  ledger: writeOrderLedgers,
  district: reassignOrderDistricts,
  timeZone: realignOrderDates,
};

/** `seqs` are in ascending order. `kind` is a key of REFRESHERS. */
export function refreshOrders(
  { db, clock, batchedRefreshes },
  kind,
  seqs,
  immediateCount = ORDERS_PER_REFRESH,
) {
  if (batchedRefreshes) {
    batchedRefreshes.push({ kind, seqs });
    return;
  }
  if (seqs.length > 0)
    REFRESHERS[kind](db, seqs.slice(-immediateCount), clock.now());
  if (seqs.length > immediateCount)
    insertOrderRefreshes(db, kind, seqs.slice(0, -immediateCount));
}

/** Calls `runOperation(batchContext)`, and joins what it refreshes through `batchContext` into one refresh of each kind. */
export function batchOrderRefreshes(context, runOperation) {
  const batchedRefreshes = [];
  runOperation({ ...context, batchedRefreshes });
  for (const [kind, refreshes] of Object.entries(
    groupBy(batchedRefreshes, "kind"),
  ))
    refreshOrders(context, kind, sortBy(refreshes.flatMap(({ seqs }) => seqs)));
}

export function listQueuedRefreshKinds(db) {
  return Object.keys(REFRESHERS).filter((kind) => isRefreshQueued(db, kind));
}

/** Refreshes as many queued orders as fit one short transaction. */
export function performOrderRefreshes({ db, clock }, kind) {
  const seqs = takeOrderRefreshes(db, kind, QUEUED_ORDERS_PER_TRANSACTION);
  REFRESHERS[kind](db, seqs, clock.now());
}

/** For a read that depends on refreshes of `kinds`. Resolves once the organization has none queued, or `signal` aborts. */
export async function finishOrderRefreshes(context, orgId, kinds, signal) {
  for (const kind of kinds) {
    while (hasOrderRefreshes(context.db, orgId, kind) && !signal.aborted)
      await context.runTransaction(() => performOrderRefreshes(context, kind));
  }
}
