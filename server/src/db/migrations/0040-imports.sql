CREATE TABLE imports (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  kind TEXT NOT NULL,
  file_name TEXT NOT NULL,
  headings_hash TEXT NOT NULL,
  answers_json TEXT NOT NULL,
  created_count INTEGER NOT NULL,
  updated_count INTEGER NOT NULL,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('storing', 'stored', 'undoing', 'undone')),
  undone_by TEXT REFERENCES members (id),
  undone_at TEXT,
  undo_result_json TEXT
) STRICT;

CREATE INDEX imports_by_headings ON imports (org_id, kind, headings_hash);

-- What undoes each step of the latest import of each kind. An audit entry after audit_seq is an edit since.
CREATE TABLE import_journals (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  kind TEXT NOT NULL,
  import_id TEXT NOT NULL REFERENCES imports (id),
  audit_seq INTEGER NOT NULL,
  journal_json TEXT NOT NULL
) STRICT;

CREATE INDEX import_journals_by_import ON import_journals (import_id);

-- Removing an import that never finished also removes its audit entries, as a rollback would.
DROP TRIGGER audit_log_rejects_delete;
CREATE TRIGGER audit_log_rejects_delete BEFORE DELETE ON audit_log
WHEN NOT EXISTS (SELECT 1 FROM imports WHERE org_id = old.org_id AND created_by = old.actor_id AND state = 'storing')
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

CREATE INDEX members_by_employee_id ON members (org_id, employee_id COLLATE NOCASE) WHERE employee_id IS NOT NULL;

-- The order's number in the system that it came from.
ALTER TABLE work_orders ADD COLUMN external_id TEXT;
-- { values, costedAt, cents, laborMs, quantity }: the file's row, and what it adds to the cost ledger.
ALTER TABLE work_orders ADD COLUMN imported_row_json TEXT;
ALTER TABLE work_orders ADD COLUMN imported INTEGER GENERATED ALWAYS AS (imported_row_json IS NOT NULL);

CREATE INDEX work_orders_by_external_id ON work_orders (org_id, external_id) WHERE external_id IS NOT NULL;
CREATE INDEX imported_orders ON work_orders (org_id) WHERE imported_row_json IS NOT NULL;

-- Only undoing an import deletes an order.
CREATE TRIGGER work_orders_after_delete AFTER DELETE ON work_orders
BEGIN
  DELETE FROM work_order_assignees
  WHERE member_id IN (SELECT value FROM json_each(old.assignee_ids_json))
    AND priority_key = old.priority_key AND work_order_seq = old.seq;
  UPDATE work_order_counts SET order_count = order_count - 1, cost_total_cents = cost_total_cents - old.cost_total_cents
  WHERE org_id = old.org_id AND status = old.status;
END;

-- An order's quantity is that of its log entries plus the imported one.
DROP TRIGGER log_entries_after_quantity_insert;
CREATE TRIGGER log_entries_after_quantity_insert AFTER INSERT ON log_entries
WHEN new.quantity IS NOT NULL
BEGIN
  UPDATE work_orders SET quantity = (
    SELECT round(sum(quantity), 4) FROM (
      SELECT e.quantity FROM log_entries e WHERE e.work_order_id = work_orders.id
      UNION ALL SELECT work_orders.imported_row_json ->> 'quantity'
    )
  ) WHERE id = new.work_order_id;
END;

DROP TRIGGER log_entries_after_quantity_update;
CREATE TRIGGER log_entries_after_quantity_update AFTER UPDATE OF quantity, work_order_id ON log_entries
WHEN coalesce(old.quantity, new.quantity) IS NOT NULL
BEGIN
  UPDATE work_orders SET quantity = (
    SELECT round(sum(quantity), 4) FROM (
      SELECT e.quantity FROM log_entries e WHERE e.work_order_id = work_orders.id
      UNION ALL SELECT work_orders.imported_row_json ->> 'quantity'
    )
  ) WHERE id IN (old.work_order_id, new.work_order_id);
END;

DROP TRIGGER log_entries_after_quantity_delete;
CREATE TRIGGER log_entries_after_quantity_delete AFTER DELETE ON log_entries
WHEN old.quantity IS NOT NULL
BEGIN
  UPDATE work_orders SET quantity = (
    SELECT round(sum(quantity), 4) FROM (
      SELECT e.quantity FROM log_entries e WHERE e.work_order_id = work_orders.id
      UNION ALL SELECT work_orders.imported_row_json ->> 'quantity'
    )
  ) WHERE id = old.work_order_id;
END;
