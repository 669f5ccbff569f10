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

-- queries/costs/ledgerBlocks.js has the layout of record_values. Nothing in it depends on a time zone.
CREATE TABLE ledger_blocks (
  first_seq INTEGER PRIMARY KEY,
  -- Every time in the block lies between these minutes since the epoch.
  first_minute INTEGER NOT NULL,
  last_minute INTEGER NOT NULL,
  -- 4 for 32-bit integers, and 8 for floating-point numbers.
  value_size INTEGER NOT NULL,
  record_values BLOB NOT NULL
) STRICT;

CREATE INDEX ledger_blocks_by_time ON ledger_blocks (first_seq, first_minute, last_minute);

CREATE TABLE ledger_keys (
  number INTEGER PRIMARY KEY,
  key TEXT NOT NULL UNIQUE
) STRICT;

-- The rows of a report by assignee that are not members.
INSERT INTO ledger_keys (key) VALUES ('equipment'), ('imported'), ('outside'), ('unassigned');

SELECT request_rebuild('cost_ledger');
