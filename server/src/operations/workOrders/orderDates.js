/** What is stored of an order that depends on its organization's time zone. */
import { getDayStart } from "@townkeep/domain/calendar.js";
import { getTargetDate } from "@townkeep/domain/workTypes.js";

import { writeOrderLedgers } from "../../queries/costs/costLedger.js";
import {
  listAllOutsideCosts,
  updateOutsideCost,
} from "../../queries/costs/outsideCosts.js";
import {
  listOrderTargets,
  updateOrderTarget,
} from "../../queries/planning/workTypes.js";

/** Counts each order's target date in the current time zone, and keeps its outside costs on their dates in reports. */
export function realignOrderDates(db, seqs, updatedAt) {
  const changedSeqs = [];
  for (const order of listOrderTargets(db, seqs)) {
    const { orgId, id, timeZone } = order;
    const targetDate = getTargetDate(order, timeZone);
    const outsideCosts = listAllOutsideCosts(db, orgId, id);
    if (targetDate === order.targetDate && outsideCosts.length === 0) continue;

    updateOrderTarget(db, orgId, id, { targetDate, updatedAt });
    for (const cost of outsideCosts)
      updateOutsideCost(db, orgId, cost.id, {
        dayStartAt: getDayStart(cost.date, timeZone),
      });
    changedSeqs.push(order.seq);
  }
  writeOrderLedgers(db, changedSeqs);
}
