-- uploaded_by is null for a photo from a paired public app.
CREATE TABLE media (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  uploaded_by TEXT REFERENCES members (id),
  created_at TEXT NOT NULL
) STRICT;

-- The log entries and issues that each upload is or was attached to.
CREATE TABLE media_links (
  media_id TEXT NOT NULL REFERENCES media (id),
  record_id TEXT NOT NULL,
  PRIMARY KEY (media_id, record_id)
) STRICT, WITHOUT ROWID;
