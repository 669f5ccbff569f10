CREATE INDEX assets_by_condition ON assets (org_id, condition, name) WHERE condition IS NOT NULL;
