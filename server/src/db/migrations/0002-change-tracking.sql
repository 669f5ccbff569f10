-- Outlives the record itself, so that a replayed create cannot restore a deleted record.
CREATE TABLE record_ids (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_type TEXT NOT NULL,
  created_by TEXT REFERENCES members (id)
) STRICT, WITHOUT ROWID;

CREATE TABLE field_times (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_id TEXT NOT NULL,
  field_name TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  PRIMARY KEY (record_id, field_name)
) STRICT, WITHOUT ROWID;

CREATE TABLE audit_log (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_type TEXT NOT NULL,
  record_id TEXT NOT NULL,
  work_order_id TEXT REFERENCES work_orders (id),
  action TEXT NOT NULL,
  actor_id TEXT REFERENCES members (id),
  at TEXT NOT NULL,
  before_json TEXT,
  after_json TEXT
) STRICT;

CREATE INDEX audit_log_by_work_order ON audit_log (work_order_id) WHERE work_order_id IS NOT NULL;

CREATE TRIGGER audit_log_rejects_update BEFORE UPDATE ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

CREATE TRIGGER audit_log_rejects_delete BEFORE DELETE ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'audit_log is append-only');
END;

-- Former rates of members and equipment, for work that was saved before a change and arrives after it.
CREATE TABLE rate_history (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_id TEXT NOT NULL,
  hourly_rate REAL NOT NULL,
  replaced_at TEXT NOT NULL
) STRICT;

CREATE INDEX rate_history_by_record ON rate_history (record_id, replaced_at);
