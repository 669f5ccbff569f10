import difference from "lodash/difference";
import get from "lodash/get";
import groupBy from "lodash/groupBy";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import upperFirst from "lodash/upperFirst";

import { getFieldLabel } from "./fieldLabels";
import { isMergedList, listMergedOptions } from "./listConflicts";

const LONG_TEXT_FIELD_NAMES = [
  "description",
  "note",
  "notes",
  "paymentInstructions",
  "text",
];

/** The current text, followed by the lines that this user added or changed. */
function combineTexts(fieldName, { original, current, edited }) {
  const getLines = (values) => (values[fieldName] ?? "").split("\n");
  const addedLines = difference(
    getLines(edited),
    getLines(original),
    getLines(current),
  );
  return [...getLines(current), ...addedLines].join("\n").trim();
}

function listOptions(fieldNames, conflict) {
  const [fieldName] = fieldNames;
  if (isMergedList(fieldName)) return listMergedOptions(fieldName, conflict);

  const { current, edited } = conflict;
  const theirValues = pick(current, fieldNames);
  // A name may be a path, such as "attributes.make".
  const myValues = mapValues(theirValues, (value, path) => get(edited, path));
  const options = [
    { label: "Keep theirs", values: theirValues },
    { label: "Keep mine", values: myValues },
  ];
  if (LONG_TEXT_FIELD_NAMES.includes(fieldName)) {
    const text = combineTexts(fieldName, conflict);
    if (text !== current[fieldName] && text !== edited[fieldName])
      options.push({ label: "Keep both", values: { [fieldName]: text } });
  }
  return options;
}

/**
 * One `{ label, options: [{ label, values }] }` per conflicting field. Fields that share a label,
 * such as `lat` and `lng`, are chosen together.
 */
export function listConflictChoices(conflict) {
  const fieldNamesByLabel = groupBy(
    Object.keys(conflict.current),
    getFieldLabel,
  );
  return Object.entries(fieldNamesByLabel).map(([label, fieldNames]) => ({
    label: upperFirst(label),
    options: listOptions(fieldNames, conflict),
  }));
}
