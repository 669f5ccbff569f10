import { getStatement } from "../../db/statements.js";

/**
 * The ids of the unfinished orders of any of `memberIds`, most pressing first. An order with no
 * due date can be worked on any day, so only `dueFrom` excludes it.
 */
export function listDaySheetOrderIds(db, orgId, { memberIds, dueFrom, dueTo }) {
  // The priority_key of a finished order starts with 1.
  const sql = `
    SELECT id FROM work_orders NOT INDEXED
    WHERE seq IN (
      SELECT work_order_seq FROM work_order_assignees
      WHERE member_id IN (SELECT value FROM json_each(@memberIds)) AND priority_key < '1'
    ) AND org_id = @orgId AND coalesce(due_date, '') BETWEEN @dueFrom AND @dueTo
    ORDER BY priority_key, seq`;
  return getStatement(db, sql)
    .pluck()
    .all({
      orgId,
      memberIds: JSON.stringify(memberIds),
      dueFrom: dueFrom ?? "",
      dueTo: dueTo ?? "9999",
    });
}
