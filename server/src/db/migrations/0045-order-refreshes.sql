-- The orders that have yet to follow a change which reaches too many for one transaction.
-- `kind` is a key of REFRESHERS in operations/workOrders/orderRefreshes.js. A deleted order's row is skipped.
CREATE TABLE order_refreshes (
  kind TEXT NOT NULL,
  work_order_seq INTEGER NOT NULL,
  PRIMARY KEY (kind, work_order_seq)
) STRICT, WITHOUT ROWID;
