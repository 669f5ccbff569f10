ALTER TABLE organizations ADD COLUMN fiscal_year_start_month INTEGER NOT NULL DEFAULT 1;

ALTER TABLE saved_reports ADD COLUMN compare INTEGER NOT NULL DEFAULT 0;
-- The order filters, under their query parameters.
ALTER TABLE saved_reports ADD COLUMN filters_json TEXT NOT NULL DEFAULT '{}';
