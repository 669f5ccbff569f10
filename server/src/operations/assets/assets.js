import { createFieldError, requireRecord } from "@townkeep/domain/errors.js";
import { getConflictingValues } from "@townkeep/domain/expectedValues.js";
import { MAX_SHORT_TEXT_LENGTH } from "@townkeep/domain/limits.js";
import { parseAttributes } from "@townkeep/domain/schemas/assetAttributes.js";
import isEmpty from "lodash/isEmpty.js";
import isNil from "lodash/isNil.js";
import mapKeys from "lodash/mapKeys.js";
import mapValues from "lodash/mapValues.js";
import omitBy from "lodash/omitBy.js";

import { findAssetClass } from "../../queries/assets/assetClasses.js";
import {
  findAsset,
  findAssetByTag,
  findAssetShape,
  insertAsset,
  updateAsset,
  updateAssetShape,
} from "../../queries/assets/assets.js";
import { listOrderSeqsShowing } from "../../queries/workOrders/orderPages.js";
import { createOnce } from "../shared/createOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import {
  batchOrderRefreshes,
  refreshOrders,
} from "../workOrders/orderRefreshes.js";

const ATTRIBUTE_PREFIX = "attributes.";
const TAG_SUFFIX_LENGTH = 8;

function assertTagUnused(db, orgId, { id, tag }) {
  const owner = tag && findAssetByTag(db, orgId, tag);
  if (owner && owner.id !== id)
    throw createFieldError(
      "tag",
      `${owner.name} already has this tag.`,
      "taken",
    );
}

/** `tag`, or else the first of "tag (2)", "tag (3)" and so on that no asset has. */
function findUnusedTag(db, orgId, tag) {
  const baseTag = tag.slice(0, MAX_SHORT_TEXT_LENGTH - TAG_SUFFIX_LENGTH);
  let unusedTag = tag;
  for (let suffix = 2; findAssetByTag(db, orgId, unusedTag); suffix += 1)
    unusedTag = `${baseTag} (${suffix})`;
  return unusedTag;
}

function findChosenClass(db, orgId, classId) {
  return classId ? requireRecord(findAssetClass(db, orgId, classId)) : null;
}

/**
 * An asset with `savedAt` comes from a device's outbox, and ratings, reports and jobs may wait for
 * it. The device checked it against its own copy of the class and of the tags, so it is not refused
 * for what has changed since: its attributes stay as they are, a taken tag gets a suffix, and a
 * deleted class is omitted.
 */
export function createAsset(context, actor, { savedAt, ...input }) {
  const { db, clock } = context;
  const { orgId } = actor;
  return createOnce(context, actor, {
    recordType: "asset",
    id: input.id,
    create(id) {
      const assetClass = savedAt
        ? findAssetClass(db, orgId, input.classId)
        : findChosenClass(db, orgId, input.classId);
      let { tag, attributes } = input;
      if (savedAt) {
        tag &&= findUnusedTag(db, orgId, tag);
      } else {
        assertTagUnused(db, orgId, { id, tag });
        attributes &&= parseAttributes(assetClass, attributes);
      }
      const now = clock.now();
      insertAsset(db, orgId, {
        ...input,
        id,
        tag,
        classId: assetClass?.id,
        type: assetClass?.type ?? input.type ?? "other",
        attributes: omitBy(attributes, isNil),
        createdAt: now,
        updatedAt: now,
      });
    },
    find: (id) => findAsset(db, orgId, id),
  });
}

/** Makes each attribute a field named `attributes.<key>`, so that it merges by itself. */
function flattenAttributes({ attributes, ...fields }) {
  return {
    ...fields,
    ...mapKeys(attributes, (value, key) => `${ATTRIBUTE_PREFIX}${key}`),
  };
}

/** The inverse of flattenAttributes, for `flatChanges` to `record`. */
function nestAttributes(record, flatChanges) {
  const changes = {};
  for (const [name, value] of Object.entries(flatChanges)) {
    if (name.startsWith(ATTRIBUTE_PREFIX)) {
      changes.attributes ??= { ...record.attributes };
      changes.attributes[name.slice(ATTRIBUTE_PREFIX.length)] = value;
    } else {
      changes[name] = value;
    }
  }
  changes.attributes &&= omitBy(changes.attributes, isNil);
  return changes;
}

/** Checks `patch` against the class that the asset will have, which supplies its type. */
function buildFlatPatch(db, record, { expected, ...patch }) {
  const classId = patch.classId === undefined ? record.classId : patch.classId;
  const assetClass = findChosenClass(db, record.orgId, classId);
  if (assetClass) delete patch.type;
  patch.attributes &&= parseAttributes(
    assetClass,
    patch.attributes,
    record.attributes,
  );
  return {
    ...flattenAttributes(patch),
    expected: expected && flattenAttributes(expected),
  };
}

function refreshAssetOrders(context, { orgId, id }, changes) {
  if (!["name", "tag", "classId"].some((name) => name in changes)) return;
  const seqs = listOrderSeqsShowing(context.db, orgId, {
    recordType: "asset",
    id,
  });
  if ("classId" in changes) refreshOrders(context, "ledger", seqs);
  refreshOrders(context, "search", seqs);
}

/** Returns the names of the fields that a newer edit superseded. */
export function applyAssetPatch(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireRecord(findAsset(db, orgId, id));
  const blankAttributes = mapValues(patch.attributes, () => null);
  const { changes: flatChanges, superseded } = mergePatch(context, actor, {
    recordType: "asset",
    record: flattenAttributes({
      ...record,
      shape: "shape" in patch ? findAssetShape(db, orgId, id) : undefined,
      attributes: { ...blankAttributes, ...record.attributes },
    }),
    patch: buildFlatPatch(db, record, patch),
    unauditedFields: ["shape"],
  });

  const { shape, ...changes } = nestAttributes(record, flatChanges);
  if (shape !== undefined) updateAssetShape(db, orgId, id, shape);
  if (changes.classId)
    changes.type = findAssetClass(db, orgId, changes.classId).type;
  assertTagUnused(db, orgId, { id, tag: changes.tag });
  updateAsset(db, record, changes);
  refreshAssetOrders(context, record, changes);
  return superseded;
}

export function patchAsset(context, actor, id, patch) {
  const superseded = applyAssetPatch(context, actor, id, patch);
  return { ...findAsset(context.db, actor.orgId, id), superseded };
}

/** `expected` maps an asset's id to its expected values. Stale assets are left unchanged and returned in `skipped`. */
export function bulkEditAssets(
  context,
  actor,
  { assetIds, expected = {}, ...patch },
) {
  const items = [];
  const skipped = [];
  batchOrderRefreshes(context, (batchContext) => {
    for (const id of assetIds) {
      const asset = requireRecord(findAsset(context.db, actor.orgId, id));
      const isStale = !isEmpty(
        getConflictingValues(asset, expected[id], patch),
      );
      if (isStale) skipped.push({ id, name: asset.name, reason: "stale" });
      else items.push(patchAsset(batchContext, actor, id, patch));
    }
  });
  return { items, skipped };
}
