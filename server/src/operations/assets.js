import { createFieldError, requireRecord } from "@townkeep/domain/errors.js";

import {
  findAsset,
  findAssetByTag,
  insertAsset,
  updateAsset,
} from "../queries/assets.js";
import { createOnce } from "./shared/createOnce.js";
import { mergePatch } from "./shared/mergePatch.js";

function assertTagUnused(db, orgId, { id, tag }) {
  const owner = tag && findAssetByTag(db, orgId, tag);
  if (owner && owner.id !== id)
    throw createFieldError(
      "tag",
      `${owner.name} already has this tag.`,
      "taken",
    );
}

export function createAsset(context, actor, input) {
  const { db, clock } = context;
  return createOnce(context, actor, {
    recordType: "asset",
    id: input.id,
    create(id) {
      assertTagUnused(db, actor.orgId, { id, tag: input.tag });
      const now = clock.now();
      insertAsset(db, actor.orgId, {
        ...input,
        id,
        createdAt: now,
        updatedAt: now,
      });
    },
    find: (id) => findAsset(db, actor.orgId, id),
  });
}

export function patchAsset(context, actor, id, patch) {
  const { db } = context;
  const record = requireRecord(findAsset(db, actor.orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType: "asset",
    record,
    patch,
  });
  assertTagUnused(db, actor.orgId, { id, tag: changes.tag });
  updateAsset(db, actor.orgId, id, changes);
  return { ...findAsset(db, actor.orgId, id), superseded };
}
