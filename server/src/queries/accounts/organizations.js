import {
  createRowMapper,
  getStatement,
  insertRow,
} from "../../db/statements.js";

const mapOrganization = createRowMapper({
  booleanFields: [
    "notifyReporters",
    "mailEveryReport",
    "fieldCanCreateOrders",
    "fieldCanUseAssets",
  ],
});

export function findOrganization(db, orgId) {
  const row = getStatement(
    db,
    `SELECT id, name, currency, tax_rate_pct AS taxRatePct, time_zone AS timeZone,
            overtime_multiplier AS overtimeMultiplier, next_invoice_no AS nextInvoiceNo, address,
            payment_instructions AS paymentInstructions, notify_reporters AS notifyReporters,
            on_call_email AS onCallEmail, mail_every_report AS mailEveryReport,
            field_can_create_orders AS fieldCanCreateOrders, field_can_use_assets AS fieldCanUseAssets,
            fringe_pct AS fringePct, overtime_fringe_pct AS overtimeFringePct,
            fiscal_year_start_month AS fiscalYearStartMonth,
            pay_period AS payPeriod, pay_period_start AS payPeriodStart,
            created_at AS createdAt, updated_at AS updatedAt
     FROM organizations WHERE id = ?`,
  ).get(orgId);
  return mapOrganization(row);
}

export function hasAnyOrganization(db) {
  return Boolean(getStatement(db, "SELECT 1 FROM organizations LIMIT 1").get());
}

export function insertOrganization(db, organization) {
  insertRow(db, "organizations", organization);
}

export function updateOrganization(db, organization) {
  getStatement(
    db,
    `UPDATE organizations
     SET name = @name, currency = @currency, tax_rate_pct = @taxRatePct, time_zone = @timeZone,
         overtime_multiplier = @overtimeMultiplier, next_invoice_no = @nextInvoiceNo, address = @address,
         payment_instructions = @paymentInstructions, notify_reporters = @notifyReporters,
         on_call_email = @onCallEmail, mail_every_report = @mailEveryReport,
         field_can_create_orders = @fieldCanCreateOrders, field_can_use_assets = @fieldCanUseAssets,
         fringe_pct = @fringePct, overtime_fringe_pct = @overtimeFringePct,
         fiscal_year_start_month = @fiscalYearStartMonth,
         pay_period = @payPeriod, pay_period_start = @payPeriodStart,
         updated_at = @updatedAt
     WHERE id = @id`,
  ).run({
    ...organization,
    notifyReporters: Number(organization.notifyReporters),
    mailEveryReport: Number(organization.mailEveryReport),
    fieldCanCreateOrders: Number(organization.fieldCanCreateOrders),
    fieldCanUseAssets: Number(organization.fieldCanUseAssets),
  });
}

export function hasRecordedCost(db, orgId) {
  const sql = `SELECT EXISTS (SELECT 1 FROM work_orders WHERE org_id = @orgId AND cost_total_cents > 0)
                   OR EXISTS (SELECT 1 FROM outside_costs WHERE org_id = @orgId)
                   OR EXISTS (SELECT 1 FROM invoices WHERE org_id = @orgId)`;
  return Boolean(getStatement(db, sql).pluck().get({ orgId }));
}

export function hasOtherStaffOrWork(db, orgId, memberId) {
  const sql = `SELECT EXISTS (SELECT 1 FROM members WHERE org_id = @orgId AND id <> @memberId)
                   OR EXISTS (SELECT 1 FROM work_orders WHERE org_id = @orgId)`;
  return Boolean(getStatement(db, sql).pluck().get({ orgId, memberId }));
}
