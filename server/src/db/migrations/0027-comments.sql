CREATE TABLE comments (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT REFERENCES work_orders (id),
  issue_id TEXT REFERENCES issues (id),
  asset_id TEXT REFERENCES assets (id),
  invoice_id TEXT REFERENCES invoices (id),
  text TEXT NOT NULL,
  media_keys_json TEXT NOT NULL,
  -- When it was written, which precedes created_at for a device that was offline.
  saved_at TEXT NOT NULL,
  edited_at TEXT,
  -- Null for a resident's comment from a paired public app, which has the next five columns.
  created_by TEXT REFERENCES members (id),
  resident_name TEXT,
  resident_contact TEXT,
  photo_urls_json TEXT NOT NULL DEFAULT '[]',
  says_not_fixed INTEGER NOT NULL DEFAULT 0,
  client_update_id TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK ((work_order_id IS NOT NULL) + (issue_id IS NOT NULL) + (asset_id IS NOT NULL) + (invoice_id IS NOT NULL) = 1)
) STRICT;

CREATE INDEX comments_by_organization ON comments (org_id);
CREATE INDEX comments_by_work_order ON comments (work_order_id, saved_at) WHERE work_order_id IS NOT NULL;
CREATE INDEX comments_by_issue ON comments (issue_id, saved_at) WHERE issue_id IS NOT NULL;
CREATE INDEX comments_by_asset ON comments (asset_id, saved_at) WHERE asset_id IS NOT NULL;
CREATE INDEX comments_by_invoice ON comments (invoice_id, saved_at) WHERE invoice_id IS NOT NULL;

-- When a resident said that finished work is not fixed; null once the office has dealt with it.
ALTER TABLE issues ADD COLUMN not_fixed_at TEXT;
CREATE INDEX not_fixed_issues ON issues (org_id, inbox_rank, submitted_at) WHERE not_fixed_at IS NOT NULL;

-- The index gains the notes of log entries.
SELECT request_rebuild('work_orders_search');
