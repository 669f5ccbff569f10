-- The comment that a notification announces and quotes.
ALTER TABLE notifications ADD COLUMN comment_id TEXT REFERENCES comments (id) ON DELETE CASCADE;

CREATE INDEX notifications_by_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;
