CREATE TABLE media (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  -- Null for a photo from a paired public app.
  uploaded_by TEXT REFERENCES members (id),
  created_at TEXT NOT NULL,
  -- When an upload that no record has attached may be deleted; null once one has.
  expires_at TEXT
) STRICT;

CREATE INDEX unattached_media ON media (expires_at) WHERE expires_at IS NOT NULL;

-- The log entries and issues that each upload is or was attached to.
CREATE TABLE media_links (
  media_id TEXT NOT NULL REFERENCES media (id),
  record_id TEXT NOT NULL,
  PRIMARY KEY (media_id, record_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER media_links_after_insert AFTER INSERT ON media_links
BEGIN
  UPDATE media SET expires_at = NULL WHERE id = new.media_id;
END;
