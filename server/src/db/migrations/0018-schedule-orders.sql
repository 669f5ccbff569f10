-- The work order that a schedule made for one asset, or for its own pin, in one period.
-- A period is named by the date on which the schedule is due in it.
CREATE TABLE schedule_orders (
  work_order_id TEXT PRIMARY KEY REFERENCES work_orders (id),
  org_id TEXT NOT NULL REFERENCES organizations (id),
  schedule_id TEXT NOT NULL REFERENCES schedules (id),
  period TEXT NOT NULL,
  asset_id TEXT REFERENCES assets (id)
) STRICT;

CREATE UNIQUE INDEX schedule_orders_by_period ON schedule_orders (schedule_id, period, coalesce(asset_id, ''));

-- The first edit of an order's due date holds the date that it was made for.
INSERT OR IGNORE INTO schedule_orders (work_order_id, org_id, schedule_id, period, asset_id)
SELECT w.id, w.org_id, w.schedule_id,
       coalesce((SELECT before_json ->> 'dueDate' FROM audit_log
                 WHERE work_order_id = w.id AND before_json ->> 'dueDate' IS NOT NULL
                 ORDER BY seq LIMIT 1), w.due_date),
       w.asset_id
FROM work_orders w
WHERE w.schedule_id IS NOT NULL
  AND NOT (w.status = 'cancelled' AND EXISTS (
    SELECT 1 FROM status_changes WHERE work_order_id = w.id AND note = 'Its schedule''s dates were changed.'))
ORDER BY w.seq;

ALTER TABLE schedules DROP COLUMN kept_due_dates_json;
