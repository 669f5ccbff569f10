/**
 * Word-prefix search over a table `T` through the FTS5 table `T_search`, joined on `seq`.
 * Each organization has its own terms and its own range of `seq` values, so a small one never
 * pays for a large one's rows.
 */
import { memoizeBounded } from "@townkeep/domain/memoizeBounded.js";
import { normalizeSearchText } from "@townkeep/domain/searchText.js";

import { getStatement, selectRows } from "./statements.js";

const SEQ_RANGE_SIZE = 2 ** 32;
// The prefix lengths of the FTS5 tables count these characters too.
const NAMESPACE_LENGTH = 4;
// The underscores keep a tag apart from every word that a user can type. It is as long as the
// longest indexed prefix, so that all tags share one entry in each prefix index.
const TAG_PREFIX = "_filter_tag_";
// The lookahead skips ASCII words and the single spaces between them, which need no change.
const WORD_SEPARATOR = /(?! ?[a-z0-9])[^\p{Letter}\p{Number}\p{Mark}]+/gu;
export const MAX_SORTED_MATCHES = 1000;
const MAX_DEFERRED_ENTRIES = 5000;
const REBUILD_BATCH_SIZE = 20_000;

const deferredEntriesByConnection = new WeakMap();

/** The words of `text`, with one space between them. */
function normalizeWords(text) {
  return normalizeSearchText(text).replace(WORD_SEPARATOR, " ").trim();
}

/** The `seq` of the organization whose range holds a record's `seq`. */
export function getOrgSeq(seq) {
  return Math.ceil(seq / SEQ_RANGE_SIZE);
}

/** The text that starts every term of the organization that owns `seq`. */
function getNamespace(seq) {
  return getOrgSeq(seq).toString(36).padStart(NAMESPACE_LENGTH, "0");
}

// The tokenizer ignores case and splits at punctuation, so each such character becomes its code.
const escapeTag = memoizeBounded((value) =>
  String(value).replace(
    /[^a-z0-9]/g,
    (character) => `_${character.charCodeAt(0)}_`,
  ),
);

const getTagPrefix = memoizeBounded(
  (fieldName) => `${TAG_PREFIX}${escapeTag(`${fieldName}=`)}`,
);

function toTagTerm(fieldName, value) {
  return getTagPrefix(fieldName) + escapeTag(value);
}

export function getSeqRange(db, orgId) {
  const orgSeq = getStatement(db, "SELECT seq FROM organizations WHERE id = ?")
    .pluck()
    .get(orgId);
  return {
    minSeq: (orgSeq - 1) * SEQ_RANGE_SIZE + 1,
    maxSeq: orgSeq * SEQ_RANGE_SIZE,
  };
}

/** The organization's next `seq` in the table, and its one-based `ordinal` within the range. */
export function allocateSeq(db, tableName, orgId) {
  const { minSeq, maxSeq } = getSeqRange(db, orgId);
  const sql = `SELECT seq + 1 FROM ${tableName} WHERE seq BETWEEN ? AND ? ORDER BY seq DESC LIMIT 1`;
  const seq = getStatement(db, sql).pluck().get(minSeq, maxSeq) ?? minSeq;
  return { seq, ordinal: seq - minSeq + 1 };
}

const getInsertSql = memoizeBounded(
  (tableName) =>
    `INSERT OR REPLACE INTO ${tableName}_search (rowid, terms) VALUES (?, replace(?, ' ', ' ' || ?))`,
);

/** Writes the last entry of each record, by ascending `seq`. An entry's `text` has a space before each term. */
function writeEntries(db, entries) {
  entries.sort((first, second) => first.seq - second.seq);
  entries.forEach(({ tableName, seq, text }, index) => {
    const next = entries[index + 1];
    if (next?.seq !== seq || next.tableName !== tableName)
      getStatement(db, getInsertSql(tableName)).run(
        BigInt(seq),
        text,
        getNamespace(seq),
      );
  });
}

/** `tags` are `[fieldName, values]` pairs, which let the index intersect filters as well as words. */
export function indexRecord(db, tableName, seq, { texts, tags = [] }) {
  const words = normalizeWords(texts.join(" "));
  const terms = words ? ["", words] : [""];
  for (const [fieldName, values] of tags) {
    for (const value of values) terms.push(toTagTerm(fieldName, value));
  }
  const entry = { tableName, seq, text: terms.join(" ") };
  const deferredEntries = deferredEntriesByConnection.get(db);
  if (!deferredEntries) writeEntries(db, [entry]);
  else if (deferredEntries.push(entry) >= MAX_DEFERRED_ENTRIES)
    writeEntries(db, deferredEntries.splice(0));
}

