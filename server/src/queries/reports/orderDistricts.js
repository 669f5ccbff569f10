/** Keeps each order's `district_id` in step with its position and the boundaries. */
import { getStatement, selectRows } from "../../db/statements.js";
import { writeOrderLedgers } from "../costs/costLedger.js";
import { findDistrictIdAt } from "./districts.js";
import { indexOrders } from "../workOrders/workOrderSearch.js";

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

/** Gives the orders their district under the current boundaries. */
export function reassignOrderDistricts(db, seqs, now) {
  const orders = selectRows(
    db,
    `SELECT seq, org_id AS orgId, lat, lng, district_id AS formerDistrictId FROM work_orders
     WHERE seq IN (SELECT value FROM json_each(?))`,
    JSON.stringify(seqs),
  );
  const movedOrders = orders
    .map((order) => ({
      ...order,
      districtId: findDistrictIdAt(db, order.orgId, order),
    }))
    .filter((order) => order.districtId !== order.formerDistrictId);

  const update = getStatement(
    db,
    "UPDATE work_orders SET district_id = ?, updated_at = ? WHERE seq = ?",
  );
  for (const { districtId, seq } of movedOrders)
    update.run(districtId, now, seq);
  const movedSeqs = movedOrders.map(({ seq }) => seq);
  writeOrderLedgers(db, movedSeqs);
  indexOrders(db, movedSeqs);
}
