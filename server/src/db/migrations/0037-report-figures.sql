ALTER TABLE organizations ADD COLUMN fiscal_year_start_month INTEGER NOT NULL DEFAULT 1;
-- The orders up to this seq still await their district under the latest boundaries.
ALTER TABLE organizations ADD COLUMN district_backlog_seq INTEGER;

ALTER TABLE saved_reports ADD COLUMN compare INTEGER NOT NULL DEFAULT 0;
-- The order filters, under their query parameters.
ALTER TABLE saved_reports ADD COLUMN filters_json TEXT NOT NULL DEFAULT '{}';
