/** Keeps each order's `district_id` in step with its position and the boundaries. */
import { getSeqRange } from "../db/searchIndex.js";
import { getStatement, selectRows } from "../db/statements.js";
import { findDistrictIdAt } from "./districts.js";
import { indexWorkOrder } from "./workOrderSearch.js";

/** Call after a change to the order's `lat` or `lng`, before it is indexed. */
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

/** Call after a change to the boundaries. Returns the number of orders whose district changed. */
export function reassignOrderDistricts(db, orgId, now) {
  const movedOrders = selectRows(
    db,
    `SELECT seq, lat, lng, district_id AS formerDistrictId FROM work_orders
     WHERE seq BETWEEN @minSeq AND @maxSeq`,
    getSeqRange(db, orgId),
  )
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
  for (const order of movedOrders) indexWorkOrder(db, order);
  return movedOrders.length;
}
