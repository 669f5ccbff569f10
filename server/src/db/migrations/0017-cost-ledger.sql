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

-- queries/costs/costLedger.js writes these tables. Dates are in the organization's time zone, and
-- queries/costs/ledgerKeys.js numbers the keys.

-- A line for each record that costs an order something, and for its creation.
CREATE TABLE cost_lines (
  work_order_seq INTEGER NOT NULL,
  date TEXT NOT NULL,
  record_type TEXT NOT NULL,
  record_seq INTEGER NOT NULL,
  org_seq INTEGER NOT NULL,
  assignee_key INTEGER,
  unbilled INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  outside_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  quantity REAL,
  PRIMARY KEY (work_order_seq, date, record_type, record_seq)
) STRICT, WITHOUT ROWID;

-- For the work log: the lines of log entries, equipment uses and outside costs.
CREATE INDEX cost_lines_by_date ON cost_lines (org_seq, date) WHERE record_seq > 0;

-- What reports need of an order itself.
CREATE TABLE ledger_orders (
  work_order_seq INTEGER PRIMARY KEY,
  org_seq INTEGER NOT NULL,
  -- The dates of its first and last lines.
  first_date TEXT NOT NULL,
  last_date TEXT NOT NULL,
  status_key INTEGER NOT NULL,
  category_key INTEGER NOT NULL,
  work_type_key INTEGER NOT NULL,
  asset_key INTEGER NOT NULL,
  asset_class_key INTEGER NOT NULL,
  project_key INTEGER NOT NULL,
  district_key INTEGER NOT NULL,
  assignee_keys_json TEXT NOT NULL,
  -- These are null where the order has no such response figure.
  target_date TEXT,
  completed_date TEXT,
  response_seconds INTEGER
) STRICT;

CREATE INDEX ledger_orders_by_target_date ON ledger_orders (
  org_seq, target_date, completed_date, assignee_keys_json,
  status_key, category_key, work_type_key, asset_key, asset_class_key, project_key, district_key
) WHERE target_date IS NOT NULL;

CREATE INDEX ledger_orders_by_completed_date ON ledger_orders (
  org_seq, completed_date, response_seconds, assignee_keys_json,
  status_key, category_key, work_type_key, asset_key, asset_class_key, project_key, district_key
) WHERE completed_date IS NOT NULL;

-- Each calendar month that has held an order's last_date, target_date or completed_date.
CREATE TABLE ledger_months (
  seq INTEGER PRIMARY KEY,
  org_seq INTEGER NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL,
  -- Rises whenever one of those orders is written.
  revision INTEGER NOT NULL DEFAULT 1,
  -- The revision from which its monthly_sums were made.
  summed_revision INTEGER NOT NULL DEFAULT 0,
  -- They are not made again before this time.
  next_sum_at TEXT NOT NULL DEFAULT '',
  UNIQUE (org_seq, start_date)
) STRICT;

-- An order's lines, summed for the whole order, by month and by assignee. Dates and keys are as in ledger_orders.
CREATE TABLE cost_subtotals (
  -- The month of last_date.
  month_seq INTEGER NOT NULL,
  scope TEXT NOT NULL,
  first_date TEXT NOT NULL,
  work_order_seq INTEGER NOT NULL,
  -- Empty in the scope 'order', and else the 'month' or the key of the 'assignee'.
  scope_key ANY NOT NULL,
  last_date TEXT NOT NULL,
  status_key INTEGER NOT NULL,
  category_key INTEGER NOT NULL,
  work_type_key INTEGER NOT NULL,
  asset_key INTEGER NOT NULL,
  asset_class_key INTEGER NOT NULL,
  project_key INTEGER NOT NULL,
  district_key INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  outside_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  quantity REAL,
  PRIMARY KEY (month_seq, scope, first_date, work_order_seq, scope_key)
) STRICT, WITHOUT ROWID;

-- A past month's part of each report with at most one filter. queries/reports/monthlySums.js writes it.
CREATE TABLE monthly_sums (
  month_seq INTEGER NOT NULL,
  share_kind TEXT NOT NULL,
  group_by TEXT NOT NULL,
  -- Empty and 0 without a filter.
  filter_name TEXT NOT NULL,
  filter_key INTEGER NOT NULL,
  -- The start of the month in which the summed shares begin.
  start_date TEXT NOT NULL,
  sums_json TEXT NOT NULL,
  PRIMARY KEY (month_seq, share_kind, group_by, filter_name, filter_key, start_date)
) STRICT;

CREATE TABLE ledger_keys (
  number INTEGER PRIMARY KEY,
  field_value TEXT NOT NULL UNIQUE
) STRICT;

-- The rows of a report by assignee that are not people.
INSERT INTO ledger_keys (field_value) VALUES ('unassigned'), ('equipment'), ('outside'), ('imported');

SELECT request_rebuild('cost_ledger');
