CREATE TABLE log_entries (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  member_id TEXT NOT NULL REFERENCES members (id),
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  notes TEXT NOT NULL,
  photo_keys_json TEXT NOT NULL,
  lat REAL,
  lng REAL,
  hourly_rate REAL NOT NULL,
  overtime INTEGER NOT NULL,
  overtime_multiplier REAL NOT NULL,
  labor_cents INTEGER NOT NULL,
  -- An array of { desc, qty, unitCost }.
  materials_json TEXT NOT NULL,
  materials_cents INTEGER NOT NULL,
  saved_at TEXT NOT NULL,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX log_entries_by_work_order ON log_entries (work_order_id);
CREATE INDEX unpriced_log_entries ON log_entries (member_id) WHERE hourly_rate = 0;

CREATE TABLE equipment_uses (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  equipment_id TEXT NOT NULL REFERENCES equipment (id),
  start_at TEXT NOT NULL,
  end_at TEXT NOT NULL,
  hourly_rate REAL NOT NULL,
  cost_cents INTEGER NOT NULL,
  saved_at TEXT NOT NULL,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX equipment_uses_by_work_order ON equipment_uses (work_order_id);
CREATE INDEX equipment_uses_by_equipment ON equipment_uses (equipment_id, start_at);
CREATE INDEX unpriced_equipment_uses ON equipment_uses (equipment_id) WHERE hourly_rate = 0;

-- Each material that the organization has logged, with its latest price.
CREATE TABLE materials (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  search_text TEXT NOT NULL,
  description TEXT NOT NULL,
  unit_cost REAL NOT NULL,
  used_at TEXT NOT NULL,
  PRIMARY KEY (org_id, search_text)
) STRICT, WITHOUT ROWID;

CREATE INDEX materials_by_last_use ON materials (org_id, used_at);
