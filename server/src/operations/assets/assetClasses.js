import {
  applyFieldEdits,
  getFieldEdits,
  listRetiredFields,
  omitOverlappingEdits,
} from "@townkeep/domain/assetClasses.js";
import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { patchAssetClassSchema } from "@townkeep/domain/schemas/assetClasses.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import isEqual from "lodash/isEqual.js";
import omit from "lodash/omit.js";

import {
  countClassAssets,
  deleteAssetClassRow,
  findAssetClass,
  findAssetClassByName,
  insertAssetClass,
  updateAssetClass,
} from "../../queries/assets/assetClasses.js";
import { hasClassSchedule } from "../../queries/planning/schedules.js";
import { assertNameAvailable } from "../shared/assertNameAvailable.js";
import { insertOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";

const recordType = "assetClass";

function assertClassNameAvailable(db, orgId, { id, name }) {
  const namesake = name && findAssetClassByName(db, orgId, name);
  assertNameAvailable({ id, namesake, noun: "class" });
}

export function createAssetClass(context, actor, input) {
  return insertOnce(context, actor, {
    recordType,
    input,
    validate: () => assertClassNameAvailable(context.db, actor.orgId, input),
    insertRow: insertAssetClass,
    findRow: findAssetClass,
  });
}

/** With `fieldEdits`, someone else's edit of another field or property is no conflict. */
function narrowExpected(record, expected, fieldEdits) {
  if (!expected?.fields) return expected;
  const { fields } = parseInput(patchAssetClassSchema, {
    fields: expected.fields,
  });
  const otherEdits = getFieldEdits(fields, record.fields);
  return isEqual(fieldEdits, omitOverlappingEdits(fieldEdits, otherEdits))
    ? omit(expected, "fields")
    : expected;
}

/** Replaces the `fieldEdits` of a patch with the `fields` that they result in. */
function resolveFieldEdits(record, { fieldEdits, ...patch }) {
  if (!fieldEdits) return patch;
  const { fields } = parseInput(patchAssetClassSchema, {
    fields: applyFieldEdits({ ...record, ...patch }, fieldEdits),
  });
  const expected = narrowExpected(record, patch.expected, fieldEdits);
  // The edits apply to the stored fields, so the time of another edit must not supersede them.
  return { ...patch, fields, expected, updatedAt: undefined };
}

export function patchAssetClass(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireRecord(findAssetClass(db, orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch: resolveFieldEdits(record, patch),
  });

  assertClassNameAvailable(db, orgId, { id, name: changes.name });
  if (changes.fields)
    changes.retiredFields = listRetiredFields(record, changes.fields);
  updateAssetClass(db, orgId, id, changes);
  return { ...findAssetClass(db, orgId, id), superseded };
}

export function deleteAssetClass(context, actor, id) {
  const { db } = context;
  const { orgId } = actor;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findAssetClass(db, orgId, id),
    remove() {
      if (
        countClassAssets(db, orgId, id) > 0 ||
        hasClassSchedule(db, orgId, id)
      )
        throw new ApiError("in_use", {
          message:
            "Assets or schedules have this class, so it can only be archived.",
        });
      deleteAssetClassRow(db, orgId, id);
    },
  });
}
