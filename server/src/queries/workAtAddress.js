/** What is unfinished at an address, newest first. */
import { UNFINISHED_STATUSES } from "@townkeep/domain/lifecycle.js";

import { buildAddressFilter } from "../db/addressIndex.js";
import { selectRows } from "../db/statements.js";
import { ISSUE_COLUMNS, mapIssue } from "./issues/issues.js";

// An address without a house number covers its whole street.
const MAX_CANDIDATES = 100;

export function listUnfinishedOrdersAtAddress(db, orgId, address) {
  const { from, condition, params } = buildAddressFilter(
    db,
    "work_orders",
    orgId,
    address,
    [["status", UNFINISHED_STATUSES]],
  );
  const sql = `SELECT id, number, title, category, status, failed_count AS failedCount, lat, lng, address FROM ${from}
               WHERE ${condition} ORDER BY seq DESC LIMIT ${MAX_CANDIDATES}`;
  return selectRows(db, sql, params);
}

export function listNewIssuesAtAddress(db, orgId, address) {
  const { from, condition, params } = buildAddressFilter(
    db,
    "issues",
    orgId,
    address,
  );
  const sql = `SELECT ${ISSUE_COLUMNS} FROM ${from}
               WHERE state = 'new' AND ${condition} ORDER BY seq DESC LIMIT ${MAX_CANDIDATES}`;
  return selectRows(db, sql, params).map(mapIssue);
}
