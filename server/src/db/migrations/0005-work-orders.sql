CREATE TABLE work_orders (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  number INTEGER NOT NULL,
  title TEXT NOT NULL,
  description TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('road', 'common_space', 'lighting', 'other')),
  priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high', 'urgent')),
  status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'on_hold', 'completed', 'cancelled')),
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  address TEXT,
  asset_id TEXT REFERENCES assets (id),
  assignee_ids_json TEXT NOT NULL,
  due_date TEXT,
  source_issue_id TEXT REFERENCES issues (id),
  schedule_id TEXT REFERENCES schedules (id),
  invoice_id TEXT REFERENCES invoices (id),
  cost_total_cents INTEGER NOT NULL DEFAULT 0,
  -- When the order was completed or cancelled; null while it is unfinished.
  finished_at TEXT,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- Unfinished first, then by priority, then by due date with undated orders last.
  priority_key TEXT NOT NULL GENERATED ALWAYS AS (
    (finished_at IS NOT NULL)
    || CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'normal' THEN 2 ELSE 3 END
    || coalesce(due_date, '9')
  ),
  UNIQUE (org_id, number)
) STRICT;

-- Trailing columns let an index apply the usual filters without reading the rows.
CREATE INDEX work_orders_by_priority
  ON work_orders (org_id, priority_key, seq, status, category, due_date, invoice_id);
CREATE INDEX work_orders_by_position ON work_orders (org_id, lat, lng, status, category);
CREATE INDEX work_orders_by_due_date ON work_orders (org_id, due_date, priority_key, status)
  WHERE due_date IS NOT NULL;
CREATE INDEX work_orders_by_asset ON work_orders (asset_id) WHERE asset_id IS NOT NULL;
CREATE INDEX work_orders_by_invoice ON work_orders (invoice_id) WHERE invoice_id IS NOT NULL;
CREATE INDEX unfinished_orders_by_position
  ON work_orders (org_id, lat, lng, status, category, due_date, finished_at) WHERE finished_at IS NULL;
CREATE INDEX unfinished_orders_by_due_date ON work_orders (org_id, due_date, finished_at)
  WHERE finished_at IS NULL;
CREATE INDEX unassigned_orders ON work_orders (org_id, priority_key, seq, finished_at, assignee_ids_json)
  WHERE finished_at IS NULL AND assignee_ids_json = '[]';

-- Every term starts with four characters that name its organization; see db/searchIndex.js.
CREATE VIRTUAL TABLE work_orders_search USING fts5 (
  terms, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '_'", prefix = '5 6 7 8 9 10 11 12 13 14 15 16'
);

-- FTS5 seeks to a page and then steps through it, so small pages make cursors and combined filters fast.
INSERT INTO work_orders_search (work_orders_search, rank) VALUES ('pgsz', 500);

-- The next three tables are derived from work_orders by the triggers below.

CREATE TABLE work_order_assignees (
  member_id TEXT NOT NULL REFERENCES members (id),
  priority_key TEXT NOT NULL,
  work_order_seq INTEGER NOT NULL REFERENCES work_orders (seq),
  PRIMARY KEY (member_id, priority_key, work_order_seq)
) STRICT, WITHOUT ROWID;

CREATE TABLE work_order_counts (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  status TEXT NOT NULL,
  order_count INTEGER NOT NULL,
  PRIMARY KEY (org_id, status)
) STRICT, WITHOUT ROWID;

-- Turns a range of creation dates into a range of seq, which the search index can seek to.
CREATE TABLE work_order_days (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  utc_date TEXT NOT NULL,
  first_seq INTEGER NOT NULL,
  last_seq INTEGER NOT NULL,
  PRIMARY KEY (org_id, utc_date)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER work_orders_after_insert AFTER INSERT ON work_orders
BEGIN
  INSERT INTO work_order_assignees
    SELECT value, new.priority_key, new.seq FROM json_each(new.assignee_ids_json);
  INSERT INTO work_order_counts VALUES (new.org_id, new.status, 1)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1;
  INSERT INTO work_order_days VALUES (new.org_id, substr(new.created_at, 1, 10), new.seq, new.seq)
    ON CONFLICT DO UPDATE SET last_seq = new.seq;
END;

CREATE TRIGGER work_orders_after_status_update AFTER UPDATE OF status ON work_orders
BEGIN
  UPDATE work_order_counts SET order_count = order_count - 1
    WHERE org_id = old.org_id AND status = old.status;
  INSERT INTO work_order_counts VALUES (new.org_id, new.status, 1)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1;
END;

CREATE TRIGGER work_orders_after_assignment_update
AFTER UPDATE OF assignee_ids_json, finished_at, priority, due_date ON work_orders
WHEN old.assignee_ids_json <> new.assignee_ids_json OR old.priority_key <> new.priority_key
BEGIN
  DELETE FROM work_order_assignees
    WHERE member_id IN (SELECT value FROM json_each(old.assignee_ids_json))
      AND priority_key = old.priority_key AND work_order_seq = old.seq;
  INSERT INTO work_order_assignees
    SELECT value, new.priority_key, new.seq FROM json_each(new.assignee_ids_json);
END;

-- Lets work that was saved before a member was taken off an order arrive after it.
CREATE TABLE unassignments (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  unassigned_at TEXT NOT NULL,
  PRIMARY KEY (work_order_id, member_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE status_changes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  from_status TEXT NOT NULL,
  to_status TEXT NOT NULL,
  changed_by TEXT NOT NULL REFERENCES members (id),
  changed_at TEXT NOT NULL,
  note TEXT
) STRICT;

CREATE INDEX status_changes_by_work_order ON status_changes (work_order_id);

CREATE TABLE checklist_items (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  sort_index INTEGER NOT NULL,
  text TEXT NOT NULL,
  done_by TEXT REFERENCES members (id),
  done_at TEXT
) STRICT;

CREATE INDEX checklist_items_by_work_order ON checklist_items (work_order_id, sort_index);
