/** A pairing's own reports and their updates. These queries select only what residents may see. */
import { getStatement, insertRow } from "../../db/statements.js";

const OWN_ROWS = "r.org_id = @orgId AND r.pairing_id = @pairingId";
const OPEN_OR_CLOSED =
  "iif(u.status IN ('FIXED', 'NO_FURTHER_ACTION'), 'closed', 'open')";

const SELECT_PAIRED_ISSUE = `
  SELECT r.id, r.category, r.address, r.lat, r.lng, r.submitted_at AS submittedAt,
         r.updated_at AS updatedAt, ${OPEN_OR_CLOSED} AS status, u.description AS statusNotes
  FROM issues r
  LEFT JOIN issue_updates u ON u.seq = (SELECT max(seq) FROM issue_updates WHERE issue_id = r.id)`;

function getScope(pairing) {
  return { orgId: pairing.orgId, pairingId: pairing.id };
}

function getPageParams({ page, pageSize }) {
  return { limit: pageSize, offset: (page - 1) * pageSize };
}

export function findPairedIssue(db, pairing, id) {
  const sql = `${SELECT_PAIRED_ISSUE} WHERE ${OWN_ROWS} AND r.id = @id`;
  return getStatement(db, sql).get({ ...getScope(pairing), id });
}

/** An undefined `clientReportId` matches nothing. */
export function findPairedIssueByClientId(db, pairing, clientReportId) {
  const sql = `${SELECT_PAIRED_ISSUE} WHERE ${OWN_ROWS} AND r.client_report_id = @clientReportId`;
  return getStatement(db, sql).get({ ...getScope(pairing), clientReportId });
}

/** Newest first. Open311 pages by number, so this cannot use a keyset. */
export function listPairedIssues(db, pairing, filter) {
  const { start, end, updatedAfter, categories, statuses } = filter;
  const conditions = [
    OWN_ROWS,
    start && "r.submitted_at >= @start",
    end && "r.submitted_at <= @end",
    updatedAfter && "r.updated_at > @updatedAfter",
    categories && "r.category IN (SELECT value FROM json_each(@categories))",
    statuses && `${OPEN_OR_CLOSED} IN (SELECT value FROM json_each(@statuses))`,
  ];
  return getStatement(
    db,
    `${SELECT_PAIRED_ISSUE} WHERE ${conditions.filter(Boolean).join(" AND ")}
     ORDER BY r.submitted_at DESC, r.seq DESC LIMIT @limit OFFSET @offset`,
  ).all({
    ...getScope(pairing),
    ...getPageParams(filter),
    start,
    end,
    updatedAfter,
    categories: JSON.stringify(categories),
    statuses: JSON.stringify(statuses),
  });
}

/** The time of the pairing's newest report, or null. */
export function findLastReportTime(db, pairing) {
  const sql = `SELECT max(submitted_at) FROM issues r INDEXED BY issues_by_pairing WHERE ${OWN_ROWS}`;
  return getStatement(db, sql).pluck().get(getScope(pairing));
}

/** Oldest first, the order in which a client applies them. */
export function listIssueUpdates(db, pairing, filter) {
  const { start, end } = filter;
  return getStatement(
    db,
    `SELECT id, issue_id AS issueId, status, description, created_at AS createdAt
     FROM issue_updates r
     WHERE ${OWN_ROWS} AND created_at >= @start AND (@end IS NULL OR created_at <= @end)
     ORDER BY created_at, seq LIMIT @limit OFFSET @offset`,
  ).all({ ...getScope(pairing), ...getPageParams(filter), start, end });
}

export function findLatestUpdateStatus(db, orgId, issueId) {
  const sql =
    "SELECT status FROM issue_updates WHERE org_id = ? AND issue_id = ? ORDER BY seq DESC LIMIT 1";
  return getStatement(db, sql).pluck().get(orgId, issueId);
}

export function insertIssueUpdate(db, orgId, update) {
  insertRow(db, "issue_updates", { ...update, orgId });
}
