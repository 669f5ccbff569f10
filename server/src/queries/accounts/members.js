import { selectPage } from "../../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  updateRow,
} from "../../db/statements.js";

const SELECT_MEMBER = `
  SELECT id, org_id AS orgId, name, email, phone, role, hourly_rate AS hourlyRate, active,
         employee_id AS employeeId, job_title AS jobTitle, fringe_pct AS fringePct,
         overtime_fringe_pct AS overtimeFringePct,
         account_id IS NOT NULL AS hasLogin, invited_at AS invitedAt, invite_status AS inviteStatus,
         last_seen_at AS lastSeenAt, created_at AS createdAt, updated_at AS updatedAt
  FROM members`;

const mapMember = createRowMapper({ booleanFields: ["active", "hasLogin"] });

export function findMember(db, orgId, id) {
  return mapMember(
    getStatement(db, `${SELECT_MEMBER} WHERE org_id = ? AND id = ?`).get(
      orgId,
      id,
    ),
  );
}

export function findMemberByEmail(db, orgId, email) {
  return mapMember(
    getStatement(db, `${SELECT_MEMBER} WHERE org_id = ? AND email = ?`).get(
      orgId,
      email,
    ),
  );
}

/** Unscoped: this is how a session finds its organization. */
export function findMemberByAccount(db, accountId) {
  return mapMember(
    getStatement(db, `${SELECT_MEMBER} WHERE account_id = ?`).get(accountId),
  );
}

/** Unscoped: `id` comes from an invite, which has no session. */
export function findInvitedMember(db, id) {
  return mapMember(
    getStatement(
      db,
      `${SELECT_MEMBER} WHERE id = ? AND active AND account_id IS NULL`,
    ).get(id),
  );
}

export function listAllMembers(db, orgId) {
  const sql = `${SELECT_MEMBER} WHERE org_id = ? ORDER BY name, id`;
  return getStatement(db, sql).all(orgId).map(mapMember);
}

export function listMembers(db, orgId, { q, role, active, ...page }) {
  return selectPage(
    db,
    {
      select: SELECT_MEMBER,
      conditions: [
        "org_id = @orgId",
        role && "role = @role",
        typeof active === "boolean" && "active = @active",
        q && "contains_search_text(concat_ws(' ', name, email, phone), @q)",
      ],
      params: { orgId, role, active: Number(active), q },
      sortKeys: { name: "name", id: "id" },
      mapRow: mapMember,
    },
    page,
  );
}

/** Maps each of `ids` to `{ id, name }`, with `deactivated: true` for a member who is not active. */
export function getAssigneesById(db, orgId, ids) {
  const sql =
    "SELECT m.id, m.name, m.active FROM json_each(?) ids CROSS JOIN members m ON m.id = ids.value WHERE m.org_id = ?";
  const rows = getStatement(db, sql)
    .raw()
    .all(JSON.stringify([...new Set(ids)]), orgId);
  return new Map(
    rows.map(([id, name, isActive]) => [
      id,
      isActive ? { id, name } : { id, name, deactivated: true },
    ]),
  );
}

export function hasOtherActiveAdmin(db, orgId, memberId) {
  const sql = `SELECT 1 FROM members
               WHERE org_id = ? AND id <> ? AND role = 'admin' AND active AND account_id IS NOT NULL`;
  return Boolean(getStatement(db, sql).get(orgId, memberId));
}

export function insertMember(db, orgId, member) {
  insertRow(db, "members", { ...member, orgId });
}

export function updateMember(db, orgId, id, changes) {
  updateRow(db, "members", { orgId, id }, changes);
}
