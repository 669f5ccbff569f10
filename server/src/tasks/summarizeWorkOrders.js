import { getWorkOrderTotals } from "../queries/workOrders/workOrderTotals.js";

export const SUMMARIZE_WORK_ORDERS_TASK = import.meta.url;

export default function summarizeWorkOrders(db, { orgId, query }) {
  return getWorkOrderTotals(db, orgId, query);
}
