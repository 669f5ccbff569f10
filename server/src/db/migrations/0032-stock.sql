-- An item's former prices are in rate_history.
CREATE TABLE stock_items (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  unit TEXT NOT NULL,
  unit_cost REAL NOT NULL,
  reorder_level REAL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, name)
) STRICT;

CREATE TABLE stock_movements (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  stock_item_id TEXT NOT NULL REFERENCES stock_items (id),
  kind TEXT NOT NULL CHECK (kind IN ('delivery', 'count')),
  quantity REAL NOT NULL,
  at TEXT NOT NULL,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX stock_movements_by_item ON stock_movements (stock_item_id, kind, at);

-- Free text that counts as use of an item, in entries past and future. The entries do not change.
CREATE TABLE material_matches (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  stock_item_id TEXT NOT NULL REFERENCES stock_items (id),
  description TEXT NOT NULL,
  search_text TEXT NOT NULL,
  UNIQUE (org_id, search_text)
) STRICT;

DROP TABLE material_uses;

-- A row per material of a log entry. It gives the suggested prices and the use of stock.
CREATE TABLE material_uses (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  log_entry_id TEXT NOT NULL,
  -- Null for a material that was picked from the list.
  search_text TEXT,
  -- The item that was picked, or that search_text is matched to.
  stock_item_id TEXT REFERENCES stock_items (id),
  description TEXT NOT NULL,
  quantity REAL NOT NULL,
  unit_cost REAL NOT NULL,
  -- The entry's saved_at and start_at.
  used_at TEXT NOT NULL,
  start_at TEXT NOT NULL
) STRICT;

INSERT INTO material_uses (org_id, log_entry_id, search_text, description, quantity, unit_cost, used_at, start_at)
SELECT e.org_id, e.id, normalize_search_text(m.value ->> 'desc'), m.value ->> 'desc', m.value ->> 'qty',
       m.value ->> 'unitCost', e.saved_at, e.start_at
FROM log_entries e CROSS JOIN json_each(e.materials_json) m
WHERE e.materials_json <> '[]'
ORDER BY e.seq;

CREATE INDEX material_uses_by_entry ON material_uses (log_entry_id);
CREATE INDEX material_uses_by_material ON material_uses (org_id, search_text, used_at);
CREATE INDEX material_uses_by_stock_item ON material_uses (stock_item_id, start_at, quantity)
WHERE stock_item_id IS NOT NULL;
