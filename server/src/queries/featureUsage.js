import mapValues from "lodash/mapValues.js";

import { getStatement } from "../db/statements.js";

const RECENT_PAYMENT_COUNT = 100;

/**
 * For each optional feature, whether the organization has records of it. Every device asks at each
 * sync, so each test reads an index. A payment that Mark paid could have made is no part payment.
 */
export function getFeatureUsage(db, orgId) {
  const row = getStatement(
    db,
    `SELECT
       EXISTS (SELECT 1 FROM work_types WHERE org_id = @orgId) AS workTypes,
       EXISTS (SELECT 1 FROM districts WHERE org_id = @orgId) AS districts,
       EXISTS (SELECT 1 FROM projects WHERE org_id = @orgId) AS projects,
       EXISTS (SELECT 1 FROM comments WHERE org_id = @orgId) AS comments,
       EXISTS (SELECT 1 FROM outside_costs WHERE org_id = @orgId) AS outsideCosts,
       EXISTS (SELECT 1 FROM asset_classes WHERE org_id = @orgId) AS assetClasses,
       EXISTS (SELECT 1 FROM asset_classes WHERE org_id = @orgId)
         OR EXISTS (SELECT 1 FROM condition_ratings WHERE org_id = @orgId) AS conditionRatings,
       EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = @orgId)
         OR EXISTS (SELECT 1 FROM organizations WHERE id = @orgId AND pay_period <> 'weekly')
         OR EXISTS (SELECT 1 FROM members WHERE org_id = @orgId AND employee_id IS NOT NULL)
         OR EXISTS (SELECT 1 FROM members m CROSS JOIN other_hours h ON h.member_id = m.id
                    WHERE m.org_id = @orgId) AS timesheets,
       EXISTS (SELECT 1 FROM invoices
               WHERE org_id = @orgId AND has_backing_sheet) AS backingSheets,
       EXISTS (SELECT 1 FROM invoices
               WHERE org_id = @orgId AND lines_json GLOB '*"percent":[-0-9]*') AS percentageLines,
       EXISTS (SELECT 1
               FROM (SELECT invoice_id, amount_cents, reference FROM invoice_payments
                     WHERE org_id = @orgId ORDER BY seq DESC LIMIT ${RECENT_PAYMENT_COUNT}) p
               CROSS JOIN invoices i ON i.id = p.invoice_id
               WHERE p.amount_cents < i.total_cents OR p.reference IS NOT NULL) AS partPayments`,
  ).get({ orgId });
  return mapValues(row, Boolean);
}
