-- A notification can be about any type of record, or about several records at once.
CREATE TABLE new_notifications (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  kind TEXT NOT NULL,
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  -- These three are copied, because the member may lose the right to read the record's later values.
  record_number INTEGER,
  record_title TEXT NOT NULL,
  location TEXT,
  -- Above 1, the record is the first of that many.
  record_count INTEGER NOT NULL DEFAULT 1,
  note TEXT,
  -- An object whose fields depend on the kind.
  details_json TEXT NOT NULL DEFAULT '{}',
  actor_id TEXT REFERENCES members (id),
  created_at TEXT NOT NULL,
  read_at TEXT
) STRICT;

INSERT INTO new_notifications
  (seq, id, org_id, member_id, kind, record_type, record_id, record_number, record_title, actor_id, created_at, read_at)
SELECT seq, id, org_id, member_id, kind, 'workOrder', work_order_id, work_order_number, work_order_title,
       actor_id, created_at, read_at
FROM notifications;

UPDATE new_notifications
SET details_json = json_object('scheduleId', (SELECT schedule_id FROM work_orders WHERE id = record_id))
WHERE actor_id IS NULL;

DROP TABLE notifications;
ALTER TABLE new_notifications RENAME TO notifications;

CREATE INDEX notifications_by_member ON notifications (member_id);
CREATE INDEX unread_notifications ON notifications (member_id, org_id, read_at) WHERE read_at IS NULL;
