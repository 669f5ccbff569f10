import { clearUnbilledFlags } from "../../queries/invoices/billing.js";
import {
  recalculateCostTotal,
  updateWorkOrders,
} from "../../queries/workOrders/workOrders.js";

/**
 * Marks all the work that the orders hold now as billed by `invoiceId`, or frees the orders when
 * `invoiceId` is null.
 */
export function setOrdersInvoice(
  { db, clock },
  orgId,
  workOrderIds,
  invoiceId,
) {
  const now = clock.now();
  for (const id of clearUnbilledFlags(db, orgId, workOrderIds))
    recalculateCostTotal(db, orgId, id, now);
  updateWorkOrders(db, orgId, workOrderIds, {
    invoiceId,
    invoicedAt: invoiceId ? now : null,
    updatedAt: now,
  });
}
