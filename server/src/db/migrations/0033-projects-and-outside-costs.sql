CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  name TEXT NOT NULL COLLATE NOCASE,
  reference TEXT,
  location TEXT,
  description TEXT NOT NULL,
  archived INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX projects_by_creation ON projects (org_id, created_at, id);

ALTER TABLE work_orders ADD COLUMN project_id TEXT REFERENCES projects (id);

-- Holds what a project's totals and its sorted lists need, so that neither reads the rows.
CREATE INDEX work_orders_by_project ON work_orders (project_id, status, cost_total_cents, org_id, priority_key, due_date_key)
  WHERE project_id IS NOT NULL;

ALTER TABLE organizations ADD COLUMN fringe_pct REAL;
ALTER TABLE organizations ADD COLUMN overtime_fringe_pct REAL;

ALTER TABLE members ADD COLUMN employee_id TEXT;
ALTER TABLE members ADD COLUMN job_title TEXT;
-- Null stands for the organization's percentage.
ALTER TABLE members ADD COLUMN fringe_pct REAL;
ALTER TABLE members ADD COLUMN overtime_fringe_pct REAL;

ALTER TABLE equipment ADD COLUMN cost_code TEXT;
-- Null stands for the rate at which each use was logged.
ALTER TABLE equipment ADD COLUMN claim_rate REAL;

ALTER TABLE equipment_uses ADD COLUMN operator_id TEXT REFERENCES members (id);

CREATE TABLE outside_costs (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  work_order_id TEXT NOT NULL REFERENCES work_orders (id),
  kind TEXT NOT NULL CHECK (kind IN ('contract', 'rental', 'other')),
  vendor TEXT NOT NULL,
  reference TEXT,
  description TEXT,
  date TEXT NOT NULL,
  -- Negative for a credit.
  amount_cents INTEGER NOT NULL,
  media_keys_json TEXT NOT NULL,
  unbilled INTEGER NOT NULL,
  created_by TEXT NOT NULL REFERENCES members (id),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE INDEX outside_costs_by_organization ON outside_costs (org_id);
CREATE INDEX outside_costs_by_work_order ON outside_costs (work_order_id, date);
