CREATE TABLE issues (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  category TEXT NOT NULL,
  text TEXT NOT NULL,
  photo_urls_json TEXT NOT NULL,
  photo_keys_json TEXT NOT NULL,
  lat REAL,
  lng REAL,
  address TEXT,
  reporter_contact TEXT,
  external_id TEXT,
  submitted_at TEXT NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('new', 'converted', 'duplicate', 'rejected')),
  work_order_id TEXT REFERENCES work_orders (id),
  reject_reason TEXT,
  created_by TEXT REFERENCES members (id),
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX issues_by_age ON issues (org_id, submitted_at);
CREATE INDEX issues_by_state ON issues (org_id, state, submitted_at);
CREATE INDEX issues_by_position ON issues (org_id, state, lat, lng);
CREATE UNIQUE INDEX issues_by_external_id ON issues (org_id, external_id) WHERE external_id IS NOT NULL;
CREATE INDEX issues_by_work_order ON issues (work_order_id) WHERE work_order_id IS NOT NULL;

CREATE VIRTUAL TABLE issues_search USING fts5 (
  terms, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '_'", prefix = '1 2 3'
);
