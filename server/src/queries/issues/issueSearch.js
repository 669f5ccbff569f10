/** What the search index holds of a report, and how typed text is matched against it. */
import {
  listContactSpellings,
  listPhoneKeys,
  listPhoneSearchKeys,
  removePunctuation,
} from "@townkeep/domain/contactSearch.js";
import { parseOrderNumber } from "@townkeep/domain/searchText.js";

import { buildAddressTag } from "../../db/addressIndex.js";
import {
  buildMatchParams,
  getSeqRange,
  indexRecord,
  toPrefixQuery,
} from "../../db/searchIndex.js";
import { getStatement } from "../../db/statements.js";

// The longest `prefix` option of issues_search.
const MAX_INDEXED_PREFIX_LENGTH = 7;
const MAX_EXPANDED_TERMS = 10;

const IDENTIFYING_FIELDS = ["externalId", "clientReportId", "reporterContact"];

export const SEARCHED_FIELDS = [
  "category",
  "text",
  "address",
  ...IDENTIFYING_FIELDS,
];

export function indexIssue(db, issue) {
  const texts = SEARCHED_FIELDS.map((fieldName) => issue[fieldName]);
  for (const fieldName of IDENTIFYING_FIELDS) {
    if (issue[fieldName]) texts.push(...listContactSpellings(issue[fieldName]));
  }
  indexRecord(db, "issues", issue.seq, {
    texts,
    tags: [
      ["number", [issue.number]],
      ["phone", listPhoneKeys(issue.reporterContact ?? "")],
      buildAddressTag(issue.address),
    ],
  });
}

function findTermFrom(db, minTerm) {
  const sql =
    "SELECT term FROM issues_search_terms WHERE term >= ? ORDER BY term LIMIT 1";
  return getStatement(db, sql).pluck().get(minTerm);
}

/**
 * Like toPrefixQuery, but lists the terms if they are few. Without an index for the length of a prefix,
 * FTS5 reads all its matches before it returns the first.
 */
function expandPrefix(db, prefix) {
  if (prefix.length <= MAX_INDEXED_PREFIX_LENGTH) return toPrefixQuery(prefix);
  const terms = [prefix];
  while (terms.length <= MAX_EXPANDED_TERMS) {
    // A space sorts before every character of a term.
    const term = findTermFrom(db, `${terms.at(-1)} `);
    if (!term?.startsWith(prefix)) return `("${terms.join('" OR "')}")`;
    terms.push(term);
  }
  return toPrefixQuery(prefix);
}

/** buildMatchParams for reports, which `text` also finds by number, by phone and without its punctuation. */
export function buildIssueMatchParams(db, orgId, text) {
  if (!text) return buildMatchParams(db, orgId);
  const number = parseOrderNumber(text);
  const phoneKeys = listPhoneSearchKeys(text);
  const plainText = removePunctuation(text).trim();
  const match = [
    { text },
    plainText && plainText !== text && { text: plainText },
    number && { tags: [["number", [number]]] },
    phoneKeys.length > 0 && { tags: [["phone", phoneKeys]] },
  ]
    .filter(Boolean)
    .map((search) =>
      buildMatchParams(db, orgId, search.text, search.tags, (prefix) =>
        expandPrefix(db, prefix),
      ),
    )
    .map((params) => `(${params.match})`)
    .join(" OR ");
  return { ...getSeqRange(db, orgId), match };
}
