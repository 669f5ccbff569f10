-- Lets the list show its cost under a status filter without reading every order.
ALTER TABLE work_order_counts ADD COLUMN cost_total_cents INTEGER NOT NULL DEFAULT 0;

REPLACE INTO work_order_counts
SELECT org_id, status, count(*), sum(cost_total_cents) FROM work_orders NOT INDEXED GROUP BY org_id, status;

-- No order of the day is due earlier, so a list that is sorted by due date can start there. As in
-- priority_key, '9' stands for no due date. It is never raised.
ALTER TABLE work_order_days ADD COLUMN min_due_date TEXT NOT NULL DEFAULT '';

REPLACE INTO work_order_days
SELECT org_id, substr(created_at, 1, 10), min(seq), max(seq), min(coalesce(due_date, '9'))
FROM work_orders NOT INDEXED GROUP BY 1, 2;

CREATE TRIGGER work_orders_after_due_date_update AFTER UPDATE OF due_date ON work_orders
BEGIN
  UPDATE work_order_days SET min_due_date = min(min_due_date, coalesce(new.due_date, '9'))
    WHERE org_id = new.org_id AND utc_date = substr(new.created_at, 1, 10);
END;

DROP TRIGGER work_orders_after_insert;
CREATE TRIGGER work_orders_after_insert AFTER INSERT ON work_orders
BEGIN
  INSERT INTO work_order_assignees
    SELECT value, new.priority_key, new.seq FROM json_each(new.assignee_ids_json);
  INSERT INTO work_order_counts VALUES (new.org_id, new.status, 1, new.cost_total_cents)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1, cost_total_cents = cost_total_cents + new.cost_total_cents;
  INSERT INTO work_order_days
    VALUES (new.org_id, substr(new.created_at, 1, 10), new.seq, new.seq, coalesce(new.due_date, '9'))
    ON CONFLICT DO UPDATE SET last_seq = new.seq, min_due_date = min(min_due_date, excluded.min_due_date);
END;

DROP TRIGGER work_orders_after_status_update;
CREATE TRIGGER work_orders_after_status_or_cost_update AFTER UPDATE OF status, cost_total_cents ON work_orders
WHEN old.status <> new.status OR old.cost_total_cents <> new.cost_total_cents
BEGIN
  UPDATE work_order_counts SET order_count = order_count - 1, cost_total_cents = cost_total_cents - old.cost_total_cents
    WHERE org_id = old.org_id AND status = old.status;
  INSERT INTO work_order_counts VALUES (new.org_id, new.status, 1, new.cost_total_cents)
    ON CONFLICT DO UPDATE SET order_count = order_count + 1, cost_total_cents = cost_total_cents + new.cost_total_cents;
END;
