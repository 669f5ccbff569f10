/** Edits of list fields as additions and removals, so that concurrent edits do not overwrite each other. */
import difference from "lodash/difference.js";
import union from "lodash/union.js";
import upperFirst from "lodash/upperFirst.js";
import zip from "lodash/zip.js";

/** A PATCH of a record with one of these fields also takes `add<Field>` and `remove<Field>`. */
export const ID_SET_FIELD_NAMES = [
  "assigneeIds",
  "assetIds",
  "workOrderIds",
  "mediaKeys",
  "memberIds",
  "equipmentIds",
];

export function getIdSetEditNames(fieldName) {
  const suffix = upperFirst(fieldName);
  return { addName: `add${suffix}`, removeName: `remove${suffix}` };
}

export function getIdSetEdits(fieldName, originalIds, ids) {
  const { addName, removeName } = getIdSetEditNames(fieldName);
  return {
    [addName]: difference(ids, originalIds),
    [removeName]: difference(originalIds, ids),
  };
}

export function applyIdSetEdits(ids, addedIds = [], removedIds = []) {
  return union(difference(ids, removedIds), addedIds);
}

/**
 * Returns `[{ index, from, to }]`: `from` is null for an addition and `to` for a removal.
 * `texts[index]` is the new text of `originalTexts[index]`, and null or blank if it was removed.
 */
export function getChecklistEdits(originalTexts, texts) {
  return zip(originalTexts, texts)
    .map(([originalText, text], index) => ({
      index,
      from: originalText ?? null,
      to: text?.trim() || null,
    }))
    .filter(({ from, to }) => from !== to);
}

/**
 * Applies `edits` to `items`, which are `{ text }` with any other properties. Rewording an item
 * that no longer exists adds it, and a text that exists is not added again, so a replay is safe.
 */
export function applyChecklistEdits(items, edits) {
  const newTextsByItem = new Map();
  const addedTexts = [];
  for (const { index, from, to } of edits) {
    // `index` only chooses between items with the same text.
    const item = [items[index], ...items].find(
      (candidate) =>
        from && candidate?.text === from && !newTextsByItem.has(candidate),
    );
    if (item) newTextsByItem.set(item, to);
    else if (to) addedTexts.push(to);
  }

  const keptItems = items
    .map((item) =>
      newTextsByItem.has(item)
        ? { ...item, text: newTextsByItem.get(item) }
        : item,
    )
    .filter((item) => item.text);
  const keptTexts = keptItems.map((item) => item.text);
  return [
    ...keptItems,
    ...difference(addedTexts, keptTexts).map((text) => ({ text })),
  ];
}

/** Whether `edits` reword an item that is no longer among `texts`, because someone reworded or removed it. */
export function hasChecklistConflict(texts, edits) {
  return edits.some(
    ({ from, to }) =>
      from && to && !texts.includes(from) && !texts.includes(to),
  );
}

/**
 * Matches a whole new list of `texts` to `items`. An unchanged text keeps its item, and a new text
 * in the position of a removed one is a rewording of that item.
 */
export function matchChecklistItems(items, texts) {
  const unmatchedItems = new Set(items);
  const exactMatches = texts.map((text) => {
    const match = [...unmatchedItems].find((item) => item.text === text);
    unmatchedItems.delete(match);
    return match;
  });

  let nextIndex = 0;
  return texts.map((text, index) => {
    let item = exactMatches[index];
    if (!item && unmatchedItems.delete(items[nextIndex]))
      item = items[nextIndex];
    if (item) nextIndex = items.indexOf(item) + 1;
    return { ...item, text };
  });
}

/**
 * The `texts`, in the form that getChecklistEdits takes, that carry `edits` of `originalTexts` over
 * to `currentTexts`. An item that both have changed follows `edits` only if `prefersEdits`.
 */
export function rebaseChecklistEdits({
  originalTexts,
  currentTexts,
  edits,
  prefersEdits,
}) {
  const originalItems = originalTexts.map((text, index) => ({
    text,
    edit: edits.find((edit) => edit.index === index),
  }));
  const texts = matchChecklistItems(originalItems, currentTexts).map(
    ({ text, edit }) =>
      edit && (prefersEdits || edit.from === text) ? edit.to : text,
  );
  const addedTexts = edits
    .filter(({ from, to }) => to && (prefersEdits || !from))
    .map(({ to }) => to);
  return [...texts, ...difference(addedTexts, texts)];
}
