import { selectPage } from "../db/pagination.js";
import { getStatement } from "../db/statements.js";

/** Whether the organization lets field workers start jobs now, or last did after `savedAt`. */
export function allowsFieldJobAt(db, orgId, savedAt) {
  const sql =
    "SELECT field_can_create_orders OR field_orders_disabled_at > ? FROM organizations WHERE id = ?";
  return Boolean(getStatement(db, sql).pluck().get(savedAt, orgId));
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
