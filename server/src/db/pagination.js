import { createFieldError } from "@townkeep/domain/errors.js";
import { DEFAULT_PAGE_SIZE } from "@townkeep/domain/limits.js";
import { z } from "zod/v3";

import { selectRows } from "./statements.js";

// better-sqlite3 binds a number as REAL and a BigInt as INTEGER, which a rowid seek needs.
const cursorSchema = z.array(
  z.union([z.string(), z.number().int().safe().transform(BigInt)]),
);

function encodeCursor(keyValues) {
  return Buffer.from(JSON.stringify(keyValues)).toString("base64url");
}

export function decodeCursor(cursor, keyCount) {
  try {
    return cursorSchema
      .length(keyCount)
      .parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw createFieldError(
      "cursor",
      "That page is no longer available. Reload the list.",
    );
  }
}

/**
 * Reads the first `count` rows whose sort key values follow `after`, if that is given.
 * `conditions` are SQL fragments with named `params`; falsy entries are skipped.
 * `sortKeys` maps selected fields to their SQL expressions, and must identify a row uniquely.
 */
export function selectRowsAfter(
  db,
  { select, conditions, params, sortKeys, descending = false },
  { after, count },
) {
  const sortExpressions = Object.values(sortKeys);
  const clauses = conditions.filter(Boolean);
  if (after) {
    const placeholders = after.map(() => "?");
    // First in the list, so that SQLite seeks by the cursor rather than by a wider bound.
    clauses.unshift(
      `(${sortExpressions.join(", ")}) ${descending ? "<" : ">"} (${placeholders.join(", ")})`,
    );
  }
  const ordering = sortExpressions.map(
    (expression) => `${expression} ${descending ? "DESC" : "ASC"}`,
  );

  // The unary plus stops SQLite from planning the statement again for each bound limit.
  const sql = `${select} WHERE ${clauses.join(" AND ")} ORDER BY ${ordering.join(", ")} LIMIT +?`;
  return selectRows(db, sql, params, ...(after ?? []), count);
}

/** One keyset page of the rows of `readRows({ after, count })`, which are sorted by `keyFields`. */
export function buildPage(readRows, keyFields, { limit, cursor }) {
  const pageSize = limit ?? DEFAULT_PAGE_SIZE;
  const rows = readRows({
    after: cursor ? decodeCursor(cursor, keyFields.length) : null,
    count: pageSize + 1,
  });
  const items = rows.slice(0, pageSize);
  const nextCursor =
    rows.length > pageSize
      ? encodeCursor(keyFields.map((field) => items.at(-1)[field]))
      : null;
  return { items, nextCursor };
}

/** Reads one keyset page of a query of selectRowsAfter, as `{ items, nextCursor }`. */
export function selectPage(db, { mapRow = (row) => row, ...query }, paging) {
  const { items, nextCursor } = buildPage(
    (range) => selectRowsAfter(db, query, range),
    Object.keys(query.sortKeys),
    paging,
  );
  return { items: items.map(mapRow), nextCursor };
}
