CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  number INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'issued', 'paid', 'void')),
  bill_to TEXT NOT NULL COLLATE NOCASE,
  bill_to_address TEXT,
  reference TEXT,
  due_date TEXT,
  tax_rate_pct REAL NOT NULL,
  subtotal_cents INTEGER NOT NULL CHECK (subtotal_cents >= 0),
  tax_cents INTEGER NOT NULL,
  total_cents INTEGER NOT NULL CHECK (total_cents = subtotal_cents + tax_cents),
  issued_at TEXT,
  paid_at TEXT,
  voided_at TEXT,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  note TEXT NOT NULL,
  -- Kept here because voiding clears work_orders.invoice_id.
  work_order_ids_json TEXT NOT NULL,
  -- The organization's printed details, frozen when the invoice is issued.
  issuer_json TEXT,
  -- An array of { desc, qty, unitPrice }. Last, so that lists never read its overflow pages.
  lines_json TEXT NOT NULL,
  UNIQUE (org_id, number)
) STRICT;

CREATE INDEX invoices_by_status ON invoices (org_id, status, number, due_date, total_cents);
