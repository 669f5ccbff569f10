DROP TRIGGER work_orders_activity_after_insert;
DROP TRIGGER work_orders_activity_before_update;
DROP TRIGGER work_orders_activity_after_update;
DROP TRIGGER log_entries_activity_after_insert;
DROP TRIGGER log_entries_activity_before_update;
DROP TRIGGER log_entries_activity_after_update;
DROP TRIGGER log_entries_activity_before_delete;
DROP TRIGGER equipment_uses_activity_after_insert;
DROP TRIGGER equipment_uses_activity_before_update;
DROP TRIGGER equipment_uses_activity_after_update;
DROP TRIGGER equipment_uses_activity_before_delete;
DROP VIEW order_activity_source;
DROP TABLE order_activity;
DROP TABLE daily_activity;

-- queries/costs/costLedger.js writes these tables. Dates are in the organization's time zone.

-- A line for each record that costs an order something, and for its creation, completion and target date.
CREATE TABLE cost_lines (
  work_order_seq INTEGER NOT NULL,
  date TEXT NOT NULL,
  record_type TEXT NOT NULL,
  record_seq INTEGER NOT NULL,
  org_seq INTEGER NOT NULL,
  assignee_key TEXT,
  unbilled INTEGER NOT NULL,
  -- 1 if a report that has the line counts the order.
  counts_order INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  outside_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  quantity REAL,
  -- On the target date: 1 if the order was completed by then, else 0.
  on_time INTEGER,
  -- On completion: the time since the first report.
  response_seconds INTEGER,
  PRIMARY KEY (work_order_seq, date, record_type, record_seq)
) STRICT, WITHOUT ROWID;

-- For the work log: the lines of log entries, equipment uses and outside costs.
CREATE INDEX cost_lines_by_date ON cost_lines (org_seq, date) WHERE record_seq > 0;

-- An order's lines, summed for the whole order, by month and by assignee.
CREATE TABLE cost_subtotals (
  org_seq INTEGER NOT NULL,
  scope TEXT NOT NULL,
  -- Empty in the scope 'order', and else the 'month' or the 'assignee'.
  scope_key TEXT NOT NULL,
  -- All of the order's lines lie from first_date to last_date.
  last_date TEXT NOT NULL,
  work_order_seq INTEGER NOT NULL,
  first_date TEXT NOT NULL,
  -- The date of the last line that counts the order.
  last_work_date TEXT NOT NULL,
  -- The order's fields, as queries/costs/ledgerKeys.js numbers them.
  status_key INTEGER NOT NULL,
  category_key INTEGER NOT NULL,
  work_type_key INTEGER NOT NULL,
  asset_key INTEGER NOT NULL,
  asset_class_key INTEGER NOT NULL,
  project_key INTEGER NOT NULL,
  district_key INTEGER NOT NULL,
  counts_order INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  outside_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  quantity REAL,
  on_time INTEGER,
  response_seconds INTEGER,
  PRIMARY KEY (org_seq, scope, scope_key, last_date, work_order_seq)
) STRICT, WITHOUT ROWID;

CREATE INDEX cost_subtotals_by_order ON cost_subtotals (work_order_seq, scope);

CREATE TABLE ledger_keys (
  number INTEGER PRIMARY KEY,
  field_value TEXT NOT NULL UNIQUE
) STRICT;

SELECT request_rebuild('cost_ledger');
