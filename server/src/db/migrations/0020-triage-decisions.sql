ALTER TABLE issues ADD COLUMN decided_by TEXT REFERENCES members (id);
ALTER TABLE issues ADD COLUMN decided_at TEXT;

-- With max(), SQLite takes the other columns from the newest entry.
UPDATE issues SET decided_by = decision.actor_id, decided_at = decision.at
FROM (SELECT record_id, actor_id, at, max(seq) FROM audit_log
      WHERE record_type = 'issue' AND after_json ->> 'state' IS NOT NULL GROUP BY record_id) decision
WHERE decision.record_id = issues.id AND issues.state <> 'new';

UPDATE issues SET lat = NULL, lng = NULL WHERE lat = 0 AND lng = 0;

CREATE INDEX work_orders_by_source_issue ON work_orders (source_issue_id) WHERE source_issue_id IS NOT NULL;

-- The mail can be recalled while mail_seq is still in mail_queue.
ALTER TABLE outcome_mails ADD COLUMN issue_id TEXT REFERENCES issues (id);
ALTER TABLE outcome_mails ADD COLUMN mail_seq INTEGER;

CREATE INDEX outcome_mails_by_issue ON outcome_mails (issue_id);
