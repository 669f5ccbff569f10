CREATE TABLE assets (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  type TEXT NOT NULL CHECK (type IN ('road_segment', 'lighting', 'common_space', 'other')),
  tag TEXT COLLATE NOCASE,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  address TEXT,
  notes TEXT,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, tag)
) STRICT;

CREATE INDEX assets_by_name ON assets (org_id, name, seq, archived, type);
CREATE INDEX assets_by_position ON assets (org_id, lat, lng, archived, type);

CREATE VIRTUAL TABLE assets_search USING fts5 (
  terms, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '_'", prefix = '5 6 7'
);

CREATE TABLE equipment (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  type TEXT NOT NULL,
  identifier TEXT NOT NULL COLLATE NOCASE,
  hourly_rate REAL NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('available', 'in_use', 'out_of_service')),
  out_of_service_at TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX equipment_by_name ON equipment (org_id, name, id);
CREATE INDEX equipment_by_identifier ON equipment (org_id, identifier);
