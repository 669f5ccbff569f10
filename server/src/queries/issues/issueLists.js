/** The inbox's list and map of reports. */
import { selectNumberFirstPage } from "../../db/numberFirstPage.js";
import { buildPage, selectRowsAfter } from "../../db/pagination.js";
import { buildMatchFilter, MAX_SORTED_MATCHES } from "../../db/searchIndex.js";
import {
  buildListedRowsClause,
  listLeadingMatches,
  selectMatchesAlongIndex,
} from "../../db/sortedMatches.js";
import { buildBoundsCondition, selectClusters } from "../../db/spatial.js";
import { ISSUE_COLUMNS, mapIssue } from "./issues.js";
import { buildIssueMatchParams } from "./issueSearch.js";

const INBOX_SORT_KEYS = {
  inboxRank: "inbox_rank",
  submittedAt: "submitted_at",
  seq: "seq",
};

/** `{ conditions, params }`. The conditions apply every filter but the search text, which is in `params.match`. */
function buildIssueFilter(db, orgId, query) {
  const { state, notFixed, q, bbox, number, excludedNumber } = query;
  const matchParams = buildIssueMatchParams(db, orgId, number ? null : q);
  return {
    conditions: [
      "org_id = @orgId",
      state && "state = @state",
      notFixed && "not_fixed_at IS NOT NULL",
      notFixed === false && "not_fixed_at IS NULL",
      number && "number = @number",
      excludedNumber && "number <> @excludedNumber",
      bbox && buildBoundsCondition(bbox),
    ],
    params: { orgId, state, number, excludedNumber, ...matchParams, ...bbox },
  };
}

function selectInboxRows(db, filter, range) {
  const selectFrom = (from, matchCondition, params) =>
    selectRowsAfter(
      db,
      {
        select: `SELECT ${ISSUE_COLUMNS} FROM ${from}`,
        conditions: [...filter.conditions, matchCondition],
        params,
        sortKeys: INBOX_SORT_KEYS,
        descending: true,
      },
      range,
    );
  const { params } = filter;
  if (!params.match) return selectFrom("issues r", null, params);

  const leadingSeqs = listLeadingMatches(db, "issues", params, {
    maxCount: MAX_SORTED_MATCHES,
    descending: true,
  });
  if (leadingSeqs.length <= MAX_SORTED_MATCHES) {
    const seqsJson = JSON.stringify(leadingSeqs);
    return selectFrom(buildListedRowsClause("issues"), null, {
      ...params,
      seqsJson,
    });
  }
  return selectMatchesAlongIndex(
    { tableName: "issues", seqColumn: "r.seq", params, leadingSeqs },
    (matchCondition, matchParams) =>
      selectFrom("issues r", matchCondition, matchParams),
  );
}

function selectIssuePage(db, orgId, query) {
  const filter = buildIssueFilter(db, orgId, query);
  const { items, nextCursor } = buildPage(
    (range) => selectInboxRows(db, filter, range),
    Object.keys(INBOX_SORT_KEYS),
    query,
  );
  return { items: items.map(mapIssue), nextCursor };
}

/** The report whose number is `query.q` first, then urgent new reports, then the newest. */
export function listIssues(db, orgId, query) {
  return selectNumberFirstPage(query, (pageQuery) =>
    selectIssuePage(db, orgId, pageQuery),
  );
}

export function listIssueClusters(db, orgId, query) {
  const { conditions, params } = buildIssueFilter(db, orgId, query);
  const { from, condition } = buildMatchFilter(db, "issues", params);
  return selectClusters(
    db,
    {
      tableName: "issues",
      labelColumn: "address",
      from,
      conditions: [...conditions, condition],
      params,
    },
    query,
  );
}
