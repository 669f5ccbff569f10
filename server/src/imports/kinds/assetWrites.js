/** Stores imported assets. Their classes have every field and choice that they need by now. */
import defaults from "lodash/defaults.js";
import isEmpty from "lodash/isEmpty.js";
import isNull from "lodash/isNull.js";
import memoize from "lodash/memoize.js";
import pickBy from "lodash/pickBy.js";

import { applyAssetPatch } from "../../operations/assets/assets.js";
import {
  findAssetClass,
  findAssetClassByName,
} from "../../queries/assets/assetClasses.js";
import { findAsset, insertAssets } from "../../queries/assets/assets.js";
import {
  insertConditionRating,
  insertRatingRows,
} from "../../queries/assets/conditionRatings.js";
import { insertRecordIds } from "../../queries/recordIds.js";
import { getKeptLabel, listKeptFieldNames } from "../columns/keptColumns.js";
import { indexClassFields } from "./assetClasses.js";

export const FALLBACK_VALUES = { type: "other", archived: false };

/** The kept ones among `values`, by the keys of `classFields`. */
function pickAttributes(values, classFields) {
  const attributes = {};
  for (const fieldName of Object.keys(values)) {
    const field = classFields.get(fieldName);
    if (field) attributes[field.key] = values[fieldName];
  }
  return attributes;
}

function createRating({ allocateId }, { id: assetId, condition }) {
  return { id: allocateId("condition_ratings"), assetId, condition };
}

function getRatingOrigin({ clock }, actor) {
  const now = clock.now();
  return { at: now, createdBy: actor.id, createdAt: now };
}

/** Skips the checks of createAsset, which the plans have passed. */
export function createImportedAssets(context, actor, inputs) {
  const { db, clock } = context;
  const { orgId } = actor;
  const now = clock.now();
  const findClass = memoize(
    (name) => name && findAssetClassByName(db, orgId, name),
  );
  const getClassFields = memoize(indexClassFields);

  const assets = inputs.map((values) => {
    const assetClass = findClass(values.class);
    return {
      id: context.allocateId(),
      name: values.name,
      tag: values.tag ?? null,
      classId: assetClass?.id ?? null,
      type: assetClass?.type ?? values.type ?? FALLBACK_VALUES.type,
      attributes: pickAttributes(values, getClassFields(assetClass)),
      lat: values.lat,
      lng: values.lng,
      shapeJson: values.shape ? JSON.stringify(values.shape) : null,
      address: values.address ?? null,
      notes: values.notes ?? null,
      installYear: values.installYear ?? null,
      condition: values.condition ?? null,
      archived: values.archived ?? FALLBACK_VALUES.archived,
    };
  });
  insertAssets(db, orgId, assets, { createdAt: now, updatedAt: now });
  insertRecordIds(db, orgId, {
    ids: assets.map(({ id }) => id),
    recordType: "asset",
    createdBy: actor.id,
  });
  insertRatingRows(
    db,
    orgId,
    assets
      .filter(({ condition }) => condition)
      .map((asset) => createRating(context, asset)),
    getRatingOrigin(context, actor),
  );
}

function findClassOfKeptValues(db, orgId, assetId, changes) {
  if (listKeptFieldNames(changes).length === 0) return undefined;
  return findAssetClass(db, orgId, findAsset(db, orgId, assetId).classId);
}

export function patchImportedAsset(
  context,
  actor,
  id,
  { class: className, condition, ...changes },
) {
  const { db } = context;
  const { orgId } = actor;
  const storedClass = findClassOfKeptValues(db, orgId, id, changes);
  const assetClass =
    className === undefined
      ? storedClass
      : findAssetClassByName(db, orgId, className);
  const patch = pickBy(changes, (value, fieldName) => !getKeptLabel(fieldName));
  patch.attributes = pickAttributes(changes, indexClassFields(assetClass));
  // An undo also clears the values that belong to the class which the asset leaves.
  if (className !== undefined)
    defaults(
      patch.attributes,
      pickAttributes(pickBy(changes, isNull), indexClassFields(storedClass)),
    );
  if (isEmpty(patch.attributes)) delete patch.attributes;
  if (className !== undefined) patch.classId = assetClass?.id ?? null;
  applyAssetPatch(context, actor, id, patch);
  if (condition)
    insertConditionRating(db, orgId, {
      ...createRating(context, { id, condition }),
      ...getRatingOrigin(context, actor),
    });
}