/**
 * Runs `write`, which cannot yet find what it writes, and indexes its records in batches. FTS5 writes a segment
 * whenever another table is written or a rowid descends, which would otherwise be for each record.
 */
export function deferIndexing(db, write) {
  const entries = [];
  deferredEntriesByConnection.set(db, entries);
  try {
    const result = write();
    writeEntries(db, entries);
    return result;
  } finally {
    deferredEntriesByConnection.delete(db);
  }
}

export function removeFromIndex(db, tableName, seqs) {
  const statement = getStatement(
    db,
    `DELETE FROM ${tableName}_search WHERE rowid = ?`,
  );
  for (const seq of seqs) statement.run(BigInt(seq));
}

/** Empties the table's index, and calls `indexRow` with the `columns` of each row (aliased `r`). */
export function rebuildSearchIndex(
  db,
  { tableName, columns, indexRow },
  onProgress,
) {
  db.exec(
    `INSERT INTO ${tableName}_search (${tableName}_search) VALUES ('delete-all')`,
  );
  const rowCount = db
    .prepare(`SELECT count(*) FROM ${tableName}`)
    .pluck()
    .get();
  const sql = `SELECT ${columns} FROM ${tableName} r WHERE r.seq > ? ORDER BY r.seq LIMIT ${REBUILD_BATCH_SIZE}`;
  let lastSeq = 0;
  let indexedCount = 0;
  while (indexedCount < rowCount) {
    const rows = selectRows(db, sql, lastSeq);
    for (const row of rows) indexRow(row);
    lastSeq = rows.at(-1).seq;
    indexedCount += rows.length;
    onProgress({ indexedCount, rowCount });
  }
}

/** The FTS5 query for the terms that start with `prefix`. */
export function toPrefixQuery(prefix) {
  return `"${prefix}"*`;
}

/**
 * Returns `{ match, minSeq, maxSeq }`. `match` is an FTS5 query for records that have every word of
 * `text` as a prefix and one value of each of `tags`. It is empty when there is nothing to match.
 */
export function buildMatchParams(
  db,
  orgId,
  text,
  tags = [],
  buildPrefixQuery = toPrefixQuery,
) {
  const seqRange = getSeqRange(db, orgId);
  const namespace = getNamespace(seqRange.minSeq);
  const quoteTerm = (term) => `"${namespace}${term}"`;

  const wordTerms = normalizeWords(text ?? "")
    .split(" ")
    .filter(Boolean)
    .map((word) => buildPrefixQuery(`${namespace}${word}`));
  // Text made only of punctuation matches nothing, rather than everything.
  if (text && wordTerms.length === 0) wordTerms.push(quoteTerm(""));
  const tagTerms = tags.map(
    ([fieldName, values]) =>
      `(${values.map((value) => quoteTerm(toTagTerm(fieldName, value))).join(" OR ")})`,
  );
  return { ...seqRange, match: [...wordTerms, ...tagTerms].join(" AND ") };
}

/** Takes the parameters of buildMatchParams. FTS5 ignores bounds that are not integers. */
export function buildMatchCondition(tableName) {
  return `${tableName}_search MATCH @match
    AND ${tableName}_search.rowid BETWEEN CAST(@minSeq AS INTEGER) AND CAST(@maxSeq AS INTEGER)`;
}

/** A subquery for `seq IN (…)`, with the parameters of buildMatchParams. */
export function buildMatchSubquery(tableName) {
  return `SELECT rowid FROM ${tableName}_search WHERE ${buildMatchCondition(tableName)}`;
}

/** Whether it is cheaper to read and sort every match than to look for them along another index. */
export function hasFewMatches(db, tableName, params) {
  const sql = `${buildMatchSubquery(tableName)} LIMIT 1 OFFSET ${MAX_SORTED_MATCHES}`;
  return !getStatement(db, sql).get(params);
}

/** `{ from, condition, params }` for the rows of the table (aliased `r`) that match the `params` of buildMatchParams. */
export function buildMatchFilter(db, tableName, params) {
  const from = `${tableName} r`;
  if (!params.match) return { from };
  const condition = `r.seq IN (${buildMatchSubquery(tableName)})`;
  // NOT INDEXED leaves only the lookup by seq, and the unary plus rules that lookup out.
  return hasFewMatches(db, tableName, params)
    ? { from: `${from} NOT INDEXED`, condition, params }
    : { from, condition: `+${condition}`, params };
}
