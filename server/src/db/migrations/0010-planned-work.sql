CREATE TABLE schedules (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  title TEXT NOT NULL COLLATE NOCASE,
  description TEXT NOT NULL,
  category TEXT NOT NULL,
  priority TEXT NOT NULL,
  lat REAL,
  lng REAL,
  address TEXT,
  asset_ids_json TEXT NOT NULL,
  assignee_ids_json TEXT NOT NULL,
  checklist_json TEXT NOT NULL,
  every_json TEXT NOT NULL,
  months_json TEXT NOT NULL,
  first_due_date TEXT NOT NULL,
  lead_days INTEGER NOT NULL,
  paused INTEGER NOT NULL,
  -- The latest due date that has been handled. Only later dates get work orders.
  last_due_date TEXT,
  -- Later dates that kept their work orders through a change of the recurrence.
  kept_due_dates_json TEXT NOT NULL DEFAULT '[]',
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX schedules_by_title ON schedules (org_id, title, id);

CREATE TABLE notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL,
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  -- Copied, because a member who was taken off the order may not read its later title.
  work_order_number INTEGER NOT NULL,
  work_order_title TEXT NOT NULL,
  actor_id TEXT REFERENCES members (id),
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;

CREATE INDEX notifications_by_member ON notifications (member_id);
CREATE INDEX unread_notifications ON notifications (member_id, org_id, read_at) WHERE read_at IS NULL;
