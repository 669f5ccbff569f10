-- When field_can_use_assets was last turned off. What a device saved earlier may still arrive.
ALTER TABLE organizations ADD COLUMN field_assets_disabled_at TEXT;
