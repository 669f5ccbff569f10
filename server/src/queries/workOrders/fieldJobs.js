import { selectPage } from "../../db/pagination.js";
import { selectNearby } from "../../db/spatial.js";
import { getStatement, selectRows } from "../../db/statements.js";

const SELECT_JOB = `SELECT id, number, title, category, status, lat, lng, address
                    FROM work_orders INDEXED BY orders_needing_review`;
const COMPLETED_JOB_CONDITION =
  "org_id = @orgId AND needs_review AND status = 'completed'";

/** Those that still await review. */
export function listNearbyCompletedJobs(db, orgId, position, radiusMeters) {
  const query = {
    select: SELECT_JOB,
    conditions: [COMPLETED_JOB_CONDITION],
    params: { orgId },
  };
  return selectNearby(db, query, position, radiusMeters);
}

/** Those that still await review. */
export function listCompletedJobsAtAddress(db, orgId, address) {
  const sql = `${SELECT_JOB} WHERE ${COMPLETED_JOB_CONDITION} AND matches_address(address, @address)`;
  return selectRows(db, sql, { orgId, address });
}

/** Whether the organization lets field workers start jobs now, or last did after `asOf`. */
export function allowsFieldJobAt(db, orgId, asOf) {
  const sql =
    "SELECT field_can_create_orders OR field_orders_disabled_at > ? FROM organizations WHERE id = ?";
  return Boolean(getStatement(db, sql).pluck().get(asOf, orgId));
}

export function setFieldOrdersDisabledAt(db, orgId, now) {
  const sql =
    "UPDATE organizations SET field_orders_disabled_at = ? WHERE id = ?";
  getStatement(db, sql).run(now, orgId);
}

/** Unscoped, because ids are unique across the whole server. */
export function isChecklistItemIdTaken(db, id) {
  const sql = "SELECT 1 FROM checklist_items WHERE id = ?";
  return Boolean(getStatement(db, sql).get(id));
}

/** The active staff. Unlike listMembers, it neither returns nor searches anything but names. */
export function listCoworkers(db, orgId, { q, ...page }) {
  return selectPage(
    db,
    {
      select: "SELECT id, name FROM members",
      conditions: [
        "org_id = @orgId",
        "active",
        q && "contains_search_text(name, @q)",
      ],
      params: { orgId, q },
      sortKeys: { name: "name", id: "id" },
    },
    page,
  );
}
