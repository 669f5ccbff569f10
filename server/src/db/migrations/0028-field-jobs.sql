ALTER TABLE work_orders ADD COLUMN needs_review INTEGER NOT NULL DEFAULT 0;

CREATE INDEX orders_needing_review ON work_orders (org_id) WHERE needs_review;

-- When field_can_create_orders was last turned off. A job that was started earlier may still arrive.
ALTER TABLE organizations ADD COLUMN field_orders_disabled_at TEXT;

-- Reports are now found by their number and their reporter's contact.
SELECT request_rebuild('issues_search');
