import { hasPermission } from "@townkeep/domain/permissions.js";

import { getStatement } from "../../db/statements.js";
import { buildAssigneeKey } from "./ledgerKeys.js";

/**
 * What `viewer` may not see of each order's cost: other people's labor, and outside costs. Maps the
 * `seq` of an order that may have either to `{ totalCents, unbilledCents, hasLabor, hasOutsideCosts }`.
 */
export function sumHiddenCosts(db, viewer, seqs) {
  if (hasPermission(viewer, "viewAllLaborCosts")) return new Map();
  const rows = getStatement(
    db,
    `SELECT work_order_seq AS seq, sum(labor_cents + outside_cents) AS totalCents,
            sum((labor_cents + outside_cents) * unbilled) AS unbilledCents,
            max(record_type = 'entry' OR labor_cents <> 0) AS hasLabor,
            max(record_type = 'outside' OR outside_cents <> 0) AS hasOutsideCosts
     FROM cost_lines
     WHERE work_order_seq IN (SELECT value FROM json_each(@seqsJson))
       AND (record_type IN ('outside', 'imported')
            OR (record_type = 'entry' AND assignee_key IS NOT ${buildAssigneeKey("@memberId")}))
     GROUP BY work_order_seq`,
  ).all({ seqsJson: JSON.stringify(seqs), memberId: viewer.id });
  return new Map(rows.map((row) => [row.seq, row]));
}
