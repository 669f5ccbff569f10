import { selectPage } from "../../db/pagination.js";
import { createRowMapper, getStatement } from "../../db/statements.js";

const SELECT_STATUS_CHANGE = `
  SELECT s.seq, s.id, s.work_order_id AS workOrderId, s.from_status AS "from", s.to_status AS "to",
         s.changed_by AS "by", m.name AS byName, s.changed_at AS at, s.note,
         s.outcome <> 'applied' AS unchanged, s.outcome = 'superseded' AS superseded
  FROM status_changes s CROSS JOIN members m ON m.id = s.changed_by`;

// A redundant change without a note is stored only so that it can supersede an older one.
const HISTORY_CONDITION = "(s.outcome <> 'redundant' OR s.note IS NOT NULL)";

const mapStatusChange = createRowMapper({
  booleanFields: ["unchanged", "superseded"],
});

function selectOrderChanges(db, orgId, workOrderId, condition, ...params) {
  const sql = `${SELECT_STATUS_CHANGE} WHERE s.org_id = ? AND s.work_order_id = ? AND ${condition} ORDER BY s.seq`;
  return getStatement(db, sql)
    .all(orgId, workOrderId, params)
    .map(mapStatusChange);
}

/** Finds only changes that the history shows. */
export function findStatusChange(db, orgId, id) {
  const sql = `${SELECT_STATUS_CHANGE} WHERE s.org_id = ? AND s.id = ? AND ${HISTORY_CONDITION}`;
  return mapStatusChange(getStatement(db, sql).get(orgId, id));
}

/** The order's history, in order of arrival. */
export function listAllStatusChanges(db, orgId, workOrderId) {
  return selectOrderChanges(db, orgId, workOrderId, HISTORY_CONDITION);
}

/** Every stored change of the order that was made after `timestamp`. */
export function listStatusChangesAfter(db, orgId, workOrderId, timestamp) {
  return selectOrderChanges(
    db,
    orgId,
    workOrderId,
    "s.changed_at > ?",
    timestamp,
  );
}

export function listStatusChanges(db, orgId, { workOrderId, ...page }) {
  const conditions = [
    "s.org_id = @orgId",
    "s.work_order_id = @workOrderId",
    HISTORY_CONDITION,
  ];
  const params = { orgId, workOrderId };
  return selectPage(
    db,
    {
      select: SELECT_STATUS_CHANGE,
      conditions,
      params,
      sortKeys: { seq: "s.seq" },
      mapRow: mapStatusChange,
    },
    page,
  );
}

export function insertStatusChange(db, orgId, statusChange) {
  getStatement(
    db,
    `INSERT INTO status_changes (id, org_id, work_order_id, from_status, to_status, changed_by, changed_at, note, outcome)
     VALUES (@id, @orgId, @workOrderId, @from, @to, @by, @at, @note, @outcome)`,
  ).run({ ...statusChange, orgId });
}
