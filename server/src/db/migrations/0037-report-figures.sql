ALTER TABLE organizations ADD COLUMN fiscal_year_start_month INTEGER NOT NULL DEFAULT 1;
-- The orders up to this seq still await their district under the latest boundaries.
ALTER TABLE organizations ADD COLUMN district_backlog_seq INTEGER;

ALTER TABLE saved_reports ADD COLUMN compare INTEGER NOT NULL DEFAULT 0;
-- The order filters, under their query parameters.
ALTER TABLE saved_reports ADD COLUMN filters_json TEXT NOT NULL DEFAULT '{}';

-- Each combination of the fields by which reports group and filter. A subtotal refers to its
-- order's, so that a report reads small rows and no work order.
CREATE TABLE order_profiles (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  status TEXT NOT NULL,
  category TEXT NOT NULL,
  work_type_id TEXT,
  asset_class_id TEXT,
  project_id TEXT,
  district_id TEXT
) STRICT;

CREATE INDEX order_profiles_by_fields
  ON order_profiles (org_id, category, work_type_id, district_id, asset_class_id, project_id, status);

ALTER TABLE cost_subtotals ADD COLUMN profile_seq INTEGER NOT NULL DEFAULT 0;
ALTER TABLE cost_subtotals ADD COLUMN asset_seq INTEGER;
ALTER TABLE cost_subtotals ADD COLUMN quantity REAL;
ALTER TABLE cost_lines ADD COLUMN quantity REAL;

-- These two hold every field by which reports group and filter, so that response figures read no work order.
CREATE INDEX work_orders_by_target_date ON work_orders (
  org_id, target_date, finished_at, reported_at,
  status, category, work_type_id, district_id, asset_class_id, project_id, asset_id, assignee_ids_json
) WHERE target_date IS NOT NULL;

CREATE INDEX completed_orders_by_time ON work_orders (
  org_id, finished_at, reported_at, unixepoch(finished_at) - unixepoch(reported_at),
  status, category, work_type_id, district_id, asset_class_id, project_id, asset_id, assignee_ids_json
) WHERE status = 'completed';

SELECT request_rebuild('cost_ledger');
