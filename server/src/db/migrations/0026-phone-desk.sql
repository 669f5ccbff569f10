ALTER TABLE issues ADD COLUMN number INTEGER NOT NULL DEFAULT 0;
-- Null for a report that the office entered before channels were recorded.
ALTER TABLE issues ADD COLUMN channel TEXT;
ALTER TABLE issues ADD COLUMN urgent INTEGER NOT NULL DEFAULT 0;
ALTER TABLE issues ADD COLUMN asset_id TEXT REFERENCES assets (id);
ALTER TABLE issues ADD COLUMN inbox_rank INTEGER AS (urgent AND state = 'new');

UPDATE issues SET number = numbered.number, channel = CASE
    WHEN pairing_id IS NOT NULL THEN 'app'
    WHEN external_id IS NOT NULL THEN 'import'
    WHEN (SELECT role FROM members WHERE id = issues.created_by) = 'field' THEN 'crew'
  END
FROM (SELECT seq, row_number() OVER (PARTITION BY org_id ORDER BY submitted_at, seq) AS number FROM issues) numbered
WHERE numbered.seq = issues.seq;

CREATE UNIQUE INDEX issues_by_number ON issues (org_id, number);
CREATE INDEX issues_by_asset ON issues (asset_id, submitted_at) WHERE asset_id IS NOT NULL;
DROP INDEX issues_by_age;
CREATE INDEX issues_by_rank ON issues (org_id, inbox_rank, submitted_at);
DROP INDEX issues_by_state;
CREATE INDEX issues_by_state ON issues (org_id, state, inbox_rank, submitted_at);

-- Lower numbers may belong to reports that a restore removed.
ALTER TABLE organizations ADD COLUMN min_issue_no INTEGER NOT NULL DEFAULT 1;
ALTER TABLE organizations ADD COLUMN on_call_email TEXT;
ALTER TABLE organizations ADD COLUMN mail_every_report INTEGER NOT NULL DEFAULT 0;
ALTER TABLE organizations ADD COLUMN field_can_create_orders INTEGER NOT NULL DEFAULT 0;
ALTER TABLE organizations ADD COLUMN field_can_use_assets INTEGER NOT NULL DEFAULT 0;

-- A view of the search index's terms, which stores nothing.
CREATE VIRTUAL TABLE issues_search_terms USING fts5vocab (issues_search, instance);

SELECT request_rebuild('issues_search');
