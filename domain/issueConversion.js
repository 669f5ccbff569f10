/** The work order fields that a resident's report suggests. */
import truncate from "lodash/truncate.js";

import { CATEGORY_LABELS } from "./enums.js";
import { MAX_TITLE_LENGTH, MIN_TITLE_LENGTH } from "./limits.js";

const SUGGESTED_TITLE_LENGTH = 80;

// Lighting comes first, because "street light" also names a street.
const CATEGORY_PATTERNS = [
  ["lighting", /\b(street)?(light|lamp)|\b(lantern|bulb)/i],
  [
    "road",
    /pot ?hole|sidewalk|pavement|\b(curb|kerb|asphalt|crosswalk|manhole|drain|traffic)/i,
  ],
  [
    "common_space",
    /common.space|\b(parks?|playground|trees?|bench|fountain|grass|graffiti|litter|garden|trail)\b/i,
  ],
  ["road", /\b(road|street|highway|signs?\b|snow)/i],
];

function matchCategory(text) {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** A report keeps its category as sent, which may or may not be one of our four codes. */
export function getIssueCategoryLabel({ category }) {
  return Object.hasOwn(CATEGORY_LABELS, category)
    ? CATEGORY_LABELS[category]
    : category;
}

export function suggestCategory({ category, text, inspectionCategory }) {
  if (Object.hasOwn(CATEGORY_LABELS, category)) return category;
  return (
    inspectionCategory ??
    matchCategory(category) ??
    matchCategory(text) ??
    "other"
  );
}

function shortenTitle(text) {
  return truncate(text.trim(), {
    length: SUGGESTED_TITLE_LENGTH,
    separator: /[,.;]? +/,
    omission: "…",
  });
}

// truncate counts an emoji as one character, so its result can still exceed MAX_TITLE_LENGTH.
function hasValidTitleLength(title) {
  return title.length >= MIN_TITLE_LENGTH && title.length <= MAX_TITLE_LENGTH;
}

export function suggestTitle(issue) {
  // FixMyStreet starts a description with a "title:" line.
  const [firstLine] = issue.text.replace(/^title:\s*/i, "").split("\n");
  return [
    // A checklist item names the good state, such as "Chains are sound".
    issue.inspectionOrderId ? `Failed: ${firstLine}` : firstLine,
    `${getIssueCategoryLabel(issue)} report`,
    "Resident report",
  ]
    .map(shortenTitle)
    .find(hasValidTitleLength);
}

export function suggestWorkOrderFields(issue) {
  return {
    title: suggestTitle(issue),
    description: issue.text,
    category: suggestCategory(issue),
    priority: issue.urgent ? "urgent" : "normal",
    lat: issue.lat,
    lng: issue.lng,
    address: issue.address,
    assetId: issue.assetId,
  };
}
