CREATE TABLE work_types (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  category TEXT NOT NULL CHECK (category IN ('road', 'common_space', 'lighting', 'other')),
  unit TEXT,
  target_days INTEGER,
  account_code TEXT,
  checklist_json TEXT NOT NULL,
  -- An array of { fiscalYear, amount }.
  budgets_json TEXT NOT NULL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, name)
) STRICT;

CREATE TABLE crews (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  member_ids_json TEXT NOT NULL,
  equipment_ids_json TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, name)
) STRICT;

ALTER TABLE schedules ADD COLUMN work_type_id TEXT REFERENCES work_types (id);
ALTER TABLE log_entries ADD COLUMN quantity REAL;

ALTER TABLE work_orders ADD COLUMN work_type_id TEXT REFERENCES work_types (id);
-- Copied from the type when it is chosen.
ALTER TABLE work_orders ADD COLUMN target_days INTEGER;
-- The time of the earliest linked report, or else created_at.
ALTER TABLE work_orders ADD COLUMN reported_at TEXT;
ALTER TABLE work_orders ADD COLUMN target_date TEXT;
-- The sum over its log entries; null when none has a quantity.
ALTER TABLE work_orders ADD COLUMN quantity REAL;
-- Like priority_key, with the due date ahead of the priority.
ALTER TABLE work_orders ADD COLUMN due_date_key TEXT NOT NULL GENERATED ALWAYS AS (
  substr(priority_key, 1, 1) || substr(priority_key, 3) || substr(priority_key, 2, 1)
);

UPDATE work_orders SET reported_at = coalesce(
  (SELECT min(submitted_at) FROM issues INDEXED BY issues_by_work_order WHERE work_order_id = work_orders.id),
  created_at
);

CREATE INDEX work_orders_by_work_type ON work_orders (work_type_id) WHERE work_type_id IS NOT NULL;

CREATE TRIGGER log_entries_after_quantity_insert AFTER INSERT ON log_entries
WHEN new.quantity IS NOT NULL
BEGIN
  UPDATE work_orders
  SET quantity = (SELECT round(sum(e.quantity), 4) FROM log_entries e WHERE e.work_order_id = work_orders.id)
  WHERE id = new.work_order_id;
END;

CREATE TRIGGER log_entries_after_quantity_update AFTER UPDATE OF quantity, work_order_id ON log_entries
WHEN coalesce(old.quantity, new.quantity) IS NOT NULL
BEGIN
  UPDATE work_orders
  SET quantity = (SELECT round(sum(e.quantity), 4) FROM log_entries e WHERE e.work_order_id = work_orders.id)
  WHERE id IN (old.work_order_id, new.work_order_id);
END;

CREATE TRIGGER log_entries_after_quantity_delete AFTER DELETE ON log_entries
WHEN old.quantity IS NOT NULL
BEGIN
  UPDATE work_orders
  SET quantity = (SELECT round(sum(e.quantity), 4) FROM log_entries e WHERE e.work_order_id = work_orders.id)
  WHERE id = old.work_order_id;
END;
