-- 1 for work that reached its order after the order was invoiced.
ALTER TABLE log_entries ADD COLUMN unbilled INTEGER NOT NULL DEFAULT 0;
ALTER TABLE equipment_uses ADD COLUMN unbilled INTEGER NOT NULL DEFAULT 0;

-- The part of cost_total_cents that comes from unbilled records.
ALTER TABLE work_orders ADD COLUMN unbilled_cents INTEGER NOT NULL DEFAULT 0;
-- When the order was put on the invoice named by invoice_id.
ALTER TABLE work_orders ADD COLUMN invoiced_at TEXT;

UPDATE work_orders SET invoiced_at = (SELECT created_at FROM invoices WHERE id = work_orders.invoice_id)
WHERE invoice_id IS NOT NULL;

-- A completed order was finished when Complete was pressed, not when that reached the server.
UPDATE work_orders SET finished_at = latest.changed_at
FROM (SELECT work_order_id, changed_at, max(seq) FROM status_changes GROUP BY work_order_id) AS latest
WHERE latest.work_order_id = work_orders.id AND status = 'completed' AND finished_at <> latest.changed_at;

-- Only an applied change moved its order. For the others, from_status is what the author saw.
ALTER TABLE status_changes ADD COLUMN outcome TEXT NOT NULL DEFAULT 'applied'
  CHECK (outcome IN ('applied', 'redundant', 'superseded'));
