CREATE INDEX assets_by_condition ON assets (org_id, condition, name) WHERE condition IS NOT NULL;
CREATE INDEX assets_by_install_year ON assets (class_id, install_year) WHERE install_year IS NOT NULL;
