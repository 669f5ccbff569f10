import { getStatement } from "../../db/statements.js";
import { buildSelectLines } from "../costs/costLineSql.js";
import {
  BLOCK_SIZE,
  buildBlockParams,
  PERIOD_BLOCKS,
} from "../costs/ledgerBlocks.js";
import { buildPeriod } from "../reports/reportPeriods.js";

const SELECT_BLOCK_LINES = buildSelectLines(`w.seq IN (
  SELECT seq FROM (SELECT first_seq ${PERIOD_BLOCKS})
  CROSS JOIN work_orders ON seq >= first_seq AND seq < first_seq + ${BLOCK_SIZE})`);

/**
 * Iterates over the log entries, equipment uses and outside costs of the range, oldest first.
 * `recordType` is "entry", "use" or "outside", and the other types' fields are null.
 */
export function iterateWorkRecords(db, { id: orgId, timeZone }, range) {
  const period = buildPeriod(range, timeZone);
  return getStatement(
    db,
    `SELECT l.record_type AS recordType, l.at_ms AS startMs, coalesce(e.end_at, u.end_at) AS "end",
            coalesce(e.hourly_rate, u.hourly_rate) AS hourlyRate,
            (l.labor_cents + l.equipment_cents + l.outside_cents) / 100.0 AS cost,
            m.name AS memberName, e.overtime, e.overtime_multiplier AS overtimeMultiplier, e.notes,
            e.materials_json AS materialsJson, q.name AS equipmentName, q.identifier AS equipmentIdentifier,
            c.vendor, c.reference, c.description,
            w.number, w.title, w.category, w.address, w.lat, w.lng, s.name AS assetName,
            t.name AS workTypeName, t.account_code AS accountCode, t.unit AS workUnit, e.quantity AS workQuantity,
            m.id AS memberId, s.id AS assetId
     FROM (${SELECT_BLOCK_LINES}) l
     CROSS JOIN work_orders w ON w.seq = l.work_order_seq
     LEFT JOIN work_types t ON t.id = w.work_type_id
     LEFT JOIN assets s ON s.id = w.asset_id
     LEFT JOIN log_entries e ON l.record_type = 'entry' AND e.seq = l.record_seq
     LEFT JOIN members m ON m.id = e.member_id
     LEFT JOIN equipment_uses u ON l.record_type = 'use' AND u.seq = l.record_seq
     LEFT JOIN equipment q ON q.id = u.equipment_id
     LEFT JOIN outside_costs c ON l.record_type = 'outside' AND c.seq = l.record_seq
     WHERE l.at_ms >= @startMs AND l.at_ms < @endMs
       AND l.record_type IN ('entry', 'use', 'outside')
     ORDER BY l.at_ms, l.record_type, l.record_seq`,
  ).iterate({ ...period, ...buildBlockParams(db, orgId, period) });
}
