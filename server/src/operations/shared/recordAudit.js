import has from "lodash/has.js";

import { insertAuditEntry } from "../../queries/auditLog.js";
import {
  listOrderSeqsShowing,
  touchWorkOrder,
} from "../../queries/workOrders/orderPages.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

// An order's page shows only these fields of these records.
const SHOWN_FIELD_NAMES = {
  member: ["name"],
  equipment: ["name"],
  project: ["name"],
  workType: ["name", "unit"],
};

function touchAffectedOrders(context, orgId, entry, now) {
  const { db } = context;
  const { recordType, recordId, workOrderId, before, after } = entry;
  for (const id of [workOrderId, before?.workOrderId].filter(Boolean))
    touchWorkOrder(db, orgId, id, now);
  const shownFieldNames = SHOWN_FIELD_NAMES[recordType];
  if (!shownFieldNames || shownFieldNames.some((name) => has(after, name)))
    refreshOrders(
      context,
      "page",
      listOrderSeqsShowing(db, orgId, { recordType, id: recordId }),
    );
}

/**
 * Appends `{ recordType, recordId, action, before, after }` to the audit log, and moves the
 * `updatedAt` of each order whose page shows the record. An entry that has a `workOrderId` is
 * listed on that order's detail.
 */
export function recordAudit(context, actor, entry) {
  const { db, clock } = context;
  const now = clock.now();
  insertAuditEntry(db, actor.orgId, { actorId: actor.id, at: now, ...entry });
  touchAffectedOrders(context, actor.orgId, entry, now);
}
