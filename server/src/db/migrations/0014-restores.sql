-- One row. Each backup records this id, so that databases can share a BACKUP_DIR.
CREATE TABLE database_identity (id TEXT NOT NULL) STRICT;

INSERT INTO database_identity (id) VALUES (lower(hex(randomblob(16))));

CREATE TABLE restores (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  backup_at TEXT NOT NULL,
  restored_at TEXT NOT NULL,
  -- Set when changes since the backup are unknown, until an administrator confirms the checklist.
  needs_confirmation INTEGER NOT NULL
) STRICT;

CREATE INDEX restores_by_organization ON restores (org_id);

-- Lower numbers may belong to work orders that a restore removed.
ALTER TABLE organizations ADD COLUMN min_work_order_no INTEGER NOT NULL DEFAULT 1;
