/**
 * Work that was logged without a rate, as `{ recordType, id, name, hourlyRate, hours }` per member
 * or machine. `hourlyRate` is their present rate.
 */
import { getDayStart, getNextDayStart } from "@townkeep/domain/calendar.js";

import { selectRows } from "../../db/statements.js";
import { getEquipmentLabels, getMemberLabels } from "../namesakes.js";
import { buildOrderFieldFilter } from "../workOrders/orderFieldSql.js";

const SOURCES = [
  {
    recordType: "member",
    owners: "members",
    records: "log_entries",
    ownerColumn: "member_id",
  },
  {
    recordType: "equipment",
    owners: "equipment",
    records: "equipment_uses",
    ownerColumn: "equipment_id",
  },
];

/** `buildClauses(source)` gives FROM and WHERE for its records `x` and their `owner`. */
function selectUnpricedWork(db, buildClauses, params) {
  const statements = SOURCES.map(
    (source) => `
      SELECT '${source.recordType}' AS recordType, owner.id AS id, owner.name AS name, owner.hourly_rate AS hourlyRate,
             round(sum(unixepoch(x.end_at) - unixepoch(x.start_at)) / 3600.0, 2) AS hours
      ${buildClauses(source)}
        AND owner.id = x.${source.ownerColumn} AND owner.org_id = @orgId AND x.hourly_rate = 0
      GROUP BY owner.name, owner.id`,
  );
  const sql = `${statements.join(" UNION ALL ")} ORDER BY hours DESC, name, id`;
  const labels = new Map([
    ...getMemberLabels(db, params.orgId),
    ...getEquipmentLabels(db, params.orgId),
  ]);
  return selectRows(db, sql, params).map((owner) => ({
    ...owner,
    name: labels.get(owner.id) ?? owner.name,
  }));
}

export function listUnpricedOrderWork(db, orgId, workOrderIds) {
  return selectUnpricedWork(
    db,
    ({ owners, records }) => `
      FROM json_each(@idsJson) ids CROSS JOIN ${records} x CROSS JOIN ${owners} owner
      WHERE x.work_order_id = ids.value`,
    { orgId, idsJson: JSON.stringify(workOrderIds) },
  );
}

/** What the report `query` counts. */
export function listUnpricedReportWork(db, { id: orgId, timeZone }, query) {
  const { conditions, params } = buildOrderFieldFilter(query);
  const orderConditions = conditions.map(
    (condition) =>
      `AND EXISTS (SELECT 1 FROM work_orders r WHERE r.id = x.work_order_id AND ${condition})`,
  );
  return selectUnpricedWork(
    db,
    ({ owners, records }) => `
      FROM ${owners} owner CROSS JOIN ${records} x INDEXED BY unpriced_${records}
      WHERE x.start_at >= @start AND x.start_at < @end ${orderConditions.join(" ")}`,
    {
      ...params,
      orgId,
      start: getDayStart(query.from, timeZone),
      end: getNextDayStart(query.to, timeZone),
    },
  );
}
