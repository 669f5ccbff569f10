CREATE TABLE asset_classes (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  type TEXT NOT NULL CHECK (type IN ('road_segment', 'lighting', 'common_space', 'other')),
  -- Arrays of { key, label, kind, choices }.
  fields_json TEXT NOT NULL,
  retired_fields_json TEXT NOT NULL DEFAULT '[]',
  life_years INTEGER,
  replacement_cost REAL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, name)
) STRICT;

ALTER TABLE assets ADD COLUMN class_id TEXT REFERENCES asset_classes (id);
ALTER TABLE assets ADD COLUMN attributes_json TEXT NOT NULL DEFAULT '{}';
ALTER TABLE assets ADD COLUMN install_year INTEGER;
-- That of its latest rating.
ALTER TABLE assets ADD COLUMN condition TEXT;

DROP INDEX assets_by_name;
DROP INDEX assets_by_position;
CREATE INDEX assets_by_name ON assets (org_id, name, seq, archived, type, class_id, condition, install_year);
CREATE INDEX assets_by_position ON assets (org_id, lat, lng, archived, type, class_id, condition, install_year);
CREATE INDEX assets_by_class ON assets (class_id, org_id, name, seq, archived, condition, install_year)
  WHERE class_id IS NOT NULL;

-- An index of attributes_json. It is in the list's order, so a page by any value is one seek.
CREATE TABLE asset_values (
  org_seq INTEGER NOT NULL,
  field_key TEXT NOT NULL,
  value TEXT NOT NULL COLLATE NOCASE,
  asset_name TEXT NOT NULL COLLATE NOCASE,
  asset_seq INTEGER NOT NULL,
  asset_class_id TEXT,
  PRIMARY KEY (org_seq, field_key, value, asset_name, asset_seq)
) STRICT, WITHOUT ROWID;

-- Classes may share a key and its values, as signs and poles share a material.
CREATE INDEX asset_values_by_class ON asset_values (org_seq, field_key, value, asset_class_id, asset_name, asset_seq);

-- queries/assets/assetValues.js handles inserted and deleted assets.
CREATE TRIGGER assets_after_attributes_update AFTER UPDATE OF name, class_id, attributes_json ON assets
WHEN old.attributes_json <> '{}' OR new.attributes_json <> '{}'
BEGIN
  DELETE FROM asset_values
  WHERE (org_seq, field_key, value, asset_name, asset_seq) IN (
    SELECT o.seq, CAST(j.key AS TEXT), CAST(j.value AS TEXT), CAST(old.name AS TEXT), CAST(old.seq AS INTEGER)
    FROM organizations o, json_each(old.attributes_json) j WHERE o.id = old.org_id
  );
  INSERT INTO asset_values
  SELECT (SELECT seq FROM organizations WHERE id = new.org_id), key, CAST(value AS TEXT), new.name, new.seq, new.class_id
  FROM json_each(new.attributes_json);
END;

CREATE TABLE condition_ratings (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  asset_id TEXT NOT NULL REFERENCES assets (id),
  condition TEXT NOT NULL CHECK (condition IN ('excellent', 'good', 'fair', 'poor', 'critical')),
  at TEXT NOT NULL,
  work_order_id TEXT REFERENCES work_orders (id),
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX condition_ratings_by_organization ON condition_ratings (org_id);
CREATE INDEX condition_ratings_by_asset ON condition_ratings (asset_id, at);
CREATE INDEX condition_ratings_by_work_order ON condition_ratings (work_order_id) WHERE work_order_id IS NOT NULL;

-- The current class of the order's asset, copied so that reports read it from their index.
ALTER TABLE work_orders ADD COLUMN asset_class_id TEXT;

CREATE TRIGGER work_orders_after_asset_insert AFTER INSERT ON work_orders
WHEN (SELECT class_id FROM assets WHERE id = new.asset_id) IS NOT new.asset_class_id
BEGIN
  UPDATE work_orders SET asset_class_id = (SELECT class_id FROM assets WHERE id = new.asset_id) WHERE seq = new.seq;
END;

CREATE TRIGGER work_orders_after_asset_update AFTER UPDATE OF asset_id ON work_orders
BEGIN
  UPDATE work_orders SET asset_class_id = (SELECT class_id FROM assets WHERE id = new.asset_id) WHERE seq = new.seq;
END;

CREATE TRIGGER assets_after_class_update AFTER UPDATE OF class_id ON assets
BEGIN
  UPDATE work_orders SET asset_class_id = new.class_id WHERE asset_id = new.id;
END;
