import { randomUUID } from "node:crypto";

import moment from "moment-timezone";

function addPaymentsOfPaidInvoices(db) {
  const paidInvoices = db.prepare(
    `SELECT i.id AS invoiceId, i.org_id AS orgId, i.total_cents AS totalCents, i.paid_at AS paidAt,
            coalesce(i.issuer_json ->> 'timeZone', o.time_zone) AS timeZone
     FROM invoices i JOIN organizations o ON o.id = i.org_id
     WHERE i.status = 'paid' AND i.total_cents > 0`,
  );
  const insertPayment = db.prepare(
    `INSERT INTO invoice_payments (id, org_id, invoice_id, amount_cents, date, created_at)
     VALUES (@id, @orgId, @invoiceId, @totalCents, @date, @paidAt)`,
  );
  const insertRecordId = db.prepare(
    "INSERT INTO record_ids (id, org_id, record_type) VALUES (@id, @orgId, 'payment')",
  );

  for (const invoice of paidInvoices.all()) {
    const payment = {
      ...invoice,
      id: randomUUID(),
      date: moment.tz(invoice.paidAt, invoice.timeZone).format("YYYY-MM-DD"),
    };
    insertPayment.run(payment);
    insertRecordId.run(payment);
  }
}

export default function addPaymentsAndBackingSheets(db) {
  db.exec(`
    CREATE TABLE invoice_payments (
      seq INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      org_id TEXT NOT NULL REFERENCES organizations (id),
      invoice_id TEXT NOT NULL REFERENCES invoices (id),
      amount_cents INTEGER NOT NULL CHECK (amount_cents > 0),
      date TEXT NOT NULL,
      reference TEXT,
      -- Null for the payment of an invoice that was marked paid before payments were recorded.
      created_by TEXT REFERENCES members (id),
      created_at TEXT NOT NULL
    ) STRICT;

    CREATE INDEX payments_by_organization ON invoice_payments (org_id);
    CREATE INDEX payments_by_invoice ON invoice_payments (invoice_id, amount_cents);

    ALTER TABLE invoices ADD COLUMN has_backing_sheet INTEGER NOT NULL DEFAULT 0;
    ALTER TABLE invoices ADD COLUMN backing_photo_keys_json TEXT NOT NULL DEFAULT '[]';
    -- Frozen when the invoice is issued.
    ALTER TABLE invoices ADD COLUMN backing_sheet_json TEXT;

    CREATE INDEX invoices_with_backing_sheet ON invoices (org_id) WHERE has_backing_sheet;
    CREATE INDEX invoices_with_percentage_line ON invoices (org_id) WHERE lines_json GLOB '*"percent":[-0-9]*';
  `);
  addPaymentsOfPaidInvoices(db);
}
