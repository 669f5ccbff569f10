import { scopeWorkOrderQuery } from "../operations/workOrders/workOrderAccess.js";
import { listWorkOrders } from "../queries/workOrders/workOrders.js";
import { presentWorkOrders } from "./workOrders.js";

/** `{ items, nextCursor }` of the orders of `query` that `viewer` may read. */
export function listWorkOrderPage(context, viewer, query) {
  const { db } = context;
  const { items, nextCursor } = listWorkOrders(
    db,
    viewer.orgId,
    scopeWorkOrderQuery(context, viewer, query),
  );
  return { items: presentWorkOrders(db, viewer, items), nextCursor };
}
