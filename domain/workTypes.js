/** A town's own kinds of work: the starter list, target dates, and the type that a report suggests. */
import intersection from "lodash/intersection.js";
import orderBy from "lodash/orderBy.js";

import { addDays, getLocalDate } from "./calendar.js";
import { suggestCategory } from "./issueConversion.js";
import { normalizeSearchText } from "./searchText.js";

export const STARTER_WORK_TYPES = [
  ["Pothole patching", "road", "each", 3],
  ["Crack sealing", "road", "ft", null],
  ["Plowing and salting", "road", "lane-mile", 1],
  ["Street sweeping", "road", "curb-mile", null],
  ["Catch basin cleaning", "road", "each", 7],
  ["Sidewalk repair", "road", "sq ft", 30],
  ["Sign repair", "road", "each", 7],
  ["Streetlight repair", "lighting", "each", 10],
  ["Tree work", "common_space", "each", 21],
  ["Graffiti removal", "common_space", "each", 5],
  ["Mowing", "common_space", "acre", null],
  ["Hydrant flushing", "other", "each", null],
  ["Inspection", "other", "each", null],
].map(([name, category, unit, targetDays]) => ({
  name,
  category,
  unit,
  targetDays,
}));

// Residents name the problem, and towns the remedy. Both are rewritten to one term.
const SYNONYM_PATTERNS = {
  pothole: /\bpot[ -]holes?\b/g,
  light: /\b(street ?)?(light(s|ing)?|lamps?|lampposts?|lanterns?|bulbs?)\b/g,
  drain: /\b(catch basins?|drainage|gully|gullies|grates?|flood(s|ed|ing)?)\b/g,
  snow: /\b(plow(s|ed|ing)?|plough(s|ed|ing)?|salting|gritting|ice|icy)\b/g,
  tree: /\b(branch(es)?|limbs?|stumps?)\b/g,
  graffiti: /\b(spray.?paint(ed)?|tagged)\b/g,
  grass: /\b(mow(n|ed|ing)?|lawns?|weeds)\b/g,
  sidewalk: /\b(footpaths?|footways?)\b/g,
};

// Stems that are as common in addresses and in the names of other types.
const GENERIC_STEMS = new Set(
  "and the for road street work repair replacement removal clean maintenance other general".split(
    " ",
  ),
);

/** Null without `targetDays`. */
export function getTargetDate({ reportedAt, targetDays = null }, timeZone) {
  if (targetDays === null) return null;
  return addDays(getLocalDate(reportedAt, timeZone), targetDays);
}

function listStems(text) {
  let canonicalText = normalizeSearchText(text);
  for (const [term, pattern] of Object.entries(SYNONYM_PATTERNS))
    canonicalText = canonicalText.replace(pattern, term);
  return (canonicalText.match(/\p{L}{3,}/gu) ?? [])
    .map((word) => word.replace(/^(.{3,}?)(ing|ed|es|e|s)$/, "$1"))
    .filter((stem) => !GENERIC_STEMS.has(stem));
}

/**
 * The unarchived type whose name shares the most words with the report. Words of the report's
 * category count double, and our category breaks a tie. Undefined when none or several fit best.
 * The repair of a failed inspection stays in its category.
 */
export function suggestWorkType(issue, workTypes) {
  const category = suggestCategory(issue);
  // A failed inspection needs a repair, not another inspection.
  const categoryStems = issue.inspectionOrderId
    ? []
    : listStems(issue.category);
  const textStems = listStems(issue.text);

  function calculateScore(workType) {
    const nameStems = listStems(workType.name);
    const matchCount =
      2 * intersection(nameStems, categoryStems).length +
      intersection(nameStems, textStems).length;
    return (
      matchCount && matchCount + (workType.category === category ? 0.5 : 0)
    );
  }

  const candidates = workTypes
    .filter((workType) => !workType.archived)
    .filter(
      (workType) => !issue.inspectionCategory || workType.category === category,
    )
    .map((workType) => ({ workType, score: calculateScore(workType) }));
  const [best, next] = orderBy(candidates, "score", "desc");
  return best?.score > (next?.score ?? 0) ? best.workType : undefined;
}
