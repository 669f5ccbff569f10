import memoize from "lodash/memoize.js";

import { createRowMapper, selectRows } from "../../db/statements.js";
import { findEquipment } from "../equipment.js";
import { findMember } from "../accounts/members.js";
import { listProjectOutsideCosts } from "./outsideCosts.js";

const mapLogEntry = createRowMapper({
  jsonFields: ["materials"],
  booleanFields: ["overtime"],
});

function selectWorkRecords(db, tableName, columns, params) {
  return selectRows(
    db,
    `SELECT x.id, w.id AS workOrderId, w.number AS workOrderNumber, x.start_at AS start, x.end_at AS "end",
            x.hourly_rate AS hourlyRate, ${columns}
     FROM work_orders w INDEXED BY work_orders_by_project CROSS JOIN ${tableName} x ON x.work_order_id = w.id
     WHERE w.org_id = @orgId AND w.project_id = @projectId ORDER BY x.start_at, x.seq`,
    params,
  );
}

/** The `records` of buildClaim. Members and equipment have their present values. */
export function listClaimRecords(db, orgId, projectId) {
  const params = { orgId, projectId };
  const getMember = memoize((id) => findMember(db, orgId, id));
  const getEquipment = memoize((id) => findEquipment(db, orgId, id));
  const logEntries = selectWorkRecords(
    db,
    "log_entries",
    `x.member_id AS memberId, x.overtime, x.overtime_multiplier AS overtimeMultiplier,
     x.materials_json AS materials`,
    params,
  );
  const equipmentUses = selectWorkRecords(
    db,
    "equipment_uses",
    "x.equipment_id AS equipmentId, x.operator_id AS operatorId",
    params,
  );
  return {
    logEntries: logEntries.map((entry) => ({
      ...mapLogEntry(entry),
      member: getMember(entry.memberId),
    })),
    equipmentUses: equipmentUses.map((use) => ({
      ...use,
      equipment: getEquipment(use.equipmentId),
      operator: use.operatorId && getMember(use.operatorId),
    })),
    outsideCosts: listProjectOutsideCosts(db, orgId, projectId),
  };
}
