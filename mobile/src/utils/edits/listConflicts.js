/** Conflicts inside a list. Every option keeps the edits that only one person made. */
import {
  applyFieldEdits,
  getFieldEdits,
  omitOverlappingEdits,
} from "@townkeep/domain/assetClasses.js";
import {
  getChecklistEdits,
  rebaseChecklistEdits,
} from "@townkeep/domain/listEdits.js";
import difference from "lodash/difference";
import differenceWith from "lodash/differenceWith";
import intersectionWith from "lodash/intersectionWith";
import isEqual from "lodash/isEqual";
import union from "lodash/union";

function mergeChecklists(originalTexts, currentTexts, editedTexts) {
  const edits = getChecklistEdits(originalTexts, editedTexts);
  const [theirs, mine] = [false, true].map((prefersEdits) =>
    rebaseChecklistEdits({ originalTexts, currentTexts, edits, prefersEdits }),
  );
  return { theirs, mine, both: [...theirs, ...difference(mine, theirs)] };
}

function mergeClassFields(originalFields, currentFields, editedFields) {
  const assetClass = { fields: currentFields, retiredFields: originalFields };
  const edits = getFieldEdits(originalFields, editedFields);
  const theirEdits = getFieldEdits(originalFields, currentFields);
  const theirs = applyFieldEdits(
    assetClass,
    omitOverlappingEdits(edits, theirEdits),
  );
  const mine = applyFieldEdits(assetClass, edits);
  const both = mine.map((field) => {
    const theirField = theirs.find(({ key }) => key === field.key);
    return field.choices
      ? { ...field, choices: union(theirField?.choices, field.choices) }
      : field;
  });
  return { theirs, mine, both };
}

const LIST_MERGERS = { checklist: mergeChecklists, fields: mergeClassFields };

export function isMergedList(fieldName) {
  return Object.hasOwn(LIST_MERGERS, fieldName);
}

/** Each option's `shownValues` leave out the items that are not in dispute. */
export function listMergedOptions(fieldName, { original, current, edited }) {
  const { theirs, mine, both } = LIST_MERGERS[fieldName](
    original[fieldName],
    current[fieldName],
    edited[fieldName],
  );
  const sharedItems = intersectionWith(theirs, mine, isEqual);
  const listDisputedItems = (items) =>
    differenceWith(items.filter(Boolean), sharedItems, isEqual);
  const buildOption = (label, items) => ({
    label,
    values: { [fieldName]: items },
    shownValues: { [fieldName]: listDisputedItems(items) },
  });
  const canKeepBoth = [theirs, mine].every(
    (items) => !isEqual(listDisputedItems(items), listDisputedItems(both)),
  );
  return [
    buildOption("Keep theirs", theirs),
    buildOption("Keep mine", mine),
    ...(canKeepBoth ? [buildOption("Keep both", both)] : []),
  ];
}
