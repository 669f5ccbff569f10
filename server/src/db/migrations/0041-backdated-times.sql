-- The value that each backdated time had. It is restored once the clock has jumped forward by remaining_ms.
CREATE TABLE backdated_times (
  table_name TEXT NOT NULL,
  row_key TEXT NOT NULL,
  original_time TEXT NOT NULL,
  remaining_ms INTEGER NOT NULL,
  PRIMARY KEY (table_name, row_key, original_time)
) STRICT, WITHOUT ROWID;

-- One row, kept current while backdated_times has any, so that a jump shows across a restart.
CREATE TABLE clock_reading (read_at TEXT) STRICT;
INSERT INTO clock_reading VALUES (NULL);
