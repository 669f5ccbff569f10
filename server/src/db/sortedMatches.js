/** Reads the first matches of a search in another order than the search index's, without collecting them all. */
import { buildMatchSubquery } from "./searchIndex.js";
import { getStatement } from "./statements.js";

const LISTED_SEQS = "SELECT value FROM json_each(@seqsJson)";

/**
 * The `seq` of the oldest matches, or of the newest if `descending`: all of them, or else `maxCount` and one more.
 * Takes the `params` of buildMatchParams.
 */
export function listLeadingMatches(
  db,
  tableName,
  params,
  { maxCount, descending },
) {
  const sql = `${buildMatchSubquery(tableName)} ORDER BY rowid ${descending ? "DESC" : "ASC"} LIMIT +?`;
  return getStatement(db, sql)
    .pluck()
    .all(params, maxCount + 1);
}

/** A FROM clause for the rows (aliased `r`) whose `seq` is in the array `@seqsJson`, in that order. */
export function buildListedRowsClause(tableName) {
  return `(${LISTED_SEQS}) listed CROSS JOIN ${tableName} r ON r.seq = listed.value`;
}

/**
 * Returns the matching rows that `selectRows(condition, params)` finds first along an index. `leadingSeqs`
 * come from listLeadingMatches, and suffice when that index is roughly in the order of `seq`.
 *
 * The condition tests only the rows within `distance` of the first match, and passes all others. A result
 * without such an untested row is exact. Otherwise the selection is repeated with a larger distance.
 */
export function selectMatchesAlongIndex(
  { tableName, seqColumn, params, leadingSeqs },
  selectRows,
) {
  const [firstSeq] = leadingSeqs;
  const getDistance = (seq) => Math.abs(seq - firstSeq);

  function selectWithin(distance, subquery) {
    const rows = selectRows(
      `(abs(${seqColumn} - @firstSeq) > @distance OR +${seqColumn} IN (${subquery}))`,
      {
        ...params,
        firstSeq,
        distance,
        seqsJson: JSON.stringify(leadingSeqs),
        minSeq: Math.max(params.minSeq, firstSeq - distance),
        maxSeq: Math.min(params.maxSeq, firstSeq + distance),
      },
    );
    const maxDistance = Math.max(...rows.map(({ seq }) => getDistance(seq)));
    return maxDistance > distance
      ? selectWithin(2 * maxDistance, buildMatchSubquery(tableName))
      : rows;
  }

  return selectWithin(getDistance(leadingSeqs.at(-1)), LISTED_SEQS);
}
