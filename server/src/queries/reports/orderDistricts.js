/** Keeps each order's `district_id` in step with its position and the boundaries. */
import { getSeqRange } from "../../db/searchIndex.js";
import { getStatement, selectRows } from "../../db/statements.js";
import { writeOrderLedgers } from "../costs/costLedger.js";
import { findDistrictIdAt } from "./districts.js";
import { indexWorkOrder } from "../workOrders/workOrderSearch.js";

/** Call after a change to the order's `lat` or `lng`, before its ledger is written. */
export function assignOrderDistrict(db, orgId, id) {
  const position = getStatement(
    db,
    "SELECT lat, lng FROM work_orders WHERE id = ?",
  ).get(id);
  getStatement(db, "UPDATE work_orders SET district_id = ? WHERE id = ?").run(
    findDistrictIdAt(db, orgId, position),
    id,
  );
}

/** The organizations whose orders up to `maxSeq` await reassignOrderDistricts. */
export function listDistrictBacklogs(db) {
  return selectRows(
    db,
    "SELECT id AS orgId, district_backlog_seq AS maxSeq FROM organizations WHERE district_backlog_seq IS NOT NULL",
  );
}

/** Reassigns the newest `limit` orders up to `maxSeq`, or of all, and leaves any older ones as the backlog. */
export function reassignOrderDistricts(db, orgId, { now, ...batch }) {
  const orders = selectRows(
    db,
    `SELECT seq, lat, lng, district_id AS formerDistrictId FROM work_orders
     WHERE seq BETWEEN @minSeq AND @maxSeq ORDER BY seq DESC LIMIT @limit`,
    { ...getSeqRange(db, orgId), ...batch },
  ).reverse();
  const movedOrders = orders
    .map((order) => ({
      ...order,
      districtId: findDistrictIdAt(db, orgId, order),
    }))
    .filter((order) => order.districtId !== order.formerDistrictId);

  const update = getStatement(
    db,
    "UPDATE work_orders SET district_id = ?, updated_at = ? WHERE seq = ?",
  );
  for (const { districtId, seq } of movedOrders)
    update.run(districtId, now, seq);
  writeOrderLedgers(
    db,
    movedOrders.map(({ seq }) => seq),
  );
  for (const order of movedOrders) indexWorkOrder(db, order);
  getStatement(
    db,
    "UPDATE organizations SET district_backlog_seq = ? WHERE id = ?",
  ).run(orders.length === batch.limit ? orders[0].seq - 1 : null, orgId);
}
