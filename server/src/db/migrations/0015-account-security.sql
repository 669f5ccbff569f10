-- pending_email waits for its mailed confirmation.
ALTER TABLE accounts ADD COLUMN pending_email TEXT;
ALTER TABLE accounts ADD COLUMN password_changed_at TEXT;

-- A revoked session keeps its row, so that its device is told of the deactivation.
ALTER TABLE sessions ADD COLUMN revoked INTEGER NOT NULL DEFAULT 0;
UPDATE sessions SET revoked = 1 WHERE account_id IN (SELECT account_id FROM members WHERE NOT active);

-- A subject can now have several codes: one for each attempt to send the same mail.
ALTER TABLE one_time_codes RENAME TO previous_one_time_codes;
CREATE TABLE one_time_codes (
  purpose TEXT NOT NULL CHECK (purpose IN ('invite', 'reset', 'email', 'setup')),
  subject_id TEXT NOT NULL,
  code_hash TEXT PRIMARY KEY,
  expires_at TEXT NOT NULL
) STRICT;
INSERT INTO one_time_codes SELECT purpose, subject_id, code_hash, expires_at FROM previous_one_time_codes;
DROP TABLE previous_one_time_codes;
CREATE INDEX one_time_codes_by_subject ON one_time_codes (purpose, subject_id);

-- priority holds the values of MAIL_PRIORITIES in operations/mail.js.
ALTER TABLE mail_queue ADD COLUMN priority INTEGER NOT NULL DEFAULT 1;
ALTER TABLE mail_queue ADD COLUMN last_error TEXT;
UPDATE mail_queue SET priority = iif(code_purpose = 'reset', 3, 2) WHERE code_purpose IS NOT NULL;
DROP INDEX mail_queue_by_next_attempt;
CREATE INDEX mail_queue_by_priority ON mail_queue (priority DESC, next_attempt_at);
