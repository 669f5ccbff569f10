-- Timestamps are UTC ISO 8601 text, dates are YYYY-MM-DD, and amounts are whole cents.
-- Rates have at most four decimals, which a REAL stores and returns unchanged.

CREATE TABLE organizations (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  tax_rate_pct REAL NOT NULL,
  time_zone TEXT NOT NULL,
  overtime_multiplier REAL NOT NULL DEFAULT 1.5,
  next_invoice_no INTEGER NOT NULL DEFAULT 1,
  address TEXT,
  payment_instructions TEXT,
  notify_reporters INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE accounts (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  account_id TEXT UNIQUE REFERENCES accounts (id),
  name TEXT NOT NULL COLLATE NOCASE,
  email TEXT,
  phone TEXT,
  role TEXT NOT NULL CHECK (role IN ('admin', 'supervisor', 'field')),
  hourly_rate REAL NOT NULL,
  active INTEGER NOT NULL,
  invited_at TEXT,
  invite_status TEXT CHECK (invite_status IN ('queued', 'sent', 'failed')),
  last_seen_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, email)
) STRICT;

CREATE INDEX members_by_name ON members (org_id, name, id);

CREATE TABLE sessions (
  token_hash TEXT PRIMARY KEY,
  account_id TEXT NOT NULL REFERENCES accounts (id),
  last_used_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX sessions_by_account ON sessions (account_id);

-- subject_id is a member for an invite and an account for a reset.
CREATE TABLE one_time_codes (
  purpose TEXT NOT NULL CHECK (purpose IN ('invite', 'reset')),
  subject_id TEXT NOT NULL,
  code_hash TEXT NOT NULL UNIQUE,
  expires_at TEXT NOT NULL,
  PRIMARY KEY (purpose, subject_id)
) STRICT;

-- A code is generated when its mail is sent, so that the queue never holds one in plain text.
CREATE TABLE mail_queue (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  recipient TEXT NOT NULL,
  subject TEXT NOT NULL,
  body TEXT NOT NULL,
  code_purpose TEXT,
  code_subject_id TEXT,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  next_attempt_at TEXT NOT NULL,
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX mail_queue_by_next_attempt ON mail_queue (next_attempt_at);
