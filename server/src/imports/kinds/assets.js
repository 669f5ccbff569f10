import { hasPosition } from "@townkeep/domain/geo.js";
import { IMPORT_FIELDS } from "@townkeep/domain/importFields.js";
import { MAX_SHORT_TEXT_LENGTH } from "@townkeep/domain/limits.js";
import { patchAssetClassSchema } from "@townkeep/domain/schemas/assetClasses.js";
import { patchAssetSchema } from "@townkeep/domain/schemas/assets.js";
import isEqual from "lodash/isEqual.js";
import memoize from "lodash/memoize.js";
import pickBy from "lodash/pickBy.js";

import { findAssetClass } from "../../queries/assets/assetClasses.js";
import {
  listAssetIds,
  listComparableAssets,
} from "../../queries/imports/comparableAssets.js";
import { holdsKnownValues, holdsWords } from "../columns/columnValues.js";
import { getKeptLabel, listKeptFieldNames } from "../columns/keptColumns.js";
import { compactObject } from "../compactObject.js";
import { createMissingFieldError } from "../errors.js";
import {
  findKnownValue,
  indexAnswers,
  toChoiceKey,
} from "../values/choices.js";
import {
  createClasses,
  indexClassFields,
  loadClassReferences,
  restoreClasses,
} from "./assetClasses.js";
import {
  createImportedAssets,
  FALLBACK_VALUES,
  patchImportedAsset,
} from "./assetWrites.js";
import {
  ARCHIVED,
  GENERIC_KEY,
  LOOSE_KEYS,
  NAME,
  POSITION_PATTERNS,
  TYPE,
} from "./sharedPatterns.js";

const headingPatterns = {
  tag: {
    exact: [/^(asset)?tag$/, /^asset(id|number|no|code|ref)$/, GENERIC_KEY],
    loose: LOOSE_KEYS,
  },
  name: {
    exact: [NAME, /^(assetname|title|label)$/],
    loose: [/^(?!.*(owner|user|file|ward|district|city)).*name$/],
  },
  class: { exact: [/^(asset)?class$/] },
  type: { exact: [/^assettype$/, TYPE] },
  ...POSITION_PATTERNS,
  notes: {
    exact: [
      /^(notes?|comments?|remarks?|notas|observa[ct]ion(e?s)?|bemerkung(en)?)$/,
      /^(description|descripcion|beschreibung)$/,
    ],
  },
  archived: ARCHIVED,
  condition: {
    exact: [/^condition$/],
    loose: [/^(?!air)(.*[^e])?cond$|condition(rating|score)?$/],
    byValues: /./,
  },
  installYear: {
    exact: [/^install(ation|ed)?year$|^yearinstalled$/],
    loose: [
      /^(date|year|yr)?(install(ation|ed)?|built|planted)(on|date|dt|year|yr)?$/,
    ],
  },
};

const TYPE_FIELD = IMPORT_FIELDS.assets.type;

function listByIds(db, orgId, ids) {
  const findClass = memoize((id) => findAssetClass(db, orgId, id));
  const getClassFields = memoize(indexClassFields);
  return listComparableAssets(db, orgId, ids).map(
    ({ classId, attributes, ...stored }) => {
      if (!classId) return stored;
      const assetClass = findClass(classId);
      stored.class = assetClass.name;
      for (const [fieldName, { key }] of getClassFields(assetClass))
        stored[fieldName] = attributes[key];
      return compactObject(stored);
    },
  );
}

// Someone may have moved the pin from the middle of a park to its gate.
function keepPinOfSameShape(values, { shape, lat, lng }) {
  return shape && isEqual(values.shape, shape)
    ? { ...values, lat, lng }
    : values;
}

export const assets = {
  tableName: "assets",
  headingPatterns,
  requiredColumns: [
    {
      fieldNames: ["name", "tag", "address", "class"],
      message: "Which column holds each asset's name or tag?",
    },
    {
      fieldNames: ["lat", "position", "tag"],
      message: "Which columns hold each asset's position?",
    },
  ],
  valuesSchema: patchAssetSchema.extend({
    class: patchAssetClassSchema.shape.name,
  }),
  nameField: "name",
  hasShape: true,
  indexesKeptValues: true,

  // Bare codes name no class. Beside a class, other words describe the asset, as "Wood" does a pole.
  refineMapping(mapping, { columns, defaults }) {
    if (columns.type || !mapping.type?.samples.length) return;
    const hasClass = mapping.class?.samples.length > 0 || defaults.class;
    const fitsType = hasClass
      ? holdsKnownValues(mapping.type, TYPE_FIELD)
      : holdsWords(mapping.type);
    if (!fitsType) delete mapping.type;
  },

  loadReferences: loadClassReferences,

  // A type that is none of ours is a class.
  createCellRefiner({ values }) {
    const answers = indexAnswers(values.type);
    const isType = memoize(
      (cell) =>
        answers.has(toChoiceKey(cell)) ||
        Boolean(findKnownValue(cell, TYPE_FIELD)),
    );
    return (cells) => {
      if (cells.type === undefined || isType(cells.type)) return;
      cells.class ??= cells.type;
      delete cells.type;
    };
  },

  // A class supplies its assets' type, and only a class has fields.
  fitValues(rowValues, base, warn) {
    const values = keepPinOfSameShape(rowValues, base);
    if (values.class ?? base.class)
      return values.type
        ? pickBy(values, (value, fieldName) => fieldName !== "type")
        : values;
    if (listKeptFieldNames(values).length === 0) return values;
    warn("the asset has no class, so the ticked columns are not stored.");
    return pickBy(values, (value, fieldName) => !getKeptLabel(fieldName));
  },

  buildInput(values) {
    if (!hasPosition(values))
      throw createMissingFieldError(
        "lat",
        "A new asset needs a position, and this row has none.",
      );
    const name =
      values.name ??
      values.tag ??
      values.address?.slice(0, MAX_SHORT_TEXT_LENGTH) ??
      values.class;
    if (!name) throw createMissingFieldError("name", "Name: Enter a name.");
    return values.name ? values : { name, ...values };
  },
  fallbackValues: FALLBACK_VALUES,

  listByIds,

  listPage(db, orgId, page) {
    const { items, nextCursor } = listAssetIds(db, orgId, page);
    const ids = items.map(({ id }) => id);
    return { items: listByIds(db, orgId, ids), nextCursor };
  },

  referenceType: "assetClass",
  createReferences: createClasses,
  restoreReferences: restoreClasses,
  createRecords: createImportedAssets,
  patchRecord: patchImportedAsset,

  // Deleting the import's rating restores the condition. Leaving a class does not restore the type.
  getExtraUndoValues: ({ stored }) => ({ condition: null, type: stored.type }),
};
