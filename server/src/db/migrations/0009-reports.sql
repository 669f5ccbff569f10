CREATE TABLE saved_reports (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  measures_json TEXT NOT NULL,
  group_by TEXT NOT NULL,
  -- When set, it takes precedence over the two dates.
  rolling_range TEXT,
  from_date TEXT,
  to_date TEXT,
  owner_id TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX saved_reports_by_name ON saved_reports (org_id, name, id);

-- Everything that dates an order in a report: its creation, its log entries and its equipment uses.
-- Times are milliseconds since the epoch, so nothing here depends on an organization's time zone.
CREATE VIEW order_activity_source AS
SELECT o.seq AS org_seq,
       CAST(round(unixepoch(s.start_at, 'subsec') * 1000) AS INTEGER) AS at_ms,
       s.record_type,
       s.record_seq,
       s.work_order_seq, s.category, s.labor_cents, s.equipment_cents, s.materials_cents,
       CAST(round(s.labor_seconds * 1000) AS INTEGER) AS labor_ms,
       -- Set by order_activity_after_insert.
       NULL AS previous_ms
FROM (
  SELECT 'order' AS record_type, w.seq AS record_seq, w.created_at AS start_at,
         w.org_id, w.seq AS work_order_seq, w.category,
         0 AS labor_cents, 0 AS equipment_cents, 0 AS materials_cents, 0 AS labor_seconds
  FROM work_orders w
  UNION ALL
  SELECT 'entry', e.seq, e.start_at, w.org_id, w.seq, w.category,
         e.labor_cents, 0, e.materials_cents, unixepoch(e.end_at, 'subsec') - unixepoch(e.start_at, 'subsec')
  FROM log_entries e JOIN work_orders w ON w.id = e.work_order_id
  UNION ALL
  SELECT 'use', u.seq, u.start_at, w.org_id, w.seq, w.category, 0, u.cost_cents, 0, 0
  FROM equipment_uses u JOIN work_orders w ON w.id = u.work_order_id
) s
CROSS JOIN organizations o ON o.id = s.org_id;

-- The view above, stored in time order by the triggers below.
CREATE TABLE order_activity (
  org_seq INTEGER NOT NULL,
  at_ms INTEGER NOT NULL,
  record_type TEXT NOT NULL,
  record_seq INTEGER NOT NULL,
  work_order_seq INTEGER NOT NULL,
  category TEXT NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  -- The time of the order's preceding row; null on its first.
  previous_ms INTEGER,
  -- An upper bound on the gap since previous_ms. queries/reportSql.js lists the same values.
  max_gap_days INTEGER GENERATED ALWAYS AS (
    CASE WHEN at_ms - previous_ms <= 86400000 THEN 1
         WHEN at_ms - previous_ms <= 86400000 * 4 THEN 4
         WHEN at_ms - previous_ms <= 86400000 * 16 THEN 16
         ELSE 1000000 END
  ) STORED,
  day_start_ms INTEGER GENERATED ALWAYS AS (unixepoch(at_ms / 1000.0, 'unixepoch', 'start of day') * 1000),
  PRIMARY KEY (org_seq, at_ms, record_type, record_seq)
) STRICT, WITHOUT ROWID;

CREATE INDEX order_activity_by_order ON order_activity (work_order_seq, at_ms, record_type, record_seq);
CREATE INDEX order_activity_by_gap ON order_activity (org_seq, max_gap_days, at_ms, previous_ms, category)
  WHERE previous_ms IS NOT NULL;

-- order_activity, summed by UTC day and category. first_count counts the rows without a previous_ms.
CREATE TABLE daily_activity (
  org_seq INTEGER NOT NULL,
  day_start_ms INTEGER NOT NULL,
  category TEXT NOT NULL,
  first_count INTEGER NOT NULL,
  labor_cents INTEGER NOT NULL,
  equipment_cents INTEGER NOT NULL,
  materials_cents INTEGER NOT NULL,
  labor_ms INTEGER NOT NULL,
  PRIMARY KEY (org_seq, day_start_ms, category)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER order_activity_after_insert AFTER INSERT ON order_activity
BEGIN
  INSERT INTO daily_activity VALUES (
    new.org_seq, new.day_start_ms, new.category, new.previous_ms IS NULL,
    new.labor_cents, new.equipment_cents, new.materials_cents, new.labor_ms
  ) ON CONFLICT DO UPDATE SET
    first_count = first_count + excluded.first_count,
    labor_cents = labor_cents + excluded.labor_cents,
    equipment_cents = equipment_cents + excluded.equipment_cents,
    materials_cents = materials_cents + excluded.materials_cents,
    labor_ms = labor_ms + excluded.labor_ms;
  UPDATE order_activity SET previous_ms = (
    SELECT at_ms FROM order_activity
    WHERE work_order_seq = new.work_order_seq
      AND (at_ms, record_type, record_seq) < (new.at_ms, new.record_type, new.record_seq)
    ORDER BY at_ms DESC LIMIT 1
  )
  WHERE (org_seq, at_ms, record_type, record_seq) = (new.org_seq, new.at_ms, new.record_type, new.record_seq);
  UPDATE order_activity SET previous_ms = new.at_ms
  WHERE (org_seq, at_ms, record_type, record_seq) = (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity
    WHERE work_order_seq = new.work_order_seq
      AND (at_ms, record_type, record_seq) > (new.at_ms, new.record_type, new.record_seq)
    ORDER BY at_ms, record_type, record_seq LIMIT 1
  );
END;

CREATE TRIGGER order_activity_after_delete AFTER DELETE ON order_activity
BEGIN
  UPDATE daily_activity SET
    first_count = first_count - (old.previous_ms IS NULL),
    labor_cents = labor_cents - old.labor_cents,
    equipment_cents = equipment_cents - old.equipment_cents,
    materials_cents = materials_cents - old.materials_cents,
    labor_ms = labor_ms - old.labor_ms
  WHERE org_seq = old.org_seq AND day_start_ms = old.day_start_ms AND category = old.category;
  UPDATE order_activity SET previous_ms = old.previous_ms
  WHERE (org_seq, at_ms, record_type, record_seq) = (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity
    WHERE work_order_seq = old.work_order_seq
      AND (at_ms, record_type, record_seq) > (old.at_ms, old.record_type, old.record_seq)
    ORDER BY at_ms, record_type, record_seq LIMIT 1
  );
END;

CREATE TRIGGER order_activity_after_update AFTER UPDATE OF previous_ms ON order_activity
WHEN (old.previous_ms IS NULL) <> (new.previous_ms IS NULL)
BEGIN
  UPDATE daily_activity SET first_count = first_count + iif(new.previous_ms IS NULL, 1, -1)
  WHERE org_seq = new.org_seq AND day_start_ms = new.day_start_ms AND category = new.category;
END;

-- An edit to a record deletes its rows of order_activity beforehand, and inserts them afterwards.

CREATE TRIGGER work_orders_activity_after_insert AFTER INSERT ON work_orders
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE record_type = 'order' AND record_seq = new.seq;
END;

CREATE TRIGGER work_orders_activity_before_update
BEFORE UPDATE OF category ON work_orders
BEGIN
  DELETE FROM order_activity WHERE (org_seq, at_ms, record_type, record_seq) IN (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity_source WHERE work_order_seq = old.seq
  );
END;

CREATE TRIGGER work_orders_activity_after_update
AFTER UPDATE OF category ON work_orders
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE work_order_seq = new.seq;
END;

CREATE TRIGGER log_entries_activity_after_insert AFTER INSERT ON log_entries
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE record_type = 'entry' AND record_seq = new.seq;
END;

CREATE TRIGGER log_entries_activity_before_update
BEFORE UPDATE OF work_order_id, start_at, end_at, labor_cents, materials_cents ON log_entries
BEGIN
  DELETE FROM order_activity WHERE (org_seq, at_ms, record_type, record_seq) IN (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity_source WHERE record_type = 'entry' AND record_seq = old.seq
  );
END;

CREATE TRIGGER log_entries_activity_after_update
AFTER UPDATE OF work_order_id, start_at, end_at, labor_cents, materials_cents ON log_entries
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE record_type = 'entry' AND record_seq = new.seq;
END;

CREATE TRIGGER log_entries_activity_before_delete BEFORE DELETE ON log_entries
BEGIN
  DELETE FROM order_activity WHERE (org_seq, at_ms, record_type, record_seq) IN (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity_source WHERE record_type = 'entry' AND record_seq = old.seq
  );
END;

CREATE TRIGGER equipment_uses_activity_after_insert AFTER INSERT ON equipment_uses
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE record_type = 'use' AND record_seq = new.seq;
END;

CREATE TRIGGER equipment_uses_activity_before_update
BEFORE UPDATE OF work_order_id, start_at, cost_cents ON equipment_uses
BEGIN
  DELETE FROM order_activity WHERE (org_seq, at_ms, record_type, record_seq) IN (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity_source WHERE record_type = 'use' AND record_seq = old.seq
  );
END;

CREATE TRIGGER equipment_uses_activity_after_update
AFTER UPDATE OF work_order_id, start_at, cost_cents ON equipment_uses
BEGIN
  INSERT INTO order_activity SELECT * FROM order_activity_source WHERE record_type = 'use' AND record_seq = new.seq;
END;

CREATE TRIGGER equipment_uses_activity_before_delete BEFORE DELETE ON equipment_uses
BEGIN
  DELETE FROM order_activity WHERE (org_seq, at_ms, record_type, record_seq) IN (
    SELECT org_seq, at_ms, record_type, record_seq FROM order_activity_source WHERE record_type = 'use' AND record_seq = old.seq
  );
END;
