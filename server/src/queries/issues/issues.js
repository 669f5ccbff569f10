import { getBoundsAround } from "@townkeep/domain/geo.js";

import { allocateSeq, rebuildSearchIndex } from "../../db/searchIndex.js";
import { buildBoundsCondition, selectNearby } from "../../db/spatial.js";
import {
  createRowMapper,
  getStatement,
  insertRows,
  updateRow,
} from "../../db/statements.js";
import { indexIssue, SEARCHED_FIELDS } from "./issueSearch.js";
import { getNextNumbers } from "../nextNumbers.js";

export const ISSUE_COLUMNS = `
  seq, id, org_id AS orgId, number, channel, urgent, inbox_rank AS inboxRank,
  asset_id AS assetId, (SELECT name FROM assets WHERE id = r.asset_id) AS assetName,
  category, text, photo_urls_json AS photoUrls,
  photo_keys_json AS photoKeys, lat, lng, address, reporter_contact AS reporterContact,
  external_id AS externalId, client_report_id AS clientReportId,
  submitted_at AS submittedAt, state, work_order_id AS workOrderId,
  (SELECT number FROM work_orders WHERE id = r.work_order_id) AS workOrderNumber,
  (SELECT status FROM work_orders WHERE id = r.work_order_id) AS workOrderStatus,
  inspection_order_id AS inspectionOrderId,
  (SELECT number FROM work_orders WHERE id = r.inspection_order_id) AS inspectionOrderNumber,
  (SELECT category FROM work_orders WHERE id = r.inspection_order_id) AS inspectionCategory,
  decided_at AS decidedAt, (SELECT name FROM members WHERE id = r.decided_by) AS decidedByName,
  reject_reason AS rejectReason, not_fixed_at AS notFixedAt, created_by AS createdBy,
  (SELECT name FROM members WHERE id = r.created_by) AS createdByName,
  pairing_id AS pairingId, (SELECT name FROM pairings WHERE id = r.pairing_id) AS pairingName,
  updated_at AS updatedAt`;
const SELECT_ISSUE = `SELECT ${ISSUE_COLUMNS} FROM issues r`;

// Some systems put every report that they cannot locate on one point, so thousands can be "nearby".
const MAX_NEARBY_CANDIDATES = 500;

export const mapIssue = createRowMapper({
  jsonFields: ["photoUrls", "photoKeys"],
  booleanFields: ["urgent"],
});

export function rebuildIssueSearch(db, onProgress) {
  const indexRow = (row) => indexIssue(db, mapIssue(row));
  rebuildSearchIndex(
    db,
    { tableName: "issues", columns: ISSUE_COLUMNS, indexRow },
    onProgress,
  );
}

export function findIssue(db, orgId, id) {
  return mapIssue(
    getStatement(db, `${SELECT_ISSUE} WHERE org_id = ? AND id = ?`).get(
      orgId,
      id,
    ),
  );
}

/** The id of the work order that the report was converted to, even if it is now linked to another. */
export function findConvertedOrderId(db, orgId, issueId) {
  const sql =
    "SELECT id FROM work_orders INDEXED BY work_orders_by_source_issue WHERE org_id = ? AND source_issue_id = ?";
  return getStatement(db, sql).pluck().get(orgId, issueId);
}

export function listAllLinkedIssues(db, orgId, workOrderId) {
  const sql = `${SELECT_ISSUE} INDEXED BY issues_by_work_order WHERE org_id = ? AND work_order_id = ? ORDER BY seq`;
  return getStatement(db, sql).all(orgId, workOrderId).map(mapIssue);
}

/** Null when no report is linked to the order. */
export function findEarliestReportTime(db, orgId, workOrderId) {
  const sql =
    "SELECT min(submitted_at) FROM issues INDEXED BY issues_by_work_order WHERE org_id = ? AND work_order_id = ?";
  return getStatement(db, sql).pluck().get(orgId, workOrderId);
}

export function listNearbyNewIssues(db, orgId, position, radiusMeters) {
  const bounds = getBoundsAround(position, radiusMeters);
  const candidates = `
    SELECT seq FROM issues WHERE org_id = @orgId AND state = 'new' AND ${buildBoundsCondition(bounds)}
    ORDER BY abs(lat - @lat) + abs(lng - @lng) LIMIT ${MAX_NEARBY_CANDIDATES}`;
  const query = {
    select: SELECT_ISSUE,
    conditions: [`seq IN (${candidates})`],
    params: { orgId, lat: position.lat, lng: position.lng },
  };
  return selectNearby(db, query, position, radiusMeters).map(mapIssue);
}

/** The new report that follows `issue` in the inbox, wrapping around to the first. */
export function findNextNewIssueId(db, orgId, { urgent, submittedAt, seq }) {
  const findNewestId = (condition) =>
    getStatement(
      db,
      `SELECT id FROM issues WHERE org_id = @orgId AND state = 'new' AND ${condition}
       ORDER BY inbox_rank DESC, submitted_at DESC, seq DESC LIMIT 1`,
    )
      .pluck()
      .get({ orgId, inboxRank: Number(urgent), submittedAt, seq });
  return (
    findNewestId(
      "(inbox_rank, submitted_at, seq) < (@inboxRank, @submittedAt, @seq)",
    ) ??
    findNewestId("seq <> @seq") ??
    null
  );
}

/** Adds `seq` and the organization's next `number` to each of `issues`, and stores them. `sharedValues` are not indexed. */
export function insertIssues(db, orgId, issues, sharedValues) {
  const { seq: firstSeq } = allocateSeq(db, "issues", orgId);
  const firstNumber = getNextNumbers(db, orgId).nextIssueNo;
  issues.forEach((issue, index) => {
    issue.seq = firstSeq + index;
    issue.number = firstNumber + index;
  });
  insertRows(db, "issues", issues, { orgId, ...sharedValues });
  for (const issue of issues) indexIssue(db, issue);
}

export function insertIssue(db, orgId, issue) {
  insertIssues(db, orgId, [{ ...issue }]);
}

export function updateIssue(db, orgId, id, changes) {
  updateRow(db, "issues", { orgId, id }, changes);
  if (SEARCHED_FIELDS.some((fieldName) => fieldName in changes))
    indexIssue(db, findIssue(db, orgId, id));
}
