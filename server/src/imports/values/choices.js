/** Translates the distinct values of a status, role, class or similar column to ours. */
import { createFieldError } from "@townkeep/domain/errors.js";
import { formatNumber } from "@townkeep/domain/format.js";
import orderBy from "lodash/orderBy.js";
import uniq from "lodash/uniq.js";

import { MissingOptionError, quoteCell } from "../errors.js";
import { listWords, toSlug } from "./cells.js";

const MAX_DISTINCT_VALUES = 1000;
const MAX_QUOTED_VALUES = 5;

/** Words with one possible meaning, by our value. Anything less certain is asked about. */
const SYNONYMS = {
  road: /^(road|street|highway)s?$/,
  road_segment: /^(road|street|highway)s?$/,
  lighting: /^((street)?(light|lamp)(s|ing)?|lamppost|lightpole)$/,
  common_space: /^(park|playground|garden|square|(open|green|public)space)s?$/,
  available: /^(inservice|active|ready)$/,
  out_of_service: /^(inactive|retired|broken|(in|under)repair)$/,
  field: /^(worker|crew|fieldstaff)$/,
  normal: /^(medium|routine|standard)$/,
  urgent: /^(emergency|immediate)$/,
  in_progress: /^(started|underway)$/,
  completed: /^(complete|closed|done|finished|resolved|fixed)$/,
  cancelled: /^(canceled|void|voided)$/,
  open: /^(new|(re)?opened|received|submitted|assigned|inprogress|started|onhold)$/,
  closed:
    /^(completed?|done|finished|resolved|fixed|cancell?ed|converted|duplicate|rejected)$/,
};
// "WO Completed" and "Completed Enquiries" name the record as well as its status.
const RECORD_NOUN =
  /^(wo|work|(order|job|case|ticket|request|report)s?|[ei]nquir(y|ies))$/;
const NEGATION = /^(not|no|non|un)$/;
const TRUE_TEXT = /^(true|t|yes|y|1|x|ja|wahr|si|oui|vrai|verdadero)$/;
const FALSE_TEXT = /^(false|f|no|n|0|nein|falsch|non|faux|falso)$/;

function findEnumValue(slug, labels) {
  return (
    Object.keys(labels).find(
      (value) => slug === toSlug(value) || slug === toSlug(labels[value]),
    ) ??
    Object.keys(SYNONYMS).find(
      (value) => value in labels && SYNONYMS[value].test(slug),
    )
  );
}

/** True, false or undefined. Under the `label` "Active", "Active" is true and "Inactive" false. */
export function findBooleanValue(cell, label) {
  const slug = toSlug(cell);
  if (TRUE_TEXT.test(slug) || slug === toSlug(label)) return true;
  if (FALSE_TEXT.test(slug) || slug.replace(/^(in|not)/, "") === toSlug(label))
    return false;
  return undefined;
}

/** The value of an enum or boolean field that `cell` certainly means, or undefined. */
export function findKnownValue(cell, { type, label, labels }) {
  if (type === "boolean") return findBooleanValue(cell, label);
  const words = listWords(toChoiceKey(cell)).filter(
    (word) => !RECORD_NOUN.test(word),
  );
  return findEnumValue(words.join(""), labels);
}

/** The one value of `labels` that a word of `cell` names, as in "Closed in field", or undefined. */
export function suggestEnumValue(cell, labels) {
  const words = listWords(cell);
  if (words.some((word) => NEGATION.test(word))) return undefined;
  const values = uniq(
    words.flatMap((word) => findEnumValue(word, labels) ?? []),
  );
  return values.length === 1
    ? values[0]
    : findEnumValue(words.join(""), labels);
}

/** Equal for the spellings of one value. */
export function toChoiceKey(cell) {
  return String(cell)
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/\.$/, "");
}

/** One field's part of the option `values`, by toChoiceKey. */
export function indexAnswers(answers = {}) {
  return new Map(
    Object.entries(answers).map(([value, answer]) => [
      toChoiceKey(value),
      answer,
    ]),
  );
}

function countValues(cellCounts) {
  const entriesByKey = new Map();
  for (const [cell, count] of cellCounts) {
    const key = toChoiceKey(cell);
    if (!entriesByKey.has(key))
      entriesByKey.set(key, { value: String(cell), count: 0 });
    entriesByKey.get(key).count += count;
  }
  return orderBy([...entriesByKey.values()], "count", "desc");
}

function parseAnswer(answer, field) {
  const value = findKnownValue(answer, field);
  if (value !== undefined) return value;
  const allowedValues = field.labels
    ? Object.keys(field.labels)
    : [true, false];
  throw createFieldError(
    "values",
    `${field.label} cannot be ${quoteCell(answer)}. Use ${allowedValues.join(", ")} or null.`,
  );
}

function translateValue(value, answer, field, storedNamesByKey) {
  if (answer === null || answer === "") return { result: answer };
  if (field.type === "recordName") {
    const name = String(answer ?? value);
    const storedName = storedNamesByKey.get(toChoiceKey(name));
    return { result: storedName ?? name, isNew: !storedName };
  }
  if (answer !== undefined) return { result: parseAnswer(answer, field) };

  const result = findKnownValue(value, field);
  if (result !== undefined) return { result };
  const suggestion = field.labels && suggestEnumValue(value, field.labels);
  return field.fallback
    ? { result: suggestion ?? field.fallback }
    : { isUnknown: true, suggestion };
}

function createOmissionChoice(fieldName, { label }) {
  return {
    label: `Import without “${label}”`,
    options: { columns: { [fieldName]: null } },
  };
}

/**
 * Each value of the Map `cellCounts` as `{ value, count, result }`, commonest first. A `result` of null
 * skips the row, and "" leaves the field empty. An `isUnknown` value has at most a `suggestion`.
 */
export function listChoiceValues(
  cellCounts,
  { field, answers, storedNames = [] },
) {
  const entries = countValues(cellCounts);
  if (entries.length > MAX_DISTINCT_VALUES)
    throw new MissingOptionError(
      "columns",
      `${field.label} would have ${formatNumber(entries.length)} different values, such as ${quoteCell(entries[0].value)}. Is that the right column?`,
    );
  const answersByKey = indexAnswers(answers);
  const storedNamesByKey = new Map(
    storedNames.map((name) => [toChoiceKey(name), name]),
  );
  return entries.map((entry) => ({
    ...entry,
    ...translateValue(
      entry.value,
      answersByKey.get(toChoiceKey(entry.value)),
      field,
      storedNamesByKey,
    ),
  }));
}

/** `valueLists` maps field names to results of listChoiceValues. */
export function assertValuesKnown(valueLists, fields, mapping) {
  for (const [fieldName, entries] of Object.entries(valueLists)) {
    const values = entries.filter(({ isUnknown }) => isUnknown);
    if (values.length === 0) continue;
    const quotedValues = values
      .slice(0, MAX_QUOTED_VALUES)
      .map(({ value }) => quoteCell(value));
    if (values.length > MAX_QUOTED_VALUES)
      quotedValues.push(
        `${formatNumber(values.length - MAX_QUOTED_VALUES)} more`,
      );
    throw new MissingOptionError(
      "values",
      `What ${values.length > 1 ? "do" : "does"} ${new Intl.ListFormat("en").format(quotedValues)} mean under ${quoteCell(mapping[fieldName].heading)}?`,
      [createOmissionChoice(fieldName, fields[fieldName])],
      { fieldName, values },
    );
  }
}
