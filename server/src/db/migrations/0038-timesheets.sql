ALTER TABLE organizations ADD COLUMN pay_period TEXT NOT NULL DEFAULT 'weekly';
-- The first day of any one pay period. The default is a Monday.
ALTER TABLE organizations ADD COLUMN pay_period_start TEXT NOT NULL DEFAULT '2026-01-05';

CREATE TABLE other_hours (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  code TEXT NOT NULL,
  date TEXT NOT NULL,
  hours REAL NOT NULL,
  overtime INTEGER NOT NULL,
  note TEXT,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX other_hours_by_member ON other_hours (member_id, date);

CREATE TABLE timesheet_approvals (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  from_date TEXT NOT NULL,
  to_date TEXT NOT NULL,
  approved_by TEXT NOT NULL REFERENCES members (id),
  approved_at TEXT NOT NULL
) STRICT;

CREATE INDEX timesheet_approvals_by_date ON timesheet_approvals (org_id, to_date);

-- What each approval froze, record by record. A line dated before its approval's period is an
-- adjustment, and may be negative. record_id names a log entry or other hours, and outlives them.
CREATE TABLE timesheet_lines (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  approval_id TEXT NOT NULL REFERENCES timesheet_approvals (id),
  record_id TEXT NOT NULL,
  member_id TEXT NOT NULL REFERENCES members (id),
  date TEXT NOT NULL,
  start_at TEXT,
  code TEXT NOT NULL,
  overtime INTEGER NOT NULL,
  account_code TEXT,
  duration_ms INTEGER NOT NULL
) STRICT;

CREATE INDEX timesheet_lines_by_approval ON timesheet_lines (approval_id, member_id);
CREATE INDEX timesheet_lines_by_record ON timesheet_lines (record_id);

-- The records that may differ from their approved lines, so that finding adjustments reads no other
-- history. The triggers list too many rather than too few: a local date is within a day of the UTC date.
CREATE TABLE timesheet_changes (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  record_id TEXT NOT NULL,
  PRIMARY KEY (org_id, record_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER log_entries_timesheet_insert AFTER INSERT ON log_entries
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = NEW.org_id AND to_date >= date(NEW.start_at, '-1 day'))
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (NEW.org_id, NEW.id);
END;

CREATE TRIGGER log_entries_timesheet_update AFTER UPDATE OF member_id, work_order_id, start_at, end_at, overtime ON log_entries
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = NEW.org_id AND to_date >= date(min(OLD.start_at, NEW.start_at), '-1 day'))
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (NEW.org_id, NEW.id);
END;

CREATE TRIGGER log_entries_timesheet_delete AFTER DELETE ON log_entries
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = OLD.org_id AND to_date >= date(OLD.start_at, '-1 day'))
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (OLD.org_id, OLD.id);
END;

CREATE TRIGGER other_hours_timesheet_insert AFTER INSERT ON other_hours
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = NEW.org_id AND to_date >= NEW.date)
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (NEW.org_id, NEW.id);
END;

CREATE TRIGGER other_hours_timesheet_update AFTER UPDATE OF member_id, code, date, hours, overtime ON other_hours
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = NEW.org_id AND to_date >= min(OLD.date, NEW.date))
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (NEW.org_id, NEW.id);
END;

CREATE TRIGGER other_hours_timesheet_delete AFTER DELETE ON other_hours
WHEN EXISTS (SELECT 1 FROM timesheet_approvals WHERE org_id = OLD.org_id AND to_date >= OLD.date)
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (OLD.org_id, OLD.id);
END;

CREATE TRIGGER timesheet_lines_delete AFTER DELETE ON timesheet_lines
BEGIN
  INSERT OR IGNORE INTO timesheet_changes VALUES (OLD.org_id, OLD.record_id);
END;

-- Approved entries keep their date in a new time zone, but an unapproved one can move into an approved period.
CREATE TRIGGER organizations_timesheet_time_zone AFTER UPDATE OF time_zone ON organizations
WHEN NEW.time_zone <> OLD.time_zone
BEGIN
  INSERT OR IGNORE INTO timesheet_changes
  SELECT e.org_id, e.id
  FROM timesheet_approvals a
  CROSS JOIN members m ON m.org_id = a.org_id
  CROSS JOIN log_entries e ON e.member_id = m.id
    AND e.start_at BETWEEN date(a.from_date, '-1 day') AND date(a.to_date, '+2 days')
  WHERE a.org_id = NEW.id
    AND NOT EXISTS (SELECT 1 FROM timesheet_lines l WHERE l.record_id = e.id AND l.start_at = e.start_at);
END;
