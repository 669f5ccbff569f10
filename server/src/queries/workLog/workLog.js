import { getStatement } from "../../db/statements.js";
import { ORG_SEQ } from "../costs/ledgerKeys.js";

/**
 * Iterates over the log entries, equipment uses and outside costs of the range, oldest first.
 * `recordType` is "entry", "use" or "outside", and the other types' fields are null.
 */
export function iterateWorkRecords(db, { id: orgId }, { from, to }) {
  return getStatement(
    db,
    `SELECT l.record_type AS recordType, l.date,
            coalesce(e.start_at, u.start_at) AS start, coalesce(e.end_at, u.end_at) AS "end",
            coalesce(e.hourly_rate, u.hourly_rate) AS hourlyRate,
            (l.labor_cents + l.equipment_cents + l.outside_cents) / 100.0 AS cost,
            m.name AS memberName, e.overtime, e.overtime_multiplier AS overtimeMultiplier, e.notes,
            e.materials_json AS materialsJson, q.name AS equipmentName, q.identifier AS equipmentIdentifier,
            c.vendor, c.reference, c.description,
            w.number, w.title, w.category, w.address, w.lat, w.lng, s.name AS assetName,
            t.name AS workTypeName, t.account_code AS accountCode, t.unit AS workUnit, e.quantity AS workQuantity,
            m.id AS memberId, s.id AS assetId
     FROM cost_lines l
     CROSS JOIN work_orders w ON w.seq = l.work_order_seq
     LEFT JOIN work_types t ON t.id = w.work_type_id
     LEFT JOIN assets s ON s.id = w.asset_id
     LEFT JOIN log_entries e ON l.record_type = 'entry' AND e.seq = l.record_seq
     LEFT JOIN members m ON m.id = e.member_id
     LEFT JOIN equipment_uses u ON l.record_type = 'use' AND u.seq = l.record_seq
     LEFT JOIN equipment q ON q.id = u.equipment_id
     LEFT JOIN outside_costs c ON l.record_type = 'outside' AND c.seq = l.record_seq
     WHERE l.org_seq = ${ORG_SEQ} AND l.date BETWEEN @from AND @to AND l.record_seq > 0
     ORDER BY l.date, start, l.record_type, l.record_seq`,
  ).iterate({ orgId, from, to });
}
