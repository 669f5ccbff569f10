/** Stores imported assets. Their classes have every field and choice that they need by now. */
import { randomUUID } from "node:crypto";

import defaults from "lodash/defaults.js";
import isEmpty from "lodash/isEmpty.js";
import isNull from "lodash/isNull.js";
import memoize from "lodash/memoize.js";
import pickBy from "lodash/pickBy.js";

import { patchAsset } from "../../operations/assets/assets.js";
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

// Rows that have the same fields in the same order can share an INSERT.
const BLANK_ASSET = {
  tag: null,
  address: null,
  notes: null,
  installYear: null,
  condition: null,
};

/** `values` with the kept ones under `attributes`, by the keys of `classFields`. */
function nestKeptValues(values, classFields) {
  const record = { attributes: {} };
  for (const fieldName of Object.keys(values)) {
    const field = classFields.get(fieldName);
    if (field) record.attributes[field.key] = values[fieldName];
    else if (!getKeptLabel(fieldName)) record[fieldName] = values[fieldName];
  }
  return record;
}

function createRating({ clock, noteCreated }, actor, assetId, condition) {
  const id = randomUUID();
  const now = clock.now();
  noteCreated("condition_ratings", id);
  return {
    id,
    assetId,
    condition,
    at: now,
    createdBy: actor.id,
    createdAt: now,
  };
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
    return Object.assign(
      {},
      BLANK_ASSET,
      nestKeptValues(values, getClassFields(assetClass)),
      {
        class: undefined,
        classId: assetClass?.id ?? null,
        type: assetClass?.type ?? values.type,
        createdAt: now,
        updatedAt: now,
      },
    );
  });
  insertAssets(db, orgId, assets);
  insertRecordIds(db, orgId, {
    ids: inputs.map(({ id }) => id),
    recordType: "asset",
    createdBy: actor.id,
  });
  insertRatingRows(
    db,
    orgId,
    inputs
      .filter(({ condition }) => condition)
      .map(({ id, condition }) => createRating(context, actor, id, condition)),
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
  const patch = nestKeptValues(changes, indexClassFields(assetClass));
  // An undo also clears the values that belong to the class which the asset leaves.
  if (className !== undefined)
    defaults(
      patch.attributes,
      nestKeptValues(pickBy(changes, isNull), indexClassFields(storedClass))
        .attributes,
    );
  if (isEmpty(patch.attributes)) delete patch.attributes;
  if (className !== undefined) patch.classId = assetClass?.id ?? null;
  patchAsset(context, actor, id, patch);
  if (condition)
    insertConditionRating(
      db,
      orgId,
      createRating(context, actor, id, condition),
    );
}
