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

-- queries/costLedger.js writes both tables. Times are milliseconds since the epoch, so nothing
-- here depends on an organization's time zone.

-- A line for an order's creation, and for each record that costs it something.
CREATE TABLE cost_lines (
  work_order_seq INTEGER NOT NULL,
  at_ms INTEGER NOT NULL,
  record_type TEXT NOT NULL,
  record_seq INTEGER NOT NULL,
  org_seq INTEGER NOT NULL,
  assignee_key TEXT,
  unbilled INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  PRIMARY KEY (work_order_seq, at_ms, record_type, record_seq)
) STRICT, WITHOUT ROWID;

CREATE INDEX cost_lines_by_time ON cost_lines (org_seq, at_ms, record_type, record_seq);

-- An order's lines, summed for the whole order, by UTC month and by assignee.
CREATE TABLE cost_subtotals (
  org_seq INTEGER NOT NULL,
  scope TEXT NOT NULL CHECK (scope IN ('order', 'month', 'assignee')),
  -- Empty unless scope is 'assignee'.
  assignee_key TEXT NOT NULL,
  -- Every line that the row depends on lies from first_ms to last_ms.
  last_ms INTEGER NOT NULL,
  work_order_seq INTEGER NOT NULL,
  first_ms INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  PRIMARY KEY (org_seq, scope, assignee_key, last_ms, work_order_seq)
) STRICT, WITHOUT ROWID;

CREATE INDEX cost_subtotals_by_order ON cost_subtotals (work_order_seq, scope);

SELECT request_rebuild('cost_ledger');
