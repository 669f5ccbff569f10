ALTER TABLE checklist_items ADD COLUMN result TEXT CHECK (result IN ('pass', 'fail', 'not_applicable'));
ALTER TABLE checklist_items ADD COLUMN note TEXT;
ALTER TABLE checklist_items ADD COLUMN photo_keys_json TEXT NOT NULL DEFAULT '[]';
UPDATE checklist_items SET result = 'pass' WHERE done_at IS NOT NULL;

ALTER TABLE work_orders ADD COLUMN failed_count INTEGER NOT NULL DEFAULT 0;

-- The order whose failed checklist items made the report. work_order_id names the repair.
ALTER TABLE issues ADD COLUMN inspection_order_id TEXT REFERENCES work_orders (id);
CREATE UNIQUE INDEX issues_by_inspection ON issues (inspection_order_id) WHERE inspection_order_id IS NOT NULL;
