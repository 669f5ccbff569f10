-- Trailing columns let a sorted list apply its filters without reading the rows.
DROP INDEX work_orders_by_priority;
CREATE INDEX work_orders_by_priority ON work_orders (
  org_id, priority_key, seq, status, category, due_date, invoice_id,
  work_type_id, asset_class_id, project_id, district_id, schedule_id
);

CREATE INDEX work_orders_by_due_date_key ON work_orders (
  org_id, due_date_key, seq, status, category, due_date, invoice_id,
  work_type_id, asset_class_id, project_id, district_id, schedule_id, assignee_ids_json
);

-- The index above also serves ranges of due dates.
DROP INDEX work_orders_by_due_date;
