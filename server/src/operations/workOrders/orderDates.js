/** What is stored of an order that depends on its organization's time zone. */
import { getTargetDate } from "@townkeep/domain/workTypes.js";

import { writeOrderLedgers } from "../../queries/costs/costLedger.js";
import {
  listOrderTargets,
  updateOrderTarget,
} from "../../queries/planning/workTypes.js";

/** Counts each order's target date, and dates its ledger, in the current time zone. */
export function realignOrderDates(db, seqs, updatedAt) {
  for (const order of listOrderTargets(db, seqs)) {
    const targetDate = getTargetDate(order, order.timeZone);
    if (targetDate !== order.targetDate)
      updateOrderTarget(db, order.orgId, order.id, { targetDate, updatedAt });
  }
  writeOrderLedgers(db, seqs);
}
