ALTER TABLE schedules ADD COLUMN asset_class_id TEXT REFERENCES asset_classes (id);
ALTER TABLE schedules ADD COLUMN on_demand INTEGER NOT NULL DEFAULT 0;
ALTER TABLE schedules ADD COLUMN ended_at TEXT;

-- The request that ran the schedule by hand. Its orders are extra, and fill no period.
ALTER TABLE schedule_orders ADD COLUMN run_id TEXT;
DROP INDEX schedule_orders_by_period;
CREATE UNIQUE INDEX schedule_orders_by_period
  ON schedule_orders (schedule_id, period, coalesce(asset_id, ''), coalesce(run_id, ''));
CREATE INDEX schedule_orders_by_run ON schedule_orders (run_id) WHERE run_id IS NOT NULL;

-- One row for each order that a schedule has yet to create, move or cancel.
CREATE TABLE schedule_tasks (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  schedule_id TEXT NOT NULL REFERENCES schedules (id),
  action TEXT NOT NULL CHECK (action IN ('create', 'carry', 'move', 'cancel')),
  asset_id TEXT,
  work_order_id TEXT,
  due_date TEXT,
  batch_id TEXT NOT NULL,
  -- Null when the scheduler queued it.
  actor_id TEXT,
  run_id TEXT,
  project_id TEXT
) STRICT;

CREATE INDEX schedule_tasks_by_schedule ON schedule_tasks (schedule_id);

-- Lets a batch that spans several transactions add to one notification.
ALTER TABLE notifications ADD COLUMN batch_id TEXT;
CREATE INDEX notifications_by_batch ON notifications (batch_id, member_id) WHERE batch_id IS NOT NULL;
