import { ApiError, requireRecord } from "@townkeep/domain/errors.js";
import { parseInput } from "@townkeep/domain/schemas/parseInput.js";
import { createWorkTypeSchema } from "@townkeep/domain/schemas/workTypes.js";
import { STARTER_WORK_TYPES } from "@townkeep/domain/workTypes.js";

import { listOrderSeqsShowing } from "../../queries/workOrders/orderPages.js";
import {
  deleteWorkTypeRow,
  findWorkType,
  findWorkTypeByName,
  insertWorkType,
  isWorkTypeInUse,
  updateWorkType,
} from "../../queries/planning/workTypes.js";
import { assertNameAvailable } from "../shared/assertNameAvailable.js";
import { insertOnce } from "../shared/createOnce.js";
import { deleteOnce } from "../shared/deleteOnce.js";
import { mergePatch } from "../shared/mergePatch.js";
import { refreshOrders } from "../workOrders/orderRefreshes.js";

const recordType = "workType";

function assertTypeNameAvailable(db, orgId, { id, name }) {
  const namesake = findWorkTypeByName(db, orgId, name);
  assertNameAvailable({ id, namesake, noun: "work type" });
}

export function createWorkType(context, actor, input) {
  return insertOnce(context, actor, {
    recordType,
    input,
    validate: () => assertTypeNameAvailable(context.db, actor.orgId, input),
    insertRow: insertWorkType,
    findRow: findWorkType,
  });
}

/** Creates and returns the starter types whose names the organization does not have. */
export function addStarterWorkTypes(context, actor) {
  return STARTER_WORK_TYPES.filter(
    ({ name }) => !findWorkTypeByName(context.db, actor.orgId, name),
  ).map(
    (fields) =>
      createWorkType(context, actor, parseInput(createWorkTypeSchema, fields))
        .record,
  );
}

export function patchWorkType(context, actor, id, patch) {
  const { db } = context;
  const { orgId } = actor;
  const record = requireRecord(findWorkType(db, orgId, id));
  const { changes, superseded } = mergePatch(context, actor, {
    recordType,
    record,
    patch,
  });

  assertTypeNameAvailable(
    db,
    orgId,
    parseInput(createWorkTypeSchema, { ...record, ...changes }),
  );
  updateWorkType(db, orgId, id, changes);
  if (changes.name)
    refreshOrders(
      context,
      "search",
      listOrderSeqsShowing(db, orgId, { recordType, id }),
    );
  return { ...findWorkType(db, orgId, id), superseded };
}

export function deleteWorkType(context, actor, id) {
  const { db } = context;
  const { orgId } = actor;
  deleteOnce(context, actor, {
    recordType,
    id,
    find: () => findWorkType(db, orgId, id),
    remove() {
      if (isWorkTypeInUse(db, orgId, id)) throw new ApiError("in_use");
      deleteWorkTypeRow(db, orgId, id);
    },
  });
}
