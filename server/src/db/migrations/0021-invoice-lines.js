import { randomUUID } from "node:crypto";

// A generated line read "#12 Title: Labor, 2 h", "#12 Title: Equipment, 2 h" or "#12 Title: Material".
function inferOrigin({ desc }, orderIdsByNumber) {
  const workOrderId = orderIdsByNumber.get(Number(desc.match(/^#(\d+) /)?.[1]));
  if (!workOrderId) return { workOrderId: null, costKind: null };
  const timeLabel = desc.match(/: (Labor|Equipment), \d[^:]*$/)?.[1];
  const costKind = timeLabel
    ? `${timeLabel.toLowerCase()}Cost`
    : "materialsCost";
  return { workOrderId, costKind };
}

function identifyInvoiceLines(db) {
  const selectLines = db
    .prepare("SELECT lines_json FROM invoices WHERE id = ?")
    .pluck();
  const selectOrders = db
    .prepare(
      `SELECT w.number, w.id FROM invoices i CROSS JOIN json_each(i.work_order_ids_json) ids
       CROSS JOIN work_orders w ON w.id = ids.value WHERE i.id = ?`,
    )
    .raw();
  const updateLines = db.prepare(
    "UPDATE invoices SET lines_json = ? WHERE id = ?",
  );

  for (const id of db.prepare("SELECT id FROM invoices").pluck().all()) {
    const orderIdsByNumber = new Map(selectOrders.all(id));
    const lines = JSON.parse(selectLines.get(id)).map((line) => ({
      id: randomUUID(),
      ...line,
      ...inferOrigin(line, orderIdsByNumber),
    }));
    updateLines.run(JSON.stringify(lines), id);
  }
}

export default function linkInvoiceLinesToOrders(db) {
  identifyInvoiceLines(db);
  db.exec(`
    -- Lower numbers may belong to invoices that a restore removed.
    ALTER TABLE organizations ADD COLUMN min_invoice_no INTEGER NOT NULL DEFAULT 1;

    DROP INDEX unpriced_log_entries;
    CREATE INDEX unpriced_log_entries ON log_entries (member_id, start_at, end_at) WHERE hourly_rate = 0;
    DROP INDEX unpriced_equipment_uses;
    CREATE INDEX unpriced_equipment_uses ON equipment_uses (equipment_id, start_at, end_at) WHERE hourly_rate = 0;
  `);
}
