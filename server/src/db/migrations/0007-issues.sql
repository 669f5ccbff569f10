-- endpoint_id is the unguessable part of the pairing's Open311 URL.
CREATE TABLE pairings (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  endpoint_id TEXT NOT NULL UNIQUE,
  key_hash TEXT NOT NULL,
  created_at TEXT NOT NULL,
  revoked_at TEXT
) STRICT;

CREATE INDEX pairings_by_age ON pairings (org_id, created_at, id);

-- external_id is a report's id in an imported file; client_report_id is its id in a paired app.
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
  pairing_id TEXT REFERENCES pairings (id),
  client_report_id TEXT,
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
CREATE INDEX issues_by_pairing ON issues (pairing_id, submitted_at) WHERE pairing_id IS NOT NULL;
CREATE UNIQUE INDEX issues_by_client_report_id ON issues (pairing_id, client_report_id) WHERE client_report_id IS NOT NULL;

CREATE VIRTUAL TABLE issues_search USING fts5 (
  terms, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '_'", prefix = '5 6 7'
);

-- The Open311 updates feed. Only reports from a paired app have rows here.
CREATE TABLE issue_updates (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  pairing_id TEXT NOT NULL REFERENCES pairings (id),
  issue_id TEXT NOT NULL REFERENCES issues (id),
  status TEXT NOT NULL,
  description TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX issue_updates_by_pairing ON issue_updates (pairing_id, created_at);
CREATE INDEX issue_updates_by_issue ON issue_updates (issue_id);

-- Who was mailed about which outcome. record_id is a completed work order or a rejected report.
CREATE TABLE outcome_mails (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_id TEXT NOT NULL,
  recipient TEXT NOT NULL,
  PRIMARY KEY (record_id, recipient)
) STRICT, WITHOUT ROWID;
