CREATE TABLE districts (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  -- Changes whenever boundary_json is written.
  revision TEXT NOT NULL,
  west REAL NOT NULL,
  south REAL NOT NULL,
  east REAL NOT NULL,
  north REAL NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  -- A GeoJSON MultiPolygon. It is last, so that reading another column skips its overflow pages.
  boundary_json TEXT NOT NULL
) STRICT;

CREATE INDEX districts_by_organization ON districts (org_id, sort_index);

-- Derived from lat and lng by queries/orderDistricts.js.
ALTER TABLE work_orders ADD COLUMN district_id TEXT;

CREATE INDEX work_orders_by_district ON work_orders (district_id) WHERE district_id IS NOT NULL;
