import { getThreadFieldName } from "@townkeep/domain/comments.js";
import snakeCase from "lodash/snakeCase.js";

import { selectPage } from "../db/pagination.js";
import {
  createRowMapper,
  getStatement,
  insertRow,
  selectRows,
  updateRow,
} from "../db/statements.js";
import { reindexOrderById } from "./workOrders/workOrderSearch.js";

const SELECT_COMMENT = `
  SELECT seq, id, work_order_id AS workOrderId, issue_id AS issueId, asset_id AS assetId,
         invoice_id AS invoiceId, text, media_keys_json AS mediaKeys, photo_urls_json AS photoUrls,
         resident_name AS residentName, resident_contact AS residentContact, says_not_fixed AS saysNotFixed,
         saved_at AS savedAt, edited_at AS editedAt, created_by AS createdBy,
         (SELECT name FROM members WHERE id = c.created_by) AS createdByName,
         created_at AS createdAt, updated_at AS updatedAt
  FROM comments c`;

const mapComment = createRowMapper({
  jsonFields: ["mediaKeys", "photoUrls"],
  booleanFields: ["saysNotFixed"],
});

/** `thread` is any object that has one of THREAD_FIELD_NAMES. */
function buildThreadFilter(orgId, thread) {
  const fieldName = getThreadFieldName(thread);
  return {
    condition: `org_id = @orgId AND ${snakeCase(fieldName)} = @recordId`,
    params: { orgId, recordId: thread[fieldName] },
  };
}

export function findComment(db, orgId, id) {
  const sql = `${SELECT_COMMENT} WHERE org_id = ? AND id = ?`;
  return mapComment(getStatement(db, sql).get(orgId, id));
}

/** An undefined `clientUpdateId` matches nothing. */
export function findCommentByClientId(db, orgId, { issueId, clientUpdateId }) {
  const sql = `${SELECT_COMMENT} WHERE org_id = ? AND issue_id = ? AND client_update_id = ?`;
  return mapComment(getStatement(db, sql).get(orgId, issueId, clientUpdateId));
}

/** Oldest first. */
export function listComments(db, orgId, query) {
  const { condition, params } = buildThreadFilter(orgId, query);
  return selectPage(
    db,
    {
      select: SELECT_COMMENT,
      conditions: [condition],
      params,
      sortKeys: { savedAt: "saved_at", seq: "seq" },
      mapRow: mapComment,
    },
    query,
  );
}

export function listAllComments(db, orgId, thread) {
  const { condition, params } = buildThreadFilter(orgId, thread);
  const sql = `${SELECT_COMMENT} WHERE ${condition} ORDER BY saved_at, seq`;
  return selectRows(db, sql, params).map(mapComment);
}

export function listCommentAuthorIds(db, orgId, thread) {
  const { condition, params } = buildThreadFilter(orgId, thread);
  const sql = `SELECT DISTINCT created_by FROM comments WHERE ${condition} AND created_by IS NOT NULL`;
  return getStatement(db, sql).pluck().all(params);
}

function reindexCommentedOrder(db, { workOrderId }) {
  if (workOrderId) reindexOrderById(db, workOrderId);
}

export function insertComment(db, orgId, comment) {
  insertRow(db, "comments", { ...comment, orgId });
  reindexCommentedOrder(db, comment);
}

export function updateComment(db, orgId, comment, changes) {
  updateRow(db, "comments", { orgId, id: comment.id }, changes);
  if ("text" in changes) reindexCommentedOrder(db, comment);
}

export function deleteCommentRow(db, orgId, comment) {
  const sql = "DELETE FROM comments WHERE org_id = ? AND id = ?";
  getStatement(db, sql).run(orgId, comment.id);
  reindexCommentedOrder(db, comment);
}
