CREATE INDEX log_entries_by_member ON log_entries (member_id, start_at);

-- A row per material of a log entry, so that a deleted or corrected price gives way to the one before.
CREATE TABLE material_uses (
  seq INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  log_entry_id TEXT NOT NULL,
  search_text TEXT NOT NULL,
  description TEXT NOT NULL,
  unit_cost REAL NOT NULL,
  used_at TEXT NOT NULL
) STRICT;

INSERT INTO material_uses (org_id, log_entry_id, search_text, description, unit_cost, used_at)
SELECT e.org_id, e.id, normalize_search_text(m.value ->> 'desc'), m.value ->> 'desc', m.value ->> 'unitCost', e.saved_at
FROM log_entries e CROSS JOIN json_each(e.materials_json) m
WHERE e.materials_json <> '[]'
ORDER BY e.seq;

CREATE INDEX material_uses_by_entry ON material_uses (log_entry_id);
CREATE INDEX material_uses_by_material ON material_uses (org_id, search_text, used_at);

-- Drops the prices of entries that were deleted or corrected.
DELETE FROM materials;
INSERT OR REPLACE INTO materials (org_id, search_text, description, unit_cost, used_at)
SELECT org_id, search_text, description, unit_cost, used_at FROM material_uses ORDER BY used_at, seq;
