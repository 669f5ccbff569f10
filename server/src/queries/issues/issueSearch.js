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
} from "../../db/searchIndex.js";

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
    .map(
      (search) =>
        `(${buildMatchParams(db, orgId, search.text, search.tags).match})`,
    )
    .join(" OR ");
  return { ...getSeqRange(db, orgId), match };
}
